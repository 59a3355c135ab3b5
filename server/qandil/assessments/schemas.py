import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from qandil.api.fields import BoundedDate, ClubId, DecimalString, Name
from qandil.api.schemas import Schema
from qandil.students.filters import StudentFilters
from qandil.students.pagination import CursorQuery

MAX_SCORE_LIMIT = 1000

NORMALIZE_DECIMAL = AfterValidator(lambda value: value.normalize())
# Written without trailing zeros: "17", not "17.00".
Score = Annotated[DecimalString, NORMALIZE_DECIMAL]


class AssessmentInput(Schema):
    title: Name
    club_id: ClubId | None = Field(default=None, description="Null means all clubs.")
    date: BoundedDate
    max_score: int = Field(ge=1, le=MAX_SCORE_LIMIT)


class AssessmentSchema(Schema):
    id: UUID
    title: str
    club_id: int | None = Field(description="Null means all clubs.")
    date: datetime.date
    max_score: int


class ScoreInput(Schema):
    # Normalizing drops the exponent of "0e-999999", which PostgreSQL refuses.
    score: Annotated[
        DecimalString, Field(ge=0, le=MAX_SCORE_LIMIT, decimal_places=2), NORMALIZE_DECIMAL
    ]


class ScoreGridQuery(StudentFilters, CursorQuery):
    assessment_id: UUID
    unscored_only: bool = False


class ScoreRowSchema(Schema):
    id: UUID = Field(description="The student's id.")
    display_name: str
    class_name: str | None
    club_id: int
    score: Score | None


class ScoreSummarySchema(Schema):
    """Figures over the active students of the assessment's club."""

    assessment_id: UUID
    student_count: int
    scored_count: int
    average_score: Score | None = Field(description="Null without scores.")
