"""The order state machine. Every status change goes through `transition_order`."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from raftan.database import session, with_row_lock
from raftan.errors import NOT_FOUND, ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.models.orders import Order, OrderActor, OrderEvent, OrderStatus
from raftan.offers.stock import lock_offers
from raftan.orders.announcements import publish_order_change
from raftan.orders.effects import EFFECTS_BY_STATUS

BUYER, SELLER = OrderActor.BUYER, OrderActor.SELLER
STAFF, SYSTEM = OrderActor.STAFF, OrderActor.SYSTEM

# (current status, next status): the actors that may cause the transition
TRANSITIONS = {
    (OrderStatus.AWAITING_PAYMENT, OrderStatus.PAID): {SYSTEM},
    (OrderStatus.AWAITING_PAYMENT, OrderStatus.CANCELLED): {BUYER, STAFF, SYSTEM},
    (OrderStatus.PAID, OrderStatus.SHIPPED): {SELLER},
    (OrderStatus.PAID, OrderStatus.CANCELLED): {BUYER, SELLER, STAFF, SYSTEM},
    (OrderStatus.SHIPPED, OrderStatus.DELIVERED): {SYSTEM},
    (OrderStatus.SHIPPED, OrderStatus.CONFIRMED): {BUYER},
    (OrderStatus.SHIPPED, OrderStatus.DISPUTED): {BUYER, SYSTEM},
    # Only after the carrier has voided the label: see `cancellation.cancel_unshipped_order`.
    (OrderStatus.SHIPPED, OrderStatus.CANCELLED): {BUYER, STAFF, SYSTEM},
    (OrderStatus.DELIVERED, OrderStatus.CONFIRMED): {BUYER, SYSTEM},
    (OrderStatus.DELIVERED, OrderStatus.DISPUTED): {BUYER},
    (OrderStatus.DISPUTED, OrderStatus.CONFIRMED): {SELLER, STAFF},
    (OrderStatus.DISPUTED, OrderStatus.REFUNDED): {SELLER, STAFF},
}

ACTION_NOT_ALLOWED = ErrorType(
    409,
    "order_action_not_allowed",
    LocalizedText(
        tr="Siparişin şu anki durumunda bu işlem yapılamaz.",
        en="This cannot be done in the order's current state.",
    ),
)


def lock_orders(*conditions: ColumnElement[bool]) -> list[Order]:
    """Lock the matching orders in id order, and refresh the rows that their locks guard."""
    # A join would read related rows from the snapshot taken before the wait for the lock.
    statement = (
        select(Order)
        .where(*conditions)
        .order_by(Order.id)
        .options(
            selectinload(Order.lines), selectinload(Order.shipment), selectinload(Order.dispute)
        )
    )
    return list(session.scalars(with_row_lock(statement)))


def lock_order(order_id: UUID, *conditions: ColumnElement[bool]) -> Order:
    """Raise NOT_FOUND unless the order exists and matches `conditions`."""
    orders = lock_orders(Order.id == order_id, *conditions)
    if not orders:
        raise ApiError(NOT_FOUND)
    return orders[0]


def is_transition_allowed(order: Order, status: OrderStatus, actor: OrderActor) -> bool:
    return actor in TRANSITIONS.get((order.status, status), ())


def transition_order(order: Order, status: OrderStatus, actor: OrderActor) -> None:
    """Move `order` to `status`, with every effect. The caller holds the row lock and commits.

    Set `order.payment_ref` before the transition to PAID.
    """
    if not is_transition_allowed(order, status, actor):
        raise ApiError(ACTION_NOT_ALLOWED, details={"status": order.status})
    order.status = status
    # Appending to `order.events` would load the timeline first.
    session.add(OrderEvent(order_id=order.id, status=status, actor=actor))
    session.expire(order, ["events"])
    EFFECTS_BY_STATUS[status](order, actor)
    publish_order_change(order)


def cancel_orders(orders: Sequence[Order], actor: OrderActor) -> None:
    """Cancel locked orders that await payment or are paid. The caller commits.

    All their offers are locked in one statement first, which keeps the id order across orders.
    """
    lock_offers(line.offer_id for order in orders for line in order.lines)
    for order in orders:
        transition_order(order, OrderStatus.CANCELLED, actor)
