from datetime import timedelta
from functools import partial

import pytest

from dev.order_factories import create_order_with_status
from raftan.gateways.errors import GatewayTimeoutError
from raftan.models.orders import OrderStatus
from raftan.orders.tasks import poll_shipments
from tests.support.database import reload_row
from tests.support.orders import SHIPMENT_BODY, list_label_counts


@pytest.fixture
def order():
    return create_order_with_status("paid")


@pytest.fixture
def ship(post_as, order):
    return lambda **body: post_as(order.seller, order, "shipment", SHIPMENT_BODY | body)


@pytest.fixture
def issue_late_label(ship, gateways, monkeypatch):
    """Time out a request before the carrier acts on it. The returned function makes it act."""
    create_label = gateways.carrier.create_shipment
    requests = []

    def defer_request(*args, **kwargs):
        requests.append(partial(create_label, *args, **kwargs))
        raise GatewayTimeoutError

    with monkeypatch.context() as patch:
        patch.setattr(gateways.carrier, "create_shipment", defer_request)
        ship()
    return requests[0]


def test_quotes_follow_the_parcel_count(create_client, order):
    response = create_client(order.seller.member).get(
        f"/orders/{order.id}/shipment-quotes?parcel_count=2"
    )

    assert [quote["price_kurus"] for quote in response.json] == [8990, 9790, 10_490]


def test_shipment_ships_the_order(ship):
    assert ship().json["status"] == "shipped"


def test_both_parties_see_the_tracking_number(ship, get_as, order):
    tracking_no = ship().json["shipment"]["tracking_no"]

    assert len(tracking_no) == 12
    assert get_as(order.buyer, order)["shipment"]["tracking_no"] == tracking_no


def test_buyer_cannot_ship(post_as, order):
    assert post_as(order.buyer, order, "shipment", SHIPMENT_BODY).status_code == 409


def test_unknown_carrier_is_refused(ship):
    assert ship(carrier_code="none").json["code"] == "unknown_carrier"


@pytest.mark.parametrize("parcel_count", [0, 21, 1.5, 10**30])
def test_parcel_count_is_bounded(ship, parcel_count):
    assert "parcel_count" in ship(parcel_count=parcel_count).json["field_errors"]


@pytest.mark.parametrize(
    ("operation", "fault", "code"),
    [
        ("get_quotes", "unavailable", "carrier_unavailable"),
        ("create_shipment", "unavailable", "carrier_unavailable"),
        ("create_shipment", "timeout", "carrier_unavailable"),
        ("create_shipment", "rejected", "carrier_rejected"),
    ],
)
def test_carrier_error_leaves_the_order_paid(
    ship, get_as, order, fake_store, operation, fault, code
):
    fake_store.schedule_fault(operation, fault)

    assert ship().json["code"] == code
    detail = get_as(order.seller, order)
    assert (detail["status"], detail["shipment"]) == ("paid", None)


@pytest.mark.parametrize("fault", ["rejected", "unavailable", "timeout"])
def test_retry_after_a_carrier_error_ends_with_one_label(ship, fake_store, fault):
    fake_store.schedule_fault("create_shipment", fault)
    ship()

    assert ship().json["status"] == "shipped"
    assert list_label_counts(fake_store) == [1]


@pytest.mark.parametrize(
    ("fault", "carrier_name"), [("timeout", "Turna Kargo"), ("rejected", "Poyraz Ekspres")]
)
def test_retry_with_another_carrier_names_the_one_that_issued_the_label(
    ship, fake_store, fault, carrier_name
):
    fake_store.schedule_fault("create_shipment", fault)
    ship(carrier_code="turna")

    assert ship(carrier_code="poyraz").json["shipment"]["carrier_name"] == carrier_name


def test_retry_buys_no_label_while_the_carrier_may_still_act(ship, issue_late_label, fake_store):
    ship()

    issue_late_label()

    assert list_label_counts(fake_store) == [1]


@pytest.mark.usefixtures("issue_late_label")
def test_retry_buys_the_label_two_minutes_after_a_lost_request(ship, time_machine):
    time_machine.shift(timedelta(minutes=2))

    assert ship().json["status"] == "shipped"


def test_polling_voids_a_label_that_appears_after_the_cancellation(
    issue_late_label, post_as, order, fake_store
):
    post_as(order.seller, order, "cancel")
    poll_shipments()
    issue_late_label()

    poll_shipments()

    assert [label["status"] for label in fake_store.list_documents("shipments")] == ["cancelled"]


def test_polling_recovers_the_label_of_a_timed_out_request(ship, order, fake_store):
    fake_store.schedule_fault("create_shipment", "timeout")
    ship()

    poll_shipments()

    assert reload_row(order).status is OrderStatus.SHIPPED


def test_polling_voids_the_unseen_label_of_a_cancelled_order(ship, post_as, order, fake_store):
    fake_store.schedule_fault("create_shipment", "timeout")
    ship()
    post_as(order.seller, order, "cancel")

    poll_shipments()

    assert [label["status"] for label in fake_store.list_documents("shipments")] == ["cancelled"]


def test_cancellation_during_the_carrier_call_wins(
    ship, create_client, order, gateways, monkeypatch
):
    client = create_client(order.seller.member)
    create_label = gateways.carrier.create_shipment

    def cancel_then_create_label(*args, **kwargs):
        client.post(f"/orders/{order.id}/cancel")
        return create_label(*args, **kwargs)

    monkeypatch.setattr(gateways.carrier, "create_shipment", cancel_then_create_label)

    assert ship().json["details"] == {"status": "cancelled"}
