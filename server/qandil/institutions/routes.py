from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.api.schemas import ItemList
from qandil.auth.callers import AdminCaller
from qandil.institutions import service
from qandil.institutions.schemas import (
    InstitutionSchema,
    SeasonDatesSchema,
    TimeZoneInputSchema,
    TimeZoneSchema,
)
from qandil.institutions.time_zones import list_offered_time_zones

blueprint = ApiBlueprint("institutions", __name__)


@blueprint.operation("GET", "/institution")
def get_institution(caller: AdminCaller, now: datetime) -> InstitutionSchema:
    return service.describe_institution(caller.institution_id, now)


@blueprint.operation("PUT", "/institution/time-zone")
def change_time_zone(
    caller: AdminCaller, body: TimeZoneInputSchema, now: datetime
) -> InstitutionSchema:
    """Refused with 409 from the end of the last day until the next season is created."""
    service.change_time_zone(caller.institution_id, body.time_zone, now)
    return service.describe_institution(caller.institution_id, now)


@blueprint.operation("PUT", "/institution/season-dates")
def change_season_dates(
    caller: AdminCaller, body: SeasonDatesSchema, now: datetime
) -> InstitutionSchema:
    """Renumbers the days of the current season. Refused with 409 once its results are final."""
    service.change_season_dates(caller.institution_id, body, now)
    return service.describe_institution(caller.institution_id, now)


@blueprint.operation("GET", "/time-zones")
def list_time_zones(caller: AdminCaller, now: datetime) -> ItemList[TimeZoneSchema]:
    return ItemList[TimeZoneSchema](items=list_offered_time_zones(caller.time_zone, now))
