import datetime
from uuid import UUID

from pydantic import Field

from qandil.api.schemas import Schema
from qandil.progress.rules import InactivePeriod
from qandil.seasons.schemas import SeasonSchema
from qandil.students.filters import StudentFilters
from qandil.students.pagination import CursorPage, CursorQuery


class ParticipationSchema(Schema):
    """The students who are active now and have a counted log on `date`."""

    date: datetime.date
    ramadan_day: int
    participant_count: int
    percentage: int


class InactiveStudentsQuery(StudentFilters, CursorQuery):
    days: InactivePeriod


class InactiveStudentSchema(Schema):
    id: UUID
    display_name: str
    class_name: str | None
    club_id: int
    last_logged_date: datetime.date | None = Field(description="Null without a counted log.")


class InactiveListSchema(Schema):
    student_count: int
    first_page: CursorPage[InactiveStudentSchema] = Field(
        description="GET /progress/inactive returns the next pages."
    )


class InactiveListsSchema(Schema):
    one_day: InactiveListSchema
    three_days: InactiveListSchema


class InstitutionRankSchema(Schema):
    rank: int
    institution_count: int


class ProgressSchema(Schema):
    season: SeasonSchema
    today: datetime.date = Field(description="In the institution's time zone.")
    active_student_count: int
    participation: ParticipationSchema | None = Field(description="Today's. Null outside Ramadan.")
    daily_series: list[ParticipationSchema] = Field(description="From day 1 up to today.")
    average_percentage: int = Field(description="The mean of dailySeries.")
    inactive: InactiveListsSchema | None = Field(description="Null outside Ramadan.")
    institution_rank: InstitutionRankSchema | None = Field(
        description="Ignores the filters. Null without active students."
    )
