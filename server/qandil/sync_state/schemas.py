from datetime import datetime

from pydantic import Field

from qandil.activity_types.schemas import ActivityTypeSchema
from qandil.api.schemas import Schema
from qandil.dashboard.schemas import StudentScoreSchema
from qandil.logs.schemas import ActivityLogSchema
from qandil.prayer_settings.schemas import PrayerSettingsSchema
from qandil.profiles.schemas import ProfileSchema
from qandil.seasons.schemas import SeasonSchema
from qandil.wallets.schemas import WalletSchema


class SyncStateQuery(Schema):
    cursor: str = Field(default="", max_length=200, description="From the previous response.")


class ReferenceData(Schema):
    """The data that admins maintain and a student's phone reads."""

    profile: ProfileSchema
    season: SeasonSchema
    time_zone: str
    activity_types: list[ActivityTypeSchema] = Field(
        description="In display order; includes retired types."
    )
    prayer_settings: PrayerSettingsSchema | None
    scores: list[StudentScoreSchema]


class SyncState(Schema):
    server_time: datetime
    cursor: str
    is_complete: bool = Field(
        description="Whether `logs` holds the whole season: the cursor was missing or stale."
    )
    reference_data: ReferenceData | None = Field(description="Null if unchanged since the cursor.")
    wallet: WalletSchema
    logs: list[ActivityLogSchema] = Field(
        description="Logs changed since the cursor, including rejected, undone and voided ones."
    )
