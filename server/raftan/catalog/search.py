"""Finds products by GTIN, or by the words of their names."""

from dataclasses import dataclass

from sqlalchemy import Boolean, ColumnElement, Text, and_, bindparam, case, cast, func, or_, select
from sqlalchemy.dialects.postgresql import TSQUERY

from raftan.catalog.gtin import normalize_gtin
from raftan.catalog.spelling import correct_words
from raftan.database import session
from raftan.models.catalog import Product, ProductCategory, ProductReviewStatus

MAX_SEARCH_TEXT_LENGTH = 200
# Under a much lower limit the planner scans the table, expecting an early match.
DEFAULT_MAX_COUNT = 1000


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


@dataclass(frozen=True)
class NameMatch:
    # The values that NAME_CONDITION and NAME_RANK need.
    parameters: dict[str, object]
    product_count: int
    is_corrected: bool


CATEGORY = cast(bindparam("category", type_=Product.category.type), Product.category.type)
IS_RESTRICTED = Product.review_status == ProductReviewStatus.RESTRICTED
NAME_CONDITION = and_(
    build_tsquery_condition(bindparam("prefix_query")),
    or_(CATEGORY.is_(None), Product.category == CATEGORY),
    or_(bindparam("includes_restricted", type_=Boolean), ~IS_RESTRICTED),
)
HAS_WHOLE_WORDS = build_tsquery_condition(bindparam("word_query"))
STARTS_WITH_TEXT = func.starts_with(Product.search_name, bindparam("first_word", type_=Text))
# From 0 to 3: whole words come first, then names that start with the first word.
NAME_RANK = case((HAS_WHOLE_WORDS, 0), else_=2) + case((STARTS_WITH_TEXT, 0), else_=1)

WORDS_QUERY = select(func.normalize_words(bindparam("text")))
MATCH_COUNT_QUERY = select(func.count()).select_from(
    select(Product.id).where(NAME_CONDITION).limit(bindparam("max_count")).subquery()
)
PRODUCTS_QUERY = (
    select(Product)
    .where(NAME_CONDITION)
    .order_by(IS_RESTRICTED, NAME_RANK, Product.search_name, Product.id)
    .limit(bindparam("limit"))
)


def split_words(text: str) -> list[str]:
    words = session.scalars(WORDS_QUERY, {"text": text}).one().split()
    return list(dict.fromkeys(words))


def match_names(
    text: str,
    *,
    category: ProductCategory | None = None,
    includes_restricted: bool = True,
    max_count: int = DEFAULT_MAX_COUNT,
) -> NameMatch | None:
    """Count the products that `text` matches, up to `max_count`. With none, correct its typos."""

    def match_query(query: NameQuery, *, is_corrected: bool) -> NameMatch | None:
        parameters: dict[str, object] = {
            "prefix_query": query.format_tsquery(),
            "word_query": query.format_tsquery(suffix=""),
            "first_word": query.spellings[0][0],
            "category": category,
            "includes_restricted": includes_restricted,
        }
        count = session.scalars(MATCH_COUNT_QUERY, {**parameters, "max_count": max_count}).one()
        return NameMatch(parameters, count, is_corrected) if count else None

    words = split_words(text)
    if not words:
        return None
    if match := match_query(NameQuery([[word] for word in words]), is_corrected=False):
        return match
    spellings = correct_words(words)
    return match_query(NameQuery(spellings), is_corrected=True) if spellings else None


def search_products(text: str, limit: int) -> list[Product]:
    """Return the best matches of a GTIN or a name. Restricted products come last."""
    if gtin := normalize_gtin(text):
        return list(session.scalars(select(Product).where(Product.gtin == gtin)))
    match = match_names(text)
    if match is None:
        return []
    return list(session.scalars(PRODUCTS_QUERY, {**match.parameters, "limit": limit}))
