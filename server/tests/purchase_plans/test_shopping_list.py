from uuid import uuid4

import pytest

from dev.factories import PharmacyFactory, ProductFactory
from dev.order_factories import create_order_with_status
from raftan.account_deletion.erasure import delete_account
from raftan.models.catalog import ProductReviewStatus
from raftan.models.shopping_lists import ShoppingListLine
from raftan.purchase_plans import shopping_list
from tests.support.checkout import open_checkout, pay_checkout
from tests.support.database import list_rows, record_queries, run_concurrently
from tests.support.shopping_list import add_to_list, list_quantities


def test_new_list_is_empty(client):
    assert client.get("/shopping-list").json == {
        "lines": [],
        "max_line_count": 100,
        "min_shelf_life_months": 0,
    }


def test_adding_a_listed_product_sums_the_quantities(client, offer):
    add_to_list(client, offer.product, 3)
    add_to_list(client, offer.product, 4)

    assert list_quantities(client) == [7]


def test_concurrent_additions_all_count(create_client, buyer, offer):
    clients = [create_client(buyer.member) for _ in range(4)]

    run_concurrently(*(lambda each=each: add_to_list(each, offer.product, 1) for each in clients))

    assert list_quantities(clients[0]) == [4]


def test_added_lines_come_first_in_their_order(client):
    add_to_list(client, ProductFactory(), 1)
    lines = [{"product_id": str(ProductFactory().id), "qty": qty} for qty in (2, 3)]

    client.post("/shopping-list/lines", json={"lines": lines})

    assert list_quantities(client) == [2, 3, 1]


def test_quantity_can_be_changed(client, offer):
    add_to_list(client, offer.product)

    client.patch(f"/shopping-list/lines/{offer.product_id}", json={"qty": 2})

    assert list_quantities(client) == [2]


def test_removing_a_line_keeps_the_others(client, offer):
    add_to_list(client, offer.product)
    add_to_list(client, ProductFactory(), 3)

    client.delete(f"/shopping-list/lines/{offer.product_id}")

    assert list_quantities(client) == [3]


def test_clearing_leaves_other_members_lists(client, create_client, offer):
    other_client = create_client(PharmacyFactory().member)
    add_to_list(other_client, offer.product)
    add_to_list(client, offer.product)

    client.delete("/shopping-list/lines")

    assert (list_quantities(client), list_quantities(other_client)) == ([], [10])


def test_full_list_refuses_another_product(client, monkeypatch):
    monkeypatch.setattr(shopping_list, "MAX_LINE_COUNT", 1)
    add_to_list(client, ProductFactory())

    assert add_to_list(client, ProductFactory()).json["code"] == "shopping_list_full"


def test_sum_above_the_maximum_quantity_is_refused(client, offer):
    add_to_list(client, offer.product, 9999)

    assert add_to_list(client, offer.product, 1).json["code"] == "shopping_list_qty_too_large"


def test_restricted_product_is_refused(client):
    product = ProductFactory(review_status=ProductReviewStatus.RESTRICTED)

    assert add_to_list(client, product).json["code"] == "shopping_list_product_restricted"


def test_unknown_product_is_not_found(client):
    assert add_to_list(client, ProductFactory.build(id=uuid4())).status_code == 404


def test_past_order_adds_its_quantities(client, buyer):
    order = create_order_with_status("confirmed", buyer=buyer, qty=12)

    client.post(f"/shopping-list/orders/{order.id}")

    assert list_quantities(client) == [12]


def test_another_buyers_order_is_not_found(client):
    order = create_order_with_status("paid")

    assert client.post(f"/shopping-list/orders/{order.id}").status_code == 404


@pytest.mark.parametrize(("paid_qty", "expected"), [(4, [6]), (10, []), (12, [])])
def test_paid_units_leave_the_list(client, offer, paid_qty, expected):
    add_to_list(client, offer.product, 10)

    pay_checkout(open_checkout(client, offer, qty=paid_qty))

    assert list_quantities(client) == expected


def test_unpaid_units_stay_on_the_list(client, offer):
    add_to_list(client, offer.product, 10)

    open_checkout(client, offer)

    assert list_quantities(client) == [10]


def test_bought_product_can_be_listed_again(client, offer):
    add_to_list(client, offer.product, 10)
    pay_checkout(open_checkout(client, offer))

    add_to_list(client, offer.product, 3)

    assert list_quantities(client) == [3]


def test_query_count_is_independent_of_the_lines(client):
    query_counts = []
    for _ in range(2):
        add_to_list(client, ProductFactory())
        with record_queries() as statements:
            client.get("/shopping-list")
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]


def test_account_deletion_erases_the_list(client, buyer, offer):
    add_to_list(client, offer.product)

    delete_account(buyer.member)

    assert list_rows(ShoppingListLine) == []
