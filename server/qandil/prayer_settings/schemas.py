from typing import Annotated, Literal

from pydantic import Field

from qandil.api.schemas import Schema

AdjustmentMinutes = Annotated[int, Field(ge=-60, le=60)]
CalculationMethod = Literal[
    "MuslimWorldLeague",
    "Egyptian",
    "Karachi",
    "UmmAlQura",
    "Dubai",
    "MoonsightingCommittee",
    "NorthAmerica",
    "Kuwait",
    "Qatar",
    "Singapore",
    "Tehran",
    "Turkey",
]


class PrayerAdjustmentsSchema(Schema):
    fajr: AdjustmentMinutes
    dhuhr: AdjustmentMinutes
    asr: AdjustmentMinutes
    maghrib: AdjustmentMinutes
    isha: AdjustmentMinutes


class PrayerSettingsSchema(Schema):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    method: CalculationMethod
    asr_rule: Literal["standard", "hanafi"]
    adjustments: PrayerAdjustmentsSchema
