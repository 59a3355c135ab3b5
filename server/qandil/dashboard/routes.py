from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import StudentCaller
from qandil.dashboard.schemas import DashboardSchema
from qandil.dashboard.service import get_dashboard
from qandil.ramadan import get_local_date

blueprint = ApiBlueprint("dashboard", __name__)


@blueprint.operation("GET", "/me/dashboard")
def get_own_dashboard(caller: StudentCaller, now: datetime) -> DashboardSchema:
    return get_dashboard(caller.id, caller.season, get_local_date(caller.time_zone, now))
