from datetime import date, datetime, timedelta, timezone
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, Index, SmallInteger, String, and_
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from qandil.models.base import Base, create_enum_type
from qandil.models.market import CLUB_COUNT
from qandil.models.wallets import create_wallet_foreign_key


class RejectReason(StrEnum):
    DAILY_LIMIT = auto()
    INVALID_DAY = auto()
    INVALID_QUANTITY = auto()
    UNKNOWN_TYPE = auto()
    ID_CONFLICT = auto()
    SEASON_CLOSED = auto()
    VOIDED_BY_ADMIN = auto()


class ActivityLog(Base):
    """A received log. Rejected and undone logs are kept, so that a replay gets the same result.

    The sync state is derived from `reject_reason`, and the Ramadan day from `activity_date`.
    """

    __tablename__ = "activity_logs"
    __table_args__ = (
        # No cascade: a student with logs cannot be deleted.
        create_wallet_foreign_key(),
        # A foreign key would make every concurrent insert share-lock one of nine rows.
        CheckConstraint(f"club_id BETWEEN 1 AND {CLUB_COUNT}", name="club_id"),
        CheckConstraint("quantity BETWEEN 1 AND 604", name="quantity"),
        CheckConstraint("coins_awarded >= 0", name="coins_awarded"),
        CheckConstraint("reject_reason IS NULL OR coins_awarded = 0", name="rejected_has_no_coins"),
        CheckConstraint(
            "num_nonnulls(void_reason, voided_by_id, voided_at)"
            " = CASE WHEN reject_reason = 'voided_by_admin' THEN 3 ELSE 0 END",
            name="void_is_recorded",
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    student_id: Mapped[UUID]
    season_id: Mapped[UUID]
    client_time: Mapped[datetime]
    received_at: Mapped[datetime]
    activity_date: Mapped[date]
    coins_awarded: Mapped[int]
    # The wallet's revision when this row last changed.
    revision: Mapped[int]
    # The student's club on arrival, whose rate the log moves.
    club_id: Mapped[int] = mapped_column(SmallInteger)
    # The offset that `client_time` was sent with, which timestamptz does not keep.
    utc_offset_minutes: Mapped[int] = mapped_column(SmallInteger)
    quantity: Mapped[int | None] = mapped_column(SmallInteger)
    type_code: Mapped[str] = mapped_column(String(64))
    note: Mapped[str | None] = mapped_column(String(200))
    reject_reason: Mapped[RejectReason | None] = mapped_column(
        create_enum_type(RejectReason, "reject_reason")
    )
    deleted_at: Mapped[datetime | None]
    void_reason: Mapped[str | None] = mapped_column(String(200))
    voided_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("profiles.id"))
    voided_at: Mapped[datetime | None]

    @property
    def sync_state(self) -> Literal["synced", "rejected"]:
        return "rejected" if self.reject_reason else "synced"

    @property
    def local_client_time(self) -> datetime:
        return self.client_time.astimezone(timezone(timedelta(minutes=self.utc_offset_minutes)))

    @hybrid_property
    def is_counted(self) -> bool:
        """Accepted, and neither undone nor voided."""
        return self.reject_reason is None and self.deleted_at is None

    @is_counted.inplace.expression
    @classmethod
    def _is_counted_expression(cls) -> ColumnElement[bool]:
        return and_(cls.reject_reason.is_(None), cls.deleted_at.is_(None))


Index(None, ActivityLog.student_id, ActivityLog.season_id, ActivityLog.revision)
Index(
    "ix_activity_logs_counted",
    ActivityLog.season_id,
    ActivityLog.student_id,
    ActivityLog.activity_date,
    postgresql_where=ActivityLog.is_counted.expression,
)
Index(
    None, ActivityLog.received_at, postgresql_using="brin", postgresql_with={"autosummarize": "on"}
)
# Without it, the foreign key check scans all logs when a profile is deleted.
Index(None, ActivityLog.voided_by_id, postgresql_where=ActivityLog.voided_by_id.is_not(None))
