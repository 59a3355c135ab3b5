import pytest

from tests import factories
from tests.concurrency import run_concurrently

SETTINGS = {
    "latitude": 11.05,
    "longitude": 76.07,
    "method": "Karachi",
    "asrRule": "standard",
    "adjustments": {"fajr": 0, "dhuhr": 0, "asr": 0, "maghrib": 3, "isha": -2},
}


@pytest.fixture
def settings_path(institution):
    return f"/schools/{factories.get_first_school(institution).id}/prayer-settings"


def test_new_school_has_no_settings(admin_client, settings_path):
    assert admin_client.get(settings_path).json["settings"] is None


def test_preview_inputs_follow_the_time_zone(create_client):
    institution = factories.create_institution("Pacific/Auckland")
    school = factories.get_first_school(institution)
    client = create_client(factories.create_admin(institution))

    body = client.get(f"/schools/{school.id}/prayer-settings").json

    assert (body["today"], body["utcOffsetMinutes"]) == ("2027-02-20", 780)


def test_saved_settings_are_returned(admin_client, settings_path):
    admin_client.put(settings_path, json=SETTINGS)

    assert admin_client.get(settings_path).json["settings"] == SETTINGS


def test_second_save_replaces_settings(admin_client, settings_path):
    changed_settings = SETTINGS | {"asrRule": "hanafi"}
    admin_client.put(settings_path, json=SETTINGS)

    admin_client.put(settings_path, json=changed_settings)

    assert admin_client.get(settings_path).json["settings"] == changed_settings


def test_delete_removes_settings(admin_client, settings_path):
    admin_client.put(settings_path, json=SETTINGS)

    admin_client.delete(settings_path)

    assert admin_client.get(settings_path).json["settings"] is None


def test_delete_without_settings_succeeds(admin_client, settings_path):
    assert admin_client.delete(settings_path).status_code == 204


def test_change_reaches_a_phone_that_has_synced(admin_client, student_client, settings_path):
    cursor = student_client.get("/sync/state").json["cursor"]

    admin_client.put(settings_path, json=SETTINGS)

    state = student_client.get("/sync/state", query_string={"cursor": cursor}).json
    assert state["referenceData"]["prayerSettings"] == SETTINGS


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"latitude": 90.1}, "latitude"),
        ({"latitude": "NaN"}, "latitude"),
        ({"longitude": -181}, "longitude"),
        ({"method": "Other"}, "method"),
        ({"asrRule": "\x00"}, "asrRule"),
        ({"adjustments": SETTINGS["adjustments"] | {"isha": 61}}, "adjustments.isha"),
    ],
)
def test_invalid_field_is_named(admin_client, settings_path, changes, expected_field):
    response = admin_client.put(settings_path, json=SETTINGS | changes)

    assert list(response.json["fieldErrors"]) == [expected_field]


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_other_institution_gets_not_found(admin_client, create_client, settings_path, method):
    admin_client.put(settings_path, json=SETTINGS)
    other_client = create_client(factories.create_admin(factories.create_institution()))

    assert other_client.open(settings_path, method=method, json=SETTINGS).status_code == 404


@pytest.mark.usefixtures("real_commits")
def test_concurrent_first_saves_all_succeed(admin_client, settings_path):
    def save_settings(latitude):
        return admin_client.put(settings_path, json=SETTINGS | {"latitude": latitude}).status_code

    assert run_concurrently(save_settings, range(5)) == [200] * 5
