"""The statements of a sync, which is the server's busiest path."""

from collections.abc import Sequence

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    Text,
    and_,
    any_,
    bindparam,
    cast,
    column,
    func,
    insert,
    or_,
    select,
    update,
)

from qandil.database import db
from qandil.logs.schemas import LogUpload
from qandil.models import ActivityLog, Wallet
from qandil.wallets.service import IS_REQUESTED_WALLET

# Unlike IN, `= ANY` gives one prepared statement for every batch size.
SELECT_AFFECTED_LOGS = select(ActivityLog).where(
    or_(
        ActivityLog.id == any_(bindparam("log_ids")),
        and_(
            ActivityLog.season_id == bindparam("season_id"),
            ActivityLog.activity_date == any_(bindparam("activity_dates")),
            ActivityLog.student_id == bindparam("student_id"),
            ActivityLog.type_code == any_(bindparam("type_codes")),
            ActivityLog.is_counted,
        ),
    )
)

LOG_COLUMNS = ActivityLog.__table__.columns
LOG_COLUMN_NAMES = LOG_COLUMNS.keys()
NEW_LOG_ROWS = (
    func.json_to_recordset(cast(bindparam("logs_json", type_=Text), JSON))
    .table_valued(*(column(item.name, item.type) for item in LOG_COLUMNS))
    .render_derived(with_types=True)
)
INSERT_LOGS_AND_UPDATE_WALLET = (
    update(Wallet)
    .where(IS_REQUESTED_WALLET)
    .add_cte(insert(ActivityLog).from_select(LOG_COLUMN_NAMES, select(NEW_LOG_ROWS)).cte())
)


def list_affected_logs(wallet: Wallet, uploads: Sequence[LogUpload]) -> Sequence[ActivityLog]:
    """Return the logs with an uploaded id, and those that count toward the same daily limits."""
    parameters = {
        "student_id": wallet.student_id,
        "season_id": wallet.season_id,
        "log_ids": [upload.id for upload in uploads],
        "activity_dates": list({upload.activity_date for upload in uploads}),
        "type_codes": list({upload.type_code for upload in uploads}),
    }
    return db.session.scalars(SELECT_AFFECTED_LOGS, parameters).all()


def save_wallet_and_logs(wallet: Wallet, new_logs: Sequence[ActivityLog]) -> None:
    """Write instances that belong to no session in one statement, which is cheaper than a flush."""
    rows = [{name: vars(log).get(name) for name in LOG_COLUMN_NAMES} for log in new_logs]
    parameters = {
        "logs_json": to_json(rows).decode(),
        "student": wallet.student_id,
        "season": wallet.season_id,
        "club_coins": wallet.club_coins,
        "accepted_log_count": wallet.accepted_log_count,
        "revision": wallet.revision,
    }
    db.session.connection().execute(INSERT_LOGS_AND_UPDATE_WALLET, parameters)
