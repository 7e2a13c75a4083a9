"""Splits a pasted line into a product's description and a quantity."""

import re
from dataclasses import dataclass

LIST_MARKER = re.compile(r"^(?:[-–*•·]\s*|\d{1,3}[.)]\s+)")
# At most seven digits, so that a barcode is never a quantity. Spreadsheets write 1.000 and 12,00.
NUMBER = r"(?P<number>\d{1,3}[.,]\d{3}|\d{1,7})(?:[.,]0{1,2})?"
UNIT = r"(?:adet|ad\.?|tane|kutu|pcs\.?|units?)"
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
    # What was read as the quantity, such as "x 5" or "12 adet".
    quantity_text: str = ""


def parse_line(text: str) -> ParsedLine:
    """A line without a quantity has `qty` 1."""
    text = LIST_MARKER.sub("", " ".join(text.split())).strip(" ,;")
    for pattern in QUANTITY_PATTERNS:
        if match := pattern.fullmatch(text):
            qty = int(re.sub("[.,]", "", match["number"]))
            start, end = match.span("description")
            return ParsedLine(text[start:end].strip(" ,;:-–"), qty, text[:start] + text[end:])
    return ParsedLine(text, 1)
