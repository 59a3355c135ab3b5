"""An admin's changes to students. Each change first locks the institution."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from qandil.auth.passwords import set_password
from qandil.database import db
from qandil.errors import ConflictError
from qandil.exchange.service import convert_for_club_change, preview_club_conversion
from qandil.institutions.service import are_results_final
from qandil.models import Profile, School
from qandil.ownership import get_owned, get_owned_student
from qandil.profiles.service import change_email, create_student
from qandil.seasons.current import get_current_season, lock_institution
from qandil.students.queries import has_logs
from qandil.students.rules import generate_password
from qandil.students.schemas import ClubChangePreviewSchema, NewStudentSchema, StudentChangesSchema
from qandil.wallets.service import lock_wallet

# Sign-in hashes the password once for each profile of an address.
MAX_STUDENTS_PER_EMAIL = 20


def lock_student(student_id: UUID, institution_id: UUID) -> Profile:
    """Return the student, with other admins' changes blocked until the transaction ends."""
    lock_institution(institution_id)
    return get_owned_student(student_id, institution_id)


def enrol_student(institution_id: UUID, fields: NewStudentSchema, now: datetime) -> Profile:
    lock_institution(institution_id)
    get_owned(School, fields.school_id, institution_id)
    student = create_student(institution_id=institution_id, now=now, **dict(fields))
    validate_shared_email(student)
    return student


def update_student(student: Profile, changes: StudentChangesSchema, now: datetime) -> None:
    """Apply `changes`. The caller holds the institution's lock."""
    previous_identity = (student.display_name, student.email)
    if changes.email is not None:
        change_email(student, changes.email)
    if changes.display_name is not None:
        student.display_name = changes.display_name
    if (student.display_name, student.email) != previous_identity:
        validate_shared_email(student)
    if changes.school_id is not None and changes.school_id != student.school_id:
        student.school_id = get_owned(School, changes.school_id, student.institution_id).id
    if "class_name" in changes.model_fields_set:
        student.class_name = changes.class_name
    if changes.active is not None and changes.active != student.active:
        student.active = changes.active
        # A token from before the deactivation stays invalid after a reactivation.
        student.token_version = Profile.token_version + 1
    if changes.club_id is not None and changes.club_id != student.club_id:
        change_club(student, changes.club_id, now)
    db.session.flush()


def validate_shared_email(student: Profile) -> None:
    """Refuse a second enrolment of the same student, and an address with too many siblings."""
    siblings = db.session.scalars(
        select(Profile).where(Profile.email == student.email, Profile.id != student.id)
    ).all()
    if any(
        sibling.institution_id == student.institution_id
        and sibling.display_name.casefold().split() == student.display_name.casefold().split()
        for sibling in siblings
    ):
        message = "Another student has the same displayName and email."
        raise ConflictError("student_already_enrolled", message, {"email": message})
    if len(siblings) >= MAX_STUDENTS_PER_EMAIL:
        message = f"At most {MAX_STUDENTS_PER_EMAIL} students can share an email."
        raise ConflictError("too_many_siblings", message, {"email": message})


def preview_club_change(student: Profile, now: datetime) -> ClubChangePreviewSchema:
    is_final = are_results_final(student.institution, now)
    conversion = None if is_final else preview_club_conversion(student, now)
    return ClubChangePreviewSchema.model_validate({"conversion": conversion})


def change_club(student: Profile, club_id: int, now: datetime) -> None:
    """Move the student and convert the balance. A wallet of a final season is left unchanged."""
    if not are_results_final(student.institution, now):
        convert_for_club_change(student, club_id, now)
    student.club_id = club_id


def delete_student(student: Profile) -> None:
    # The wallet's lock keeps a concurrent sync from adding a log after the check.
    lock_wallet(student.id, get_current_season(student.institution_id).id)
    if has_logs(student.id):
        raise ConflictError("student_has_logs", f"Student {student.id} has activity logs.")
    db.session.delete(student)


def issue_password(student: Profile) -> str:
    """Replace the student's password with a random one and return it. Only its hash is stored."""
    if not student.active:
        raise ConflictError("student_inactive", f"Student {student.id} is deactivated.")
    password = generate_password()
    set_password(student, password)
    return password
