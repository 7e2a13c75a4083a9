"""One offer as a buyer sees it, and its comparison with the product's other offers."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, bindparam, func, select
from sqlalchemy.orm import Bundle, aliased, joinedload, selectinload

from raftan.catalog.restrictions import is_review_required
from raftan.database import session
from raftan.errors import NOT_FOUND, ApiError
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason, PriceTier
from raftan.offers.summaries import ACTIVE_STATUS, IS_ACTIVE
from raftan.pagination import Page, paginate

# An offer that is paused for any other reason was taken off the market by staff.
PUBLIC_PAUSE_REASONS = (PauseReason.SELLER, PauseReason.EXPIRY, PauseReason.ORDER_CANCELLED)

PRODUCT_BUNDLE: Bundle[Any] = Bundle(
    "product", Product.id, Product.gtin, Product.name, Product.form, Product.category
)
SELLER_BUNDLE: Bundle[Any] = Bundle(
    "seller",
    Pharmacy.id,
    Pharmacy.name,
    Pharmacy.city,
    Pharmacy.district,
    Pharmacy.rating_average,
    Pharmacy.rating_count,
)


@dataclass
class OfferDetail:
    # Built from columns, which cost a fraction of ORM instances.
    offer: dict[str, Any]
    competing_offer_count: int


def is_visible_to(offer: Row[*tuple[Any, ...]], viewer: Pharmacy) -> bool:
    if offer.seller.id == viewer.id:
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


def build_detail_query() -> Select[*tuple[Any, ...]]:
    """Select one row per price tier, or one row with a null tier."""
    competitor = aliased(Offer)
    competing_offer_count = select(func.count()).where(
        competitor.product_id == Offer.product_id,
        competitor.status == ACTIVE_STATUS,
        competitor.id != Offer.id,
    )
    return (
        select(
            Offer.id,
            Offer.batch,
            Offer.expiry_date,
            Offer.qty_available,
            Offer.list_unit_price_kurus,
            Offer.status,
            Offer.pause_reason,
            Product.review_status,
            Member.status.label("seller_status"),
            PRODUCT_BUNDLE,
            SELLER_BUNDLE,
            Bundle("tier", PriceTier.min_qty, PriceTier.unit_price_kurus),
            competing_offer_count.label("competing_offer_count"),
        )
        .join(Offer.product)
        .join(Offer.seller)
        .join(Pharmacy.member)
        .outerjoin(Offer.tiers)
        .where(Offer.id == bindparam("offer_id"))
        .order_by(PriceTier.min_qty)
    )


DETAIL_QUERY = build_detail_query()


def get_offer_detail(offer_id: UUID, viewer: Pharmacy) -> OfferDetail:
    rows = session.execute(DETAIL_QUERY, {"offer_id": offer_id}).all()
    if not rows or not is_visible_to(rows[0], viewer):
        raise ApiError(NOT_FOUND)
    offer = rows[0]._asdict() | {
        "product": rows[0].product._asdict(),
        "seller": rows[0].seller._asdict(),
        "tiers": [row.tier._asdict() for row in rows if row.tier.min_qty is not None],
    }
    return OfferDetail(offer, rows[0].competing_offer_count)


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
