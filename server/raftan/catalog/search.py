"""Finds products by GTIN, or by the words of their names."""

from dataclasses import dataclass

from sqlalchemy import ColumnElement, Integer, bindparam, case, cast, func, literal, select
from sqlalchemy.dialects.postgresql import TSQUERY

from raftan.catalog.gtin import normalize_gtin
from raftan.catalog.spelling import correct_words
from raftan.database import session
from raftan.models.catalog import Product, ProductReviewStatus

MAX_SEARCH_TEXT_LENGTH = 200
# A text that matches more products than this is broad, and its matches are not ranked.
MAX_NARROW_PRODUCT_COUNT = 1000

EQUAL_RANK = cast(literal(0), Integer)


def build_tsquery_condition(tsquery: str | ColumnElement[str]) -> ColumnElement[bool]:
    return Product.search_vector.bool_op("@@")(cast(tsquery, TSQUERY))


@dataclass(frozen=True)
class NameQuery:
    """`spellings` holds the alternatives of each word. A name needs one of each, as a prefix."""

    spellings: list[list[str]]

    def format_tsquery(self, suffix: str = ":*") -> str:
        """`split_words` leaves only letters and digits, so the words need no quoting."""
        return " & ".join(
            "(" + " | ".join(spelling + suffix for spelling in alternatives) + ")"
            for alternatives in self.spellings
        )

    def build_condition(self) -> ColumnElement[bool]:
        return build_tsquery_condition(self.format_tsquery())

    def build_rank(self) -> ColumnElement[int]:
        """Return 0 to 3: whole words come first, then names that start with the first word."""
        has_whole_words = build_tsquery_condition(self.format_tsquery(suffix=""))
        starts_with_text = func.starts_with(Product.search_name, self.spellings[0][0])
        return case((has_whole_words, 0), else_=2) + case((starts_with_text, 0), else_=1)


@dataclass(frozen=True)
class ProductMatch:
    """The products that a search text matches. Without `name_query`, the text is `gtin`."""

    gtin: str | None = None
    name_query: NameQuery | None = None
    is_broad: bool = False
    is_corrected: bool = False

    def build_condition(self) -> ColumnElement[bool]:
        return self.name_query.build_condition() if self.name_query else Product.gtin == self.gtin

    def build_rank(self) -> ColumnElement[int]:
        return self.name_query.build_rank() if self.name_query and not self.is_broad else EQUAL_RANK


WORDS_QUERY = select(func.normalize_words(bindparam("text")))
MATCH_COUNT_QUERY = select(func.count()).select_from(
    select(Product.id)
    .where(build_tsquery_condition(bindparam("tsquery")))
    .limit(MAX_NARROW_PRODUCT_COUNT + 1)
    .subquery()
)


def split_words(text: str) -> list[str]:
    words = session.scalars(WORDS_QUERY, {"text": text}).one().split()
    return list(dict.fromkeys(words))


def match_names(query: NameQuery, *, is_corrected: bool) -> ProductMatch | None:
    product_count = session.scalars(MATCH_COUNT_QUERY, {"tsquery": query.format_tsquery()}).one()
    if product_count == 0:
        return None
    is_broad = product_count > MAX_NARROW_PRODUCT_COUNT
    return ProductMatch(name_query=query, is_broad=is_broad, is_corrected=is_corrected)


def match_products(text: str) -> ProductMatch | None:
    """Read `text` as a GTIN or as words. Return None if no name matches, even after correction."""
    if gtin := normalize_gtin(text):
        return ProductMatch(gtin=gtin)
    words = split_words(text)
    if not words:
        return None
    if match := match_names(NameQuery([[word] for word in words]), is_corrected=False):
        return match
    spellings = correct_words(words)
    return match_names(NameQuery(spellings), is_corrected=True) if spellings else None


def search_products(text: str, limit: int) -> list[Product]:
    """Return the best matches of a GTIN or a name. Restricted products come last."""
    match = match_products(text)
    if match is None:
        return []
    is_restricted = Product.review_status == ProductReviewStatus.RESTRICTED
    statement = (
        select(Product)
        .where(match.build_condition())
        .order_by(is_restricted, match.build_rank(), Product.search_name, Product.id)
        .limit(limit)
    )
    return list(session.scalars(statement))
