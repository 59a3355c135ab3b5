from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, insert, literal, select

from qandil.auth.callers import AdminCaller
from qandil.database import db
from qandil.errors import ConflictError, InvalidInputError
from qandil.models import Profile, Role, Season, Wallet
from qandil.ramadan import LATE_LOG_PERIOD, get_last_date, get_local_date, is_season_final
from qandil.results.archive import load_results, write_archive
from qandil.seasons.current import get_current_season, lock_institution
from qandil.seasons.rules import find_next_season, get_status
from qandil.seasons.schemas import SeasonListSchema, SeasonSummarySchema, StartSeasonSchema


def list_seasons(admin: AdminCaller, now: datetime) -> SeasonListSchema:
    today = get_local_date(admin.time_zone, now)
    rows = db.session.execute(
        select(
            Season,
            func.count().filter(Wallet.accepted_log_count > 0),
            func.coalesce(func.sum(Wallet.accepted_log_count), 0),
        )
        .outerjoin(Wallet, Wallet.season_id == Season.id)
        .where(Season.institution_id == admin.institution_id)
        .group_by(Season.id)
        .order_by(Season.hijri_year.desc())
    )
    items = [
        SeasonSummarySchema(
            id=season.id,
            hijri_year=season.hijri_year,
            start_date=season.start_date,
            day_count=season.day_count,
            status=get_status(season, today),
            last_date=get_last_date(season),
            final_date=get_last_date(season) + LATE_LOG_PERIOD + timedelta(days=1),
            participant_count=participant_count,
            activity_count=activity_count,
        )
        for season, participant_count, activity_count in rows
    ]
    return SeasonListSchema(items=items, next_season=find_next_season(items[0].hijri_year, today))


def start_next_season(institution_id: UUID, dates: StartSeasonSchema, now: datetime) -> Season:
    """Archive the current season, and create the next one with an empty wallet per student."""
    today = get_local_date(lock_institution(institution_id).time_zone, now)
    current_season = get_current_season(institution_id)
    if not is_season_final(current_season, today):
        message = f"The results of season {current_season.hijri_year} are not final on {today}."
        raise ConflictError("season_not_final", message)
    next_season = find_next_season(current_season.hijri_year, today)
    if dates.start_date not in next_season.start_dates:
        detail = f"expected {next_season.start_dates[0]} to {next_season.start_dates[-1]}"
        raise InvalidInputError({"startDate": detail}, "next_season_start_invalid")

    write_archive(current_season, load_results(current_season, now), now)
    season = Season(institution_id=institution_id, hijri_year=next_season.hijri_year, **dict(dates))
    db.session.add(season)
    db.session.flush()
    students = select(Profile.id, literal(season.id), Profile.club_id).where(
        Profile.institution_id == institution_id, Profile.role == Role.STUDENT
    )
    db.session.execute(insert(Wallet).from_select(["student_id", "season_id", "club_id"], students))
    return season
