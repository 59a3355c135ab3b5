"""Flask configuration from environment variables."""

from collections.abc import Mapping
from datetime import timedelta

from pydantic import BaseModel, ConfigDict, Field, ValidationError
from sqlalchemy import make_url

MAX_BODY_BYTES = 256 * 1024


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


class Environment(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    DATABASE_URL: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    DATABASE_POOL_SIZE: int = Field(default=10, ge=1)
    # RFC 7518 requires an HS256 key of at least 256 bits.
    JWT_SECRET_KEY: str = Field(min_length=32)
    MAIL_SERVER: str
    MAIL_DEFAULT_SENDER: str
    MAIL_PORT: int = 25
    MAIL_USE_TLS: bool = False
    MAIL_USE_SSL: bool = False
    MAIL_USERNAME: str | None = None
    MAIL_PASSWORD: str | None = None


def load_config(variables: Mapping[str, str]) -> dict[str, object]:
    """Build the Flask configuration from `variables`, where an empty value counts as unset."""
    try:
        environment = Environment.model_validate(
            {name: value for name, value in variables.items() if value}
        )
    except ValidationError as error:
        details = "; ".join(f"{item['loc'][0]}: {item['msg']}" for item in error.errors())
        raise ConfigurationError(f"Invalid environment. {details}") from None

    database_url = make_url(environment.DATABASE_URL).set(drivername="postgresql+psycopg")
    return {
        **environment.model_dump(),
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(days=60),
        # Tokens travel only in headers, so they need no CSRF claim.
        "JWT_COOKIE_CSRF_PROTECT": False,
        # Tolerates clock skew between the host that issues a token and the host that reads it.
        "JWT_DECODE_LEEWAY": 30,
        # Flask-Mail's debug output would contain sign-in codes.
        "MAIL_DEBUG": False,
        "SQLALCHEMY_DATABASE_URI": database_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": environment.DATABASE_POOL_SIZE,
            "max_overflow": 0,
            "pool_timeout": 10,
            # Without lock_timeout, a lock held by an unreachable host would exhaust the pool.
            "connect_args": {"connect_timeout": 5, "options": "-c lock_timeout=10s"},
            # Keeps hashes and personal data out of logged exceptions.
            "hide_parameters": True,
        },
    }
