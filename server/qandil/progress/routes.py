from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import AdminCaller
from qandil.progress import inactivity, service
from qandil.progress.schemas import InactiveStudentSchema, InactiveStudentsQuery, ProgressSchema
from qandil.ramadan import get_local_date
from qandil.students.filters import StudentFilters
from qandil.students.pagination import CursorPage

blueprint = ApiBlueprint("progress", __name__)


@blueprint.operation("GET", "/progress")
def get_progress(caller: AdminCaller, query: StudentFilters, now: datetime) -> ProgressSchema:
    return service.get_progress(caller, query, now)


@blueprint.operation("GET", "/progress/inactive")
def list_inactive_students(
    caller: AdminCaller, query: InactiveStudentsQuery, now: datetime
) -> CursorPage[InactiveStudentSchema]:
    """List by name the active students without a counted log in the `days` that end today."""
    return inactivity.list_inactive_students(caller, query, get_local_date(caller.time_zone, now))
