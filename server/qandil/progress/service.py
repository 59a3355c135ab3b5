from datetime import date, datetime

from qandil.auth.callers import AdminCaller
from qandil.leaderboard.service import get_institution_rank
from qandil.progress.inactivity import build_inactive_list
from qandil.progress.participation import (
    count_students,
    list_daily_participation,
    match_active_students,
)
from qandil.progress.rules import InactivePeriod, calculate_percentage
from qandil.progress.schemas import InactiveListsSchema, InstitutionRankSchema, ProgressSchema
from qandil.ramadan import get_local_date, get_ramadan_day
from qandil.seasons.schemas import SeasonSchema
from qandil.students.filters import StudentFilters


def get_progress(admin: AdminCaller, filters: StudentFilters, now: datetime) -> ProgressSchema:
    today = get_local_date(admin.time_zone, now)
    is_ramadan = get_ramadan_day(admin.season, today) is not None
    student_count = count_students(match_active_students(admin.institution_id, filters))
    daily_series = list_daily_participation(admin.institution_id, admin.season, today, filters)
    rank = get_institution_rank(admin.institution_id, admin.season.hijri_year, now)
    return ProgressSchema(
        season=SeasonSchema.model_validate(admin.season),
        today=today,
        active_student_count=student_count,
        participation=daily_series[-1] if is_ramadan else None,
        daily_series=daily_series,
        average_percentage=calculate_percentage(
            sum(day.participant_count for day in daily_series), student_count * len(daily_series)
        ),
        inactive=build_inactive_lists(admin, filters, today) if is_ramadan else None,
        institution_rank=InstitutionRankSchema.model_validate(rank) if rank else None,
    )


def build_inactive_lists(
    admin: AdminCaller, filters: StudentFilters, today: date
) -> InactiveListsSchema:
    return InactiveListsSchema(
        one_day=build_inactive_list(admin, filters, InactivePeriod.ONE_DAY, today),
        three_days=build_inactive_list(admin, filters, InactivePeriod.THREE_DAYS, today),
    )
