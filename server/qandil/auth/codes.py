"""One-time sign-in codes."""

import hmac
from collections.abc import Sequence
from datetime import datetime, timedelta
from secrets import SystemRandom

from flask import current_app
from sqlalchemy import delete, select

from qandil.database import db
from qandil.models import Profile, SignInCode

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5


def hash_code(profile: Profile, code: str) -> str:
    """A keyed hash, because an unkeyed hash of six digits is reversed by enumeration."""
    key = current_app.config["JWT_SECRET_KEY"].encode()
    return hmac.digest(key, f"sign-in-code:{profile.id}:{code}".encode(), "sha256").hex()


def issue_codes(profiles: Sequence[Profile], now: datetime) -> dict[Profile, str]:
    """Replace the codes of `profiles` with distinct new ones, and return those."""
    numbers = SystemRandom().sample(range(10**CODE_LENGTH), len(profiles))
    codes = {
        profile: str(number).zfill(CODE_LENGTH)
        for profile, number in zip(profiles, numbers, strict=True)
    }
    profile_ids = [profile.id for profile in profiles]
    db.session.execute(delete(SignInCode).where(SignInCode.profile_id.in_(profile_ids)))
    db.session.add_all(
        SignInCode(
            profile_id=profile.id,
            code_hash=hash_code(profile, code),
            expires_at=now + CODE_LIFETIME,
        )
        for profile, code in codes.items()
    )
    return codes


def redeem_code(profiles: Sequence[Profile], code: str, now: datetime) -> Profile | None:
    """Delete `code` and return its profile, or count a failure against every profile's code."""
    profiles_by_id = {profile.id: profile for profile in profiles}
    stored_codes = db.session.scalars(
        select(SignInCode)
        .where(
            SignInCode.profile_id.in_(profiles_by_id),
            SignInCode.expires_at > now,
            SignInCode.failed_attempt_count < MAX_FAILED_ATTEMPTS,
        )
        .with_for_update()
    ).all()
    for stored_code in stored_codes:
        profile = profiles_by_id[stored_code.profile_id]
        if hmac.compare_digest(stored_code.code_hash, hash_code(profile, code)):
            db.session.delete(stored_code)
            return profile
    for stored_code in stored_codes:
        stored_code.failed_attempt_count += 1
    return None


def delete_expired_codes(now: datetime) -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
