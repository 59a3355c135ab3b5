from datetime import timedelta

import pytest
from sqlalchemy import func, select

from qandil.models import ExchangeQuote, RateLimitCounter, SignInCode
from qandil.scheduler import JOBS, run_job
from tests.factories import get_wallet


@pytest.mark.parametrize("model", [SignInCode, RateLimitCounter, ExchangeQuote])
@pytest.mark.parametrize(
    ("age", "expected_count"), [(timedelta(seconds=5), 1), (timedelta(days=2), 0)]
)
def test_jobs_delete_only_expired_rows(
    app, session, student, student_client, clock, model, age, expected_count
):
    get_wallet(student).club_coins = 10
    student_client.post("/auth/code", json={"email": student.email})
    student_client.post("/exchange/quote", json={"clubCoinsIn": 10})
    clock.shift(age)

    for job in JOBS:
        run_job(app, job)

    assert session.scalar(select(func.count()).select_from(model)) == expected_count
