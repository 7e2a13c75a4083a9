"""Prices cart lines at today's figures, and compares them with those that the buyer saw."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass

from raftan.checkout.availability import UnavailabilityReason, get_unavailability_reason
from raftan.models.checkout import CartLine, Checkout
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer
from raftan.offers.pricing import get_unit_price


@dataclass(frozen=True)
class LineFigures:
    qty: int
    unit_price_kurus: int
    qty_available: int


@dataclass(frozen=True)
class PricedLine:
    line: CartLine
    current: LineFigures
    # The figures that the buyer last accepted, if they differ from `current`.
    previous: LineFigures | None = None
    unavailability_reason: UnavailabilityReason | None = None

    @property
    def offer(self) -> Offer:
        return self.line.offer

    @property
    def is_reserved(self) -> bool:
        return self.line.checkout_id is not None

    @property
    def needs_review(self) -> bool:
        return self.previous is not None or self.unavailability_reason is not None

    @property
    def total_kurus(self) -> int:
        return 0 if self.unavailability_reason else self.current.qty * self.current.unit_price_kurus


@dataclass(frozen=True)
class SellerGroup:
    seller: Pharmacy
    lines: list[PricedLine]
    goods_total_kurus: int
    # None when the carriers gave no quote.
    shipping_kurus: int | None


@dataclass(frozen=True)
class Cart:
    groups: list[SellerGroup]
    open_checkout: Checkout | None = None

    @property
    def goods_total_kurus(self) -> int:
        return sum(group.goods_total_kurus for group in self.groups)

    @property
    def shipping_kurus(self) -> int | None:
        fees = [group.shipping_kurus for group in self.groups if group.shipping_kurus is not None]
        return sum(fees) if len(fees) == len(self.groups) else None

    @property
    def total_kurus(self) -> int | None:
        shipping_kurus = self.shipping_kurus
        return None if shipping_kurus is None else self.goods_total_kurus + shipping_kurus


def price_line(line: CartLine, buyer: Pharmacy) -> PricedLine:
    accepted = LineFigures(line.qty, line.unit_price_snapshot_kurus, line.qty_available_snapshot)
    if line.checkout_id is not None:
        # The reservation fixed the price, and the buyer's own units have left the stock.
        return PricedLine(line, accepted)
    offer = line.offer
    if reason := get_unavailability_reason(offer, buyer):
        return PricedLine(line, accepted, unavailability_reason=reason)
    qty = min(line.qty, offer.qty_available)
    current = LineFigures(qty, get_unit_price(offer, qty), offer.qty_available)
    return PricedLine(line, current, previous=None if current == accepted else accepted)


def group_by_seller(
    lines: Iterable[CartLine], buyer: Pharmacy, shipping_fees: Mapping[str, int]
) -> list[SellerGroup]:
    """Price `lines` and group them in their order. `shipping_fees` is keyed by province."""
    lines_by_seller: dict[Pharmacy, list[PricedLine]] = {}
    for line in lines:
        lines_by_seller.setdefault(line.offer.seller, []).append(price_line(line, buyer))

    groups = []
    for seller, priced_lines in lines_by_seller.items():
        goods_total_kurus = sum(priced_line.total_kurus for priced_line in priced_lines)
        shipping_kurus = shipping_fees.get(seller.city) if goods_total_kurus else 0
        groups.append(SellerGroup(seller, priced_lines, goods_total_kurus, shipping_kurus))
    return groups
