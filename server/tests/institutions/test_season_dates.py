from datetime import UTC, date, datetime

import pytest

from qandil.models import Season
from tests.factories import build_upload, create_log, save_row


def move_season(client, start_date, day_count=30):
    body = {"startDate": start_date, "dayCount": day_count}
    return client.put("/institution/season-dates", json=body)


def sync_fajr(client):
    return client.post("/sync/logs", json={"logs": [build_upload()]}).json["logs"][0]


def test_later_start_renumbers_today(admin_client, clock):
    clock.move_to(datetime(2027, 2, 11, 12, tzinfo=UTC))

    assert move_season(admin_client, "2027-02-09", 29).json["ramadanDay"] == 3


def test_later_start_renumbers_logs(admin_client, student_client, clock):
    clock.move_to(datetime(2027, 2, 11, 12, tzinfo=UTC))

    move_season(admin_client, "2027-02-09", 29)

    assert sync_fajr(student_client)["ramadanDay"] == 3


def test_month_of_29_days_has_no_day_30(admin_client, student_client, clock):
    move_season(admin_client, "2027-02-09", 29)

    clock.move_to(datetime(2027, 3, 10, 12, tzinfo=UTC))

    assert sync_fajr(student_client)["rejectReason"] == "invalid_day"


def test_log_before_the_new_start_keeps_its_coins(student, admin_client, student_client):
    create_log(student, activity_date=date(2027, 2, 8))

    move_season(admin_client, "2027-02-09", 29)

    assert student_client.get("/me/dashboard").json["wallet"]["clubCoins"] == 10


def test_move_to_another_year_updates_the_hijri_year(admin_client):
    assert move_season(admin_client, "2028-01-28").json["season"]["hijriYear"] == 1449


@pytest.mark.parametrize(
    ("start_date", "day_count", "expected_code"),
    [
        ("2027-02-08", 28, "validation_failed"),
        ("2027-01-08", 30, "season_would_be_final"),
        ("2029-02-08", 30, "season_too_far_ahead"),
    ],
)
def test_implausible_dates_are_refused(admin_client, start_date, day_count, expected_code):
    assert move_season(admin_client, start_date, day_count).json["code"] == expected_code


def test_season_cannot_overlap_the_previous_one(institution, admin_client, clock):
    clock.move_to(datetime(2027, 3, 15, tzinfo=UTC))
    save_row(Season(institution_id=institution.id, hijri_year=1449, start_date=date(2028, 1, 28)))

    assert move_season(admin_client, "2027-03-09").json["code"] == "season_overlaps_previous"


def test_final_season_cannot_move(admin_client, clock):
    clock.move_to(datetime(2027, 3, 13, tzinfo=UTC))

    assert move_season(admin_client, "2027-02-20").json["code"] == "season_dates_locked"


@pytest.mark.parametrize(("day_of_march", "expected"), [(12, False), (13, True)])
def test_results_are_final_after_three_days(admin_client, clock, day_of_march, expected):
    clock.move_to(datetime(2027, 3, day_of_march, 12, tzinfo=UTC))

    assert admin_client.get("/institution").json["resultsFinal"] is expected
