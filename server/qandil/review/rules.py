from datetime import date

MAX_ON_TIME_DELAY_DAYS = 2


def count_late_days(activity_date: date, arrival_date: date) -> int | None:
    """Return the days from `activity_date` to `arrival_date`, or None if the log is on time."""
    delay_days = (arrival_date - activity_date).days
    return delay_days if delay_days > MAX_ON_TIME_DELAY_DAYS else None
