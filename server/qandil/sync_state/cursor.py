"""The position of a phone's last download. Clients treat its text as opaque."""

from typing import NamedTuple
from uuid import UUID


class Cursor(NamedTuple):
    season_id: UUID
    wallet_revision: int
    reference_digest: str


def format_cursor(cursor: Cursor) -> str:
    return ".".join(map(str, cursor))


def parse_cursor(text: str) -> Cursor | None:
    """Return None for empty or malformed `text`, which leads to a complete download."""
    try:
        season_id, wallet_revision, reference_digest = text.split(".")
        return Cursor(UUID(season_id), int(wallet_revision), reference_digest)
    except ValueError:
        return None
