from datetime import UTC, datetime, timedelta
from decimal import Decimal
from fractions import Fraction
from zoneinfo import ZoneInfo

import pytest

from qandil.market.rules import (
    MAX_CATCH_UP,
    compute_mean_log_count,
    compute_rate,
    floor_to_tick_time,
    list_due_tick_times,
)

BASE_RATE = Decimal("0.1")
NOON = datetime(2027, 2, 19, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("log_count", "mean_log_count", "expected"),
    [
        pytest.param(0, 0, "0.1000", id="no activity in any club keeps the base rate"),
        pytest.param(10, 10, "0.1000", id="mean activity keeps the base rate"),
        pytest.param(14, 10, "0.1200", id="40% above the mean adds 20%"),
        pytest.param(6, 10, "0.0800", id="40% below the mean subtracts 20%"),
        pytest.param(0, 10, "0.0500", id="an idle club has half the base rate"),
        pytest.param(90, 10, "0.2000", id="the rate is capped at twice the base rate"),
    ],
)
def test_compute_rate(log_count, mean_log_count, expected):
    assert str(compute_rate(BASE_RATE, log_count, Fraction(mean_log_count))) == expected


def test_rate_rounds_half_up_when_the_mean_has_no_finite_decimal_form():
    mean_log_count = compute_mean_log_count([1, 39, 0, 0, 0, 0, 0, 0, 0])

    assert compute_rate(BASE_RATE, 1, mean_log_count) == Decimal("0.0613")


def test_tick_times_fall_on_quarter_hours_in_any_time_zone():
    instant = (NOON + timedelta(minutes=29, seconds=59)).astimezone(ZoneInfo("Asia/Kathmandu"))

    assert floor_to_tick_time(instant) == NOON + timedelta(minutes=15)


def test_only_the_current_tick_is_due_on_a_new_server():
    assert list_due_tick_times(None, NOON + timedelta(minutes=7)) == [NOON]


def test_no_tick_is_due_twice():
    assert list_due_tick_times(NOON, NOON + timedelta(minutes=14)) == []


def test_catch_up_is_bounded():
    assert list_due_tick_times(NOON - timedelta(days=300), NOON)[0] == NOON - MAX_CATCH_UP
