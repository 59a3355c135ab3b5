from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from qandil.activity_types.catalog import get_catalog
from qandil.auth.callers import AdminCaller, StudentCaller
from qandil.database import db
from qandil.errors import ConflictError, NotFoundError
from qandil.logs.ledger import Ledger, revoke_award
from qandil.logs.schemas import LogUpload, SyncLogsResponse
from qandil.logs.storage import list_affected_logs, save_wallet_and_logs
from qandil.models import ActivityLog, RejectReason
from qandil.ramadan import get_local_date, is_season_final
from qandil.wallets.schemas import WalletSchema
from qandil.wallets.service import get_wallet, lock_wallet


def sync_logs(
    student: StudentCaller, uploads: Sequence[LogUpload], now: datetime
) -> SyncLogsResponse:
    """Store new logs and undos in order. A known id gets its stored result."""
    catalog = get_catalog(student.institution_id, student.catalog_revision)
    wallet = get_wallet(student.id, student.season.id, for_update=True)
    wallet.revision += 1
    stored_logs = list_affected_logs(wallet, uploads)

    ledger = Ledger(student, wallet, catalog, {log.id: log for log in stored_logs}, now)
    results = [ledger.apply_upload(upload) for upload in uploads]

    save_wallet_and_logs(wallet, ledger.new_logs)
    return SyncLogsResponse(logs=results, wallet=WalletSchema.model_validate(wallet))


def void_log(
    admin: AdminCaller, student_id: UUID, log_id: UUID, reason: str, now: datetime
) -> ActivityLog:
    """Void a counted log of the admin's current season. A repeated void changes nothing."""
    wallet = lock_wallet(student_id, admin.season.id)
    log = db.session.get(ActivityLog, log_id, populate_existing=True)
    if log is None or (log.student_id, log.season_id) != (student_id, admin.season.id):
        raise NotFoundError(ActivityLog.__name__, log_id)
    if log.reject_reason == RejectReason.VOIDED_BY_ADMIN:
        return log
    if is_season_final(admin.season, get_local_date(admin.time_zone, now)):
        raise ConflictError("season_closed", "The season's results are final.")
    if not log.is_counted:
        raise ConflictError("log_not_counted", f"ActivityLog {log_id} is rejected or undone.")

    revoke_award(log, wallet)
    log.reject_reason = RejectReason.VOIDED_BY_ADMIN
    log.void_reason = reason
    log.voided_by_id = admin.id
    log.voided_at = now
    return log
