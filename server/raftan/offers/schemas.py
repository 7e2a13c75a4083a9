from typing import Any

from marshmallow import Schema, ValidationError, fields, post_load, validate

from raftan.catalog.gtin import normalize_gtin
from raftan.catalog.search import MAX_SEARCH_TEXT_LENGTH
from raftan.json_columns import SerializedNested
from raftan.models.catalog import ProductCategory
from raftan.models.offers import OfferStatus
from raftan.offers.listing_terms import MAX_QTY
from raftan.offers.search import OfferSearch
from raftan.offers.search_queries import MAX_RESULT_COUNT, OfferSort
from raftan.pagination import PageQuerySchema, PageSchema
from raftan.schema_fields import Text, create_enum_field
from raftan.summary_schemas import PharmacySummarySchema, ProductSummarySchema


def validate_gtin(text: str) -> None:
    if normalize_gtin(text) is None:
        raise ValidationError("gtin must have 8, 12, 13 or 14 digits and a valid check digit")


class OfferSearchQuerySchema(PageQuerySchema):
    text = Text(
        MAX_SEARCH_TEXT_LENGTH,
        data_key="q",
        allow_blank=True,
        load_default=None,
        metadata={"description": "A product name or a GTIN."},
    )
    gtin = Text(
        32, load_default=None, validate=validate_gtin, metadata={"description": "Replaces q."}
    )
    city = Text(50, load_default=None)
    category = create_enum_field(ProductCategory, load_default=None)
    expiry_after = fields.Date(load_default=None)
    min_discount_percent = fields.Integer(load_default=None, validate=validate.Range(0, 100))
    sort = create_enum_field(OfferSort, load_default=OfferSort.RELEVANCE)

    @post_load
    def create_search(self, values: dict[str, Any], **_: Any) -> OfferSearch:
        return OfferSearch(**values)


class OfferStockSchema(Schema):
    id = fields.UUID(required=True)
    expiry_date = fields.Date(required=True)
    qty_available = fields.Integer(required=True)
    list_unit_price_kurus = fields.Integer(required=True)


class OfferSummarySchema(OfferStockSchema):
    product = fields.Nested(ProductSummarySchema, required=True)
    seller_pharmacy_id = fields.UUID(required=True)
    seller_city = fields.String(required=True)
    best_min_qty = fields.Integer(required=True)
    best_unit_price_kurus = fields.Integer(required=True)
    best_discount_tenths = fields.Integer(required=True)


class OfferSummaryPageSchema(PageSchema):
    items = SerializedNested(OfferSummarySchema, many=True, required=True)


class OfferSearchPageSchema(OfferSummaryPageSchema):
    result_count = fields.Integer(
        required=True,
        allow_none=True,
        metadata={"description": f"At most {MAX_RESULT_COUNT}; null after the first page."},
    )
    is_count_capped = fields.Boolean(required=True)
    is_corrected = fields.Boolean(
        required=True, metadata={"description": "The results are for a corrected spelling of q."}
    )


class OfferTierSchema(Schema):
    min_qty = fields.Integer(required=True)
    unit_price_kurus = fields.Integer(required=True)


class ComparedOfferSchema(OfferStockSchema):
    seller = fields.Nested(PharmacySummarySchema, required=True)
    tiers = fields.Nested(OfferTierSchema, many=True, required=True)


class OfferComparisonQuerySchema(PageQuerySchema):
    qty = fields.Integer(required=True, validate=validate.Range(1, MAX_QTY))


class ComparedOfferPageSchema(PageSchema):
    items = fields.Nested(ComparedOfferSchema, many=True, required=True)


class OfferSchema(ComparedOfferSchema):
    product = fields.Nested(ProductSummarySchema, required=True)
    batch = fields.String(required=True)
    status = create_enum_field(OfferStatus, required=True)


class OfferDetailSchema(Schema):
    offer = SerializedNested(OfferSchema, required=True)
    competing_offer_count = fields.Integer(required=True)


class SellerSchema(PharmacySummarySchema):
    verified_at = fields.AwareDateTime(required=True)


class SellerProfileSchema(Schema):
    pharmacy = fields.Nested(SellerSchema, required=True)
    offer_count = fields.Integer(required=True)


class SellerRatingSchema(Schema):
    """Names the buyer's city and not the buyer."""

    id = fields.UUID(required=True)
    score = fields.Integer(required=True)
    comment = fields.String(required=True, allow_none=True)
    buyer_city = fields.String(required=True, attribute="order.buyer_address.city")
    ordered_at = fields.AwareDateTime(required=True, attribute="order.created_at")


class SellerRatingPageSchema(PageSchema):
    items = fields.Nested(SellerRatingSchema, many=True, required=True)
