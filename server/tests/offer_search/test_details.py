import pytest

from dev.factories import OfferFactory, ProductFactory
from raftan.models.catalog import ProductReviewStatus
from raftan.models.members import MemberStatus
from raftan.models.offers import OfferStatus, PauseReason
from raftan.offers.schemas import OfferSchema
from tests.support.database import record_queries


def compare_offers(client, product, **query):
    return client.get(f"/products/{product.id}/offers", query_string=query).json


def test_tiers_are_in_ascending_order(buyer_client):
    offer = OfferFactory(tiers=[(50, 7500), (10, 8500)])

    response = buyer_client.get(f"/offers/{offer.id}")

    assert response.json["offer"]["tiers"] == [
        {"min_qty": 10, "unit_price_kurus": 8500},
        {"min_qty": 50, "unit_price_kurus": 7500},
    ]


def test_offer_has_the_form_of_its_schema(buyer_client):
    offer = OfferFactory(seller__rating_sum=9, seller__rating_count=2)

    body = buyer_client.get(f"/offers/{offer.id}").json["offer"]

    assert body == OfferSchema().dump(offer)


def test_offer_without_tiers_has_an_empty_list(buyer_client):
    offer = OfferFactory(tiers=[])

    assert buyer_client.get(f"/offers/{offer.id}").json["offer"]["tiers"] == []


def test_competing_count_covers_the_other_active_offers_of_the_product(buyer_client):
    offer = OfferFactory()
    OfferFactory(product=offer.product)
    OfferFactory(product=offer.product, status=OfferStatus.DRAFT)
    OfferFactory()

    assert buyer_client.get(f"/offers/{offer.id}").json["competing_offer_count"] == 1


@pytest.mark.parametrize(
    ("status", "pause_reason", "expected_status_code"),
    [
        (OfferStatus.SOLD_OUT, None, 200),
        (OfferStatus.PAUSED, PauseReason.SELLER, 200),
        (OfferStatus.PAUSED, PauseReason.SUSPENSION, 404),
        (OfferStatus.PAUSED, PauseReason.PRODUCT_REVIEW, 404),
        (OfferStatus.PAUSED, PauseReason.PRODUCT_RESTRICTED, 404),
        (OfferStatus.DRAFT, None, 404),
        (OfferStatus.DELETED, None, 404),
    ],
)
def test_visibility_to_a_buyer(buyer_client, status, pause_reason, expected_status_code):
    offer = OfferFactory(status=status, pause_reason=pause_reason)

    assert buyer_client.get(f"/offers/{offer.id}").status_code == expected_status_code


@pytest.mark.parametrize(
    "fields",
    [
        {"product__review_status": ProductReviewStatus.RESTRICTED},
        {"product__review_status": ProductReviewStatus.PENDING},
        {"seller__member__status": MemberStatus.SUSPENDED},
    ],
    ids=["restricted_product", "product_in_review", "suspended_seller"],
)
def test_seller_paused_offer_that_staff_withhold_is_not_found(buyer_client, fields):
    offer = OfferFactory(status=OfferStatus.PAUSED, pause_reason=PauseReason.SELLER, **fields)

    assert buyer_client.get(f"/offers/{offer.id}").status_code == 404


def test_seller_sees_own_paused_offer_of_a_restricted_product(create_client):
    offer = OfferFactory(
        status=OfferStatus.PAUSED,
        pause_reason=PauseReason.SELLER,
        product__review_status=ProductReviewStatus.RESTRICTED,
    )

    assert create_client(offer.seller.member).get(f"/offers/{offer.id}").status_code == 200


def test_seller_sees_own_draft(create_client):
    offer = OfferFactory(status=OfferStatus.DRAFT)

    assert create_client(offer.seller.member).get(f"/offers/{offer.id}").status_code == 200


def test_detail_takes_one_query_after_authentication(buyer_client):
    offer = OfferFactory()

    with record_queries() as queries:
        buyer_client.get(f"/offers/{offer.id}")

    assert len(queries) == 2


@pytest.mark.parametrize(("qty", "expected"), [(49, ["FLAT", "BULK"]), (50, ["BULK", "FLAT"])])
def test_comparison_sorts_by_the_price_at_the_quantity(buyer_client, qty, expected):
    product = ProductFactory()
    offers = [
        OfferFactory(product=product, batch="FLAT", tiers=[(1, 9000)]),
        OfferFactory(product=product, batch="BULK", tiers=[(50, 7000)]),
    ]
    batches = {str(offer.id): offer.batch for offer in offers}

    page = compare_offers(buyer_client, product, qty=qty)

    assert [batches[item["id"]] for item in page["items"]] == expected


def test_offer_with_too_little_stock_comes_on_a_later_page(buyer_client):
    product = ProductFactory()
    OfferFactory(product=product, qty_available=5, tiers=[(1, 1000)])
    OfferFactory(product=product, qty_available=10)
    cursor = compare_offers(buyer_client, product, qty=10, limit=1)["next_cursor"]

    page = compare_offers(buyer_client, product, qty=10, cursor=cursor)

    assert [item["qty_available"] for item in page["items"]] == [5]


def test_comparison_query_count_is_constant(buyer_client):
    product = ProductFactory()
    OfferFactory.create_batch(4, product=product)

    with record_queries() as queries:
        compare_offers(buyer_client, product, qty=1)

    assert len(queries) == 3
