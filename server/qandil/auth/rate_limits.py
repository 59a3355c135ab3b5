"""Fixed-window rate limits for each e-mail address. A whole school may share one IP address."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert

from qandil.database import db
from qandil.errors import ApiError
from qandil.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_attempts: int
    window: timedelta


CODE_REQUEST_LIMIT = RateLimit("code_request", 5, timedelta(minutes=15))
# Bounds guessing across codes: each new code brings five new attempts.
CODE_FAILURE_LIMIT = RateLimit("code_failure", 30, timedelta(hours=12))
PASSWORD_FAILURE_LIMIT = RateLimit("password_failure", 10, timedelta(minutes=15))
# `password_in_use` would otherwise let a student guess a sibling's password without limit.
PASSWORD_CHANGE_LIMIT = RateLimit("password_change", 10, timedelta(minutes=15))


def record_attempt(limit: RateLimit, email: str, now: datetime) -> None:
    """Count one attempt and lock its counter. Raises `rate_limited` past `limit.max_attempts`."""
    is_expired = RateLimitCounter.expires_at <= now
    expires_at = now + limit.window
    attempt_count = db.session.scalars(
        insert(RateLimitCounter)
        .values(action=limit.action, email=email, attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.action, RateLimitCounter.email],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, expires_at), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count)
    ).one()
    if attempt_count > limit.max_attempts:
        message = f"{limit.action} is limited to {limit.max_attempts} in {limit.window}."
        raise ApiError(429, "rate_limited", message)


def revert_attempt(limit: RateLimit, email: str) -> None:
    """Subtract a successful attempt. A reset would also erase failures against a sibling."""
    db.session.execute(
        update(RateLimitCounter)
        .filter_by(action=limit.action, email=email)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )


def delete_expired_counters(now: datetime) -> None:
    db.session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= now))
