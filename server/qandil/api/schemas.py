"""Base classes of request and response bodies."""

from collections.abc import Sequence
from typing import Generic, Self, TypeVar

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

ItemT = TypeVar("ItemT")


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON.

    The OpenAPI name of a subclass is its class name without the suffix `Schema`.
    """

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorSchema(Schema):
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: str
    message: str
    field_errors: dict[str, str] | SkipJsonSchema[None] = None


class ItemList(Schema, Generic[ItemT]):
    items: list[ItemT]


class PageQuery(Schema):
    offset: int = Field(default=0, ge=0, le=10_000_000)
    limit: int = Field(default=50, ge=1, le=500)

    @property
    def row_range(self) -> tuple[int, int]:
        """Arguments for `Select.slice`, with one extra row that reveals a next page."""
        return self.offset, self.offset + self.limit + 1


class Page(ItemList[ItemT], Generic[ItemT]):
    next_offset: int | None = Field(description="Null on the last page.")

    @classmethod
    def from_rows(cls, rows: Sequence[object], query: PageQuery, **fields: object) -> Self:
        """Build a page from the `rows` in `query.row_range` and the `fields` of a subclass."""
        next_offset = query.offset + query.limit if len(rows) > query.limit else None
        return cls.model_validate(
            {"items": rows[: query.limit], "next_offset": next_offset, **fields}
        )
