from datetime import datetime
from uuid import UUID

from qandil.api.routing import ApiBlueprint
from qandil.auth.callers import AdminCaller
from qandil.prayer_settings import service
from qandil.prayer_settings.schemas import PrayerSettingsSchema, SchoolPrayerSettings

SETTINGS_RULE = "/schools/<uuid:school_id>/prayer-settings"

blueprint = ApiBlueprint("prayer_settings", __name__)


@blueprint.operation("GET", SETTINGS_RULE)
def get_prayer_settings(
    caller: AdminCaller, school_id: UUID, now: datetime
) -> SchoolPrayerSettings:
    return service.get_settings(school_id, caller, now)


@blueprint.operation("PUT", SETTINGS_RULE)
def set_prayer_settings(
    caller: AdminCaller, school_id: UUID, body: PrayerSettingsSchema
) -> PrayerSettingsSchema:
    service.set_settings(school_id, caller.institution_id, body)
    return body


@blueprint.operation("DELETE", SETTINGS_RULE)
def delete_prayer_settings(caller: AdminCaller, school_id: UUID) -> None:
    service.delete_settings(school_id, caller.institution_id)
