"""The listing rules, which the editor, bulk actions and stock import share.

These functions work on objects in memory: they run no query and do not commit. An offer needs
its tiers and product loaded. A refusal is an ApiError, raised before anything is changed.
"""

from dataclasses import asdict, replace
from datetime import date

from sqlalchemy.orm.attributes import instance_state, set_committed_value

from raftan.catalog.restrictions import PRODUCT_RESTRICTED
from raftan.clock import get_current_time
from raftan.errors import ApiError
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason, PriceTier
from raftan.money import divide_half_up
from raftan.offers import listing_errors
from raftan.offers.expiry_pricing import calculate_tiers, list_step_dates
from raftan.offers.listing_terms import ExpiryPricing, ExpiryStep, ListingTerms, Tier
from raftan.offers.listing_validation import validate_expiry, validate_prices, validate_qty
from raftan.offers.pricing import update_best_price
from raftan.offers.visibility import PUBLISHED_STATUSES, MarketConditions, publish_offer, set_status


def normalize_batch(batch: str) -> str:
    """Return the form in which two batch numbers are compared.

    Leading zeros do not count in a number, because a spreadsheet saves 00417 as 417.
    """
    return (batch.lstrip("0") or "0") if batch.isdigit() else batch.replace("İ", "I").upper()


def get_terms(offer: Offer) -> ListingTerms:
    stored_pricing = offer.expiry_pricing
    if stored_pricing is None:
        tiers = tuple(Tier(tier.min_qty, tier.unit_price_kurus) for tier in offer.tiers)
        expiry_pricing = None
    else:
        tiers = tuple(Tier(**tier) for tier in stored_pricing["base_tiers"])
        steps = tuple(ExpiryStep(**step) for step in stored_pricing["steps"])
        expiry_pricing = ExpiryPricing(steps, stored_pricing["min_unit_price_kurus"])
    return ListingTerms(
        offer.batch,
        offer.expiry_date,
        offer.qty_available,
        offer.list_unit_price_kurus,
        tiers,
        expiry_pricing,
    )


def validate_terms(
    terms: ListingTerms,
    product: Product,
    conditions: MarketConditions,
    *,
    should_publish: bool,
    offer: Offer | None = None,
) -> None:
    """Check `terms` for a new offer, or for an existing `offer`.

    An existing offer may keep a stock of 0, and a near expiry unless it is being published.
    """
    is_restricted = product.review_status is ProductReviewStatus.RESTRICTED
    if is_restricted and (should_publish or offer is None):
        raise ApiError(PRODUCT_RESTRICTED, field="product")
    is_draft = not should_publish and (offer is None or offer.status is OfferStatus.DRAFT)
    if not terms.batch and not is_draft:
        raise ApiError(listing_errors.BATCH_REQUIRED, field="batch")
    if should_publish or offer is None or terms.expiry_date != offer.expiry_date:
        validate_expiry(terms.expiry_date, conditions)
    if offer is None or terms.qty_available != offer.qty_available:
        validate_qty(terms.qty_available)
    validate_prices(terms)


def build_offer(
    seller: Pharmacy,
    product: Product,
    terms: ListingTerms,
    conditions: MarketConditions,
    *,
    should_publish: bool,
) -> Offer:
    """Return a new offer, published or as a draft. `insert_offers` stores it."""
    validate_terms(terms, product, conditions, should_publish=should_publish)
    offer = Offer(
        seller_pharmacy_id=seller.id,
        seller_city=seller.city,
        product=product,
        category=product.category,
        status=OfferStatus.DRAFT,
    )
    apply_terms(offer, terms, conditions.today)
    if should_publish:
        publish_offer(offer, conditions)
    return offer


def revise_offer(
    offer: Offer, terms: ListingTerms, conditions: MarketConditions, *, should_publish: bool = False
) -> None:
    """Give `offer` new terms. Without `should_publish`, a draft or paused offer stays so."""
    validate_terms(terms, offer.product, conditions, should_publish=should_publish, offer=offer)
    apply_terms(offer, terms, conditions.today)
    if should_publish and offer.status is OfferStatus.DRAFT:
        # Buyers see offers newest first, and a draft is new when it is published.
        offer.created_at = get_current_time()
    if should_publish or offer.status in PUBLISHED_STATUSES:
        publish_offer(offer, conditions)
    elif (
        offer.pause_reason is PauseReason.EXPIRY and offer.expiry_date >= conditions.earliest_expiry
    ):
        offer.pause_reason = PauseReason.SELLER


def pause_by_seller(offer: Offer) -> None:
    """Pause an offer that is published, or that a product's approval would publish."""
    if offer.status is OfferStatus.DRAFT:
        raise ApiError(listing_errors.DRAFT_NOT_PAUSABLE)
    if offer.status in PUBLISHED_STATUSES or offer.pause_reason is PauseReason.PRODUCT_REVIEW:
        set_status(offer, OfferStatus.PAUSED, PauseReason.SELLER)


def apply_terms(offer: Offer, terms: ListingTerms, today: date) -> None:
    """Store valid `terms`, and the prices that follow from them on `today`."""
    if terms.expiry_date != offer.expiry_date:
        offer.auto_pause_notified_at = None
    offer.batch = terms.batch
    offer.expiry_date = terms.expiry_date
    offer.qty_available = terms.qty_available
    offer.list_unit_price_kurus = terms.list_unit_price_kurus
    offer.expiry_pricing = (
        {**asdict(terms.expiry_pricing), "base_tiers": [asdict(tier) for tier in terms.tiers]}
        if terms.expiry_pricing
        else None
    )
    offer.next_step_date = min(list_step_dates(terms, today), default=None)
    replace_tiers(offer, calculate_tiers(terms, today))
    update_best_price(offer)


def replace_tiers(offer: Offer, tiers: tuple[Tier, ...]) -> None:
    """Reuse the row of each `min_qty` that remains, so that an unchanged tier is not written."""
    if instance_state(offer).transient:
        # `insertion` reads only the values, and ORM instances would double an import's time.
        set_committed_value(offer, "tiers", tiers)
        return
    rows_by_min_qty = {row.min_qty: row for row in offer.tiers}
    rows = []
    for tier in tiers:
        row = rows_by_min_qty.get(tier.min_qty) or PriceTier(min_qty=tier.min_qty)
        row.unit_price_kurus = tier.unit_price_kurus
        rows.append(row)
    offer.tiers = rows


def scale_prices(
    terms: ListingTerms, change_percent: int, *, includes_list_price: bool
) -> ListingTerms:
    """Return `terms` with the tier prices changed by `change_percent`. The minimum price stays."""

    def scale_price(price_kurus: int) -> int:
        return divide_half_up(price_kurus * (100 + change_percent), 100)

    list_price = terms.list_unit_price_kurus
    return replace(
        terms,
        list_unit_price_kurus=scale_price(list_price) if includes_list_price else list_price,
        tiers=tuple(Tier(tier.min_qty, scale_price(tier.unit_price_kurus)) for tier in terms.tiers),
    )
