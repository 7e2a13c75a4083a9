from typing import Any

from marshmallow import Schema, fields, validate

from raftan.checkout.availability import UnavailabilityReason
from raftan.offers.listing_terms import MAX_QTY
from raftan.offers.schemas import OfferTierSchema
from raftan.schema_fields import create_enum_field
from raftan.summary_schemas import PharmacySummarySchema, ProductSummarySchema

# The largest integers that an INTEGER column and a JavaScript number hold exactly.
MAX_STOCK = 2**31 - 1
MAX_AMOUNT_KURUS = 2**53 - 1
MAX_REVIEWED_LINE_COUNT = 2_000


def create_positive_integer_field(maximum: int, **kwargs: Any) -> fields.Integer:
    return fields.Integer(strict=True, validate=validate.Range(1, maximum), **kwargs)


class CartQuantitySchema(Schema):
    qty = create_positive_integer_field(MAX_QTY, required=True)


class NewCartLineSchema(CartQuantitySchema):
    offer_id = fields.UUID(required=True)
    unit_price_kurus = create_positive_integer_field(
        MAX_AMOUNT_KURUS, metadata={"description": "The price that the buyer saw."}
    )
    qty_available = create_positive_integer_field(
        MAX_STOCK, metadata={"description": "The stock that the buyer saw."}
    )


class AcceptedCartLineSchema(Schema):
    id = fields.UUID(required=True)
    unit_price_kurus = create_positive_integer_field(MAX_AMOUNT_KURUS, required=True)
    qty_available = create_positive_integer_field(MAX_STOCK, required=True)


class CartAcceptanceSchema(Schema):
    lines = fields.List(
        fields.Nested(AcceptedCartLineSchema),
        load_default=list,
        validate=validate.Length(max=MAX_REVIEWED_LINE_COUNT),
    )
    removed_line_ids = fields.List(
        fields.UUID(), load_default=list, validate=validate.Length(max=MAX_REVIEWED_LINE_COUNT)
    )


class SavedCartLineSchema(Schema):
    id = fields.UUID(required=True)
    offer_id = fields.UUID(required=True)
    qty = fields.Integer(required=True)
    unit_price_snapshot_kurus = fields.Integer(required=True)


class CartLineFiguresSchema(Schema):
    qty = fields.Integer(required=True)
    unit_price_kurus = fields.Integer(required=True)
    qty_available = fields.Integer(required=True)


class CartOfferSchema(Schema):
    id = fields.UUID(required=True)
    product = fields.Nested(ProductSummarySchema, required=True)
    expiry_date = fields.Date(required=True)
    list_unit_price_kurus = fields.Integer(required=True)
    tiers = fields.List(fields.Nested(OfferTierSchema), required=True)


class CartLineSchema(Schema):
    id = fields.UUID(required=True, attribute="line.id")
    offer = fields.Nested(CartOfferSchema, required=True)
    current = fields.Nested(CartLineFiguresSchema, required=True)
    previous = fields.Nested(
        CartLineFiguresSchema,
        required=True,
        allow_none=True,
        metadata={"description": "Set until the buyer accepts the figures in `current`."},
    )
    unavailability_reason = create_enum_field(UnavailabilityReason, required=True, allow_none=True)
    is_reserved = fields.Boolean(required=True)
    total_kurus = fields.Integer(required=True)


class CartGroupSchema(Schema):
    seller = fields.Nested(PharmacySummarySchema, required=True)
    lines = fields.List(fields.Nested(CartLineSchema), required=True)
    goods_total_kurus = fields.Integer(required=True)
    shipping_kurus = fields.Integer(required=True, allow_none=True)


class CheckoutSummarySchema(Schema):
    id = fields.UUID(required=True)
    total_kurus = fields.Integer(required=True)
    expires_at = fields.DateTime(required=True)


class CartSchema(Schema):
    groups = fields.List(fields.Nested(CartGroupSchema), required=True)
    goods_total_kurus = fields.Integer(required=True)
    shipping_kurus = fields.Integer(
        required=True,
        allow_none=True,
        metadata={"description": "Null, like `total_kurus`, while the carriers give no quote."},
    )
    total_kurus = fields.Integer(required=True, allow_none=True)
    open_checkout = fields.Nested(CheckoutSummarySchema, required=True, allow_none=True)
