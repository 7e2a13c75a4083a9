"""Narrows a product's price bands to those that an optimal plan can need."""

from bisect import bisect_left
from collections.abc import Iterator
from itertools import accumulate
from typing import NamedTuple

from raftan.purchase_plans.item_by_item import list_simple_choices
from raftan.purchase_plans.market import (
    Demand,
    ShippingFees,
    Supply,
    find_cheapest_purchase,
    sum_with_shipping,
)


class Candidate(NamedTuple):
    supply: Supply
    min_qty: int
    max_qty: int
    unit_price_kurus: int


class PriceCurve:
    """The cumulative quantity and cost of (unit price, quantity) lots, cheapest first."""

    def __init__(self, lots: list[tuple[int, int]]) -> None:
        lots = sorted(lots)
        self.prices = [price for price, _ in lots]
        self.quantities = [0, *accumulate(qty for _, qty in lots)]
        self.costs = [0, *accumulate(price * qty for price, qty in lots)]

    def count_cheaper_units(self, unit_price_kurus: int) -> int:
        return self.quantities[bisect_left(self.prices, unit_price_kurus)]

    def calculate_cost(self, qty: int) -> int:
        if qty <= 0:
            return 0
        index = bisect_left(self.quantities, qty) - 1
        return self.costs[index] + (qty - self.quantities[index]) * self.prices[index]


def list_candidates(demand: Demand, fees: ShippingFees) -> list[Candidate]:
    """Drop a band whose goods alone cost more than another choice does with its shipping."""
    upper_bound_kurus = min(
        sum_with_shipping(choice, fees) for choice in list_simple_choices(demand)
    )
    lower_bounds = PriceCurve([get_cheapest_lot(supply, demand.qty) for supply in demand.supplies])
    return [
        candidate
        for candidate in list_undominated_bands(demand)
        if candidate.min_qty * candidate.unit_price_kurus
        + lower_bounds.calculate_cost(demand.qty - candidate.min_qty)
        <= upper_bound_kurus
    ]


def get_cheapest_lot(supply: Supply, demand_qty: int) -> tuple[int, int]:
    """Return a lower bound on the price of a needed unit, and the number of such units."""
    qty = min(supply.stock, demand_qty)
    return find_cheapest_purchase(supply, qty, supply.stock).total_kurus // qty, qty


def list_undominated_bands(demand: Demand) -> Iterator[Candidate]:
    """An offer with the whole quantity shares the product only with cheaper, smaller offers.

    Prices do not rise with the quantity, so it can take over the units of any costlier offer.
    """
    small_offers = PriceCurve(
        [
            (supply.bands[-1].unit_price_kurus, supply.stock)
            for supply in demand.supplies
            if supply.stock < demand.qty
        ]
    )
    for supply in demand.supplies:
        for min_qty, max_qty, price in supply.bands:
            if supply.stock >= demand.qty:
                min_qty = max(min_qty, demand.qty - small_offers.count_cheaper_units(price))
            if min_qty <= max_qty:
                yield Candidate(supply, min_qty, min(max_qty, max(min_qty, demand.qty)), price)
