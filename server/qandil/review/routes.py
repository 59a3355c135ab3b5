from datetime import datetime
from uuid import UUID

from qandil.api.routing import ApiBlueprint
from qandil.api.schemas import ItemList
from qandil.auth.callers import AdminCaller
from qandil.database import db
from qandil.logs.service import void_log
from qandil.models import Profile
from qandil.ownership import get_owned_student
from qandil.review import service
from qandil.review.schemas import ReviewedLogSchema, StudentDashboardSchema, VoidLogRequest

blueprint = ApiBlueprint("review", __name__)


@blueprint.operation("GET", "/students/<uuid:student_id>/dashboard")
def get_student_dashboard(
    caller: AdminCaller, student_id: UUID, now: datetime
) -> StudentDashboardSchema:
    student = get_owned_student(student_id, caller.institution_id)
    return service.build_student_dashboard(caller, student, now)


@blueprint.operation("GET", "/students/<uuid:student_id>/logs")
def list_student_logs(caller: AdminCaller, student_id: UUID) -> ItemList[ReviewedLogSchema]:
    student = get_owned_student(student_id, caller.institution_id)
    return ItemList[ReviewedLogSchema](items=service.list_reviewed_logs(caller, student.id))


@blueprint.operation("POST", "/students/<uuid:student_id>/logs/<uuid:log_id>/void")
def void_student_log(
    caller: AdminCaller, student_id: UUID, log_id: UUID, body: VoidLogRequest, now: datetime
) -> ReviewedLogSchema:
    """Take back a log's coins. A repeated request keeps the first reason, admin and time."""
    student = get_owned_student(student_id, caller.institution_id)
    log = void_log(caller, student.id, log_id, body.reason, now)
    voided_by = db.session.get_one(Profile, log.voided_by_id)
    return service.build_reviewed_log(caller, log, voided_by.display_name)
