"""A seller's public page: the pharmacy, its offers and its ratings."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import contains_eager

from raftan.database import get_one_or_404, session
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order
from raftan.models.ratings import Rating
from raftan.offers.summaries import ACTIVE_SUMMARIES, IS_ACTIVE, OfferSummary
from raftan.pagination import Page, paginate


@dataclass
class SellerProfile:
    pharmacy: Pharmacy
    offer_count: int


def get_seller(pharmacy_id: UUID) -> Pharmacy:
    return get_one_or_404(
        select(Pharmacy)
        .join(Pharmacy.member)
        .where(
            Pharmacy.id == pharmacy_id,
            Member.status == MemberStatus.APPROVED,
            Member.deleted_at.is_(None),
        )
    )


def get_seller_profile(pharmacy_id: UUID) -> SellerProfile:
    offer_count = select(func.count()).where(Offer.seller_pharmacy_id == pharmacy_id, IS_ACTIVE)
    return SellerProfile(get_seller(pharmacy_id), session.scalars(offer_count).one())


def list_seller_offers(pharmacy_id: UUID, cursor: str | None, limit: int) -> Page[OfferSummary]:
    statement = ACTIVE_SUMMARIES.where(Offer.seller_pharmacy_id == get_seller(pharmacy_id).id)
    return paginate(statement, [Offer.created_at, Offer.id], cursor, limit, descending=True)


def list_seller_ratings(pharmacy_id: UUID, cursor: str | None, limit: int) -> Page[Rating]:
    statement = (
        select(Rating)
        .join(Rating.order)
        .where(Order.seller_pharmacy_id == get_seller(pharmacy_id).id)
        .options(contains_eager(Rating.order).load_only(Order.created_at, Order.buyer_address))
    )
    return paginate(statement, [Order.created_at, Order.id], cursor, limit, descending=True)
