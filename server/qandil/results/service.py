"""Computation of a season's results from the stored data."""

from collections import defaultdict
from datetime import date, datetime
from decimal import Decimal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from qandil.dashboard.rules import calculate_streak
from qandil.database import db
from qandil.leaderboard.schemas import Segment
from qandil.leaderboard.standings import list_standings
from qandil.models import (
    ActivityLog,
    Assessment,
    AssessmentScore,
    Institution,
    Profile,
    School,
    Season,
    Wallet,
)
from qandil.progress.participation import list_daily_participation
from qandil.ramadan import get_local_date, is_season_final
from qandil.results.schemas import (
    AssessmentResult,
    DayResult,
    GroupResult,
    SeasonResults,
    StudentResult,
)
from qandil.students.filters import StudentFilters

QURAN_TYPE_CODE = "quran"


def compute_results(season: Season, now: datetime) -> SeasonResults:
    institution = db.session.get_one(Institution, season.institution_id)
    today = get_local_date(institution.time_zone, now)
    days = list_daily_participation(institution.id, season, today, StudentFilters())
    return SeasonResults(
        institution_name=institution.name,
        hijri_year=season.hijri_year,
        is_final=is_season_final(season, today),
        computed_at=now.astimezone(ZoneInfo(institution.time_zone)),
        students=_list_students(season, today, now),
        clubs=_list_groups(season, Segment.CLUBS, now),
        schools=_list_groups(season, Segment.SCHOOLS, now),
        days=[DayResult.model_validate(day) for day in days],
        assessments=list_assessment_results(season),
    )


def list_assessment_results(season: Season) -> list[AssessmentResult]:
    scores_by_assessment_id: dict[UUID, dict[UUID, Decimal]] = defaultdict(dict)
    for assessment_id, student_id, score in db.session.execute(
        select(AssessmentScore.assessment_id, AssessmentScore.student_id, AssessmentScore.score)
        .join(Assessment)
        .where(Assessment.season_id == season.id)
    ):
        scores_by_assessment_id[assessment_id][student_id] = score
    assessments = db.session.scalars(
        select(Assessment)
        .filter_by(season_id=season.id)
        .order_by(Assessment.date, Assessment.title, Assessment.id)
    )
    return [
        AssessmentResult(
            title=assessment.title,
            date=assessment.date,
            max_score=assessment.max_score,
            score_by_student_id=scores_by_assessment_id[assessment.id],
        )
        for assessment in assessments
    ]


def _list_groups(season: Season, segment: Segment, now: datetime) -> list[GroupResult]:
    return [GroupResult.model_validate(row) for row in list_standings(season, segment, now)]


def _list_students(season: Season, today: date, now: datetime) -> list[StudentResult]:
    """Return the ranked students, then the deactivated students who took part."""
    standing_by_id = {UUID(row.id): row for row in list_standings(season, Segment.STUDENTS, now)}
    log_totals_by_id = _sum_logs(season, today)
    rows = db.session.execute(
        select(Profile.id, Profile.display_name, Profile.class_name, School.name, Wallet.club_id)
        .add_columns(Wallet.skill_coins, Wallet.club_coins, Wallet.accepted_log_count)
        .join(Wallet, Wallet.student_id == Profile.id)
        .join(School, School.id == Profile.school_id)
        .where(Wallet.season_id == season.id, Profile.active | (Wallet.accepted_log_count > 0))
        .order_by(Profile.display_name, Profile.id)
    )
    students = []
    for row in rows:
        standing = standing_by_id.get(row.id)
        quran_page_count, best_streak = log_totals_by_id.get(row.id, (0, 0))
        students.append(
            StudentResult(
                id=row.id,
                rank=standing.rank if standing else None,
                score=Decimal(standing.score) if standing else None,
                name=row.display_name,
                school_name=row.name,
                class_name=row.class_name,
                club_id=row.club_id,
                skill_coins=row.skill_coins,
                club_coins=row.club_coins,
                activity_count=row.accepted_log_count,
                quran_page_count=quran_page_count,
                best_streak=best_streak,
            )
        )
    return sorted(students, key=lambda s: standing_by_id[s.id].index if s.rank else len(students))


def _sum_logs(season: Season, today: date) -> dict[UUID, tuple[int, int]]:
    """Return the Quran page count and the best streak of each student with a counted log."""
    quran_pages = func.sum(ActivityLog.quantity).filter(ActivityLog.type_code == QURAN_TYPE_CODE)
    days = (
        select(
            ActivityLog.student_id,
            ActivityLog.activity_date,
            func.count().label("log_count"),
            func.coalesce(quran_pages, 0).label("page_count"),
        )
        .where(ActivityLog.season_id == season.id, ActivityLog.is_counted)
        .group_by(ActivityLog.student_id, ActivityLog.activity_date)
        .subquery()
    )
    rows = db.session.execute(
        select(
            days.c.student_id,
            func.sum(days.c.page_count),
            func.array_agg(days.c.activity_date),
            func.array_agg(days.c.log_count),
        ).group_by(days.c.student_id)
    )
    return {
        student_id: (
            int(page_count),
            calculate_streak(season, dict(zip(dates, log_counts, strict=True)), today).best,
        )
        for student_id, page_count, dates, log_counts in rows
    }
