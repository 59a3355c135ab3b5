from datetime import date, timedelta
from enum import IntEnum


class InactivePeriod(IntEnum):
    """A number of days that ends with today."""

    ONE_DAY = 1
    THREE_DAYS = 3


def get_period_start(period: InactivePeriod, today: date) -> date:
    return today - timedelta(days=period - 1)


def calculate_percentage(count: int, total_count: int) -> int:
    """Round to a whole percent, but return 0 only for none and 100 only for all."""
    if count == 0:
        return 0
    if count >= total_count:
        return 100
    return min(max(round(100 * count / total_count), 1), 99)
