"""Recording and reading of rate ticks."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import UTC, datetime
from decimal import Decimal

from sqlalchemy import ColumnElement, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from qandil.database import db
from qandil.market.rules import (
    ACTIVITY_WINDOW,
    TICK_INTERVAL,
    TICK_ORIGIN,
    compute_mean_log_count,
    compute_rate,
    get_closing_time,
    list_due_tick_times,
    list_tick_times,
)
from qandil.models import ActivityLog, Club, Institution, RateTick, Season


def build_rate_expression(instant: ColumnElement[datetime]) -> ColumnElement[Decimal]:
    """The rate of the enclosing query's `Club`: its last tick up to `instant`, or its base rate."""
    latest_rate = (
        select(RateTick.rate)
        .where(RateTick.club_id == Club.id, RateTick.at <= instant)
        .order_by(RateTick.at.desc())
        .limit(1)
        .correlate_except(RateTick)
        .scalar_subquery()
    )
    return func.coalesce(latest_rate, Club.base_rate)


SELECT_RATES = select(Club.id, build_rate_expression(bindparam("instant")))


def get_rates(instant: datetime) -> dict[int, Decimal]:
    """Return the rates in force at `instant`, by club id."""
    return dict(db.session.execute(SELECT_RATES, {"instant": instant}).all())


def get_season_rates(season: Season, now: datetime) -> dict[int, Decimal]:
    """Return the current rates, or the closing rates once `season` has ended."""
    time_zone = db.session.get_one(Institution, season.institution_id).time_zone
    return get_rates(get_closing_time(season, time_zone, now) or now)


def record_due_ticks(now: datetime) -> None:
    """Record the current tick and the ticks that were missed during downtime."""
    latest_tick_time = db.session.scalar(select(func.max(RateTick.at)).where(RateTick.at <= now))
    if tick_times := list_due_tick_times(latest_tick_time, now):
        record_ticks(tick_times)


def record_ticks(tick_times: Sequence[datetime]) -> None:
    """Record each club's rate at the ascending `tick_times`. An existing tick is kept."""
    clubs = db.session.scalars(select(Club).order_by(Club.id)).all()
    counts_by_interval = count_logs_by_interval(tick_times[0] - ACTIVITY_WINDOW, tick_times[-1])
    ticks = []
    for tick_time in tick_times:
        log_counts = Counter({club.id: 0 for club in clubs})
        for start in list_tick_times(tick_time - ACTIVITY_WINDOW, tick_time - TICK_INTERVAL):
            log_counts.update(counts_by_interval[start])
        mean_log_count = compute_mean_log_count(log_counts.values())
        ticks += [
            {
                "club_id": club.id,
                "at": tick_time,
                "rate": compute_rate(club.base_rate, log_counts[club.id], mean_log_count),
                "log_count": log_counts[club.id],
            }
            for club in clubs
        ]
    db.session.execute(insert(RateTick).on_conflict_do_nothing(), ticks)


def count_logs_by_interval(start: datetime, end: datetime) -> defaultdict[datetime, Counter[int]]:
    """Count the logs received in [`start`, `end`), by start of tick interval and then club id."""
    interval = func.date_bin(TICK_INTERVAL, ActivityLog.received_at, TICK_ORIGIN).label("interval")
    rows = db.session.execute(
        select(interval, ActivityLog.club_id, func.count())
        .where(ActivityLog.received_at >= start, ActivityLog.received_at < end)
        .where(ActivityLog.is_counted)
        .group_by(interval, ActivityLog.club_id)
    )
    counts_by_interval = defaultdict[datetime, Counter[int]](Counter)
    for interval_start, club_id, log_count in rows:
        counts_by_interval[interval_start.astimezone(UTC)][club_id] = log_count
    return counts_by_interval
