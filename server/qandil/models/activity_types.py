from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, String, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from qandil.models.base import Base


class CoinValue(Base):
    """Coins for one log, or one unit of its quantity, from `effective_from` to the next value."""

    __tablename__ = "coin_values"
    __table_args__ = (
        ForeignKeyConstraint(
            ["institution_id", "type_code"],
            ["activity_types.institution_id", "activity_types.code"],
            ondelete="CASCADE",
        ),
        CheckConstraint("coins BETWEEN 0 AND 1000", name="coins"),
    )

    institution_id: Mapped[UUID] = mapped_column(primary_key=True)
    type_code: Mapped[str] = mapped_column(String(64), primary_key=True)
    effective_from: Mapped[date] = mapped_column(primary_key=True)
    coins: Mapped[int]


class ActivityType(Base):
    """Can be logged for dates in [`available_from`, `retired_from`); NULL is unbounded."""

    __tablename__ = "activity_types"
    __table_args__ = (
        CheckConstraint("max_per_day > 0", name="max_per_day"),
        CheckConstraint("max_coins_per_day > 0", name="max_coins_per_day"),
    )

    institution_id: Mapped[UUID] = mapped_column(ForeignKey("institutions.id"), primary_key=True)
    code: Mapped[str] = mapped_column(String(64), primary_key=True)
    label: Mapped[str] = mapped_column(String(100))
    position: Mapped[int]
    max_per_day: Mapped[int]
    max_coins_per_day: Mapped[int | None]
    needs_quantity: Mapped[bool] = mapped_column(server_default=false())
    is_custom: Mapped[bool] = mapped_column(server_default=false())
    available_from: Mapped[date | None]
    retired_from: Mapped[date | None]

    coin_values: Mapped[list[CoinValue]] = relationship(
        order_by=CoinValue.effective_from, cascade="all, delete-orphan", lazy="selectin"
    )
