from datetime import date, timedelta

import pytest

from qandil.leaderboard.schemas import Segment
from qandil.leaderboard.standings import list_standings
from qandil.seasons.current import get_current_season
from qandil.snapshot_cache import DEFAULT_MAX_AGE
from tests.factories import create_institution, create_log, create_school, create_student
from tests.leaderboard.requests import get_board, list_values
from tests.market.factories import create_tick, get_season_end
from tests.queries import record_queries


def test_score_is_skill_coins_plus_the_value_of_club_coins(institution, create_client):
    create_tick("0.12")
    student = create_student(institution, club_coins=11, skill_coins=5)

    assert list_values(get_board(create_client(student)), "score") == ["6.3200"]


def test_tied_students_share_a_rank(institution, student_client):
    for club_coins in [100, 50, 50]:
        create_student(institution, club_coins=club_coins)

    assert list_values(get_board(student_client), "rank") == [1, 2, 2, 4]


def test_tied_students_are_listed_by_skill_coins_then_name(institution, create_client):
    create_student(institution, display_name="Bilal", club_coins=100)
    create_student(institution, display_name="amina", club_coins=100)
    student = create_student(institution, display_name="Zaid", skill_coins=10)

    assert list_values(get_board(create_client(student)), "name") == ["Zaid", "amina", "Bilal"]


@pytest.mark.parametrize(("scope", "expected"), [("school", 1), ("institution", 2), ("all", 3)])
def test_scope_selects_the_students(institution, student_client, scope, expected):
    create_student(institution, school_id=create_school(institution).id)
    create_student(create_institution())

    assert len(get_board(student_client, scope=scope)["rows"]) == expected


def test_scope_all_excludes_seasons_of_other_years(student, student_client):
    create_student(create_institution(start_date=date(2026, 2, 18)))

    assert list_values(get_board(student_client, scope="all"), "id") == [str(student.id)]


def test_deactivated_students_are_excluded(institution, student, student_client):
    create_student(institution, active=False, club_coins=100)

    assert list_values(get_board(student_client), "id") == [str(student.id)]


def test_each_viewer_of_one_snapshot_sees_full_names_only_of_their_institution(create_client):
    amina = create_student(create_institution(), display_name="Amina Rahman")
    bilal = create_student(create_institution(), display_name="Bilal Khan")

    boards = [get_board(create_client(viewer), scope="all") for viewer in (amina, bilal)]

    assert [list_values(board, "name") for board in boards] == [
        ["Amina Rahman", "Bilal K."],
        ["Amina R.", "Bilal Khan"],
    ]


def test_board_holds_the_top_100_and_the_own_row(institution, student, student_client):
    for club_coins in range(1, 103):
        create_student(institution, club_coins=club_coins)

    board = get_board(student_client)

    expected = {"rank": 103, "name": student.display_name, "score": "0.0000", "clubId": 1}
    assert len(board["rows"]) == 100
    assert board["ownRow"].items() >= expected.items()


def test_next_rank_is_the_nearest_higher_score(institution, student_client):
    for club_coins in [50, 12, 12, 0]:
        create_student(institution, display_name="Amina", club_coins=club_coins)

    assert get_board(student_client)["nextRank"] == {"rank": 2, "scoreGap": "1.2000"}


def test_scores_ignore_ticks_after_each_institutions_last_day(create_client, clock):
    early_institution = create_institution(time_zone="Asia/Jakarta")
    student = create_student(early_institution, club_coins=100)
    create_student(create_institution(time_zone="America/New_York"), club_coins=100)
    create_tick("0.12", at=get_season_end(early_institution))
    clock.move_to(get_season_end(early_institution) + timedelta(hours=1))
    create_tick("0.05")

    board = get_board(create_client(student), scope="all")

    assert list_values(board, "score") == ["12.0000", "5.0000"]


def test_cached_board_costs_only_the_authentication_query(student_client):
    get_board(student_client)

    with record_queries() as statements:
        get_board(student_client)

    assert len(statements) == 1


def test_new_log_appears_once_the_snapshot_expires(student, student_client, clock):
    get_board(student_client)
    create_log(student)
    clock.shift(DEFAULT_MAX_AGE)

    assert get_board(student_client)["ownRow"]["score"] == "1.0000"


def test_institution_without_students_has_an_empty_board(admin_client):
    board = get_board(admin_client, scope="institution")

    assert (board["rows"], board["ownRow"]) == ([], None)


def test_admin_has_no_school_scope(admin_client):
    assert "scope" in get_board(admin_client, scope="school")["fieldErrors"]


def test_standings_of_a_season_have_no_row_limit(institution, now):
    for _ in range(101):
        create_student(institution)

    assert len(list_standings(get_current_season(institution.id), Segment.STUDENTS, now)) == 101
