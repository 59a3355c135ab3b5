from uuid import UUID

from qandil.errors import NotFoundError
from qandil.models import PrayerSettings, School
from qandil.ownership import get_owned
from qandil.prayer_settings.schemas import PrayerSettingsSchema


def get_settings(school_id: UUID, institution_id: UUID) -> PrayerSettings:
    """Raises NotFoundError if the school has no settings."""
    settings = get_owned(School, school_id, institution_id).prayer_settings
    if settings is None:
        raise NotFoundError(PrayerSettings.__name__, school_id)
    return settings


def set_settings(school_id: UUID, institution_id: UUID, settings: PrayerSettingsSchema) -> None:
    # The lock keeps two concurrent first saves from both inserting a row.
    school = get_owned(School, school_id, institution_id, for_update=True)
    school.prayer_settings = PrayerSettings(**settings.model_dump(by_alias=False))


def delete_settings(school_id: UUID, institution_id: UUID) -> None:
    get_owned(School, school_id, institution_id, for_update=True).prayer_settings = None
