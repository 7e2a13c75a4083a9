"""Turns the text of a row, from a file or corrected by the seller, into values."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import TypeVar

from raftan.catalog.products import MAX_PRODUCT_NAME_LENGTH
from raftan.errors import ApiError, ErrorType
from raftan.offers.listing_terms import MAX_BATCH_LENGTH
from raftan.stock_imports import errors, values
from raftan.stock_imports.dates import list_date_readings

MAX_ROW_COUNT = 10_000
MAX_CELL_LENGTH = 200
MAX_QUOTED_LENGTH = 24
# What exports write in place of a missing name or batch.
EMPTY_MARKERS = {"-", "--", "–", "—", "n/a", "null", "none", "yok"}
FORMULA_ERRORS = {"#n/a", "#ref!", "#value!", "#name?", "#div/0!", "#yok", "#başv!", "#değer!"}

Value = TypeVar("Value")


@dataclass(frozen=True, slots=True)
class Cells:
    gtin: str
    name: str
    batch: str
    expiry: str
    qty: str
    price: str


@dataclass(frozen=True, slots=True)
class SourceRow:
    """`shipped_qty` is the batch's `SoldUnits.shipped_qty` when the row was previewed."""

    number: int
    cells: Cells
    shipped_qty: int | None = None


@dataclass(frozen=True, slots=True)
class StockItem:
    name: str
    batch: str
    expiry_date: date
    qty: int
    list_unit_price_kurus: int


@dataclass(frozen=True, slots=True)
class ParsedRow:
    """`item` is None if there are `problems`. Each of those names a field of `Cells`."""

    source: SourceRow
    gtin: str | None
    item: StockItem | None
    problems: list[ApiError]


def parse_row(source: SourceRow) -> ParsedRow:
    problems: list[ApiError] = []

    def parse_cell(field: str, parse_text: Callable[[str], Value]) -> Value | None:
        try:
            return parse_text(getattr(source.cells, field))
        except ApiError as error:
            error.field = field
            problems.append(error.with_traceback(None))
            return None

    gtin = parse_cell("gtin", parse_gtin)
    item_values = (
        parse_cell("name", lambda text: parse_label(text, MAX_PRODUCT_NAME_LENGTH)),
        parse_cell("batch", parse_batch),
        parse_cell("expiry", parse_expiry),
        parse_cell("qty", parse_qty),
        parse_cell("price", parse_price),
    )
    item = None if problems else StockItem(*item_values)  # type: ignore[arg-type]
    return ParsedRow(source, gtin, item, problems)


def parse_gtin(text: str) -> str:
    if values.is_rounded_gtin(text):
        raise ApiError(errors.ROUNDED_NUMBER, text=text)
    gtin = values.parse_gtin(text)
    if gtin is None:
        raise ApiError(errors.INVALID_GTIN if text else errors.MISSING_GTIN, text=text)
    return gtin


def parse_label(text: str, max_length: int) -> str:
    if len(text) > max_length:
        raise ApiError(errors.TEXT_TOO_LONG, text=text[:MAX_QUOTED_LENGTH], max_length=max_length)
    return "" if text.lower() in EMPTY_MARKERS or text.lower() in FORMULA_ERRORS else text


def parse_batch(text: str) -> str:
    if values.SCIENTIFIC_NOTATION.fullmatch(text):
        raise ApiError(errors.ROUNDED_NUMBER, text=text)
    return parse_label(text, MAX_BATCH_LENGTH)


def parse_expiry(text: str) -> date:
    error_types = (errors.MISSING_EXPIRY, errors.INVALID_EXPIRY, errors.AMBIGUOUS_EXPIRY)
    return select_reading(text, list_date_readings(text), "{:%d.%m.%Y}".format, *error_types)


def parse_qty(text: str) -> int:
    error_types = (errors.MISSING_QTY, errors.INVALID_QTY, errors.AMBIGUOUS_QTY)
    return select_reading(text, values.list_qty_readings(text), str, *error_types)


def parse_price(text: str) -> int:
    error_types = (errors.MISSING_PRICE, errors.INVALID_PRICE, errors.AMBIGUOUS_PRICE)
    lira = select_reading(text, values.list_price_readings(text), format_lira, *error_types)
    return int(lira * 100)


def format_lira(lira: Decimal) -> str:
    return f"{lira:.2f}"


def select_reading(
    text: str,
    readings: Sequence[Value],
    format_reading: Callable[[Value], str],
    missing_error: ErrorType,
    invalid_error: ErrorType,
    ambiguous_error: ErrorType,
) -> Value:
    """Return the only reading. An ambiguity's details list each one as unambiguous text."""
    if len(readings) > 1:
        details = {"readings": [format_reading(reading) for reading in readings]}
        raise ApiError(ambiguous_error, details=details, text=text)
    if not readings:
        raise ApiError(invalid_error if text else missing_error, text=text)
    return readings[0]
