"""Stores an import's rows in one transaction, through the listing rules."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Any, cast

from sqlalchemy import select

from raftan.catalog.products import NewProduct, create_missing_products
from raftan.database import session
from raftan.models.catalog import Product, ProductCategory
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason
from raftan.offers.editing import commit_listing_changes, lock_seller
from raftan.offers.insertion import insert_offers, overwrite_offers
from raftan.offers.listing import build_offer, revise_offer
from raftan.offers.visibility import MarketConditions, load_market_conditions
from raftan.stock_imports.inventory import Inventory, has_gtin_in, load_inventory
from raftan.stock_imports.planning import RowPlan, RowStatus, plan_rows
from raftan.stock_imports.pricing import ImportPricing, build_terms, validate_pricing
from raftan.stock_imports.rows import ParsedRow, SourceRow, StockItem, parse_row

# Only this many offers are ORM instances at a time, which bounds the memory.
CHUNK_SIZE = 500
OFFER_COLUMN_NAMES = Offer.__table__.columns.keys()


@dataclass(frozen=True)
class ImportResult:
    """`review_count` of the new and updated offers wait for staff to approve their product."""

    new_count: int
    draft_count: int
    update_count: int
    review_count: int
    skipped_rows: list[RowPlan]


def publish_rows(
    seller: Pharmacy,
    rows: list[SourceRow],
    category: ProductCategory,
    vat_percent: int,
    **pricing_fields: Any,
) -> ImportResult:
    """Rows with a problem are skipped. `category` and `vat_percent` apply to new products."""
    pricing = ImportPricing(**pricing_fields)
    validate_pricing(pricing)
    parsed_rows = [parse_row(row) for row in rows]
    gtins = {row.gtin for row in parsed_rows if row.gtin}
    conditions = load_market_conditions()

    lock_seller(seller)
    known_gtins = set(session.scalars(select(Product.gtin).where(has_gtin_in(gtins))))
    unknown_rows = [row for row in parsed_rows if row.gtin not in known_gtins]
    new_products = [
        NewProduct(gtin, name, category, vat_percent=vat_percent)
        for gtin, name in list_product_names(unknown_rows, conditions).items()
    ]
    create_missing_products(seller.member, new_products)

    plans = plan_rows(parsed_rows, load_inventory(seller, gtins, should_lock=True), conditions)
    valid_plans = [plan for plan in plans if not plan.problems]
    review_count = 0
    for start in range(0, len(valid_plans), CHUNK_SIZE):
        offers = store_plans(seller, valid_plans[start : start + CHUNK_SIZE], pricing, conditions)
        review_count += sum(offer.pause_reason is PauseReason.PRODUCT_REVIEW for offer in offers)
    commit_listing_changes(seller)

    counts = Counter(plan.status for plan in valid_plans)
    return ImportResult(
        counts[RowStatus.NEW],
        counts[RowStatus.DRAFT],
        counts[RowStatus.UPDATE],
        review_count,
        [plan for plan in plans if plan.problems],
    )


def list_product_names(rows: Sequence[ParsedRow], conditions: MarketConditions) -> dict[str, str]:
    """Return the name in the first importable row of each GTIN. The catalog has none of them."""
    names_by_gtin: dict[str, str] = {}
    for plan in plan_rows(rows, Inventory(), conditions):
        row = plan.parsed
        if row.gtin and row.item and not plan.problems:
            names_by_gtin.setdefault(row.gtin, row.item.name)
    return names_by_gtin


def store_plans(
    seller: Pharmacy, plans: Sequence[RowPlan], pricing: ImportPricing, conditions: MarketConditions
) -> list[Offer]:
    new_offers, revised_offers = [], []
    for plan in plans:
        item, product = cast(StockItem, plan.parsed.item), cast(Product, plan.product)
        if plan.offer is None:
            terms = build_terms(item, plan.qty_available, pricing)
            new_offers.append(
                build_offer(seller, product, terms, conditions, should_publish=bool(item.batch))
            )
        else:
            columns = dict(zip(OFFER_COLUMN_NAMES, plan.offer, strict=False))
            # The listing rules let an offer keep a stock of 0, but not change to it.
            offer = Offer(**columns | {"qty_available": plan.qty_available}, product=product)
            # The stored spelling has the leading zeros that a spreadsheet may have dropped.
            item = replace(item, batch=offer.batch or item.batch)
            terms = build_terms(item, plan.qty_available, pricing, offer.expiry_pricing)
            # A paused offer stays paused: the seller did not ask to resume it.
            should_publish = bool(item.batch) and offer.status is OfferStatus.DRAFT
            revise_offer(offer, terms, conditions, should_publish=should_publish)
            revised_offers.append(offer)
    insert_offers(new_offers)
    overwrite_offers(revised_offers)
    return new_offers + revised_offers
