from datetime import UTC, date, datetime, timedelta

import pytest

from qandil.models import RejectReason
from qandil.progress.rules import calculate_percentage
from tests.factories import (
    create_admin,
    create_institution,
    create_log,
    create_school,
    create_student,
)
from tests.queries import record_queries

TODAY = date(2027, 2, 19)


def get_progress(client, **query):
    return client.get("/progress", query_string=query).json


def create_logging_student(institution, days_ago=0, **fields):
    student = create_student(institution, **fields)
    create_log(student, activity_date=TODAY - timedelta(days=days_ago))
    return student


def list_names(page):
    return [item["displayName"] for item in page["items"]]


@pytest.mark.parametrize(
    ("count", "total_count", "expected"),
    [(0, 0, 0), (0, 9, 0), (1, 900, 1), (338, 412, 82), (899, 900, 99), (9, 9, 100)],
)
def test_percentage_is_0_or_100_only_when_exact(count, total_count, expected):
    assert calculate_percentage(count, total_count) == expected


def test_student_with_several_logs_participates_once(admin_client, institution):
    create_log(create_logging_student(institution), type_code="dhuhr")
    create_student(institution)

    assert get_progress(admin_client)["participation"] == {
        "date": "2027-02-19",
        "ramadanDay": 12,
        "participantCount": 1,
        "percentage": 50,
    }


def test_rejected_and_undone_logs_are_not_participation(admin_client, student, now):
    create_log(student, reject_reason=RejectReason.DAILY_LIMIT)
    create_log(student, deleted_at=now)

    progress = get_progress(admin_client)

    assert progress["participation"]["participantCount"] == 0
    assert progress["inactive"]["oneDay"]["studentCount"] == 1


def test_deactivated_students_are_excluded(admin_client, institution):
    create_logging_student(institution, active=False)
    create_student(institution, active=False)

    progress = get_progress(admin_client)

    assert progress["activeStudentCount"] == 0
    assert progress["participation"]["participantCount"] == 0
    assert progress["inactive"]["oneDay"]["studentCount"] == 0


def test_daily_series_has_every_day_up_to_today(admin_client, institution):
    create_logging_student(institution, days_ago=10)

    progress = get_progress(admin_client)

    assert [day["percentage"] for day in progress["dailySeries"]] == [0, 100] + [0] * 10
    assert progress["averagePercentage"] == 8


def test_today_follows_the_time_zone_of_the_institution(create_client, clock):
    admin = create_admin(create_institution("Asia/Jakarta"))
    clock.move_to(datetime(2027, 2, 19, 17, 30, tzinfo=UTC))

    assert get_progress(create_client(admin))["participation"]["ramadanDay"] == 13


@pytest.mark.parametrize(
    ("period", "expected_names"),
    [("oneDay", ["1 day ago", "2 days ago", "3 days ago"]), ("threeDays", ["3 days ago"])],
)
def test_inactive_period_ends_with_today(admin_client, institution, period, expected_names):
    for days_ago, name in enumerate(["Today", "1 day ago", "2 days ago", "3 days ago"]):
        create_logging_student(institution, days_ago, display_name=name)

    assert list_names(get_progress(admin_client)["inactive"][period]["firstPage"]) == expected_names


def test_inactive_student_has_the_date_of_the_last_counted_log(admin_client, institution):
    student = create_logging_student(institution, days_ago=8, display_name="Amina")
    create_log(student, activity_date=date(2027, 2, 14))
    create_student(institution, display_name="Bilal")

    items = get_progress(admin_client)["inactive"]["threeDays"]["firstPage"]["items"]

    assert [item["lastLoggedDate"] for item in items] == ["2027-02-14", None]


def test_long_inactive_list_continues_on_the_next_page(admin_client, institution):
    names = [f"Student {index:02}" for index in range(52)]
    for name in names:
        create_student(institution, display_name=name)

    inactive = get_progress(admin_client)["inactive"]["oneDay"]
    query = {"days": 1, "cursor": inactive["firstPage"]["nextCursor"]}
    next_page = admin_client.get("/progress/inactive", query_string=query).json

    assert inactive["studentCount"] == 52
    assert (list_names(inactive["firstPage"]), list_names(next_page)) == (names[:50], names[50:])


def test_school_and_class_filters_select_the_students(admin_client, institution):
    school = create_school(institution)
    create_logging_student(institution, school_id=school.id, class_name="9B")
    create_student(institution, school_id=school.id, class_name="9B", display_name="Selected")
    create_student(institution, school_id=school.id, class_name="9A")
    create_logging_student(institution, class_name="9B")

    progress = get_progress(admin_client, schoolId=school.id, className="9B")

    assert progress["participation"]["percentage"] == 50
    assert list_names(progress["inactive"]["oneDay"]["firstPage"]) == ["Selected"]


def test_school_of_another_institution_selects_no_student(admin_client):
    other_student = create_logging_student(create_institution())

    assert get_progress(admin_client, schoolId=other_student.school_id)["activeStudentCount"] == 0


@pytest.mark.usefixtures("student")
def test_institution_is_ranked_among_the_others(admin_client):
    create_logging_student(create_institution())

    assert get_progress(admin_client)["institutionRank"] == {"rank": 2, "institutionCount": 2}


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize(("day_offset", "expected_day_count"), [(-12, 0), (19, 30)])
def test_no_student_is_inactive_outside_ramadan(
    admin_client, clock, day_offset, expected_day_count
):
    clock.shift(timedelta(days=day_offset))

    progress = get_progress(admin_client)

    assert (progress["participation"], progress["inactive"]) == (None, None)
    assert len(progress["dailySeries"]) == expected_day_count


@pytest.mark.usefixtures("student")
@pytest.mark.parametrize("path", ["/progress", "/progress/inactive?days=3"])
def test_query_count_does_not_grow_with_students(admin_client, institution, path):
    with record_queries() as initial_queries:
        admin_client.get(path)
    for days_ago in range(10):
        create_logging_student(institution, days_ago)

    with record_queries() as queries:
        response = admin_client.get(path)

    assert response.status_code == 200
    assert len(queries) <= len(initial_queries)
