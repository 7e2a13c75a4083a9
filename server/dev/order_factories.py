"""Orders in any status, consistent with the fake provider and carrier. Each call commits."""

from datetime import timedelta
from typing import cast
from uuid import uuid4

from sqlalchemy import select

from dev.factories import OfferFactory, PharmacyFactory, StaffFactory
from dev.fake_carrier import CARRIERS, FakeCarrierGateway
from dev.fake_payment import FakePaymentGateway
from raftan.app_context import get_gateways, get_settings
from raftan.checkout.attempts import start_attempt
from raftan.checkout.payment_results import sync_attempt
from raftan.clock import get_current_time
from raftan.database import session
from raftan.gateways.carrier import CarrierStatus
from raftan.models.checkout import (
    CartLine,
    Checkout,
    PaymentAttempt,
)
from raftan.models.disputes import DisputeReason, DisputeResolution
from raftan.models.members import Member, Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderStatus
from raftan.offers.pricing import get_unit_price
from raftan.offers.stock import lock_offers
from raftan.orders.cancellation import cancel_order
from raftan.orders.confirmation import confirm_order
from raftan.orders.creation import create_order
from raftan.orders.disputes import report_problem, resolve_dispute
from raftan.orders.shipments import create_shipment
from raftan.orders.tracking import poll_shipment
from raftan.orders.transitions import lock_order

DEFAULT_QTY = 49
SHIPPING_KURUS = 6490

PREVIOUS_STATUSES = {
    OrderStatus.PAID: OrderStatus.AWAITING_PAYMENT,
    OrderStatus.CANCELLED: OrderStatus.PAID,
    OrderStatus.SHIPPED: OrderStatus.PAID,
    OrderStatus.DELIVERED: OrderStatus.SHIPPED,
    OrderStatus.CONFIRMED: OrderStatus.DELIVERED,
    OrderStatus.DISPUTED: OrderStatus.DELIVERED,
    OrderStatus.REFUNDED: OrderStatus.DISPUTED,
}


def create_order_with_status(
    status: OrderStatus | str,
    buyer: Pharmacy | None = None,
    offer: Offer | None = None,
    qty: int = DEFAULT_QTY,
    *,
    lines: list[tuple[Offer, int]] | None = None,
    staff: Member | None = None,
) -> Order:
    """By default 49 × ₺85,00 plus ₺64,90 of shipping. `lines` replaces `offer` and `qty`."""
    [order] = create_unpaid_orders(
        buyer or PharmacyFactory(), lines or [(offer or OfferFactory(), qty)]
    )
    return advance_order_to(order, OrderStatus(status), staff)


def create_unpaid_orders(
    buyer: Pharmacy, *lines_per_seller: list[tuple[Offer, int]]
) -> list[Order]:
    """Open one checkout with an order for each list of (offer, qty) pairs."""
    checkout = Checkout(
        id=uuid4(),
        buyer_pharmacy_id=buyer.id,
        idempotency_key=uuid4().hex,
        total_kurus=0,
        expires_at=get_current_time() + timedelta(minutes=get_settings().reservation_minutes),
    )
    session.add(checkout)
    all_lines = [line for lines in lines_per_seller for line in lines]
    lock_offers(offer.id for offer, _ in all_lines)
    session.add_all(
        CartLine(
            member_id=buyer.member_id,
            offer_id=offer.id,
            qty=qty,
            unit_price_snapshot_kurus=get_unit_price(offer, qty),
            qty_available_snapshot=offer.qty_available,
            checkout_id=checkout.id,
        )
        for offer, qty in all_lines
    )
    orders = [
        create_order(checkout, buyer, lines[0][0].seller, lines, SHIPPING_KURUS)
        for lines in lines_per_seller
    ]
    checkout.total_kurus = sum(order.total_kurus for order in orders)
    start_attempt(checkout, buyer, orders)
    return orders


def advance_order_to(order: Order, status: OrderStatus, staff: Member | None = None) -> Order:
    """Take `order` along PREVIOUS_STATUSES to `status`. `staff` decides a refund."""
    if order.status is status:
        return order
    advance_order_to(order, PREVIOUS_STATUSES[status], staff)
    match status:
        case OrderStatus.PAID:
            pay_checkout(order.checkout)
        case OrderStatus.CANCELLED:
            cancel_order(order.seller, order.id)
        case OrderStatus.SHIPPED:
            create_shipment(order.seller, order.id, carrier_code=CARRIERS[0][0], parcel_count=1)
        case OrderStatus.DELIVERED:
            set_carrier_status(order, CarrierStatus.DELIVERED)
        case OrderStatus.CONFIRMED:
            confirm_order(order.buyer, order.id)
        case OrderStatus.DISPUTED:
            report_problem(
                order.buyer, order.id, DisputeReason.DAMAGED, "Koli ezilmiş halde geldi."
            )
        case OrderStatus.REFUNDED:
            resolve_dispute(staff or StaffFactory(), order.id, DisputeResolution.REFUND)
    session.commit()
    return order


def pay_checkout(checkout: Checkout) -> None:
    attempt = session.scalars(select(PaymentAttempt).filter_by(checkout_id=checkout.id)).one()
    cast(FakePaymentGateway, get_gateways().payment).charge_card(attempt.id)
    sync_attempt(attempt)


def set_carrier_status(order: Order, status: CarrierStatus) -> None:
    """Change the status at the fake carrier, and poll it at once."""
    shipment = lock_order(order.id).shipment
    session.commit()
    if shipment is None:
        raise ValueError(f"order_id={order.id} has no shipment")
    cast(FakeCarrierGateway, get_gateways().carrier).set_status(shipment.id, status)
    poll_shipment(shipment.id)
