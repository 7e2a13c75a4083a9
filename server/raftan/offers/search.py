"""Searches active offers. docs/search.md explains the query plans."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, Select, any_, func, select

from raftan.catalog.search import ProductMatch, match_products
from raftan.database import session
from raftan.models.catalog import Product, ProductCategory
from raftan.models.offers import Offer
from raftan.offers.summaries import IS_ACTIVE, OfferSummary, load_offer_summaries
from raftan.pagination import Page, paginate

MAX_RESULT_COUNT = 500


class OfferSort(StrEnum):
    RELEVANCE = "relevance"
    PRICE = "price"
    DISCOUNT = "discount"
    EXPIRY = "expiry"
    NEWEST = "newest"


# Without a text there is nothing to rank, and relevance is the newest first.
SORT_COLUMNS = {
    OfferSort.RELEVANCE: Offer.created_at,
    OfferSort.PRICE: Offer.best_unit_price_kurus,
    OfferSort.DISCOUNT: Offer.best_discount_tenths,
    OfferSort.EXPIRY: Offer.expiry_date,
    OfferSort.NEWEST: Offer.created_at,
}


@dataclass(frozen=True)
class OfferSearch:
    text: str | None
    gtin: str | None
    city: str | None
    category: ProductCategory | None
    expiry_after: date | None
    min_discount_percent: int | None
    sort: OfferSort
    cursor: str | None
    limit: int


@dataclass
class OfferSearchPage(Page[OfferSummary]):
    result_count: int | None = 0
    is_count_capped: bool = False
    is_corrected: bool = False


def list_filter_conditions(search: OfferSearch) -> list[ColumnElement[bool]]:
    conditions = [IS_ACTIVE]
    if search.city:
        conditions.append(Offer.seller_city == search.city)
    if search.category:
        conditions.append(Offer.category == search.category)
    if search.expiry_after:
        conditions.append(Offer.expiry_date > search.expiry_after)
    if search.min_discount_percent:
        conditions.append(Offer.best_discount_tenths >= search.min_discount_percent * 10)
    return conditions


def restrict_to_products(offer_ids: Select[UUID], match: ProductMatch) -> Select[UUID]:
    if match.is_broad:
        return offer_ids.join(Offer.product).where(match.build_condition())
    # With a join, the planner may walk a sort index in the hope of early matches.
    product_ids = select(Product.id).where(match.build_condition()).scalar_subquery()
    return offer_ids.where(Offer.product_id == any_(func.array(product_ids)))


def paginate_by_relevance(
    offer_ids: Select[UUID], match: ProductMatch, search: OfferSearch
) -> Page[UUID]:
    """Sort the products first, so that only the offers of the first few are read."""
    product_key = [match.build_rank().label("rank"), Product.search_name, Product.id]
    products = select(*product_key).where(match.build_condition())
    # A broad match has one rank, and an index supplies the order of its names.
    ranked_products = (products if match.is_broad else products.order_by(*product_key)).subquery()
    return paginate(
        offer_ids.join(ranked_products, Offer.product_id == ranked_products.c.id),
        [*ranked_products.c, Offer.best_unit_price_kurus, Offer.id],
        search.cursor,
        search.limit,
    )


def count_results(offer_ids: Select[UUID]) -> int:
    """Count up to one more than MAX_RESULT_COUNT."""
    capped_ids = offer_ids.limit(MAX_RESULT_COUNT + 1).subquery()
    return session.scalars(select(func.count()).select_from(capped_ids)).one()


def search_offers(search: OfferSearch) -> OfferSearchPage:
    text = search.gtin or search.text
    match = match_products(text) if text else None
    if text and match is None:
        return OfferSearchPage([], None)

    filtered_ids = select(Offer.id).where(*list_filter_conditions(search))
    matching_ids = restrict_to_products(filtered_ids, match) if match else filtered_ids
    if match and search.sort is OfferSort.RELEVANCE:
        id_page = paginate_by_relevance(filtered_ids, match, search)
    else:
        id_page = paginate(
            matching_ids,
            [SORT_COLUMNS[search.sort], Offer.id],
            search.cursor,
            search.limit,
            descending=search.sort is not OfferSort.PRICE,
        )

    page = OfferSearchPage(
        load_offer_summaries(id_page.items),
        id_page.next_cursor,
        result_count=None,
        is_corrected=match is not None and match.is_corrected,
    )
    if search.cursor is None:
        result_count = count_results(matching_ids) if page.next_cursor else len(page.items)
        page.result_count = min(result_count, MAX_RESULT_COUNT)
        page.is_count_capped = result_count > MAX_RESULT_COUNT
    return page
