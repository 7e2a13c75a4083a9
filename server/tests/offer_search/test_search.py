from datetime import date

import pytest

from dev.factories import OfferFactory, PharmacyFactory, ProductFactory
from raftan.models.catalog import ProductForm
from raftan.models.offers import OfferStatus
from raftan.offers import search as offer_search
from raftan.offers.schemas import OfferSummarySchema
from tests.support.database import record_queries

SORTS = ["relevance", "price", "discount", "expiry", "newest"]


@pytest.fixture
def search_offers(buyer_client):
    return lambda **query: buyer_client.get("/offers", query_string=query).json


@pytest.fixture(params=["narrow", "medium", "broad"])
def each_query_plan(request, monkeypatch):
    if request.param != "narrow":
        monkeypatch.setattr(offer_search, "MAX_NARROW_PRODUCT_COUNT", 0)
    if request.param == "broad":
        monkeypatch.setattr(offer_search, "MAX_SORTED_PRODUCT_COUNT", 0)


def list_ids(page):
    return [item["id"] for item in page["items"]]


def format_ids(*offers):
    return [str(offer.id) for offer in offers]


def test_row_shows_the_best_reachable_tier(search_offers):
    OfferFactory(qty_available=20, tiers=[(10, 8500), (50, 7500)])

    [item] = search_offers()["items"]

    assert (item["best_min_qty"], item["best_unit_price_kurus"]) == (10, 8500)


def test_row_has_the_form_of_its_schema(search_offers):
    offer = OfferFactory(product__name='Krem "Çift" \\ Etki', product__form=ProductForm.TUBE)

    [item] = search_offers()["items"]

    assert item == OfferSummarySchema().dump(offer)


def test_restricted_products_do_not_select_the_plan(search_offers, monkeypatch):
    monkeypatch.setattr(offer_search, "MAX_SORTED_PRODUCT_COUNT", 2)
    ProductFactory.create_batch(3, name="Krem İlaç", review_status="restricted")
    offers = [OfferFactory(product__name=name) for name in ("Krem Dermalis", "Dermalis Kremi")]

    assert list_ids(search_offers(q="krem")) == format_ids(*offers)


@pytest.mark.parametrize("status", sorted(set(OfferStatus) - {OfferStatus.ACTIVE}))
def test_inactive_offer_is_not_found(search_offers, status):
    OfferFactory(status=status)

    assert search_offers(q="vitanova")["items"] == []


@pytest.mark.usefixtures("each_query_plan")
@pytest.mark.parametrize("sort", SORTS)
def test_text_selects_the_offers_of_matching_products(search_offers, sort):
    offer = OfferFactory(product__name="AĞIZ Bakım Suyu")
    OfferFactory(product__name="Diş Macunu")

    assert list_ids(search_offers(q="suyu agiz", sort=sort)) == format_ids(offer)


def test_typo_is_reported_as_corrected(search_offers):
    OfferFactory(product__name="Vitanova Damla")

    page = search_offers(q="vitnova")

    assert (len(page["items"]), page["is_corrected"]) == (1, True)


@pytest.mark.parametrize("parameter", ["q", "gtin"])
@pytest.mark.parametrize("text", ["12345670", "000012345670", "0000012345670", "00000012345670"])
def test_gtin_matches_in_each_length(search_offers, parameter, text):
    offer = OfferFactory(product__gtin="00000012345670")
    OfferFactory()

    assert list_ids(search_offers(**{parameter: text})) == format_ids(offer)


@pytest.mark.parametrize(
    ("query", "matching_fields", "other_fields"),
    [
        ({"city": "Van"}, {"seller__city": "Van"}, {"seller__city": "Ordu"}),
        ({"category": "oral_care"}, {"product__category": "oral_care"}, {}),
        (
            {"expiry_after": "2040-06-30"},
            {"expiry_date": date(2040, 7, 1)},
            {"expiry_date": date(2040, 6, 30)},
        ),
        ({"min_discount_percent": 15}, {"tiers": [(1, 8500)]}, {"tiers": [(1, 8510)]}),
    ],
)
def test_filter_excludes_other_offers(search_offers, query, matching_fields, other_fields):
    offer = OfferFactory(**matching_fields)
    OfferFactory(**other_fields)

    assert list_ids(search_offers(**query)) == format_ids(offer)


