"""Session tokens: JWTs that carry a profile's id and token version."""

import time
from functools import lru_cache
from typing import NamedTuple
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError

from qandil.auth.callers import AdminCaller, StudentCaller, load_caller
from qandil.errors import ApiError


class TokenClaims(NamedTuple):
    profile_id: UUID
    token_version: int
    expiry_timestamp: int


def create_token(profile_id: UUID, token_version: int) -> str:
    token: str = create_access_token(str(profile_id), additional_claims={"ver": token_version})
    return token


@lru_cache(maxsize=16_384)
def verify_token(token: str) -> TokenClaims:
    """Cached, because decoding costs more than the query that follows it."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException, UnicodeError):
        raise ApiError(401, "unauthorized", "The token is invalid or expired.") from None
    return TokenClaims(UUID(claims["sub"]), claims["ver"], claims["exp"])


def authenticate_token(token: str) -> StudentCaller | AdminCaller:
    """Return the owner of `token`. Raises ApiError with `unauthorized` or `not_enrolled`."""
    claims = verify_token(token)
    caller = load_caller(claims.profile_id)
    if claims.token_version != caller.token_version or claims.expiry_timestamp <= time.time():
        raise ApiError(401, "unauthorized", "The token is revoked or expired.")
    return caller
