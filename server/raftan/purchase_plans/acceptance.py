"""Moves a plan into the cart, completely or not at all."""

from collections.abc import Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from raftan.app_context import get_settings
from raftan.checkout.availability import LOAD_SELLER, get_unavailability_reason
from raftan.checkout.cart import LOAD_OFFER, UPSERT_LINE, select_lines
from raftan.checkout.cart_pricing import Cart, group_by_seller
from raftan.checkout.errors import CART_FULL
from raftan.checkout.reservation import CART_SELLERS_QUERY, require_shipping_fees
from raftan.database import session, with_row_lock
from raftan.errors import ApiError
from raftan.models.checkout import CartLine
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer
from raftan.offers.pricing import get_unit_price
from raftan.purchase_plans import errors
from raftan.purchase_plans.planning import check_not_reserved, is_replaced
from raftan.purchase_plans.shopping_list import lock_list


def accept_plan(
    buyer: Pharmacy,
    lines: Sequence[Mapping[str, Any]],
    replaced_line_ids: Sequence[UUID],
    total_kurus: int,
) -> Cart:
    """Commit only if the cart then costs `total_kurus`. Repeating the request changes nothing.

    `replaced_line_ids` are the cart lines that the buyer was told would be replaced.
    """
    quantities = {line["offer_id"]: line["qty"] for line in lines}
    offers = load_purchasable_offers(buyer, quantities)
    cart_sellers = session.scalars(CART_SELLERS_QUERY, {"member_id": buyer.member_id})
    sellers = [*cart_sellers, *(offer.seller for offer in offers)]
    fees = require_shipping_fees({seller.city for seller in sellers}, buyer)

    lock_list(buyer)
    product_ids = {offer.product_id for offer in offers}
    previous_lines = lock_cart_lines(buyer)
    check_not_reserved(previous_lines)
    announced_ids = set(replaced_line_ids)
    for line in previous_lines:
        if is_replaced(line, product_ids, quantities):
            if line.id not in announced_ids:
                raise ApiError(errors.PLAN_CHANGED)
            session.delete(line)
    session.flush()
    session.execute(
        UPSERT_LINE, [build_cart_row(buyer, offer, quantities[offer.id]) for offer in offers]
    )

    cart_lines = lock_cart_lines(buyer)
    max_line_count = get_settings().max_cart_line_count
    if len(cart_lines) > max_line_count:
        raise ApiError(CART_FULL, max_line_count=max_line_count)
    cart = Cart(group_by_seller(cart_lines, buyer, fees))
    if cart.total_kurus != total_kurus:
        raise ApiError(errors.PLAN_CHANGED)
    session.commit()
    return cart


def load_purchasable_offers(buyer: Pharmacy, quantities: Mapping[UUID, int]) -> Sequence[Offer]:
    offers = session.scalars(
        select(Offer)
        .where(Offer.id.in_(quantities))
        .options(LOAD_SELLER, selectinload(Offer.tiers))
    ).all()
    if len(offers) != len(quantities) or any(
        get_unavailability_reason(offer, buyer) or offer.qty_available < quantities[offer.id]
        for offer in offers
    ):
        raise ApiError(errors.PLAN_CHANGED)
    return offers


def lock_cart_lines(buyer: Pharmacy) -> Sequence[CartLine]:
    return session.scalars(with_row_lock(select_lines(buyer).options(LOAD_OFFER))).all()


def build_cart_row(buyer: Pharmacy, offer: Offer, qty: int) -> dict[str, Any]:
    return {
        "member_id": buyer.member_id,
        "offer_id": offer.id,
        "qty": qty,
        "unit_price_snapshot_kurus": get_unit_price(offer, qty),
        "qty_available_snapshot": offer.qty_available,
    }
