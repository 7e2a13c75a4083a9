"""Decides what an import does with each row. Preview and publishing share it; it runs no query."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sqlalchemy import Row

from raftan.catalog.restrictions import PRODUCT_RESTRICTED
from raftan.errors import ApiError
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.offers.listing_errors import EXPIRY_TOO_SOON
from raftan.offers.listing_validation import validate_expiry, validate_price, validate_qty
from raftan.offers.visibility import MarketConditions
from raftan.stock_imports import errors
from raftan.stock_imports.inventory import Inventory, OfferKey, SoldUnits, get_offer_key
from raftan.stock_imports.rows import ParsedRow, StockItem

REFUSALS = (PRODUCT_RESTRICTED, EXPIRY_TOO_SOON, errors.OUT_OF_STOCK)
MAX_SUGGESTED_BATCH_COUNT = 5


class RowStatus(StrEnum):
    NEW = "new"
    DRAFT = "draft"
    UPDATE = "update"
    NEEDS_CORRECTION = "needs_correction"
    REFUSED = "refused"


@dataclass(slots=True)
class RowPlan:
    parsed: ParsedRow
    product: Product | None
    problems: list[ApiError]
    offer: Row[Any] | None = None
    reserved_qty: int = 0
    shipped_qty: int = 0
    qty_available: int = 0

    @property
    def status(self) -> RowStatus:
        if self.problems:
            is_refused = self.problems[0].error_type in REFUSALS
            return RowStatus.REFUSED if is_refused else RowStatus.NEEDS_CORRECTION
        if self.offer:
            return RowStatus.UPDATE
        return RowStatus.NEW if self.parsed.item and self.parsed.item.batch else RowStatus.DRAFT


def plan_rows(
    rows: Iterable[ParsedRow], inventory: Inventory, conditions: MarketConditions
) -> list[RowPlan]:
    """Of the rows with one product and batch, the first valid one is imported."""
    row_numbers_by_key: dict[OfferKey, int] = {}
    plans = []
    # Rows without stock come last, so that one never displaces the same batch's stocked row.
    for row in sorted(rows, key=lambda row: row.item is not None and row.item.qty == 0):
        product = inventory.products_by_gtin.get(row.gtin or "")
        plan = RowPlan(row, product, row.problems)
        plans.append(plan)
        if product and product.review_status is ProductReviewStatus.RESTRICTED:
            plan.problems = [ApiError(PRODUCT_RESTRICTED, field="gtin")]
        elif row.gtin and row.item:
            key = get_offer_key(row.gtin, row.item.batch, row.item.expiry_date)
            plan.offer = inventory.offers.get(key)
            subtract_sold_units(plan, row.item, inventory.sold_units.get(key) or SoldUnits())
            try:
                validate_item(plan, row.item, conditions, row_numbers_by_key.get(key))
                if not row.item.batch and plan.offer is None:
                    refuse_listed_expiry(inventory.batches_by_expiry.get(key, []))
                row_numbers_by_key[key] = row.source.number
            except ApiError as error:
                plan.problems = [error.with_traceback(None)]
    assign_drafts(plans, inventory)
    return sorted(plans, key=lambda plan: plan.parsed.source.number)


def refuse_listed_expiry(listed_batches: list[str]) -> None:
    """A row without a batch may count the units of an offer that has its product and expiry."""
    if listed_batches:
        details = {"readings": sorted(listed_batches)[:MAX_SUGGESTED_BATCH_COUNT]}
        raise ApiError(errors.AMBIGUOUS_BATCH, field="batch", details=details)


def assign_drafts(plans: Sequence[RowPlan], inventory: Inventory) -> None:
    """Let a new batch complete the batchless draft of its expiry, unless a row updates that."""
    assigned_ids = {plan.offer.id for plan in plans if plan.offer}
    for plan in plans:
        row = plan.parsed
        if row.gtin and row.item and plan.status is RowStatus.NEW:
            draft = inventory.offers.get(get_offer_key(row.gtin, "", row.item.expiry_date))
            if draft and draft.id not in assigned_ids:
                plan.offer = draft
                assigned_ids.add(draft.id)


def subtract_sold_units(plan: RowPlan, item: StockItem, sold_units: SoldUnits) -> None:
    """The file counts the stockroom, which includes sold units that have not left it yet.

    Units that left after the preview were in that count as well.
    """
    previewed_qty = plan.parsed.source.shipped_qty
    plan.shipped_qty = min(
        sold_units.shipped_qty, sold_units.shipped_qty if previewed_qty is None else previewed_qty
    )
    plan.reserved_qty = sold_units.reserved_qty + sold_units.shipped_qty - plan.shipped_qty
    plan.qty_available = max(item.qty - plan.reserved_qty, 0)


def validate_item(
    plan: RowPlan, item: StockItem, conditions: MarketConditions, earlier_row_number: int | None
) -> None:
    """An existing offer may drop to a stock of 0, so that it stops selling units that are gone."""
    validate_expiry(item.expiry_date, conditions, "expiry")
    if plan.qty_available:
        validate_qty(plan.qty_available, "qty")
    elif plan.offer is None:
        raise ApiError(errors.OUT_OF_STOCK, field="qty")
    validate_price(item.list_unit_price_kurus, "price")
    if plan.product is None and not item.name:
        raise ApiError(errors.MISSING_NAME, field="name")
    if earlier_row_number is not None:
        raise ApiError(errors.DUPLICATE_ROW, field="batch", row_number=earlier_row_number)