@pytest.mark.parametrize(
    ("sort", "first_fields", "second_fields"),
    [
        ("price", {"tiers": [(1, 5000)]}, {"tiers": [(1, 6000)]}),
        ("discount", {"list_unit_price_kurus": 20_000}, {}),
        ("expiry", {"expiry_date": date(2041, 1, 1)}, {"expiry_date": date(2040, 1, 1)}),
    ],
)
def test_sort_puts_the_best_offer_first(search_offers, sort, first_fields, second_fields):
    offers = [OfferFactory(**first_fields), OfferFactory(**second_fields)]

    assert list_ids(search_offers(sort=sort)) == format_ids(*offers)


def test_newest_offer_comes_first_without_a_text(search_offers):
    older, newer = OfferFactory.create_batch(2)

    assert list_ids(search_offers()) == format_ids(newer, older)


def test_relevance_sorts_by_rank_and_then_by_price(search_offers):
    product = ProductFactory(name="Krem Dermalis")
    prefix_match = OfferFactory(product__name="Dermalis Kremi", tiers=[(1, 1000)])
    expensive = OfferFactory(product=product, tiers=[(1, 9000)])
    cheap = OfferFactory(product=product, tiers=[(1, 8000)])

    assert list_ids(search_offers(q="krem")) == format_ids(cheap, expensive, prefix_match)


@pytest.mark.usefixtures("each_query_plan")
@pytest.mark.parametrize("sort", SORTS)
def test_paging_returns_each_of_equal_offers_once(search_offers, sort):
    seller = PharmacyFactory()
    offers = [
        OfferFactory(seller=seller, product=product)
        for product in ProductFactory.create_batch(2) * 3
    ]

    first_page = search_offers(q="vitanova", sort=sort, limit=4)
    last_page = search_offers(q="vitanova", sort=sort, limit=4, cursor=first_page["next_cursor"])

    assert sorted(list_ids(first_page) + list_ids(last_page)) == sorted(format_ids(*offers))


@pytest.mark.usefixtures("each_query_plan")
def test_price_order_holds_across_products_and_pages(search_offers):
    products = ProductFactory.create_batch(4)
    prices = [1000, 2000, 3000, 4000, 5000, 6000, 7000, 8000]
    for index, price in zip([0, 0, 1, 2, 0, 3, 1, 3], prices, strict=True):
        OfferFactory(product=products[index], tiers=[(1, price)])

    pages = [search_offers(q="vitanova", sort="price", limit=1)]
    while cursor := pages[-1]["next_cursor"]:
        pages.append(search_offers(q="vitanova", sort="price", limit=1, cursor=cursor))

    assert [page["items"][0]["best_unit_price_kurus"] for page in pages] == prices


def test_text_and_category_combine(search_offers):
    offer = OfferFactory(product__name="Pişik Kremi", product__category="mother_and_baby")
    OfferFactory(product__name="Güneş Kremi", product__category="skin_care")

    assert list_ids(search_offers(q="krem", category="mother_and_baby")) == format_ids(offer)


def test_result_count_includes_later_pages(search_offers):
    OfferFactory.create_batch(3)

    page = search_offers(q="vitanova", limit=1)

    assert (page["result_count"], page["is_count_capped"]) == (3, False)


def test_result_count_is_capped(search_offers, monkeypatch):
    monkeypatch.setattr(offer_search, "MAX_RESULT_COUNT", 2)
    OfferFactory.create_batch(3)

    page = search_offers(limit=1)

    assert (page["result_count"], page["is_count_capped"]) == (2, True)


@pytest.mark.parametrize(
    "query",
    [{"gtin": "8699999000011"}, {"min_discount_percent": 101}, {"q": "a\x00"}, {"cursor": "x"}],
)
def test_invalid_parameter_is_named(search_offers, query):
    assert list(search_offers(**query)["field_errors"]) == list(query)


def test_query_count_is_constant(search_offers):
    OfferFactory()
    with record_queries() as queries_for_one:
        search_offers(q="vitanova")
    OfferFactory.create_batch(4)

    with record_queries() as queries_for_five:
        search_offers(q="vitanova")

    assert len(queries_for_five) == len(queries_for_one)
