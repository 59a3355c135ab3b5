from datetime import datetime

from flask import Response

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import Caller
from qandil.market.overview import market_rates_cache
from qandil.market.rules import get_closing_time
from qandil.market.schemas import MarketRatesSchema

blueprint = ApiBlueprint("market", __name__)


@blueprint.operation("GET", "/market/rates", response_schema=MarketRatesSchema)
def get_market_rates(caller: Caller, now: datetime) -> Response:
    """Each club's rate and 24 hours of ticks. After the caller's last day, the closing ones."""
    closing_time = get_closing_time(caller.season, caller.time_zone, now)
    return Response(market_rates_cache.get(closing_time, now), content_type="application/json")
