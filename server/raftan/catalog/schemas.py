from marshmallow import Schema, fields

from raftan.catalog.search import MAX_SEARCH_TEXT_LENGTH
from raftan.models.catalog import ProductReviewStatus
from raftan.schema_fields import Text, create_enum_field
from raftan.summary_schemas import ProductSummarySchema


class ProductSearchQuerySchema(Schema):
    q = Text(MAX_SEARCH_TEXT_LENGTH, required=True, metadata={"description": "A name or a GTIN."})


class CatalogProductSchema(ProductSummarySchema):
    vat_percent = fields.Integer(required=True)
    review_status = create_enum_field(ProductReviewStatus, required=True)


class CatalogProductListSchema(Schema):
    items = fields.List(fields.Nested(CatalogProductSchema), required=True)
