from datetime import datetime

from qandil.api.routing import ApiBlueprint
from qandil.api.schemas import Page, PageQuery
from qandil.auth.callers import StudentCaller
from qandil.exchange import service
from qandil.exchange.rules import QUOTE_LIFETIME, Conversion
from qandil.exchange.schemas import (
    ExchangeRequestSchema,
    ExchangeResultSchema,
    ExchangeSchema,
    QuoteRequestSchema,
    QuoteSchema,
)

blueprint = ApiBlueprint("exchange", __name__)


@blueprint.operation("POST", "/exchange/quote")
def create_quote(caller: StudentCaller, body: QuoteRequestSchema, now: datetime) -> QuoteSchema:
    """Holds the own club's rate. Refusals: 422 `insufficient_balance`, 422 `exchange_closed`."""
    quote = service.create_quote(caller, body.club_coins_in, now)
    return QuoteSchema(
        quote_id=quote.id,
        club_id=quote.club_id,
        club_coins_in=quote.club_coins_in,
        rate=quote.rate,
        skill_coins_out=Conversion(quote.club_coins_in, quote.rate).skill_coins_out,
        expires_in_seconds=QUOTE_LIFETIME.seconds,
    )


@blueprint.operation("POST", "/exchange")
def confirm_quote(
    caller: StudentCaller, body: ExchangeRequestSchema, now: datetime
) -> ExchangeResultSchema:
    """Idempotent by `quoteId`. Refusals: 409 `quote_expired`, and those of a quote."""
    exchange, wallet = service.confirm_quote(caller, body.quote_id, now)
    return ExchangeResultSchema.model_validate({"exchange": exchange, "wallet": wallet})


@blueprint.operation("GET", "/exchanges")
def list_exchanges(caller: StudentCaller, query: PageQuery) -> Page[ExchangeSchema]:
    """The caller's exchanges in the current season, newest first."""
    return Page[ExchangeSchema].from_rows(service.list_exchanges(caller, query), query)
