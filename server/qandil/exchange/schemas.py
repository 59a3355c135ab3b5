from datetime import datetime
from uuid import UUID

from pydantic import Field

from qandil.api.fields import DecimalString
from qandil.api.schemas import Schema
from qandil.exchange.rules import MIN_CLUB_COINS_IN
from qandil.models import ExchangeKind, ExchangeStatus
from qandil.wallets.schemas import WalletSchema


class QuoteRequestSchema(Schema):
    club_coins_in: int = Field(ge=MIN_CLUB_COINS_IN, le=1_000_000_000)


class ExchangeTermsSchema(Schema):
    club_id: int
    club_coins_in: int
    rate: DecimalString
    skill_coins_out: DecimalString


class QuoteSchema(ExchangeTermsSchema):
    quote_id: UUID
    expires_in_seconds: int


class ExchangeRequestSchema(Schema):
    quote_id: UUID


class ExchangeSchema(ExchangeTermsSchema):
    id: UUID
    kind: ExchangeKind
    status: ExchangeStatus
    at: datetime


class ExchangeResultSchema(Schema):
    exchange: ExchangeSchema
    wallet: WalletSchema
