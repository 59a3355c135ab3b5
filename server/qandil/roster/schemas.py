from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field, Json

from qandil.api.fields import ClubId, UploadedFile
from qandil.api.schemas import Schema
from qandil.roster.sheets import MAX_COLUMN_COUNT

ColumnIndex = Annotated[int, Field(ge=0, lt=MAX_COLUMN_COUNT)]


class ColumnMappingSchema(Schema):
    """The zero-based column of each field. A null field is not imported."""

    name: ColumnIndex | None = None
    middle_name: ColumnIndex | None = None
    last_name: ColumnIndex | None = None
    email: ColumnIndex | None = None
    class_name: ColumnIndex | None = None
    section: ColumnIndex | None = None
    school: ColumnIndex | None = None
    club: ColumnIndex | None = None
    role: ColumnIndex | None = None


class RosterColumnSchema(Schema):
    index: int
    letter: str
    header: str
    sample: str = Field(description="The first non-empty value.")


class RosterColumnsSchema(Schema):
    columns: list[RosterColumnSchema]
    mapping: ColumnMappingSchema


class RosterUploadSchema(Schema):
    file: UploadedFile


class RosterImportSchema(RosterUploadSchema):
    dry_run: bool = False
    school_id: UUID | None = Field(default=None, description="For new students without a school.")
    club_id: ClubId | None = Field(default=None, description="For new students without a club.")
    mapping: Json[ColumnMappingSchema] | None = Field(
        default=None, description="Replaces the recognised columns."
    )


class SkipCause(StrEnum):
    ADMIN_EMAIL = auto()
    CLASS_IS_DATE = auto()
    CLASS_TOO_LONG = auto()
    DUPLICATE_ROW = auto()
    INVALID_EMAIL = auto()
    MISSING_CLUB = auto()
    MISSING_EMAIL = auto()
    MISSING_NAME = auto()
    MISSING_SCHOOL = auto()
    NAME_TOO_LONG = auto()
    NOT_A_STUDENT = auto()
    TOO_MANY_SIBLINGS = auto()
    UNKNOWN_CLUB = auto()
    UNKNOWN_SCHOOL = auto()
    UNREADABLE_NAME = auto()


class RosterRowSchema(Schema):
    sheet_name: str | None = Field(description="Null unless several sheets were read.")
    row_number: int
    display_name: str


class RowErrorSchema(RosterRowSchema):
    code: SkipCause
    value: str = Field(description="The refused cell, or the earlier row's number for a duplicate.")


class PlacementSchema(Schema):
    school_id: UUID
    club_id: int
    class_name: str | None


class CreatedRowSchema(RosterRowSchema):
    email: str
    placement: PlacementSchema
    shares_email_with: str | None = Field(
        description="An enrolled student with this address: a sibling, or another spelling."
    )


class UpdatedRowSchema(RosterRowSchema):
    student_id: UUID
    previous_placement: PlacementSchema
    placement: PlacementSchema
    converted_club_coins: int = Field(description="The balance that a club change exchanges.")


class ImportReportSchema(Schema):
    created_count: int
    updated_count: int
    unchanged_count: int
    created_rows: list[CreatedRowSchema]
    updated_rows: list[UpdatedRowSchema]
    row_errors: list[RowErrorSchema]
    deactivated_count: int = Field(description="Matched students who stay deactivated.")
    ignored_sheet_names: list[str] = Field(description="Sheets without name and e-mail columns.")
    names_to_verify: list[str] = Field(
        description="Sample names whose spelling depends on a detected single-byte encoding."
    )
