from datetime import date

import pytest

from dev.factories import OfferFactory, ProductFactory, create_gtin
from dev.order_factories import advance_order_to, create_order_with_status, set_carrier_status
from raftan.gateways.carrier import CarrierStatus
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.offers import Offer, OfferStatus, PauseReason, PriceTier
from raftan.models.orders import OrderStatus
from raftan.stock_imports import publishing
from tests.support.database import list_rows, reload_row, run_concurrently
from tests.support.stock_imports import GTIN, OTHER_GTIN, build_rows

STEPS = [{"months_before_expiry": 6, "discount_percent": 50}]


@pytest.fixture
def product():
    return ProductFactory(gtin=GTIN)


@pytest.fixture
def offer(seller, product):
    return OfferFactory(seller=seller, product=product, batch="B5542", qty_available=40)


@pytest.fixture
def get_listing(client):
    def get_only_listing():
        [listing] = client.get("/listings").json["items"]
        return listing

    return get_only_listing


def list_prices(tiers):
    return [(tier["min_qty"], tier["unit_price_kurus"]) for tier in tiers]


def select_source_fields(rows):
    return [{key: row[key] for key in ("number", "cells", "shipped_qty")} for row in rows]


def test_row_becomes_an_active_offer_with_the_tier_discounts(publish_rows, product, get_listing):
    publish_rows(build_rows({"price": "19,99"}))

    listing = get_listing()
    assert (listing["status"], listing["qty_available"]) == ("active", 40)
    assert list_prices(listing["tiers"]) == [(1, 1799), (5, 1639)]


def test_unknown_barcode_becomes_a_product_with_the_defaults(publish_rows):
    publish_rows(build_rows({}, {"batch": "C1"}), category="oral_care", vat_percent=10)

    [product] = list_rows(Product)
    assert (product.gtin, product.category, product.vat_percent) == (GTIN, "oral_care", 10)


def test_result_counts_offers_that_wait_for_review(publish_rows):
    assert publish_rows(build_rows()).json["review_count"] == 1


def test_invalid_row_is_skipped_and_creates_no_product(publish_rows, product):
    result = publish_rows(build_rows({}, {"gtin": OTHER_GTIN, "expiry": "01.01.2020"})).json

    assert (result["new_count"], result["skipped_rows"][0]["number"]) == (1, 3)
    assert list_rows(Product) == [product]


def test_restricted_product_is_not_published(publish_rows):
    ProductFactory(gtin=GTIN, review_status=ProductReviewStatus.RESTRICTED)

    [row] = publish_rows(build_rows()).json["skipped_rows"]

    assert (row["status"], list_rows(Offer)) == ("refused", [])


def test_invalid_tiers_store_nothing(publish_rows):
    tiers = [{"min_qty": 20, "discount_percent": 10}, {"min_qty": 10, "discount_percent": 20}]

    response = publish_rows(build_rows(), tiers=tiers)

    assert (response.json["code"], list_rows(Product)) == ("tier_qty_not_increasing", [])


def test_too_many_rows_are_refused(publish_rows):
    assert list(publish_rows([{}] * 10_001).json["field_errors"]) == ["rows"]


def test_row_without_batch_stays_one_draft(publish_rows, product, get_listing):
    publish_rows(build_rows({"batch": ""}))
    publish_rows(build_rows({"batch": "", "qty": "7"}))

    listing = get_listing()
    assert (listing["status"], listing["qty_available"]) == ("draft", 7)


def test_row_with_a_batch_publishes_the_batchless_draft(publish_rows, product, get_listing):
    publish_rows(build_rows({"batch": ""}))

    publish_rows(build_rows())

    listing = get_listing()
    assert (listing["status"], listing["batch"]) == ("active", "B5542")


@pytest.mark.parametrize("batches", [["", "B5542"], ["B5542", ""], ["B5542", "C1"]])
def test_draft_is_updated_by_one_row_only(publish_rows, product, batches):
    publish_rows(build_rows({"batch": ""}))

    publish_rows(build_rows(*({"batch": batch} for batch in batches)))

    assert sorted(offer.batch for offer in list_rows(Offer)) == sorted(batches)


def test_row_without_batch_asks_whether_it_is_the_listed_one(publish_rows, product):
    publish_rows(build_rows())

    [row] = publish_rows(build_rows({"batch": ""})).json["skipped_rows"]

    assert row["problems"][0]["readings"] == ["B5542"]


def test_second_import_updates_the_offer(publish_rows, offer, get_listing):
    result = publish_rows(build_rows({"qty": "36", "price": "200", "expiry": "04/2031"})).json

    assert result["update_count"] == 1
    assert list_prices(get_listing()["tiers"]) == [(1, 18_000), (5, 16_400)]
    reload_row(offer)
    assert (offer.qty_available, offer.best_unit_price_kurus) == (36, 16_400)
    assert offer.expiry_date == date(2031, 4, 30)


