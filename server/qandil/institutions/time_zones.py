"""The time zones that the app offers. Hermes cannot list them on the phone."""

from datetime import datetime, timedelta
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from qandil.institutions.schemas import TimeZoneSchema


def read_tzdata_table(file_name: str) -> list[list[str]]:
    lines = files("tzdata.zoneinfo").joinpath(file_name).read_text(encoding="utf-8").splitlines()
    return [line.split("\t") for line in lines if not line.startswith("#")]


@cache
def get_countries_by_zone() -> dict[ZoneInfo, str]:
    """Return the English country name of each geographic zone. Legacy aliases are left out."""
    country_names = dict(read_tzdata_table("iso3166.tab"))
    return {
        ZoneInfo(zone_name): country_names[country_code]
        for country_code, _coordinates, zone_name, *_ in read_tzdata_table("zone.tab")
    }


def list_offered_time_zones(current_name: str, now: datetime) -> list[TimeZoneSchema]:
    """Return the geographic zones and `current_name`, in name order."""
    countries = get_countries_by_zone()
    return [
        TimeZoneSchema(
            name=zone.key,
            country=countries.get(zone),
            utc_offset_minutes=get_offset_minutes(zone, now),
        )
        for zone in sorted({*countries, ZoneInfo(current_name)}, key=lambda zone: zone.key)
    ]


def get_offset_minutes(zone: ZoneInfo, now: datetime) -> int:
    offset = now.astimezone(zone).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
