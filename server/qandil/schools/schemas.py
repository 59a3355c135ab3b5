from uuid import UUID

from qandil.api.fields import Name
from qandil.api.schemas import Schema
from qandil.prayer_settings.schemas import PrayerSettingsSchema


class SchoolInputSchema(Schema):
    name: Name


class SchoolSchema(Schema):
    id: UUID
    name: str
    student_count: int
    active_student_count: int
    prayer_settings: PrayerSettingsSchema | None
