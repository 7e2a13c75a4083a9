"""Matches pasted lines with catalog products. Only an unambiguous match is called certain."""

import re
from dataclasses import dataclass, field
from enum import StrEnum

from raftan.catalog.gtin import normalize_gtin
from raftan.catalog.search import (
    MAX_SEARCH_TEXT_LENGTH,
    PRODUCTS_QUERY,
    match_names,
    search_products,
)
from raftan.database import session
from raftan.errors import ApiError
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.offers.listing_terms import MAX_QTY
from raftan.purchase_plans import errors
from raftan.purchase_plans.line_parsing import ParsedLine, parse_line
from raftan.purchase_plans.shopping_list import MAX_LINE_COUNT

BARCODE = re.compile(r"\b\d{8,14}\b")
SIZE_UNIT = "(?:ml|l|g|gr|mg)"
SEARCH_LIMIT = 20
MAX_CANDIDATE_COUNT = 4


class MatchStatus(StrEnum):
    MATCHED = "matched"
    UNCERTAIN = "uncertain"
    NOT_FOUND = "not_found"
    RESTRICTED = "restricted"
    INVALID_BARCODE = "invalid_barcode"
    INVALID_QTY = "invalid_qty"


@dataclass(frozen=True)
class LineMatch:
    text: str
    description: str
    qty: int
    status: MatchStatus
    candidates: list[Product] = field(default_factory=list)


def match_lines(text: str) -> list[LineMatch]:
    lines = [line.strip() for line in text.splitlines() if re.search(r"\w", line)]
    if len(lines) > MAX_LINE_COUNT:
        raise ApiError(errors.TOO_MANY_PASTED_LINES, field="text", max_line_count=MAX_LINE_COUNT)
    return [match_line(line) for line in lines]


def match_line(text: str) -> LineMatch:
    if len(text) > MAX_SEARCH_TEXT_LENGTH:
        return LineMatch(text, "", 1, MatchStatus.NOT_FOUND)
    line = parse_line(text)
    barcode = BARCODE.search(line.description)
    if barcode and not normalize_gtin(barcode[0]):
        return LineMatch(text, line.description, clamp_qty(line), MatchStatus.INVALID_BARCODE)
    products, is_corrected = find_products(barcode[0] if barcode else line.description)

    # In "omega 3" and "maske 50 adet" the number can be part of the name.
    named_products = [product for product in products if has_quantity_in_name(product, line)]
    if named_products:
        products, line = named_products, ParsedLine(f"{line.description} {line.quantity_text}", 1)
    exact_products = [
        product for product in products if join_words(product.name) == join_words(line.description)
    ]
    products = exact_products or products
    is_certain = len(products) == 1 and bool(
        exact_products
        or not (is_corrected or named_products or is_other_variant(products[0], line))
    )

    candidates = [
        product
        for product in products
        if product.review_status is not ProductReviewStatus.RESTRICTED
    ]
    if not candidates:
        status = MatchStatus.RESTRICTED if products else MatchStatus.NOT_FOUND
    elif is_quantity_doubtful(line, candidates[0]):
        status = MatchStatus.INVALID_QTY
    else:
        status = MatchStatus.MATCHED if is_certain else MatchStatus.UNCERTAIN
    return LineMatch(
        text, line.description, clamp_qty(line), status, candidates[:MAX_CANDIDATE_COUNT]
    )


def find_products(description: str) -> tuple[list[Product], bool]:
    """Return the best matches, and whether the spelling had to be corrected to find them."""
    if BARCODE.fullmatch(description):
        return search_products(description, SEARCH_LIMIT), False
    match = match_names(description)
    if match is None:
        return [], False
    products = session.scalars(PRODUCTS_QUERY, {**match.parameters, "limit": SEARCH_LIMIT})
    return list(products), match.is_corrected


def has_quantity_in_name(product: Product, line: ParsedLine) -> bool:
    if not line.quantity_text or BARCODE.fullmatch(line.description):
        return False
    words = join_words(line.quantity_text)
    return join_words(product.name).count(words) > join_words(line.description).count(words)


def is_other_variant(product: Product, line: ParsedLine) -> bool:
    """In "krem spf 30", the bare number stands where the name "Krem SPF 50" has another one."""
    last_word = join_words(line.description).split()[-1]
    number_after_word = rf" {re.escape(last_word)} \d+ (?!{SIZE_UNIT} )"
    is_bare_number = line.quantity_text.strip().isdigit()
    return is_bare_number and bool(re.search(number_after_word, join_words(product.name)))


def is_quantity_doubtful(line: ParsedLine, product: Product) -> bool:
    """A barcode matches whatever surrounds it, so a number beside it may be the real quantity."""
    other_text, barcode_count = BARCODE.subn("", line.description)
    numbers = set(re.findall(r"\b\d+\b", other_text))
    has_other_number = barcode_count > 0 and not numbers <= set(re.findall(r"\b\d+", product.name))
    return line.qty != clamp_qty(line) or line.has_several_quantities or has_other_number


def join_words(text: str) -> str:
    """Return the words between spaces, so that a substring test compares whole words."""
    words = re.findall(r"\w+", text.casefold())
    return f" {' '.join(words)} "


def clamp_qty(line: ParsedLine) -> int:
    return min(max(line.qty, 1), MAX_QTY)
