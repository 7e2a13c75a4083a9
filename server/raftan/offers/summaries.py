"""The rows of offer lists, which PostgreSQL builds in the JSON form of OfferSummarySchema."""

from typing import Any

from sqlalchemy import JSON, ColumnElement, ScalarSelect, bindparam, func, literal_column, select
from sqlalchemy.orm import aliased

from raftan.database import session
from raftan.models.catalog import Product
from raftan.models.offers import Offer

OfferSummary = dict[str, Any]

# A literal, because the planner cannot match a parameter to the predicate of a partial index.
ACTIVE_STATUS = literal_column("'active'", Offer.status.type)
IS_ACTIVE = Offer.status == ACTIVE_STATUS


def build_json_object(*columns: Any) -> ColumnElement[dict[str, Any]]:
    arguments: list[ColumnElement[Any]] = []
    for column in columns:
        arguments += [literal_column(f"'{column.key}'"), column]
    return func.json_build_object(*arguments, type_=JSON)


def build_summary_column() -> ScalarSelect[OfferSummary]:
    """A subquery runs after the sort and the limit, so the outer scan can stay index-only."""
    offer, product = aliased(Offer), aliased(Product)
    product_summary = build_json_object(
        product.id, product.gtin, product.name, product.form, product.category
    )
    summary = build_json_object(
        offer.id,
        offer.seller_pharmacy_id,
        offer.seller_city,
        offer.expiry_date,
        offer.qty_available,
        offer.list_unit_price_kurus,
        offer.best_min_qty,
        offer.best_unit_price_kurus,
        offer.best_discount_tenths,
        product_summary.label("product"),
    )
    return (
        select(summary)
        .where(offer.id == Offer.id, product.id == offer.product_id)
        .correlate(Offer)
        .scalar_subquery()
    )


SUMMARY_COLUMN = build_summary_column()
ACTIVE_SUMMARIES = select(SUMMARY_COLUMN).select_from(Offer).where(IS_ACTIVE)
NEWEST_SUMMARIES_QUERY = ACTIVE_SUMMARIES.order_by(Offer.created_at.desc(), Offer.id.desc()).limit(
    bindparam("limit")
)


def list_newest_offers(limit: int) -> list[OfferSummary]:
    return list(session.scalars(NEWEST_SUMMARIES_QUERY, {"limit": limit}))
