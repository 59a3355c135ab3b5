"""An institution's time zone and season dates."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select

from qandil.database import db
from qandil.errors import ConflictError, InvalidInputError
from qandil.institutions.schemas import InstitutionSchema
from qandil.models import Institution, Season
from qandil.ramadan import (
    SeasonDates,
    get_end_time,
    get_hijri_year,
    get_last_date,
    get_local_date,
    get_ramadan_day,
    is_season_final,
)
from qandil.seasons.current import get_current_season, lock_institution
from qandil.seasons.schemas import SeasonSchema

MAX_TIME_UNTIL_START = timedelta(days=366)


def describe_institution(institution_id: UUID, now: datetime) -> InstitutionSchema:
    institution = db.session.get_one(Institution, institution_id)
    season = get_current_season(institution_id)
    today = get_local_date(institution.time_zone, now)
    return InstitutionSchema(
        id=institution.id,
        name=institution.name,
        time_zone=institution.time_zone,
        today=today,
        ramadan_day=get_ramadan_day(season, today),
        season=SeasonSchema.model_validate(season),
        results_final=is_season_final(season, today),
    )


def are_results_final(institution: Institution, now: datetime) -> bool:
    today = get_local_date(institution.time_zone, now)
    return is_season_final(get_current_season(institution.id), today)


def change_time_zone(institution_id: UUID, time_zone: str, now: datetime) -> None:
    """Refused after the last day, because the end of that day selects the closing rates."""
    institution = lock_institution(institution_id)
    if now >= get_end_time(get_current_season(institution_id), institution.time_zone):
        message = "timeZone cannot change between the end of a season and the next season."
        raise ConflictError("time_zone_locked", message)
    institution.time_zone = time_zone


def change_season_dates(institution_id: UUID, dates: SeasonDates, now: datetime) -> None:
    """Move the current season. Logs store calendar dates, so only their day numbers change."""
    institution = lock_institution(institution_id)
    season = get_current_season(institution_id)
    today = get_local_date(institution.time_zone, now)
    if is_season_final(season, today):
        raise ConflictError("season_dates_locked", f"Season {season.hijri_year} is final.")
    previous_season = find_previous_season(season)
    validate_season_dates(dates, previous_season, today)
    min_hijri_year = previous_season.hijri_year + 1 if previous_season else 0
    season.hijri_year = max(get_hijri_year(dates.start_date), min_hijri_year)
    season.start_date = dates.start_date
    season.day_count = dates.day_count


def find_previous_season(season: Season) -> Season | None:
    return db.session.scalar(
        select(Season)
        .where(
            Season.institution_id == season.institution_id, Season.hijri_year < season.hijri_year
        )
        .order_by(Season.hijri_year.desc())
        .limit(1)
    )


def validate_season_dates(
    dates: SeasonDates, previous_season: SeasonDates | None, today: date
) -> None:
    # A final season cannot be edited, so a mistyped date must not make it final.
    if is_season_final(dates, today):
        message = f"the results would already be final on {today}"
        raise InvalidInputError({"startDate": message}, code="season_would_be_final")
    if previous_season and dates.start_date <= get_last_date(previous_season):
        message = "expected a date after the previous season"
        raise InvalidInputError({"startDate": message}, code="season_overlaps_previous")
    if dates.start_date > today + MAX_TIME_UNTIL_START:
        message = f"expected a date at most {MAX_TIME_UNTIL_START.days} days after {today}"
        raise InvalidInputError({"startDate": message}, code="season_too_far_ahead")
