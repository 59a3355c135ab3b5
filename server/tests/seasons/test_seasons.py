from datetime import date, timedelta

import pytest

from qandil.seasons.rules import find_next_season
from tests import factories
from tests.concurrency import run_concurrently
from tests.results.exports import FINAL_TIME, LAST_DAY_TIME, NEXT_START_DATE


def start_season(client, start_date=NEXT_START_DATE):
    return client.post("/seasons", json={"startDate": start_date})


@pytest.fixture
def next_season(admin_client, student, clock):
    factories.create_log(student)
    clock.move_to(FINAL_TIME)
    return start_season(admin_client).json


@pytest.mark.parametrize(
    ("today", "expected_status"),
    [
        ("2027-02-07", "upcoming"),
        ("2027-02-08", "running"),
        ("2027-03-09", "running"),
        ("2027-03-12", "closing"),
        ("2027-03-13", "final"),
    ],
)
def test_the_status_follows_the_date(admin_client, clock, today, expected_status):
    clock.move_to(f"{today}T12:00Z")

    assert admin_client.get("/seasons").json["items"][0]["status"] == expected_status


def test_a_season_states_when_its_results_become_final(admin_client):
    assert admin_client.get("/seasons").json["items"][0]["finalDate"] == str(FINAL_TIME.date())


def test_seasons_are_listed_newest_first_with_their_totals(admin_client, next_season):
    seasons = admin_client.get("/seasons").json["items"]

    totals = [(s["hijriYear"], s["participantCount"], s["activityCount"]) for s in seasons]
    assert totals == [(1449, 0, 0), (1448, 1, 1)]


def test_two_seasons_can_start_in_one_gregorian_year():
    assert find_next_season(1451, date(2030, 3, 1)).expected_start_date == date(2030, 12, 26)


def test_a_ramadan_that_has_ended_is_not_offered():
    assert find_next_season(1448, date(2028, 6, 1)).hijri_year == 1450


def test_the_next_season_is_refused_until_the_results_are_final(admin_client, clock):
    clock.move_to(FINAL_TIME - timedelta(seconds=1))

    assert start_season(admin_client).json["code"] == "season_not_final"


def test_a_start_date_far_from_the_next_ramadan_is_refused(admin_client, clock):
    clock.move_to(FINAL_TIME)

    assert start_season(admin_client, "2029-01-16").json["code"] == "next_season_start_invalid"


def test_a_student_starts_the_next_season_at_zero(student_client, next_season):
    dashboard = student_client.get("/me/dashboard").json

    assert (dashboard["wallet"]["clubCoins"], dashboard["totalActivities"]) == (0, 0)


def test_students_and_activity_types_carry_over(student_client, next_season, clock):
    clock.move_to(f"{NEXT_START_DATE}T12:00Z")

    body = student_client.post("/sync/logs", json={"logs": [factories.build_upload()]}).json

    assert (body["logs"][0]["ramadanDay"], body["wallet"]["clubCoins"]) == (1, 10)


def test_a_log_of_the_previous_season_earns_nothing(student_client, next_season):
    upload = factories.build_upload(clientTime=LAST_DAY_TIME.isoformat())

    body = student_client.post("/sync/logs", json={"logs": [upload]}).json

    assert (body["logs"][0]["syncState"], body["wallet"]["clubCoins"]) == ("rejected", 0)


def test_a_deactivated_student_has_a_wallet_for_a_later_return(admin_client, institution, clock):
    student = factories.create_student(institution, active=False, club_coins=40)
    clock.move_to(FINAL_TIME)

    start_season(admin_client)

    assert factories.get_wallet(student).club_coins == 0


def test_concurrent_requests_start_one_season(real_commits, create_client, admin, clock):
    clock.move_to(FINAL_TIME)

    responses = run_concurrently(start_season, [create_client(admin) for _ in range(3)])

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
