"""Istanbul calendar months. A month is represented by its first day."""

from datetime import date, datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from raftan.clock import add_months, get_start_of_day


def is_in_month(column: SQLColumnExpression[datetime | None], month: date) -> ColumnElement[bool]:
    return and_(column >= get_start_of_day(month), column < get_start_of_day(add_months(month, 1)))
