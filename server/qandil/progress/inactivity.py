"""Active students without a counted log in the last days."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select

from qandil.auth.callers import AdminCaller
from qandil.database import db
from qandil.models import ActivityLog, Profile
from qandil.progress.participation import count_students, match_active_students
from qandil.progress.rules import InactivePeriod, get_period_start
from qandil.progress.schemas import InactiveListSchema, InactiveStudentSchema, InactiveStudentsQuery
from qandil.students.filters import StudentFilters
from qandil.students.pagination import CursorPage, limit_to_page


def match_counted_logs(season_id: UUID) -> ColumnElement[bool]:
    """The condition for a subquery over the logs of the enclosing query's `Profile`."""
    return and_(
        ActivityLog.student_id == Profile.id,
        ActivityLog.season_id == season_id,
        ActivityLog.is_counted,
    )


def match_inactive_students(
    admin: AdminCaller, query: InactiveStudentsQuery, today: date
) -> ColumnElement[bool]:
    has_recent_log = exists().where(
        match_counted_logs(admin.season.id),
        ActivityLog.activity_date.between(get_period_start(query.days, today), today),
    )
    return and_(match_active_students(admin.institution_id, query), ~has_recent_log)


def list_inactive_students(
    admin: AdminCaller, query: InactiveStudentsQuery, today: date
) -> CursorPage[InactiveStudentSchema]:
    last_logged_date = (
        select(func.max(ActivityLog.activity_date))
        .where(match_counted_logs(admin.season.id))
        .label("last_logged_date")
    )
    statement = select(
        Profile.id, Profile.display_name, Profile.class_name, Profile.club_id, last_logged_date
    ).where(match_inactive_students(admin, query, today))
    rows = db.session.execute(limit_to_page(statement, query)).all()
    return CursorPage[InactiveStudentSchema].from_rows(rows, query)


def build_inactive_list(
    admin: AdminCaller, filters: StudentFilters, period: InactivePeriod, today: date
) -> InactiveListSchema:
    query = InactiveStudentsQuery(**dict(filters), days=period)
    return InactiveListSchema(
        student_count=count_students(match_inactive_students(admin, query, today)),
        first_page=list_inactive_students(admin, query, today),
    )
