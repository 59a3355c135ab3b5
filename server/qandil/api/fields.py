"""Bounded field types. Every accepted value can be stored in PostgreSQL."""

from datetime import date
from decimal import Decimal
from functools import cache
from typing import Annotated, Literal
from zoneinfo import available_timezones

from email_validator import validate_email
from pydantic import (
    AfterValidator,
    Field,
    InstanceOf,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from werkzeug.datastructures import FileStorage

from qandil.models import CLUB_COUNT

MIN_DATE = date(2000, 1, 1)
# The Umm al-Qura tables behind `get_hijri_year` end in 2077.
MAX_DATE = date(2075, 12, 31)


def constrain_text(max_length: int, min_length: int = 1) -> StringConstraints:
    """Constraints for trimmed text without NUL, which PostgreSQL cannot store."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=r"^[^\x00]*$"
    )


def normalize_email(address: str) -> str:
    """Return `address` in lower case. Raises ValueError if its syntax is invalid."""
    # Flask-Mail cannot send to a non-ASCII local part.
    result = validate_email(
        address.strip(), check_deliverability=False, allow_smtputf8=False, test_environment=True
    )
    return result.normalized.lower()


@cache
def list_time_zones() -> set[str]:
    return available_timezones() - {"Factory", "localtime"}


def validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("expected an IANA time zone name such as Asia/Jakarta")
    return name


Name = Annotated[str, constrain_text(100)]
ClassName = Annotated[str, constrain_text(40)]
Email = Annotated[
    str,
    constrain_text(254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
TimeZoneName = Annotated[str, constrain_text(64), AfterValidator(validate_time_zone)]
ClubId = Annotated[int, Field(ge=1, le=CLUB_COUNT)]
BoundedDate = Annotated[date, Field(ge=MIN_DATE, le=MAX_DATE)]
Language = Literal["en", "ar", "id"]
# As input, add bounds: Annotated[DecimalString, Field(ge=0, le=1000, decimal_places=2)].
DecimalString = Annotated[
    Decimal,
    PlainSerializer(lambda value: f"{value:f}", return_type=str, when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+(\.[0-9]+)?$"}),
]
UploadedFile = Annotated[
    InstanceOf[FileStorage], WithJsonSchema({"type": "string", "format": "binary"})
]
