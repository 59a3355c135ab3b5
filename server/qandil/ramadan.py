"""Calendar rules of a season. Days are counted by calendar dates, never by elapsed time."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

from hijridate import Gregorian

LATE_LOG_PERIOD = timedelta(days=3)


class SeasonDates(Protocol):
    @property
    def start_date(self) -> date: ...

    @property
    def day_count(self) -> int: ...


def get_local_date(time_zone: str, now: datetime) -> date:
    return now.astimezone(ZoneInfo(time_zone)).date()


def get_ramadan_day(season: SeasonDates, calendar_date: date) -> int | None:
    """Return the day number of `calendar_date`, from 1, or None outside the month."""
    day_number = (calendar_date - season.start_date).days + 1
    return day_number if 1 <= day_number <= season.day_count else None


def get_last_date(season: SeasonDates) -> date:
    return season.start_date + timedelta(days=season.day_count - 1)


def list_dates(season: SeasonDates) -> list[date]:
    return [season.start_date + timedelta(days=index) for index in range(season.day_count)]


def get_end_time(season: SeasonDates, time_zone: str) -> datetime:
    """Return the UTC instant at which the last day ends in `time_zone`."""
    next_date = get_last_date(season) + timedelta(days=1)
    return datetime.combine(next_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def is_season_final(season: SeasonDates, today: date) -> bool:
    """Whether the period for late logs has passed on `today`, the institution's date."""
    return today > get_last_date(season) + LATE_LOG_PERIOD


def is_in_previous_ramadan(season: SeasonDates, calendar_date: date) -> bool:
    """A Hijri year has about 354 days. The bounds allow for moon sighting in both years."""
    return 320 <= (season.start_date - calendar_date).days <= 360


def get_hijri_year(start_date: date) -> int:
    return Gregorian.fromdate(start_date).to_hijri().year
