"""The current time, and conversions between instants and Istanbul dates."""

from calendar import monthrange
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

ISTANBUL = ZoneInfo("Europe/Istanbul")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_istanbul_date(instant: datetime) -> date:
    return instant.astimezone(ISTANBUL).date()


def get_current_date() -> date:
    return get_istanbul_date(get_current_time())


def get_start_of_day(istanbul_date: date) -> datetime:
    return datetime.combine(istanbul_date, time.min, ISTANBUL).astimezone(UTC)


def get_end_of_day(istanbul_date: date) -> datetime:
    return datetime.combine(istanbul_date, time(23, 59, 59), ISTANBUL).astimezone(UTC)


def add_months(day: date, month_count: int) -> date:
    """Return the same day of another month, clamped to the end of a shorter month."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, min(day.day, monthrange(year, month_index + 1)[1]))
