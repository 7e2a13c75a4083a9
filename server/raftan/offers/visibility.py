"""Takes offers off the market and puts them back. The caller commits.

Status `active` alone means that an offer is on the market.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, and_, any_, literal, or_, select

from raftan.catalog.products import share_lock_products
from raftan.catalog.restrictions import is_review_required
from raftan.clock import get_current_date
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason
from raftan.offers.notifications import OFFERS_RELEASED, OFFERS_WITHDRAWN, notify_sellers
from raftan.offers.stock import get_earliest_sellable_expiry, lock_matching_offers
from raftan.realtime import get_member_room, publish_change

PUBLISHED_STATUSES = (OfferStatus.ACTIVE, OfferStatus.SOLD_OUT)
IS_PUBLISHED = Offer.status.in_(PUBLISHED_STATUSES)
PRODUCT_PAUSE_REASONS = (PauseReason.PRODUCT_REVIEW, PauseReason.PRODUCT_RESTRICTED)


@dataclass(frozen=True)
class MarketConditions:
    """What the listing rules read from the clock, the settings and the database."""

    today: date
    earliest_expiry: date
    is_review_required: bool


def load_market_conditions() -> MarketConditions:
    return MarketConditions(
        get_current_date(), get_earliest_sellable_expiry(), is_review_required()
    )


def set_status(offer: Offer, status: OfferStatus, pause_reason: PauseReason | None = None) -> None:
    offer.status = status
    offer.pause_reason = pause_reason


def publish_offer(offer: Offer, conditions: MarketConditions) -> None:
    """Make `offer` active, or give it the status that says why it cannot be. Runs no query."""
    review_status = offer.product.review_status
    if review_status is ProductReviewStatus.RESTRICTED:
        set_status(offer, OfferStatus.PAUSED, PauseReason.PRODUCT_RESTRICTED)
    elif offer.qty_available == 0:
        set_status(offer, OfferStatus.SOLD_OUT)
    elif offer.expiry_date < conditions.earliest_expiry:
        set_status(offer, OfferStatus.PAUSED, PauseReason.EXPIRY)
    elif review_status is ProductReviewStatus.PENDING and conditions.is_review_required:
        set_status(offer, OfferStatus.PAUSED, PauseReason.PRODUCT_REVIEW)
    else:
        set_status(offer, OfferStatus.ACTIVE)


def lock_offers_and_products(condition: ColumnElement[bool]) -> Sequence[Offer]:
    """Lock offers that may be published, so that no product of theirs is restricted meanwhile."""
    share_lock_products(Product.id.in_(select(Offer.product_id).where(condition)))
    return lock_matching_offers(condition)


def withdraw_product_offers(product_ids: Sequence[UUID]) -> int:
    """Pause the offers of products that were restricted, and return their count."""
    # One array parameter, since a statement takes at most 65,535 parameters.
    is_restricted = Offer.product_id == any_(literal(list(product_ids), ARRAY(Uuid)))
    is_in_review = Offer.pause_reason == PauseReason.PRODUCT_REVIEW
    offers = lock_matching_offers(and_(is_restricted, or_(IS_PUBLISHED, is_in_review)))
    for offer in offers:
        set_status(offer, OfferStatus.PAUSED, PauseReason.PRODUCT_RESTRICTED)
    notify_sellers(offers, OFFERS_WITHDRAWN)
    return len(offers)


def release_product_offers(product: Product) -> None:
    """Publish the offers that waited for `product`. Call after its review status is approved."""
    offers = lock_matching_offers(
        and_(Offer.product_id == product.id, Offer.pause_reason.in_(PRODUCT_PAUSE_REASONS))
    )
    conditions = load_market_conditions()
    for offer in offers:
        publish_offer(offer, conditions)
    notify_sellers(
        [offer for offer in offers if offer.status is OfferStatus.ACTIVE], OFFERS_RELEASED
    )


def hide_seller_offers(pharmacy: Pharmacy) -> None:
    """Pause the pharmacy's offers, with those that a product's approval would publish."""
    is_publishable = or_(IS_PUBLISHED, Offer.pause_reason.in_(PRODUCT_PAUSE_REASONS))
    for offer in lock_matching_offers(
        and_(Offer.seller_pharmacy_id == pharmacy.id, is_publishable)
    ):
        set_status(offer, OfferStatus.PAUSED, PauseReason.SUSPENSION)
    publish_change(get_member_room(pharmacy.member_id), "listings")


def restore_seller_offers(pharmacy: Pharmacy) -> None:
    """Publish the offers that `hide_seller_offers` paused."""
    offers = lock_offers_and_products(
        and_(Offer.seller_pharmacy_id == pharmacy.id, Offer.pause_reason == PauseReason.SUSPENSION)
    )
    conditions = load_market_conditions()
    for offer in offers:
        publish_offer(offer, conditions)
    publish_change(get_member_room(pharmacy.member_id), "listings")
