from uuid import UUID

from sqlalchemy import bindparam, select

from qandil.database import db
from qandil.errors import NotFoundError
from qandil.models import Wallet

# The parameter names differ from the column names, which UPDATE reserves for its SET clause.
IS_REQUESTED_WALLET = (Wallet.student_id == bindparam("student")) & (
    Wallet.season_id == bindparam("season")
)
SELECT_WALLET = select(Wallet).where(IS_REQUESTED_WALLET)
LOCK_WALLET = SELECT_WALLET.with_for_update(key_share=True)


def get_wallet(student_id: UUID, season_id: UUID, *, for_update: bool = False) -> Wallet:
    """Return a copy that belongs to no session. Changes to it are not saved; see `lock_wallet`."""
    db.session.flush()
    statement = LOCK_WALLET if for_update else SELECT_WALLET
    parameters = {"student": student_id, "season": season_id}
    row = db.session.connection().execute(statement, parameters).mappings().first()
    if row is None:
        raise NotFoundError("Wallet of student", student_id)
    return Wallet(**row)


def lock_wallet(student_id: UUID, season_id: UUID) -> Wallet:
    """Load the wallet into the session, lock it for the transaction, and increment its revision.

    Read the student's logs and exchanges in a later statement: only that statement's snapshot
    includes the writes of the previous lock holder.
    """
    wallet = db.session.scalar(
        LOCK_WALLET,
        {"student": student_id, "season": season_id},
        execution_options={"populate_existing": True},
    )
    if wallet is None:
        raise NotFoundError("Wallet of student", student_id)
    wallet.revision += 1
    return wallet
