"""The input and output of the optimization, and their costs in integer kuruş."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import date
from typing import NamedTuple
from uuid import UUID

# By seller id.
ShippingFees = Mapping[UUID, int]


class PriceBand(NamedTuple):
    """A range of quantities that have the same unit price."""

    min_qty: int
    max_qty: int
    unit_price_kurus: int


@dataclass(frozen=True, eq=False)
class Supply:
    """An offer. Its `bands` cover the quantities from 1 to its stock, at non-increasing prices."""

    offer_id: UUID
    seller_id: UUID
    expiry_date: date
    bands: Sequence[PriceBand]

    @property
    def stock(self) -> int:
        return self.bands[-1].max_qty


@dataclass(frozen=True, eq=False)
class Demand:
    """A product to buy. `qty` is at least 1, and at most the total stock of `supplies`."""

    product_id: UUID
    qty: int
    supplies: Sequence[Supply]


class Purchase(NamedTuple):
    supply: Supply
    qty: int
    unit_price_kurus: int

    @property
    def total_kurus(self) -> int:
        return self.qty * self.unit_price_kurus


Allocation = dict[Demand, list[Purchase]]


def build_price_bands(
    stock: int, list_unit_price_kurus: int, tiers: Iterable[Sequence[int]]
) -> list[PriceBand]:
    """`tiers` holds (min_qty, unit_price_kurus) pairs, ordered by `min_qty`."""
    prices = {1: list_unit_price_kurus} | {qty: price for qty, price in tiers if qty <= stock}
    next_min_quantities = [*list(prices)[1:], stock + 1]
    return [
        PriceBand(min_qty, next_min_qty - 1, price)
        for (min_qty, price), next_min_qty in zip(prices.items(), next_min_quantities, strict=True)
    ]


def create_purchase(supply: Supply, qty: int) -> Purchase:
    band = next(band for band in supply.bands if qty <= band.max_qty)
    return Purchase(supply, qty, band.unit_price_kurus)


def find_cheapest_purchase(supply: Supply, min_qty: int, max_qty: int) -> Purchase:
    """Exceed `min_qty` only to reach a tier that makes the total strictly lower."""
    purchases = (
        Purchase(supply, max(band.min_qty, min_qty), band.unit_price_kurus)
        for band in supply.bands
        if band.max_qty >= min_qty and band.min_qty <= max_qty
    )
    return min(purchases, key=lambda purchase: purchase.total_kurus)


def sum_goods(purchases: Iterable[Purchase]) -> int:
    return sum(purchase.total_kurus for purchase in purchases)


def sum_with_shipping(purchases: Sequence[Purchase], fees: ShippingFees) -> int:
    seller_ids = {purchase.supply.seller_id for purchase in purchases}
    return sum_goods(purchases) + sum(fees[seller_id] for seller_id in seller_ids)


def calculate_total(allocation: Allocation, fees: ShippingFees) -> int:
    all_purchases = [purchase for purchases in allocation.values() for purchase in purchases]
    return sum_with_shipping(all_purchases, fees)
