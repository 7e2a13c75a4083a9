"""The two ends of an open checkout: paid and cancelled. Callers hold its row lock and commit."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, bindparam, delete, select, update
from sqlalchemy.orm import joinedload

from raftan.database import session, with_row_lock
from raftan.models.checkout import CartLine, Checkout, CheckoutStatus
from raftan.models.members import Pharmacy
from raftan.models.orders import Order, OrderActor, OrderStatus
from raftan.orders.transitions import cancel_orders, lock_orders, transition_order
from raftan.realtime import get_member_room, publish_change

IS_OPEN = Checkout.status == CheckoutStatus.OPEN

LOCK_CHECKOUTS = with_row_lock(
    select(Checkout).order_by(Checkout.id).options(joinedload(Checkout.buyer, innerjoin=True))
)
DELETE_RESERVED_LINES = delete(CartLine).where(CartLine.checkout_id == bindparam("checkout_id"))

# Unpaid orders change only under their checkout's row lock, so the joined rows cannot be stale.
LOCK_UNPAID_ORDERS = with_row_lock(
    select(Order)
    .where(Order.checkout_id == bindparam("checkout_id"))
    .order_by(Order.id)
    .options(
        joinedload(Order.dispute),
        joinedload(Order.seller, innerjoin=True).joinedload(Pharmacy.member, innerjoin=True),
    )
    # The pending changes are to the checkout and its attempt, which this query does not read.
    .execution_options(autoflush=False)
)


def lock_checkouts(*conditions: ColumnElement[bool]) -> Sequence[Checkout]:
    return session.scalars(LOCK_CHECKOUTS.where(*conditions)).all()


def mark_paid(checkout: Checkout, payment_ref: str) -> None:
    checkout.status = CheckoutStatus.PAID
    parameters = {"checkout_id": checkout.id}
    session.connection().execute(DELETE_RESERVED_LINES, parameters)
    orders = session.scalars(LOCK_UNPAID_ORDERS, parameters).all()
    for order in orders:
        order.payment_ref = payment_ref
        transition_order(order, OrderStatus.PAID, OrderActor.SYSTEM)
    publish_checkout_change(checkout, "checkout", "cart")


def mark_cancelled(checkouts: Sequence[Checkout], actor: OrderActor) -> None:
    """Cancel the checkouts' orders, which restores the stock, and release their cart lines."""
    if not checkouts:
        return
    for checkout in checkouts:
        checkout.status = CheckoutStatus.CANCELLED
        publish_checkout_change(checkout, "checkout", "cart")
    checkout_ids = [checkout.id for checkout in checkouts]
    session.execute(
        update(CartLine).where(CartLine.checkout_id.in_(checkout_ids)).values(checkout_id=None)
    )
    cancel_orders(lock_orders(Order.checkout_id.in_(checkout_ids)), actor)


def publish_checkout_change(checkout: Checkout, *resources: str) -> None:
    for resource in resources:
        publish_change(get_member_room(checkout.buyer.member_id), resource, checkout.id)
