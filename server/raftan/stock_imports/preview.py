"""Shows what an import would do, and stores nothing."""

from collections.abc import Iterable
from typing import Any

from raftan.database import session
from raftan.models.members import Pharmacy
from raftan.offers.visibility import load_market_conditions
from raftan.stock_imports.inventory import load_inventory
from raftan.stock_imports.planning import RowPlan, plan_rows
from raftan.stock_imports.rows import SourceRow, parse_row
from raftan.stock_imports.tables import read_stock_table


def preview_file(
    seller: Pharmacy, content: bytes, sheet_index: int, **mapping: int
) -> dict[str, Any]:
    session.commit()  # Returns the connection to the pool while the file is read.
    table = read_stock_table(content, sheet_index, mapping)
    return {**vars(table), "rows": preview_rows(seller, table.rows)}


def preview_rows(seller: Pharmacy, source_rows: Iterable[SourceRow]) -> list[RowPlan]:
    rows = [parse_row(source_row) for source_row in source_rows]
    inventory = load_inventory(seller, {row.gtin for row in rows if row.gtin}, should_lock=False)
    return plan_rows(rows, inventory, load_market_conditions())
