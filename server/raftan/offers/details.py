"""One offer as a buyer sees it, and its comparison with the product's other offers."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select
from sqlalchemy.orm import aliased, joinedload, selectinload

from raftan.database import session
from raftan.errors import NOT_FOUND, ApiError
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason, PriceTier
from raftan.offers.summaries import ACTIVE_STATUS, IS_ACTIVE
from raftan.pagination import Page, paginate

# An offer that is paused for any other reason was taken off the market by staff.
PUBLIC_PAUSE_REASONS = (PauseReason.SELLER, PauseReason.EXPIRY, PauseReason.ORDER_CANCELLED)


@dataclass
class OfferDetail:
    offer: Offer
    competing_offer_count: int


def is_visible_to(offer: Offer, viewer: Pharmacy) -> bool:
    if offer.seller_pharmacy_id == viewer.id:
        return offer.status is not OfferStatus.DELETED
    if offer.status is OfferStatus.PAUSED:
        return offer.pause_reason in PUBLIC_PAUSE_REASONS
    return offer.status in (OfferStatus.ACTIVE, OfferStatus.SOLD_OUT)


def build_detail_query() -> Select[Offer, int]:
    competitor = aliased(Offer)
    competing_offer_count = select(func.count()).where(
        competitor.product_id == Offer.product_id,
        competitor.status == ACTIVE_STATUS,
        competitor.id != Offer.id,
    )
    return (
        select(Offer, competing_offer_count.scalar_subquery())
        .where(Offer.id == bindparam("offer_id"))
        .options(
            joinedload(Offer.product, innerjoin=True),
            joinedload(Offer.seller, innerjoin=True),
            joinedload(Offer.tiers),
        )
    )


DETAIL_QUERY = build_detail_query()


def get_offer_detail(offer_id: UUID, viewer: Pharmacy) -> OfferDetail:
    row = session.execute(DETAIL_QUERY, {"offer_id": offer_id}).unique().one_or_none()
    if row is None or not is_visible_to(row[0], viewer):
        raise ApiError(NOT_FOUND)
    return OfferDetail(*row)


def compare_offers(product_id: UUID, qty: int, cursor: str | None, limit: int) -> Page[Offer]:
    """List a product's offers by their unit price at `qty`. Those with less stock come last."""
    # Prices do not rise with quantity, so the lowest reachable tier is the one that applies.
    tier_price = select(func.min(PriceTier.unit_price_kurus)).where(
        PriceTier.offer_id == Offer.id, PriceTier.min_qty <= func.least(qty, Offer.qty_available)
    )
    unit_price = func.coalesce(tier_price.scalar_subquery(), Offer.list_unit_price_kurus)
    statement = (
        select(Offer)
        .where(Offer.product_id == product_id, IS_ACTIVE)
        .options(joinedload(Offer.seller, innerjoin=True), selectinload(Offer.tiers))
    )
    return paginate(statement, [Offer.qty_available < qty, unit_price, Offer.id], cursor, limit)
