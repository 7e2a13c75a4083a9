from marshmallow import Schema, fields

from raftan.models.transfers import TransferStatus
from raftan.pagination import PageSchema
from raftan.payments.holds import PayoutHoldReason
from raftan.schema_fields import create_enum_field


class PayoutOrderSchema(Schema):
    id = fields.UUID(required=True)
    number = fields.Integer(required=True)
    buyer_name = fields.String(required=True, attribute="buyer.name")
    goods_total_kurus = fields.Integer(required=True)
    refunded_goods_kurus = fields.Integer(required=True)
    commission_basis_points = fields.Integer(required=True)
    commission_kurus = fields.Integer(required=True)
    withholding_basis_points = fields.Integer(required=True)
    withholding_kurus = fields.Integer(required=True)


class WalletPayoutSchema(Schema):
    id = fields.UUID(required=True)
    amount_kurus = fields.Integer(required=True)
    status = create_enum_field(TransferStatus, required=True)
    scheduled_for = fields.Date(required=True)
    sent_at = fields.DateTime(required=True, allow_none=True)
    order = fields.Nested(PayoutOrderSchema, required=True)


class WalletPayoutPageSchema(PageSchema):
    items = fields.List(fields.Nested(WalletPayoutSchema), required=True)


class MonthlyEarningsSchema(Schema):
    month = fields.Date(required=True)
    amount_kurus = fields.Integer(required=True)


class WalletSchema(Schema):
    held_kurus = fields.Integer(required=True)
    pending_kurus = fields.Integer(required=True)
    pending_date = fields.Date(
        required=True,
        allow_none=True,
        metadata={"description": "When the last scheduled payout is sent; null during a hold."},
    )
    delayed_kurus = fields.Integer(
        required=True, metadata={"description": "Failed payouts, which wait for staff."}
    )
    hold_reason = create_enum_field(PayoutHoldReason, required=True, allow_none=True)
    iban = fields.String(required=True)
    monthly_earnings = fields.List(fields.Nested(MonthlyEarningsSchema), required=True)
    payouts = fields.Nested(WalletPayoutPageSchema, required=True)


class VatTotalSchema(Schema):
    vat_percent = fields.Integer(required=True)
    net_kurus = fields.Integer(required=True)
    vat_kurus = fields.Integer(required=True)
    gross_kurus = fields.Integer(required=True)


class StatementSectionSchema(Schema):
    entry_count = fields.Integer(required=True)
    goods_kurus = fields.Integer(required=True)
    total_kurus = fields.Integer(required=True)
    vat_totals = fields.List(fields.Nested(VatTotalSchema), required=True)


class StatementSalesSchema(StatementSectionSchema):
    refunded_goods_kurus = fields.Integer(required=True)
    commission_kurus = fields.Integer(required=True)
    withholding_kurus = fields.Integer(required=True)


class StatementPurchasesSchema(StatementSectionSchema):
    shipping_kurus = fields.Integer(required=True)


class StatementRefundsSchema(StatementPurchasesSchema):
    overpayment_kurus = fields.Integer(required=True)


class StatementSchema(Schema):
    month = fields.Date(required=True)
    first_month = fields.Date(required=True)
    sales = fields.Nested(StatementSalesSchema, required=True)
    purchases = fields.Nested(StatementPurchasesSchema, required=True)
    refunds = fields.Nested(StatementRefundsSchema, required=True)
