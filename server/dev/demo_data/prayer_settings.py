from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import select

from qandil.database import db
from qandil.institutions.time_zones import get_offset_minutes
from qandil.models import Institution, School
from qandil.prayer_settings.schemas import PrayerAdjustmentsSchema, PrayerSettingsSchema
from qandil.prayer_settings.service import set_settings

SCHOOLS_WITHOUT_SETTINGS = ("Al-Noor Hifz College", "Al-Falah Secondary School")
MINUTES_PER_DEGREE = 4
MAX_LONGITUDE = 180


def seed_prayer_settings(now: datetime) -> None:
    statement = (
        select(School, Institution.time_zone)
        .join(Institution)
        .where(School.name.not_in(SCHOOLS_WITHOUT_SETTINGS))
    )
    for school, time_zone in db.session.execute(statement).all():
        set_settings(school.id, school.institution_id, build_settings(time_zone, now))


def build_settings(time_zone: str, now: datetime) -> PrayerSettingsSchema:
    """Place a school near the meridian of `time_zone`, which can be any zone."""
    meridian = get_offset_minutes(ZoneInfo(time_zone), now) / MINUTES_PER_DEGREE
    is_indonesian = time_zone == "Asia/Jakarta"
    return PrayerSettingsSchema(
        latitude=-5.43 if is_indonesian else 16.27,
        longitude=round(min(meridian + 0.26, MAX_LONGITUDE), 2),
        method="Singapore" if is_indonesian else "MuslimWorldLeague",
        asr_rule="standard",
        adjustments=PrayerAdjustmentsSchema(fajr=0, dhuhr=0, asr=0, maghrib=2, isha=0),
    )
