from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from threading import Event
from unittest.mock import Mock

import pytest

from qandil.snapshot_cache import DEFAULT_MAX_AGE, SnapshotCache

NOW = datetime(2027, 2, 19, 12, tzinfo=UTC)
EXPIRY = NOW + DEFAULT_MAX_AGE


def test_value_is_reused_before_max_age():
    cache = SnapshotCache(lambda key, now: now)
    cache.get("key", NOW)

    assert cache.get("key", EXPIRY - timedelta(milliseconds=1)) == NOW


def test_value_is_rebuilt_at_max_age():
    cache = SnapshotCache(lambda key, now: now)
    cache.get("key", NOW)

    assert cache.get("key", EXPIRY) == EXPIRY


def test_other_callers_get_the_last_value_during_a_rebuild():
    rebuild_started, rebuild_released = Event(), Event()

    def build_value(key, now):
        if now == EXPIRY:
            rebuild_started.set()
            rebuild_released.wait(timeout=30)
        return now

    cache = SnapshotCache(build_value)
    cache.get("key", NOW)
    with ThreadPoolExecutor() as executor:
        executor.submit(cache.get, "key", EXPIRY)
        rebuild_started.wait(timeout=30)
        value = cache.get("key", EXPIRY)
        rebuild_released.set()

    assert value == NOW


def test_failed_build_is_retried_by_the_next_caller():
    cache = SnapshotCache(Mock(side_effect=[TimeoutError, "value"]))
    with pytest.raises(TimeoutError):
        cache.get("key", NOW)

    assert cache.get("key", NOW) == "value"
