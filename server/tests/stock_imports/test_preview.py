import pytest

from dev.factories import OfferFactory, ProductFactory, create_gtin
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.offers import Offer
from tests.support.database import list_rows, record_queries
from tests.support.stock_imports import GTIN, HEADER, build_line, build_rows, write_csv


def summarize_row(row):
    return row["status"], *(problem["code"] for problem in row["problems"])


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({}, ("new",)),
        ({"batch": ""}, ("draft",)),
        ({"batch": "-"}, ("draft",)),
        ({"expiry": "10.02.2027"}, ("new",)),
        ({"expiry": "09.02.2027"}, ("refused", "expiry_too_soon")),
        ({"qty": "0"}, ("refused", "out_of_stock")),
        ({"qty": "10000"}, ("needs_correction", "qty_out_of_range")),
        ({"price": "1000000,01"}, ("needs_correction", "price_out_of_range")),
        ({"expiry": "31.12.2099"}, ("needs_correction", "expiry_too_far")),
        ({"name": ""}, ("needs_correction", "missing_name")),
        ({"qty": "", "price": "1.250"}, ("needs_correction", "missing_qty", "ambiguous_price")),
    ],
)
def test_row_gets_a_status_and_cause(preview_rows, cells, expected):
    assert summarize_row(preview_rows(build_rows(cells))[0]) == expected


def test_restricted_product_is_refused_without_asking_for_corrections(preview_rows):
    ProductFactory(gtin=GTIN, review_status=ProductReviewStatus.RESTRICTED)

    [row] = preview_rows(build_rows({"price": "1.250"}))

    assert summarize_row(row) == ("refused", "product_restricted")


def test_catalog_product_needs_no_name(preview_rows):
    ProductFactory(gtin=GTIN, name="Katalogdaki Ad")

    [row] = preview_rows(build_rows({"name": ""}))

    assert (row["status"], row["product_name"]) == ("new", "Katalogdaki Ad")


def test_listed_batch_is_an_update_whatever_its_case(preview_rows, seller):
    OfferFactory(seller=seller, product__gtin=GTIN, batch="b5542", qty_available=12)

    [row] = preview_rows(build_rows())

    assert (row["status"], row["existing_offer"]["qty_available"]) == ("update", 12)


def test_another_sellers_batch_is_not_an_update(preview_rows):
    OfferFactory(product__gtin=GTIN, batch="B5542")

    assert preview_rows(build_rows())[0]["status"] == "new"


def test_second_row_of_a_batch_names_the_first(preview_rows):
    first_row, second_row = preview_rows(build_rows({}, {"batch": "b5542"}))

    assert first_row["status"] == "new"
    assert second_row["problems"][0]["message"].startswith("Row 2 has this product and batch")


def test_row_without_stock_does_not_displace_a_stocked_duplicate(preview_rows, seller):
    OfferFactory(seller=seller, product__gtin=GTIN, batch="B5542")

    rows = preview_rows(build_rows({"qty": "0"}, {}))

    assert [row["status"] for row in rows] == ["needs_correction", "update"]


def test_preview_stores_nothing(preview_file):
    assert preview_file(write_csv([HEADER, build_line()])).status_code == 200

    assert list_rows(Product) == list_rows(Offer) == []


def test_query_count_does_not_grow_with_the_rows(preview_rows, seller):
    gtins = [create_gtin(900 + index) for index in range(5)]
    for gtin in gtins:
        OfferFactory(seller=seller, product__gtin=gtin, batch="B5542")

    with record_queries() as single_row_queries:
        preview_rows(build_rows({"gtin": gtins[0]}))
    with record_queries() as queries:
        preview_rows(build_rows(*({"gtin": gtin} for gtin in gtins)))

    assert len(queries) == len(single_row_queries)
