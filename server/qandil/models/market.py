from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, String
from sqlalchemy.orm import Mapped, mapped_column

from qandil.models.base import Base, UuidPrimaryKey, create_enum_type
from qandil.models.wallets import create_wallet_foreign_key

CLUB_COUNT = 9


class Club(Base):
    """Created by a migration and shared by all institutions."""

    __tablename__ = "clubs"
    __table_args__ = (
        CheckConstraint(f"id BETWEEN 1 AND {CLUB_COUNT}", name="id"),
        CheckConstraint("base_rate > 0", name="base_rate"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    coin_symbol: Mapped[str] = mapped_column(String(4), unique=True)
    base_rate: Mapped[Decimal] = mapped_column(Numeric(8, 4))


class RateTick(Base):
    __tablename__ = "rate_ticks"
    __table_args__ = (
        CheckConstraint("rate > 0", name="rate"),
        CheckConstraint("log_count >= 0", name="log_count"),
    )

    club_id: Mapped[int] = mapped_column(ForeignKey("clubs.id"), primary_key=True)
    at: Mapped[datetime] = mapped_column(primary_key=True, index=True)
    rate: Mapped[Decimal] = mapped_column(Numeric(8, 4))
    # The club's counted logs in the 24 hours before `at`, from which `rate` was computed.
    log_count: Mapped[int]


class ExchangeQuote(Base):
    __tablename__ = "exchange_quotes"
    __table_args__ = (
        create_wallet_foreign_key(ondelete="CASCADE"),
        CheckConstraint("club_coins_in > 0", name="club_coins_in"),
    )

    id: Mapped[UuidPrimaryKey]
    student_id: Mapped[UUID] = mapped_column(index=True)
    season_id: Mapped[UUID]
    club_id: Mapped[int] = mapped_column(ForeignKey("clubs.id"))
    club_coins_in: Mapped[int]
    rate: Mapped[Decimal] = mapped_column(Numeric(8, 4))
    expires_at: Mapped[datetime]


class ExchangeKind(StrEnum):
    QUOTE = auto()
    CLUB_CHANGE = auto()


class ExchangeStatus(StrEnum):
    DONE = auto()
    FAILED = auto()


class Exchange(Base):
    __tablename__ = "exchanges"
    __table_args__ = (
        create_wallet_foreign_key(ondelete="CASCADE"),
        CheckConstraint("club_coins_in > 0", name="club_coins_in"),
        CheckConstraint("skill_coins_out >= 0", name="skill_coins_out"),
        CheckConstraint("(kind = 'quote') = (quote_id IS NOT NULL)", name="quote_id"),
        Index(None, "student_id", "season_id", "at"),
    )

    id: Mapped[UuidPrimaryKey]
    student_id: Mapped[UUID]
    season_id: Mapped[UUID]
    club_id: Mapped[int] = mapped_column(ForeignKey("clubs.id"))
    kind: Mapped[ExchangeKind] = mapped_column(create_enum_type(ExchangeKind, "exchange_kind"))
    # The idempotency key. Not a foreign key, because expired quotes are deleted.
    quote_id: Mapped[UUID | None] = mapped_column(unique=True)
    club_coins_in: Mapped[int]
    rate: Mapped[Decimal] = mapped_column(Numeric(8, 4))
    skill_coins_out: Mapped[Decimal] = mapped_column(Numeric(12, 4))
    at: Mapped[datetime]
    status: Mapped[ExchangeStatus] = mapped_column(
        create_enum_type(ExchangeStatus, "exchange_status"), default=ExchangeStatus.DONE
    )
