"""An institution's activity types, cached in each worker by `Institution.catalog_revision`."""

from collections.abc import Mapping
from functools import lru_cache
from uuid import UUID

from sqlalchemy import select, update

from qandil.activity_types.schemas import ActivityTypeSchema
from qandil.database import db
from qandil.models import ActivityType, Institution

Catalog = Mapping[str, ActivityTypeSchema]


@lru_cache(maxsize=2048)
def get_catalog(institution_id: UUID, catalog_revision: int) -> Catalog:
    """Return all types by code, in display order. `catalog_revision` is only a cache key."""
    activity_types = db.session.scalars(
        select(ActivityType)
        .where(ActivityType.institution_id == institution_id)
        .order_by(ActivityType.position)
        .execution_options(populate_existing=True)
    )
    return {item.code: ActivityTypeSchema.model_validate(item) for item in activity_types}


def invalidate_catalog(institution_id: UUID) -> None:
    """Call in each transaction that changes a type or a coin value. Locks the institution."""
    db.session.execute(
        update(Institution)
        .where(Institution.id == institution_id)
        .values(catalog_revision=Institution.catalog_revision + 1)
    )
