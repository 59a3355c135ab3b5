"""A season's results, independent of language.

`SeasonResults` is stored as JSON in `season_archives`, so a new field needs a default and a
renamed field needs a migration.
"""

import datetime
from decimal import Decimal
from uuid import UUID

from qandil.api.schemas import Schema


class StudentResult(Schema):
    id: UUID
    # None for a deactivated student.
    rank: int | None
    score: Decimal | None
    name: str
    school_name: str
    class_name: str | None
    club_id: int
    skill_coins: Decimal
    club_coins: int
    activity_count: int
    quran_page_count: int
    best_streak: int


class GroupResult(Schema):
    """The standing of a club or a school."""

    rank: int
    name: str
    club_id: int | None
    member_count: int
    score: Decimal


class DayResult(Schema):
    ramadan_day: int
    date: datetime.date
    participant_count: int
    percentage: int


class AssessmentResult(Schema):
    title: str
    date: datetime.date
    max_score: int
    score_by_student_id: dict[UUID, Decimal]


class SeasonResults(Schema):
    institution_name: str
    hijri_year: int
    is_final: bool
    # In the institution's time zone.
    computed_at: datetime.datetime
    students: list[StudentResult]
    clubs: list[GroupResult]
    schools: list[GroupResult]
    days: list[DayResult]
    assessments: list[AssessmentResult]
