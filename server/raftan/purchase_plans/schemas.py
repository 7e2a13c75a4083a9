from marshmallow import Schema, fields, validate

from raftan.checkout.cart_schemas import (
    MAX_AMOUNT_KURUS,
    MAX_REVIEWED_LINE_COUNT,
    create_positive_integer_field,
)
from raftan.offers.listing_terms import MAX_QTY
from raftan.purchase_plans.line_matching import MatchStatus
from raftan.purchase_plans.shopping_list import MAX_LINE_COUNT
from raftan.schema_fields import Text, create_enum_field
from raftan.summary_schemas import PharmacySummarySchema, ProductSummarySchema

MAX_SHELF_LIFE_MONTHS = 36
MAX_PASTED_TEXT_LENGTH = 20_000


class ShoppingListSettingsSchema(Schema):
    min_shelf_life_months = fields.Integer(
        strict=True, required=True, validate=validate.Range(0, MAX_SHELF_LIFE_MONTHS)
    )


class ShoppingListQuantitySchema(Schema):
    qty = create_positive_integer_field(MAX_QTY, required=True)


class NewShoppingListLineSchema(ShoppingListQuantitySchema):
    product_id = fields.UUID(required=True)


class ShoppingListAdditionSchema(Schema):
    lines = fields.List(
        fields.Nested(NewShoppingListLineSchema),
        required=True,
        validate=validate.Length(1, MAX_LINE_COUNT),
    )


class ShoppingListLineSchema(Schema):
    product = fields.Nested(ProductSummarySchema, required=True)
    qty = fields.Integer(required=True, metadata={"description": "The units still to be bought."})


class ShoppingListSchema(ShoppingListSettingsSchema):
    max_line_count = fields.Integer(required=True)
    lines = fields.List(fields.Nested(ShoppingListLineSchema), required=True)


class PastedTextSchema(Schema):
    text = Text(MAX_PASTED_TEXT_LENGTH, required=True)


class PastedLineMatchSchema(Schema):
    text = fields.String(required=True)
    description = fields.String(required=True, metadata={"description": "`text` without `qty`."})
    qty = fields.Integer(required=True)
    status = create_enum_field(MatchStatus, required=True)
    candidates = fields.List(fields.Nested(ProductSummarySchema), required=True)


class PlanLineSchema(Schema):
    offer_id = fields.UUID(required=True)
    product = fields.Nested(ProductSummarySchema, required=True)
    expiry_date = fields.Date(required=True)
    qty = fields.Integer(required=True)
    unit_price_kurus = fields.Integer(required=True)
    total_kurus = fields.Integer(required=True)
    is_kept = fields.Boolean(
        required=True, metadata={"description": "The line is in the cart already, and stays."}
    )


class PlanGroupSchema(Schema):
    seller = fields.Nested(PharmacySummarySchema, required=True)
    lines = fields.List(fields.Nested(PlanLineSchema), required=True)
    shipping_kurus = fields.Integer(required=True)
    total_kurus = fields.Integer(required=True)


class PlanQuantityDifferenceSchema(Schema):
    product = fields.Nested(ProductSummarySchema, required=True)
    listed_qty = fields.Integer(required=True)
    planned_qty = fields.Integer(required=True)
    short_dated_qty = fields.Integer(
        required=True, metadata={"description": "Stock below the list's minimum shelf life."}
    )


class ReplacedCartLineSchema(Schema):
    id = fields.UUID(required=True, attribute="line.id")
    product = fields.Nested(ProductSummarySchema, required=True, attribute="offer.product")
    seller_name = fields.String(required=True, attribute="offer.seller.name")
    qty = fields.Integer(required=True, attribute="line.qty")


class PurchasePlanSchema(Schema):
    groups = fields.List(fields.Nested(PlanGroupSchema), required=True)
    total_kurus = fields.Integer(required=True)
    saving_kurus = fields.Integer(
        required=True, metadata={"description": "Against each product's cheapest offer."}
    )
    is_lowest = fields.Boolean(
        required=True, metadata={"description": "True if it is proven that no plan is cheaper."}
    )
    shortages = fields.List(fields.Nested(PlanQuantityDifferenceSchema), required=True)
    surpluses = fields.List(fields.Nested(PlanQuantityDifferenceSchema), required=True)
    replaced_lines = fields.List(fields.Nested(ReplacedCartLineSchema), required=True)


class AcceptedPlanLineSchema(ShoppingListQuantitySchema):
    offer_id = fields.UUID(required=True)


class PlanAcceptanceSchema(Schema):
    lines = fields.List(
        fields.Nested(AcceptedPlanLineSchema),
        required=True,
        validate=validate.Length(1, MAX_REVIEWED_LINE_COUNT),
        metadata={"description": "The plan's lines, without those that have `is_kept`."},
    )
    replaced_line_ids = fields.List(
        fields.UUID(), load_default=list, validate=validate.Length(max=MAX_REVIEWED_LINE_COUNT)
    )
    total_kurus = create_positive_integer_field(MAX_AMOUNT_KURUS, required=True)
