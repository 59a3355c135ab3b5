from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from qandil.auth.callers import CurrentSeason
from qandil.database import db
from qandil.models import ActivityLog, Profile, Season
from qandil.progress.rules import calculate_percentage
from qandil.progress.schemas import ParticipationSchema
from qandil.ramadan import list_dates
from qandil.students.filters import StudentFilters, build_student_conditions


def match_active_students(institution_id: UUID, filters: StudentFilters) -> ColumnElement[bool]:
    return and_(Profile.active, *build_student_conditions(institution_id, filters))


def count_students(*conditions: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count(Profile.id)).where(*conditions)).one()


def list_daily_participation(
    institution_id: UUID, season: CurrentSeason | Season, today: date, filters: StudentFilters
) -> list[ParticipationSchema]:
    """Return one entry for each day of `season` up to `today`."""
    is_selected = match_active_students(institution_id, filters)
    # In the column order of the index, DISTINCT needs neither a sort nor a hash table.
    student_days = (
        select(ActivityLog.student_id, ActivityLog.activity_date)
        .where(ActivityLog.season_id == season.id, ActivityLog.is_counted)
        .distinct()
        .subquery()
    )
    rows = db.session.execute(
        select(student_days.c.activity_date, func.count())
        .join(Profile, Profile.id == student_days.c.student_id)
        .where(is_selected)
        .group_by(student_days.c.activity_date)
    )
    participant_counts = dict(rows.all())
    student_count = count_students(is_selected)
    return [
        ParticipationSchema(
            date=calendar_date,
            ramadan_day=ramadan_day,
            participant_count=participant_counts.get(calendar_date, 0),
            percentage=calculate_percentage(
                participant_counts.get(calendar_date, 0), student_count
            ),
        )
        for ramadan_day, calendar_date in enumerate(list_dates(season), start=1)
        if calendar_date <= today
    ]
