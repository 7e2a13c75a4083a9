"""The statements of the offer search. docs/search.md explains each plan."""

from dataclasses import dataclass
from enum import Enum, StrEnum, auto
from functools import cache, lru_cache
from uuid import UUID

from sqlalchemy import Date, Integer, Select, Text, any_, bindparam, func, select, true, tuple_

from raftan.catalog.search import CATEGORY, NAME_CONDITION, NAME_RANK
from raftan.models.catalog import Product
from raftan.models.offers import Offer
from raftan.offers.summaries import IS_ACTIVE, SUMMARY_COLUMN, OfferSummary
from raftan.pagination import ROW_LIMIT, KeysetQuery, parse_cursor

MAX_RESULT_COUNT = 500


class OfferSort(StrEnum):
    RELEVANCE = "relevance"
    PRICE = "price"
    DISCOUNT = "discount"
    EXPIRY = "expiry"
    NEWEST = "newest"


class TextPlan(Enum):
    """How the offers of the products that a text matches are reached."""

    NO_TEXT = auto()
    # Read the offers of every matching product, and sort them.
    BY_PRODUCT = auto()
    # Leave the order to the planner, which usually scans the index of the sort order.
    JOIN = auto()


@dataclass(frozen=True)
class SearchQueries:
    summaries: KeysetQuery[OfferSummary]
    result_count: Select[int]


GTIN = bindparam("gtin", type_=Text)
CITY = bindparam("city", type_=Text)
EXPIRY_AFTER = bindparam("expiry_after", type_=Date)
MIN_DISCOUNT = bindparam("min_discount_tenths", type_=Integer)
GTIN_PRODUCT_ID = select(Product.id).where(Product.gtin == GTIN).correlate(None).scalar_subquery()

# PostgreSQL removes the condition of a null parameter before it plans.
FILTERED_IDS = select(Offer.id).where(
    IS_ACTIVE,
    GTIN.is_(None) | (Offer.product_id == GTIN_PRODUCT_ID),
    CITY.is_(None) | (Offer.seller_city == CITY),
    CATEGORY.is_(None) | (Offer.category == CATEGORY),
    EXPIRY_AFTER.is_(None) | (Offer.expiry_date > EXPIRY_AFTER),
    MIN_DISCOUNT.is_(None) | (Offer.best_discount_tenths >= MIN_DISCOUNT),
)

SORT_COLUMNS = {
    OfferSort.PRICE: Offer.best_unit_price_kurus,
    OfferSort.DISCOUNT: Offer.best_discount_tenths,
    OfferSort.EXPIRY: Offer.expiry_date,
    OfferSort.NEWEST: Offer.created_at,
}

PRICE_KEY = (Offer.best_unit_price_kurus, Offer.id)


def select_summaries(offer_ids: Select[UUID]) -> Select[OfferSummary]:
    return offer_ids.with_only_columns(SUMMARY_COLUMN, maintain_column_froms=True)


def restrict_to_products(product_ids: Select[UUID]) -> Select[UUID]:
    """An array makes the planner use the product index, where a join might not."""
    return FILTERED_IDS.where(Offer.product_id == any_(func.array(product_ids.scalar_subquery())))


@cache
def build_search_queries(plan: TextPlan, sort: OfferSort) -> SearchQueries:
    """Building a statement takes longer than running it, so each combination is built once."""
    matching_ids = FILTERED_IDS
    if plan is TextPlan.BY_PRODUCT:
        matching_ids = restrict_to_products(select(Product.id).where(NAME_CONDITION))
    elif plan is TextPlan.JOIN:
        matching_ids = FILTERED_IDS.join(Offer.product).where(NAME_CONDITION)
    capped_ids = matching_ids.limit(MAX_RESULT_COUNT + 1).subquery()
    result_count = select(func.count()).select_from(capped_ids)

    if sort is not OfferSort.RELEVANCE:
        sort_key = (SORT_COLUMNS[sort], Offer.id)
        is_descending = sort is not OfferSort.PRICE
        summaries = KeysetQuery(select_summaries(matching_ids), sort_key, descending=is_descending)
        return SearchQueries(summaries, result_count)

    # With the products sorted first, only the offers of the first few are read.
    product_key = [NAME_RANK.label("rank"), Product.search_name, Product.id]
    products = select(*product_key).where(NAME_CONDITION).order_by(*product_key).subquery()
    ranked_ids = FILTERED_IDS.join(products, Offer.product_id == products.c.id)
    summaries = KeysetQuery(select_summaries(ranked_ids), [*products.c, *PRICE_KEY])
    return SearchQueries(summaries, result_count)


@lru_cache
def select_cheapest_offers(cursor: str | None) -> KeysetQuery[OfferSummary]:
    """Select the offers of the products that can appear on the next page of the price order.

    The n cheapest offers belong to the n products with the cheapest first offers. The cache
    serves first pages, and is bounded because `cursor` is part of its key.
    """
    remaining_offers = FILTERED_IDS.with_only_columns(*PRICE_KEY)
    if cursor is not None:
        key = tuple_(*PRICE_KEY)
        remaining_offers = remaining_offers.where(key > parse_cursor(key, cursor))
    # In the order of their ids, the products read the index of offers from start to end.
    products = select(Product.id).where(NAME_CONDITION).order_by(Product.id).subquery()
    first_offer = (
        remaining_offers.where(Offer.product_id == products.c.id)
        .order_by(*PRICE_KEY)
        .limit(1)
        .correlate(products)
        .lateral()
    )
    product_ids = (
        select(products.c.id).join(first_offer, true()).order_by(*first_offer.c).limit(ROW_LIMIT)
    )
    return KeysetQuery(select_summaries(restrict_to_products(product_ids)), PRICE_KEY)
