"""The rows of offer lists, which PostgreSQL builds in the JSON form of OfferSummarySchema."""

from sqlalchemy import Label, ScalarSelect, bindparam, literal_column, select
from sqlalchemy.orm import aliased

from raftan.database import session
from raftan.json_columns import JsonObject, build_json_object
from raftan.models.catalog import Product
from raftan.models.offers import Offer

OfferSummary = JsonObject

# A literal, because the planner cannot match a parameter to the predicate of a partial index.
ACTIVE_STATUS = literal_column("'active'", Offer.status.type)
IS_ACTIVE = Offer.status == ACTIVE_STATUS


def build_product_summary(product: type[Product]) -> Label[JsonObject]:
    columns = (product.id, product.gtin, product.name, product.form, product.category)
    return build_json_object(*columns).label("product")


def build_summary_column() -> ScalarSelect[OfferSummary]:
    """A subquery runs after the sort and the limit, so the outer scan can stay index-only."""
    offer, product = aliased(Offer), aliased(Product)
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
        build_product_summary(product),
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
