"""Rates computed from the demo's logs, and exchanges at those rates."""

from datetime import datetime, timedelta
from random import Random

from sqlalchemy import func, select, update

from dev.logins import LOGINS
from qandil.auth.callers import load_caller
from qandil.database import db
from qandil.exchange.rules import MIN_CLUB_COINS_IN
from qandil.exchange.service import confirm_quote, create_quote
from qandil.market.rules import floor_to_tick_time, list_tick_times
from qandil.market.service import record_ticks
from qandil.models import ActivityLog, Profile

HISTORY_DAY_COUNT = 4
EXCHANGE_COUNTS = (0, 0, 0, 1, 1, 2)


def seed_market(now: datetime) -> None:
    # Logs are seeded in one batch a day, whereas a phone that is online sends each log at once.
    db.session.execute(update(ActivityLog).values(received_at=ActivityLog.client_time))
    history_start = floor_to_tick_time(now) - timedelta(days=HISTORY_DAY_COUNT)
    record_ticks(list_tick_times(history_start, now))

    opening_balances = db.session.execute(
        select(Profile.id, Profile.email, func.sum(ActivityLog.coins_awarded))
        .join(ActivityLog, ActivityLog.student_id == Profile.id)
        .where(Profile.active, ActivityLog.received_at < history_start)
        .group_by(Profile.id)
    )
    for student_id, email, opening_balance in opening_balances:
        random = Random(email)
        is_demo_login = email == LOGINS["student"]
        exchange_count = HISTORY_DAY_COUNT if is_demo_login else random.choice(EXCHANGE_COUNTS)
        for age_days in random.sample(range(HISTORY_DAY_COUNT), exchange_count):
            # A fifth at most, so that all exchanges together stay within the opening balance.
            amount = int(opening_balance * random.uniform(0.05, 0.2)) // 10 * 10
            if amount >= MIN_CLUB_COINS_IN:
                student = load_caller(student_id)
                instant = now - timedelta(days=age_days + random.random())
                confirm_quote(student, create_quote(student, amount, instant).id, instant)
