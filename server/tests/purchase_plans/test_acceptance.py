import pytest

from dev.factories import OfferFactory
from raftan.models.offers import OfferStatus
from tests.support.checkout import (
    add_to_cart,
    list_cart_lines,
    open_checkout,
    submit_cart,
    update_row,
)
from tests.support.shopping_list import accept_plan, add_to_list, get_plan


@pytest.fixture(autouse=True)
def listed_offer(isolated_app_context, client, offer):
    add_to_list(client, offer.product, 10)


def get_cart_quantities(client):
    return {line["offer"]["id"]: line["current"]["qty"] for line in list_cart_lines(client)}


def create_costlier_offer(offer):
    return OfferFactory(product=offer.product, tiers=[(1, 9900)])


def test_checkout_charges_the_plans_total(client):
    add_to_list(client, OfferFactory(seller__city="Ankara").product, 49)
    plan = get_plan(client)

    accept_plan(client, plan)

    assert submit_cart(client, total_kurus=plan["total_kurus"]).status_code == 201


def test_other_products_stay_in_the_cart(client, offer):
    other_offer = OfferFactory()
    add_to_cart(client, other_offer, 3)

    accept_plan(client, get_plan(client))

    assert get_cart_quantities(client) == {str(offer.id): 10, str(other_offer.id): 3}


@pytest.mark.parametrize(
    "changes",
    [{}, {"list_unit_price_kurus": 11_000}, {"qty_available": 2}, {"status": OfferStatus.PAUSED}],
)
def test_totals_are_equal_with_an_earlier_cart_line(client, changes):
    other_offer = OfferFactory()
    add_to_cart(client, other_offer, 3)
    update_row(other_offer, **changes)
    plan = get_plan(client)

    accept_plan(client, plan)

    assert client.get("/cart").json["total_kurus"] == plan["total_kurus"]


def test_plan_announces_the_cart_lines_that_it_replaces(client, offer):
    add_to_cart(client, create_costlier_offer(offer), 3)

    assert [line["qty"] for line in get_plan(client)["replaced_lines"]] == [3]


def test_announced_line_is_replaced(client, offer):
    add_to_cart(client, create_costlier_offer(offer), 3)

    accept_plan(client, get_plan(client))

    assert get_cart_quantities(client) == {str(offer.id): 10}


def test_line_added_after_planning_is_not_replaced(client, offer):
    costlier_offer = create_costlier_offer(offer)
    plan = get_plan(client)
    add_to_cart(client, costlier_offer, 3)

    response = accept_plan(client, plan)

    assert response.json["code"] == "plan_changed"
    assert get_cart_quantities(client) == {str(costlier_offer.id): 3}


def test_price_change_leaves_the_cart_as_it_was(client, offer):
    costlier_offer = create_costlier_offer(offer)
    add_to_cart(client, costlier_offer, 3)
    plan = get_plan(client)
    update_row(offer.tiers[0], unit_price_kurus=8501)

    response = accept_plan(client, plan)

    assert response.json["code"] == "plan_changed"
    assert get_cart_quantities(client) == {str(costlier_offer.id): 3}


@pytest.mark.parametrize("changes", [{"qty_available": 9}, {"status": OfferStatus.PAUSED}])
def test_offer_that_can_no_longer_fill_its_line_is_refused(client, offer, changes):
    plan = get_plan(client)
    update_row(offer, **changes)

    assert accept_plan(client, plan).json["code"] == "plan_changed"


def test_repeated_request_changes_nothing(client, offer):
    plan = get_plan(client)
    accept_plan(client, plan)

    response = accept_plan(client, plan)

    assert (response.status_code, get_cart_quantities(client)) == (200, {str(offer.id): 10})


def test_reserved_cart_is_not_changed(client):
    plan = get_plan(client)
    open_checkout(client, OfferFactory())

    assert accept_plan(client, plan).json["code"] == "checkout_already_open"


def test_plan_that_overfills_the_cart_is_refused(client, settings):
    settings.max_cart_line_count = 1
    add_to_cart(client, OfferFactory())

    assert accept_plan(client, get_plan(client)).json["code"] == "cart_full"
