"""Finds products by GTIN, or by the words of their names."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, bindparam, case, cast, func, select
from sqlalchemy.dialects.postgresql import TSQUERY

from raftan.catalog.gtin import normalize_gtin
from raftan.catalog.spelling import correct_words
from raftan.database import session
from raftan.models.catalog import Product, ProductReviewStatus

MAX_SEARCH_TEXT_LENGTH = 200


@dataclass(frozen=True)
class NameQuery:
    """`spellings` holds the alternatives of each word. A name needs one of each, as a prefix."""

    spellings: list[list[str]]

    def format_tsquery(self, suffix: str) -> str:
        return " & ".join(
            "(" + " | ".join(spelling + suffix for spelling in alternatives) + ")"
            for alternatives in self.spellings
        )

    def build_condition(self, suffix: str = ":*") -> ColumnElement[bool]:
        return Product.search_vector.bool_op("@@")(cast(self.format_tsquery(suffix), TSQUERY))

    def build_rank(self) -> list[SQLColumnExpression[Any]]:
        """Return an ascending sort key: whole words first, then names that start with the text."""
        has_whole_words = self.build_condition(suffix="")
        starts_with_text = func.starts_with(Product.search_name, self.spellings[0][0])
        rank = case((has_whole_words, 0), else_=2) + case((starts_with_text, 0), else_=1)
        return [rank, Product.search_name, Product.id]


WORDS_QUERY = select(func.normalize_words(bindparam("text")))


def split_words(text: str) -> list[str]:
    words = session.scalars(WORDS_QUERY, {"text": text}).one().split()
    return list(dict.fromkeys(words))


def list_products(name_query: NameQuery, limit: int) -> list[Product]:
    is_restricted = Product.review_status == ProductReviewStatus.RESTRICTED
    statement = (
        select(Product)
        .where(name_query.build_condition())
        .order_by(is_restricted, *name_query.build_rank())
        .limit(limit)
    )
    return list(session.scalars(statement))


def search_products(text: str, limit: int) -> list[Product]:
    """Return the best matches of a GTIN or a name. Restricted products come last."""
    if gtin := normalize_gtin(text):
        return list(session.scalars(select(Product).where(Product.gtin == gtin)))
    words = split_words(text)
    if not words:
        return []
    products = list_products(NameQuery([[word] for word in words]), limit)
    if not products and (spellings := correct_words(words)):
        return list_products(NameQuery(spellings), limit)
    return products
