from unittest.mock import Mock
from uuid import uuid4

import pytest

from dev.factories import OfferFactory
from raftan.checkout.tasks import expire_reservations, sync_unresolved_attempts
from raftan.database import session
from raftan.gateways.errors import GatewayTimeoutError
from raftan.models.checkout import PaymentAttempt
from raftan.models.notifications import Notification
from raftan.models.orders import Order
from raftan.models.transfers import Refund
from tests.support.checkout import (
    abandon_checkout,
    add_to_cart,
    charge_card,
    get_attempt_id,
    list_cart_lines,
    list_order_statuses,
    open_checkout,
    pay_checkout,
    poll_checkout,
    retry_payment,
    send_callback,
    submit_cart,
)
from tests.support.database import list_rows, reload_row


def list_refunded_amounts(fake_store):
    return [transfer["amount_kurus"] for transfer in fake_store.list_documents("transfers")]


@pytest.fixture
def refused_checkout(checkout, gateways):
    gateways.payment.decline_card(get_attempt_id(checkout), "Kart limiti yetersiz.")
    send_callback(checkout)
    return checkout


def test_callback_pays_every_order(client, offer):
    pay_checkout(open_checkout(client, offer, OfferFactory()))

    assert list_order_statuses() == ["paid", "paid"]


def test_payment_deletes_only_the_paid_lines(client, checkout):
    later_offer = OfferFactory()
    add_to_cart(client, later_offer)

    pay_checkout(checkout)

    assert [line["offer"]["id"] for line in list_cart_lines(client)] == [str(later_offer.id)]


def test_repeated_callback_notifies_the_seller_once(offer, checkout):
    pay_checkout(checkout)

    assert send_callback(checkout).status_code == 204
    assert len(list_rows(Notification, member_id=offer.seller.member_id)) == 1


def test_forged_signature_does_not_pay(checkout, gateways, anonymous_client):
    charge_card(checkout)
    body, headers = gateways.payment.build_callback(get_attempt_id(checkout))

    response = anonymous_client.post(
        "/payments/callback", data=body, headers=headers | {"X-Signature": "0" * 64}
    )

    assert response.status_code == 403
    assert list_order_statuses() == ["awaiting_payment"]


def test_success_that_the_provider_does_not_confirm_does_not_pay(
    checkout, gateways, fake_store, anonymous_client
):
    charge_card(checkout)
    body, headers = gateways.payment.build_callback(get_attempt_id(checkout))
    fake_store.update_document("payments", get_attempt_id(checkout), status="pending")

    anonymous_client.post("/payments/callback", data=body, headers=headers)

    assert list_order_statuses() == ["awaiting_payment"]


def test_callback_of_an_unknown_attempt_is_not_found():
    assert send_callback({"attempt": {"id": str(uuid4())}}).status_code == 404


def test_callback_asks_for_a_repeat_while_the_provider_is_unreachable(checkout, fake_store):
    fake_store.schedule_fault("get_payment", "timeout")

    assert pay_checkout(checkout).status_code == 503


def test_callback_asks_for_a_repeat_when_its_verification_times_out(
    checkout, gateways, monkeypatch
):
    monkeypatch.setattr(gateways.payment, "parse_callback", Mock(side_effect=GatewayTimeoutError))

    assert pay_checkout(checkout).status_code == 503


@pytest.mark.parametrize("amount_kurus", [90_489, 90_491])
def test_wrong_amount_is_refunded_and_does_not_pay(checkout, fake_store, amount_kurus):
    fake_store.update_document("payments", get_attempt_id(checkout), amount_kurus=amount_kurus)

    pay_checkout(checkout)

    assert list_order_statuses() == ["awaiting_payment"]
    assert list_refunded_amounts(fake_store) == [amount_kurus]


def test_provider_is_asked_outside_a_transaction(client, checkout, gateways, monkeypatch):
    transaction_states = []
    monkeypatch.setattr(
        gateways.payment,
        "get_payment",
        lambda _: transaction_states.append(session().in_transaction()),
    )

    poll_checkout(client, checkout)

    assert transaction_states == [False]


def test_callback_asks_the_provider_outside_a_transaction(checkout, gateways, monkeypatch):
    transaction_states = []
    monkeypatch.setattr(
        gateways.payment,
        "get_payment",
        lambda _: transaction_states.append(session().in_transaction()),
    )

    send_callback(checkout)

    assert transaction_states == [False]


