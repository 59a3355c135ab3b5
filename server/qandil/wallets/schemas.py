from uuid import UUID

from pydantic import Field

from qandil.api.fields import DecimalString
from qandil.api.schemas import Schema


class WalletSchema(Schema):
    season_id: UUID
    club_id: int
    club_coins: int
    skill_coins: DecimalString
    revision: int = Field(description="Within a season, the greater revision is the newer wallet.")
