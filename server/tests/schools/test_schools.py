import pytest

from qandil.models import PrayerSettings
from qandil.schools.service import MAX_SCHOOL_COUNT
from tests.factories import create_school, create_student, get_first_school


def list_schools(client):
    return client.get("/schools").json["items"]


def test_school_counts_all_and_active_students(institution, admin_client):
    create_student(institution)
    create_student(institution, active=False)

    [school] = list_schools(admin_client)

    assert (school["studentCount"], school["activeStudentCount"]) == (2, 1)


def test_school_has_its_prayer_settings(institution, admin_client):
    get_first_school(institution).prayer_settings = PrayerSettings(
        latitude=11.05,
        longitude=76.07,
        method="Karachi",
        asr_rule="standard",
        adjustments=dict.fromkeys(["fajr", "dhuhr", "asr", "maghrib", "isha"], 0),
    )

    assert list_schools(admin_client)[0]["prayerSettings"]["latitude"] == 11.05


def test_new_school_is_listed_in_name_order(admin_client):
    school = admin_client.post("/schools", json={"name": "Boys' School"}).json

    assert list_schools(admin_client)[0] == {
        "id": school["id"],
        "name": "Boys' School",
        "studentCount": 0,
        "activeStudentCount": 0,
        "prayerSettings": None,
    }


@pytest.mark.parametrize("name", ["École", " éCOLE "])
def test_duplicate_name_is_refused(institution, admin_client, name):
    create_school(institution, name="École")

    assert admin_client.post("/schools", json={"name": name}).json["code"] == "school_name_taken"


def test_school_count_is_limited(institution, admin_client):
    for _ in range(MAX_SCHOOL_COUNT - 1):
        create_school(institution)

    assert admin_client.post("/schools", json={"name": "Annex"}).json["code"] == "too_many_schools"


def test_rename_can_change_only_the_case(institution, admin_client):
    path = f"/schools/{get_first_school(institution).id}"

    assert admin_client.patch(path, json={"name": "FIRST School"}).json["name"] == "FIRST School"


def test_rename_to_another_schools_name_is_refused(institution, admin_client):
    path = f"/schools/{create_school(institution).id}"

    response = admin_client.patch(path, json={"name": "First School"})

    assert response.json["code"] == "school_name_taken"


def test_empty_school_is_deleted(institution, admin_client):
    admin_client.delete(f"/schools/{create_school(institution).id}")

    assert [school["name"] for school in list_schools(admin_client)] == ["First School"]


def test_school_with_a_deactivated_student_is_not_deleted(institution, admin_client):
    school = create_school(institution)
    create_student(institution, school_id=school.id, active=False)

    assert admin_client.delete(f"/schools/{school.id}").json["code"] == "school_not_empty"


def test_only_school_is_not_deleted(institution, admin_client):
    path = f"/schools/{get_first_school(institution).id}"

    assert admin_client.delete(path).json["code"] == "last_school"
