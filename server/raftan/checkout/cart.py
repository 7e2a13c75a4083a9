"""Reads and edits a pharmacy's cart."""

import logging
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from raftan.app_context import get_settings
from raftan.checkout import errors
from raftan.checkout.availability import (
    LOAD_SELLER,
    UnavailabilityReason,
    get_unavailability_reason,
)
from raftan.checkout.cart_pricing import Cart, group_by_seller, price_line
from raftan.checkout.status import IS_OPEN
from raftan.database import get_one_or_404, session, with_row_lock
from raftan.errors import NOT_FOUND, ApiError
from raftan.gateways.errors import GatewayError
from raftan.models.checkout import CartLine, Checkout
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, OfferStatus
from raftan.offers.pricing import get_unit_price
from raftan.offers.tier_loading import load_tiers
from raftan.orders.shipping_fees import get_shipping_fees

logger = logging.getLogger(__name__)

LOAD_OFFER_WITHOUT_TIERS = joinedload(CartLine.offer, innerjoin=True).options(
    LOAD_SELLER, joinedload(Offer.product, innerjoin=True)
)
LOAD_OFFER = LOAD_OFFER_WITHOUT_TIERS.selectinload(Offer.tiers)

# The frequent statements are built once. The order of the lines also prevents deadlocks.
ORDERED_LINES = select(CartLine).order_by(CartLine.added_at, CartLine.id)
MEMBER_LINES = ORDERED_LINES.where(CartLine.member_id == bindparam("member_id"))
LOCK_LINES = with_row_lock(MEMBER_LINES)
LINES_WITH_OFFERS_QUERY = MEMBER_LINES.options(LOAD_OFFER_WITHOUT_TIERS)
OPEN_CHECKOUT_QUERY = select(Checkout).where(
    Checkout.buyer_pharmacy_id == bindparam("buyer_id"), IS_OPEN
)

OFFER_AND_OTHER_LINE_COUNT_QUERY = (
    select(
        Offer,
        select(func.count())
        .where(CartLine.member_id == bindparam("member_id"))
        .where(CartLine.offer_id != bindparam("offer_id"))
        .scalar_subquery(),
    )
    .where(Offer.id == bindparam("offer_id"), Offer.status != OfferStatus.DRAFT)
    .options(LOAD_SELLER, joinedload(Offer.tiers))
)
INSERT_LINE = insert(CartLine)
UPSERT_LINE = INSERT_LINE.on_conflict_do_update(
    index_elements=["member_id", "offer_id"],
    set_={
        name: INSERT_LINE.excluded[name]
        for name in ("qty", "unit_price_snapshot_kurus", "qty_available_snapshot")
    },
    where=CartLine.checkout_id.is_(None),
).returning(CartLine.id, CartLine.offer_id, CartLine.qty, CartLine.unit_price_snapshot_kurus)


def select_lines(buyer: Pharmacy) -> Select[CartLine]:
    return ORDERED_LINES.where(CartLine.member_id == buyer.member_id)


def lock_lines(buyer: Pharmacy) -> Sequence[CartLine]:
    return session.scalars(LOCK_LINES, {"member_id": buyer.member_id}).all()


def get_cart(buyer: Pharmacy) -> Cart:
    lines = session.scalars(LINES_WITH_OFFERS_QUERY, {"member_id": buyer.member_id}).all()
    load_tiers([line.offer for line in lines])
    try:
        shipping_fees = get_shipping_fees({line.offer.seller.city for line in lines}, buyer.city)
    except GatewayError as error:
        logger.warning("no shipping fees for destination=%s: %r", buyer.city, error)
        shipping_fees = {}
    # An open checkout reserves at least one line.
    open_checkout = None
    if any(line.checkout_id for line in lines):
        open_checkout = session.scalar(OPEN_CHECKOUT_QUERY, {"buyer_id": buyer.id})
    return Cart(group_by_seller(lines, buyer, shipping_fees), open_checkout)


def put_line(
    buyer: Pharmacy,
    offer_id: UUID,
    qty: int,
    unit_price_kurus: int | None = None,
    qty_available: int | None = None,
) -> RowMapping:
    """Set the cart's quantity of an offer, so that a repeated request changes nothing.

    `unit_price_kurus` and `qty_available` are what the buyer saw; they default to the offer's.
    """
    line_key = {"member_id": buyer.member_id, "offer_id": offer_id}
    row = session.execute(OFFER_AND_OTHER_LINE_COUNT_QUERY, line_key).unique().one_or_none()
    if row is None:
        raise ApiError(NOT_FOUND)
    offer, other_line_count = row
    max_line_count = get_settings().max_cart_line_count
    if other_line_count >= max_line_count:
        raise ApiError(errors.CART_FULL, max_line_count=max_line_count)
    check_purchasable(offer, buyer, qty)

    figures = {
        "qty": qty,
        "unit_price_snapshot_kurus": unit_price_kurus or get_unit_price(offer, qty),
        "qty_available_snapshot": qty_available or offer.qty_available,
    }
    # The session would treat the parameters as a bulk insert, and rebuild the statement.
    line = session.connection().execute(UPSERT_LINE, line_key | figures).mappings().one_or_none()
    if line is None:
        raise ApiError(errors.LINE_RESERVED)
    session.commit()
    return line


def change_quantity(buyer: Pharmacy, line_id: UUID, qty: int) -> Cart:
    """Move to the tier of `qty`. A price change that the buyer has not accepted stays flagged."""
    line = lock_editable_line(buyer, line_id)
    check_purchasable(line.offer, buyer, qty)
    if price_line(line, buyer).current.unit_price_kurus == line.unit_price_snapshot_kurus:
        line.unit_price_snapshot_kurus = get_unit_price(line.offer, qty)
    line.qty = qty
    session.commit()
    return get_cart(buyer)


def remove_line(buyer: Pharmacy, line_id: UUID) -> Cart:
    session.delete(lock_editable_line(buyer, line_id))
    session.commit()
    return get_cart(buyer)


def accept_changes(
    buyer: Pharmacy, lines: Sequence[dict[str, Any]], removed_line_ids: Sequence[UUID]
) -> Cart:
    """Store the figures that the buyer was shown; any newer change is flagged again."""
    figures_by_line_id = {figures["id"]: figures for figures in lines}
    removed_ids = set(removed_line_ids)
    statement = select_lines(buyer).where(CartLine.checkout_id.is_(None))
    for line in session.scalars(with_row_lock(statement)).all():
        if line.id in removed_ids:
            session.delete(line)
        elif figures := figures_by_line_id.get(line.id):
            line.qty = min(line.qty, figures["qty_available"])
            line.unit_price_snapshot_kurus = figures["unit_price_kurus"]
            line.qty_available_snapshot = figures["qty_available"]
    session.commit()
    return get_cart(buyer)


def lock_editable_line(buyer: Pharmacy, line_id: UUID) -> CartLine:
    statement = select_lines(buyer).where(CartLine.id == line_id).options(LOAD_OFFER)
    line = get_one_or_404(with_row_lock(statement))
    if line.checkout_id is not None:
        raise ApiError(errors.LINE_RESERVED)
    return line


def check_purchasable(offer: Offer, buyer: Pharmacy, qty: int) -> None:
    reason = get_unavailability_reason(offer, buyer)
    if reason is UnavailabilityReason.OWN_OFFER:
        raise ApiError(errors.OWN_OFFER)
    if reason is not None:
        raise ApiError(errors.OFFER_UNAVAILABLE, details={"reason": reason})
    if qty > offer.qty_available:
        raise ApiError(errors.INSUFFICIENT_STOCK, field="qty", qty_available=offer.qty_available)
