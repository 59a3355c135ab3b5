"""The rate formula and the tick schedule."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta
from decimal import ROUND_HALF_UP, Decimal
from fractions import Fraction

from qandil.ramadan import SeasonDates, get_end_time

TICK_INTERVAL = timedelta(minutes=15)
TICK_ORIGIN = datetime(2000, 1, 1, tzinfo=UTC)
ACTIVITY_WINDOW = timedelta(hours=24)
MAX_CATCH_UP = timedelta(days=7)

RATE_PRECISION = Decimal("0.0001")
ACTIVITY_WEIGHT = Fraction(1, 2)
MIN_MULTIPLIER = Fraction(1, 2)
MAX_MULTIPLIER = Fraction(2)


def compute_mean_log_count(log_counts: Collection[int]) -> Fraction:
    """Return the mean as a fraction, because a ninth has no finite decimal form."""
    return Fraction(sum(log_counts), len(log_counts))


def compute_rate(base_rate: Decimal, log_count: int, mean_log_count: Fraction) -> Decimal:
    """Return `base_rate` scaled by the club's activity against the mean, rounded half up."""
    activity_ratio = log_count / mean_log_count if mean_log_count else Fraction(1)
    multiplier = 1 + ACTIVITY_WEIGHT * (activity_ratio - 1)
    clamped = min(max(multiplier, MIN_MULTIPLIER), MAX_MULTIPLIER)
    rate = base_rate * clamped.numerator / clamped.denominator
    return rate.quantize(RATE_PRECISION, ROUND_HALF_UP)


def floor_to_tick_time(instant: datetime) -> datetime:
    """Return the last quarter hour at or before `instant`."""
    return TICK_ORIGIN + (instant - TICK_ORIGIN) // TICK_INTERVAL * TICK_INTERVAL


def list_tick_times(first: datetime, last: datetime) -> list[datetime]:
    """Return the tick times from `first` to `last`, both included."""
    return [first + index * TICK_INTERVAL for index in range((last - first) // TICK_INTERVAL + 1)]


def list_due_tick_times(latest_tick_time: datetime | None, now: datetime) -> list[datetime]:
    """Return the tick times after `latest_tick_time` and up to `now`, within MAX_CATCH_UP."""
    current = floor_to_tick_time(now)
    if latest_tick_time is None:
        return [current]
    first_missing = floor_to_tick_time(latest_tick_time) + TICK_INTERVAL
    return list_tick_times(max(first_missing, current - MAX_CATCH_UP), current)


def get_closing_time(season: SeasonDates, time_zone: str, now: datetime) -> datetime | None:
    """Return when the season's market closed and its rates froze, or None while it is open."""
    end_time = get_end_time(season, time_zone)
    return end_time if end_time <= now else None
