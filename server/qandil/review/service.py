from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from qandil.activity_types.catalog import get_catalog
from qandil.auth.callers import AdminCaller
from qandil.dashboard.service import get_dashboard
from qandil.database import db
from qandil.models import ActivityLog, Profile
from qandil.profiles.schemas import ProfileSchema
from qandil.ramadan import get_local_date, is_season_final
from qandil.review.rules import count_late_days
from qandil.review.schemas import ReviewedLogSchema, StudentDashboardSchema
from qandil.seasons.schemas import SeasonSchema


def build_student_dashboard(
    admin: AdminCaller, student: Profile, now: datetime
) -> StudentDashboardSchema:
    today = get_local_date(admin.time_zone, now)
    return StudentDashboardSchema(
        **dict(get_dashboard(student.id, admin.season, today)),
        student=ProfileSchema.model_validate(student),
        season=SeasonSchema.model_validate(admin.season),
        today=today,
        results_final=is_season_final(admin.season, today),
    )


def list_reviewed_logs(admin: AdminCaller, student_id: UUID) -> list[ReviewedLogSchema]:
    """Return the current season's logs, latest first, without those that the student undid."""
    rows = db.session.execute(
        select(ActivityLog, Profile.display_name)
        .outerjoin(Profile, Profile.id == ActivityLog.voided_by_id)
        .where(
            ActivityLog.student_id == student_id,
            ActivityLog.season_id == admin.season.id,
            ActivityLog.deleted_at.is_(None),
        )
        .order_by(ActivityLog.activity_date.desc(), ActivityLog.client_time.desc(), ActivityLog.id)
    )
    return [build_reviewed_log(admin, log, voided_by_name) for log, voided_by_name in rows]


def build_reviewed_log(
    admin: AdminCaller, log: ActivityLog, voided_by_name: str | None
) -> ReviewedLogSchema:
    # A log that was rejected as unknown_type has no activity type.
    activity_type = get_catalog(admin.institution_id, admin.catalog_revision).get(log.type_code)
    arrival_date = get_local_date(admin.time_zone, log.received_at)
    schema = ReviewedLogSchema.from_log(log, admin.season)
    schema.type_label = activity_type.label if activity_type else log.type_code
    schema.late_day_count = count_late_days(log.activity_date, arrival_date)
    schema.voided_by_name = voided_by_name
    return schema
