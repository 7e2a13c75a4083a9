"""Response values that PostgreSQL serializes, for the most frequent reads."""

from typing import Any

from marshmallow import fields
from sqlalchemy import JSON, ColumnElement, func, literal_column

JsonObject = dict[str, Any]


def build_json_object(*columns: Any) -> ColumnElement[JsonObject]:
    """Return a JSON object that has each of `columns` under its name or label."""
    arguments: list[ColumnElement[Any]] = []
    for column in columns:
        arguments += [literal_column(f"'{column.key}'"), column]
    return func.json_build_object(*arguments, type_=JSON)


class SerializedNested(fields.Nested):
    """Passes the result of `build_json_object` through. Its schema only documents it."""

    def _serialize(self, value: Any, *_: Any, **__: Any) -> Any:  # type: ignore[override]
        return value
