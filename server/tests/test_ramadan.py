from datetime import UTC, date, datetime

import pytest

from qandil.models import Season
from qandil.ramadan import get_end_time, get_hijri_year, get_local_date, get_ramadan_day

SEASON_2026 = Season(start_date=date(2026, 2, 18), day_count=30)


def test_day_number_is_unaffected_by_a_daylight_saving_change():
    today = get_local_date("America/New_York", datetime.fromisoformat("2026-03-09T00:30-04:00"))

    assert get_ramadan_day(SEASON_2026, today) == 20


def test_season_ends_at_local_midnight():
    assert get_end_time(SEASON_2026, "America/New_York") == datetime(2026, 3, 20, 4, tzinfo=UTC)


@pytest.mark.parametrize(
    ("start_date", "expected"), [(date(2030, 1, 5), 1451), (date(2030, 12, 26), 1452)]
)
def test_two_ramadans_of_2030_have_different_hijri_years(start_date, expected):
    assert get_hijri_year(start_date) == expected
