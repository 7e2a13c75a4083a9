"""The current time, and conversions between instants and Istanbul dates."""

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
