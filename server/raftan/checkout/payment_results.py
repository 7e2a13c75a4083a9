"""Applies what the provider says about a payment attempt."""

import logging
from collections.abc import Mapping
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from raftan.app_context import get_gateways, get_settings
from raftan.checkout import errors
from raftan.checkout.status import mark_paid, publish_checkout_change
from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import NOT_FOUND, ApiError
from raftan.gateways.errors import GatewayError, GatewayRejectedError
from raftan.gateways.payment import Payment, ProviderStatus
from raftan.i18n import LocalizedText
from raftan.models.checkout import Checkout, CheckoutStatus, PaymentAttempt, PaymentAttemptStatus
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.notifications.outbox import NotificationType, notify_member
from raftan.payments.announcements import get_first_order_id
from raftan.payments.refunds import schedule_refund

logger = logging.getLogger(__name__)

# A refused attempt counts, because a card page may let the buyer try another card.
UNRESOLVED_STATUSES = (PaymentAttemptStatus.PENDING, PaymentAttemptStatus.FAILED)

# A row that is not locked would come from the snapshot taken before the wait for the other lock.
LOCK_ATTEMPT_AND_CHECKOUT = (
    select(PaymentAttempt, Checkout)
    .join(PaymentAttempt.checkout)
    .where(PaymentAttempt.id == bindparam("attempt_id"))
    .options(joinedload(Checkout.buyer, innerjoin=True))
    .with_for_update(of=[Checkout, PaymentAttempt], key_share=True)
    .execution_options(populate_existing=True)
)

SURPLUS_PAYMENT_REFUNDED = NotificationType(
    NotificationTopic.ORDERS,
    NotificationTarget.ORDER,
    LocalizedText(tr="Kartınıza iade yapılıyor", en="Your card is being refunded"),
    LocalizedText(
        tr="Kartınızdan çekilen {amount_kurus}, ödeme bekleyen bir siparişle eşleşmedi. "
        "Tamamını iade ediyoruz.",
        en="A charge of {amount_kurus} did not match an order that awaits payment. "
        "We are refunding all of it.",
    ),
)


def handle_callback(body: bytes, headers: Mapping[str, str]) -> None:
    """Take only the attempt id from a callback; status and amount come from `get_payment`.

    The error status of PROVIDER_UNAVAILABLE makes the provider repeat the callback.
    """
    provider = get_gateways().payment
    try:
        attempt_id = provider.parse_callback(body, headers)
    except GatewayRejectedError as error:
        raise ApiError(errors.INVALID_SIGNATURE) from error
    except GatewayError as error:
        raise ApiError(errors.PROVIDER_UNAVAILABLE) from error
    try:
        payment = provider.get_payment(attempt_id)
    except GatewayError as error:
        raise ApiError(errors.PROVIDER_UNAVAILABLE) from error
    apply_payment(attempt_id, payment)


def sync_attempts(checkout_id: UUID, *statuses: PaymentAttemptStatus) -> None:
    """Sync the checkout's attempts that have one of `statuses`, until the provider fails."""
    statement = (
        select(PaymentAttempt)
        .where(PaymentAttempt.checkout_id == checkout_id, PaymentAttempt.status.in_(statuses))
        .order_by(PaymentAttempt.sequence_number)
    )
    try:
        for attempt in session.scalars(statement).all():
            sync_attempt(attempt)
    except GatewayError as error:
        logger.warning("get_payment failed for checkout_id=%s: %r", checkout_id, error)


def sync_attempt(attempt: PaymentAttempt) -> None:
    """Ask the provider about `attempt`, and apply any change. The caller holds no row lock."""
    if attempt.status is PaymentAttemptStatus.SUCCEEDED:
        return
    # Returns the connection to the pool, which a slow provider would otherwise exhaust.
    session.commit()
    payment = get_gateways().payment.get_payment(attempt.id)
    if get_next_status(attempt, payment) is not attempt.status:
        apply_payment(attempt.id, payment)


def apply_payment(attempt_id: UUID, payment: Payment | None) -> None:
    """Apply the provider's answer and commit. Idempotent.

    The callback, the app's polling and the jobs all come here.
    """
    row = session.execute(LOCK_ATTEMPT_AND_CHECKOUT, {"attempt_id": attempt_id}).one_or_none()
    if row is None:
        raise ApiError(NOT_FOUND)
    attempt, checkout = row
    status = get_next_status(attempt, payment)
    if attempt.status not in (status, PaymentAttemptStatus.SUCCEEDED):
        attempt.status = status
        if payment and status is PaymentAttemptStatus.SUCCEEDED:
            apply_charge(checkout, attempt, payment)
        elif payment and status is PaymentAttemptStatus.FAILED:
            attempt.failure_reason = payment.failure_reason
            publish_checkout_change(checkout, "checkout")
    session.commit()


def get_next_status(attempt: PaymentAttempt, payment: Payment | None) -> PaymentAttemptStatus:
    provider_status = payment.status if payment else None
    if provider_status is ProviderStatus.SUCCEEDED:
        return PaymentAttemptStatus.SUCCEEDED
    check_period = timedelta(hours=get_settings().late_payment_check_hours)
    if get_current_time() >= attempt.created_at + check_period:
        return PaymentAttemptStatus.EXPIRED
    if provider_status is ProviderStatus.FAILED:
        return PaymentAttemptStatus.FAILED
    return attempt.status


def apply_charge(checkout: Checkout, attempt: PaymentAttempt, payment: Payment) -> None:
    """Pay the checkout, or refund a charge that is late, a second one, or of another amount."""
    attempt.payment_ref = payment.payment_ref
    attempt.charged_kurus = payment.amount_kurus
    attempt.failure_reason = None
    if checkout.status is CheckoutStatus.OPEN and payment.amount_kurus == checkout.total_kurus:
        mark_paid(checkout, payment.payment_ref)
        return

    schedule_refund(checkout.id, payment.payment_ref, None, payment.amount_kurus)
    notify_member(
        checkout.buyer.member,
        SURPLUS_PAYMENT_REFUNDED,
        get_first_order_id(checkout.id),
        amount_kurus=payment.amount_kurus,
    )
    publish_checkout_change(checkout, "checkout")
