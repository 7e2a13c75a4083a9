"""Finds the stock table in a file, and returns its product rows as text."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass, field
from decimal import ROUND_HALF_UP, Decimal
from itertools import islice, zip_longest

from raftan.delimited_text import DELIMITERS, decode_text, normalize_header
from raftan.errors import TOO_LARGE, ApiError
from raftan.stock_imports import errors
from raftan.stock_imports.columns import (
    FIELD_NAMES,
    MAX_TITLE_ROW_COUNT,
    Header,
    Mapping,
    count_filled,
    find_header,
    map_columns,
)
from raftan.stock_imports.dates import apply_column_order, list_date_readings
from raftan.stock_imports.rows import MAX_CELL_LENGTH, MAX_ROW_COUNT, Cells, SourceRow
from raftan.stock_imports.values import is_gtin
from raftan.stock_imports.workbooks import Cell, is_workbook, read_workbook
from raftan.uploads.content import MAX_UPLOAD_BYTES

MAX_COLUMN_COUNT = 100
# Titles, totals and empty rows included.
MAX_SOURCE_ROW_COUNT = 5 * MAX_ROW_COUNT
MAX_HEADER_SAMPLE_LENGTH = 100_000

INVISIBLE_CHARACTER = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f\xad\u200b\u200e\u200f\u202a-\u202e\ufeff]"
)
# How an export makes a spreadsheet keep leading zeros: '00417 or ="00417".
TEXT_MARKER = re.compile(r"""^'(?=\d)|^="(.*)"$""")
TOTAL_LABEL = re.compile("^(genel|ara|alt|sayfa|grand|sub|page)?(toplam|total|yekun|sum)|toplami?$")


@dataclass(frozen=True)
class Column:
    title: str
    example: str


@dataclass
class StockTable:
    columns: list[Column]
    mapping: Mapping
    rows: list[SourceRow]
    # The sheets of a workbook that hold a table. `sheet_index` is an index into them.
    sheet_names: list[str] = field(default_factory=list)
    sheet_index: int = 0


def read_stock_table(
    content: bytes, sheet_index: int = 0, mapping: Mapping | None = None
) -> StockTable:
    """`mapping` replaces the recognized columns."""
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(TOO_LARGE)
    if not is_workbook(content):
        return read_text_table(content, mapping)

    sheets = read_workbook(content)
    headers = {name: header for name, rows in sheets.items() if (header := search_header(rows))}
    sheet_names = sorted(headers, key=lambda name: -len(headers[name].mapping))
    if sheet_index >= len(sheet_names):
        raise ApiError(errors.NOT_A_TABLE)
    name = sheet_names[sheet_index]
    table = extract_table(sheets[name], headers[name], mapping)
    table.sheet_names, table.sheet_index = sheet_names, sheet_index
    return table


def read_text_table(content: bytes, mapping: Mapping | None) -> StockTable:
    text = decode_text(content)
    lines = io.StringIO(text[:MAX_HEADER_SAMPLE_LENGTH], newline="").readlines()
    headers = {
        delimiter: header
        for delimiter in DELIMITERS
        if (header := search_header(csv.reader(lines, delimiter=delimiter, skipinitialspace=True)))
    }
    if not headers:
        raise ApiError(errors.NOT_A_TABLE)
    delimiter = max(headers, key=lambda delimiter: len(headers[delimiter].mapping))
    header = headers[delimiter]
    return extract_table(split_rows(text, delimiter, header), header, mapping)


def split_rows(text: str, delimiter: str, header: Header) -> Iterator[list[str]]:
    """Refuse what would silently hide rows or shift cells: an open quote or an excess cell."""
    # Spreadsheets save formatted empty rows too, sometimes a million of them.
    lines = io.StringIO(text.rstrip(f"{delimiter} \r\n\x1a"), newline="")
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=True)
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            is_data = header.titles and row_number > header.first_data_index
            if is_data and "".join(cells[len(header.titles) : MAX_COLUMN_COUNT]).strip():
                raise ApiError(errors.EXCESS_CELLS, row_number=row_number)
            yield cells
    except csv.Error as error:
        raise ApiError(errors.MALFORMED_QUOTES, row_number=row_number + 1) from error


def search_header(rows: Iterable[Sequence[Cell]]) -> Header | None:
    return find_header([format_row(row) for row in islice(rows, MAX_TITLE_ROW_COUNT)])


def extract_table(
    rows: Iterable[Sequence[Cell]], header: Header, mapping: Mapping | None
) -> StockTable:
    mapping = section_mapping = mapping or header.mapping
    examples: list[str] = []
    cells_by_row_number: dict[int, dict[str, str]] = {}
    for row_number, row in islice(enumerate(rows, start=1), header.first_data_index, None):
        cells = select_cells(row, section_mapping)
        if is_product(cells, row):
            cells_by_row_number[row_number] = cells
            examples = examples or format_row(row)
        elif mapping == header.mapping and count_filled(list(cells.values())) >= 2:
            # A second table's header can name the same fields in another order.
            named_columns = map_columns(format_row(row))
            if named_columns.keys() == mapping.keys():
                section_mapping = named_columns
        if len(cells_by_row_number) > MAX_ROW_COUNT or row_number > MAX_SOURCE_ROW_COUNT:
            raise ApiError(errors.TOO_MANY_ROWS)
    if not cells_by_row_number:
        raise ApiError(errors.NO_PRODUCT_ROWS)

    expiries = apply_column_order(cells["expiry"] for cells in cells_by_row_number.values())
    source_rows = [
        SourceRow(row_number, Cells(**{**cells, "expiry": expiry}))
        for (row_number, cells), expiry in zip(cells_by_row_number.items(), expiries, strict=True)
    ]
    columns = [Column(*texts) for texts in zip_longest(header.titles, examples, fillvalue="")]
    return StockTable(columns, mapping, source_rows)


def select_cells(row: Sequence[Cell], mapping: Mapping) -> dict[str, str]:
    cells = dict.fromkeys(FIELD_NAMES, "")
    for field_name, index in mapping.items():
        if index < len(row):
            value = row[index]
            # A number cell has no ambiguous separator, and a formula leaves it many decimals.
            if field_name == "price" and isinstance(value, float) and abs(value) < 1e12:
                value = str(Decimal(f"{value:.15g}").quantize(Decimal("0.01"), ROUND_HALF_UP))
            cells[field_name] = format_cell(value)
    return cells


def is_product(cells: dict[str, str], row: Sequence[Cell]) -> bool:
    """Return False for an empty row, a header, a row of units, a subheading or a total."""
    if is_gtin(cells["gtin"]):
        return True
    texts = list(cells.values())
    has_digits = any(map(str.isdigit, "".join(texts)))
    if count_filled(texts) < 2 or not has_digits or len(map_columns(texts)) >= 2:
        return False
    if list_date_readings(cells["expiry"]):
        return True
    has_total_label = any(TOTAL_LABEL.search(normalize_header(text)) for text in format_row(row))
    return not has_total_label and bool(cells["gtin"] or cells["name"])


def format_row(row: Sequence[Cell]) -> list[str]:
    return [format_cell(value) for value in row[:MAX_COLUMN_COUNT]]


def format_cell(value: Cell) -> str:
    if isinstance(value, float):
        return f"{value:.15g}"
    text = " ".join(INVISIBLE_CHARACTER.sub("", str(value)[: 10 * MAX_CELL_LENGTH]).split())
    return unicodedata.normalize("NFC", TEXT_MARKER.sub(r"\1", text))[:MAX_CELL_LENGTH]
