from datetime import date
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import Field

from qandil.api.fields import BoundedDate
from qandil.api.schemas import ItemList, Schema


class SeasonSchema(Schema):
    id: UUID
    hijri_year: int
    start_date: date
    day_count: int


class SeasonStatus(StrEnum):
    UPCOMING = auto()
    RUNNING = auto()
    # The last day has ended, and late logs are still accepted.
    CLOSING = auto()
    FINAL = auto()


class SeasonSummarySchema(SeasonSchema):
    status: SeasonStatus
    last_date: date
    final_date: date = Field(description="The first date on which the results are final.")
    participant_count: int
    activity_count: int


class NextSeasonSchema(Schema):
    hijri_year: int
    expected_start_date: date = Field(description="1 Ramadan in the Umm al-Qura calendar.")
    start_dates: list[date] = Field(description="The dates that `POST /seasons` accepts.")


class SeasonListSchema(ItemList[SeasonSummarySchema]):
    """`items` starts with the current season."""

    next_season: NextSeasonSchema


class StartSeasonSchema(Schema):
    start_date: BoundedDate
    day_count: Literal[29, 30] = 30
