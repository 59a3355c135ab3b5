"""The activity types of a new institution."""

from typing import NamedTuple
from uuid import UUID

from qandil.api.fields import MIN_DATE
from qandil.models import ActivityType, CoinValue


class DefaultType(NamedTuple):
    code: str
    label: str
    coins: int
    max_per_day: int = 1
    max_coins_per_day: int | None = None
    needs_quantity: bool = False


DEFAULT_TYPES = (
    DefaultType("fajr", "Fajr", coins=10),
    DefaultType("dhuhr", "Dhuhr", coins=10),
    DefaultType("asr", "Asr", coins=10),
    DefaultType("maghrib", "Maghrib", coins=10),
    DefaultType("isha", "Isha", coins=10),
    DefaultType(
        "quran", "Quran reading", coins=1, max_per_day=5, max_coins_per_day=50, needs_quantity=True
    ),
    DefaultType("fast", "Fast", coins=20),
    DefaultType("charity", "Charity", coins=10, max_per_day=3),
    DefaultType("dhikr", "Dhikr", coins=5, max_per_day=3),
    DefaultType("taraweeh", "Taraweeh", coins=10),
)


def build_default_types(institution_id: UUID) -> list[ActivityType]:
    return [
        ActivityType(
            institution_id=institution_id,
            code=default.code,
            label=default.label,
            position=position,
            max_per_day=default.max_per_day,
            max_coins_per_day=default.max_coins_per_day,
            needs_quantity=default.needs_quantity,
            coin_values=[CoinValue(effective_from=MIN_DATE, coins=default.coins)],
        )
        for position, default in enumerate(DEFAULT_TYPES)
    ]
