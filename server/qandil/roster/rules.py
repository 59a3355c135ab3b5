"""Validation of one roster row. A function that refuses the row raises SkippedRowError."""

import re
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter, ValidationError

from qandil.api.fields import ClassName, Email, Name
from qandil.roster.headers import STUDENT_ROLES
from qandil.roster.reader import RosterEntry
from qandil.roster.schemas import PlacementSchema, SkipCause
from qandil.roster.text import build_match_key

NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(Name)
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)
CLASS_NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(ClassName)
# Excel writes "?" for each letter that the encoding of a CSV file lacks.
_LOST_CHARACTER = re.compile("[?\ufffd]")
# Excel stores a class typed as 7-1 or 7/1 as a date.
_DATE_CELL = re.compile(r"\d{4}-\d\d-\d\d( 00:00:00)?")


class SkippedRowError(Exception):
    def __init__(self, cause: SkipCause, value: str = "") -> None:
        super().__init__(f"{cause}: {value!r}")
        self.cause = cause
        self.value = value


@dataclass(frozen=True, slots=True)
class EnrolledStudent:
    id: UUID
    display_name: str
    email: str
    active: bool
    placement: PlacementSchema
    # The balance that a club change would convert.
    convertible_coins: int


@dataclass(frozen=True)
class ImportContext:
    """The stored data that rows are compared with. A key is a result of `build_match_key`."""

    students: Sequence[EnrolledStudent]
    # These two cover all institutions.
    admin_emails: Collection[str]
    profile_count_by_email: Mapping[str, int]
    school_id_by_key: Mapping[str, UUID]
    club_id_by_key: Mapping[str, int]
    default_school_id: UUID | None
    default_club_id: int | None


def validate_role(entry: RosterEntry) -> None:
    if entry.role and build_match_key(entry.role) not in STUDENT_ROLES:
        raise SkippedRowError(SkipCause.NOT_A_STUDENT, entry.role)


def validate_name(entry: RosterEntry) -> None:
    if not entry.name:
        raise SkippedRowError(SkipCause.MISSING_NAME, entry.email)
    _validate_text(NAME_ADAPTER, entry.name, SkipCause.NAME_TOO_LONG)
    if _LOST_CHARACTER.search(entry.name) or not any(map(str.isalpha, entry.name)):
        raise SkippedRowError(SkipCause.UNREADABLE_NAME, entry.name)


def parse_email(entry: RosterEntry, context: ImportContext) -> str:
    if not entry.email:
        raise SkippedRowError(SkipCause.MISSING_EMAIL)
    email = _validate_text(EMAIL_ADAPTER, entry.email, SkipCause.INVALID_EMAIL)
    if email in context.admin_emails:
        raise SkippedRowError(SkipCause.ADMIN_EMAIL, email)
    return email


def resolve_placement(
    entry: RosterEntry, stored: PlacementSchema | None, context: ImportContext
) -> PlacementSchema:
    """An empty cell keeps the `stored` value. Only a new student gets the defaults."""
    school_id = stored.school_id if stored else context.default_school_id
    if entry.school:
        school_id = context.school_id_by_key.get(build_match_key(entry.school))
    if school_id is None:
        cause = SkipCause.UNKNOWN_SCHOOL if entry.school else SkipCause.MISSING_SCHOOL
        raise SkippedRowError(cause, entry.school)

    club_id = stored.club_id if stored else context.default_club_id
    if entry.club:
        club_id = context.club_id_by_key.get(build_match_key(entry.club))
    if club_id is None:
        cause = SkipCause.UNKNOWN_CLUB if entry.club else SkipCause.MISSING_CLUB
        raise SkippedRowError(cause, entry.club)

    class_name = stored.class_name if stored else None
    if _DATE_CELL.fullmatch(entry.class_name):
        raise SkippedRowError(SkipCause.CLASS_IS_DATE, entry.class_name)
    if entry.class_name:
        class_name = _validate_text(CLASS_NAME_ADAPTER, entry.class_name, SkipCause.CLASS_TOO_LONG)

    return PlacementSchema(school_id=school_id, club_id=club_id, class_name=class_name)


def _validate_text(adapter: TypeAdapter[str], text: str, cause: SkipCause) -> str:
    try:
        return adapter.validate_python(text)
    except ValidationError:
        raise SkippedRowError(cause, text) from None
