"""What a buyer chooses who compares one product's offers at a time and ignores shipping."""

from collections.abc import Sequence

from raftan.purchase_plans.market import (
    Allocation,
    Demand,
    Purchase,
    create_purchase,
    find_cheapest_purchase,
    sum_goods,
)


def choose_item_by_item(demands: Sequence[Demand]) -> Allocation:
    return {demand: min(list_simple_choices(demand), key=sum_goods) for demand in demands}


def list_simple_choices(demand: Demand) -> list[list[Purchase]]:
    """Return each offer that has the whole quantity, and the split in order of unit price."""
    single_offer_choices = [
        [find_cheapest_purchase(supply, demand.qty, supply.stock)]
        for supply in demand.supplies
        if supply.stock >= demand.qty
    ]
    return [*single_offer_choices, split_by_unit_price(demand)]


def split_by_unit_price(demand: Demand) -> list[Purchase]:
    largest_purchases = [
        create_purchase(supply, min(supply.stock, demand.qty)) for supply in demand.supplies
    ]
    purchases = []
    remaining_qty = demand.qty
    for purchase in sorted(largest_purchases, key=lambda purchase: purchase.unit_price_kurus):
        purchases.append(create_purchase(purchase.supply, min(purchase.qty, remaining_qty)))
        remaining_qty -= purchases[-1].qty
        if remaining_qty == 0:
            break
    return purchases
