"""Applies what the carrier reports to a shipment and its order."""

from uuid import UUID

from raftan.app_context import get_gateways
from raftan.database import session
from raftan.gateways.carrier import CarrierShipment
from raftan.models.disputes import Dispute, DisputeReason
from raftan.models.orders import REVERTED_STATUSES, Order, OrderActor, OrderStatus
from raftan.models.shipments import Shipment, ShipmentStatus
from raftan.orders.announcements import publish_order_change
from raftan.orders.disputes import open_dispute
from raftan.orders.transitions import lock_order, transition_order

# A shipment only moves to a higher rank, so a stale report of a slower worker changes nothing.
FINAL_RANK = 3
RANKS_BY_STATUS = {
    ShipmentStatus.REQUESTED: 0,
    ShipmentStatus.CREATED: 1,
    ShipmentStatus.IN_TRANSIT: 2,
    ShipmentStatus.DELIVERED: FINAL_RANK,
    ShipmentStatus.RETURNED: FINAL_RANK,
    ShipmentStatus.CANCELLED: FINAL_RANK,
}


def poll_shipment(shipment_id: UUID) -> None:
    """Fetch and apply the carrier's status, and void the label of a reverted order. Commits."""
    shipment = session.get_one(Shipment, shipment_id)
    carrier = get_gateways().carrier
    apply_carrier_report(shipment, carrier.get_status(shipment_id))
    if shipment.order.status in REVERTED_STATUSES and shipment.status is ShipmentStatus.CREATED:
        carrier.cancel_shipment(shipment_id)
        apply_carrier_report(shipment, carrier.get_status(shipment_id))


def apply_carrier_report(
    shipment: Shipment, report: CarrierShipment | None, voided_by: OrderActor = OrderActor.SYSTEM
) -> None:
    """Store `report` and advance the order, under the order's lock. Commits."""
    order = lock_order(shipment.order_id)
    status = ShipmentStatus(report.status) if report else shipment.status
    if report and RANKS_BY_STATUS[status] > RANKS_BY_STATUS[shipment.status]:
        shipment.status = status
        shipment.tracking_no = report.tracking_no
        shipment.label_url = report.label_url
        advance_order(order, status, voided_by)
        publish_order_change(order)
    shipment.is_polled = needs_polling(order, shipment)
    session.commit()


def advance_order(order: Order, shipment_status: ShipmentStatus, voided_by: OrderActor) -> None:
    """Change only a paid or shipped order: later statuses ignore the carrier."""
    if order.status is OrderStatus.PAID:
        transition_order(order, OrderStatus.SHIPPED, OrderActor.SELLER)
    if order.status is not OrderStatus.SHIPPED:
        return
    match shipment_status:
        case ShipmentStatus.IN_TRANSIT:
            order.auto_cancel_at = None
        case ShipmentStatus.DELIVERED:
            transition_order(order, OrderStatus.DELIVERED, OrderActor.SYSTEM)
        case ShipmentStatus.RETURNED:
            open_dispute(order, Dispute(reason=DisputeReason.RETURNED), OrderActor.SYSTEM)
        # auto_cancel_at is None after a scan, and goods that the carrier took are not restocked.
        case ShipmentStatus.CANCELLED if order.auto_cancel_at is None:
            open_dispute(order, Dispute(reason=DisputeReason.UNDELIVERED), OrderActor.SYSTEM)
        case ShipmentStatus.CANCELLED:
            transition_order(order, OrderStatus.CANCELLED, voided_by)


def needs_polling(order: Order, shipment: Shipment) -> bool:
    if order.status not in REVERTED_STATUSES:
        is_final = RANKS_BY_STATUS[shipment.status] == FINAL_RANK
        return not is_final and order.status is not OrderStatus.CONFIRMED
    if shipment.status is ShipmentStatus.REQUESTED:
        # The request may still produce a label to void.
        return shipment.is_leased or shipment.has_pending_request
    return shipment.status is ShipmentStatus.CREATED
