from datetime import timedelta

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from raftan.checkout.cancellation import cancel_pharmacy_checkouts, cancel_restricted_checkouts
from raftan.checkout.tasks import expire_reservations
from raftan.clock import get_current_date
from raftan.database import session
from raftan.models.checkout import Checkout
from raftan.models.members import MemberStatus
from raftan.models.offers import OfferStatus
from raftan.models.orders import Order
from tests.support.checkout import (
    abandon_checkout,
    accept_line,
    add_to_cart,
    list_cart_lines,
    list_order_statuses,
    open_checkout,
    pay_checkout,
    poll_checkout,
    submit_cart,
    update_row,
)
from tests.support.database import list_rows, record_queries, reload_row


def test_each_seller_gets_an_order_within_one_payment(client, offer, fake_store):
    checkout = open_checkout(client, offer, OfferFactory(), OfferFactory(seller=offer.seller))

    assert [order["goods_total_kurus"] for order in checkout["orders"]] == [170_000, 85_000]
    assert [payment["amount_kurus"] for payment in fake_store.list_documents("payments")] == [
        265_980
    ]


def test_stock_is_reserved_before_payment(offer, checkout):
    assert reload_row(offer).qty_available == 110
    assert list_order_statuses() == ["awaiting_payment"]


def test_large_total_is_stored_exactly(client):
    offer = OfferFactory(qty_available=8192, list_unit_price_kurus=262_144, tiers=[])

    pay_checkout(open_checkout(client, offer, qty=8192))

    [order] = list_rows(Order)
    assert (order.status, order.goods_total_kurus) == ("paid", 2_147_483_648)


def test_price_change_is_refused_with_the_differences(client, offer):
    add_to_cart(client, offer)
    update_row(offer.tiers[0], unit_price_kurus=9000)

    response = submit_cart(client)

    [difference] = response.json["details"]["lines"]
    assert (response.status_code, response.json["code"]) == (409, "cart_changed")
    assert difference["previous"]["unit_price_kurus"] == 8500
    assert difference["current"]["unit_price_kurus"] == 9000


def test_accepted_price_is_charged(client, offer):
    add_to_cart(client, offer)
    update_row(offer.tiers[0], unit_price_kurus=9000)
    accept_line(client, list_cart_lines(client)[0])

    assert submit_cart(client).json["total_kurus"] == 95_490


@pytest.mark.parametrize(
    "values",
    [
        {"qty_available": 119},
        {"status": OfferStatus.PAUSED},
        {"expiry_date": get_current_date() + timedelta(days=20)},
    ],
    ids=["stock", "status", "expiry"],
)
def test_changed_offer_is_refused(client, offer, values):
    add_to_cart(client, offer)
    update_row(offer, **values)

    assert submit_cart(client, 90_490).json["code"] == "cart_changed"


def test_suspended_seller_is_refused(client, offer):
    add_to_cart(client, offer)
    update_row(offer.seller.member, status=MemberStatus.SUSPENDED)

    assert submit_cart(client, 90_490).json["code"] == "cart_changed"


def test_another_total_is_refused_and_stores_nothing(client, offer):
    add_to_cart(client, offer)

    response = submit_cart(client, 90_489)

    assert response.json["details"] == {"total_kurus": 90_490, "lines": []}
    assert list_rows(Checkout) == []


def test_empty_cart_is_refused(client):
    assert submit_cart(client, 100).json["code"] == "cart_empty"


def test_missing_shipping_quote_is_refused(client, offer, fake_store):
    add_to_cart(client, offer)
    fake_store.schedule_fault("get_quotes", "timeout")

    assert submit_cart(client, 90_490).json["code"] == "shipping_unavailable"


def test_idempotency_key_is_required(client):
    assert "Idempotency-Key" in client.post("/orders", json={"total_kurus": 1}).json["field_errors"]


def test_repeated_key_returns_the_same_checkout(client, offer):
    add_to_cart(client, offer)
    first_response = submit_cart(client, 90_490, "key")

    assert submit_cart(client, 90_490, "key").json == first_response.json


