from uuid import uuid4

import pytest

from dev.factories import OfferFactory, PharmacyFactory, ProductFactory
from raftan.database import session
from raftan.models.catalog import ProductReviewStatus
from raftan.models.members import MemberStatus
from raftan.models.stock_alerts import StockAlert
from tests.support.database import list_rows, record_queries, run_concurrently


def list_max_prices(client):
    return [item["max_unit_price_kurus"] for item in client.get("/followed-products").json]


def test_followed_product_is_listed(client, follow_products, product):
    follow_products(product, max_unit_price_kurus=8000)

    assert client.get("/followed-products").json == [
        {"product_id": str(product.id), "max_unit_price_kurus": 8000}
    ]


@pytest.mark.parametrize(
    ("terms", "expected_price"),
    [({"max_unit_price_kurus": 7000}, 7000), ({"max_unit_price_kurus": None}, None), ({}, 8000)],
)
def test_following_again_updates_only_the_given_terms(
    client, follow_products, product, terms, expected_price
):
    follow_products(product, max_unit_price_kurus=8000)

    follow_products(product, **terms)

    assert list_max_prices(client) == [expected_price]


def test_repeated_product_id_creates_one_alert(client, follow_products, product):
    follow_products(product, product, ProductFactory(), max_unit_price_kurus=8000)

    assert list_max_prices(client) == [8000, 8000]


@pytest.mark.parametrize("price", [0, 100_000_001, 10.5])
def test_invalid_maximum_price_is_refused(follow_products, product, price):
    response = follow_products(product, max_unit_price_kurus=price)

    assert list(response.json["field_errors"]) == ["max_unit_price_kurus"]


def test_restricted_product_is_refused(follow_products):
    response = follow_products(ProductFactory(review_status=ProductReviewStatus.RESTRICTED))

    assert response.json["code"] == "product_not_followable"


def test_unknown_product_gives_404(client):
    response = client.post("/followed-products", json={"product_ids": [str(uuid4())]})

    assert response.status_code == 404


def test_concurrent_requests_respect_the_alert_limit(
    settings, create_client, buyer, follow_products
):
    settings.max_stock_alert_count = 1
    first, second = ProductFactory.create_batch(2)
    other_client = create_client(buyer.member)

    responses = run_concurrently(
        lambda: follow_products(first), lambda: follow_products(second, client=other_client)
    )

    assert sorted(response.status_code for response in responses) == [204, 422]


def test_unfollowing_deletes_only_the_members_own_alert(
    client, create_client, follow_products, product
):
    other = PharmacyFactory()
    OfferFactory(product=product)
    follow_products(product)
    follow_products(product, client=create_client(other.member))

    client.delete(f"/followed-products/{product.id}")

    assert [alert.pharmacy_id for alert in list_rows(StockAlert)] == [other.id]


def test_list_describes_the_offers_of_other_pharmacies(client, buyer, follow_products, product):
    OfferFactory(product=product, tiers=[(1, 7500)])
    OfferFactory(product=product, tiers=[(1, 9000)])
    OfferFactory(product=product, tiers=[(1, 5000)], seller=buyer)
    follow_products(product, max_unit_price_kurus=8000)

    [alert] = client.get("/stock-alerts").json["items"]

    assert (alert["matching_offer_count"], alert["lowest_unit_price_kurus"]) == (1, 7500)


def test_list_query_count_is_constant(client, follow_products):
    follow_products(OfferFactory().product)
    with record_queries() as single_alert_queries:
        client.get("/stock-alerts")
    follow_products(*(offer.product for offer in OfferFactory.create_batch(5)))

    with record_queries() as queries:
        client.get("/stock-alerts")

    assert len(queries) == len(single_alert_queries)


def test_demand_counts_only_other_approved_pharmacies(
    client, create_client, follow_products, product
):
    others = PharmacyFactory.create_batch(3)
    follow_products(product)
    for other in others:
        follow_products(product, client=create_client(other.member))
    others[0].member.status = MemberStatus.SUSPENDED
    session.commit()

    assert client.get(f"/products/{product.id}/demand").json == {"waiting_pharmacy_count": 2}


def test_account_deletion_erases_alerts(client, follow_products):
    follow_products(OfferFactory().product)

    client.delete("/me")

    assert list_rows(StockAlert) == []
