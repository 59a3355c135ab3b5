"""An institution's current season."""

from uuid import UUID

from sqlalchemy import select

from qandil.database import db
from qandil.models import Institution, Season


def get_current_season(institution_id: UUID) -> Season:
    return db.session.scalars(
        select(Season)
        .where(Season.institution_id == institution_id)
        .order_by(Season.hijri_year.desc())
        .limit(1)
    ).one()


def lock_institution(institution_id: UUID) -> Institution:
    """Serialize enrolment, settings and the start of a season, so that no student lacks a wallet.

    Lock order: institution, address, profile, wallet.
    """
    return db.session.get_one(
        Institution, institution_id, with_for_update={"key_share": True}, populate_existing=True
    )
