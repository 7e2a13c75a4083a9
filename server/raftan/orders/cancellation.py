"""Cancels a paid order whose goods the carrier has not taken."""

from contextlib import suppress
from uuid import UUID

from raftan.app_context import get_gateways
from raftan.database import session
from raftan.errors import ApiError, ErrorType
from raftan.gateways.carrier import CarrierStatus
from raftan.gateways.errors import GatewayRejectedError
from raftan.i18n import LocalizedText
from raftan.models.members import Pharmacy
from raftan.models.orders import Order, OrderActor, OrderStatus
from raftan.models.shipments import Shipment
from raftan.orders.permissions import OrderAction, get_actor, lock_order_for_action
from raftan.orders.shipments import translate_carrier_errors
from raftan.orders.tracking import apply_carrier_report
from raftan.orders.transitions import ACTION_NOT_ALLOWED, transition_order

ALREADY_WITH_CARRIER = ErrorType(
    409,
    "already_with_carrier",
    LocalizedText(
        tr="Kargo firması paketi teslim almış; sipariş artık iptal edilemez.",
        en="The carrier already has the parcel, so the order can no longer be cancelled.",
    ),
)


def cancel_order(pharmacy: Pharmacy, order_id: UUID) -> None:
    """Cancel as the seller of a paid order, or as the buyer of an overdue one."""
    order = lock_order_for_action(pharmacy, order_id, OrderAction.CANCEL)
    with translate_carrier_errors():
        cancel_unshipped_order(order, get_actor(order, pharmacy))
    if order.status in (OrderStatus.SHIPPED, OrderStatus.DELIVERED):
        raise ApiError(ALREADY_WITH_CARRIER)
    if order.status is not OrderStatus.CANCELLED:
        raise ApiError(ACTION_NOT_ALLOWED, details={"status": order.status})


def cancel_unshipped_order(order: Order, actor: OrderActor) -> None:
    """Cancel a locked order that is paid, or shipped with an unscanned label. Commits.

    An order whose label the carrier refuses to void follows the carrier's status instead.
    """
    if order.status is OrderStatus.SHIPPED and order.shipment is not None:
        session.commit()  # Releases the row lock before the carrier calls.
        void_label(order.shipment, actor)
    else:
        transition_order(order, OrderStatus.CANCELLED, actor)
        session.commit()


def void_label(shipment: Shipment, actor: OrderActor) -> None:
    carrier = get_gateways().carrier
    report = carrier.get_status(shipment.id)
    if report is not None and report.status is CarrierStatus.CREATED:
        # A rejection means that the carrier scanned the label after the query above.
        with suppress(GatewayRejectedError):
            carrier.cancel_shipment(shipment.id)
        report = carrier.get_status(shipment.id)
    apply_carrier_report(shipment, report, voided_by=actor)