def test_repeated_key_after_payment_does_not_buy_the_new_cart(client, offer):
    add_to_cart(client, offer)
    pay_checkout(submit_cart(client, 90_490, "key").json)
    add_to_cart(client, offer)

    assert submit_cart(client, 90_490, "key").json["status"] == "paid"
    assert list_order_statuses() == ["paid"]


def test_second_open_checkout_is_refused(client, checkout):
    assert submit_cart(client).json["code"] == "checkout_already_open"


def test_cart_names_the_open_checkout(client, checkout):
    assert client.get("/cart").json["open_checkout"]["id"] == checkout["id"]


def test_reserving_the_last_units_does_not_flag_the_own_line(client, offer):
    open_checkout(client, offer, qty=120)

    [line] = list_cart_lines(client)

    assert (line["is_reserved"], line["previous"], line["unavailability_reason"]) == (
        True,
        None,
        None,
    )


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_reserved_line_cannot_be_edited(client, checkout, method):
    [line] = list_cart_lines(client)

    response = client.open(f"/cart/lines/{line['id']}", method=method, json={"qty": 1})

    assert response.json["code"] == "line_reserved"


def test_reserved_line_cannot_be_replaced(client, offer, checkout):
    assert add_to_cart(client, offer, 1).json["code"] == "line_reserved"


def test_abandoning_restores_the_stock(client, offer, checkout):
    assert abandon_checkout(client, checkout).json["status"] == "cancelled"
    assert reload_row(offer).qty_available == 120


def test_abandoned_cart_can_be_ordered_again(client, checkout):
    abandon_checkout(client, checkout)

    assert submit_cart(client).status_code == 201


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/attempts"), ("POST", "/cancel")]
)
def test_checkout_of_another_member_is_not_found(create_client, checkout, method, suffix):
    other_client = create_client(PharmacyFactory().member)

    assert (
        other_client.open(f"/checkouts/{checkout['id']}{suffix}", method=method).status_code == 404
    )


def test_reservation_holds_for_30_minutes(checkout, advance_time):
    advance_time(minutes=29)

    expire_reservations()

    assert list_order_statuses() == ["awaiting_payment"]


def test_expiry_cancels_the_order_and_restores_the_stock(offer, checkout, advance_time):
    advance_time(minutes=30)

    expire_reservations()

    assert list_order_statuses() == ["cancelled"]
    assert reload_row(offer).qty_available == 120


def test_expiry_cancels_while_the_provider_is_unreachable(checkout, advance_time, fake_store):
    advance_time(minutes=30)
    fake_store.schedule_fault("get_payment", "unavailable")

    expire_reservations()

    assert list_order_statuses() == ["cancelled"]


def test_polling_applies_the_deadline_before_the_job(client, checkout, advance_time):
    advance_time(minutes=30)

    assert poll_checkout(client, checkout).json["status"] == "cancelled"


def test_cancelling_a_seller_cancels_the_whole_checkout(client, offer):
    open_checkout(client, offer, OfferFactory())

    cancel_pharmacy_checkouts(offer.seller)
    session.commit()

    assert list_order_statuses() == ["cancelled", "cancelled"]


def test_cancelling_a_buyer_leaves_other_checkouts_open(create_client, offer, buyer, checkout):
    open_checkout(create_client(PharmacyFactory().member), offer)

    cancel_pharmacy_checkouts(buyer)
    session.commit()

    assert sorted(list_order_statuses()) == ["awaiting_payment", "cancelled"]


def test_only_checkouts_with_a_restricted_product_are_cancelled(create_client, offer, checkout):
    open_checkout(create_client(PharmacyFactory().member), OfferFactory())
    update_row(offer.product, review_status="restricted")

    cancel_restricted_checkouts()
    session.commit()

    assert sorted(list_order_statuses()) == ["awaiting_payment", "cancelled"]


def test_query_count_does_not_grow_with_the_lines_of_a_seller(create_client):
    query_counts = []
    for line_count in (2, 8):
        client = create_client(PharmacyFactory().member)
        for offer in OfferFactory.create_batch(line_count, seller=PharmacyFactory()):
            add_to_cart(client, offer)
        with record_queries() as statements:
            pay_checkout(submit_cart(client).json)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
