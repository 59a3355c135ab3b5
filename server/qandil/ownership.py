"""Lookup of rows that belong to one institution."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy import select

from qandil.database import db
from qandil.errors import NotFoundError
from qandil.models import Assessment, Profile, Role, School, Season

OwnedT = TypeVar("OwnedT", Assessment, Profile, School, Season)


def get_owned(
    model: type[OwnedT], row_id: UUID, institution_id: UUID, *, for_update: bool = False
) -> OwnedT:
    """Return the row. Raises NotFoundError if it is missing or belongs to another institution."""
    statement = select(model).filter_by(id=row_id, institution_id=institution_id)
    if for_update:
        # FOR NO KEY UPDATE does not block inserts that reference the row.
        statement = statement.with_for_update(key_share=True).execution_options(
            populate_existing=True
        )
    row = db.session.scalar(statement)
    if row is None:
        raise NotFoundError(model.__name__, row_id)
    return row


def get_owned_student(
    student_id: UUID, institution_id: UUID, *, for_update: bool = False
) -> Profile:
    """Like `get_owned`, and an admin's id also raises NotFoundError."""
    profile = get_owned(Profile, student_id, institution_id, for_update=for_update)
    if profile.role != Role.STUDENT:
        raise NotFoundError(Profile.__name__, student_id)
    return profile
