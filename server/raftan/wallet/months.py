"""Istanbul calendar months. A month is represented by its first day."""

from datetime import date, datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from raftan.clock import get_start_of_day


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def is_in_month(column: SQLColumnExpression[datetime | None], month: date) -> ColumnElement[bool]:
    return and_(column >= get_start_of_day(month), column < get_start_of_day(add_months(month, 1)))
