from datetime import date
from uuid import UUID

from pydantic import Field

from qandil.api.fields import BoundedDate, TimeZoneName
from qandil.api.schemas import Schema
from qandil.seasons.schemas import SeasonSchema


class InstitutionSchema(Schema):
    id: UUID
    name: str
    time_zone: str
    today: date = Field(description="The current date in timeZone.")
    ramadan_day: int | None = Field(description="Null outside the current season.")
    season: SeasonSchema
    results_final: bool


class TimeZoneInputSchema(Schema):
    time_zone: TimeZoneName


class SeasonDatesSchema(Schema):
    start_date: BoundedDate
    day_count: int = Field(ge=29, le=30)


class TimeZoneSchema(Schema):
    name: str
    country: str | None
    utc_offset_minutes: int = Field(description="The offset in force now.")
