"""Carrier quotes and the purchase of an order's one label."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from raftan.app_context import get_gateways
from raftan.clock import get_current_time
from raftan.database import get_one_or_404, session
from raftan.errors import ApiError, ErrorType
from raftan.gateways.carrier import Address, CarrierQuote, CarrierShipment
from raftan.gateways.errors import (
    MAX_REQUEST_DURATION,
    GatewayError,
    GatewayRejectedError,
    GatewayUnavailableError,
)
from raftan.i18n import LocalizedText
from raftan.models.members import Pharmacy
from raftan.models.orders import Order, OrderStatus
from raftan.models.shipments import Shipment
from raftan.orders.permissions import (
    OrderAction,
    build_party_condition,
    lock_order_for_action,
    require_action,
)
from raftan.orders.tracking import apply_carrier_report
from raftan.orders.transitions import ACTION_NOT_ALLOWED

logger = logging.getLogger(__name__)

# Must exceed the duration of two carrier calls. It expires only if the process dies.
LEASE_DURATION = timedelta(minutes=2)

CARRIER_UNAVAILABLE = ErrorType(
    503,
    "carrier_unavailable",
    LocalizedText(
        tr="Kargo firmasına ulaşılamadı. Lütfen yeniden deneyin.",
        en="The carrier could not be reached. Please try again.",
    ),
)
CARRIER_REJECTED = ErrorType(
    409,
    "carrier_rejected",
    LocalizedText(
        tr="Kargo firması isteği reddetti: {reason}", en="The carrier refused the request: {reason}"
    ),
)
UNKNOWN_CARRIER = ErrorType(
    422,
    "unknown_carrier",
    LocalizedText(
        tr="Bu kargo firması bu gönderiyi taşımıyor.",
        en="This carrier does not take this shipment.",
    ),
)
LABEL_IN_PROGRESS = ErrorType(
    409,
    "label_in_progress",
    LocalizedText(
        tr="Kargo etiketi hazırlanıyor. Biraz sonra yeniden deneyin.",
        en="The label is being created. Please try again shortly.",
    ),
)


@contextmanager
def translate_carrier_errors() -> Iterator[None]:
    try:
        yield
    except GatewayRejectedError as error:
        raise ApiError(CARRIER_REJECTED, reason=str(error)) from error
    except GatewayError as error:
        logger.warning("carrier call failed: %r", error)
        raise ApiError(CARRIER_UNAVAILABLE) from error


def list_quotes(seller: Pharmacy, order_id: UUID, parcel_count: int) -> list[CarrierQuote]:
    """Return each carrier's quote, cheapest first."""
    order = get_one_or_404(select(Order).where(Order.id == order_id, build_party_condition(seller)))
    require_action(order, seller, OrderAction.SHIP)
    # Returns the connection to the pool, which a slow carrier would otherwise exhaust.
    session.commit()
    with translate_carrier_errors():
        quotes = get_gateways().carrier.get_quotes(
            parcel_count, order.seller_address["city"], order.buyer_address["city"]
        )
    return sorted(quotes, key=lambda quote: quote.price_kurus)


def create_shipment(seller: Pharmacy, order_id: UUID, carrier_code: str, parcel_count: int) -> None:
    """Buy a label and ship the order. After an error the order stays paid, and a retry is safe."""
    quotes = list_quotes(seller, order_id, parcel_count)
    quote = next((quote for quote in quotes if quote.carrier_code == carrier_code), None)
    if quote is None:
        raise ApiError(UNKNOWN_CARRIER, field="carrier_code")

    order = lock_order_for_action(seller, order_id, OrderAction.SHIP)
    is_retry = order.shipment is not None
    if order.shipment is None:
        order.shipment = Shipment()
        store_quote(order.shipment, quote, parcel_count)
    shipment = order.shipment

    with hold_lease(shipment), translate_carrier_errors():
        report = fetch_earlier_label(shipment) if is_retry else None
        apply_carrier_report(shipment, report or buy_label(order, shipment, quote, parcel_count))
    if order.status is OrderStatus.CANCELLED:
        raise ApiError(ACTION_NOT_ALLOWED, details={"status": order.status})


@contextmanager
def hold_lease(shipment: Shipment) -> Iterator[None]:
    """Exclude other requests for the label. Commits, which releases the caller's order lock."""
    if shipment.is_leased:
        raise ApiError(LABEL_IN_PROGRESS)
    shipment.lease_expires_at = get_current_time() + LEASE_DURATION
    session.commit()
    try:
        yield
    finally:
        session.rollback()
        shipment.lease_expires_at = None
        session.commit()


def fetch_earlier_label(shipment: Shipment) -> CarrierShipment | None:
    """Return the label of a request that timed out, or None once no such label can appear."""
    had_pending_request = shipment.has_pending_request
    report = get_gateways().carrier.get_status(shipment.id)
    if report is None and had_pending_request:
        raise ApiError(LABEL_IN_PROGRESS)
    return report


def store_quote(shipment: Shipment, quote: CarrierQuote, parcel_count: int) -> None:
    shipment.carrier_code = quote.carrier_code
    shipment.carrier_name = quote.carrier_name
    shipment.quote_kurus = quote.price_kurus
    shipment.parcel_count = parcel_count


def buy_label(
    order: Order, shipment: Shipment, quote: CarrierQuote, parcel_count: int
) -> CarrierShipment:
    store_quote(shipment, quote, parcel_count)
    shipment.request_expires_at = get_current_time() + MAX_REQUEST_DURATION
    session.commit()
    try:
        return get_gateways().carrier.create_shipment(
            shipment.id,
            quote.carrier_code,
            parcel_count,
            sender=Address(**order.seller_address),
            recipient=Address(**order.buyer_address),
        )
    except (GatewayRejectedError, GatewayUnavailableError):
        shipment.request_expires_at = None
        session.commit()
        raise
