"""Loads the rows of offer lists as plain tuples, which cost a fraction of ORM instances."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Row, Select, Uuid, any_, bindparam, literal_column, select
from sqlalchemy.orm import Bundle

from raftan.database import session
from raftan.models.catalog import Product
from raftan.models.offers import Offer

OfferSummary = Row[*tuple[Any, ...]]

# A literal, because the planner cannot match a parameter to the predicate of a partial index.
ACTIVE_STATUS = literal_column("'active'", Offer.status.type)
IS_ACTIVE = Offer.status == ACTIVE_STATUS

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
    Bundle("product", Product.id, Product.gtin, Product.name, Product.form, Product.category),
).join(Offer.product)

SUMMARIES_QUERY = SUMMARY_SELECT.where(Offer.id == any_(bindparam("ids", type_=ARRAY(Uuid))))
NEWEST_SUMMARIES_QUERY = (
    SUMMARY_SELECT.where(IS_ACTIVE)
    .order_by(Offer.created_at.desc(), Offer.id.desc())
    .limit(bindparam("limit"))
)


def load_offer_summaries(offer_ids: list[UUID]) -> list[OfferSummary]:
    """Return the summaries in the order of `offer_ids`."""
    summaries = {row.id: row for row in session.execute(SUMMARIES_QUERY, {"ids": offer_ids})}
    return [summaries[offer_id] for offer_id in offer_ids]


def list_newest_offers(limit: int) -> Sequence[OfferSummary]:
    return session.execute(NEWEST_SUMMARIES_QUERY, {"limit": limit}).all()
