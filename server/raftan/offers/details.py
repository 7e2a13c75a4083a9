"""One offer as a buyer sees it, and its comparison with the product's other offers."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, bindparam, func, select
from sqlalchemy.orm import aliased, joinedload, selectinload

from raftan.catalog.restrictions import is_review_required
from raftan.database import session
from raftan.errors import NOT_FOUND, ApiError
from raftan.json_columns import JsonObject, build_json_object
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason, PriceTier
from raftan.offers.summaries import ACTIVE_STATUS, IS_ACTIVE, build_product_summary
from raftan.pagination import Page, paginate

# An offer that is paused for any other reason was taken off the market by staff.
PUBLIC_PAUSE_REASONS = (PauseReason.SELLER, PauseReason.EXPIRY, PauseReason.ORDER_CANCELLED)


@dataclass
class OfferDetail:
    offer: JsonObject
    competing_offer_count: int


def is_visible_to(offer: Row[*tuple[Any, ...]], viewer: Pharmacy) -> bool:
    if offer.seller_pharmacy_id == viewer.id:
        return offer.status is not OfferStatus.DELETED
    if offer.status is OfferStatus.PAUSED:
        return offer.pause_reason in PUBLIC_PAUSE_REASONS and not is_withheld_by_staff(offer)
    return offer.status in (OfferStatus.ACTIVE, OfferStatus.SOLD_OUT)


def is_withheld_by_staff(offer: Row[*tuple[Any, ...]]) -> bool:
    """A paused offer keeps its `pause_reason` through a restriction, suspension or review."""
    return (
        offer.review_status is ProductReviewStatus.RESTRICTED
        or offer.seller_status is MemberStatus.SUSPENDED
        or (offer.review_status is ProductReviewStatus.PENDING and is_review_required())
    )


def build_offer_object() -> ColumnElement[JsonObject]:
    """Return the JSON form of OfferSchema."""
    seller = build_json_object(
        Pharmacy.id,
        Pharmacy.name,
        Pharmacy.city,
        Pharmacy.district,
        Pharmacy.rating_average,
        Pharmacy.rating_count,
    )
    tiers = (
        select(build_json_object(PriceTier.min_qty, PriceTier.unit_price_kurus))
        .where(PriceTier.offer_id == Offer.id)
        .order_by(PriceTier.min_qty)
    )
    return build_json_object(
        Offer.id,
        Offer.batch,
        Offer.expiry_date,
        Offer.qty_available,
        Offer.list_unit_price_kurus,
        Offer.status,
        build_product_summary(Product),
        seller.label("seller"),
        func.array(tiers.scalar_subquery()).label("tiers"),
    )


def build_detail_query() -> Select[*tuple[Any, ...]]:
    competitor = aliased(Offer)
    competing_offer_count = select(func.count()).where(
        competitor.product_id == Offer.product_id,
        competitor.status == ACTIVE_STATUS,
        competitor.id != Offer.id,
    )
    return (
        select(
            build_offer_object().label("offer"),
            Offer.seller_pharmacy_id,
            Offer.status,
            Offer.pause_reason,
            Product.review_status,
            Member.status.label("seller_status"),
            competing_offer_count.label("competing_offer_count"),
        )
        .select_from(Offer)
        .join(Offer.product)
        .join(Offer.seller)
        .join(Pharmacy.member)
        .where(Offer.id == bindparam("offer_id"))
    )


DETAIL_QUERY = build_detail_query()


def get_offer_detail(offer_id: UUID, viewer: Pharmacy) -> OfferDetail:
    row = session.execute(DETAIL_QUERY, {"offer_id": offer_id}).one_or_none()
    if row is None or not is_visible_to(row, viewer):
        raise ApiError(NOT_FOUND)
    return OfferDetail(row.offer, row.competing_offer_count)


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
