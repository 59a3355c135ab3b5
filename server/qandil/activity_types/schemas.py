from datetime import date
from typing import Annotated

from pydantic import Field

from qandil.api.fields import constrain_text
from qandil.api.schemas import Schema

Label = Annotated[str, constrain_text(40)]
Coins = Annotated[int, Field(ge=1, le=100)]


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


class NewActivityTypeSchema(Schema):
    label: Label
    coins: Coins
    max_per_day: int = Field(default=1, ge=1, le=10)


class ActivityTypeChangesSchema(Schema):
    """An omitted or null field is unchanged. A default type accepts only `coins`."""

    label: Label | None = None
    coins: Coins | None = None
    is_retired: bool | None = None
