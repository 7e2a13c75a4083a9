"""What the catalog, the seller's offers and the seller's orders say about the imported barcodes."""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Row, String, and_, any_, func, literal, or_, select

from raftan.catalog.products import share_lock_products
from raftan.database import session
from raftan.models.catalog import Product
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderLine, OrderStatus
from raftan.models.shipments import Shipment, ShipmentStatus
from raftan.offers.editing import is_listed_by
from raftan.offers.listing import normalize_batch

OfferKey = tuple[str, str | date]

IS_IN_STOCKROOM = or_(
    Order.status.in_((OrderStatus.AWAITING_PAYMENT, OrderStatus.PAID)),
    # The label exists, but the carrier has not taken the parcel.
    and_(Order.status == OrderStatus.SHIPPED, Shipment.status == ShipmentStatus.CREATED),
)


@dataclass(slots=True)
class SoldUnits:
    """A batch's units on orders that were not restocked."""

    reserved_qty: int = 0
    shipped_qty: int = 0


@dataclass(frozen=True)
class Inventory:
    products_by_gtin: dict[str, Product] = field(default_factory=dict)
    # The columns of each offer, without the cost of an ORM instance.
    offers: dict[OfferKey, Row[Any]] = field(default_factory=dict)
    sold_units: dict[OfferKey, SoldUnits] = field(default_factory=dict)
    # The batches of the seller's offers, by the key that a row without a batch would have.
    batches_by_expiry: dict[OfferKey, list[str]] = field(default_factory=dict)


def get_offer_key(gtin: str, batch: str, expiry_date: date) -> OfferKey:
    """A draft without a batch is identified by its expiry date."""
    return gtin, normalize_batch(batch) or expiry_date


def has_gtin_in(gtins: Collection[str]) -> ColumnElement[bool]:
    return Product.gtin == any_(literal(list(gtins), ARRAY(String)))


def load_inventory(seller: Pharmacy, gtins: Collection[str], *, should_lock: bool) -> Inventory:
    """With `should_lock`, no restriction, sale or restock changes the result until the commit."""
    offers = select(Offer.__table__).where(is_listed_by(seller), has_gtin_in(gtins))
    offers = offers.join(Product).add_columns(Product.gtin).order_by(Offer.id)
    if should_lock:
        products = share_lock_products(has_gtin_in(gtins))
        offers = offers.with_for_update(of=Offer, key_share=True)
    else:
        products = session.scalars(select(Product).where(has_gtin_in(gtins))).all()
    offers_by_key = {
        get_offer_key(offer.gtin, offer.batch, offer.expiry_date): offer
        for offer in session.execute(offers)
    }
    products_by_gtin = {product.gtin: product for product in products}
    batches_by_expiry = defaultdict(list)
    for offer in offers_by_key.values():
        if offer.batch:
            batches_by_expiry[get_offer_key(offer.gtin, "", offer.expiry_date)].append(offer.batch)
    return Inventory(products_by_gtin, offers_by_key, load_sold_units(seller.id), batches_by_expiry)


def load_sold_units(seller_id: UUID) -> dict[OfferKey, SoldUnits]:
    """Orders of deleted offers count too, since their units are the same boxes."""
    key_columns = (Product.gtin, Offer.batch, Offer.expiry_date)
    total_qty = func.sum(OrderLine.qty)
    statement = (
        select(*key_columns, total_qty, func.coalesce(total_qty.filter(IS_IN_STOCKROOM), 0))
        .select_from(Order)
        .join(Order.lines)
        .join(OrderLine.product)
        .join(Offer, Offer.id == OrderLine.offer_id)
        .outerjoin(Order.shipment)
        .where(Order.seller_pharmacy_id == seller_id, ~Order.restocked)
        .group_by(*key_columns)
    )
    sold_units: dict[OfferKey, SoldUnits] = defaultdict(SoldUnits)
    for gtin, batch, expiry_date, sold_qty, reserved_qty in session.execute(statement):
        units = sold_units[get_offer_key(gtin, batch, expiry_date)]
        units.reserved_qty += reserved_qty
        units.shipped_qty += sold_qty - reserved_qty
    return dict(sold_units)
