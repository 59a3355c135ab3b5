from datetime import UTC, date, datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field

from qandil.api.fields import constrain_text
from qandil.api.schemas import Schema
from qandil.models import ActivityLog, RejectReason
from qandil.ramadan import SeasonDates, get_ramadan_day
from qandil.wallets.schemas import WalletSchema

MAX_BATCH_SIZE = 100

# Wider than any clock setting of a phone: a wrong clock rejects one log, not the whole batch.
ClientDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(9000, 1, 1))]
ClientTime = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]


class UndoRejectReason(StrEnum):
    COINS_EXCHANGED = auto()
    UNDO_EXPIRED = auto()


class LogUpload(Schema):
    id: UUID
    type_code: Annotated[str, constrain_text(64, min_length=0)]
    activity_date: ClientDate
    client_time: ClientTime = Field(description="Time of the tap, with the phone's UTC offset.")
    quantity: int | None = None
    note: Annotated[str, constrain_text(200, min_length=0)] | None = None
    deleted_at: ClientTime | None = Field(default=None, description="Time of the undo.")


class SyncLogsRequest(Schema):
    logs: list[LogUpload] = Field(max_length=MAX_BATCH_SIZE, fail_fast=True)


class LogStatus(Schema):
    id: UUID
    sync_state: Literal["synced", "rejected"]
    coins_awarded: int
    reject_reason: RejectReason | None
    deleted_at: datetime | None = None
    void_reason: str | None = None
    ramadan_day: int | None = Field(default=None, description="Null outside the month.")

    @classmethod
    def from_log(cls, log: ActivityLog, season: SeasonDates) -> Self:
        schema = cls.model_validate(log)
        schema.ramadan_day = get_ramadan_day(season, log.activity_date)
        return schema


class LogResult(LogStatus):
    undo_reject_reason: UndoRejectReason | None = None


class ActivityLogSchema(LogStatus):
    type_code: str
    activity_date: date
    client_time: datetime = Field(validation_alias="local_client_time")
    received_at: datetime
    quantity: int | None
    note: str | None


class SyncLogsResponse(Schema):
    logs: list[LogResult] = Field(description="In request order.")
    wallet: WalletSchema
