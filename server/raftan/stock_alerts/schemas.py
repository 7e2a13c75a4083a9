from marshmallow import Schema, fields, validate

from raftan.offers.listing_terms import MAX_UNIT_PRICE_KURUS
from raftan.pagination import PageSchema
from raftan.summary_schemas import ProductSummarySchema

MAX_PRODUCTS_PER_REQUEST = 100


class FollowRequestSchema(Schema):
    product_ids = fields.List(
        fields.UUID(), required=True, validate=validate.Length(1, MAX_PRODUCTS_PER_REQUEST)
    )
    max_unit_price_kurus = fields.Integer(
        strict=True,
        allow_none=True,
        validate=validate.Range(1, MAX_UNIT_PRICE_KURUS),
        metadata={"description": "Null is any price. If omitted, existing alerts keep theirs."},
    )


class FollowedProductSchema(Schema):
    product_id = fields.UUID(required=True)
    max_unit_price_kurus = fields.Integer(required=True, allow_none=True)


class StockAlertSchema(Schema):
    id = fields.UUID(required=True)
    product = fields.Nested(ProductSummarySchema, required=True)
    max_unit_price_kurus = fields.Integer(required=True, allow_none=True)
    matching_offer_count = fields.Integer(required=True)
    lowest_unit_price_kurus = fields.Integer(
        required=True,
        allow_none=True,
        metadata={"description": "Among other pharmacies' offers, also above the maximum price."},
    )


class StockAlertPageSchema(PageSchema):
    items = fields.List(fields.Nested(StockAlertSchema), required=True)


class ProductDemandSchema(Schema):
    waiting_pharmacy_count = fields.Integer(required=True)
