"""Sums of amounts in SQL."""

from sqlalchemy import BigInteger, ColumnElement, SQLColumnExpression, cast, func


def sum_kurus(
    amount: SQLColumnExpression[int], *conditions: ColumnElement[bool]
) -> ColumnElement[int]:
    """Sum the rows that meet `conditions`. A plain sum() is a Decimal, or NULL without rows."""
    return cast(func.coalesce(func.sum(amount).filter(*conditions), 0), BigInteger)
