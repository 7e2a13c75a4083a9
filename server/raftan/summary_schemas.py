"""The public view of a product and of a pharmacy, which several features nest in responses."""

from marshmallow import Schema, fields

from raftan.models.catalog import ProductCategory, ProductForm
from raftan.schema_fields import create_enum_field


class ProductSummarySchema(Schema):
    id = fields.UUID(required=True)
    gtin = fields.String(required=True)
    name = fields.String(required=True)
    form = create_enum_field(ProductForm, required=True, allow_none=True)
    category = create_enum_field(ProductCategory, required=True)


class PharmacySummarySchema(Schema):
    id = fields.UUID(required=True)
    name = fields.String(required=True)
    city = fields.String(required=True)
    district = fields.String(required=True)
    rating_average = fields.Float(required=True, allow_none=True)
    rating_count = fields.Integer(required=True)
