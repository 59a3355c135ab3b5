from datetime import timedelta
from decimal import Decimal

import pytest
from sqlalchemy import func, select

from qandil.jobs import Job
from qandil.market.service import get_rates, record_due_ticks
from qandil.models import RateTick, RejectReason
from qandil.scheduler import run_job
from tests.concurrency import run_concurrently
from tests.factories import create_log

MINUTE = timedelta(minutes=1)


def get_log_count(session, club_id=1):
    return session.scalars(select(RateTick.log_count).filter_by(club_id=club_id)).one()


def test_rates_follow_each_clubs_activity_against_the_mean(student, now):
    for club_id in [1, 1, 2, 3, 4, 5, 6, 7, 8]:
        create_log(student, club_id=club_id, received_at=now - MINUTE)

    record_due_ticks(now)

    rates = get_rates(now)
    assert [str(rates[club_id]) for club_id in (1, 2, 9)] == ["0.1500", "0.1000", "0.0500"]


def test_rates_stay_at_the_base_rate_without_activity(now):
    record_due_ticks(now)

    assert set(get_rates(now).values()) == {Decimal("0.1")}


def test_tick_counts_the_logs_received_in_the_24_hours_before_it(session, student, now):
    for age_minutes in [24 * 60 + 1, 24 * 60, 1, -1]:
        create_log(student, received_at=now - age_minutes * MINUTE)

    record_due_ticks(now + 2 * MINUTE)

    assert get_log_count(session) == 2


def test_tick_ignores_rejected_and_undone_logs(session, student, now):
    create_log(student, received_at=now - MINUTE, reject_reason=RejectReason.DAILY_LIMIT)
    create_log(student, received_at=now - MINUTE, deleted_at=now)

    record_due_ticks(now)

    assert get_log_count(session) == 0


def test_missed_ticks_are_computed_from_their_own_windows(session, student, now):
    record_due_ticks(now)
    create_log(student, received_at=now + 20 * MINUTE)

    record_due_ticks(now + 50 * MINUTE)

    ticks = session.scalars(select(RateTick).filter_by(club_id=1).order_by(RateTick.at))
    log_count_by_minute = {(tick.at - now) // MINUTE: tick.log_count for tick in ticks}
    assert log_count_by_minute == {0: 0, 15: 0, 30: 1, 45: 1}


@pytest.mark.usefixtures("real_commits")
def test_concurrent_jobs_record_one_tick_per_club(app, session):
    run_concurrently(lambda job: run_job(app, job), [Job(record_due_ticks, "* * * * *")] * 4)

    assert session.scalar(select(func.count()).select_from(RateTick)) == 9
