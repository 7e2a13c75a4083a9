"""Business days in Europe/Istanbul. Half-day holiday eves count as business days."""

from datetime import date, datetime

import holidays

from raftan.clock import get_istanbul_date

PUBLIC_HOLIDAYS = holidays.country_holidays("TR")


def add_business_days(instant: datetime, day_count: int) -> date:
    """Return the `day_count`-th business day after the Istanbul date of `instant`."""
    return PUBLIC_HOLIDAYS.get_nth_working_day(get_istanbul_date(instant), day_count)
