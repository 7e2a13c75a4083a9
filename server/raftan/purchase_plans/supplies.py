"""Loads the offers of a list's products as plain rows, since there can be thousands."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import array

from raftan.checkout.availability import select_purchasable_offers
from raftan.database import session
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, PriceTier
from raftan.purchase_plans.market import Supply, build_price_bands

TIER_PAIRS = func.array(
    select(array([PriceTier.min_qty, PriceTier.unit_price_kurus]))
    .where(PriceTier.offer_id == Offer.id)
    .order_by(PriceTier.min_qty)
    .scalar_subquery()
)


@dataclass(frozen=True)
class Supplies:
    by_product_id: defaultdict[UUID, list[Supply]]
    # By seller id.
    seller_cities: dict[UUID, str]


def load_supplies(buyer: Pharmacy, product_ids: Collection[UUID]) -> Supplies:
    rows = session.execute(
        select_purchasable_offers(buyer)
        .with_only_columns(
            Offer.product_id,
            Offer.id,
            Offer.seller_pharmacy_id,
            Pharmacy.city,
            Offer.expiry_date,
            Offer.qty_available,
            Offer.list_unit_price_kurus,
            TIER_PAIRS,
        )
        .where(Offer.product_id.in_(product_ids))
        # A fixed order makes the solver choose the same plan among equally cheap ones.
        .order_by(Offer.expiry_date.desc(), Offer.id)
    )
    supplies = Supplies(defaultdict(list), {})
    for product_id, offer_id, seller_id, city, expiry_date, stock, list_price, tiers in rows:
        bands = build_price_bands(stock, list_price, tiers)
        supplies.by_product_id[product_id].append(Supply(offer_id, seller_id, expiry_date, bands))
        supplies.seller_cities[seller_id] = city
    return supplies
