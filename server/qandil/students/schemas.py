from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from qandil.api.fields import ClubId, DecimalString, Email, Name, constrain_text
from qandil.api.schemas import Schema
from qandil.profiles.schemas import ProfileSchema
from qandil.students.filters import StudentFilters
from qandil.students.pagination import CursorQuery

# A blank class name is stored as NULL.
OptionalClassName = Annotated[
    Annotated[str, constrain_text(40, min_length=0)] | None,
    AfterValidator(lambda class_name: class_name or None),
]


class StudentListQuery(StudentFilters, CursorQuery):
    search: Annotated[str, constrain_text(100, min_length=0)] = Field(
        default="", description="Each word must occur in the name, the e-mail or the class."
    )
    email: Email | None = None
    active: bool | None = None


class NewStudentSchema(Schema):
    display_name: Name
    email: Email
    school_id: UUID
    club_id: ClubId
    class_name: OptionalClassName = None
    active: bool = True


class StudentChangesSchema(Schema):
    """An omitted or null field is unchanged, except that a null `className` clears the class."""

    display_name: Name | None = None
    email: Email | None = None
    school_id: UUID | None = None
    club_id: ClubId | None = None
    class_name: OptionalClassName = None
    active: bool | None = None


class StudentSchema(ProfileSchema):
    school_id: UUID
    school_name: str
    club_id: int


class StudentDetailSchema(StudentSchema):
    has_logs: bool = Field(description="A student with logs cannot be deleted.")


class ClassListSchema(Schema):
    items: list[str]


class ClubConversionSchema(Schema):
    club_coins_in: int
    rate: DecimalString
    skill_coins_out: DecimalString


class ClubChangePreviewSchema(Schema):
    conversion: ClubConversionSchema | None = Field(description="Null if nothing is converted.")


class IssuedPasswordSchema(Schema):
    password: str
