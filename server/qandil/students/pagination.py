"""Keyset pagination of students in name order.

Unlike an offset, a cursor neither skips nor repeats a row when earlier rows are added or removed.
"""

from collections.abc import Sequence
from typing import Annotated, Generic, Protocol, Self, TypeVarTuple
from uuid import UUID

from pydantic import Field, StringConstraints
from sqlalchemy import Select, tuple_

from qandil.api.schemas import ItemList, ItemT, Schema
from qandil.models import Profile

ColumnTypes = TypeVarTuple("ColumnTypes")
# "<id>:<display name>" of the last row of the previous page.
Cursor = Annotated[
    str,
    StringConstraints(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}:[^\x00]{1,100}$"),
]


class StudentRow(Protocol):
    @property
    def id(self) -> UUID: ...

    @property
    def display_name(self) -> str: ...


class CursorQuery(Schema):
    cursor: Cursor | None = Field(default=None, description="The previous page's nextCursor.")
    limit: int = Field(default=50, ge=1, le=500)


class CursorPage(ItemList[ItemT], Generic[ItemT]):
    next_cursor: str | None = Field(description="Null on the last page.")

    @classmethod
    def from_rows(cls, rows: Sequence[StudentRow], query: CursorQuery, **fields: object) -> Self:
        """Build a page from the `rows` of `limit_to_page` and the `fields` of a subclass."""
        items = rows[: query.limit]
        has_next_page = len(rows) > query.limit
        next_cursor = f"{items[-1].id}:{items[-1].display_name}" if has_next_page else None
        return cls.model_validate({"items": items, "next_cursor": next_cursor, **fields})


def limit_to_page(statement: Select[*ColumnTypes], query: CursorQuery) -> Select[*ColumnTypes]:
    """Restrict a select over `Profile` to one page, plus one row that reveals a next page."""
    sort_key = (Profile.display_name, Profile.id)
    if query.cursor is not None:
        student_id, _, display_name = query.cursor.partition(":")
        statement = statement.where(tuple_(*sort_key) > (display_name, UUID(student_id)))
    return statement.order_by(*sort_key).limit(query.limit + 1)
