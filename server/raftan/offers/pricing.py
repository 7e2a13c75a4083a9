"""Tier pricing, in integers."""

from collections.abc import Sequence

from raftan.models.offers import Offer, PriceTier
from raftan.money import divide_half_up


def select_tier(tiers: Sequence[PriceTier], qty: int) -> PriceTier | None:
    """Return the tier with the highest `min_qty` that is at most `qty`."""
    return max(
        (tier for tier in tiers if tier.min_qty <= qty), key=lambda tier: tier.min_qty, default=None
    )


def get_unit_price(offer: Offer, qty: int) -> int:
    tier = select_tier(offer.tiers, qty)
    return tier.unit_price_kurus if tier else offer.list_unit_price_kurus


def calculate_discount_tenths(list_unit_price_kurus: int, unit_price_kurus: int) -> int:
    """Return the discount in tenths of a percent: 150 is 15.0%."""
    return divide_half_up((list_unit_price_kurus - unit_price_kurus) * 1000, list_unit_price_kurus)


def update_best_price(offer: Offer) -> None:
    """Store the lowest price that the stock can reach. Call after a change of stock or prices."""
    best_price = get_unit_price(offer, offer.qty_available)
    is_discounted = best_price < offer.list_unit_price_kurus
    offer.best_unit_price_kurus = best_price
    offer.best_discount_tenths = calculate_discount_tenths(offer.list_unit_price_kurus, best_price)
    offer.best_min_qty = (
        min(tier.min_qty for tier in offer.tiers if tier.unit_price_kurus == best_price)
        if is_discounted
        else 1
    )
