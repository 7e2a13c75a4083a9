"""Finds the cheapest allocation with HiGHS. docs/shopping-list.md explains the program."""

from collections.abc import Sequence
from dataclasses import dataclass
from time import monotonic
from uuid import UUID

from raftan.purchase_plans.candidates import Candidate, list_candidates
from raftan.purchase_plans.integer_program import IntegerProgram
from raftan.purchase_plans.item_by_item import choose_item_by_item
from raftan.purchase_plans.market import (
    Allocation,
    Demand,
    Purchase,
    ShippingFees,
    calculate_total,
    create_purchase,
    find_cheapest_purchase,
)

# Surplus units lose a tie. All penalties together are too small to change another comparison.
MAX_TOTAL_PENALTY_KURUS = 0.25
# Totals are integers, so no total lies between the lower bound and one that is this close to it.
MAX_BOUND_DISTANCE_KURUS = 0.5


@dataclass(frozen=True)
class Solution:
    allocation: Allocation
    total_kurus: int
    item_by_item_total_kurus: int
    is_lowest: bool


def optimize_purchases(
    demands: Sequence[Demand], fees: ShippingFees, time_limit_seconds: float
) -> Solution:
    """Return the best allocation found in time, which never costs more than item by item."""
    if not demands:
        return Solution({}, 0, 0, is_lowest=True)
    deadline = monotonic() + time_limit_seconds
    item_by_item = choose_item_by_item(demands)
    model = PurchaseModel(fees, MAX_TOTAL_PENALTY_KURUS / len(demands))
    for demand in demands:
        model.add_demand(demand)
    result = model.program.minimize(max(deadline - monotonic(), 0))

    solver_allocation = model.read_allocation(result.values) if result.values else None
    allocation = min(
        (solver_allocation or item_by_item, item_by_item),
        key=lambda allocation: calculate_total(allocation, fees),
    )
    total_kurus = calculate_total(allocation, fees)
    is_lowest = result.is_optimal and total_kurus - result.lower_bound < MAX_BOUND_DISTANCE_KURUS
    return Solution(allocation, total_kurus, calculate_total(item_by_item, fees), is_lowest)


class PurchaseModel:
    def __init__(self, fees: ShippingFees, surplus_penalty: float) -> None:
        self.fees = fees
        self.surplus_penalty = surplus_penalty
        self.program = IntegerProgram()
        self.seller_columns: dict[UUID, int] = {}
        self.candidate_columns: dict[Demand, dict[Candidate, int]] = {}

    def add_demand(self, demand: Demand) -> None:
        columns = self.candidate_columns[demand] = {}
        unit_terms: dict[int, int] = {}
        offer_rows: dict[UUID, dict[int, int]] = {}
        for candidate in list_candidates(demand, self.fees):
            supply, min_qty, max_qty, price = candidate
            penalty = self.surplus_penalty if min_qty > demand.qty else 0
            column = columns[candidate] = self.program.add_binary(min_qty * price + penalty)
            unit_terms[column] = min(min_qty, demand.qty)
            if max_qty > min_qty:
                extra_column = self.program.add_continuous(price, max_qty - min_qty)
                self.program.add_row({extra_column: 1, column: min_qty - max_qty}, upper=0)
                unit_terms[extra_column] = 1
            seller_terms = {self.get_seller_column(supply.seller_id): -1}
            offer_rows.setdefault(supply.offer_id, seller_terms)[column] = 1

        # An offer sells in one band at most, and only if its seller's fee is paid.
        for terms in offer_rows.values():
            self.program.add_row(terms, upper=0)
        self.program.add_row(unit_terms, lower=demand.qty)
        # The minimum quantities of several bands can add up to a surplus too.
        surplus_column = self.program.add_binary(self.surplus_penalty)
        self.program.add_row(unit_terms | {surplus_column: -demand.qty}, upper=demand.qty)

    def get_seller_column(self, seller_id: UUID) -> int:
        if seller_id not in self.seller_columns:
            self.seller_columns[seller_id] = self.program.add_binary(self.fees[seller_id])
        return self.seller_columns[seller_id]

    def read_allocation(self, values: Sequence[float]) -> Allocation | None:
        """Take only the choice of bands from the solver. Return None if they lack units."""
        allocation = {}
        for demand, columns in self.candidate_columns.items():
            chosen = [candidate for candidate, column in columns.items() if round(values[column])]
            if sum(candidate.max_qty for candidate in chosen) < demand.qty:
                return None
            allocation[demand] = remove_surplus(fill_bands(chosen, demand.qty), demand.qty)
        return allocation


def fill_bands(candidates: Sequence[Candidate], demand_qty: int) -> list[Purchase]:
    """Buy each band's minimum, and the remaining units from the cheapest bands."""
    remaining_qty = max(demand_qty - sum(candidate.min_qty for candidate in candidates), 0)
    purchases = []
    for candidate in sorted(candidates, key=lambda candidate: candidate.unit_price_kurus):
        extra_qty = min(remaining_qty, candidate.max_qty - candidate.min_qty)
        remaining_qty -= extra_qty
        purchases.append(create_purchase(candidate.supply, candidate.min_qty + extra_qty))
    return purchases


def remove_surplus(purchases: Sequence[Purchase], demand_qty: int) -> list[Purchase]:
    """Drop the surplus units that save nothing, which an interrupted search can leave."""
    surplus_qty = sum(purchase.qty for purchase in purchases) - demand_qty
    kept_purchases: list[Purchase] = []
    for supply, qty, _ in reversed(purchases):
        if qty <= surplus_qty:
            surplus_qty -= qty
            continue
        purchase = find_cheapest_purchase(supply, qty - surplus_qty, qty)
        surplus_qty -= qty - purchase.qty
        kept_purchases.insert(0, purchase)
    return kept_purchases
