from datetime import date, datetime

from qandil.activity_types.schemas import ActivityTypeSchema
from qandil.dashboard.rules import calculate_streak
from qandil.logs.rules import calculate_award, is_within_undo_window
from qandil.ramadan import get_ramadan_day
from tests.shared_vectors import parametrize_vectors, parse_season


@parametrize_vectors("ramadan-day.json")
def test_ramadan_day(vector):
    day_number = get_ramadan_day(parse_season(vector), date.fromisoformat(vector["date"]))

    assert day_number == vector["expected"]


@parametrize_vectors("streak.json")
def test_streak(vector):
    log_counts = {date.fromisoformat(key): count for key, count in vector["logCountByDate"].items()}

    streak = calculate_streak(parse_season(vector), log_counts, date.fromisoformat(vector["today"]))

    assert streak._asdict() == vector["expected"]


@parametrize_vectors("undo-window.json")
def test_undo_window(vector):
    is_allowed = is_within_undo_window(
        datetime.fromisoformat(vector["clientTime"]),
        datetime.fromisoformat(vector["deletedAt"]),
        is_synced=vector["isSynced"],
    )

    assert is_allowed == vector["expected"]


@parametrize_vectors("coin-award.json")
def test_coin_award(vector, now):
    activity_type = ActivityTypeSchema(
        **vector["activityType"],
        code="activity",
        label="Activity",
        is_custom=False,
        available_from=None,
        retired_from=None,
        coin_values=[{"effectiveFrom": now.date(), "coins": vector["activityType"]["coins"]}],
    )

    award = calculate_award(activity_type, now.date(), vector["quantity"], vector["earlierAwards"])

    assert {"coinsAwarded": award.coins, "rejectReason": award.reject_reason} == vector["expected"]
