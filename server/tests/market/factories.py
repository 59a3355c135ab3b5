from datetime import UTC, datetime
from decimal import Decimal

from qandil.models import RateTick
from qandil.ramadan import get_end_time
from qandil.seasons.current import get_current_season
from tests.factories import save_row


def create_tick(rate, **fields):
    """A tick of club 1 at the current time."""
    defaults = {"club_id": 1, "at": datetime.now(UTC), "log_count": 0}
    return save_row(RateTick(rate=Decimal(rate), **defaults | fields))


def get_season_end(institution):
    return get_end_time(get_current_season(institution.id), institution.time_zone)
