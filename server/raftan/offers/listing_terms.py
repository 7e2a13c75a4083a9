"""What a seller states about an offer, as immutable values."""

from dataclasses import dataclass
from datetime import date

MAX_BATCH_LENGTH = 40
MAX_QTY = 9_999
MAX_UNIT_PRICE_KURUS = 100_000_000
MAX_SHELF_LIFE_YEARS = 15
MAX_TIER_COUNT = 5
MAX_STEP_COUNT = 4
MIN_STEP_MONTHS = 2
MAX_STEP_MONTHS = 24
MAX_STEP_DISCOUNT_PERCENT = 90


@dataclass(frozen=True)
class Tier:
    min_qty: int
    unit_price_kurus: int


@dataclass(frozen=True)
class ExpiryStep:
    months_before_expiry: int
    discount_percent: int


@dataclass(frozen=True)
class ExpiryPricing:
    steps: tuple[ExpiryStep, ...]
    min_unit_price_kurus: int


@dataclass(frozen=True)
class ListingTerms:
    """`tiers` are the seller's own prices, before any expiry discount."""

    batch: str
    expiry_date: date
    qty_available: int
    list_unit_price_kurus: int
    tiers: tuple[Tier, ...]
    expiry_pricing: ExpiryPricing | None = None
