"""Cancels open checkouts: by the buyer, at the deadline, and by staff."""

from uuid import UUID

from sqlalchemy import or_, select

from raftan.checkout.payment_results import UNRESOLVED_STATUSES, sync_attempts
from raftan.checkout.status import IS_OPEN, lock_checkouts, mark_cancelled
from raftan.database import session
from raftan.models.catalog import ProductReviewStatus
from raftan.models.checkout import Checkout
from raftan.models.members import Pharmacy
from raftan.models.orders import Order, OrderActor, OrderLine


def cancel_unless_paid(checkout_id: UUID, actor: OrderActor = OrderActor.SYSTEM) -> None:
    """Ask the provider first, in case a callback was lost; cancel also if it is unreachable."""
    sync_attempts(checkout_id, *UNRESOLVED_STATUSES)
    mark_cancelled(lock_checkouts(Checkout.id == checkout_id, IS_OPEN), actor)
    session.commit()


def cancel_pharmacy_checkouts(pharmacy: Pharmacy) -> None:
    """Cancel every open checkout in which `pharmacy` buys or sells. The caller commits.

    One payment covers all orders of a checkout, so those of other sellers are cancelled too.
    Call this before locking any order or offer.
    """
    has_order = select(Order.id).where(
        Order.checkout_id == Checkout.id,
        or_(Order.buyer_pharmacy_id == pharmacy.id, Order.seller_pharmacy_id == pharmacy.id),
    )
    mark_cancelled(lock_checkouts(IS_OPEN, has_order.exists()), OrderActor.STAFF)


def cancel_restricted_checkouts() -> None:
    """Like `cancel_pharmacy_checkouts`, for the open checkouts with a restricted product."""
    is_restricted = OrderLine.product.has(review_status=ProductReviewStatus.RESTRICTED)
    has_order = select(Order.id).where(
        Order.checkout_id == Checkout.id, Order.lines.any(is_restricted)
    )
    mark_cancelled(lock_checkouts(IS_OPEN, has_order.exists()), OrderActor.STAFF)