def test_batch_that_lost_its_leading_zeros_updates_the_offer(publish_rows, product, get_listing):
    publish_rows(build_rows({"batch": "00417"}))

    publish_rows(build_rows({"batch": "417", "qty": "7"}))

    listing = get_listing()
    assert (listing["batch"], listing["qty_available"]) == ("00417", 7)


def test_every_chunk_is_stored(publish_rows, offer, monkeypatch):
    monkeypatch.setattr(publishing, "CHUNK_SIZE", 2)

    publish_rows(build_rows({}, *({"gtin": create_gtin(900 + index)} for index in range(4))))

    assert (len(list_rows(Offer)), len(list_rows(PriceTier))) == (5, 10)


def test_simultaneous_imports_create_one_offer(publish_rows):
    run_concurrently(*[lambda: publish_rows(build_rows())] * 2)

    assert len(list_rows(Offer)) == 1


def test_paused_offer_stays_paused(publish_rows, client, offer):
    client.patch(f"/offers/{offer.id}", json={"status": "paused"})

    publish_rows(build_rows())

    assert reload_row(offer).pause_reason is PauseReason.SELLER


def test_quantity_of_zero_ends_the_sale(publish_rows, offer):
    publish_rows(build_rows({"qty": "0"}))

    assert (reload_row(offer).status, offer.qty_available) == (OfferStatus.SOLD_OUT, 0)


@pytest.mark.parametrize(
    ("status", "expected_qty"),
    [("awaiting_payment", 36), ("paid", 36), ("shipped", 36), ("delivered", 40), ("cancelled", 40)],
)
def test_sold_units_in_the_stockroom_are_not_offered(publish_rows, offer, status, expected_qty):
    create_order_with_status(status, offer=offer, qty=4)

    publish_rows(build_rows())

    assert reload_row(offer).qty_available == expected_qty


def test_units_that_the_carrier_took_are_not_subtracted(publish_rows, offer):
    order = create_order_with_status("shipped", offer=offer, qty=4)
    set_carrier_status(order, CarrierStatus.IN_TRANSIT)

    publish_rows(build_rows({"qty": "36"}))

    assert reload_row(offer).qty_available == 36


def test_units_sold_from_a_deleted_offer_are_not_offered(publish_rows, client, offer, get_listing):
    create_order_with_status("paid", offer=offer, qty=4)
    client.delete(f"/offers/{offer.id}")

    publish_rows(build_rows())

    assert get_listing()["qty_available"] == 36


@pytest.mark.parametrize("status", ["paid", "delivered"])
def test_sale_after_the_preview_stands(preview_rows, publish_rows, offer, status):
    create_order_with_status("delivered", offer=offer, qty=10)
    rows = preview_rows(build_rows({"qty": "30"}))
    create_order_with_status(status, offer=offer, qty=4)

    publish_rows(select_source_fields(rows))

    assert reload_row(offer).qty_available == 26


def test_cancellation_after_an_import_restores_the_files_quantity(publish_rows, offer):
    order = create_order_with_status("paid", offer=offer, qty=4)
    publish_rows(build_rows())

    advance_order_to(order, OrderStatus.CANCELLED)

    assert (reload_row(offer).qty_available, offer.qty_sold) == (40, 0)


def test_expiry_pricing_stops_at_the_minimum_percentage(publish_rows, product, get_listing):
    expiry_pricing = {"steps": STEPS, "min_price_percent": 60}

    publish_rows(build_rows({"expiry": "04/2027"}), expiry_pricing=expiry_pricing)

    assert list_prices(get_listing()["current_tiers"]) == [(1, 6000)]


def test_import_without_expiry_pricing_keeps_the_offers_own(publish_rows, product, get_listing):
    publish_rows(build_rows(), expiry_pricing={"steps": STEPS, "min_price_percent": 60})

    publish_rows(build_rows({"qty": "12"}))

    assert get_listing()["expiry_pricing"] == {"steps": STEPS, "min_unit_price_kurus": 6000}


@pytest.mark.parametrize(
    ("price", "expected_tiers"), [("70", [(1, 6300), (5, 6000)]), ("50", [(1, 5000), (5, 5000)])]
)
def test_tiers_stop_at_the_offers_own_minimum_price(
    publish_rows, product, get_listing, price, expected_tiers
):
    publish_rows(build_rows(), expiry_pricing={"steps": STEPS, "min_price_percent": 60})

    publish_rows(build_rows({"price": price}))

    assert list_prices(get_listing()["tiers"]) == expected_tiers
