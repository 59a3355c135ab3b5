from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import Caller
from qandil.leaderboard.schemas import BoardQuery, BoardSchema, BoardUpdateSchema
from qandil.leaderboard.service import get_board

blueprint = ApiBlueprint("leaderboard", __name__)
blueprint.event_schemas.append(BoardUpdateSchema)


@blueprint.operation("GET", "/leaderboard")
def get_leaderboard(caller: Caller, query: BoardQuery, now: datetime) -> BoardSchema:
    """The top 100 and the caller's own row, from a snapshot that is rebuilt every 2 seconds."""
    return get_board(caller, query, now)
