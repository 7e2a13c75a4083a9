"""Parses barcodes and numbers as people and spreadsheets write them.

A `list_*_readings` function returns every value that a text can mean: none if it is invalid, and
several if it is ambiguous.
"""

import re
from decimal import Decimal
from functools import lru_cache

from raftan.catalog.gtin import GTIN_LENGTH, normalize_gtin

# 11 digits are a UPC whose leading zero a spreadsheet dropped.
GTIN_DIGITS = re.compile(r"\d{8}|\d{11,14}", re.ASCII)
# Spaces and dashes, and what a number format adds: group separators and zero decimals.
GTIN_FORMATTING = re.compile(r"[ -]|(?<=\d{8})[.,]0+$|[.,]00?$|[.,](?=\d{3}(\D|$))")
SCIENTIFIC_NOTATION = re.compile(r"(\d)(?:[.,](\d+))?E\+(\d\d?)", re.ASCII | re.IGNORECASE)
# Excel keeps six significant digits when it saves a long number in scientific notation.
ROUNDED_GTIN_SUFFIX = "0" * 7

CURRENCY = re.compile(r"^(₺|TL|TRY)\s*|\s*(₺|TL\.?|TRY)$", re.IGNORECASE)
UNIT = re.compile(r"\s*(adet|ad|kutu|pcs|units?)\.?$", re.IGNORECASE)
GROUPING_SPACE = re.compile(r"[ '’](?=\d{3}(\D|$))")
# The Turkish notation, then the English one. Each captures the integer part and the fraction.
NUMBER_NOTATIONS = (
    re.compile(r"\+?(\d{1,12}|[1-9]\d{0,2}(?:\.\d{3}){1,3})(?:,(\d{0,15}))?", re.ASCII),
    re.compile(r"\+?(\d{1,12}|[1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{0,15}))?", re.ASCII),
)


def expand_scientific_notation(text: str) -> str:
    """Return "1.234E+3" as "1234". Text that lacks some of the digits is returned unchanged."""
    match = SCIENTIFIC_NOTATION.fullmatch(text)
    if match and len(match[2] or "") == int(match[3]):
        return match[1] + (match[2] or "")
    return text


def compact_gtin(text: str) -> str:
    return GTIN_FORMATTING.sub("", expand_scientific_notation(text))


@lru_cache(maxsize=16_384)
def parse_gtin(text: str) -> str | None:
    digits = compact_gtin(text)
    return normalize_gtin(digits.zfill(GTIN_LENGTH)) if GTIN_DIGITS.fullmatch(digits) else None


def is_gtin(text: str) -> bool:
    return parse_gtin(text) is not None


def is_rounded_gtin(text: str) -> bool:
    """One rounded barcode in ten has a valid check digit, so `parse_gtin` cannot tell."""
    is_truncated = SCIENTIFIC_NOTATION.fullmatch(expand_scientific_notation(text))
    return bool(is_truncated) or compact_gtin(text).endswith(ROUNDED_GTIN_SUFFIX)


def list_number_readings(text: str) -> list[Decimal]:
    text = GROUPING_SPACE.sub("", text)
    matches = filter(None, (notation.fullmatch(text) for notation in NUMBER_NOTATIONS))
    return sorted(
        {Decimal(f"{re.sub('[.,]', '', match[1])}.{match[2] or 0}") for match in matches},
        reverse=True,
    )


def list_qty_readings(text: str) -> list[int]:
    """Only whole numbers count, so "1.200" is 1200, while "1.000" is 1000 or 1."""
    return [int(number) for number in list_number_readings(UNIT.sub("", text)) if number % 1 == 0]


def list_price_readings(text: str) -> list[Decimal]:
    """Return amounts in lira. A fraction of a kuruş counts only towards an ambiguity."""
    readings = [number for number in list_number_readings(CURRENCY.sub("", text)) if number]
    return [] if len(readings) == 1 and readings[0] * 100 % 1 else readings
