import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from qandil.api.fields import DecimalString
from qandil.api.schemas import Schema
from qandil.wallets.schemas import WalletSchema


class StreakSchema(Schema):
    current: int
    best: int


class StudentScoreSchema(Schema):
    assessment_id: UUID
    title: str
    date: datetime.date
    score: Annotated[DecimalString, AfterValidator(lambda score: score.normalize())]
    max_score: int


class DashboardSchema(Schema):
    streak: StreakSchema
    total_activities: int
    wallet: WalletSchema
    scores: list[StudentScoreSchema] = Field(description="All of the season, latest first.")
