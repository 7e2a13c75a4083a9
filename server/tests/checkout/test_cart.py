from uuid import uuid4

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from raftan.models.members import MemberStatus
from raftan.models.offers import OfferStatus
from tests.support.checkout import add_to_cart, list_cart_lines
from tests.support.database import record_queries, run_concurrently


def test_empty_cart_has_no_total(client):
    assert client.get("/cart").json == {
        "groups": [],
        "goods_total_kurus": 0,
        "shipping_kurus": 0,
        "total_kurus": 0,
        "open_checkout": None,
    }


def test_line_has_the_tier_price(client, offer):
    add_to_cart(client, offer, 49)

    [line] = list_cart_lines(client)

    assert (line["current"]["unit_price_kurus"], line["total_kurus"]) == (8500, 416_500)


def test_each_seller_has_one_shipping_fee(client, offer):
    for cart_offer in (offer, OfferFactory(), OfferFactory(seller=offer.seller)):
        add_to_cart(client, cart_offer, 1)

    cart = client.get("/cart").json

    assert [(len(group["lines"]), group["shipping_kurus"]) for group in cart["groups"]] == [
        (2, 5490),
        (1, 5490),
    ]
    assert cart["total_kurus"] == 40_980


def test_adding_an_offer_again_replaces_its_quantity(client, offer):
    add_to_cart(client, offer, 5)

    add_to_cart(client, offer, 50)

    assert [line["total_kurus"] for line in list_cart_lines(client)] == [375_000]


def test_concurrent_additions_create_one_line(client, offer):
    responses = run_concurrently(*[lambda: add_to_cart(client, offer)] * 5)

    assert [response.status_code for response in responses] == [200] * 5
    assert len(list_cart_lines(client)) == 1


@pytest.mark.parametrize("qty", [0, -1, 10_000, 1.5, "3", True, None, 10**30])
def test_invalid_quantity_is_refused(client, offer, qty):
    assert "qty" in add_to_cart(client, offer, qty).json["field_errors"]


def test_quantity_above_the_stock_is_refused(client, offer):
    assert add_to_cart(client, offer, 121).json["message"] == "Bu ilanda yalnızca 120 adet kaldı."


def test_own_offer_is_refused(client, buyer):
    assert add_to_cart(client, OfferFactory(seller=buyer)).json["code"] == "own_offer"


def test_paused_offer_is_refused(client):
    response = add_to_cart(client, OfferFactory(status=OfferStatus.PAUSED))

    assert response.json["code"] == "offer_unavailable"


def test_draft_is_not_found(client):
    assert add_to_cart(client, OfferFactory(status=OfferStatus.DRAFT)).status_code == 404


def test_unknown_offer_is_not_found(client):
    assert client.post("/cart/lines", json={"offer_id": uuid4(), "qty": 1}).status_code == 404


@pytest.mark.parametrize("status", [MemberStatus.PENDING, MemberStatus.SUSPENDED])
def test_only_approved_members_have_a_cart(create_client, status):
    client = create_client(PharmacyFactory(member__status=status).member)

    assert client.get("/cart").status_code == 403


def test_full_cart_refuses_another_offer(client, offer, settings):
    settings.max_cart_line_count = 1
    add_to_cart(client, offer)

    assert add_to_cart(client, OfferFactory()).json["code"] == "cart_full"


def test_full_cart_accepts_a_new_quantity(client, offer, settings):
    settings.max_cart_line_count = 1
    add_to_cart(client, offer, 1)

    assert add_to_cart(client, offer, 2).json["qty"] == 2


def test_removed_line_leaves_the_cart(client, offer):
    line_id = add_to_cart(client, offer).json["id"]

    assert client.delete(f"/cart/lines/{line_id}").json["groups"] == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_line_of_another_member_is_not_found(client, create_client, offer, method):
    line_id = add_to_cart(create_client(PharmacyFactory().member), offer).json["id"]

    response = client.open(f"/cart/lines/{line_id}", method=method, json={"qty": 1})

    assert response.status_code == 404


def test_cart_shows_its_lines_while_carriers_are_unavailable(client, offer, fake_store):
    add_to_cart(client, offer)
    fake_store.schedule_fault("get_quotes", "unavailable")

    cart = client.get("/cart").json

    assert (cart["goods_total_kurus"], cart["total_kurus"]) == (85_000, None)


def test_shipping_fee_is_cached(client, offer, fake_store):
    add_to_cart(client, offer)
    client.get("/cart")
    fake_store.schedule_fault("get_quotes", "unavailable")

    assert client.get("/cart").json["shipping_kurus"] == 5490


def test_adding_takes_three_queries(client, offer):
    with record_queries() as statements:
        add_to_cart(client, offer)

    assert len(statements) == 3


@pytest.mark.parametrize("line_count", [1, 8])
def test_reading_takes_three_queries(client, line_count):
    for offer in OfferFactory.create_batch(line_count):
        add_to_cart(client, offer)

    with record_queries() as statements:
        client.get("/cart")

    assert len(statements) == 3
