from datetime import timedelta

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from raftan.checkout.availability import get_unavailability_reason, select_purchasable_offers
from raftan.clock import get_current_date
from raftan.database import session
from raftan.gateways.errors import GatewayUnavailableError
from raftan.models.members import MemberStatus
from raftan.models.offers import OfferStatus
from raftan.purchase_plans.solver_threads import get_solver_semaphore
from tests.support.checkout import add_to_cart, open_checkout
from tests.support.database import record_queries
from tests.support.shopping_list import add_to_list, get_plan, list_plan_lines


def create_flat_offer(price_kurus, **fields):
    return OfferFactory(list_unit_price_kurus=price_kurus, tiers=[(1, price_kurus)], **fields)


def list_planned_quantities(plan):
    return sorted(line["qty"] for line in list_plan_lines(plan))


def summarize_differences(differences):
    return [(item["listed_qty"], item["planned_qty"]) for item in differences]


@pytest.fixture
def two_product_list(client):
    """One seller has both products, each for 1.00 more than another seller."""
    seller = PharmacyFactory()
    for _ in range(2):
        product = create_flat_offer(10_000).product
        create_flat_offer(10_100, product=product, seller=seller)
        add_to_list(client, product, 1)


def test_empty_list_has_an_empty_plan(client):
    assert get_plan(client)["groups"] == []


@pytest.mark.usefixtures("two_product_list")
def test_one_shipping_fee_outweighs_lower_prices(client):
    plan = get_plan(client)

    assert (plan["total_kurus"], plan["saving_kurus"], plan["is_lowest"]) == (25_690, 5290, True)


@pytest.mark.usefixtures("two_product_list")
def test_plan_stopped_by_the_time_limit_is_not_the_lowest(client, settings):
    settings.plan_time_limit_seconds = 0

    plan = get_plan(client)

    assert (plan["is_lowest"], list_planned_quantities(plan)) == (False, [1, 1])


def test_product_is_split_across_offers(client):
    product = create_flat_offer(5000, qty_available=6).product
    create_flat_offer(10_000, product=product)
    add_to_list(client, product, 10)

    assert list_planned_quantities(get_plan(client)) == [4, 6]


def test_cheaper_tier_is_reported_as_a_surplus(client, offer):
    add_to_list(client, offer.product, 9)

    assert summarize_differences(get_plan(client)["surpluses"]) == [(9, 10)]


def test_tier_with_an_equal_total_adds_no_units(client):
    add_to_list(client, OfferFactory(tiers=[(10, 9000)]).product, 9)

    assert list_planned_quantities(get_plan(client)) == [9]


def test_partly_available_product_takes_the_whole_stock(client, offer):
    add_to_list(client, offer.product, 200)

    assert summarize_differences(get_plan(client)["shortages"]) == [(200, 120)]


def test_own_offer_leaves_the_product_unavailable(client, buyer):
    add_to_list(client, OfferFactory(seller=buyer).product)

    assert summarize_differences(get_plan(client)["shortages"]) == [(10, 0)]


def test_stock_below_the_minimum_shelf_life_is_reported(client):
    add_to_list(client, OfferFactory(expiry_date=get_current_date() + timedelta(days=170)).product)
    client.patch("/shopping-list", json={"min_shelf_life_months": 6})

    [shortage] = get_plan(client)["shortages"]

    assert (shortage["planned_qty"], shortage["short_dated_qty"]) == (0, 120)


def test_seller_in_the_cart_adds_no_shipping(client, offer):
    add_to_cart(client, offer)
    product = create_flat_offer(10_000).product
    create_flat_offer(12_000, product=product, seller=offer.seller)
    add_to_list(client, product, 1)

    assert get_plan(client)["total_kurus"] == 85_000 + 12_000 + 5490


def test_purchasable_offers_agree_with_the_carts_rule(buyer):
    offers = [
        *(OfferFactory(status=status) for status in OfferStatus),
        *(OfferFactory(seller__member__status=status) for status in MemberStatus),
        *(OfferFactory(expiry_date=get_current_date() + timedelta(days=days)) for days in (29, 30)),
        OfferFactory(seller=buyer),
        OfferFactory(qty_available=0),
    ]

    assert set(session.scalars(select_purchasable_offers(buyer))) == {
        offer for offer in offers if get_unavailability_reason(offer, buyer) is None
    }


def test_open_checkout_prevents_planning(client, offer):
    open_checkout(client, offer)

    assert client.get("/shopping-list/plan").json["code"] == "checkout_already_open"


def test_missing_shipping_quote_prevents_planning(client, offer, gateways, monkeypatch):
    def raise_unavailable(*_):
        raise GatewayUnavailableError

    monkeypatch.setattr(gateways.carrier, "get_quotes", raise_unavailable)
    add_to_list(client, offer.product)

    assert client.get("/shopping-list/plan").json["code"] == "shipping_unavailable"


def test_request_is_refused_while_every_solver_is_busy(client, settings):
    settings.plan_max_concurrent_count, settings.plan_queue_timeout_seconds = 1, 0

    with get_solver_semaphore(1):
        response = client.get("/shopping-list/plan")

    assert (response.status_code, response.json["code"]) == (503, "planner_busy")


def test_plans_are_rate_limited(client, settings):
    settings.plan_rate_limit_per_member = "1 per minute"
    get_plan(client)

    assert client.get("/shopping-list/plan").status_code == 429


def test_query_count_is_independent_of_the_list(client):
    query_counts = []
    for _ in range(2):
        add_to_list(client, OfferFactory().product)
        add_to_cart(client, OfferFactory())
        get_plan(client)  # Fills the cache of shipping fees.
        with record_queries() as statements:
            get_plan(client)
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
