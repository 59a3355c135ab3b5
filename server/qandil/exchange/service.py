"""Quotes, their confirmation, and the conversion of a balance on a club change."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select

from qandil.api.schemas import PageQuery
from qandil.auth.callers import Caller
from qandil.database import db
from qandil.errors import ApiError, ConflictError, InvalidInputError, NotFoundError
from qandil.exchange.rules import QUOTE_LIFETIME, Conversion
from qandil.market.rules import get_closing_time
from qandil.market.service import get_rates, get_season_rates
from qandil.models import Exchange, ExchangeKind, ExchangeQuote, Profile, Season, Wallet
from qandil.seasons.current import get_current_season
from qandil.wallets.service import get_wallet, lock_wallet

# Until it is deleted, an expired quote is refused as expired and not as unknown.
EXPIRED_QUOTE_RETENTION = timedelta(days=1)


def create_quote(student: Caller, club_coins_in: int, now: datetime) -> ExchangeQuote:
    require_open_market(student, now)
    wallet = get_wallet(student.id, student.season.id)
    require_balance(wallet, club_coins_in)
    quote = ExchangeQuote(
        student_id=wallet.student_id,
        season_id=wallet.season_id,
        club_id=wallet.club_id,
        club_coins_in=club_coins_in,
        rate=get_rates(now)[wallet.club_id],
        expires_at=now + QUOTE_LIFETIME,
    )
    db.session.add(quote)
    db.session.flush()
    return quote


def confirm_quote(student: Caller, quote_id: UUID, now: datetime) -> tuple[Exchange, Wallet]:
    """Exchange at the quoted rate. Repeating `quote_id` returns the first exchange at any time."""
    wallet = lock_wallet(student.id, student.season.id)
    previous_exchange = db.session.scalar(
        select(Exchange).filter_by(quote_id=quote_id, student_id=student.id)
    )
    if previous_exchange:
        return previous_exchange, wallet

    quote = db.session.scalar(select(ExchangeQuote).filter_by(id=quote_id, student_id=student.id))
    if quote is None:
        raise NotFoundError("Quote", quote_id)
    require_open_market(student, now)
    if now > quote.expires_at or quote.club_id != wallet.club_id:
        raise ConflictError("quote_expired", f"Quote {quote_id} is no longer valid.")
    require_balance(wallet, quote.club_coins_in)
    exchange = record_exchange(wallet, Conversion(quote.club_coins_in, quote.rate), quote_id, now)
    db.session.flush()
    return exchange, wallet


def require_open_market(student: Caller, now: datetime) -> None:
    if closing_time := get_closing_time(student.season, student.time_zone, now):
        raise ApiError(422, "exchange_closed", f"Exchange closed at {closing_time.isoformat()}.")


def require_balance(wallet: Wallet, club_coins_in: int) -> None:
    if club_coins_in > wallet.club_coins:
        message = f"{club_coins_in} exceeds the balance of {wallet.club_coins}"
        raise InvalidInputError({"clubCoinsIn": message}, code="insufficient_balance")


def record_exchange(
    locked_wallet: Wallet, conversion: Conversion, quote_id: UUID | None, now: datetime
) -> Exchange:
    locked_wallet.club_coins -= conversion.club_coins_in
    locked_wallet.skill_coins += conversion.skill_coins_out
    exchange = Exchange(
        student_id=locked_wallet.student_id,
        season_id=locked_wallet.season_id,
        club_id=locked_wallet.club_id,
        kind=ExchangeKind.QUOTE if quote_id else ExchangeKind.CLUB_CHANGE,
        quote_id=quote_id,
        club_coins_in=conversion.club_coins_in,
        rate=conversion.rate,
        skill_coins_out=conversion.skill_coins_out,
        at=now,
    )
    db.session.add(exchange)
    return exchange


def preview_club_conversion(student: Profile, now: datetime) -> Conversion | None:
    """Return what a club change would convert, or None if the balance is not positive."""
    season = get_current_season(student.institution_id)
    return value_balance(get_wallet(student.id, season.id), get_season_rates(season, now))


def convert_for_club_change(student: Profile, new_club_id: int, now: datetime) -> None:
    season = get_current_season(student.institution_id)
    convert_for_club_changes(season, {student.id: new_club_id}, now)


def convert_for_club_changes(
    season: Season, club_id_by_student_id: Mapping[UUID, int], now: datetime
) -> None:
    """Convert positive balances and move the wallets. The caller updates the profiles."""
    rates = get_season_rates(season, now)
    locked_wallets = db.session.scalars(
        select(Wallet)
        .where(Wallet.season_id == season.id, Wallet.student_id.in_(club_id_by_student_id))
        .order_by(Wallet.student_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    for wallet in locked_wallets:
        new_club_id = club_id_by_student_id[wallet.student_id]
        if wallet.club_id == new_club_id:
            continue
        if conversion := value_balance(wallet, rates):
            record_exchange(wallet, conversion, quote_id=None, now=now)
        wallet.club_id = new_club_id
        wallet.revision += 1
    db.session.flush()


def value_balance(wallet: Wallet, rates: Mapping[int, Decimal]) -> Conversion | None:
    return Conversion(wallet.club_coins, rates[wallet.club_id]) if wallet.club_coins > 0 else None


def list_exchanges(student: Caller, query: PageQuery) -> Sequence[Exchange]:
    return db.session.scalars(
        select(Exchange)
        .filter_by(student_id=student.id, season_id=student.season.id)
        .order_by(Exchange.at.desc(), Exchange.id)
        .slice(*query.row_range)
    ).all()


def delete_expired_quotes(now: datetime) -> None:
    db.session.execute(
        delete(ExchangeQuote).where(ExchangeQuote.expires_at < now - EXPIRED_QUOTE_RETENTION)
    )
