"""Loads the rows of offer lists as dictionaries, which cost a fraction of ORM instances."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Result, Select, Uuid, any_, bindparam, literal_column, select
from sqlalchemy.orm import Bundle

from raftan.database import session
from raftan.models.catalog import Product
from raftan.models.offers import Offer

OfferSummary = dict[str, Any]

# A literal, because the planner cannot match a parameter to the predicate of a partial index.
ACTIVE_STATUS = literal_column("'active'", Offer.status.type)
IS_ACTIVE = Offer.status == ACTIVE_STATUS

PRODUCT_BUNDLE: Bundle[Any] = Bundle(
    "product", Product.id, Product.gtin, Product.name, Product.form, Product.category
)
SUMMARY_SELECT: Select[*tuple[Any, ...]] = select(
    Offer.id,
    Offer.seller_pharmacy_id,
    Offer.seller_city,
    Offer.expiry_date,
    Offer.qty_available,
    Offer.list_unit_price_kurus,
    Offer.best_min_qty,
    Offer.best_unit_price_kurus,
    Offer.best_discount_tenths,
    PRODUCT_BUNDLE,
).join(Offer.product)

SUMMARIES_QUERY = SUMMARY_SELECT.where(Offer.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
NEWEST_SUMMARIES_QUERY = (
    SUMMARY_SELECT.where(IS_ACTIVE)
    .order_by(Offer.created_at.desc(), Offer.id.desc())
    .limit(bindparam("limit"))
)


def create_summaries(rows: Result[*tuple[Any, ...]]) -> list[OfferSummary]:
    return [{**row._asdict(), "product": row.product._asdict()} for row in rows]


def load_offer_summaries(offer_ids: list[UUID]) -> list[OfferSummary]:
    """Return the summaries in the order of `offer_ids`."""
    summaries = create_summaries(session.execute(SUMMARIES_QUERY, {"ids": offer_ids}))
    summaries_by_id = {summary["id"]: summary for summary in summaries}
    return [summaries_by_id[offer_id] for offer_id in offer_ids]


def list_newest_offers(limit: int) -> list[OfferSummary]:
    return create_summaries(session.execute(NEWEST_SUMMARIES_QUERY, {"limit": limit}))
