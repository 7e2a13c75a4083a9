from marshmallow import Schema, fields, validate

from raftan.catalog.products import MAX_PRODUCT_NAME_LENGTH
from raftan.catalog.schemas import CatalogProductSchema
from raftan.models.catalog import VAT_PERCENTS, ProductCategory, ProductForm
from raftan.pagination import PageSchema
from raftan.schema_fields import Text, create_enum_field
from raftan.staff.schemas import MAX_REASON_LENGTH, PharmacyReferenceSchema, ReviewedVersionSchema


class ProductReviewSchema(Schema):
    id = fields.UUID(required=True, attribute="product.id")
    version = fields.String(required=True)
    created_at = fields.DateTime(required=True, attribute="product.created_at")
    product = fields.Nested(CatalogProductSchema, required=True)
    creator = fields.Nested(PharmacyReferenceSchema, required=True, allow_none=True)
    offer_count = fields.Integer(required=True)


class ProductReviewPageSchema(PageSchema):
    items = fields.List(fields.Nested(ProductReviewSchema), required=True)


class ProductCorrectionSchema(ReviewedVersionSchema):
    name = Text(MAX_PRODUCT_NAME_LENGTH, required=True)
    category = create_enum_field(ProductCategory, required=True)
    form = create_enum_field(ProductForm, required=True, allow_none=True)
    vat_percent = fields.Integer(required=True, strict=True, validate=validate.OneOf(VAT_PERCENTS))


class ProductApprovalSchema(ReviewedVersionSchema):
    reason = Text(
        MAX_REASON_LENGTH,
        load_default=None,
        metadata={"description": "Required to lift a restriction."},
    )
