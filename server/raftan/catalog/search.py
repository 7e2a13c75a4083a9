"""Finds products by GTIN, or by the words of their names."""

from dataclasses import dataclass

from sqlalchemy import (
    Boolean,
    ColumnElement,
    Select,
    Text,
    and_,
    bindparam,
    case,
    cast,
    func,
    or_,
    select,
)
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

    def build_parameters(self) -> dict[str, object]:
        return {
            "prefix_query": self.format_tsquery(),
            "word_query": self.format_tsquery(suffix=""),
            "first_word": self.spellings[0][0],
        }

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
IS_IN_SCOPE = and_(
    or_(CATEGORY.is_(None), Product.category == CATEGORY),
    or_(bindparam("includes_restricted", type_=Boolean), ~IS_RESTRICTED),
)
NAME_CONDITION = build_tsquery_condition(bindparam("prefix_query")) & IS_IN_SCOPE
HAS_WHOLE_WORDS = build_tsquery_condition(bindparam("word_query"))
STARTS_WITH_TEXT = func.starts_with(Product.search_name, bindparam("first_word", type_=Text))
# From 0 to 3: whole words come first, then names that start with the first word.
NAME_RANK = case((HAS_WHOLE_WORDS, 0), else_=2) + case((STARTS_WITH_TEXT, 0), else_=1)


def select_product_count(condition: ColumnElement[bool]) -> Select[int]:
    products = select(Product.id).where(condition).limit(bindparam("max_count"))
    return select(func.count()).select_from(products.subquery())


WORDS = func.normalize_words(bindparam("text"), type_=Text)
WORDS_QUERY = select(WORDS)
MATCH_COUNT_QUERY = select_product_count(NAME_CONDITION)
# Saves a round trip: "agiz suyu" becomes the tsquery "agiz:* & suyu:*" in the same statement.
WORD_PREFIXES = func.replace(func.nullif(WORDS, ""), " ", ":* & ", type_=Text) + ":*"
WORDS_AND_COUNT_QUERY = select(
    WORDS,
    select_product_count(build_tsquery_condition(WORD_PREFIXES) & IS_IN_SCOPE).scalar_subquery(),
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
    scope: dict[str, object] = {
        "category": category,
        "includes_restricted": includes_restricted,
        "max_count": max_count,
    }
    normalized_text, count = session.execute(WORDS_AND_COUNT_QUERY, {**scope, "text": text}).one()
    words = list(dict.fromkeys(normalized_text.split()))
    if count:
        query = NameQuery([[word] for word in words])
        return NameMatch(scope | query.build_parameters(), count, is_corrected=False)

    spellings = correct_words(words) if words else None
    if spellings is None:
        return None
    parameters = scope | NameQuery(spellings).build_parameters()
    count = session.scalars(MATCH_COUNT_QUERY, parameters).one()
    return NameMatch(parameters, count, is_corrected=True) if count else None


def search_products(text: str, limit: int) -> list[Product]:
    """Return the best matches of a GTIN or a name. Restricted products come last."""
    if gtin := normalize_gtin(text):
        return list(session.scalars(select(Product).where(Product.gtin == gtin)))
    match = match_names(text)
    if match is None:
        return []
    return list(session.scalars(PRODUCTS_QUERY, {**match.parameters, "limit": limit}))
