"""Checks of single listing fields. Each raises an ApiError that names the field."""

from datetime import date, timedelta
from itertools import pairwise

from raftan.errors import ApiError
from raftan.offers import listing_errors
from raftan.offers.listing_terms import (
    MAX_QTY,
    MAX_SHELF_LIFE_YEARS,
    MAX_UNIT_PRICE_KURUS,
    ExpiryPricing,
    ListingTerms,
)
from raftan.offers.visibility import MarketConditions


def validate_expiry(
    expiry_date: date, conditions: MarketConditions, field: str = "expiry_date"
) -> None:
    if expiry_date < conditions.earliest_expiry:
        day_count = (conditions.earliest_expiry - conditions.today).days
        raise ApiError(listing_errors.EXPIRY_TOO_SOON, field=field, day_count=day_count)
    if expiry_date > conditions.today + timedelta(days=365.25 * MAX_SHELF_LIFE_YEARS):
        raise ApiError(listing_errors.EXPIRY_TOO_FAR, field=field, year_count=MAX_SHELF_LIFE_YEARS)


def validate_qty(qty: int, field: str = "qty_available") -> None:
    if not 1 <= qty <= MAX_QTY:
        raise ApiError(listing_errors.QTY_OUT_OF_RANGE, field=field)


def validate_price(price_kurus: int, field: str) -> None:
    if not 1 <= price_kurus <= MAX_UNIT_PRICE_KURUS:
        raise ApiError(listing_errors.PRICE_OUT_OF_RANGE, field=field)


def validate_prices(terms: ListingTerms) -> None:
    validate_price(terms.list_unit_price_kurus, "list_unit_price_kurus")
    for index, tier in enumerate(terms.tiers):
        price_field = f"tiers.{index}.unit_price_kurus"
        validate_qty(tier.min_qty, f"tiers.{index}.min_qty")
        validate_price(tier.unit_price_kurus, price_field)
        if tier.unit_price_kurus > terms.list_unit_price_kurus:
            raise ApiError(listing_errors.TIER_PRICE_ABOVE_LIST, field=price_field)

    for index, (previous_tier, tier) in enumerate(pairwise(terms.tiers), start=1):
        if tier.min_qty <= previous_tier.min_qty:
            raise ApiError(
                listing_errors.TIER_QTY_NOT_INCREASING,
                field=f"tiers.{index}.min_qty",
                previous_qty=previous_tier.min_qty,
            )
        if tier.unit_price_kurus > previous_tier.unit_price_kurus:
            raise ApiError(
                listing_errors.TIER_PRICE_INCREASING, field=f"tiers.{index}.unit_price_kurus"
            )

    if terms.expiry_pricing:
        validate_expiry_pricing(terms.expiry_pricing, terms.tiers[-1].unit_price_kurus)


def validate_expiry_pricing(pricing: ExpiryPricing, lowest_tier_price_kurus: int) -> None:
    for index, (previous_step, step) in enumerate(pairwise(pricing.steps), start=1):
        path = f"expiry_pricing.steps.{index}"
        if step.months_before_expiry >= previous_step.months_before_expiry:
            raise ApiError(
                listing_errors.STEP_MONTHS_NOT_DECREASING, field=f"{path}.months_before_expiry"
            )
        if step.discount_percent <= previous_step.discount_percent:
            raise ApiError(
                listing_errors.STEP_DISCOUNT_NOT_INCREASING, field=f"{path}.discount_percent"
            )

    minimum_field = "expiry_pricing.min_unit_price_kurus"
    validate_price(pricing.min_unit_price_kurus, minimum_field)
    if lowest_tier_price_kurus < pricing.min_unit_price_kurus:
        raise ApiError(listing_errors.TIER_PRICE_BELOW_MINIMUM, field=minimum_field)
