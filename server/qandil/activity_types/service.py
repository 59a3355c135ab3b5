"""An admin's changes to activity types. Whatever affects coins takes effect the next day."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from qandil.activity_types.catalog import invalidate_catalog
from qandil.activity_types.schemas import ActivityTypeChangesSchema, NewActivityTypeSchema
from qandil.api.fields import MIN_DATE
from qandil.database import db
from qandil.errors import ConflictError, NotFoundError
from qandil.models import ActivityType, CoinValue

# Includes retired types, which every phone still downloads.
MAX_TYPE_COUNT = 50


def lock_activity_types(institution_id: UUID) -> Sequence[ActivityType]:
    """Return the types for a change, with other admins blocked until the transaction ends."""
    invalidate_catalog(institution_id)
    return db.session.scalars(select(ActivityType).filter_by(institution_id=institution_id)).all()


def create_activity_type(
    institution_id: UUID, fields: NewActivityTypeSchema, today: date
) -> ActivityType:
    existing_types = lock_activity_types(institution_id)
    if len(existing_types) >= MAX_TYPE_COUNT:
        message = f"An institution has at most {MAX_TYPE_COUNT} activity types."
        raise ConflictError("too_many_activity_types", message)
    validate_unique_label(fields.label, existing_types)
    tomorrow = today + timedelta(days=1)
    activity_type = ActivityType(
        institution_id=institution_id,
        code=f"custom_{uuid4().hex}",
        label=fields.label,
        position=len(existing_types),
        max_per_day=fields.max_per_day,
        is_custom=True,
        available_from=tomorrow,
        coin_values=[CoinValue(effective_from=MIN_DATE, coins=fields.coins)],
    )
    db.session.add(activity_type)
    db.session.flush()
    return activity_type


def update_activity_type(
    institution_id: UUID, code: str, changes: ActivityTypeChangesSchema, today: date
) -> ActivityType:
    other_types = {item.code: item for item in lock_activity_types(institution_id)}
    activity_type = other_types.pop(code, None)
    if activity_type is None:
        raise NotFoundError("ActivityType", code)
    if not activity_type.is_custom and (changes.label is not None or changes.is_retired):
        raise ConflictError("default_activity_type", f"Only the coins of {code} can change.")

    tomorrow = today + timedelta(days=1)
    if changes.label is not None:
        validate_unique_label(changes.label, other_types.values())
        activity_type.label = changes.label
    if changes.coins is not None:
        schedule_coin_value(activity_type, changes.coins, tomorrow)
    if changes.is_retired is not None:
        retired_from = activity_type.retired_from or tomorrow
        activity_type.retired_from = retired_from if changes.is_retired else None
    db.session.flush()
    return activity_type


def schedule_coin_value(activity_type: ActivityType, coins: int, effective_from: date) -> None:
    """Replace the values from `effective_from` on. Earlier ones stay, for logs that arrive late."""
    values = [value for value in activity_type.coin_values if value.effective_from < effective_from]
    if values[-1].coins != coins:
        values.append(CoinValue(effective_from=effective_from, coins=coins))
    activity_type.coin_values = values


def validate_unique_label(label: str, other_types: Iterable[ActivityType]) -> None:
    if any(other.label.casefold() == label.casefold() for other in other_types):
        message = "Another activity type of the institution has this label."
        raise ConflictError("activity_label_taken", message, {"label": message})
