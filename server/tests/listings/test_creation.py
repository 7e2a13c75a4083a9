from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from dev.factories import OfferFactory, PharmacyFactory, ProductFactory
from raftan.database import session
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.members import MemberStatus
from raftan.models.offers import Offer, OfferStatus
from raftan.offers import insertion
from tests.support.database import list_rows, run_concurrently
from tests.support.listings import build_new_product, build_tiers, get_date_in


def test_published_offer_is_active(post_offer):
    response = post_offer()

    assert (response.status_code, response.json["status"]) == (201, "active")


def test_best_discount_counts_only_tiers_that_the_stock_reaches(post_offer):
    post_offer(qty_available=49)

    assert list_rows(Offer)[0].best_discount_tenths == 150


def test_draft_may_have_an_empty_batch(post_offer):
    assert post_offer(batch="", status="draft").json["status"] == "draft"


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"batch": " "}, "batch"),
        ({"qty_available": 0}, "qty_available"),
        ({"qty_available": 10_000}, "qty_available"),
        ({"qty_available": 1.5}, "qty_available"),
        ({"list_unit_price_kurus": 10**30}, "list_unit_price_kurus"),
        ({"expiry_date": "9999-12-31"}, "expiry_date"),
        ({"expiry_date": "0001-01-01"}, "expiry_date"),
        ({"tiers": []}, "tiers"),
        ({"tiers": build_tiers(*[(qty, 9000) for qty in range(1, 7)])}, "tiers"),
        ({"tiers": build_tiers((0, 9000))}, "tiers.0.min_qty"),
        ({"tiers": build_tiers((1, 0))}, "tiers.0.unit_price_kurus"),
        ({"tiers": build_tiers((1, 10_001))}, "tiers.0.unit_price_kurus"),
        ({"tiers": build_tiers((20, 8500), (10, 7500))}, "tiers.1.min_qty"),
        ({"tiers": build_tiers((10, 8500), (10, 7500))}, "tiers.1.min_qty"),
        ({"tiers": build_tiers((10, 8500), (20, 8501))}, "tiers.1.unit_price_kurus"),
        ({"status": "sold_out"}, "status"),
        ({"new_product": build_new_product(gtin="8699999000011")}, "new_product.gtin"),
        ({"new_product": build_new_product(vat_percent=18)}, "new_product.vat_percent"),
        ({"new_product": build_new_product(), "product_id": str(uuid4())}, "product"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)
def test_invalid_field_is_named(post_offer, fields, invalid_field):
    response = post_offer(**fields)

    assert (response.status_code, list(response.json["field_errors"])) == (422, [invalid_field])


def test_tier_may_cost_the_list_price(post_offer):
    assert post_offer(tiers=build_tiers((1, 10_000), (5, 10_000))).status_code == 201


@pytest.mark.parametrize(("day_count", "expected_status"), [(29, 422), (30, 201)])
def test_expiry_needs_30_days(post_offer, day_count, expected_status):
    response = post_offer(expiry_date=get_date_in(day_count).isoformat())

    assert response.status_code == expected_status


def test_expiry_limit_follows_the_istanbul_date(time_machine, request):
    time_machine.move_to(datetime(2027, 3, 1, 21, 30, tzinfo=UTC))

    response = request.getfixturevalue("post_offer")(expiry_date="2027-03-31")

    assert response.json["code"] == "expiry_too_soon"


def test_new_product_is_pending_with_a_14_digit_gtin(post_offer):
    product = post_offer(new_product=build_new_product()).json["product"]

    assert (product["gtin"], product["review_status"]) == ("08699999000010", "pending")


def test_new_product_with_a_known_gtin_uses_the_catalog_entry(post_offer):
    ProductFactory(gtin="08699999000010", name="Katalogdaki ad")

    assert post_offer(new_product=build_new_product()).json["product"]["name"] == "Katalogdaki ad"


def test_refused_offer_adds_no_product(post_offer):
    post_offer(new_product=build_new_product(), qty_available=0)

    assert list_rows(Product) == []


def test_new_product_waits_for_review_while_no_product_is_restricted(post_offer):
    listing = post_offer(new_product=build_new_product()).json

    assert (listing["status"], listing["pause_reason"]) == ("paused", "product_review")


def test_new_product_is_listed_at_once_when_restrictions_exist(post_offer):
    ProductFactory(review_status=ProductReviewStatus.RESTRICTED)

    assert post_offer(new_product=build_new_product()).json["status"] == "active"


@pytest.mark.parametrize("status", ["active", "draft"])
def test_restricted_product_is_refused_with_the_law(post_offer, status):
    product = ProductFactory(review_status=ProductReviewStatus.RESTRICTED)

    assert "6197" in post_offer(product_id=product.id, status=status).json["message"]


def test_unknown_product_gives_404(post_offer):
    assert post_offer(product_id=uuid4()).status_code == 404


def test_second_offer_of_a_batch_points_to_the_first(post_offer, seller):
    offer = OfferFactory(seller=seller, batch="B5542")

    response = post_offer(product_id=offer.product_id, batch="b5542")

    assert (response.status_code, response.json["details"]) == (409, {"offer_id": str(offer.id)})


def test_deleted_batch_can_be_listed_again(post_offer, seller):
    offer = OfferFactory(seller=seller, batch="B5542", status=OfferStatus.DELETED)

    assert post_offer(product_id=offer.product_id).status_code == 201


def test_simultaneous_saves_create_one_offer(post_offer):
    product_id = ProductFactory().id

    responses = run_concurrently(*[lambda: post_offer(product_id=product_id)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_suspended_member_cannot_list(create_client):
    pharmacy = PharmacyFactory(member__status=MemberStatus.SUSPENDED)

    assert create_client(pharmacy.member).post("/offers", json={}).status_code == 403


def test_connection_lost_during_the_insert_gives_503(post_offer, monkeypatch):
    insert_tiers = insertion.insert_tiers

    def insert_tiers_without_connection(offers):
        backend_id = session.scalar(select(func.pg_backend_pid()))
        run_concurrently(
            lambda: session.scalar(select(func.pg_terminate_backend(backend_id, 5000)))
        )
        insert_tiers(offers)

    monkeypatch.setattr(insertion, "insert_tiers", insert_tiers_without_connection)

    assert post_offer().status_code == 503
