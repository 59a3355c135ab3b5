"""The type of a periodic job."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True)
class Job:
    """`function(now)` runs at scheduler start and on `crontab` (UTC), so it must be idempotent."""

    function: Callable[[datetime], object]
    crontab: str
