"""What a buyer does with an existing checkout: poll it, pay again, or abandon it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from raftan.app_context import get_settings
from raftan.checkout import errors
from raftan.checkout.attempts import start_attempt
from raftan.checkout.cancellation import cancel_unless_paid
from raftan.checkout.payment_results import UNRESOLVED_STATUSES, sync_attempts
from raftan.checkout.status import IS_OPEN, lock_checkouts
from raftan.clock import get_current_time
from raftan.database import get_one_or_404, session
from raftan.errors import ApiError
from raftan.models.checkout import Checkout, CheckoutStatus, PaymentAttempt, PaymentAttemptStatus
from raftan.models.members import Pharmacy
from raftan.models.orders import Order, OrderActor


@dataclass(frozen=True)
class CheckoutDetail:
    checkout: Checkout
    orders: Sequence[Order]
    # The latest attempt.
    attempt: PaymentAttempt | None


def poll_checkout(buyer: Pharmacy, checkout_id: UUID) -> CheckoutDetail:
    checkout = get_own_checkout(buyer, checkout_id)
    refresh_status(checkout, PaymentAttemptStatus.PENDING)
    return load_detail(checkout)


def retry_payment(buyer: Pharmacy, checkout_id: UUID) -> CheckoutDetail:
    """Start another attempt on the same reservation, unless the checkout is no longer open."""
    checkout = get_own_checkout(buyer, checkout_id)
    refresh_status(checkout, *UNRESOLVED_STATUSES)
    if not lock_checkouts(Checkout.id == checkout_id, IS_OPEN):
        session.refresh(checkout)
        return load_detail(checkout)

    attempt_count = session.scalars(
        select(func.count()).where(PaymentAttempt.checkout_id == checkout_id)
    ).one()
    if attempt_count >= get_settings().max_payment_attempt_count:
        raise ApiError(errors.TOO_MANY_PAYMENT_ATTEMPTS)
    orders = list_orders(checkout)
    return CheckoutDetail(checkout, orders, start_attempt(checkout, buyer, orders))


def abandon_checkout(buyer: Pharmacy, checkout_id: UUID) -> CheckoutDetail:
    checkout = get_own_checkout(buyer, checkout_id)
    cancel_unless_paid(checkout_id, OrderActor.BUYER)
    session.refresh(checkout)
    return load_detail(checkout)


def get_own_checkout(buyer: Pharmacy, checkout_id: UUID) -> Checkout:
    return get_one_or_404(select(Checkout).filter_by(id=checkout_id, buyer_pharmacy_id=buyer.id))


def refresh_status(checkout: Checkout, *attempt_statuses: PaymentAttemptStatus) -> None:
    """Bring an open checkout up to date without waiting for a callback or the expiry job."""
    if checkout.status is not CheckoutStatus.OPEN:
        return
    if checkout.expires_at <= get_current_time():
        cancel_unless_paid(checkout.id)
    else:
        sync_attempts(checkout.id, *attempt_statuses)


def load_detail(checkout: Checkout) -> CheckoutDetail:
    attempt = session.scalar(
        select(PaymentAttempt)
        .filter_by(checkout_id=checkout.id)
        .order_by(PaymentAttempt.sequence_number.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )
    if checkout.status is CheckoutStatus.OPEN:
        # Read after the attempt: a charge beside a stale open status would look like a refund.
        session.refresh(checkout)
    return CheckoutDetail(checkout, list_orders(checkout), attempt)


def list_orders(checkout: Checkout) -> Sequence[Order]:
    return session.scalars(
        select(Order)
        .filter_by(checkout_id=checkout.id)
        .order_by(Order.number)
        .options(joinedload(Order.seller, innerjoin=True))
    ).all()
