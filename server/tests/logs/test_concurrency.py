import pytest

from tests.concurrency import run_concurrently
from tests.factories import build_upload, create_student, get_wallet

pytestmark = pytest.mark.usefixtures("real_commits")


def upload_concurrently(client, uploads):
    responses = run_concurrently(
        lambda upload: client.post("/sync/logs", json={"logs": [upload]}), uploads
    )
    assert {response.status_code for response in responses} == {200}


def test_20_concurrent_fajr_logs_pay_10_coins(student, student_client):
    upload_concurrently(student_client, [build_upload("fajr") for _ in range(20)])

    assert get_wallet(student).club_coins == 10


def test_5_concurrent_different_prayers_pay_50_coins(student, student_client):
    prayers = ["fajr", "dhuhr", "asr", "maghrib", "isha"]

    upload_concurrently(student_client, [build_upload(prayer) for prayer in prayers])

    assert get_wallet(student).club_coins == 50


def test_concurrent_replays_of_one_log_pay_once(student, student_client):
    upload_concurrently(student_client, [build_upload("charity")] * 10)

    assert get_wallet(student).club_coins == 10


def test_one_id_sent_concurrently_by_several_students_pays_one(institution, create_client):
    students = [create_student(institution) for _ in range(8)]
    body = {"logs": [build_upload()]}

    responses = run_concurrently(
        lambda client: client.post("/sync/logs", json=body), map(create_client, students)
    )

    assert {response.status_code for response in responses} <= {200, 409}
    assert sum(get_wallet(student).club_coins for student in students) == 10
