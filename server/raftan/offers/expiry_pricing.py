"""Discounts that grow as expiry nears. Prices are a pure function of the terms and the date."""

from dataclasses import dataclass
from datetime import date

from raftan.clock import add_months
from raftan.money import divide_half_up
from raftan.offers.listing_terms import ExpiryStep, ListingTerms, Tier


@dataclass(frozen=True)
class PriceChange:
    date: date
    unit_price_kurus: int


def get_step_date(expiry_date: date, step: ExpiryStep) -> date:
    """Return the day on which `step` starts."""
    return add_months(expiry_date, -step.months_before_expiry)


def list_step_dates(terms: ListingTerms, after_date: date) -> list[date]:
    steps = terms.expiry_pricing.steps if terms.expiry_pricing else ()
    step_dates = (get_step_date(terms.expiry_date, step) for step in steps)
    return [step_date for step_date in step_dates if step_date > after_date]


def calculate_tiers(terms: ListingTerms, on_date: date) -> tuple[Tier, ...]:
    """Return the tiers that buyers see on `on_date`.

    The last step that has started applies to the seller's own prices, so steps never compound.
    Quantities below the first tier get the discount too, through a tier that starts at 1.
    """
    pricing = terms.expiry_pricing
    if pricing is None:
        return terms.tiers
    started_steps = [
        step for step in pricing.steps if get_step_date(terms.expiry_date, step) <= on_date
    ]
    if not started_steps:
        return terms.tiers

    tiers = terms.tiers
    if tiers[0].min_qty > 1:
        tiers = (Tier(1, terms.list_unit_price_kurus), *tiers)
    price_percent = 100 - started_steps[-1].discount_percent
    discounted_tiers: list[Tier] = []
    for tier in tiers:
        price = divide_half_up(tier.unit_price_kurus * price_percent, 100)
        price = max(price, pricing.min_unit_price_kurus)
        # Tiers that the minimum price makes equal are one tier.
        if not discounted_tiers or price < discounted_tiers[-1].unit_price_kurus:
            discounted_tiers.append(Tier(tier.min_qty, price))
    return tuple(discounted_tiers)


def find_next_price_change(terms: ListingTerms, today: date) -> PriceChange | None:
    """Return the first coming step that lowers the offer's lowest price."""
    current_price = calculate_tiers(terms, today)[-1].unit_price_kurus
    for step_date in list_step_dates(terms, today):
        price = calculate_tiers(terms, step_date)[-1].unit_price_kurus
        if price < current_price:
            return PriceChange(step_date, price)
    return None
