"""The nine rates with their charts, serialized once for all callers."""

from collections import defaultdict
from datetime import datetime, timedelta

from sqlalchemy import func, select

from qandil.database import db
from qandil.exchange.rules import MIN_CLUB_COINS_IN
from qandil.market.rules import TICK_INTERVAL, compute_mean_log_count, floor_to_tick_time
from qandil.market.schemas import ClubRateSchema, MarketRatesSchema, RateTickSchema
from qandil.models import Club, RateTick
from qandil.snapshot_cache import SnapshotCache

CHART_PERIOD = timedelta(hours=24)


def list_club_rates(instant: datetime) -> list[ClubRateSchema]:
    latest_time = select(func.max(RateTick.at)).where(RateTick.at <= instant).scalar_subquery()
    rows = db.session.execute(
        select(RateTick.club_id, RateTick.at, RateTick.rate, RateTick.log_count)
        .where(RateTick.at.between(latest_time - CHART_PERIOD, instant))
        .order_by(RateTick.at)
    )
    ticks = defaultdict[int, list[RateTickSchema]](list)
    latest_log_counts: dict[int, int] = {}
    for club_id, at, rate, log_count in rows:
        ticks[club_id].append(RateTickSchema(at=at, rate=rate))
        latest_log_counts[club_id] = log_count
    return [
        ClubRateSchema(
            club_id=club.id,
            name=club.name,
            coin_symbol=club.coin_symbol,
            base_rate=club.base_rate,
            rate=ticks[club.id][-1].rate if ticks[club.id] else club.base_rate,
            log_count=latest_log_counts.get(club.id, 0),
            ticks=ticks[club.id],
        )
        for club in db.session.scalars(select(Club).order_by(Club.id))
    ]


def serialize_market_rates(closing_time: datetime | None, now: datetime) -> bytes:
    club_rates = list_club_rates(closing_time or now)
    market_rates = MarketRatesSchema(
        items=club_rates,
        mean_log_count=float(compute_mean_log_count([club.log_count for club in club_rates])),
        min_club_coins_in=MIN_CLUB_COINS_IN,
        next_update_at=None if closing_time else floor_to_tick_time(now) + TICK_INTERVAL,
    )
    return market_rates.model_dump_json().encode()


market_rates_cache = SnapshotCache(serialize_market_rates)
