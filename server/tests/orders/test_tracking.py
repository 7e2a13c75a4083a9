import pytest

from dev.order_factories import create_order_with_status, set_carrier_status
from raftan.gateways.carrier import CarrierStatus
from raftan.models.orders import Order, OrderStatus
from raftan.models.shipments import Shipment, ShipmentStatus
from raftan.orders.tasks import poll_shipments
from raftan.orders.tracking import apply_carrier_report
from tests.support.database import list_rows, reload_row
from tests.support.orders import DISPUTE_BODY


@pytest.fixture
def order():
    return create_order_with_status("shipped")


def test_polling_delivers_the_order(order, gateways):
    gateways.carrier.set_status(order.shipment.id, CarrierStatus.DELIVERED)

    poll_shipments()

    assert reload_row(order).status is OrderStatus.DELIVERED


def test_failing_shipment_does_not_block_the_others(order, gateways, fake_store):
    for shipped_order in (order, create_order_with_status("shipped")):
        gateways.carrier.set_status(shipped_order.shipment.id, CarrierStatus.DELIVERED)
    fake_store.schedule_fault("get_status", "unavailable")

    poll_shipments()

    assert sorted(row.status for row in list_rows(Order)) == ["delivered", "shipped"]


def test_returned_parcel_opens_a_dispute(order):
    set_carrier_status(order, CarrierStatus.RETURNED)

    assert (order.status, order.dispute.reason) == ("disputed", "returned")


def test_shipment_cancelled_after_a_scan_is_disputed_and_not_restocked(order):
    set_carrier_status(order, CarrierStatus.IN_TRANSIT)

    set_carrier_status(order, CarrierStatus.CANCELLED)

    assert (order.status, order.restocked) == ("disputed", False)


@pytest.mark.parametrize("carrier_status", [CarrierStatus.DELIVERED, CarrierStatus.RETURNED])
@pytest.mark.parametrize(
    ("action_path", "body", "status"),
    [("dispute", DISPUTE_BODY, "disputed"), ("confirm", None, "confirmed")],
)
def test_late_carrier_event_does_not_change_the_order(
    post_as, order, action_path, body, status, carrier_status
):
    post_as(order.buyer, order, action_path, body)

    set_carrier_status(order, carrier_status)

    assert (order.status, order.auto_confirm_at) == (status, None)


def test_unscanned_label_of_a_refunded_order_is_voided(post_as, order, gateways):
    post_as(order.buyer, order, "dispute", DISPUTE_BODY)
    post_as(order.seller, order, "dispute/accept")

    poll_shipments()

    assert gateways.carrier.get_status(order.shipment.id).status is CarrierStatus.CANCELLED


def test_stale_report_is_ignored(order, gateways):
    stale_report = gateways.carrier.get_status(order.shipment.id)
    set_carrier_status(order, CarrierStatus.IN_TRANSIT)

    apply_carrier_report(order.shipment, stale_report)

    assert reload_row(order.shipment).status is ShipmentStatus.IN_TRANSIT


def test_delivered_shipment_is_no_longer_polled(order):
    set_carrier_status(order, CarrierStatus.DELIVERED)

    assert list_rows(Shipment, is_polled=True) == []
