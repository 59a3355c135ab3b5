"""The score grid of an assessment, which lists the active students of its club."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import and_, delete, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from qandil.assessments.schemas import ScoreGridQuery, ScoreRowSchema, ScoreSummarySchema
from qandil.database import db
from qandil.errors import ConflictError, InvalidInputError
from qandil.models import Assessment, AssessmentScore, Profile, Role
from qandil.students.filters import build_student_conditions
from qandil.students.pagination import CursorPage, limit_to_page

IS_ASSESSED = and_(
    Profile.institution_id == Assessment.institution_id,
    Profile.role == Role.STUDENT,
    Profile.active,
    or_(Assessment.club_id.is_(None), Assessment.club_id == Profile.club_id),
)
SELECT_GRID = (
    select()
    .select_from(Assessment)
    .outerjoin(Profile, IS_ASSESSED)
    .outerjoin(
        AssessmentScore,
        and_(
            AssessmentScore.assessment_id == Assessment.id, AssessmentScore.student_id == Profile.id
        ),
    )
)
SELECT_SUMMARIES = SELECT_GRID.add_columns(
    Assessment.id.label("assessment_id"),
    func.count(Profile.id).label("student_count"),
    func.count(AssessmentScore.score).label("scored_count"),
    func.round(func.avg(AssessmentScore.score), 2).label("average_score"),
).group_by(Assessment.id)


def list_score_rows(assessment: Assessment, query: ScoreGridQuery) -> CursorPage[ScoreRowSchema]:
    statement = SELECT_GRID.add_columns(
        Profile.id, Profile.display_name, Profile.class_name, Profile.club_id, AssessmentScore.score
    ).where(
        Assessment.id == assessment.id, *build_student_conditions(assessment.institution_id, query)
    )
    if query.unscored_only:
        statement = statement.where(AssessmentScore.student_id.is_(None))
    rows = db.session.execute(limit_to_page(statement, query)).all()
    return CursorPage[ScoreRowSchema].from_rows(rows, query)


def list_score_summaries(season_id: UUID) -> list[ScoreSummarySchema]:
    rows = db.session.execute(SELECT_SUMMARIES.where(Assessment.season_id == season_id))
    return [ScoreSummarySchema.model_validate(row) for row in rows]


def get_score_summary(assessment_id: UUID) -> ScoreSummarySchema:
    row = db.session.execute(SELECT_SUMMARIES.where(Assessment.id == assessment_id)).one()
    return ScoreSummarySchema.model_validate(row)


def save_score(assessment: Assessment, student_id: UUID, score: Decimal) -> None:
    """Insert or replace the score. The caller holds the row lock of `assessment`."""
    if score > assessment.max_score:
        raise InvalidInputError(
            {"score": f"{score} exceeds maxScore {assessment.max_score}"}, "score_out_of_range"
        )
    select_student = select(Profile.id).where(
        Profile.id == student_id, Assessment.id == assessment.id, IS_ASSESSED
    )
    if db.session.scalar(select_student) is None:
        raise ConflictError(
            "student_not_assessed", f"Student {student_id} is deactivated or in another club."
        )
    db.session.execute(
        insert(AssessmentScore)
        .values(assessment_id=assessment.id, student_id=student_id, score=score)
        .on_conflict_do_update(
            index_elements=[AssessmentScore.assessment_id, AssessmentScore.student_id],
            set_={"score": score},
        )
    )


def delete_score(assessment_id: UUID, student_id: UUID) -> None:
    db.session.execute(
        delete(AssessmentScore).filter_by(assessment_id=assessment_id, student_id=student_id)
    )
