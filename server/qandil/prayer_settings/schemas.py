from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from qandil.api.schemas import Schema
from qandil.seasons.schemas import SeasonSchema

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


class SchoolPrayerSettings(Schema):
    """A school's settings, with the other inputs of a preview of today's times."""

    school_name: str
    settings: PrayerSettingsSchema | None
    season: SeasonSchema
    time_zone: str
    today: date = Field(description="The current date in timeZone.")
    utc_offset_minutes: int = Field(description="The current offset of timeZone.")
