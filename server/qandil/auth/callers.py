"""The authenticated profile behind a request or socket."""

from dataclasses import dataclass
from datetime import date
from typing import ClassVar
from uuid import UUID

from sqlalchemy import bindparam, select

from qandil.database import db
from qandil.errors import ApiError
from qandil.models import Institution, Profile, Role, Season


class NotEnrolledError(ApiError):
    def __init__(self) -> None:
        super().__init__(403, "not_enrolled", "Ask your administrator to enrol you")


@dataclass(frozen=True, slots=True)
class CurrentSeason:
    id: UUID
    hijri_year: int
    start_date: date
    day_count: int


@dataclass(frozen=True, slots=True)
class Caller:
    """An active profile of any role, with the institution's data that most routes need."""

    roles: ClassVar[tuple[Role, ...]] = (Role.STUDENT, Role.ADMIN)

    id: UUID
    role: Role
    display_name: str
    token_version: int
    institution_id: UUID
    time_zone: str
    catalog_revision: int
    season: CurrentSeason


@dataclass(frozen=True, slots=True)
class StudentCaller(Caller):
    roles = (Role.STUDENT,)

    school_id: UUID
    club_id: int


@dataclass(frozen=True, slots=True)
class AdminCaller(Caller):
    roles = (Role.ADMIN,)


# Statements on hot paths are built once: building one costs more than executing it.
SELECT_CALLER = (
    select(
        Profile.role,
        Profile.display_name,
        Profile.token_version,
        Profile.institution_id,
        Profile.school_id,
        Profile.club_id,
        Institution.time_zone,
        Institution.catalog_revision,
        Season.id.label("season_id"),
        Season.hijri_year,
        Season.start_date,
        Season.day_count,
    )
    .join(Institution, Institution.id == Profile.institution_id)
    .join(Season, Season.institution_id == Profile.institution_id)
    .where(Profile.id == bindparam("profile_id"), Profile.active)
    .order_by(Season.hijri_year.desc())
)


def load_caller(profile_id: UUID) -> StudentCaller | AdminCaller:
    """Raises NotEnrolledError if the profile is deleted or deactivated."""
    row = db.session.connection().execute(SELECT_CALLER, {"profile_id": profile_id}).first()
    if row is None:
        raise NotEnrolledError
    common_fields = (
        profile_id,
        row.role,
        row.display_name,
        row.token_version,
        row.institution_id,
        row.time_zone,
        row.catalog_revision,
        CurrentSeason(row.season_id, row.hijri_year, row.start_date, row.day_count),
    )
    if row.role == Role.ADMIN:
        return AdminCaller(*common_fields)
    return StudentCaller(*common_fields, school_id=row.school_id, club_id=row.club_id)
