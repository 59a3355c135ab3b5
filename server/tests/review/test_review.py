from datetime import UTC, date, datetime, timedelta

import pytest

from tests.factories import create_admin, create_institution, create_log, create_student
from tests.queries import record_queries


def get_dashboard(client, student):
    return client.get(f"/students/{student.id}/dashboard").json


def list_logs(client, student):
    return client.get(f"/students/{student.id}/logs").json["items"]


def void_log(client, student, log, reason="Logged twice"):
    return client.post(f"/students/{student.id}/logs/{log.id}/void", json={"reason": reason})


def test_admin_sees_the_dashboard_that_the_student_sees(admin_client, student_client, student):
    create_log(student)

    own_dashboard = student_client.get("/me/dashboard").json

    assert own_dashboard.items() <= get_dashboard(admin_client, student).items()


def test_deactivated_student_keeps_a_dashboard(admin_client, institution):
    student = create_student(institution, active=False)
    create_log(student)

    assert get_dashboard(admin_client, student)["totalActivities"] == 1


def test_logs_are_listed_latest_day_first(admin_client, student):
    create_log(student, activity_date=date(2027, 2, 10))
    create_log(student, type_code="fast")

    logs = list_logs(admin_client, student)

    assert [(log["ramadanDay"], log["typeLabel"]) for log in logs] == [(12, "Fast"), (3, "Fajr")]


def test_undone_log_is_not_listed(admin_client, student, now):
    create_log(student, deleted_at=now)

    assert list_logs(admin_client, student) == []


@pytest.mark.parametrize(("delay_days", "expected"), [(0, None), (2, None), (3, 3)])
def test_log_is_late_after_more_than_two_days(admin_client, student, now, delay_days, expected):
    create_log(student, activity_date=now.date() - timedelta(days=delay_days))

    assert list_logs(admin_client, student)[0]["lateDayCount"] == expected


def test_arrival_date_follows_the_time_zone_of_the_institution(create_client):
    institution = create_institution("Asia/Jakarta")
    student = create_student(institution)
    received_at = datetime(2027, 2, 12, 17, 30, tzinfo=UTC)
    create_log(student, activity_date=date(2027, 2, 10), received_at=received_at)

    [log] = list_logs(create_client(create_admin(institution)), student)

    assert log["lateDayCount"] == 3


def test_void_records_the_reason_admin_and_time(admin_client, admin, student, now):
    void_log(admin_client, student, create_log(student))

    [log] = list_logs(admin_client, student)

    assert (log["voidReason"], log["voidedByName"]) == ("Logged twice", admin.display_name)
    assert datetime.fromisoformat(log["voidedAt"]) == now


def test_coins_and_streak_follow_a_void(admin_client, student):
    logs = [create_log(student, type_code=code) for code in ("fajr", "dhuhr", "asr")]

    void_log(admin_client, student, logs[0])

    dashboard = get_dashboard(admin_client, student)
    assert (dashboard["wallet"]["clubCoins"], dashboard["streak"]["current"]) == (20, 0)


def test_repeated_void_names_the_first_admin(
    admin_client, create_client, admin, institution, student
):
    log = create_log(student)
    void_log(admin_client, student, log)

    response = void_log(create_client(create_admin(institution)), student, log)

    assert response.json["voidedByName"] == admin.display_name


@pytest.mark.parametrize("reason", ["  ", "a" * 201, "a\x00b"])
def test_void_requires_a_valid_reason(admin_client, student, reason):
    assert void_log(admin_client, student, create_log(student), reason).status_code == 422


def test_log_of_another_student_is_not_found(admin_client, student):
    other_log = create_log(create_student(create_institution()))

    assert void_log(admin_client, student, other_log).status_code == 404


def test_query_count_does_not_grow_with_logs(admin_client, student):
    path = f"/students/{student.id}/logs"
    void_log(admin_client, student, create_log(student))
    with record_queries() as initial_queries:
        admin_client.get(path)
    for _ in range(9):
        void_log(admin_client, student, create_log(student))

    with record_queries() as queries:
        response = admin_client.get(path)

    assert len(response.json["items"]) == 10
    assert len(queries) == len(initial_queries)
