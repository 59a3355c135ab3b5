from datetime import datetime

from pydantic import Field

from qandil.api.fields import DecimalString
from qandil.api.schemas import Schema


class RateTickSchema(Schema):
    at: datetime
    rate: DecimalString


class ClubRateSchema(Schema):
    club_id: int
    name: str
    coin_symbol: str
    base_rate: DecimalString
    rate: DecimalString = Field(description="The latest tick's rate, or else the base rate.")
    log_count: int = Field(description="The club's accepted logs in the 24 hours before that tick.")
    ticks: list[RateTickSchema] = Field(description="The 24 hours up to that tick, oldest first.")


class MarketRatesSchema(Schema):
    items: list[ClubRateSchema]
    mean_log_count: float
    min_club_coins_in: int
    next_update_at: datetime | None = Field(
        description="Null after the last day, when exchange is closed and the rates are final."
    )
