from collections.abc import Sequence

from sqlalchemy import select

from qandil.auth.callers import NotEnrolledError
from qandil.auth.schemas import SessionSchema
from qandil.auth.tokens import create_token
from qandil.database import db
from qandil.models import Profile
from qandil.profiles.schemas import ProfileSchema


def list_enrolled_profiles(email: str) -> Sequence[Profile]:
    """Return the active profiles with `email`. Raises NotEnrolledError if there is none."""
    profiles = db.session.scalars(
        select(Profile).where(Profile.email == email, Profile.active).order_by(Profile.display_name)
    ).all()
    if not profiles:
        raise NotEnrolledError
    return profiles


def create_session(profile: Profile) -> SessionSchema:
    return SessionSchema(
        token=create_token(profile.id, profile.token_version),
        profile=ProfileSchema.model_validate(profile),
    )
