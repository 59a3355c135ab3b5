from datetime import date

import pytest

from qandil.activity_types.catalog import invalidate_catalog
from qandil.models import ActivityType, CoinValue
from tests.factories import build_upload, create_log, create_student, get_wallet, save_row
from tests.logs.requests import mark_deleted, sync_upload, sync_uploads
from tests.queries import record_queries
from tests.responses import get_error

TODAY = date(2027, 2, 19)
YESTERDAY = "2027-02-18"


def test_prayer_is_accepted_with_10_coins(student_client):
    upload = build_upload("fajr")

    assert sync_upload(student_client, upload) == {
        "id": upload["id"],
        "syncState": "synced",
        "coinsAwarded": 10,
        "ramadanDay": 12,
        "rejectReason": None,
        "deletedAt": None,
        "undoRejectReason": None,
        "voidReason": None,
    }


def test_response_holds_the_wallet_after_the_batch(student_client):
    wallet = sync_uploads(student_client, build_upload("fajr"), build_upload("fast"))["wallet"]

    assert (wallet["clubCoins"], wallet["skillCoins"]) == (30, "0.0000")


@pytest.mark.parametrize(
    ("type_code", "expected_coins"),
    [
        *(
            (code, [10, 0, 0, 0])
            for code in ("fajr", "dhuhr", "asr", "maghrib", "isha", "taraweeh")
        ),
        ("fast", [20, 0, 0, 0]),
        ("charity", [10, 10, 10, 0]),
        ("dhikr", [5, 5, 5, 0]),
    ],
)
def test_default_coin_values_and_limits_apply_in_order(student_client, type_code, expected_coins):
    response = sync_uploads(student_client, *(build_upload(type_code) for _ in range(4)))

    assert [log["coinsAwarded"] for log in response["logs"]] == expected_coins


def test_daily_limit_counts_logs_of_earlier_requests(student_client):
    sync_upload(student_client, build_upload("fajr"))

    result = sync_upload(student_client, build_upload("fajr"))

    assert (result["syncState"], result["rejectReason"]) == ("rejected", "daily_limit")


def test_daily_limit_is_separate_for_each_date(student_client):
    response = sync_uploads(student_client, build_upload(), build_upload(activityDate=YESTERDAY))

    assert response["wallet"]["clubCoins"] == 20


@pytest.mark.parametrize(
    ("page_counts", "expected_coins"), [([80], [50]), ([30, 30, 1], [30, 20, 0])]
)
def test_quran_coins_are_capped_at_50_a_day(student_client, page_counts, expected_coins):
    results = [
        sync_upload(student_client, build_upload("quran", quantity=count)) for count in page_counts
    ]

    assert [result["coinsAwarded"] for result in results] == expected_coins


def test_replay_after_a_lost_response_pays_once(student_client):
    upload = build_upload("charity")
    first_response = sync_uploads(student_client, upload)

    second_response = sync_uploads(student_client, upload)

    assert second_response["logs"] == first_response["logs"]
    assert second_response["wallet"]["clubCoins"] == 10


def test_id_repeated_in_one_batch_pays_once(student_client):
    upload = build_upload("charity")

    assert sync_uploads(student_client, upload, upload)["wallet"]["clubCoins"] == 10


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"typeCode": "swimming"}, "unknown_type"),
        ({"typeCode": "quran"}, "invalid_quantity"),
        ({"typeCode": "quran", "quantity": 10**30}, "invalid_quantity"),
        ({"clientTime": "1970-01-01T00:00:05+07:00"}, "invalid_day"),
        ({"clientTime": "2099-01-01T00:00:00-05:00"}, "invalid_day"),
    ],
)
def test_invalid_log_does_not_block_the_next_one(student_client, fields, expected_reason):
    response = sync_uploads(student_client, build_upload(**fields), build_upload("fast"))

    assert [log["rejectReason"] for log in response["logs"]] == [expected_reason, None]


def test_id_of_another_students_log_is_rejected(student_client, institution):
    other_log = create_log(create_student(institution))

    result = sync_upload(student_client, mark_deleted(build_upload(id=str(other_log.id))))

    assert result["rejectReason"] == "id_conflict"
    assert other_log.is_counted


def test_log_earns_the_coin_value_of_its_date(student_client, institution):
    sync_uploads(student_client)
    save_row(
        CoinValue(institution_id=institution.id, type_code="fajr", effective_from=TODAY, coins=25)
    )
    invalidate_catalog(institution.id)

    response = sync_uploads(student_client, build_upload(activityDate=YESTERDAY), build_upload())

    assert [log["coinsAwarded"] for log in response["logs"]] == [10, 25]


@pytest.mark.parametrize(
    ("column", "expected_reasons"),
    [("retired_from", [None, "unknown_type"]), ("available_from", ["unknown_type", None])],
)
def test_type_counts_only_on_its_available_dates(
    student_client, session, institution, column, expected_reasons
):
    setattr(session.get(ActivityType, (institution.id, "fajr")), column, TODAY)

    response = sync_uploads(student_client, build_upload(activityDate=YESTERDAY), build_upload())

    assert [log["rejectReason"] for log in response["logs"]] == expected_reasons


def test_batch_of_101_logs_is_refused_whole(student_client, student):
    response = student_client.post(
        "/sync/logs", json={"logs": [build_upload() for _ in range(101)]}
    )

    assert get_error(response) == (422, "validation_failed")
    assert get_wallet(student).club_coins == 0


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("note", "a\x00b"),
        ("note", "a" * 201),
        ("clientTime", "2027-02-19T12:00:00"),
        ("activityDate", "0001-01-01"),
        ("deletedAt", "9999-12-31T23:59:59-23:00"),
    ],
)
def test_unstorable_value_is_named_in_the_field_errors(student_client, field, value):
    response = student_client.post("/sync/logs", json={"logs": [build_upload(**{field: value})]})

    assert list(response.json["fieldErrors"]) == [f"logs.0.{field}"]


def test_full_batch_takes_four_queries(student_client):
    sync_uploads(student_client)

    with record_queries() as statements:
        sync_uploads(student_client, *(build_upload() for _ in range(100)))

    assert len(statements) == 4
