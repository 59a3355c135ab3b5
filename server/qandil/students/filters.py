"""Conditions that select students, shared by every list of them."""

from uuid import UUID

from sqlalchemy import ColumnElement

from qandil.api.fields import ClassName, ClubId
from qandil.api.schemas import Schema
from qandil.models import Profile, Role


class StudentFilters(Schema):
    school_id: UUID | None = None
    club_id: ClubId | None = None
    class_name: ClassName | None = None


def build_student_conditions(
    institution_id: UUID, filters: StudentFilters
) -> list[ColumnElement[bool]]:
    """Return conditions on `Profile` for the matching students, active or not."""
    conditions = [Profile.institution_id == institution_id, Profile.role == Role.STUDENT]
    if filters.school_id is not None:
        conditions.append(Profile.school_id == filters.school_id)
    if filters.club_id is not None:
        conditions.append(Profile.club_id == filters.club_id)
    if filters.class_name is not None:
        conditions.append(Profile.class_name == filters.class_name)
    return conditions
