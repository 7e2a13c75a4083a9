"""Keyset pagination: a page starts after the sort key of the previous page's last row."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import Schema, fields, validate
from sqlalchemy import Select, SQLColumnExpression, String, cast, literal, tuple_

from raftan.app_context import get_settings
from raftan.database import session
from raftan.errors import VALIDATION_FAILED, ApiError
from raftan.schema_fields import Text

Item = TypeVar("Item")

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100


class PageQuerySchema(Schema):
    cursor = Text(1000, load_default=None)
    limit = fields.Integer(
        load_default=DEFAULT_PAGE_SIZE, validate=validate.Range(1, MAX_PAGE_SIZE)
    )


class PageSchema(Schema):
    """Subclasses add `items`."""

    next_cursor = fields.String(required=True, allow_none=True)


@dataclass
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def paginate(
    statement: Select[Item],
    sort_key: Sequence[SQLColumnExpression[Any]],
    cursor: str | None,
    limit: int,
    *,
    descending: bool = False,
) -> Page[Item]:
    """Return one page of `statement`. `sort_key` must be non-null and end in a unique column."""
    key = tuple_(*sort_key)
    # The salt binds a cursor to the column types, so a valid signature implies valid casts.
    salt = ",".join(type(column.type).__name__ for column in key.clauses)
    serializer = URLSafeSerializer(get_settings().secret_key.get_secret_value(), salt=salt)

    if cursor is not None:
        try:
            values = serializer.loads(cursor)
        except BadData as error:
            raise ApiError(VALIDATION_FAILED, field="cursor") from error
        last_key = tuple_(
            *(
                cast(literal(value, String), column.type)
                for column, value in zip(key.clauses, values, strict=True)
            )
        )
        statement = statement.where(key < last_key if descending else key > last_key)

    ordering = [column.desc() if descending else column.asc() for column in sort_key]
    rows = (
        session.execute(statement.add_columns(*sort_key).order_by(*ordering).limit(limit + 1))
        .unique()
        .all()
    )
    has_next_page = len(rows) > limit
    next_cursor = (
        serializer.dumps([str(value) for value in rows[limit - 1][1:]]) if has_next_page else None
    )
    return Page([row[0] for row in rows[:limit]], next_cursor)
