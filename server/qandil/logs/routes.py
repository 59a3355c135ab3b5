from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import StudentCaller
from qandil.logs.schemas import SyncLogsRequest, SyncLogsResponse
from qandil.logs.service import sync_logs

blueprint = ApiBlueprint("logs", __name__)


@blueprint.operation("POST", "/sync/logs")
def upload_logs(caller: StudentCaller, body: SyncLogsRequest, now: datetime) -> SyncLogsResponse:
    """Upload logs and undos. Idempotent by log id. Each log is accepted or rejected by itself."""
    return sync_logs(caller, body.logs, now)
