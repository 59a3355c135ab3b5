"""Pure rules for one log. The app applies the award and undo rules offline too."""

from collections.abc import Sequence
from datetime import date, datetime, timedelta
from typing import NamedTuple

from qandil.activity_types.schemas import ActivityTypeSchema
from qandil.models import RejectReason
from qandil.ramadan import get_local_date

MAX_QUANTITY = 604
UNDO_WINDOW = timedelta(minutes=10)
# A phone whose clock is slightly fast reaches midnight before the server does.
MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_UTC_OFFSET = timedelta(hours=14)


class Award(NamedTuple):
    coins: int = 0
    reject_reason: RejectReason | None = None


def is_date_loggable(
    activity_date: date, client_time: datetime, time_zone: str, now: datetime
) -> bool:
    """Whether `activity_date` was today or yesterday at `client_time` and is not in the future."""
    if abs(client_time.utcoffset() or timedelta()) > MAX_UTC_OFFSET:
        return False
    log_time = min(client_time, now + MAX_CLOCK_SKEW)
    latest_date = max(
        log_time.astimezone(client_time.tzinfo).date(), get_local_date(time_zone, log_time)
    )
    return client_time.date() - timedelta(days=1) <= activity_date <= latest_date


def is_type_available(activity_type: ActivityTypeSchema, activity_date: date) -> bool:
    first_date = activity_type.available_from or date.min
    return first_date <= activity_date < (activity_type.retired_from or date.max)


def get_coin_value(activity_type: ActivityTypeSchema, activity_date: date) -> int:
    """Return the value in force on `activity_date`. The first value also covers earlier dates."""
    for value in reversed(activity_type.coin_values):
        if value.effective_from <= activity_date:
            return value.coins
    return activity_type.coin_values[0].coins


def normalize_quantity(quantity: int | None) -> int | None:
    """Return `quantity`, or None if it is outside 1 to MAX_QUANTITY."""
    return quantity if quantity is not None and 1 <= quantity <= MAX_QUANTITY else None


def calculate_award(
    activity_type: ActivityTypeSchema,
    activity_date: date,
    quantity: int | None,
    earlier_awards: Sequence[int],
) -> Award:
    """`earlier_awards` holds the coins of each counted log with the same type and date."""
    unit_count = normalize_quantity(quantity) if activity_type.needs_quantity else 1
    if unit_count is None:
        return Award(reject_reason=RejectReason.INVALID_QUANTITY)
    if len(earlier_awards) >= activity_type.max_per_day:
        return Award(reject_reason=RejectReason.DAILY_LIMIT)

    coins = unit_count * get_coin_value(activity_type, activity_date)
    if activity_type.max_coins_per_day is None:
        return Award(coins)
    remaining_coins = activity_type.max_coins_per_day - sum(earlier_awards)
    if remaining_coins <= 0:
        return Award(reject_reason=RejectReason.DAILY_LIMIT)
    return Award(min(coins, remaining_coins))


def is_within_undo_window(client_time: datetime, deleted_at: datetime, *, is_synced: bool) -> bool:
    is_same_day = deleted_at.astimezone(client_time.tzinfo).date() == client_time.date()
    return is_same_day and (not is_synced or deleted_at - client_time <= UNDO_WINDOW)
