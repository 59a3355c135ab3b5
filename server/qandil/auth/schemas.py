from typing import Annotated, Self

from pydantic import Field, model_validator

from qandil.api.fields import Email, Language, constrain_text
from qandil.api.schemas import Schema
from qandil.profiles.schemas import ProfileSchema

MAX_PASSWORD_LENGTH = 128


class CodeRequest(Schema):
    email: Email
    language: Language = "en"


class VerifyRequest(Schema):
    """Holds exactly one of `code` and `password`."""

    email: Email
    code: Annotated[str, constrain_text(32)] | None = None
    password: str | None = Field(default=None, min_length=1, max_length=MAX_PASSWORD_LENGTH)

    @model_validator(mode="after")
    def require_one_credential(self) -> Self:
        if (self.code is None) == (self.password is None):
            raise ValueError("expected exactly one of code and password")
        return self


class PasswordRequest(Schema):
    password: str = Field(min_length=8, max_length=MAX_PASSWORD_LENGTH)


class CodeResponse(Schema):
    expires_in_seconds: int


class SessionSchema(Schema):
    token: str
    profile: ProfileSchema
