"""Reads a delimited text file of barcodes and product names."""

import csv
import io
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass, field

from raftan.catalog.gtin import normalize_gtin
from raftan.catalog.products import MAX_PRODUCT_NAME_LENGTH
from raftan.delimited_text import DELIMITERS, decode_text, normalize_header

BARCODE_HEADERS = {"gtin", "barcode", "barkod", "barkodno", "ean"}
NAME_HEADERS = {"name", "productname", "ad", "urunadi", "ilacadi"}


class BarcodeListError(Exception):
    pass


@dataclass(frozen=True)
class Header:
    delimiter: str
    line_number: int
    barcode_index: int
    name_index: int | None


@dataclass
class BarcodeList:
    names_by_gtin: dict[str, str] = field(default_factory=dict)
    # (line number, cell text) pairs.
    invalid_barcodes: list[tuple[int, str]] = field(default_factory=list)


def parse_barcode_list(content: bytes) -> BarcodeList:
    """Return the barcodes below the header row. A product without a name is named by its GTIN."""
    text = decode_text(content)
    header = find_header(text)
    barcode_list = BarcodeList()
    for line_number, cells in read_rows(text, header.delimiter):
        barcode = get_cell(cells, header.barcode_index)
        is_header = normalize_header(barcode) in BARCODE_HEADERS
        if line_number < header.line_number or is_header or not "".join(cells).strip():
            continue
        if gtin := normalize_gtin(barcode):
            name = get_cell(cells, header.name_index)[:MAX_PRODUCT_NAME_LENGTH]
            barcode_list.names_by_gtin.setdefault(gtin, name or gtin)
        else:
            barcode_list.invalid_barcodes.append((line_number, barcode))
    if not barcode_list.names_by_gtin:
        raise BarcodeListError(f"no valid GTIN below the header on line {header.line_number}")
    return barcode_list


def find_header(text: str) -> Header:
    """Find the first row that names a barcode column, with the delimiter that makes it so."""
    for line_number, line in enumerate(io.StringIO(text, newline=""), start=1):
        for delimiter in DELIMITERS:
            names = [normalize_header(name) for name in line.split(delimiter)]
            barcode_index = find_column(names, BARCODE_HEADERS)
            if barcode_index is not None:
                name_index = find_column(names, NAME_HEADERS)
                return Header(delimiter, line_number, barcode_index, name_index)
    raise BarcodeListError(
        "no header row with a barcode column; expected CSV text with a column named "
        + ", ".join(sorted(BARCODE_HEADERS))
    )


def read_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str]]]:
    """Yield (line number, cells). An unclosed quote is an error, since it would hide rows."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    try:
        for cells in reader:
            yield reader.line_num, cells
    except csv.Error as error:
        raise BarcodeListError(f"line {reader.line_num}: {error}") from error


def find_column(names: list[str], accepted_names: set[str]) -> int | None:
    return next((index for index, name in enumerate(names) if name in accepted_names), None)


def get_cell(cells: list[str], index: int | None) -> str:
    if index is None or index >= len(cells):
        return ""
    return unicodedata.normalize("NFC", " ".join(cells[index].replace("\0", "").split()))
