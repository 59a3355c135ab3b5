"""The time zones that the app offers. Hermes cannot list them on the phone."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from qandil.api.fields import list_time_zones
from qandil.institutions.schemas import TimeZoneSchema

# Other names, such as EST5EDT and Etc/GMT+3, are legacy aliases or have an inverted sign.
OFFERED_PREFIXES = (
    "Africa/",
    "America/",
    "Asia/",
    "Atlantic/",
    "Australia/",
    "Europe/",
    "Indian/",
    "Pacific/",
    "UTC",
)


def list_offered_time_zones(current_name: str, now: datetime) -> list[TimeZoneSchema]:
    """Return the geographic zones and `current_name`, in name order."""
    return [
        TimeZoneSchema(name=name, utc_offset_minutes=get_offset_minutes(name, now))
        for name in sorted(list_time_zones())
        if name.startswith(OFFERED_PREFIXES) or name == current_name
    ]


def get_offset_minutes(time_zone: str, now: datetime) -> int:
    offset = now.astimezone(ZoneInfo(time_zone)).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
