"""One set of percentages, turned into each imported offer's prices."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from raftan.money import divide_half_up
from raftan.offers.listing_terms import ExpiryPricing, ExpiryStep, ListingTerms, Tier
from raftan.offers.listing_validation import validate_prices
from raftan.stock_imports.rows import StockItem

SAMPLE_PRICE_KURUS = 10_000


@dataclass(frozen=True)
class TierDiscount:
    min_qty: int
    discount_percent: int


@dataclass(frozen=True)
class ExpiryDiscounts:
    """`min_price_percent` is each offer's minimum price, as a percentage of its list price."""

    steps: tuple[ExpiryStep, ...]
    min_price_percent: int


@dataclass(frozen=True)
class ImportPricing:
    tiers: tuple[TierDiscount, ...]
    expiry_pricing: ExpiryDiscounts | None = None


def validate_pricing(pricing: ImportPricing) -> None:
    """Percentages that give valid prices for one list price do so for all."""
    item = StockItem("", "", date.max, 1, SAMPLE_PRICE_KURUS)
    validate_prices(build_terms(item, item.qty, pricing))


def build_terms(
    item: StockItem,
    qty_available: int,
    pricing: ImportPricing,
    stored_expiry_pricing: dict[str, Any] | None = None,
) -> ListingTerms:
    """An import without expiry pricing keeps the offer's own, `stored_expiry_pricing`."""

    def take_percent(percent: int) -> int:
        return max(divide_half_up(item.list_unit_price_kurus * percent, 100), 1)

    tiers = tuple(
        Tier(tier.min_qty, take_percent(100 - tier.discount_percent)) for tier in pricing.tiers
    )
    expiry_pricing = None
    if discounts := pricing.expiry_pricing:
        expiry_pricing = ExpiryPricing(discounts.steps, take_percent(discounts.min_price_percent))
    elif stored_expiry_pricing:
        # No tier may exceed the list price, so only a lower list price lowers the minimum.
        min_price = min(stored_expiry_pricing["min_unit_price_kurus"], item.list_unit_price_kurus)
        steps = tuple(ExpiryStep(**step) for step in stored_expiry_pricing["steps"])
        expiry_pricing = ExpiryPricing(steps, min_price)
        tiers = tuple(Tier(tier.min_qty, max(tier.unit_price_kurus, min_price)) for tier in tiers)
    return ListingTerms(
        item.batch,
        item.expiry_date,
        qty_available,
        item.list_unit_price_kurus,
        tiers,
        expiry_pricing,
    )
