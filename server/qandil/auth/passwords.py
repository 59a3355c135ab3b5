"""Password storage and verification."""

from sqlalchemy import select
from werkzeug.security import check_password_hash, generate_password_hash

from qandil.database import db
from qandil.errors import ConflictError
from qandil.models import Profile
from qandil.profiles.service import lock_email
from qandil.threads import run_in_thread


def is_password_correct(profile: Profile, password: str) -> bool:
    if profile.password_hash is None:
        return False
    return run_in_thread(check_password_hash, profile.password_hash, password)


def set_password(profile: Profile, password: str) -> None:
    """Store `password` and invalidate the profile's tokens.

    The password identifies one of the profiles that share an address, so a sibling's password is
    refused with `password_in_use`.
    """
    lock_email(profile.email)
    siblings = db.session.scalars(
        select(Profile).where(Profile.email == profile.email, Profile.id != profile.id)
    )
    if any(is_password_correct(sibling, password) for sibling in siblings):
        raise ConflictError("password_in_use", "The password is unavailable for this address.")
    profile.password_hash = run_in_thread(generate_password_hash, password)
    profile.token_version = Profile.token_version + 1
    db.session.flush()
