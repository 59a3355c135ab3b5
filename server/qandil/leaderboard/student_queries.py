"""The queries behind a `StudentRanking`."""

import sys
import unicodedata
from collections.abc import Iterable, Mapping, Sequence
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Text, Uuid, any_, func, literal, select, text
from sqlalchemy.dialects.postgresql import ARRAY

from qandil.database import db
from qandil.leaderboard.queries import select_seasons
from qandil.leaderboard.ranking import RankedStudent, StudentRanking
from qandil.leaderboard.rules import SCORE_DECIMALS
from qandil.leaderboard.schemas import Scope
from qandil.market.rules import get_closing_time
from qandil.market.service import get_rates
from qandil.models import Profile, Wallet

RatesBySeason = Mapping[UUID, Mapping[int, Decimal]]
StudentRow = Row[str, str, str, str, bool, UUID, int, int, Decimal]

# The system column xmin is the transaction that last wrote a row. Unlike a timestamp column, it
# also reveals a write that was made before the previous refresh and committed after it.
SELECT_CHANGED_IDS = text("""
    SELECT student_id FROM wallets WHERE age(xmin) <= age(CAST(:transaction_id AS xid))
    UNION ALL
    SELECT id FROM profiles WHERE age(xmin) <= age(CAST(:transaction_id AS xid))
""")
SELECT_OLDEST_OPEN_TRANSACTION_ID = text("SELECT xid(pg_snapshot_xmin(pg_current_snapshot()))")
SELECT_STUDENTS = select(
    Profile.id.cast(Text),
    Profile.display_name,
    Profile.school_id.cast(Text),
    Profile.institution_id.cast(Text),
    Profile.active,
    Wallet.season_id,
    Wallet.club_id,
    Wallet.club_coins,
    Wallet.skill_coins,
).join_from(Profile, Wallet)


def get_oldest_open_transaction_id() -> str:
    return str(db.session.scalar(SELECT_OLDEST_OPEN_TRANSACTION_ID))


def list_changed_ids(transaction_id: str) -> Sequence[UUID]:
    """Return the ids whose profile or wallet was written by `transaction_id` or a later one."""
    return db.session.scalars(SELECT_CHANGED_IDS, {"transaction_id": transaction_id}).all()


def get_rates_by_season(hijri_year: int, now: datetime) -> RatesBySeason:
    seasons = db.session.execute(select_seasons(Scope.ALL), {"hijri_year": hijri_year})
    valuation_times = {
        season.id: get_closing_time(season, season.time_zone, now) or now for season in seasons
    }
    rates_by_time = {instant: get_rates(instant) for instant in set(valuation_times.values())}
    return {season_id: rates_by_time[instant] for season_id, instant in valuation_times.items()}


def match_seasons(season_ids: Iterable[UUID]) -> ColumnElement[bool]:
    return Wallet.season_id == any_(literal(list(season_ids), ARRAY(Uuid)))


def count_students(season_ids: Iterable[UUID]) -> int:
    return db.session.scalars(select(func.count()).where(match_seasons(season_ids))).one()


def list_student_ids(season_ids: Iterable[UUID]) -> Sequence[str]:
    return db.session.scalars(
        select(Wallet.student_id.cast(Text)).where(match_seasons(season_ids))
    ).all()


def list_students(
    rates: RatesBySeason, student_ids: Sequence[UUID] | None = None
) -> list[RankedStudent]:
    """Score the students of the seasons in `rates`: all of them, or those in `student_ids`."""
    statement = SELECT_STUDENTS.where(match_seasons(rates))
    if student_ids is not None:
        statement = statement.where(Profile.id == any_(literal(student_ids, ARRAY(Uuid))))
    return [score_student(row, rates) for row in db.session.connection().execute(statement).all()]


def score_student(row: StudentRow, rates: RatesBySeason) -> RankedStudent:
    (
        student_id,
        name,
        school_id,
        institution_id,
        is_active,
        season_id,
        club_id,
        club_coins,
        skill_coins,
    ) = row
    score = skill_coins + club_coins * rates[season_id][club_id]
    return RankedStudent(
        negated_score=-int(score.scaleb(SCORE_DECIMALS)),
        negated_skill_coins=-int(skill_coins.scaleb(SCORE_DECIMALS)),
        folded_name=unicodedata.normalize("NFKD", name).casefold(),
        id=student_id,
        name=name,
        club_id=club_id,
        school_id=sys.intern(school_id),
        institution_id=sys.intern(institution_id),
        is_active=is_active,
    )


def load_ranking(rates: RatesBySeason) -> StudentRanking:
    """One query for each season, between which the worker serves other requests."""
    return StudentRanking(
        student
        for season_id, club_rates in rates.items()
        for student in list_students({season_id: club_rates})
    )
