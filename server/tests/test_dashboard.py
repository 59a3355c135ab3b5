from datetime import date
from decimal import Decimal

from tests.factories import create_assessment, create_log, create_score, start_next_season


def create_streak_day(student, activity_date):
    for type_code in ("fajr", "dhuhr", "asr"):
        create_log(student, type_code=type_code, activity_date=activity_date)


def test_missed_day_resets_the_current_streak_and_keeps_the_best(student_client, student, clock):
    create_streak_day(student, date(2027, 2, 8))
    create_streak_day(student, date(2027, 2, 9))
    clock.move_to("2027-02-11T09:00Z")

    assert student_client.get("/me/dashboard").json["streak"] == {"current": 0, "best": 2}


def test_rejected_and_undone_logs_do_not_count(student_client, student, now):
    create_log(student)
    create_log(student, reject_reason="daily_limit")
    create_log(student, deleted_at=now)

    dashboard = student_client.get("/me/dashboard").json

    assert (dashboard["totalActivities"], dashboard["streak"]["best"]) == (1, 0)


def test_scores_are_listed_latest_first(student_client, student, institution):
    create_score(create_assessment(institution, date=date(2027, 2, 10)), student, 20)
    create_score(create_assessment(institution, date=date(2027, 2, 15)), student, Decimal("14.5"))

    scores = student_client.get("/me/dashboard").json["scores"]

    assert [score["score"] for score in scores] == ["14.5", "20"]


def test_next_season_starts_at_zero(student_client, student, institution, now):
    create_streak_day(student, now.date())
    create_score(create_assessment(institution), student, 17)
    start_next_season(student)

    dashboard = student_client.get("/me/dashboard").json

    assert (dashboard["totalActivities"], dashboard["scores"]) == (0, [])
