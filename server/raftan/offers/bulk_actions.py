"""One action on many of a seller's offers. An offer that the rules refuse is skipped."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import and_

from raftan.errors import ApiError
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, OfferStatus
from raftan.offers import listing
from raftan.offers.editing import commit_listing_changes, is_listed_by, lock_seller
from raftan.offers.visibility import load_market_conditions, lock_offers_and_products, set_status

MAX_BULK_OFFER_COUNT = 1_000


class BulkAction(StrEnum):
    PAUSE = "pause"
    RESUME = "resume"
    DELETE = "delete"


@dataclass(frozen=True)
class Refusal:
    offer_id: UUID
    product_name: str
    message: str


@dataclass(frozen=True)
class BulkResult:
    applied_count: int
    refusals: list[Refusal]


def change_statuses(seller: Pharmacy, offer_ids: list[UUID], action: BulkAction) -> BulkResult:
    conditions = load_market_conditions()

    def change_status(offer: Offer) -> None:
        if action is BulkAction.PAUSE:
            listing.pause_by_seller(offer)
        elif action is BulkAction.RESUME:
            listing.revise_offer(offer, listing.get_terms(offer), conditions, should_publish=True)
        else:
            set_status(offer, OfferStatus.DELETED)

    return apply_to_offers(seller, offer_ids, change_status)


def change_prices(
    seller: Pharmacy,
    offer_ids: list[UUID],
    change_percent: int,
    includes_list_price: bool,
    idempotency_key: str,
) -> BulkResult:
    """Change prices by a percentage. A repeated `idempotency_key` does not change them twice."""
    conditions = load_market_conditions()

    def change_price(offer: Offer) -> None:
        if offer.price_change_key != idempotency_key:
            terms = listing.scale_prices(
                listing.get_terms(offer), change_percent, includes_list_price=includes_list_price
            )
            listing.revise_offer(offer, terms, conditions)
            offer.price_change_key = idempotency_key

    return apply_to_offers(seller, offer_ids, change_price)


def apply_to_offers(
    seller: Pharmacy, offer_ids: list[UUID], change_offer: Callable[[Offer], None]
) -> BulkResult:
    """Ids that are deleted, unknown or another seller's are ignored."""
    lock_seller(seller)
    offers = lock_offers_and_products(and_(is_listed_by(seller), Offer.id.in_(offer_ids)))
    refusals = []
    for offer in offers:
        try:
            change_offer(offer)
        except ApiError as error:
            message = error.format_message(seller.member.language)
            refusals.append(Refusal(offer.id, offer.product.name, message))
    commit_listing_changes(seller)
    return BulkResult(len(offers) - len(refusals), refusals)
