"""A student's logs from day 1 to today, uploaded through the sync service."""

from datetime import date, datetime, time, timedelta
from random import Random
from typing import NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from qandil.auth.callers import StudentCaller, load_caller
from qandil.logs.schemas import LogUpload
from qandil.logs.service import sync_logs
from qandil.ramadan import list_dates


class ScheduledActivity(NamedTuple):
    type_code: str
    local_time: time
    probability: float


DAILY_SCHEDULE = (
    ScheduledActivity("fajr", time(5, 40), 1.0),
    ScheduledActivity("fast", time(5, 50), 1.0),
    ScheduledActivity("quran", time(6, 30), 0.85),
    ScheduledActivity("dhuhr", time(12, 40), 1.0),
    ScheduledActivity("charity", time(14, 0), 0.35),
    ScheduledActivity("asr", time(15, 50), 0.95),
    ScheduledActivity("dhikr", time(17, 0), 0.6),
    ScheduledActivity("maghrib", time(18, 25), 1.0),
    ScheduledActivity("isha", time(19, 45), 0.95),
    ScheduledActivity("taraweeh", time(21, 15), 0.7),
)
# Today is filled at least up to this time, so that it has logs at any hour.
MIN_TODAY_CUTOFF = time(13, 0)
CHARITY_NOTES = (None, None, "Masjid donation box", "Iftar for a neighbour", "Food bank")


def seed_logs(
    student_id: UUID, effort: float, inactive_day_count: int, random: Random, now: datetime
) -> None:
    """`effort` (0 to 1) scales each probability. The last `inactive_day_count` days stay empty."""
    student = load_caller(student_id)
    assert isinstance(student, StudentCaller)
    local_now = now.astimezone(ZoneInfo(student.time_zone))
    last_date = local_now.date() - timedelta(days=inactive_day_count)
    # Rates follow arrival times, and would spike if all students uploaded at the same hour.
    upload_delay = timedelta(hours=random.uniform(0, 23))
    for day_index, activity_date in enumerate(list_dates(student.season)):
        if activity_date > last_date:
            break
        # Each club's effort varies by day. As an exponent, the drift keeps an effort of 1 at 1.
        club_drift = Random(student.club_id * 100 + day_index).uniform(0.4, 1.8)
        uploads = build_uploads(activity_date, effort**club_drift, random, local_now)
        day_end = datetime.combine(activity_date, time.max, local_now.tzinfo)
        sync_logs(student, uploads, now=min(day_end + upload_delay, now))


def build_uploads(
    activity_date: date, effort: float, random: Random, local_now: datetime
) -> list[LogUpload]:
    is_today = activity_date == local_now.date()
    cutoff = max(local_now.time(), MIN_TODAY_CUTOFF) if is_today else time.max
    return [
        LogUpload(
            id=uuid4(),
            type_code=activity.type_code,
            activity_date=activity_date,
            client_time=min(
                datetime.combine(activity_date, activity.local_time, local_now.tzinfo)
                + timedelta(minutes=random.randrange(75)),
                local_now,
            ),
            quantity=random.randint(2, round(6 + 22 * effort))
            if activity.type_code == "quran"
            else None,
            note=random.choice(CHARITY_NOTES) if activity.type_code == "charity" else None,
        )
        for activity in DAILY_SCHEDULE
        if random.random() < activity.probability * effort and activity.local_time <= cutoff
    ]
