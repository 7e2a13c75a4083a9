from typing import Any

from marshmallow import Schema, fields, post_load, pre_dump
from marshmallow.validate import Length, OneOf, Range

from raftan.errors import ApiError
from raftan.i18n import get_request_language
from raftan.models.catalog import DEFAULT_VAT_PERCENT, VAT_PERCENTS, ProductCategory
from raftan.models.offers import OfferStatus
from raftan.offers.listing_schemas import ExpiryStepSchema, create_integer_field
from raftan.offers.listing_terms import MAX_STEP_COUNT, MAX_TIER_COUNT
from raftan.schema_fields import Text, create_enum_field
from raftan.stock_imports.columns import FIELD_NAMES
from raftan.stock_imports.planning import RowPlan, RowStatus
from raftan.stock_imports.pricing import ExpiryDiscounts, TierDiscount
from raftan.stock_imports.rows import MAX_CELL_LENGTH, MAX_ROW_COUNT, Cells, SourceRow
from raftan.stock_imports.tables import MAX_COLUMN_COUNT, MAX_SOURCE_ROW_COUNT

MAX_TIER_DISCOUNT_PERCENT = 90

ImportMappingSchema = Schema.from_dict(
    {name: fields.Integer(validate=Range(0, MAX_COLUMN_COUNT - 1)) for name in FIELD_NAMES},
    name="ImportMappingSchema",
)
ImportCellsSchema = Schema.from_dict(
    {name: Text(MAX_CELL_LENGTH, allow_blank=True, required=True) for name in FIELD_NAMES},
    name="ImportCellsSchema",
)


class ImportFileQuerySchema(ImportMappingSchema):  # type: ignore[misc,valid-type]
    """With any field's column index, the given indexes replace the recognized columns."""

    sheet_index = fields.Integer(load_default=0, validate=Range(min=0))


class ImportSourceRowSchema(Schema):
    """Send `shipped_qty` back as previewed, so that units shipped since are not offered again."""

    number = create_integer_field(validate=Range(1, MAX_SOURCE_ROW_COUNT))
    cells = fields.Nested(ImportCellsSchema, required=True)
    shipped_qty = create_integer_field(required=False, validate=Range(min=0))

    @post_load
    def build_row(self, data: dict[str, Any], **_: Any) -> SourceRow:
        return SourceRow(data["number"], Cells(**data["cells"]), data.get("shipped_qty"))


class BoundedRowList(fields.List[SourceRow]):
    """Refuses too many rows before it loads them, where a validator would run afterwards."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        if isinstance(value, list):
            self._validate(value)
        return super()._deserialize(value, *args, **kwargs)


class ImportSourceRowsSchema(Schema):
    rows = BoundedRowList(
        fields.Nested(ImportSourceRowSchema), required=True, validate=Length(1, MAX_ROW_COUNT)
    )


class ImportTierSchema(Schema):
    min_qty = create_integer_field()
    discount_percent = create_integer_field(validate=Range(0, MAX_TIER_DISCOUNT_PERCENT))

    @post_load
    def build_tier(self, data: dict[str, Any], **_: Any) -> TierDiscount:
        return TierDiscount(**data)


class ImportExpiryPricingSchema(Schema):
    steps = fields.List(
        fields.Nested(ExpiryStepSchema), required=True, validate=Length(1, MAX_STEP_COUNT)
    )
    min_price_percent = create_integer_field(validate=Range(1, 100))

    @post_load
    def build_discounts(self, data: dict[str, Any], **_: Any) -> ExpiryDiscounts:
        return ExpiryDiscounts(tuple(data["steps"]), data["min_price_percent"])


class ImportRequestSchema(ImportSourceRowsSchema):
    """`category` and `vat_percent` apply to products that the catalog lacks."""

    tiers = fields.List(
        fields.Nested(ImportTierSchema),
        required=True,
        validate=Length(1, MAX_TIER_COUNT),
        post_load=tuple,
    )
    expiry_pricing = fields.Nested(ImportExpiryPricingSchema, allow_none=True)
    category = create_enum_field(ProductCategory, load_default=ProductCategory.PERSONAL_CARE)
    vat_percent = create_integer_field(
        required=False, load_default=DEFAULT_VAT_PERCENT, validate=OneOf(VAT_PERCENTS)
    )


class ImportProblemSchema(Schema):
    """`readings` are the unambiguous spellings of an ambiguous cell."""

    field = fields.String(required=True, validate=OneOf(FIELD_NAMES))
    code = fields.String(required=True)
    message = fields.String(required=True)
    readings = fields.List(fields.String(), required=True)

    @pre_dump
    def describe_error(self, error: ApiError, **_: Any) -> dict[str, Any]:
        return {
            "field": error.field,
            "code": error.error_type.code,
            "message": error.format_message(get_request_language()),
            "readings": error.details.get("readings", []),
        }


class ImportStockSchema(Schema):
    """`qty_available` is the file's quantity less `reserved_qty`."""

    batch = fields.String(required=True)
    expiry_date = fields.Date(required=True)
    qty_available = create_integer_field()
    reserved_qty = create_integer_field()
    list_unit_price_kurus = create_integer_field()


class ImportExistingOfferSchema(Schema):
    status = create_enum_field(OfferStatus, required=True)
    qty_available = create_integer_field()
    list_unit_price_kurus = create_integer_field()


class ImportRowSchema(Schema):
    """`product_name` is the catalog's, and null for a new product."""

    number = create_integer_field()
    status = create_enum_field(RowStatus, required=True)
    cells = fields.Nested(ImportCellsSchema, required=True)
    shipped_qty = create_integer_field()
    gtin = fields.String(required=True, allow_none=True)
    product_name = fields.String(required=True, allow_none=True)
    stock = fields.Nested(ImportStockSchema, required=True, allow_none=True)
    existing_offer = fields.Nested(ImportExistingOfferSchema, required=True, allow_none=True)
    problems = fields.List(fields.Nested(ImportProblemSchema), required=True)

    @pre_dump
    def describe_plan(self, plan: RowPlan, **_: Any) -> dict[str, Any]:
        item = plan.parsed.item
        return {
            "number": plan.parsed.source.number,
            "status": plan.status,
            "cells": plan.parsed.source.cells,
            "shipped_qty": plan.shipped_qty,
            "gtin": plan.parsed.gtin,
            "product_name": plan.product and plan.product.name,
            "stock": item
            and {
                "batch": item.batch,
                "expiry_date": item.expiry_date,
                "qty_available": plan.qty_available,
                "reserved_qty": plan.reserved_qty,
                "list_unit_price_kurus": item.list_unit_price_kurus,
            },
            "existing_offer": plan.offer and plan.offer._mapping,
            "problems": plan.problems,
        }


class ImportRowsSchema(Schema):
    rows = fields.Nested(ImportRowSchema, many=True, required=True)


class ImportColumnSchema(Schema):
    title = fields.String(required=True)
    example = fields.String(required=True)


class ImportPreviewSchema(ImportRowsSchema):
    columns = fields.List(fields.Nested(ImportColumnSchema), required=True)
    mapping = fields.Nested(ImportMappingSchema, required=True)
    sheet_names = fields.List(fields.String(), required=True)
    sheet_index = create_integer_field()


class ImportResultSchema(Schema):
    new_count = create_integer_field()
    draft_count = create_integer_field()
    update_count = create_integer_field()
    review_count = create_integer_field()
    skipped_rows = fields.List(fields.Nested(ImportRowSchema), required=True)
