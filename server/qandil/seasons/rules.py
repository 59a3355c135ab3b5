"""The status of a season, and the dates of the next one."""

from datetime import date, timedelta

from hijridate import Hijri

from qandil.ramadan import SeasonDates, get_last_date, is_season_final
from qandil.seasons.schemas import NextSeasonSchema, SeasonStatus

RAMADAN_MONTH = 9
# A local moon sighting usually differs from the Umm al-Qura calendar by at most one day.
SIGHTING_OFFSETS = [timedelta(days=day_count) for day_count in (-1, 0, 1)]


def get_status(season: SeasonDates, today: date) -> SeasonStatus:
    if today < season.start_date:
        return SeasonStatus.UPCOMING
    if today <= get_last_date(season):
        return SeasonStatus.RUNNING
    return SeasonStatus.FINAL if is_season_final(season, today) else SeasonStatus.CLOSING


def find_next_season(current_hijri_year: int, today: date) -> NextSeasonSchema:
    """Return the first later Ramadan that has not ended, since an institution may skip years."""
    hijri_year = current_hijri_year + 1
    while _get_month_start(hijri_year, RAMADAN_MONTH + 1) <= today:
        hijri_year += 1
    start_date = _get_month_start(hijri_year, RAMADAN_MONTH)
    return NextSeasonSchema(
        hijri_year=hijri_year,
        expected_start_date=start_date,
        start_dates=[start_date + offset for offset in SIGHTING_OFFSETS],
    )


def _get_month_start(hijri_year: int, month: int) -> date:
    return date(*Hijri(hijri_year, month, 1).to_gregorian().datetuple())
