"""A seller's view of their own offers."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import contains_eager, selectinload

from raftan.catalog.gtin import normalize_gtin
from raftan.catalog.search import NameQuery, split_words
from raftan.database import get_one_or_404, session
from raftan.models.catalog import Product
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, OfferStatus
from raftan.offers.editing import is_listed_by
from raftan.pagination import Page, paginate

LISTING_STATUSES = (OfferStatus.ACTIVE, OfferStatus.PAUSED, OfferStatus.SOLD_OUT, OfferStatus.DRAFT)
MAX_SELECTION_COUNT = 50_000
LOAD_OPTIONS = (contains_eager(Offer.product), selectinload(Offer.tiers))


@dataclass
class ListingPage(Page[Offer]):
    counts: dict[str, int]


def select_listings(seller: Pharmacy, text: str = "") -> Select[Offer]:
    """Select the seller's offers whose GTIN, batch or product name matches `text`."""
    statement = select(Offer).join(Offer.product).where(is_listed_by(seller))
    if not text:
        return statement
    conditions = [Offer.batch.icontains(text, autoescape=True)]
    if gtin := normalize_gtin(text):
        conditions.append(Product.gtin == gtin)
    elif words := split_words(text):
        conditions.append(NameQuery([[word] for word in words]).build_condition())
    return statement.where(or_(*conditions))


def filter_by_status(statement: Select[Offer], status: OfferStatus | None) -> Select[Offer]:
    return statement.where(Offer.status == status) if status else statement


def list_listings(
    seller: Pharmacy, q: str, status: OfferStatus | None, cursor: str | None, limit: int
) -> ListingPage:
    statement = select_listings(seller, q)
    page = paginate(
        filter_by_status(statement, status).options(*LOAD_OPTIONS),
        [Offer.created_at, Offer.id],
        cursor,
        limit,
        descending=True,
    )
    count_rows = session.execute(
        statement.with_only_columns(Offer.status, func.count()).group_by(Offer.status)
    )
    counts = dict.fromkeys(map(str, LISTING_STATUSES), 0)
    counts.update({str(row_status): count for row_status, count in count_rows})
    return ListingPage(page.items, page.next_cursor, counts)


def list_listing_ids(seller: Pharmacy, q: str, status: OfferStatus | None) -> Sequence[UUID]:
    statement = (
        filter_by_status(select_listings(seller, q), status)
        .with_only_columns(Offer.id)
        .order_by(Offer.created_at.desc(), Offer.id.desc())
        .limit(MAX_SELECTION_COUNT)
    )
    return session.scalars(statement).all()


def get_listing(seller: Pharmacy, offer_id: UUID) -> Offer:
    statement = select_listings(seller).where(Offer.id == offer_id).options(*LOAD_OPTIONS)
    return get_one_or_404(statement)


def find_lowest_competing_offer(seller: Pharmacy, product_id: UUID) -> Offer | None:
    statement = (
        select(Offer)
        .where(
            Offer.product_id == product_id,
            Offer.status == OfferStatus.ACTIVE,
            Offer.seller_pharmacy_id != seller.id,
        )
        .order_by(Offer.best_unit_price_kurus, Offer.best_min_qty)
        .limit(1)
    )
    return session.scalar(statement)
