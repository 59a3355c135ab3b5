from datetime import datetime
from uuid import UUID

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import AdminCaller
from qandil.ownership import get_owned_student
from qandil.students import queries, service
from qandil.students.filters import StudentFilters
from qandil.students.pagination import CursorPage
from qandil.students.schemas import (
    ClassListSchema,
    ClubChangePreviewSchema,
    IssuedPasswordSchema,
    NewStudentSchema,
    StudentChangesSchema,
    StudentDetailSchema,
    StudentListQuery,
    StudentSchema,
)

blueprint = ApiBlueprint("students", __name__)


@blueprint.operation("GET", "/students")
def list_students(caller: AdminCaller, query: StudentListQuery) -> CursorPage[StudentSchema]:
    students = queries.list_students(caller.institution_id, query)
    return CursorPage[StudentSchema].from_rows(students, query)


@blueprint.operation("POST", "/students", status=201)
def create_student(caller: AdminCaller, body: NewStudentSchema, now: datetime) -> StudentSchema:
    """A new name on an enrolled address creates a sibling."""
    return StudentSchema.model_validate(service.enrol_student(caller.institution_id, body, now))


@blueprint.operation("GET", "/students/<uuid:student_id>")
def get_student(caller: AdminCaller, student_id: UUID) -> StudentDetailSchema:
    student = StudentSchema.model_validate(get_owned_student(student_id, caller.institution_id))
    return StudentDetailSchema(**dict(student), has_logs=queries.has_logs(student_id))


@blueprint.operation("PATCH", "/students/<uuid:student_id>")
def update_student(
    caller: AdminCaller, student_id: UUID, body: StudentChangesSchema, now: datetime
) -> StudentSchema:
    """A new `clubId` converts a positive club coin balance at the current rate."""
    student = service.lock_student(student_id, caller.institution_id)
    service.update_student(student, body, now)
    return StudentSchema.model_validate(student)


@blueprint.operation("DELETE", "/students/<uuid:student_id>")
def delete_student(caller: AdminCaller, student_id: UUID) -> None:
    """Refused with 409 if the student has logs."""
    service.delete_student(service.lock_student(student_id, caller.institution_id))


@blueprint.operation("GET", "/students/<uuid:student_id>/club-change")
def preview_club_change(
    caller: AdminCaller, student_id: UUID, now: datetime
) -> ClubChangePreviewSchema:
    """The conversion that a move to any other club would record now."""
    return service.preview_club_change(get_owned_student(student_id, caller.institution_id), now)


@blueprint.operation("POST", "/students/<uuid:student_id>/password")
def issue_password(caller: AdminCaller, student_id: UUID) -> IssuedPasswordSchema:
    """Replaces the student's password with a random one, which only this response contains."""
    student = get_owned_student(student_id, caller.institution_id)
    return IssuedPasswordSchema(password=service.issue_password(student))


@blueprint.operation("GET", "/classes")
def list_class_names(caller: AdminCaller, query: StudentFilters) -> ClassListSchema:
    return ClassListSchema(items=queries.list_class_names(caller.institution_id, query))
