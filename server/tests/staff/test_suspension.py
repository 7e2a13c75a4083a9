from datetime import timedelta
from functools import partial

import pytest
import time_machine

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status, set_carrier_status
from raftan.clock import get_current_time
from raftan.gateways.carrier import CarrierStatus
from raftan.models.offers import OfferStatus, PauseReason
from raftan.models.transfers import Payout, Refund
from raftan.payments.reconciliation import list_violations
from raftan.payments.tasks import send_due_payouts
from raftan.staff.tasks import cancel_orders_of_suspended_members
from tests.support.database import list_rows, reload_row
from tests.support.staff import create_applicant, race_requests


def suspend(client, pharmacy):
    return client.post(f"/staff/members/{pharmacy.member_id}/suspend", json={"reason": "İnceleme."})


def reinstate(client, pharmacy):
    return client.post(f"/staff/members/{pharmacy.member_id}/reinstate", json={"reason": "Bitti."})


def send_payouts_after_their_date():
    with time_machine.travel(get_current_time() + timedelta(days=14)):
        send_due_payouts()


def test_suspended_member_reads_the_reason(staff_client, create_client):
    pharmacy = PharmacyFactory()

    suspend(staff_client, pharmacy)

    member = create_client(pharmacy.member).get("/me").json
    assert (member["status"], member["reject_reason"]) == ("suspended", "İnceleme.")


def test_suspension_hides_offers(staff_client):
    offer = OfferFactory()

    suspend(staff_client, offer.seller)

    assert (reload_row(offer).status, offer.pause_reason) == ("paused", "suspension")


@pytest.mark.parametrize("party", ["buyer", "seller"])
def test_suspension_cancels_unpaid_orders(staff_client, party):
    order = create_order_with_status("awaiting_payment")

    suspend(staff_client, getattr(order, party))

    assert reload_row(order).status == "cancelled"
    assert list_violations() == []


@pytest.mark.parametrize("status", ["paid", "shipped"])
def test_suspension_refunds_sales_that_the_carrier_has_not_taken(staff_client, status):
    order = create_order_with_status(status)

    suspend(staff_client, order.seller)

    assert reload_row(order).status == "cancelled"
    assert [refund.amount_kurus for refund in list_rows(Refund)] == [422_990]
    assert list_violations() == []


def test_suspension_keeps_a_sale_in_transit(staff_client):
    order = create_order_with_status("shipped")
    set_carrier_status(order, CarrierStatus.IN_TRANSIT)

    suspend(staff_client, order.seller)

    assert reload_row(order).status == "shipped"


def test_suspension_keeps_a_paid_purchase(staff_client):
    order = create_order_with_status("paid")

    suspend(staff_client, order.buyer)

    assert reload_row(order).status == "paid"


def test_restocking_does_not_publish_a_sold_out_offer(staff_client):
    offer = OfferFactory(qty_available=49)
    create_order_with_status("awaiting_payment", offer=offer, qty=49)

    suspend(staff_client, offer.seller)

    assert (reload_row(offer).status, offer.qty_available) == ("paused", 49)


def test_job_cancels_a_sale_that_a_carrier_fault_left_over(staff_client, fake_store):
    order = create_order_with_status("shipped")
    fake_store.schedule_fault("cancel_shipment", "unavailable")
    suspend(staff_client, order.seller)
    assert reload_row(order).status == "shipped"

    cancel_orders_of_suspended_members()

    assert reload_row(order).status == "cancelled"


def test_suspension_holds_payouts(staff_client):
    suspend(staff_client, create_order_with_status("confirmed").seller)

    send_payouts_after_their_date()

    assert [payout.status for payout in list_rows(Payout)] == ["scheduled"]


def test_reinstatement_releases_payouts(staff_client):
    seller = create_order_with_status("confirmed").seller
    suspend(staff_client, seller)
    reinstate(staff_client, seller)

    send_payouts_after_their_date()

    assert [payout.status for payout in list_rows(Payout)] == ["sent"]


def test_reinstatement_restores_only_the_offers_that_suspension_hid(staff_client):
    hidden_offer = OfferFactory()
    paused_offer = OfferFactory(
        seller=hidden_offer.seller, status=OfferStatus.PAUSED, pause_reason=PauseReason.SELLER
    )
    suspend(staff_client, hidden_offer.seller)

    reinstate(staff_client, hidden_offer.seller)

    assert (reload_row(hidden_offer).status, reload_row(paused_offer).status) == (
        "active",
        "paused",
    )


@pytest.mark.parametrize("decide", [suspend, reinstate])
def test_applicant_is_neither_suspended_nor_reinstated(staff_client, decide):
    response = decide(staff_client, create_applicant())

    assert (response.status_code, response.json["code"]) == (409, "never_approved")


def test_second_of_two_simultaneous_suspensions_conflicts(staff_client, other_staff_client):
    seller = create_order_with_status("paid").seller

    status_codes = race_requests(
        partial(suspend, staff_client, seller), partial(suspend, other_staff_client, seller)
    )

    assert sorted(status_codes) == [204, 409]
    assert len(list_rows(Refund)) == 1
