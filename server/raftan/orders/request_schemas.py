"""Requests about orders."""

from typing import Any
from uuid import UUID

from marshmallow import Schema, ValidationError, fields, validate

from raftan.i18n import LocalizedText
from raftan.models.disputes import AUTOMATIC_REASONS, DisputeReason
from raftan.models.orders import OrderStatus
from raftan.orders.permissions import OrderSide
from raftan.pagination import PageQuerySchema
from raftan.schema_fields import Text, create_enum_field

MAX_PARCEL_COUNT = 20
MAX_PHOTO_COUNT = 5
MAX_LINE_COUNT = 1000
MAX_STATEMENT_LENGTH = 2000
MAX_COMMENT_LENGTH = 500

REPEATED_LINE = LocalizedText(tr="Her ürünü bir kez seçin.", en="Choose each product once.")


class OrderQuerySchema(PageQuerySchema):
    side = create_enum_field(OrderSide, load_default=OrderSide.BUYING)
    status = create_enum_field(OrderStatus, load_default=None)


class QuoteQuerySchema(Schema):
    parcel_count = fields.Integer(required=True, validate=validate.Range(1, MAX_PARCEL_COUNT))


class ShipmentRequestSchema(Schema):
    carrier_code = Text(100, required=True)
    parcel_count = fields.Integer(
        required=True, strict=True, validate=validate.Range(1, MAX_PARCEL_COUNT)
    )


class LineQuantitySchema(Schema):
    order_line_id = fields.UUID(required=True)
    qty = fields.Integer(required=True, strict=True, validate=validate.Range(min=1))


class LineQuantities(fields.List[Any]):
    """Loads a list of {order_line_id, qty} as a qty per order line id."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            fields.Nested(LineQuantitySchema),
            validate=validate.Length(max=MAX_LINE_COUNT),
            **kwargs,
        )

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> Any:
        lines: list[Any] = super()._deserialize(value, attr, data, **kwargs)
        quantities: dict[UUID, int] = {line["order_line_id"]: line["qty"] for line in lines}
        if len(quantities) < len(lines):
            raise ValidationError([REPEATED_LINE])
        return quantities


class DisputeRequestSchema(Schema):
    reason = create_enum_field(
        DisputeReason, required=True, validate=validate.NoneOf(AUTOMATIC_REASONS)
    )
    note = Text(MAX_STATEMENT_LENGTH, required=True)
    photo_ids = fields.List(fields.UUID(), validate=validate.Length(max=MAX_PHOTO_COUNT))
    quantities = LineQuantities(data_key="lines")


class DisputeAnswerSchema(Schema):
    answer = Text(MAX_STATEMENT_LENGTH, required=True)


class RatingRequestSchema(Schema):
    score = fields.Integer(required=True, strict=True, validate=validate.Range(1, 5))
    comment = Text(MAX_COMMENT_LENGTH, allow_blank=True)
