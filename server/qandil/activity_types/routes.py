from datetime import datetime

from qandil.activity_types import service
from qandil.activity_types.catalog import get_catalog
from qandil.activity_types.schemas import (
    ActivityTypeChangesSchema,
    ActivityTypeSchema,
    NewActivityTypeSchema,
)
from qandil.api.routing import ApiBlueprint
from qandil.api.schemas import ItemList
from qandil.auth.callers import AdminCaller
from qandil.ramadan import get_local_date

blueprint = ApiBlueprint("activity_types", __name__)


@blueprint.operation("GET", "/activity-types")
def list_activity_types(caller: AdminCaller) -> ItemList[ActivityTypeSchema]:
    """Includes retired types."""
    catalog = get_catalog(caller.institution_id, caller.catalog_revision)
    return ItemList[ActivityTypeSchema](items=list(catalog.values()))


@blueprint.operation("POST", "/activity-types", status=201)
def create_activity_type(
    caller: AdminCaller, body: NewActivityTypeSchema, now: datetime
) -> ActivityTypeSchema:
    """The new type can be logged from tomorrow."""
    today = get_local_date(caller.time_zone, now)
    activity_type = service.create_activity_type(caller.institution_id, body, today)
    return ActivityTypeSchema.model_validate(activity_type)


@blueprint.operation("PATCH", "/activity-types/<type_code>")
def update_activity_type(
    caller: AdminCaller, type_code: str, body: ActivityTypeChangesSchema, now: datetime
) -> ActivityTypeSchema:
    """New coins and a retirement apply from tomorrow; a new label and a restoration at once."""
    today = get_local_date(caller.time_zone, now)
    activity_type = service.update_activity_type(caller.institution_id, type_code, body, today)
    return ActivityTypeSchema.model_validate(activity_type)
