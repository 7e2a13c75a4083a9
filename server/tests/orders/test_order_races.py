from datetime import timedelta
from functools import partial

import pytest

from dev.factories import StaffFactory
from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.errors import ApiError
from raftan.gateways.carrier import CarrierStatus
from raftan.models.disputes import Dispute, DisputeResolution
from raftan.models.members import Member
from raftan.models.orders import OrderEvent
from raftan.models.transfers import Payout, Refund
from raftan.orders.disputes import resolve_dispute
from raftan.orders.tasks import confirm_delivered_orders, poll_shipments
from tests.support.database import list_rows, reload_row, run_concurrently
from tests.support.orders import (
    DISPUTE_BODY,
    SHIPMENT_BODY,
    list_label_counts,
    list_payout_amounts,
    list_refund_amounts,
)


@pytest.fixture
def race(create_client):
    """Return a function that posts (pharmacy, action path, body) requests at the same time."""

    def post_concurrently(order, *requests):
        calls = [
            partial(create_client(pharmacy.member).post, f"/orders/{order.id}/{path}", json=body)
            for pharmacy, path, body in requests
        ]
        return sorted(response.status_code for response in run_concurrently(*calls))

    return post_concurrently


def decide_dispute(staff_id, order_id, resolution):
    try:
        resolve_dispute(session.get_one(Member, staff_id), order_id, resolution)
    except ApiError as error:
        return error.error_type.status
    session.commit()
    return 200


def test_confirm_races_dispute(race):
    order = create_order_with_status("delivered")

    statuses = race(order, (order.buyer, "confirm", None), (order.buyer, "dispute", DISPUTE_BODY))

    assert statuses == [200, 409]
    assert len(list_rows(Payout)) + len(list_rows(Dispute)) == 1


def test_two_workers_confirm_each_order_once(time_machine, caplog):
    for _ in range(3):
        create_order_with_status("delivered")
    time_machine.shift(timedelta(days=7))

    run_concurrently(confirm_delivered_orders, confirm_delivered_orders)

    assert list_payout_amounts() == [395_675] * 3
    assert "failed" not in caplog.text


def test_automatic_confirmation_races_dispute(create_client, time_machine):
    order = create_order_with_status("delivered")
    client = create_client(order.buyer.member)
    time_machine.shift(timedelta(days=7))

    run_concurrently(
        confirm_delivered_orders,
        partial(client.post, f"/orders/{order.id}/dispute", json=DISPUTE_BODY),
    )

    assert len(list_rows(Payout)) + len(list_rows(Dispute)) == 1


def test_seller_acceptance_races_staff_release(create_client):
    order = create_order_with_status("disputed")

    run_concurrently(
        partial(create_client(order.seller.member).post, f"/orders/{order.id}/dispute/accept"),
        partial(decide_dispute, StaffFactory().id, order.id, DisputeResolution.RELEASE),
    )

    assert len(list_rows(Payout)) + len(list_rows(Refund)) == 1


def test_concurrent_shipment_requests_buy_one_label(race, fake_store):
    order = create_order_with_status("paid")

    statuses = race(order, *[(order.seller, "shipment", SHIPMENT_BODY)] * 4)

    assert (statuses, list_label_counts(fake_store)) == ([200, 409, 409, 409], [1])


def test_both_parties_cancel_and_one_refund_follows(race, time_machine):
    order = create_order_with_status("paid")
    time_machine.shift(timedelta(days=5))

    statuses = race(order, (order.buyer, "cancel", None), (order.seller, "cancel", None))

    assert (statuses, list_refund_amounts()) == ([200, 409], [422_990])


def test_concurrent_ratings_count_once(race):
    order = create_order_with_status("confirmed")

    statuses = race(order, *[(order.buyer, "rating", {"score": 5})] * 2)

    assert (statuses, reload_row(order.seller).rating_count) == ([200, 409], 1)


def test_two_workers_record_one_delivery(gateways):
    order = create_order_with_status("shipped")
    gateways.carrier.set_status(order.shipment.id, CarrierStatus.DELIVERED)

    run_concurrently(poll_shipments, poll_shipments)

    assert [event.status for event in list_rows(OrderEvent)].count("delivered") == 1
