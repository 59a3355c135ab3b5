from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from qandil.auth.callers import AdminCaller
from qandil.institutions.time_zones import get_offset_minutes
from qandil.models import PrayerSettings, School
from qandil.ownership import get_owned
from qandil.prayer_settings.schemas import PrayerSettingsSchema, SchoolPrayerSettings
from qandil.ramadan import get_local_date


def get_settings(school_id: UUID, admin: AdminCaller, now: datetime) -> SchoolPrayerSettings:
    school = get_owned(School, school_id, admin.institution_id)
    return SchoolPrayerSettings.model_validate(
        {
            "school_name": school.name,
            "settings": school.prayer_settings,
            "season": admin.season,
            "time_zone": admin.time_zone,
            "today": get_local_date(admin.time_zone, now),
            "utc_offset_minutes": get_offset_minutes(ZoneInfo(admin.time_zone), now),
        }
    )


def set_settings(school_id: UUID, institution_id: UUID, settings: PrayerSettingsSchema) -> None:
    # The lock keeps two concurrent first saves from both inserting a row.
    school = get_owned(School, school_id, institution_id, for_update=True)
    school.prayer_settings = PrayerSettings(**settings.model_dump(by_alias=False))


def delete_settings(school_id: UUID, institution_id: UUID) -> None:
    get_owned(School, school_id, institution_id, for_update=True).prayer_settings = None
