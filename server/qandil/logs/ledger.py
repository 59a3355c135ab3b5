"""Applies uploaded logs, in order, to one student's wallet and logs in memory."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from functools import cached_property
from uuid import UUID

from qandil.activity_types.catalog import Catalog
from qandil.auth.callers import StudentCaller
from qandil.logs import rules
from qandil.logs.schemas import LogResult, LogUpload, UndoRejectReason
from qandil.models import ActivityLog, RejectReason, Wallet
from qandil.ramadan import get_local_date, get_ramadan_day, is_in_previous_ramadan, is_season_final


@dataclass
class Ledger:
    """`logs` holds the stored logs that the uploads affect, by id."""

    student: StudentCaller
    wallet: Wallet
    catalog: Catalog
    logs: dict[UUID, ActivityLog]
    now: datetime
    new_logs: list[ActivityLog] = field(default_factory=list)

    def apply_upload(self, upload: LogUpload) -> LogResult:
        log = self.logs.get(upload.id)
        is_synced = log is not None
        if log is None:
            log = self.add_log(upload)
        elif log.student_id != self.student.id:
            return LogResult(
                id=upload.id,
                sync_state="rejected",
                coins_awarded=0,
                reject_reason=RejectReason.ID_CONFLICT,
            )

        undo_reject_reason = None
        if upload.deleted_at and not log.deleted_at:
            undo_reject_reason = self.check_undo(log, upload.deleted_at, is_synced=is_synced)
            if undo_reject_reason is None:
                self.undo_log(log, upload.deleted_at)
        result = LogResult.from_log(log, self.student.season)
        result.undo_reject_reason = undo_reject_reason
        return result

    @cached_property
    def is_season_final(self) -> bool:
        return is_season_final(
            self.student.season, get_local_date(self.student.time_zone, self.now)
        )

    def calculate_award(self, upload: LogUpload) -> rules.Award:
        season, activity_date = self.student.season, upload.activity_date
        if self.is_season_final or is_in_previous_ramadan(season, activity_date):
            return rules.Award(reject_reason=RejectReason.SEASON_CLOSED)
        if get_ramadan_day(season, activity_date) is None or not rules.is_date_loggable(
            activity_date, upload.client_time, self.student.time_zone, self.now
        ):
            return rules.Award(reject_reason=RejectReason.INVALID_DAY)
        activity_type = self.catalog.get(upload.type_code)
        if activity_type is None or not rules.is_type_available(activity_type, activity_date):
            return rules.Award(reject_reason=RejectReason.UNKNOWN_TYPE)

        earlier_awards = [
            log.coins_awarded
            for log in self.logs.values()
            if log.type_code == upload.type_code
            and log.activity_date == activity_date
            and log.student_id == self.student.id
            and log.is_counted
        ]
        return rules.calculate_award(activity_type, activity_date, upload.quantity, earlier_awards)

    def add_log(self, upload: LogUpload) -> ActivityLog:
        award = self.calculate_award(upload)
        log = ActivityLog(
            id=upload.id,
            student_id=self.student.id,
            season_id=self.wallet.season_id,
            club_id=self.wallet.club_id,
            revision=self.wallet.revision,
            type_code=upload.type_code,
            activity_date=upload.activity_date,
            client_time=upload.client_time.astimezone(UTC),
            utc_offset_minutes=(upload.client_time.utcoffset() or timedelta())
            // timedelta(minutes=1),
            received_at=self.now,
            quantity=rules.normalize_quantity(upload.quantity),
            note=upload.note or None,
            coins_awarded=award.coins,
            reject_reason=award.reject_reason,
        )
        self.logs[log.id] = log
        self.new_logs.append(log)
        if log.is_counted:
            self.wallet.club_coins += log.coins_awarded
            self.wallet.accepted_log_count += 1
        return log

    def check_undo(
        self, log: ActivityLog, deleted_at: datetime, *, is_synced: bool
    ) -> UndoRejectReason | None:
        if not rules.is_within_undo_window(log.local_client_time, deleted_at, is_synced=is_synced):
            return UndoRejectReason.UNDO_EXPIRED
        if not is_synced:
            return None
        # An undo changes no final result and hides no void.
        if self.is_season_final or log.season_id != self.wallet.season_id or log.void_reason:
            return UndoRejectReason.UNDO_EXPIRED
        if log.coins_awarded > max(self.wallet.club_coins, 0):
            return UndoRejectReason.COINS_EXCHANGED
        return None

    def undo_log(self, log: ActivityLog, deleted_at: datetime) -> None:
        revoke_award(log, self.wallet)
        log.deleted_at = deleted_at.astimezone(UTC)


def revoke_award(log: ActivityLog, wallet: Wallet) -> None:
    """Take `log` out of the locked `wallet`, before it is marked as undone or voided."""
    if log.is_counted:
        wallet.club_coins -= log.coins_awarded
        wallet.accepted_log_count -= 1
    log.coins_awarded = 0
    log.revision = wallet.revision
