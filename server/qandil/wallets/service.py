from uuid import UUID

from sqlalchemy import bindparam, select, update

from qandil.database import db
from qandil.errors import NotFoundError
from qandil.models import Wallet

IS_REQUESTED_WALLET = (Wallet.student_id == bindparam("student")) & (
    Wallet.season_id == bindparam("season")
)
LOCK_WALLET = (
    select(Wallet)
    .from_statement(
        update(Wallet)
        .where(IS_REQUESTED_WALLET)
        .values(revision=Wallet.revision + 1)
        .returning(Wallet)
    )
    .execution_options(populate_existing=True)
)


def get_wallet(student_id: UUID, season_id: UUID) -> Wallet:
    """Return the wallet for reading. Use `lock_wallet` before any change."""
    wallet = db.session.get(Wallet, (student_id, season_id))
    if wallet is None:
        raise NotFoundError("Wallet of student", student_id)
    return wallet


def lock_wallet(student_id: UUID, season_id: UUID) -> Wallet:
    """Lock the wallet until the transaction ends, and increment its revision.

    Read the student's logs and exchanges in a later statement: only that statement's snapshot
    includes the writes of the previous lock holder.
    """
    db.session.flush()
    wallet: Wallet | None = db.session.scalar(
        LOCK_WALLET, {"student": student_id, "season": season_id}
    )
    if wallet is None:
        raise NotFoundError("Wallet of student", student_id)
    return wallet
