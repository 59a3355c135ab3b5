"""The streak rule, which the app applies offline too."""

from collections.abc import Mapping
from datetime import date
from typing import NamedTuple

from qandil.ramadan import SeasonDates, list_dates

MIN_LOGS_PER_STREAK_DAY = 3


class Streak(NamedTuple):
    current: int
    best: int


def calculate_streak(
    season: SeasonDates, log_count_by_date: Mapping[date, int], today: date
) -> Streak:
    """Count consecutive days with enough counted logs. Only a day before `today` breaks a run."""
    current = best = 0
    for calendar_date in list_dates(season):
        if log_count_by_date.get(calendar_date, 0) >= MIN_LOGS_PER_STREAK_DAY:
            current += 1
            best = max(best, current)
        elif calendar_date < today:
            current = 0
        else:
            break
    return Streak(current, best)
