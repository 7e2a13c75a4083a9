from datetime import timedelta

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from raftan.clock import get_current_date
from raftan.models.members import MemberStatus
from raftan.models.offers import OfferStatus, PauseReason
from tests.support.checkout import accept_line, add_to_cart, list_cart_lines, update_row


@pytest.fixture
def line_id(client, offer):
    return add_to_cart(client, offer, 10).json["id"]


def test_price_change_shows_old_and_new(client, offer, line_id):
    update_row(offer.tiers[0], unit_price_kurus=9000)

    [line] = list_cart_lines(client)

    assert line["previous"]["unit_price_kurus"] == 8500
    assert line["current"]["unit_price_kurus"] == 9000


def test_stock_change_shows_old_and_new(client, offer, line_id):
    update_row(offer, qty_available=80)

    [line] = list_cart_lines(client)

    assert (line["previous"]["qty_available"], line["current"]["qty_available"]) == (120, 80)


def test_stock_below_the_quantity_lowers_it_and_its_tier(client, offer, line_id):
    update_row(offer, qty_available=4)

    [line] = list_cart_lines(client)

    assert line["current"] == {"qty": 4, "unit_price_kurus": 10_000, "qty_available": 4}


def test_stale_price_on_the_offer_screen_is_flagged(client, offer):
    add_to_cart(client, offer, 10, unit_price_kurus=8000)

    assert list_cart_lines(client)[0]["previous"]["unit_price_kurus"] == 8000


def test_acceptance_clears_the_flag(client, offer, line_id):
    update_row(offer, qty_available=4)

    accept_line(client, list_cart_lines(client)[0])

    assert list_cart_lines(client)[0]["previous"] is None


def test_acceptance_does_not_cover_a_newer_change(client, offer, line_id):
    update_row(offer.tiers[0], unit_price_kurus=9000)
    [shown_line] = list_cart_lines(client)
    update_row(offer.tiers[0], unit_price_kurus=9500)

    accept_line(client, shown_line)

    assert list_cart_lines(client)[0]["previous"]["unit_price_kurus"] == 9000


def test_acceptance_removes_the_named_lines(client, line_id):
    response = client.post("/cart/accept-changes", json={"removed_line_ids": [line_id]})

    assert response.json["groups"] == []


def test_acceptance_ignores_lines_of_another_member(client, create_client, line_id):
    other_client = create_client(PharmacyFactory().member)

    other_client.post("/cart/accept-changes", json={"removed_line_ids": [line_id]})

    assert len(list_cart_lines(client)) == 1


def test_reaching_another_tier_is_not_flagged(client, line_id):
    client.patch(f"/cart/lines/{line_id}", json={"qty": 50})

    [line] = list_cart_lines(client)

    assert (line["current"]["unit_price_kurus"], line["previous"]) == (7500, None)


def test_quantity_change_does_not_accept_a_price_change(client, offer, line_id):
    update_row(offer.tiers[0], unit_price_kurus=9000)

    client.patch(f"/cart/lines/{line_id}", json={"qty": 11})

    assert list_cart_lines(client)[0]["previous"]["unit_price_kurus"] == 8500


@pytest.mark.parametrize(
    ("values", "expected_reason"),
    [
        ({"status": OfferStatus.SOLD_OUT, "qty_available": 0}, "sold_out"),
        ({"status": OfferStatus.PAUSED, "pause_reason": PauseReason.SELLER}, "withdrawn"),
        ({"status": OfferStatus.DELETED}, "withdrawn"),
        (
            {"status": OfferStatus.PAUSED, "pause_reason": PauseReason.PRODUCT_RESTRICTED},
            "restricted",
        ),
    ],
)
def test_unavailable_line_has_its_reason(client, offer, line_id, values, expected_reason):
    update_row(offer, **values)

    assert list_cart_lines(client)[0]["unavailability_reason"] == expected_reason


@pytest.mark.parametrize(("day_count", "expected_reason"), [(29, "near_expiry"), (30, None)])
def test_shelf_life_is_at_least_30_days(client, offer, line_id, day_count, expected_reason):
    update_row(offer, expiry_date=get_current_date() + timedelta(days=day_count))

    assert list_cart_lines(client)[0]["unavailability_reason"] == expected_reason


def test_line_of_a_suspended_seller_is_unavailable(client, offer, line_id):
    update_row(offer.seller.member, status=MemberStatus.SUSPENDED)

    assert list_cart_lines(client)[0]["unavailability_reason"] == "seller_inactive"


def test_unavailable_line_adds_neither_goods_nor_shipping(client, offer, line_id):
    add_to_cart(client, OfferFactory(), 1)
    update_row(offer, status=OfferStatus.DELETED)

    assert client.get("/cart").json["total_kurus"] == 15_490
