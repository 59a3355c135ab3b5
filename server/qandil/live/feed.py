"""The sockets of one worker, and the board updates that they receive.

Each worker reads changes from PostgreSQL, so workers need no message queue between them.
"""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from flask_socketio import SocketIO, disconnect
from sqlalchemy import Uuid, any_, bindparam, select
from sqlalchemy.dialects.postgresql import ARRAY

from qandil.auth.callers import Caller, StudentCaller
from qandil.database import db
from qandil.leaderboard.schemas import BoardQuery, BoardRow, BoardSchema, BoardUpdateSchema
from qandil.leaderboard.service import build_board, build_board_key, get_board, get_standings
from qandil.leaderboard.standings import BoardKey
from qandil.models import Profile

PUBLISH_INTERVAL_SECONDS = 2
# The age of a snapshot that a request built adds to the delay of an update.
MAX_PUBLISHED_SNAPSHOT_AGE = timedelta(seconds=0.25)

SELECT_ACCESS_KEYS = select(
    Profile.id, Profile.token_version, Profile.school_id, Profile.club_id
).where(Profile.id == any_(bindparam("profile_ids", type_=ARRAY(Uuid))), Profile.active)


@dataclass
class Subscription:
    query: BoardQuery
    sent_board: BoardSchema


@dataclass
class Connection:
    socket_id: str
    caller: Caller
    token_expires_at: datetime
    subscription: Subscription | None = None

    @property
    def access_key(self) -> tuple[UUID, int, UUID | None, int | None]:
        """The profile's values that `caller` relies on. A change ends the connection."""
        caller = self.caller
        if isinstance(caller, StudentCaller):
            return caller.id, caller.token_version, caller.school_id, caller.club_id
        return caller.id, caller.token_version, None, None


class LiveFeed:
    def __init__(self, socketio: SocketIO) -> None:
        self._socketio = socketio
        self.connections: dict[str, Connection] = {}

    def subscribe(self, socket_id: str, query: BoardQuery, now: datetime) -> None:
        """Send the whole board, and replace the socket's subscription."""
        connection = self.connections[socket_id]
        # Requests that wait for a snapshot hold pooled connections, so its builder needs one first.
        db.session.connection()
        board = get_board(connection.caller, query, now)
        connection.subscription = Subscription(query, board)
        self._send_update(socket_id, query, board, sent_rows=[])

    def publish_changes(self, now: datetime) -> None:
        if not self.connections:
            return
        self._disconnect_revoked(now)
        for key, viewers in self._group_by_board().items():
            standings = get_standings(key, now, MAX_PUBLISHED_SNAPSHOT_AGE)
            for connection, subscription in viewers:
                board = build_board(standings, connection.caller, key.segment)
                # The socket may have subscribed again since it was grouped.
                if connection.subscription is subscription and board != subscription.sent_board:
                    sent_rows, subscription.sent_board = subscription.sent_board.rows, board
                    self._send_update(connection.socket_id, subscription.query, board, sent_rows)
                self._socketio.sleep(0)

    def _group_by_board(self) -> dict[BoardKey, list[tuple[Connection, Subscription]]]:
        viewers_by_key = defaultdict(list)
        for connection in self.connections.values():
            if subscription := connection.subscription:
                key = build_board_key(connection.caller, subscription.query)
                viewers_by_key[key].append((connection, subscription))
        return viewers_by_key

    def _disconnect_revoked(self, now: datetime) -> None:
        connections = list(self.connections.values())
        profile_ids = [connection.caller.id for connection in connections]
        rows = db.session.execute(SELECT_ACCESS_KEYS, {"profile_ids": profile_ids})
        access_keys = {tuple(row) for row in rows}
        for connection in connections:
            if connection.access_key not in access_keys or now >= connection.token_expires_at:
                disconnect(connection.socket_id, namespace="/")

    def _send_update(
        self, socket_id: str, query: BoardQuery, board: BoardSchema, sent_rows: list[BoardRow]
    ) -> None:
        update = BoardUpdateSchema(
            segment=query.segment,
            scope=query.scope,
            row_count=len(board.rows),
            changed_rows=[
                row
                for row in board.rows
                if row.index >= len(sent_rows) or row != sent_rows[row.index]
            ],
            own_row=board.own_row,
            next_rank=board.next_rank,
        )
        self._socketio.emit("board", update.model_dump(mode="json"), to=socket_id)
