"""The Socket.IO rank feed at /live."""

from flask import Flask


def init_live(app: Flask) -> None:
    """Attach the Socket.IO server to `app`."""
