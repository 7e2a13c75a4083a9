import re

from dev.factories import OfferFactory
from dev.order_factories import create_order_with_status
from raftan.order_documents import pick_list
from raftan.order_numbers import format_order_number
from tests.support.database import record_queries

PATH = "/orders/pick-list"


def test_one_batch_is_summed_across_orders(seller, read_pages):
    offer = OfferFactory(seller=seller)
    orders = [create_order_with_status("paid", offer=offer, qty=qty) for qty in (3, 4)]
    first, second = (format_order_number(order.number) for order in orders)

    [text] = read_pages(PATH)

    assert f"{first} × 3 {second} × 4 7" in text


def test_batch_of_many_orders_continues_in_another_row(seller, read_pages, monkeypatch):
    monkeypatch.setattr(pick_list, "MAX_ORDERS_PER_ROW", 2)
    offer = OfferFactory(seller=seller)
    for _ in range(3):
        create_order_with_status("paid", offer=offer, qty=5)

    [text] = read_pages(PATH)

    assert re.findall(r"× 5 (\d{1,2}) ", text) == ["10", "5"]


def test_only_the_sellers_paid_orders_are_listed(create_sale, read_pages):
    for status in ("awaiting_payment", "paid", "shipped"):
        create_sale(status, batch=f"B-{status}")
    create_order_with_status("paid", offer=OfferFactory(batch="B-foreign"))

    [text] = read_pages(PATH)

    assert re.findall(r"B-\w+", text) == ["B-paid"]


def test_products_are_sorted_ignoring_case_and_diacritics(create_sale, read_pages):
    for name in ("Zencefil Krem", "İzmirli Krem", "çilek Krem"):
        create_sale(product__name=name)

    [text] = read_pages(PATH)

    assert re.findall(r"(\w+) Krem", text) == ["çilek", "İzmirli", "Zencefil"]


def test_orders_past_the_line_limit_are_counted_in_a_note(settings, create_sale, read_pages):
    settings.max_pick_list_line_count = 1
    for batch in ("B-first", "B-second", "B-third"):
        create_sale(batch=batch)

    [text] = read_pages(PATH)

    assert re.findall(r"Kalan \d+|B-\w+", text) == ["Kalan 2", "B-first"]


def test_seller_without_paid_orders_is_refused(client):
    assert client.get(PATH).json["code"] == "nothing_to_pick"


def test_query_count_is_constant(client, create_sale):
    create_sale()
    with record_queries() as single_order_queries:
        client.get(PATH)
    for _ in range(3):
        create_sale()

    with record_queries() as queries:
        client.get(PATH)

    assert len(queries) == len(single_order_queries)
