import pytest

from qandil.auth.callers import load_caller
from qandil.logs.service import void_log
from tests.factories import (
    build_upload,
    create_assessment,
    create_log,
    create_score,
    create_student,
    get_wallet,
    start_next_season,
)
from tests.logs.requests import mark_deleted, sync_upload


@pytest.fixture
def download_state(student_client):
    return lambda cursor="": student_client.get("/sync/state", query_string={"cursor": cursor}).json


def test_download_without_a_cursor_restores_an_uploaded_log(student_client, download_state):
    upload = build_upload(
        "quran", quantity=7, note='سورة "يس" \\ \'); --', clientTime="2027-02-19T17:00:00+05:30"
    )
    sync_upload(student_client, upload)

    [log] = download_state()["logs"]

    assert {key: log[key] for key in upload} == upload


def test_download_lists_the_activity_types_in_order(download_state):
    activity_types = download_state()["referenceData"]["activityTypes"]

    codes = " ".join(activity_type["code"] for activity_type in activity_types)
    assert codes == "fajr dhuhr asr maghrib isha quran fast charity dhikr taraweeh"


def test_download_excludes_other_students_logs(download_state, institution):
    create_log(create_student(institution))

    assert download_state()["logs"] == []


def test_download_is_empty_when_nothing_changed(download_state, student):
    create_log(student)

    state = download_state(download_state()["cursor"])

    assert (state["isComplete"], state["logs"], state["referenceData"]) == (False, [], None)


def test_download_holds_only_the_logs_added_since_the_cursor(download_state, student):
    create_log(student)
    cursor = download_state()["cursor"]
    new_log = create_log(student, type_code="fast")

    assert [log["id"] for log in download_state(cursor)["logs"]] == [str(new_log.id)]


def test_undo_on_another_phone_is_downloaded(student_client, download_state):
    upload = build_upload()
    sync_upload(student_client, upload)
    cursor = download_state()["cursor"]
    sync_upload(student_client, mark_deleted(upload))

    [log] = download_state(cursor)["logs"]

    assert log["deletedAt"] == "2027-02-19T12:00:00Z"


def test_void_is_downloaded_with_its_reason(download_state, student, admin, now):
    log_id = create_log(student).id
    cursor = download_state()["cursor"]
    void_log(load_caller(admin.id), student.id, log_id, "Logged twice", now)

    [log] = download_state(cursor)["logs"]

    assert (log["rejectReason"], log["voidReason"]) == ("voided_by_admin", "Logged twice")


def test_changed_reference_data_is_downloaded(download_state, institution, student):
    cursor = download_state()["cursor"]
    create_score(create_assessment(institution), student, 17)

    assert download_state(cursor)["referenceData"]["scores"][0]["score"] == "17"


def test_new_season_resets_the_cursor(download_state, student):
    cursor = download_state()["cursor"]
    create_log(student)
    start_next_season(student)

    state = download_state(cursor)

    assert (state["isComplete"], state["logs"], state["wallet"]["clubCoins"]) == (True, [], 0)


def test_cursor_ahead_of_a_restored_database_is_reset(download_state, student):
    get_wallet(student).revision = 5
    cursor = download_state()["cursor"]
    get_wallet(student).revision = 2

    assert download_state(cursor)["isComplete"]


@pytest.mark.parametrize("cursor", ["a", "a.b.c", "\x00"])
def test_malformed_cursor_is_reset(download_state, cursor):
    assert download_state(cursor)["isComplete"]
