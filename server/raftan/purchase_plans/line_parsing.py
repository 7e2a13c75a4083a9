"""Splits a pasted line into a product's description and a quantity."""

import re
from dataclasses import dataclass

LIST_MARKER = re.compile(r"^(?:[-–*•·]\s*|\d{1,3}[.)]\s+)")
# At most seven digits, so that a barcode is never a quantity. Spreadsheets write 1.000 and 12,00.
NUMBER = r"(?P<number>\d{1,3}[.,]\d{3}|\d{1,7})(?:[.,]0{1,2})?"
UNIT = r"(?:adet|ad\.?|tane|kutu|pcs\.?|units?)"
COLUMN_SEPARATOR = re.compile("[\t;]")
QUANTITY_COLUMN = re.compile(rf"{NUMBER}(?:\s?{UNIT})?", re.IGNORECASE)
# A letter or a barcode, which a price or a date lacks.
DESCRIPTIVE_TEXT = re.compile(r"[^\W\d]|\d{8}")
QUANTITY_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"(?P<description>.+?)(?:\sx|[×*])\s?{NUMBER}(?:\s?{UNIT})?",
        rf"{NUMBER}\s?(?:x\s|[×*]|{UNIT}\s)(?P<description>.+)",
        rf"(?P<description>\d{{8,14}})[,x]{NUMBER}",
        rf"(?P<description>.+?)(?:[\s;:]|(?<!\d),)\(?{NUMBER}(?:\s?{UNIT}|x)?\)?",
        rf"{NUMBER}[\s;](?P<description>.+)",
    )
]


@dataclass(frozen=True)
class ParsedLine:
    description: str
    qty: int
    # What was read as the quantity, such as "x 5" or "12 adet". Empty if it had its own column.
    quantity_text: str = ""
    has_several_quantities: bool = False


def parse_line(text: str) -> ParsedLine:
    """A line without a quantity has `qty` 1."""
    return parse_columns(text) or parse_free_text(text)


def parse_columns(text: str) -> ParsedLine | None:
    """Read a spreadsheet's row. Return None unless a column holds a quantity alone."""
    quantities, descriptions = [], []
    for column in map(str.strip, COLUMN_SEPARATOR.split(text)):
        if match := QUANTITY_COLUMN.fullmatch(column):
            quantities.append(read_quantity(match))
        elif DESCRIPTIVE_TEXT.search(column):
            descriptions.append(column)
    if not quantities or not descriptions:
        return None
    description = LIST_MARKER.sub("", " ".join(descriptions))
    return ParsedLine(description, quantities[0], has_several_quantities=len(quantities) > 1)


def parse_free_text(text: str) -> ParsedLine:
    text = LIST_MARKER.sub("", " ".join(text.split())).strip(" ,;")
    for pattern in QUANTITY_PATTERNS:
        if match := pattern.fullmatch(text):
            qty = read_quantity(match)
            start, end = match.span("description")
            return ParsedLine(text[start:end].strip(" ,;:-–"), qty, text[:start] + text[end:])
    return ParsedLine(text, 1)


def read_quantity(match: re.Match[str]) -> int:
    return int(re.sub("[.,]", "", match["number"]))
