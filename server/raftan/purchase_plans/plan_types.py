"""A purchase plan as the buyer sees it."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from raftan.checkout.cart_pricing import PricedLine
from raftan.models.catalog import Product
from raftan.models.members import Pharmacy


@dataclass(frozen=True)
class PlanLine:
    offer_id: UUID
    seller_id: UUID
    product: Product
    expiry_date: date
    qty: int
    unit_price_kurus: int
    # True for a line that is in the cart already and stays there.
    is_kept: bool = False

    @property
    def total_kurus(self) -> int:
        return self.qty * self.unit_price_kurus


@dataclass(frozen=True)
class PlanGroup:
    seller: Pharmacy
    lines: list[PlanLine]
    shipping_kurus: int

    @property
    def total_kurus(self) -> int:
        return sum(line.total_kurus for line in self.lines) + self.shipping_kurus


@dataclass(frozen=True)
class QuantityDifference:
    product: Product
    listed_qty: int
    planned_qty: int
    # The stock that was left out because it expires before the list's minimum shelf life.
    short_dated_qty: int


@dataclass(frozen=True)
class Plan:
    groups: list[PlanGroup]
    saving_kurus: int
    is_lowest: bool
    shortages: list[QuantityDifference]
    surpluses: list[QuantityDifference]
    replaced_lines: list[PricedLine]

    @property
    def total_kurus(self) -> int:
        return sum(group.total_kurus for group in self.groups)
