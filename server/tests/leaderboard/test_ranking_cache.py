"""A refreshed ranking equals a newly loaded one. Commits are real, as they set each row's xmin."""

from datetime import timedelta

import pytest
from sqlalchemy import update

from qandil.database import db
from qandil.leaderboard.ranking_cache import RankingCache
from qandil.models import Wallet
from tests.factories import create_institution, create_log, create_school, create_student
from tests.market.factories import create_tick

HIJRI_YEAR = 1448
CHANGES = {
    "log": lambda student: create_log(student, coins_awarded=50),
    "name": lambda student: setattr(student, "display_name", "Amina"),
    "school": lambda student: setattr(student, "school_id", create_school(student.institution).id),
    "deactivation": lambda student: setattr(student, "active", False),
    "deletion": db.session.delete,
    "enrolment": lambda student: create_student(student.institution),
    "new institution": lambda _: create_student(create_institution()),
    "new rate": lambda _: create_tick("0.2"),
}


@pytest.fixture
def read_boards(real_commits, session, now):
    def commit_and_read(cache):
        session.commit()
        ranking = cache.get(HIJRI_YEAR, now, max_age=timedelta())
        boards = {key: value.list_top_rows("") for key, value in ranking.standings.items()}
        return {key: rows for key, rows in boards.items() if rows}

    return commit_and_read


@pytest.mark.parametrize("apply_change", CHANGES.values(), ids=CHANGES)
def test_refresh_applies_a_change(read_boards, institution, student, apply_change):
    create_student(institution, club_coins=20)
    cache = RankingCache()
    previous_boards = read_boards(cache)

    apply_change(student)

    assert read_boards(cache) == read_boards(RankingCache()) != previous_boards


def test_refresh_applies_a_write_that_was_uncommitted_at_the_previous_one(
    read_boards, session, institution, student
):
    session.commit()
    cache = RankingCache()
    with db.engine.begin() as connection:
        connection.execute(update(Wallet).values(club_coins=100))
        create_student(institution)
        read_boards(cache)

    assert read_boards(cache)[None][0].score == "10.0000"


def test_refresh_reloads_when_too_many_students_changed(read_boards, student, monkeypatch):
    monkeypatch.setattr("qandil.leaderboard.ranking_cache.MAX_CHANGED_STUDENT_COUNT", 0)
    cache = RankingCache()
    read_boards(cache)

    create_log(student)

    assert read_boards(cache)[None][0].score == "1.0000"
