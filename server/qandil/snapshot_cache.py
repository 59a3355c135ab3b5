"""A per-worker cache for values that many requests read and that may lag by a moment."""

from collections.abc import Callable, Hashable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from threading import Lock
from typing import Generic, TypeVar

from cachetools import TTLCache

KeyT = TypeVar("KeyT", bound=Hashable)
ValueT = TypeVar("ValueT")

DEFAULT_MAX_AGE = timedelta(seconds=2)
# A slow caller's `now` can precede a build. A greater difference means that the clock was set back.
MAX_CALLER_LAG = timedelta(minutes=1)
MAX_ENTRY_COUNT = 4096
IDLE_ENTRY_TTL_SECONDS = 5


@dataclass
class _Entry(Generic[ValueT]):
    built_at: datetime
    value: ValueT | None = None
    rebuild_lock: Lock = field(default_factory=Lock)


class SnapshotCache(Generic[KeyT, ValueT]):
    """Caches `build(key, now)`. While one caller rebuilds a key, the others get its last value."""

    def __init__(self, build: Callable[[KeyT, datetime], ValueT]) -> None:
        self._build = build
        self._entries: TTLCache[KeyT, _Entry[ValueT]] = TTLCache(
            MAX_ENTRY_COUNT, IDLE_ENTRY_TTL_SECONDS
        )
        self._entries_lock = Lock()

    def get(self, key: KeyT, now: datetime, max_age: timedelta = DEFAULT_MAX_AGE) -> ValueT:
        with self._entries_lock:
            # The assignment restarts the entry's TTL.
            entry = self._entries[key] = self._entries.get(key) or _Entry(built_at=now)

        if entry.value is not None and entry.rebuild_lock.locked():
            return entry.value
        with entry.rebuild_lock:
            if entry.value is None or not -MAX_CALLER_LAG < now - entry.built_at < max_age:
                entry.value = self._build(key, now)
                entry.built_at = now
            return entry.value

    def clear(self) -> None:
        with self._entries_lock:
            self._entries.clear()
