from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from qandil.assessments.schemas import AssessmentInput
from qandil.auth.callers import AdminCaller
from qandil.database import db
from qandil.errors import ConflictError, NotFoundError
from qandil.models import Assessment, AssessmentScore, Profile
from qandil.ownership import get_owned


def list_assessments(season_id: UUID) -> Sequence[Assessment]:
    return db.session.scalars(
        select(Assessment)
        .where(Assessment.season_id == season_id)
        .order_by(Assessment.date.desc(), Assessment.title, Assessment.id)
    ).all()


def get_assessment(
    admin: AdminCaller, assessment_id: UUID, *, for_update: bool = False
) -> Assessment:
    """Raises NotFoundError unless the assessment belongs to the current season of `admin`.

    Every write sets `for_update`, so that a score and `max_score` never change concurrently.
    """
    assessment = get_owned(Assessment, assessment_id, admin.institution_id, for_update=for_update)
    if assessment.season_id != admin.season.id:
        raise NotFoundError(Assessment.__name__, assessment_id)
    return assessment


def create_assessment(admin: AdminCaller, fields: AssessmentInput) -> Assessment:
    assessment = Assessment(
        institution_id=admin.institution_id, season_id=admin.season.id, **dict(fields)
    )
    db.session.add(assessment)
    db.session.flush()
    return assessment


def update_assessment(assessment: Assessment, fields: AssessmentInput) -> None:
    if fields.max_score < assessment.max_score:
        check_scores_within_maximum(assessment.id, fields.max_score)
    if fields.club_id is not None and fields.club_id != assessment.club_id:
        check_scores_within_club(assessment.id, fields.club_id)
    for name, value in fields:
        setattr(assessment, name, value)


def delete_assessment(assessment: Assessment) -> None:
    """The foreign key deletes the scores too."""
    db.session.delete(assessment)


def check_scores_within_maximum(assessment_id: UUID, max_score: int) -> None:
    highest_score = db.session.scalar(
        select(func.max(AssessmentScore.score)).filter_by(assessment_id=assessment_id)
    )
    if highest_score is not None and highest_score > max_score:
        message = f"maxScore {max_score} is below the highest score, {highest_score}."
        raise ConflictError("max_score_below_scores", message, {"maxScore": message})


def check_scores_within_club(assessment_id: UUID, club_id: int) -> None:
    """Refuse a club that would hide existing scores from the grid while students still see them."""
    score_count = db.session.scalar(
        select(func.count())
        .join_from(AssessmentScore, Profile)
        .where(
            AssessmentScore.assessment_id == assessment_id,
            Profile.active,
            Profile.club_id != club_id,
        )
    )
    if score_count:
        message = f"{score_count} students outside club {club_id} have a score."
        raise ConflictError("scores_outside_club", message, {"clubId": message})
