from marshmallow import Schema, fields

from raftan.checkout.cart_schemas import MAX_AMOUNT_KURUS, create_positive_integer_field
from raftan.models.checkout import CheckoutStatus, PaymentAttemptStatus
from raftan.schema_fields import Text, create_enum_field
from raftan.summary_schemas import PharmacySummarySchema


class IdempotencyHeaderSchema(Schema):
    idempotency_key = Text(100, required=True, data_key="Idempotency-Key")


class NewCheckoutSchema(Schema):
    total_kurus = create_positive_integer_field(
        MAX_AMOUNT_KURUS, required=True, metadata={"description": "The total that the buyer saw."}
    )


class CheckoutOrderSchema(Schema):
    id = fields.UUID(required=True)
    number = fields.Integer(required=True)
    seller = fields.Nested(PharmacySummarySchema, required=True)
    goods_total_kurus = fields.Integer(required=True)
    shipping_kurus = fields.Integer(required=True)


class PaymentAttemptSchema(Schema):
    id = fields.UUID(required=True)
    status = create_enum_field(
        PaymentAttemptStatus,
        required=True,
        metadata={"description": "A succeeded attempt of an unpaid checkout is being refunded."},
    )
    hosted_page_url = fields.String(required=True, allow_none=True)
    failure_reason = fields.String(required=True, allow_none=True)


class CheckoutSchema(Schema):
    id = fields.UUID(required=True, attribute="checkout.id")
    status = create_enum_field(CheckoutStatus, required=True, attribute="checkout.status")
    total_kurus = fields.Integer(required=True, attribute="checkout.total_kurus")
    expires_at = fields.DateTime(required=True, attribute="checkout.expires_at")
    orders = fields.List(fields.Nested(CheckoutOrderSchema), required=True)
    attempt = fields.Nested(PaymentAttemptSchema, required=True)
