"""Sign-in routes.

Each one commits before it can refuse, so that the attempt stays counted, and before SMTP or a
password check, so that no database connection is held meanwhile.
"""

from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.auth import rate_limits
from qandil.auth.callers import Caller
from qandil.auth.code_mail import build_code_message
from qandil.auth.codes import CODE_LIFETIME, issue_codes, redeem_code
from qandil.auth.passwords import is_password_correct, set_password
from qandil.auth.schemas import (
    CodeRequest,
    CodeResponse,
    PasswordRequest,
    SessionSchema,
    VerifyRequest,
)
from qandil.auth.service import create_session, list_enrolled_profiles
from qandil.database import db
from qandil.errors import ApiError
from qandil.mail import send_message
from qandil.models import Profile
from qandil.profiles.service import get_profile

blueprint = ApiBlueprint("auth", __name__)


@blueprint.operation("POST", "/auth/code", is_public=True)
def send_code(body: CodeRequest, now: datetime) -> CodeResponse:
    """Mail one code for each active profile with this address."""
    profiles = list_enrolled_profiles(body.email)
    rate_limits.record_attempt(rate_limits.CODE_REQUEST_LIMIT, body.email, now)
    message = build_code_message(body.email, issue_codes(profiles, now), body.language)
    db.session.commit()
    send_message(message)
    return CodeResponse(expires_in_seconds=CODE_LIFETIME.seconds)


@blueprint.operation("POST", "/auth/verify", is_public=True)
def verify_credential(body: VerifyRequest, now: datetime) -> SessionSchema:
    """Sign in. Among siblings who share an address, the credential selects the profile."""
    if body.password is not None:
        return create_session(verify_password(body.email, body.password, now))
    return create_session(verify_code(body.email, body.code or "", now))


@blueprint.operation("PUT", "/me/password")
def change_password(caller: Caller, body: PasswordRequest, now: datetime) -> SessionSchema:
    """Set the password. Only the returned token is valid afterwards."""
    profile = get_profile(caller.id)
    rate_limits.record_attempt(rate_limits.PASSWORD_CHANGE_LIMIT, profile.email, now)
    db.session.commit()
    set_password(profile, body.password)
    return create_session(profile)


def verify_code(email: str, code: str, now: datetime) -> Profile:
    profiles = list_enrolled_profiles(email)
    rate_limits.record_attempt(rate_limits.CODE_FAILURE_LIMIT, email, now)
    profile = redeem_code(profiles, code, now)
    if profile is None:
        db.session.commit()
        raise ApiError(401, "invalid_code", "The code is incorrect, expired or already used.")
    rate_limits.revert_attempt(rate_limits.CODE_FAILURE_LIMIT, email)
    return profile


def verify_password(email: str, password: str, now: datetime) -> Profile:
    profiles = list_enrolled_profiles(email)
    rate_limits.record_attempt(rate_limits.PASSWORD_FAILURE_LIMIT, email, now)
    db.session.commit()
    matches = [profile for profile in profiles if is_password_correct(profile, password)]
    # Two can match after an admin gave one address to students who had the same password.
    if len(matches) != 1:
        raise ApiError(401, "invalid_password", "The password is incorrect or not set.")
    rate_limits.revert_attempt(rate_limits.PASSWORD_FAILURE_LIMIT, email)
    return matches[0]
