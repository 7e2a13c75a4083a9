"""Which orders a pharmacy sees, and what it may do with each."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_

from raftan.clock import get_current_time
from raftan.errors import ApiError
from raftan.models.members import Pharmacy
from raftan.models.orders import Order, OrderActor, OrderStatus
from raftan.models.shipments import ShipmentStatus
from raftan.orders.transitions import ACTION_NOT_ALLOWED, is_transition_allowed, lock_order


class OrderSide(StrEnum):
    BUYING = "buying"
    SELLING = "selling"


class OrderAction(StrEnum):
    PAY = "pay"
    SHIP = "ship"
    CANCEL = "cancel"
    CONFIRM = "confirm"
    DISPUTE = "dispute"
    ANSWER_DISPUTE = "answer_dispute"
    ACCEPT_DISPUTE = "accept_dispute"
    RATE = "rate"


def build_side_condition(pharmacy: Pharmacy, side: OrderSide) -> ColumnElement[bool]:
    """A seller sees an order only once it is paid."""
    if side is OrderSide.BUYING:
        return Order.buyer_pharmacy_id == pharmacy.id
    return and_(Order.seller_pharmacy_id == pharmacy.id, Order.paid_at.is_not(None))


def build_party_condition(pharmacy: Pharmacy) -> ColumnElement[bool]:
    return or_(*(build_side_condition(pharmacy, side) for side in OrderSide))


def get_actor(order: Order, pharmacy: Pharmacy) -> OrderActor:
    return OrderActor.BUYER if order.buyer_pharmacy_id == pharmacy.id else OrderActor.SELLER


def is_awaiting_carrier_scan(order: Order) -> bool:
    """Return whether a paid order's goods are, as far as we know, still with the seller."""
    if order.status is OrderStatus.SHIPPED:
        return order.shipment is not None and order.shipment.status is ShipmentStatus.CREATED
    return order.status is OrderStatus.PAID


def is_shipping_overdue(order: Order) -> bool:
    return (
        is_awaiting_carrier_scan(order)
        and order.shipping_deadline_at is not None
        and order.shipping_deadline_at < get_current_time()
    )


def list_allowed_actions(order: Order, actor: OrderActor) -> list[OrderAction]:
    if actor is OrderActor.BUYER:
        conditions = {
            OrderAction.PAY: order.status is OrderStatus.AWAITING_PAYMENT,
            OrderAction.CONFIRM: is_transition_allowed(order, OrderStatus.CONFIRMED, actor),
            OrderAction.DISPUTE: is_transition_allowed(order, OrderStatus.DISPUTED, actor),
            OrderAction.CANCEL: is_shipping_overdue(order),
            OrderAction.RATE: order.status is OrderStatus.CONFIRMED and order.rating is None,
        }
    else:
        open_dispute = order.dispute if order.status is OrderStatus.DISPUTED else None
        conditions = {
            OrderAction.SHIP: is_transition_allowed(order, OrderStatus.SHIPPED, actor),
            OrderAction.CANCEL: is_transition_allowed(order, OrderStatus.CANCELLED, actor),
            OrderAction.ACCEPT_DISPUTE: open_dispute is not None,
            OrderAction.ANSWER_DISPUTE: open_dispute is not None
            and open_dispute.seller_answer is None,
        }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def require_action(order: Order, pharmacy: Pharmacy, action: OrderAction) -> None:
    if action not in list_allowed_actions(order, get_actor(order, pharmacy)):
        raise ApiError(ACTION_NOT_ALLOWED, details={"status": order.status})


def lock_order_for_action(pharmacy: Pharmacy, order_id: UUID, action: OrderAction) -> Order:
    order = lock_order(order_id, build_party_condition(pharmacy))
    require_action(order, pharmacy, action)
    return order
