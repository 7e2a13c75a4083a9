"""Compares the optimizer with exhaustive search, which prices with the cart's own function."""

from dataclasses import dataclass, replace
from datetime import date
from functools import cache
from itertools import product
from random import Random
from uuid import UUID

import pytest

from raftan.models.offers import Offer, PriceTier
from raftan.offers.pricing import get_unit_price
from raftan.purchase_plans.integer_program import IntegerProgram
from raftan.purchase_plans.market import Demand, Supply, build_price_bands, create_purchase
from raftan.purchase_plans.optimizer import optimize_purchases, remove_surplus

MARKET_COUNT = 300


@dataclass
class Market:
    demands: list[Demand]
    fees: dict[UUID, int]
    # By offer id: the total of each quantity from 0 to the stock.
    totals: dict[UUID, list[int]]


def create_market(seed):
    """Round prices make ties frequent, and the largest scale tests the solver's tolerances."""
    random = Random(seed)
    scale = random.choice([1, 100, 1_000_000])
    fees = {UUID(int=index): scale * random.choice([0, 2, 10, 30]) for index in range(4)}
    market = Market([], fees, {})
    for product_index in range(random.randint(1, 4)):
        supplies = [create_supply(random, market, scale) for _ in range(random.randint(1, 4))]
        qty = random.randint(1, min(9, sum(supply.stock for supply in supplies)))
        market.demands.append(Demand(UUID(int=product_index), qty, supplies))
    return market


def create_supply(random, market, scale):
    min_quantities = sorted(random.sample(range(1, 9), random.randint(0, 3)))
    prices = [scale * random.randint(4, 12) + random.choice([0, 0, 1]) for _ in range(4)]
    list_price, *tier_prices = sorted(prices, reverse=True)
    tiers = list(zip(min_quantities, tier_prices, strict=False))
    stock = random.randint(1, 7)
    offer = Offer(
        list_unit_price_kurus=list_price,
        tiers=[PriceTier(min_qty=qty, unit_price_kurus=price) for qty, price in tiers],
    )
    offer_id = UUID(int=len(market.totals))
    market.totals[offer_id] = [qty * get_unit_price(offer, qty) for qty in range(stock + 1)]
    bands = build_price_bands(stock, list_price, tiers)
    return Supply(offer_id, random.choice(list(market.fees)), date(2030, 1, 1), bands)


def search_exhaustively(market):
    """Return the lowest (total, number of products with a surplus) over every quantity."""
    best_by_sellers = {frozenset(): (0, 0)}
    for demand in market.demands:
        next_best = {}
        for sellers, (total, surplus_count) in list_best_choices(market, demand).items():
            for earlier_sellers, (earlier_total, earlier_count) in best_by_sellers.items():
                score = (total + earlier_total, surplus_count + earlier_count)
                key = sellers | earlier_sellers
                next_best[key] = min(score, next_best.get(key, score))
        best_by_sellers = next_best
    return min(
        (total + sum(market.fees[seller_id] for seller_id in sellers), surplus_count)
        for sellers, (total, surplus_count) in best_by_sellers.items()
    )


def list_best_choices(market, demand):
    best_by_sellers = {}
    for quantities in product(*(range(supply.stock + 1) for supply in demand.supplies)):
        if sum(quantities) >= demand.qty:
            pairs = list(zip(demand.supplies, quantities, strict=True))
            sellers = frozenset(supply.seller_id for supply, qty in pairs if qty)
            total = sum(market.totals[supply.offer_id][qty] for supply, qty in pairs)
            score = (total, int(sum(quantities) > demand.qty))
            best_by_sellers[sellers] = min(score, best_by_sellers.get(sellers, score))
    return best_by_sellers


def score_solution(market, solution):
    """Check that `solution` is valid, and score it as `search_exhaustively` does."""
    purchases = [purchase for group in solution.allocation.values() for purchase in group]
    assert len({purchase.supply for purchase in purchases}) == len(purchases)
    surpluses = [
        sum(purchase.qty for purchase in solution.allocation[demand]) - demand.qty
        for demand in market.demands
    ]
    assert min(surpluses) >= 0
    total = sum(market.totals[supply.offer_id][qty] for supply, qty, _ in purchases)
    total += sum(map(market.fees.get, {purchase.supply.seller_id for purchase in purchases}))
    assert solution.total_kurus == total
    return total, sum(surplus > 0 for surplus in surpluses)


@cache
def solve_markets():
    markets = {seed: create_market(seed) for seed in range(MARKET_COUNT)}
    return [
        (seed, market, optimize_purchases(market.demands, market.fees, 30))
        for seed, market in markets.items()
    ]


def test_plan_equals_exhaustive_search():
    for seed, market, solution in solve_markets():
        assert score_solution(market, solution) == search_exhaustively(market), f"seed={seed}"


def test_plan_never_costs_more_than_item_by_item():
    for seed, _, solution in solve_markets():
        assert solution.total_kurus <= solution.item_by_item_total_kurus, f"seed={seed}"


def test_finished_search_is_called_the_lowest():
    assert [seed for seed, _, solution in solve_markets() if not solution.is_lowest] == []


def test_plan_without_time_is_valid():
    for seed in range(50):
        market = create_market(seed)

        solution = optimize_purchases(market.demands, market.fees, 0)

        total, _ = score_solution(market, solution)
        assert total <= solution.item_by_item_total_kurus, f"seed={seed}"


@pytest.mark.parametrize("changes", [{"is_optimal": False}, {"lower_bound": 0}])
def test_unproven_plan_is_not_called_the_lowest(monkeypatch, changes):
    minimize = IntegerProgram.minimize
    monkeypatch.setattr(
        IntegerProgram, "minimize", lambda *arguments: replace(minimize(*arguments), **changes)
    )
    market = create_market(1)

    assert not optimize_purchases(market.demands, market.fees, 30).is_lowest


def test_surplus_that_saves_nothing_is_removed():
    supply = Supply(
        UUID(int=1), UUID(int=2), date(2030, 1, 1), build_price_bands(20, 100, [(10, 90)])
    )

    [purchase] = remove_surplus([create_purchase(supply, 10)], 9)

    assert (purchase.qty, purchase.total_kurus) == (9, 900)
