"""The Socket.IO rank feed at /live."""

from flask import Flask
from flask_socketio import SocketIO

from qandil.live.events import LiveNamespace
from qandil.live.feed import LiveFeed

MAX_MESSAGE_BYTES = 4096


def init_live(app: Flask) -> None:
    """Attach the Socket.IO server to `app`."""
    # Synchronous handlers keep one socket's `watch` events in order.
    socketio = SocketIO(
        app, path="/live", async_handlers=False, max_http_buffer_size=MAX_MESSAGE_BYTES
    )
    feed = app.extensions["live_feed"] = LiveFeed(socketio)
    socketio.on_namespace(LiveNamespace(app, socketio, feed))
