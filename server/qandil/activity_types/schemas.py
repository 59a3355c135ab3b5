from datetime import date

from pydantic import Field

from qandil.api.schemas import Schema


class CoinValueSchema(Schema):
    effective_from: date
    coins: int


class ActivityTypeSchema(Schema):
    code: str
    label: str
    max_per_day: int
    max_coins_per_day: int | None
    needs_quantity: bool
    is_custom: bool
    available_from: date | None = Field(description="First date that can be logged.")
    retired_from: date | None = Field(description="First date that can no longer be logged.")
    coin_values: list[CoinValueSchema] = Field(
        description="In date order. A log earns the last value effective on its activityDate."
    )
