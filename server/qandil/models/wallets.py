from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from qandil.models.base import Base


class Wallet(Base):
    """A student's balances in one season. Its row lock serializes all writes of that student.

    `club_coins` equals the coins of counted logs minus the coins exchanged. Only a void can make
    it negative. `accepted_log_count` equals the number of counted logs.
    """

    __tablename__ = "wallets"
    __table_args__ = (
        CheckConstraint("skill_coins >= 0", name="skill_coins"),
        CheckConstraint("accepted_log_count >= 0", name="accepted_log_count"),
    )

    student_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    season_id: Mapped[UUID] = mapped_column(ForeignKey("seasons.id"), primary_key=True, index=True)
    club_id: Mapped[int] = mapped_column(ForeignKey("clubs.id"))
    club_coins: Mapped[int] = mapped_column(server_default="0")
    skill_coins: Mapped[Decimal] = mapped_column(Numeric(12, 4), server_default="0")
    accepted_log_count: Mapped[int] = mapped_column(server_default="0")
    # Incremented by `lock_wallet`. Orders a phone's copies of the wallet and is its sync cursor.
    revision: Mapped[int] = mapped_column(server_default="0")


def create_wallet_foreign_key(ondelete: str | None = None) -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["student_id", "season_id"], ["wallets.student_id", "wallets.season_id"], ondelete=ondelete
    )
