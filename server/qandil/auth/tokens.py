"""Session tokens: JWTs that carry a profile's id and token version."""

from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from qandil.auth.callers import AdminCaller, StudentCaller, load_caller
from qandil.errors import ApiError


def create_token(profile_id: UUID, token_version: int) -> str:
    token: str = create_access_token(str(profile_id), additional_claims={"ver": token_version})
    return token


def authenticate_token(token: str) -> StudentCaller | AdminCaller:
    """Return the owner of `token`. Raises ApiError with `unauthorized` or `not_enrolled`."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise ApiError(401, "unauthorized", "The token is invalid or expired.") from None
    caller = load_caller(UUID(claims["sub"]))
    if claims.get("ver") != caller.token_version:
        raise ApiError(401, "unauthorized", "The token was revoked.")
    return caller
