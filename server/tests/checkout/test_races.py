from collections import Counter
from functools import partial

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from raftan.checkout.tasks import expire_reservations
from raftan.models.checkout import Checkout, PaymentAttempt
from raftan.models.transfers import Refund
from tests.support.checkout import (
    abandon_checkout,
    add_to_cart,
    charge_card,
    list_order_statuses,
    open_checkout,
    pay_checkout,
    poll_checkout,
    retry_payment,
    send_callback,
    submit_cart,
)
from tests.support.database import list_rows, reload_row, run_concurrently


@pytest.fixture
def create_buyer_client(create_client):
    """Return a function that creates a buyer with one unit of each offer in the cart."""

    def create_client_with_cart(offers):
        client = create_client(PharmacyFactory().member)
        for offer in offers:
            add_to_cart(client, offer, 1)
        return client

    return create_client_with_cart


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_twenty_buyers_race_for_the_last_unit(create_buyer_client):
    offer = OfferFactory(qty_available=1)
    clients = [create_buyer_client([offer]) for _ in range(20)]

    responses = run_concurrently(*(partial(submit_cart, client, 15_490) for client in clients))

    assert count_status_codes(responses) == {201: 1, 409: 19}
    assert list_order_statuses() == ["awaiting_payment"]
    assert reload_row(offer).qty_available == 0


def test_carts_in_opposite_order_do_not_deadlock(create_buyer_client):
    offers = OfferFactory.create_batch(6)
    clients = [create_buyer_client(offers), create_buyer_client(offers[::-1])]

    responses = run_concurrently(*(partial(submit_cart, client, 92_940) for client in clients))

    # The second buyer has to accept the stock that the first one changed.
    assert count_status_codes(responses) == {201: 1, 409: 1}


def test_cancellations_in_opposite_order_do_not_deadlock(create_buyer_client):
    offers = OfferFactory.create_batch(6)
    requests = []
    for cart_offers in (offers, offers[::-1]):
        client = create_buyer_client(cart_offers)
        requests.append(partial(abandon_checkout, client, submit_cart(client).json))

    run_concurrently(*requests)

    assert [reload_row(offer).qty_available for offer in offers] == [120] * 6


def test_same_key_twice_at_once_creates_one_checkout(client, offer):
    add_to_cart(client, offer)

    responses = run_concurrently(*[partial(submit_cart, client, 90_490, "key")] * 2)

    [checkout] = list_rows(Checkout)
    assert [response.json["id"] for response in responses] == [str(checkout.id)] * 2
    assert len(list_rows(PaymentAttempt)) == 1


def test_two_keys_at_once_create_one_checkout(client, offer):
    add_to_cart(client, offer)

    responses = run_concurrently(*[partial(submit_cart, client, 90_490)] * 2)

    assert count_status_codes(responses) == {201: 1, 409: 1}


def test_callback_polling_and_expiry_at_once_pay_once(client, checkout, advance_time):
    charge_card(checkout)
    advance_time(minutes=30)

    run_concurrently(
        partial(send_callback, checkout),
        partial(poll_checkout, client, checkout),
        expire_reservations,
    )

    assert list_order_statuses() == ["paid"]
    assert list_rows(Refund) == []


def test_two_attempts_that_succeed_at_once_cause_one_refund(client, checkout):
    retried_checkout = retry_payment(client, checkout).json

    run_concurrently(partial(pay_checkout, checkout), partial(pay_checkout, retried_checkout))

    assert list_order_statuses() == ["paid"]
    assert [refund.amount_kurus for refund in list_rows(Refund)] == [90_490]


def test_late_callback_twice_at_once_causes_one_refund(client, checkout):
    abandon_checkout(client, checkout)
    charge_card(checkout)

    responses = run_concurrently(*[partial(send_callback, checkout)] * 2)

    assert count_status_codes(responses) == {204: 2}
    assert [refund.amount_kurus for refund in list_rows(Refund)] == [90_490]


def test_payment_racing_abandonment_is_kept_or_refunded(client, checkout):
    run_concurrently(partial(pay_checkout, checkout), partial(abandon_checkout, client, checkout))

    assert (list_order_statuses(), len(list_rows(Refund))) in [(["paid"], 0), (["cancelled"], 1)]


def test_two_expiry_jobs_restore_the_stock_once(client, offer, advance_time):
    open_checkout(client, offer)
    advance_time(minutes=30)

    run_concurrently(expire_reservations, expire_reservations)

    assert reload_row(offer).qty_available == 120
