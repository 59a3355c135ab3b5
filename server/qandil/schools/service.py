"""An institution's schools. Each change first locks the institution."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select, true

from qandil.database import db
from qandil.errors import ConflictError
from qandil.models import PrayerSettings, Profile, School
from qandil.models.base import NAME_COLLATION
from qandil.ownership import get_owned
from qandil.schools.schemas import SchoolSchema
from qandil.seasons.current import lock_institution

MAX_SCHOOL_COUNT = 200

STUDENT_COUNTS = (
    select(
        func.count().label("student_count"),
        func.count().filter(Profile.active).label("active_student_count"),
    )
    .where(Profile.school_id == School.id)
    .lateral()
)
SELECT_SCHOOLS = (
    select(School.id, School.name, STUDENT_COUNTS, PrayerSettings)
    .join_from(School, STUDENT_COUNTS, true())
    .outerjoin(School.prayer_settings)
    .order_by(School.name)
)


def list_schools(institution_id: UUID) -> list[SchoolSchema]:
    return load_schools(School.institution_id == institution_id)


def get_school(school_id: UUID) -> SchoolSchema:
    [school] = load_schools(School.id == school_id)
    return school


def load_schools(condition: ColumnElement[bool]) -> list[SchoolSchema]:
    rows = db.session.execute(SELECT_SCHOOLS.where(condition)).mappings()
    return [
        SchoolSchema.model_validate({**row, "prayer_settings": row["PrayerSettings"]})
        for row in rows
    ]


def create_school(institution_id: UUID, name: str) -> School:
    lock_institution(institution_id)
    if count_schools(institution_id) >= MAX_SCHOOL_COUNT:
        message = f"An institution has at most {MAX_SCHOOL_COUNT} schools."
        raise ConflictError("too_many_schools", message)
    validate_unique_name(institution_id, name)
    school = School(institution_id=institution_id, name=name)
    db.session.add(school)
    db.session.flush()
    return school


def rename_school(school_id: UUID, institution_id: UUID, name: str) -> None:
    lock_institution(institution_id)
    school = get_owned(School, school_id, institution_id)
    validate_unique_name(institution_id, name, renamed_school_id=school_id)
    school.name = name


def delete_school(school_id: UUID, institution_id: UUID) -> None:
    """Delete a school without students. The last school is kept, because enrolment needs one."""
    lock_institution(institution_id)
    school = get_owned(School, school_id, institution_id)
    if student_count := get_school(school_id).student_count:
        raise ConflictError("school_not_empty", f"School {school_id} has {student_count} students.")
    if count_schools(institution_id) == 1:
        raise ConflictError("last_school", f"School {school_id} is the institution's only school.")
    db.session.delete(school)


def count_schools(institution_id: UUID) -> int:
    statement = select(func.count()).where(School.institution_id == institution_id)
    return db.session.scalars(statement).one()


def validate_unique_name(
    institution_id: UUID, name: str, renamed_school_id: UUID | None = None
) -> None:
    existing_id = db.session.scalar(
        select(School.id).where(
            School.institution_id == institution_id,
            func.lower(School.name) == func.lower(literal(name).collate(NAME_COLLATION)),
        )
    )
    if existing_id not in (None, renamed_school_id):
        message = "Another school of the institution has this name."
        raise ConflictError("school_name_taken", message, {"name": message})
