"""Read access to an institution's students."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import joinedload

from qandil.database import db
from qandil.models import ActivityLog, Profile
from qandil.students.filters import StudentFilters, build_student_conditions
from qandil.students.pagination import limit_to_page
from qandil.students.rules import build_search_patterns, get_class_sort_key
from qandil.students.schemas import StudentListQuery

SEARCHED_TEXT = func.lower(
    func.concat_ws(" ", Profile.display_name, Profile.email, Profile.class_name)
)


def list_students(institution_id: UUID, query: StudentListQuery) -> Sequence[Profile]:
    """Return the rows for `CursorPage.from_rows`."""
    conditions = build_student_conditions(institution_id, query)
    conditions += map(SEARCHED_TEXT.regexp_match, build_search_patterns(query.search))
    if query.email is not None:
        conditions.append(Profile.email == query.email)
    if query.active is not None:
        conditions.append(Profile.active == query.active)
    statement = (
        select(Profile)
        .options(joinedload(Profile.institution), joinedload(Profile.school))
        .where(*conditions)
    )
    return db.session.scalars(limit_to_page(statement, query)).all()


def list_class_names(institution_id: UUID, filters: StudentFilters) -> list[str]:
    class_names = db.session.scalars(
        select(Profile.class_name)
        .where(*build_student_conditions(institution_id, filters))
        .distinct()
    )
    return sorted(filter(None, class_names), key=get_class_sort_key)


def has_logs(student_id: UUID) -> bool:
    """Whether the student has any log, including rejected ones and those of earlier seasons."""
    return db.session.scalars(select(exists().where(ActivityLog.student_id == student_id))).one()
