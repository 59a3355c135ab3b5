from datetime import datetime
from hashlib import blake2s

from sqlalchemy import bindparam, select

from qandil.activity_types.catalog import get_catalog
from qandil.auth.callers import StudentCaller
from qandil.dashboard.service import list_student_scores
from qandil.database import db
from qandil.logs.schemas import ActivityLogSchema
from qandil.models import ActivityLog
from qandil.profiles.service import get_profile
from qandil.sync_state.cursor import Cursor, format_cursor
from qandil.sync_state.schemas import ReferenceData, SyncState
from qandil.wallets.schemas import WalletSchema
from qandil.wallets.service import get_wallet

SELECT_CHANGED_LOGS = (
    select(ActivityLog)
    .where(
        ActivityLog.student_id == bindparam("student_id"),
        ActivityLog.season_id == bindparam("season_id"),
        ActivityLog.revision > bindparam("revision"),
    )
    .order_by(ActivityLog.client_time, ActivityLog.id)
)


def get_sync_state(student: StudentCaller, cursor: Cursor | None, now: datetime) -> SyncState:
    # The wallet is read before the logs, so a concurrent change is sent twice and never skipped.
    wallet = get_wallet(student.id, student.season.id)
    # A cursor is ahead of the wallet after the database was restored from a backup.
    if cursor and not (
        cursor.season_id == wallet.season_id and 0 <= cursor.wallet_revision <= wallet.revision
    ):
        cursor = None
    known_revision = cursor.wallet_revision if cursor else -1

    reference_data = load_reference_data(student)
    digest = blake2s(reference_data.model_dump_json().encode(), digest_size=8).hexdigest()
    return SyncState(
        server_time=now,
        cursor=format_cursor(Cursor(wallet.season_id, wallet.revision, digest)),
        is_complete=cursor is None,
        reference_data=None if cursor and cursor.reference_digest == digest else reference_data,
        wallet=WalletSchema.model_validate(wallet),
        logs=list_changed_logs(student, known_revision) if known_revision < wallet.revision else [],
    )


def load_reference_data(student: StudentCaller) -> ReferenceData:
    profile = get_profile(student.id)
    catalog = get_catalog(student.institution_id, student.catalog_revision)
    return ReferenceData.model_validate(
        {
            "profile": profile,
            "season": student.season,
            "time_zone": student.time_zone,
            "activity_types": catalog.values(),
            "prayer_settings": profile.school.prayer_settings if profile.school else None,
            "scores": list_student_scores(student.id, student.season.id),
        }
    )


def list_changed_logs(student: StudentCaller, known_revision: int) -> list[ActivityLogSchema]:
    parameters = {
        "student_id": student.id,
        "season_id": student.season.id,
        "revision": known_revision,
    }
    logs = db.session.scalars(SELECT_CHANGED_LOGS, parameters)
    return [ActivityLogSchema.from_log(log, student.season) for log in logs]
