"""Opens the provider's hosted card page for a checkout."""

import logging
from collections.abc import Sequence

from sqlalchemy import update

from raftan.app_context import get_gateways
from raftan.database import session
from raftan.gateways.errors import GatewayError, GatewayRejectedError
from raftan.gateways.payment import Buyer, PaymentItem
from raftan.models.checkout import Checkout, PaymentAttempt, PaymentAttemptStatus
from raftan.models.members import Pharmacy
from raftan.models.orders import Order

logger = logging.getLogger(__name__)


def start_attempt(checkout: Checkout, buyer: Pharmacy, orders: Sequence[Order]) -> PaymentAttempt:
    """Commit a new attempt, which releases the caller's row locks, then call the provider.

    If the provider fails, the attempt is marked as failed and the reservation remains.
    """
    attempt = PaymentAttempt(checkout_id=checkout.id)
    session.add(attempt)
    session.commit()

    try:
        payment_session = get_gateways().payment.create_session(
            attempt.id,
            Buyer(buyer.id, buyer.name, buyer.member.email or "", buyer.member.language),
            [
                PaymentItem(order.id, order.seller_pharmacy_id, order.total_kurus)
                for order in orders
            ],
            checkout.expires_at,
        )
    except GatewayError as error:
        logger.warning("create_session failed for attempt_id=%s: %r", attempt.id, error)
        reason = str(error) if isinstance(error, GatewayRejectedError) else None
        session.execute(
            update(PaymentAttempt)
            .filter_by(id=attempt.id, status=PaymentAttemptStatus.PENDING)
            .values(status=PaymentAttemptStatus.FAILED, failure_reason=reason)
        )
    else:
        attempt.payment_ref = payment_session.payment_ref
        attempt.hosted_page_url = payment_session.hosted_page_url
    session.commit()
    return attempt
