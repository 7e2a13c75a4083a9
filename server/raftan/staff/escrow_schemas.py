"""Schemas of the two queues that move money: disputes and failed transfers."""

from marshmallow import Schema, fields

from raftan.models.disputes import DisputeReason
from raftan.models.shipments import ShipmentStatus
from raftan.orders.disputes import calculate_claim_kurus
from raftan.pagination import PageSchema
from raftan.schema_fields import create_enum_field
from raftan.staff.disputes import compute_dispute_version
from raftan.staff.schemas import PharmacyReferenceSchema, ReasonedDecisionSchema
from raftan.staff.transfers import TransferKind
from raftan.summary_schemas import ProductSummarySchema
from raftan.uploads.schemas import UploadSchema


class DisputedOrderLineSchema(Schema):
    id = fields.UUID(required=True)
    product = fields.Nested(ProductSummarySchema, required=True)
    product_name = fields.String(required=True)
    batch = fields.String(required=True)
    expiry_date = fields.Date(required=True)
    qty = fields.Integer(required=True)
    unit_price_kurus = fields.Integer(required=True)


class DisputedShipmentSchema(Schema):
    carrier_name = fields.String(required=True)
    tracking_no = fields.String(required=True, allow_none=True)
    status = create_enum_field(ShipmentStatus, required=True)


class DisputedOrderSchema(Schema):
    number = fields.Integer(required=True)
    buyer = fields.Nested(PharmacyReferenceSchema, required=True)
    seller = fields.Nested(PharmacyReferenceSchema, required=True)
    lines = fields.List(fields.Nested(DisputedOrderLineSchema), required=True)
    shipment = fields.Nested(DisputedShipmentSchema, required=True, allow_none=True)
    total_kurus = fields.Integer(required=True)
    payout_kurus = fields.Integer(required=True)


class ClaimedUnitsSchema(Schema):
    order_line_id = fields.UUID(required=True)
    qty = fields.Integer(required=True)


class DisputeReviewSchema(Schema):
    id = fields.UUID(required=True, attribute="order_id")
    version = fields.Function(compute_dispute_version, required=True, metadata={"type": "string"})
    reason = create_enum_field(DisputeReason, required=True)
    note = fields.String(required=True)
    photos = fields.List(fields.Nested(UploadSchema), required=True)
    lines = fields.List(fields.Nested(ClaimedUnitsSchema), required=True)
    claim_kurus = fields.Function(
        calculate_claim_kurus, required=True, metadata={"type": "integer"}
    )
    seller_answer = fields.String(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    order = fields.Nested(DisputedOrderSchema, required=True)


class DisputeReviewPageSchema(PageSchema):
    items = fields.List(fields.Nested(DisputeReviewSchema), required=True)


class DisputeReleaseSchema(ReasonedDecisionSchema):
    refunded_quantities = fields.Dict(
        keys=fields.UUID(),
        values=fields.Integer(strict=True),
        load_default=dict,
        metadata={"description": "For a partial refund: a unit count per order line id."},
    )


class FailedTransferSchema(Schema):
    id = fields.UUID(required=True, attribute="transfer.id")
    kind = create_enum_field(TransferKind, required=True)
    amount_kurus = fields.Integer(required=True, attribute="transfer.amount_kurus")
    attempt_count = fields.Integer(required=True, attribute="transfer.attempt_count")
    failure_reason = fields.String(
        required=True, allow_none=True, attribute="transfer.failure_reason"
    )
    created_at = fields.DateTime(required=True, attribute="transfer.created_at")
    order_number = fields.Integer(required=True, allow_none=True)
    recipient = fields.Nested(PharmacyReferenceSchema, required=True)


class FailedTransferPageSchema(PageSchema):
    items = fields.List(fields.Nested(FailedTransferSchema), required=True)
