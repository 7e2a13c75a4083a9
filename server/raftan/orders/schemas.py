"""Responses about orders."""

from marshmallow import Schema, fields

from raftan.models.disputes import Dispute, DisputeReason, DisputeResolution
from raftan.models.orders import OrderActor, OrderStatus
from raftan.models.shipments import ShipmentStatus
from raftan.models.transfers import TransferStatus
from raftan.orders.disputes import calculate_claim_kurus
from raftan.orders.permissions import OrderAction, OrderSide
from raftan.orders.views import DeadlineKind
from raftan.pagination import PageSchema
from raftan.payments.holds import PayoutHoldReason
from raftan.schema_fields import create_enum_field
from raftan.summary_schemas import PharmacySummarySchema, ProductSummarySchema
from raftan.uploads.schemas import UploadSchema


class OrderLineSchema(Schema):
    id = fields.UUID(required=True)
    offer_id = fields.UUID(required=True)
    product = fields.Nested(ProductSummarySchema, required=True)
    product_name = fields.String(required=True)
    batch = fields.String(required=True)
    expiry_date = fields.Date(required=True)
    qty = fields.Integer(required=True)
    refunded_qty = fields.Integer(required=True)
    unit_price_kurus = fields.Integer(required=True)
    vat_percent = fields.Integer(required=True)
    total_kurus = fields.Integer(required=True)


class OrderEventSchema(Schema):
    status = create_enum_field(OrderStatus, required=True)
    actor = create_enum_field(OrderActor, required=True)
    created_at = fields.DateTime(required=True)


class OrderDeadlineSchema(Schema):
    kind = create_enum_field(DeadlineKind, required=True)
    due_at = fields.DateTime(required=True)


class ShipmentSchema(Schema):
    carrier_name = fields.String(required=True)
    tracking_no = fields.String(required=True, allow_none=True)
    parcel_count = fields.Integer(required=True)
    status = create_enum_field(ShipmentStatus, required=True)


class DisputeLineSchema(Schema):
    order_line_id = fields.UUID(required=True)
    qty = fields.Integer(required=True)


class DisputeSchema(Schema):
    id = fields.UUID(required=True)
    reason = create_enum_field(DisputeReason, required=True)
    note = fields.String(required=True)
    photos = fields.List(fields.Nested(UploadSchema), required=True)
    lines = fields.List(fields.Nested(DisputeLineSchema), required=True)
    claim_kurus = fields.Method(
        "get_claim_kurus",
        required=True,
        metadata={"type": "integer", "description": "The refund that accepting the claim causes."},
    )
    seller_answer = fields.String(required=True, allow_none=True)
    seller_answered_at = fields.DateTime(required=True, allow_none=True)
    resolution = create_enum_field(DisputeResolution, required=True, allow_none=True)
    resolution_note = fields.String(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)

    def get_claim_kurus(self, dispute: Dispute) -> int:
        return calculate_claim_kurus(dispute)


class RatingSchema(Schema):
    score = fields.Integer(required=True)
    comment = fields.String(required=True, allow_none=True)


class OrderTransferSchema(Schema):
    amount_kurus = fields.Integer(required=True)
    status = create_enum_field(TransferStatus, required=True)
    sent_at = fields.DateTime(required=True, allow_none=True)


class OrderPayoutSchema(OrderTransferSchema):
    scheduled_for = fields.Date(required=True)


class OrderSettlementSchema(Schema):
    commission_basis_points = fields.Integer(required=True)
    commission_kurus = fields.Integer(required=True)
    withholding_basis_points = fields.Integer(required=True)
    withholding_kurus = fields.Integer(required=True)
    payout_kurus = fields.Integer(required=True)
    payout = fields.Nested(OrderPayoutSchema, required=True, allow_none=True)


class OrderAddressSchema(Schema):
    name = fields.String(required=True)
    city = fields.String(required=True)
    district = fields.String(required=True)
    address = fields.String(required=True)


class InvoiceDetailsSchema(OrderAddressSchema):
    tax_no = fields.String(required=True)


class OrderSummarySchema(Schema):
    id = fields.UUID(required=True)
    number = fields.Integer(required=True)
    status = create_enum_field(OrderStatus, required=True)
    side = create_enum_field(OrderSide, required=True)
    counterparty = fields.Nested(PharmacySummarySchema, required=True)
    lines = fields.List(fields.Nested(OrderLineSchema), required=True)
    goods_total_kurus = fields.Integer(required=True)
    total_kurus = fields.Integer(required=True)
    deadline = fields.Nested(OrderDeadlineSchema, required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class OrderPageSchema(PageSchema):
    items = fields.List(fields.Nested(OrderSummarySchema), required=True)


class OrderSchema(OrderSummarySchema):
    """`label_url` and the fields after it are null for the buyer."""

    shipping_kurus = fields.Integer(required=True)
    refunded_goods_kurus = fields.Integer(required=True)
    buyer_address = fields.Nested(OrderAddressSchema, required=True)
    events = fields.List(fields.Nested(OrderEventSchema), required=True)
    allowed_actions = fields.List(create_enum_field(OrderAction), required=True)
    shipment = fields.Nested(ShipmentSchema, required=True, allow_none=True)
    dispute = fields.Nested(DisputeSchema, required=True, allow_none=True)
    refund = fields.Nested(OrderTransferSchema, required=True, allow_none=True)
    overpayment_refunds = fields.List(fields.Nested(OrderTransferSchema), required=True)
    rating = fields.Nested(RatingSchema, required=True, allow_none=True)
    label_url = fields.String(required=True, allow_none=True)
    settlement = fields.Nested(OrderSettlementSchema, required=True, allow_none=True)
    payout_hold_reason = create_enum_field(PayoutHoldReason, required=True, allow_none=True)
    buyer_invoice_details = fields.Nested(InvoiceDetailsSchema, required=True, allow_none=True)


class CarrierQuoteSchema(Schema):
    carrier_code = fields.String(required=True)
    carrier_name = fields.String(required=True)
    price_kurus = fields.Integer(required=True)
