"""Searches active offers: resolves the text, chooses a query plan and loads one page."""

from dataclasses import dataclass
from datetime import date

from raftan.catalog.gtin import normalize_gtin
from raftan.catalog.search import NameMatch, match_names
from raftan.database import session
from raftan.models.catalog import ProductCategory
from raftan.offers.search_queries import (
    MAX_RESULT_COUNT,
    OfferSort,
    TextPlan,
    build_search_queries,
    select_cheapest_offers,
)
from raftan.offers.summaries import OfferSummary
from raftan.pagination import Page

# Up to this many matching products, reading all of their offers is the cheapest plan.
MAX_NARROW_PRODUCT_COUNT = 500
# Up to this many, the products themselves are sorted, by rank or by their cheapest offer.
MAX_SORTED_PRODUCT_COUNT = 3000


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
    result_count: int | None = None
    is_count_capped: bool = False
    is_corrected: bool = False


def collect_filters(search: OfferSearch) -> dict[str, object]:
    """Return the parameters of FILTERED_IDS. None turns a filter off."""
    percent = search.min_discount_percent
    return {
        "gtin": normalize_gtin(search.gtin or search.text or ""),
        "city": search.city,
        "category": search.category,
        "expiry_after": search.expiry_after,
        "min_discount_tenths": percent * 10 if percent else None,
    }


def match_text(text: str, search: OfferSearch) -> NameMatch | None:
    """Count only as many products as the choice of plan depends on."""
    sorts_products = search.sort in (OfferSort.RELEVANCE, OfferSort.PRICE)
    max_count = MAX_SORTED_PRODUCT_COUNT if sorts_products else MAX_NARROW_PRODUCT_COUNT
    # Restricted products have no offers. Counting them would select a full index scan.
    return match_names(
        text, category=search.category, includes_restricted=False, max_count=max_count + 1
    )


def choose_text_plan(match: NameMatch | None) -> TextPlan:
    if match is None:
        return TextPlan.NO_TEXT
    return TextPlan.BY_PRODUCT if match.product_count <= MAX_NARROW_PRODUCT_COUNT else TextPlan.JOIN


def load_page(
    search: OfferSearch, filters: dict[str, object], match: NameMatch | None
) -> OfferSearchPage:
    can_sort_products = match is not None and match.product_count <= MAX_SORTED_PRODUCT_COUNT
    sort = search.sort
    if sort is OfferSort.RELEVANCE and not can_sort_products:
        sort = OfferSort.PRICE if filters["gtin"] else OfferSort.NEWEST
    plan = choose_text_plan(match)
    queries = build_search_queries(plan, sort)
    summaries = queries.summaries
    # Price follows the kind of product, so a scan of the price index can read most other offers.
    if sort is OfferSort.PRICE and can_sort_products and not search.city:
        summaries = select_cheapest_offers(search.cursor)

    parameters = filters | (match.parameters if match else {})
    summary_page = summaries.load_page(search.cursor, search.limit, **parameters)
    page = OfferSearchPage(
        summary_page.items,
        summary_page.next_cursor,
        is_corrected=match is not None and match.is_corrected,
    )
    if search.cursor is None:
        result_count = len(page.items)
        if page.next_cursor:
            result_count = session.scalars(queries.result_count, parameters).one()
        page.result_count = min(result_count, MAX_RESULT_COUNT)
        page.is_count_capped = result_count > MAX_RESULT_COUNT
    return page


def search_offers(search: OfferSearch) -> OfferSearchPage:
    filters = collect_filters(search)
    if not search.text or filters["gtin"]:
        return load_page(search, filters, None)
    if match := match_text(search.text, search):
        return load_page(search, filters, match)
    return OfferSearchPage([], None, result_count=0)
