import pytest

from dev.factories import OfferFactory
from raftan.models.catalog import ProductReviewStatus
from raftan.models.offers import OfferStatus, PauseReason
from tests.support.database import reload_row
from tests.support.listings import build_tiers, get_date_in, sell_units


@pytest.fixture
def patch_offer(client):
    return lambda offer, **changes: client.patch(f"/offers/{offer.id}", json=changes)


@pytest.mark.parametrize("quantities", [{}, {"qty_available": 10, "expected_qty_available": 10}])
def test_price_edit_keeps_a_concurrent_sale(patch_offer, seller, quantities):
    offer = OfferFactory(seller=seller, qty_available=10)
    sell_units(offer, 4)

    response = patch_offer(offer, tiers=build_tiers((1, 9000)), **quantities)

    assert response.json["qty_available"] == 6


def test_quantity_edit_from_a_stale_value_gives_409_with_the_stock(patch_offer, seller):
    offer = OfferFactory(seller=seller, qty_available=10)
    sell_units(offer, 4)

    response = patch_offer(offer, qty_available=15, expected_qty_available=10)

    assert (response.status_code, response.json["details"]) == (409, {"qty_available": 6})


def test_quantity_edit_needs_the_expected_quantity(patch_offer, seller):
    assert patch_offer(OfferFactory(seller=seller), qty_available=15).status_code == 422


def test_edit_replaces_the_tiers(patch_offer, client, seller):
    offer = OfferFactory(seller=seller)

    patch_offer(offer, tiers=build_tiers((5, 9500), (10, 9000)))

    assert client.get(f"/listings/{offer.id}").json["current_tiers"] == build_tiers(
        (5, 9500), (10, 9000)
    )


def test_list_price_cannot_fall_below_a_stored_tier(patch_offer, seller):
    response = patch_offer(OfferFactory(seller=seller), list_unit_price_kurus=8000)

    assert response.json["code"] == "tier_price_above_list"


def test_new_stock_reactivates_a_sold_out_offer(patch_offer, seller):
    offer = OfferFactory(seller=seller, qty_available=0, status=OfferStatus.SOLD_OUT)

    assert patch_offer(offer, qty_available=5, expected_qty_available=0).json["status"] == "active"


def test_price_of_a_sold_out_offer_can_be_edited(patch_offer, seller):
    offer = OfferFactory(seller=seller, qty_available=0, status=OfferStatus.SOLD_OUT)

    assert patch_offer(offer, list_unit_price_kurus=11_000).json["status"] == "sold_out"


def test_seller_pauses_an_offer(patch_offer, seller):
    listing = patch_offer(OfferFactory(seller=seller), status="paused").json

    assert (listing["status"], listing["pause_reason"]) == ("paused", "seller")


def test_edit_leaves_a_paused_offer_paused(patch_offer, seller):
    offer = OfferFactory(seller=seller, status=OfferStatus.PAUSED, pause_reason=PauseReason.SELLER)

    assert patch_offer(offer, list_unit_price_kurus=11_000).json["status"] == "paused"


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"expiry_date": get_date_in(10)}, "expiry_too_soon"),
        ({"product__review_status": ProductReviewStatus.RESTRICTED}, "product_restricted"),
        ({"batch": ""}, "batch_required"),
    ],
)
def test_publishing_checks_the_stored_terms(patch_offer, seller, fields, expected_code):
    offer = OfferFactory(seller=seller, status=OfferStatus.DRAFT, **fields)

    assert patch_offer(offer, status="active").json["code"] == expected_code


def test_corrected_expiry_clears_the_expiry_reason(patch_offer, seller):
    offer = OfferFactory(
        seller=seller,
        expiry_date=get_date_in(10),
        status=OfferStatus.PAUSED,
        pause_reason=PauseReason.EXPIRY,
    )

    response = patch_offer(offer, expiry_date=get_date_in(300).isoformat())

    assert response.json["pause_reason"] == "seller"


def test_batch_cannot_become_that_of_another_offer(patch_offer, seller):
    first_offer = OfferFactory(seller=seller, batch="A1")
    second_offer = OfferFactory(seller=seller, product=first_offer.product)

    assert patch_offer(second_offer, batch="A1").json["code"] == "duplicate_listing"


def test_deletion_keeps_the_row(client, seller):
    offer = OfferFactory(seller=seller)

    client.delete(f"/offers/{offer.id}")

    assert reload_row(offer).status is OfferStatus.DELETED


def test_deleted_offer_cannot_be_resumed(patch_offer, seller):
    offer = OfferFactory(seller=seller, status=OfferStatus.DELETED)

    assert patch_offer(offer, status="active").status_code == 404


@pytest.mark.parametrize(
    ("method", "path"), [("PATCH", "/offers"), ("DELETE", "/offers"), ("GET", "/listings")]
)
def test_offer_of_another_seller_gives_404(client, method, path):
    assert client.open(f"{path}/{OfferFactory().id}", method=method, json={}).status_code == 404