def test_refusal_shows_the_reason(client, refused_checkout):
    attempt = poll_checkout(client, refused_checkout).json["attempt"]

    assert (attempt["status"], attempt["failure_reason"]) == ("failed", "Kart limiti yetersiz.")


def test_new_attempt_keeps_the_deadline(client, refused_checkout, advance_time):
    advance_time(minutes=10)

    retried_checkout = retry_payment(client, refused_checkout).json

    assert retried_checkout["expires_at"] == refused_checkout["expires_at"]


def test_new_attempt_pays_after_a_refusal(client, refused_checkout):
    pay_checkout(retry_payment(client, refused_checkout).json)

    assert list_order_statuses() == ["paid"]


def test_refused_attempt_can_still_succeed(refused_checkout):
    pay_checkout(refused_checkout)

    assert list_order_statuses() == ["paid"]


def test_attempts_are_limited(client, checkout, settings):
    settings.max_payment_attempt_count = 1

    assert retry_payment(client, checkout).json["code"] == "too_many_payment_attempts"


@pytest.mark.parametrize("fault", ["rejected", "unavailable", "timeout"])
def test_failed_card_page_keeps_the_reservation(client, offer, fake_store, fault):
    add_to_cart(client, offer)
    fake_store.schedule_fault("create_session", fault)

    checkout = submit_cart(client).json

    assert (checkout["status"], checkout["attempt"]["status"]) == ("open", "failed")


@pytest.mark.parametrize("send_request", [poll_checkout, retry_payment, abandon_checkout])
def test_request_finds_a_payment_whose_callback_was_lost(client, checkout, send_request):
    charge_card(checkout)

    assert send_request(client, checkout).json["status"] == "paid"
    assert len(list_rows(PaymentAttempt)) == 1


def test_expiry_finds_a_payment_whose_callback_was_lost(checkout, advance_time):
    charge_card(checkout)
    advance_time(minutes=30)

    expire_reservations()

    assert list_order_statuses() == ["paid"]


def test_late_payment_with_two_callbacks_is_refunded_once(client, offer, checkout, fake_store):
    abandon_checkout(client, checkout)

    pay_checkout(checkout)
    send_callback(checkout)

    assert list_refunded_amounts(fake_store) == [90_490]
    assert list_order_statuses() == ["cancelled"]
    assert reload_row(offer).qty_available == 120


def test_late_payment_notifies_the_buyer(client, buyer, checkout):
    abandon_checkout(client, checkout)

    pay_checkout(checkout)

    titles = [row.title for row in list_rows(Notification, member_id=buyer.member_id)]
    assert "Kartınıza iade yapılıyor" in titles


def test_late_payment_without_a_callback_is_refunded(client, checkout, fake_store):
    abandon_checkout(client, checkout)
    charge_card(checkout)

    sync_unresolved_attempts()

    assert list_refunded_amounts(fake_store) == [90_490]


def test_second_success_is_refunded(client, checkout, fake_store):
    pay_checkout(retry_payment(client, checkout).json)

    pay_checkout(checkout)

    [order], [refund] = list_rows(Order), list_rows(Refund)
    assert order.status == "paid"
    assert refund.payment_ref != order.payment_ref
    assert list_refunded_amounts(fake_store) == [90_490]


def test_second_success_without_a_callback_is_refunded(client, checkout, fake_store):
    pay_checkout(retry_payment(client, checkout).json)
    charge_card(checkout)

    sync_unresolved_attempts()

    assert list_refunded_amounts(fake_store) == [90_490]


@pytest.mark.parametrize(("hours", "expected_status"), [(23, "pending"), (24, "expired")])
def test_unused_attempt_is_checked_for_24_hours(checkout, advance_time, hours, expected_status):
    advance_time(hours=hours)

    sync_unresolved_attempts()

    assert [attempt.status for attempt in list_rows(PaymentAttempt)] == [expected_status]


def test_one_of_two_sellers_cancels_and_only_that_order_is_refunded(
    client, create_client, offer, fake_store
):
    checkout = open_checkout(client, offer, OfferFactory(tiers=[]))
    pay_checkout(checkout)

    create_client(offer.seller.member).post(f"/orders/{checkout['orders'][0]['id']}/cancel")

    assert sorted(list_order_statuses()) == ["cancelled", "paid"]
    assert list_refunded_amounts(fake_store) == [90_490]
