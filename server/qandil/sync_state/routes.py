from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import StudentCaller
from qandil.sync_state.cursor import parse_cursor
from qandil.sync_state.schemas import SyncState, SyncStateQuery
from qandil.sync_state.service import get_sync_state

blueprint = ApiBlueprint("sync_state", __name__)


@blueprint.operation("GET", "/sync/state")
def download_state(caller: StudentCaller, query: SyncStateQuery, now: datetime) -> SyncState:
    """Download what changed since `cursor`, or the whole current season without one."""
    return get_sync_state(caller, parse_cursor(query.cursor), now)
