from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import AdminCaller
from qandil.seasons import service
from qandil.seasons.schemas import SeasonListSchema, SeasonSchema, StartSeasonSchema

blueprint = ApiBlueprint("seasons", __name__)


@blueprint.operation("GET", "/seasons")
def list_seasons(caller: AdminCaller, now: datetime) -> SeasonListSchema:
    return service.list_seasons(caller, now)


@blueprint.operation("POST", "/seasons", status=201)
def start_next_season(caller: AdminCaller, body: StartSeasonSchema, now: datetime) -> SeasonSchema:
    """Start the next Ramadan. Refused with `season_not_final` until the results are final."""
    return SeasonSchema.model_validate(service.start_next_season(caller.institution_id, body, now))
