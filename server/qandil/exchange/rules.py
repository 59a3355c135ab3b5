"""The limits and the arithmetic of an exchange."""

from dataclasses import dataclass
from datetime import timedelta
from decimal import ROUND_DOWN, Decimal

MIN_CLUB_COINS_IN = 10
QUOTE_LIFETIME = timedelta(seconds=30)
SKILL_COIN_PRECISION = Decimal("0.0001")


@dataclass(frozen=True)
class Conversion:
    club_coins_in: int
    rate: Decimal

    @property
    def skill_coins_out(self) -> Decimal:
        return (self.club_coins_in * self.rate).quantize(SKILL_COIN_PRECISION, ROUND_DOWN)
