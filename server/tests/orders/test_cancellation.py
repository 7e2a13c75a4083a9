from datetime import UTC, datetime

import pytest

from dev.factories import OfferFactory
from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.gateways.carrier import CarrierStatus
from raftan.models.offers import OfferStatus, PauseReason
from raftan.models.orders import Order, OrderActor
from raftan.orders.transitions import cancel_orders, lock_orders
from tests.support.database import reload_row
from tests.support.orders import list_refund_amounts

LAST_MINUTE_TO_SHIP = datetime(2027, 1, 14, 20, 59, tzinfo=UTC)
FIRST_MINUTE_OVERDUE = datetime(2027, 1, 14, 21, 0, tzinfo=UTC)


def test_seller_cancellation_refunds_goods_and_shipping():
    create_order_with_status("cancelled")

    assert list_refund_amounts() == [422_990]


def test_cancelling_a_paid_order_restocks_and_pauses_the_offer():
    offer = OfferFactory(qty_available=49)

    create_order_with_status("cancelled", offer=offer, qty=49)

    assert (reload_row(offer).qty_available, offer.status, offer.pause_reason) == (
        49,
        OfferStatus.PAUSED,
        PauseReason.ORDER_CANCELLED,
    )


def test_cancelling_an_unpaid_order_puts_a_sold_out_offer_back_on_sale():
    offer = OfferFactory(qty_available=49)
    order = create_order_with_status("awaiting_payment", offer=offer, qty=49)

    cancel_orders(lock_orders(Order.id == order.id), OrderActor.SYSTEM)
    session.commit()

    assert (reload_row(offer).qty_available, offer.status) == (49, OfferStatus.ACTIVE)


def test_seller_cannot_cancel_after_shipping(post_as):
    order = create_order_with_status("shipped")

    assert post_as(order.seller, order, "cancel").status_code == 409


def test_buyer_cannot_cancel_before_the_deadline(post_as, time_machine):
    order = create_order_with_status("paid")
    time_machine.move_to(LAST_MINUTE_TO_SHIP)

    assert post_as(order.buyer, order, "cancel").status_code == 409


@pytest.mark.parametrize("status", ["paid", "shipped"])
def test_buyer_cancels_an_overdue_order(post_as, time_machine, status):
    order = create_order_with_status(status)
    time_machine.move_to(FIRST_MINUTE_OVERDUE)

    detail = post_as(order.buyer, order, "cancel").json

    assert (detail["status"], detail["refund"]["amount_kurus"]) == ("cancelled", 422_990)


@pytest.fixture
def overdue_shipped_order(time_machine):
    order = create_order_with_status("shipped")
    time_machine.move_to(FIRST_MINUTE_OVERDUE)
    return order


def test_cancellation_voids_the_unscanned_label(post_as, overdue_shipped_order, gateways):
    order = overdue_shipped_order

    post_as(order.buyer, order, "cancel")

    assert gateways.carrier.get_status(order.shipment.id).status is CarrierStatus.CANCELLED


def test_scan_since_the_last_poll_prevents_cancellation(post_as, overdue_shipped_order, gateways):
    order = overdue_shipped_order
    gateways.carrier.set_status(order.shipment.id, CarrierStatus.IN_TRANSIT)

    response = post_as(order.buyer, order, "cancel")

    assert (response.json["code"], list_refund_amounts()) == ("already_with_carrier", [])


def test_scan_just_before_the_void_prevents_cancellation(
    post_as, overdue_shipped_order, gateways, monkeypatch
):
    order = overdue_shipped_order
    void_label = gateways.carrier.cancel_shipment

    def scan_then_void(shipment_id):
        gateways.carrier.set_status(shipment_id, CarrierStatus.IN_TRANSIT)
        void_label(shipment_id)

    monkeypatch.setattr(gateways.carrier, "cancel_shipment", scan_then_void)

    assert post_as(order.buyer, order, "cancel").json["code"] == "already_with_carrier"


def test_retry_after_a_void_timeout_refunds_once(post_as, overdue_shipped_order, fake_store):
    order = overdue_shipped_order
    fake_store.schedule_fault("cancel_shipment", "timeout")
    assert post_as(order.buyer, order, "cancel").status_code == 503

    post_as(order.buyer, order, "cancel")

    assert list_refund_amounts() == [422_990]
