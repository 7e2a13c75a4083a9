import pytest

from dev.factories import OfferFactory, ProductFactory
from raftan.models.offers import OfferStatus
from tests.support.database import record_queries


def list_batches(client, **query):
    return [item["batch"] for item in client.get("/listings", query_string=query).json["items"]]


@pytest.fixture
def offers(seller):
    OfferFactory(batch="OTHER")
    OfferFactory(seller=seller, batch="DELETED", status=OfferStatus.DELETED)
    return [
        OfferFactory(seller=seller, batch="A1", product__name="AĞIZ Bakım Suyu"),
        OfferFactory(seller=seller, batch="B2", product__gtin="08699999000010"),
        OfferFactory(seller=seller, batch="C3", status=OfferStatus.DRAFT),
    ]


def test_list_holds_own_offers_newest_first(client, offers):
    assert list_batches(client) == ["C3", "B2", "A1"]


def test_status_filters_the_list(client, offers):
    assert list_batches(client, status="draft") == ["C3"]


def test_counts_ignore_the_status_filter(client, offers):
    counts = client.get("/listings?status=draft").json["counts"]

    assert counts == {"active": 2, "paused": 0, "sold_out": 0, "draft": 1}


@pytest.mark.parametrize(
    ("text", "expected"),
    [("suyu agiz", ["A1"]), ("8699999000010", ["B2"]), ("c3", ["C3"]), ("%", [])],
)
def test_search_matches_name_gtin_and_batch(client, offers, text, expected):
    assert list_batches(client, q=text) == expected


def test_second_page_continues_the_first(client, offers):
    cursor = client.get("/listings?limit=2").json["next_cursor"]

    assert list_batches(client, limit=2, cursor=cursor) == ["A1"]


def test_ids_follow_the_filter(client, offers):
    assert client.get("/listings/ids?status=draft").json["offer_ids"] == [str(offers[2].id)]


def test_query_count_does_not_grow_with_the_list(client, seller):
    OfferFactory(seller=seller)
    with record_queries() as short_list_queries:
        client.get("/listings")
    OfferFactory.create_batch(5, seller=seller)
    with record_queries() as long_list_queries:
        client.get("/listings")

    assert len(long_list_queries) == len(short_list_queries)


def test_competing_price_is_the_lowest_of_other_sellers_active_offers(client, seller):
    product = ProductFactory()
    OfferFactory(product=product, seller=seller, tiers=[(1, 5000)])
    OfferFactory(product=product, status=OfferStatus.PAUSED, tiers=[(1, 6000)])
    OfferFactory(product=product, tiers=[(5, 8200)])
    OfferFactory(product=product, tiers=[(1, 9000)])

    response = client.get(f"/products/{product.id}/competition")

    assert response.json == {"lowest_price": {"unit_price_kurus": 8200, "min_qty": 5}}


def test_product_without_offers_has_no_competing_price(client):
    assert client.get(f"/products/{ProductFactory().id}/competition").json["lowest_price"] is None
