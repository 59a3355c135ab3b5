"""Creation of profiles, and the rules for their addresses. Every `email` is normalized."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import joinedload

from qandil.database import db
from qandil.errors import ConflictError
from qandil.models import Profile, Role, School, SignInCode, Wallet
from qandil.seasons.current import get_current_season, lock_institution

SELECT_PROFILE = (
    select(Profile)
    .options(
        joinedload(Profile.institution),
        joinedload(Profile.school).joinedload(School.prayer_settings),
    )
    .where(Profile.id == bindparam("profile_id"))
)


def get_profile(profile_id: UUID) -> Profile:
    """Load a profile with its institution, school and prayer settings in one query."""
    return db.session.scalars(SELECT_PROFILE, {"profile_id": profile_id}).one()


def lock_email(email: str) -> None:
    """Serialize, until the transaction ends, changes to the profiles that share `email`."""
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


def reserve_email(email: str, role: Role) -> None:
    """Lock `email` for a profile of `role`. Raises `email_in_use` if an admin would share it."""
    lock_email(email)
    existing_roles = set(db.session.scalars(select(Profile.role).where(Profile.email == email)))
    if existing_roles and Role.ADMIN in {role, *existing_roles}:
        message = "An admin's address cannot belong to another profile."
        raise ConflictError("email_in_use", message, {"email": message})


def create_student(
    *,
    institution_id: UUID,
    school_id: UUID,
    club_id: int,
    display_name: str,
    email: str,
    class_name: str | None = None,
    active: bool = True,
    now: datetime,
) -> Profile:
    """Create a student with an empty wallet in the current season."""
    lock_institution(institution_id)
    reserve_email(email, Role.STUDENT)
    student = Profile(
        role=Role.STUDENT,
        institution_id=institution_id,
        school_id=school_id,
        club_id=club_id,
        display_name=display_name,
        email=email,
        class_name=class_name,
        active=active,
        created_at=now,
    )
    db.session.add(student)
    db.session.flush()
    season = get_current_season(institution_id)
    db.session.add(Wallet(student_id=student.id, season_id=season.id, club_id=club_id))
    db.session.flush()
    return student


def create_admin(*, institution_id: UUID, display_name: str, email: str, now: datetime) -> Profile:
    reserve_email(email, Role.ADMIN)
    admin = Profile(
        role=Role.ADMIN,
        institution_id=institution_id,
        display_name=display_name,
        email=email,
        created_at=now,
    )
    db.session.add(admin)
    db.session.flush()
    return admin


def change_email(profile: Profile, email: str) -> None:
    """Set the address, and invalidate the tokens and the code issued for the previous one."""
    if email == profile.email:
        return
    reserve_email(email, profile.role)
    profile.email = email
    profile.token_version = Profile.token_version + 1
    db.session.execute(delete(SignInCode).where(SignInCode.profile_id == profile.id))
