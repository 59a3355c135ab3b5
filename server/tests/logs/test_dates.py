from datetime import date

import pytest

from qandil.seasons.current import get_current_season
from tests.factories import build_upload, create_institution, create_student, start_next_season
from tests.logs.requests import sync_upload, sync_uploads


@pytest.fixture
def jakarta_client(create_client):
    return create_client(create_student(create_institution("Asia/Jakarta")))


@pytest.mark.parametrize(
    ("activity_date", "expected_reason"),
    [
        ("2027-02-17", "invalid_day"),
        ("2027-02-18", None),
        ("2027-02-19", None),
        ("2027-02-20", "invalid_day"),
    ],
)
def test_only_today_and_yesterday_can_be_logged(student_client, activity_date, expected_reason):
    result = sync_upload(student_client, build_upload(activityDate=activity_date))

    assert result["rejectReason"] == expected_reason


def test_logs_made_offline_on_day_2_count_when_they_arrive_on_day_5(student_client, clock):
    clock.move_to("2027-02-09T19:00Z")
    uploads = [build_upload(prayer) for prayer in ("fajr", "dhuhr", "asr")]
    clock.move_to("2027-02-12T08:00Z")

    response = sync_uploads(student_client, *uploads)

    assert [(log["ramadanDay"], log["coinsAwarded"]) for log in response["logs"]] == [(2, 10)] * 3


def test_log_made_after_midnight_east_of_the_institution_counts(student_client, clock):
    clock.move_to("2027-02-12T17:35Z")

    result = sync_upload(student_client, build_upload(clientTime="2027-02-13T00:30:00+07:00"))

    assert (result["syncState"], result["ramadanDay"]) == ("synced", 6)


def test_institutions_date_counts_from_a_phone_further_west(jakarta_client, clock):
    clock.move_to("2027-02-12T17:35Z")
    upload = build_upload(clientTime="2027-02-12T20:30:00+03:00", activityDate="2027-02-13")

    result = sync_upload(jakarta_client, upload)

    assert (result["syncState"], result["ramadanDay"]) == ("synced", 6)


@pytest.mark.parametrize("client_time", ["2027-02-20T12:00:00Z", "2027-02-20T11:00:00+23:00"])
def test_changed_clock_or_offset_cannot_log_tomorrow(student_client, client_time):
    result = sync_upload(student_client, build_upload(clientTime=client_time))

    assert result["rejectReason"] == "invalid_day"


def test_slightly_fast_clock_at_midnight_is_tolerated(student_client, clock):
    clock.move_to("2027-02-19T23:59Z")

    result = sync_upload(student_client, build_upload(clientTime="2027-02-20T00:01:00Z"))

    assert result["syncState"] == "synced"


@pytest.mark.parametrize("current_time", ["2027-02-07T12:00Z", "2027-03-10T12:00Z"])
def test_date_outside_the_month_is_rejected(student_client, clock, current_time):
    clock.move_to(current_time)

    assert sync_upload(student_client, build_upload())["rejectReason"] == "invalid_day"


@pytest.mark.parametrize(
    ("arrival_time", "expected_reason"),
    [("2027-03-12T23:59+07:00", None), ("2027-03-13T00:00+07:00", "season_closed")],
)
def test_late_logs_count_for_three_days_after_the_last(
    jakarta_client, clock, arrival_time, expected_reason
):
    clock.move_to(arrival_time)

    result = sync_upload(jakarta_client, build_upload(clientTime="2027-03-09T05:00:00+07:00"))

    assert result["rejectReason"] == expected_reason


def test_log_of_the_previous_season_is_rejected_as_closed(student_client, student, clock):
    upload = build_upload()
    clock.move_to("2027-04-01T12:00Z")
    start_next_season(student)

    assert sync_upload(student_client, upload)["rejectReason"] == "season_closed"


def test_log_before_a_moved_start_date_keeps_its_coins(student_client, institution):
    upload = build_upload(clientTime="2027-02-08T06:00:00Z")
    sync_upload(student_client, upload)
    get_current_season(institution.id).start_date = date(2027, 2, 9)

    result = sync_upload(student_client, upload)

    assert (result["ramadanDay"], result["coinsAwarded"]) == (None, 10)
