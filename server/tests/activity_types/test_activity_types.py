from datetime import timedelta

import pytest

from qandil.activity_types.defaults import DEFAULT_TYPES
from qandil.activity_types.service import MAX_TYPE_COUNT
from tests.factories import build_upload

ONE_DAY = timedelta(days=1)


def create_type(client, label="Tahajjud"):
    return client.post("/activity-types", json={"label": label, "coins": 15})


def update_type(client, code, **changes):
    return client.patch(f"/activity-types/{code}", json=changes)


def sync_log(client, upload):
    return client.post("/sync/logs", json={"logs": [upload]}).json["logs"][0]


@pytest.fixture
def custom_code(admin_client, clock):
    """The code of a custom type that became available today."""
    code = create_type(admin_client).json["code"]
    clock.shift(ONE_DAY)
    return code


def test_new_coin_value_does_not_apply_today(admin_client, student_client):
    update_type(admin_client, "fajr", coins=25)

    assert sync_log(student_client, build_upload("fajr"))["coinsAwarded"] == 10


def test_new_coin_value_applies_tomorrow(admin_client, student_client, clock):
    update_type(admin_client, "fajr", coins=25)

    clock.shift(ONE_DAY)

    assert sync_log(student_client, build_upload("fajr"))["coinsAwarded"] == 25


@pytest.mark.parametrize(("coins", "expected_coins"), [(30, [10, 30]), (10, [10])])
def test_second_change_on_one_day_replaces_the_first(admin_client, coins, expected_coins):
    update_type(admin_client, "fajr", coins=25)

    update_type(admin_client, "fajr", coins=coins)

    fajr = admin_client.get("/activity-types").json["items"][0]
    assert [value["coins"] for value in fajr["coinValues"]] == expected_coins


@pytest.mark.parametrize("coins", [0, 101, 1.5])
def test_coins_out_of_range_are_refused(admin_client, coins):
    assert list(update_type(admin_client, "fajr", coins=coins).json["fieldErrors"]) == ["coins"]


def test_new_type_cannot_be_logged_today(admin_client, student_client):
    code = create_type(admin_client).json["code"]

    assert sync_log(student_client, build_upload(code))["rejectReason"] == "unknown_type"


def test_new_type_earns_coins_from_tomorrow(student_client, custom_code):
    assert sync_log(student_client, build_upload(custom_code))["coinsAwarded"] == 15


def test_new_type_is_listed_last(admin_client, custom_code):
    assert admin_client.get("/activity-types").json["items"][-1]["code"] == custom_code


def test_duplicate_label_is_refused(admin_client):
    assert create_type(admin_client, "FAJR").json["code"] == "activity_label_taken"


def test_type_count_is_limited(admin_client):
    for index in range(MAX_TYPE_COUNT - len(DEFAULT_TYPES)):
        create_type(admin_client, f"Activity {index}")

    assert create_type(admin_client).json["code"] == "too_many_activity_types"


def test_custom_type_can_be_renamed(admin_client, custom_code):
    assert update_type(admin_client, custom_code, label="TAHAJJUD").json["label"] == "TAHAJJUD"


def test_retired_type_is_rejected_from_tomorrow(admin_client, student_client, custom_code, clock):
    update_type(admin_client, custom_code, isRetired=True)

    clock.shift(ONE_DAY)

    assert sync_log(student_client, build_upload(custom_code))["rejectReason"] == "unknown_type"


def test_late_log_of_a_retired_type_counts(admin_client, student_client, custom_code, clock):
    upload = build_upload(custom_code)
    update_type(admin_client, custom_code, isRetired=True)

    clock.shift(3 * ONE_DAY)

    assert sync_log(student_client, upload)["coinsAwarded"] == 15


def test_restored_type_can_be_logged_again(admin_client, student_client, custom_code, clock):
    update_type(admin_client, custom_code, isRetired=True)
    clock.shift(ONE_DAY)

    update_type(admin_client, custom_code, isRetired=False)

    assert sync_log(student_client, build_upload(custom_code))["coinsAwarded"] == 15


@pytest.mark.parametrize("changes", [{"isRetired": True}, {"label": "Dawn prayer"}])
def test_default_type_accepts_only_coins(admin_client, changes):
    assert update_type(admin_client, "fajr", **changes).json["code"] == "default_activity_type"


def test_unknown_type_is_not_found(admin_client):
    assert update_type(admin_client, "witr", coins=5).status_code == 404
