from datetime import timedelta
from decimal import Decimal

import pytest

from qandil.models import RateTick
from qandil.results.archive import archive_final_seasons
from tests import factories
from tests.results.exports import (
    EID_TIME,
    FINAL_TIME,
    LAST_DAY_TIME,
    NEXT_START_DATE,
    download_results,
    read_ranks,
    read_sheet,
)

INITIAL_RANKS = [(1, "Amina"), (2, "Bilal")]


@pytest.fixture(autouse=True)
def amina(institution):
    return factories.create_student(institution, display_name="Amina", club_id=1, club_coins=105)


@pytest.fixture(autouse=True)
def bilal(institution):
    return factories.create_student(institution, display_name="Bilal", club_id=2, club_coins=100)


def double_rate(club_id, tick_time):
    factories.save_row(RateTick(club_id=club_id, at=tick_time, rate=Decimal("0.2"), log_count=0))


def sync_last_day_log(client):
    upload = factories.build_upload(clientTime=LAST_DAY_TIME.isoformat())
    return client.post("/sync/logs", json={"logs": [upload]}).json["logs"][0]


def test_a_rate_change_after_the_last_day_moves_no_rank(admin_client, bilal, clock):
    clock.move_to(EID_TIME)

    double_rate(bilal.club_id, EID_TIME)

    assert read_ranks(admin_client) == INITIAL_RANKS


def test_a_late_log_before_the_cut_off_moves_ranks(admin_client, create_client, bilal, clock):
    clock.move_to(FINAL_TIME - timedelta(seconds=1))

    sync_last_day_log(create_client(bilal))

    assert read_ranks(admin_client) == [(1, "Bilal"), (2, "Amina")]


def test_a_log_after_the_cut_off_is_rejected(create_client, bilal, clock):
    clock.move_to(FINAL_TIME)

    assert sync_last_day_log(create_client(bilal))["rejectReason"] == "season_closed"


def test_a_student_who_leaves_after_the_archive_job_keeps_the_rank(admin_client, amina, clock):
    clock.move_to(FINAL_TIME)
    archive_final_seasons(FINAL_TIME)

    amina.active = False

    assert read_ranks(admin_client) == INITIAL_RANKS


def test_the_archive_job_skips_a_season_that_is_not_final(admin_client, amina, clock):
    clock.move_to(EID_TIME)
    archive_final_seasons(EID_TIME)

    amina.active = False

    assert read_ranks(admin_client) == [(1, "Bilal")]


def test_a_score_entered_after_the_cut_off_is_exported(admin_client, institution, amina, clock):
    clock.move_to(FINAL_TIME)
    archive_final_seasons(FINAL_TIME)

    factories.create_score(factories.create_assessment(institution, title="Essay"), amina, 17)

    assert read_sheet(admin_client)[0]["Essay\n2027-03-13, out of 20"] == 17


def test_the_next_season_leaves_the_export_unchanged(
    admin_client, session, institution, amina, bilal, clock
):
    factories.create_log(bilal)
    clock.move_to(FINAL_TIME)
    archive_final_seasons(FINAL_TIME)
    factories.create_score(factories.create_assessment(institution), amina, 17)
    expected_content = download_results(admin_client)

    admin_client.post("/seasons", json={"startDate": NEXT_START_DATE})
    clock.move_to(f"{NEXT_START_DATE}T12:00Z")
    session.delete(amina)
    bilal.display_name, bilal.class_name, bilal.club_id = "Bilal Khan", "11A", 3
    bilal.school_id, bilal.active = factories.create_school(institution).id, False
    factories.get_first_school(institution).name = "Renamed School"
    factories.create_log(factories.create_student(institution))
    factories.create_assessment(institution)
    double_rate(2, FINAL_TIME)

    assert download_results(admin_client, season_index=1) == expected_content
