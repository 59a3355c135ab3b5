"""Socket.IO events.

A client connects with `auth: {token}` and emits `watch` with a `BoardQuery`. It then receives
`board` events with a `BoardUpdate`. A refused `watch` is acknowledged with the API's error shape.
"""

import time
from datetime import UTC, datetime
from typing import Protocol, cast

import gevent
from flask import Flask, request
from flask_socketio import Namespace, SocketIO
from pydantic import ValidationError

from qandil.api.schemas import ErrorSchema, Schema
from qandil.auth.tokens import authenticate_token, verify_token
from qandil.errors import ApiError, InvalidInputError
from qandil.leaderboard.schemas import BoardQuery
from qandil.live.feed import PUBLISH_INTERVAL_SECONDS, Connection, LiveFeed

MIN_PAUSE_SECONDS = 0.2


class SocketRequest(Protocol):
    sid: str


class SocketAuthSchema(Schema):
    token: str


def get_socket_id() -> str:
    return cast(SocketRequest, request).sid


class LiveNamespace(Namespace):
    def __init__(self, app: Flask, socketio: SocketIO, feed: LiveFeed) -> None:
        super().__init__("/")
        self._app = app
        self._socketio = socketio
        self._feed = feed
        self._is_publishing = False

    def on_connect(self, auth: object = None) -> bool:
        try:
            token = SocketAuthSchema.model_validate(auth).token
            caller = authenticate_token(token)
        except (ValidationError, ApiError):
            return False
        expires_at = datetime.fromtimestamp(verify_token(token).expiry_timestamp, UTC)
        socket_id = get_socket_id()
        self._feed.connections[socket_id] = Connection(socket_id, caller, expires_at)
        # Started here, so that the scheduler and CLI processes never run the loop.
        if not self._is_publishing:
            self._is_publishing = True
            self._socketio.start_background_task(self._run_publish_loop)
        return True

    def on_disconnect(self, _reason: str) -> None:
        self._feed.connections.pop(get_socket_id(), None)

    def on_watch(self, payload: object = None) -> dict[str, object] | None:
        try:
            query = BoardQuery.model_validate(payload)
            self._feed.subscribe(get_socket_id(), query, datetime.now(UTC))
        except (ValidationError, InvalidInputError) as error:
            refusal = ErrorSchema(code="validation_failed", message=str(error))
            return refusal.model_dump(exclude_none=True)
        return None

    def _run_publish_loop(self) -> None:
        while True:
            next_start_time = time.monotonic() + PUBLISH_INTERVAL_SECONDS
            try:
                with self._app.app_context():
                    self._feed.publish_changes(datetime.now(UTC))
            except Exception:
                self._app.logger.exception("Publishing board updates failed")
            gevent.sleep(max(next_start_time - time.monotonic(), MIN_PAUSE_SECONDS))
