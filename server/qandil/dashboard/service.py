from datetime import date
from uuid import UUID

from sqlalchemy import bindparam, func, select

from qandil.auth.callers import CurrentSeason
from qandil.dashboard.rules import calculate_streak
from qandil.dashboard.schemas import DashboardSchema, StreakSchema, StudentScoreSchema
from qandil.database import db
from qandil.models import ActivityLog, Assessment, AssessmentScore, Season
from qandil.wallets.schemas import WalletSchema
from qandil.wallets.service import get_wallet

SELECT_LOG_COUNTS = (
    select(ActivityLog.activity_date, func.count())
    .where(
        ActivityLog.student_id == bindparam("student_id"),
        ActivityLog.season_id == bindparam("season_id"),
        ActivityLog.is_counted,
    )
    .group_by(ActivityLog.activity_date)
)
SELECT_SCORES = (
    select(
        AssessmentScore.assessment_id,
        AssessmentScore.score,
        Assessment.title,
        Assessment.date,
        Assessment.max_score,
    )
    .join(Assessment)
    .where(
        AssessmentScore.student_id == bindparam("student_id"),
        Assessment.season_id == bindparam("season_id"),
    )
    .order_by(Assessment.date.desc(), Assessment.title, Assessment.id)
)


def list_student_scores(student_id: UUID, season_id: UUID) -> list[StudentScoreSchema]:
    rows = db.session.connection().execute(
        SELECT_SCORES, {"student_id": student_id, "season_id": season_id}
    )
    return [StudentScoreSchema.model_validate(row) for row in rows]


def get_dashboard(student_id: UUID, season: CurrentSeason | Season, today: date) -> DashboardSchema:
    """Raises NotFoundError if the student has no wallet in `season`."""
    wallet = get_wallet(student_id, season.id)
    log_counts = db.session.connection().execute(
        SELECT_LOG_COUNTS, {"student_id": student_id, "season_id": season.id}
    )
    streak = calculate_streak(season, dict(log_counts.all()), today)
    return DashboardSchema(
        streak=StreakSchema(current=streak.current, best=streak.best),
        total_activities=wallet.accepted_log_count,
        wallet=WalletSchema.model_validate(wallet),
        scores=list_student_scores(student_id, season.id),
    )
