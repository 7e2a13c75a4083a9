"""Turns the cart into a checkout with one unpaid order per seller."""

from dataclasses import asdict
from datetime import timedelta

from sqlalchemy import ARRAY, Uuid, any_, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from raftan.app_context import get_settings
from raftan.checkout import errors
from raftan.checkout.attempts import start_attempt
from raftan.checkout.cart import lock_lines
from raftan.checkout.cart_pricing import Cart, group_by_seller
from raftan.checkout.checkouts import CheckoutDetail, load_detail
from raftan.checkout.status import publish_checkout_change
from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import ApiError
from raftan.gateways.errors import GatewayError
from raftan.models.checkout import CartLine, Checkout
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order
from raftan.offers.stock import lock_offers
from raftan.orders.creation import create_order
from raftan.orders.shipping_fees import get_shipping_fees

CART_SELLERS_QUERY = (
    select(Pharmacy)
    .where(
        Pharmacy.id.in_(
            select(Offer.seller_pharmacy_id)
            .join(CartLine)
            .where(CartLine.member_id == bindparam("member_id"))
        )
    )
    .options(joinedload(Pharmacy.member, innerjoin=True))
)
# Conflicts with the same idempotency key or an open checkout, and waits for one being created.
INSERT_CHECKOUT = insert(Checkout).on_conflict_do_nothing().returning(Checkout)
RESERVE_LINES = update(CartLine).where(
    CartLine.id == any_(bindparam("line_ids", type_=ARRAY(Uuid)))
)


def create_checkout(buyer: Pharmacy, idempotency_key: str, total_kurus: int) -> CheckoutDetail:
    """Reserve the cart's stock and start the first payment attempt.

    `total_kurus` is the total that the buyer saw. A repeated `idempotency_key` returns the
    checkout that it created.
    """
    sellers = session.scalars(CART_SELLERS_QUERY, {"member_id": buyer.member_id}).all()
    shipping_fees = require_shipping_fees({seller.city for seller in sellers}, buyer)

    expires_at = get_current_time() + timedelta(minutes=get_settings().reservation_minutes)
    checkout = session.scalar(
        INSERT_CHECKOUT,
        {
            "buyer_pharmacy_id": buyer.id,
            "idempotency_key": idempotency_key,
            "total_kurus": total_kurus,
            "expires_at": expires_at,
        },
    )
    if checkout is None:
        return load_detail(get_checkout_by_key(buyer, idempotency_key))

    orders = reserve_cart(checkout, buyer, shipping_fees)
    publish_checkout_change(checkout, "cart")
    return CheckoutDetail(checkout, orders, start_attempt(checkout, buyer, orders))


def require_shipping_fees(origins: set[str], buyer: Pharmacy) -> dict[str, int]:
    try:
        return get_shipping_fees(origins, buyer.city)
    except GatewayError as error:
        raise ApiError(errors.SHIPPING_UNAVAILABLE) from error


def get_checkout_by_key(buyer: Pharmacy, idempotency_key: str) -> Checkout:
    checkout = session.scalar(
        select(Checkout).filter_by(buyer_pharmacy_id=buyer.id, idempotency_key=idempotency_key)
    )
    if checkout is None:
        raise ApiError(errors.CHECKOUT_ALREADY_OPEN)
    return checkout


def reserve_cart(checkout: Checkout, buyer: Pharmacy, shipping_fees: dict[str, int]) -> list[Order]:
    """Check the cart under the offers' row locks and create its orders. The caller commits."""
    lines = lock_lines(buyer)
    if not lines:
        raise ApiError(errors.CART_EMPTY)
    offers = lock_offers(line.offer_id for line in lines)
    cart = Cart(group_by_seller(lines, buyer, shipping_fees))
    check_cart_unchanged(cart, checkout.total_kurus)

    session.connection().execute(
        RESERVE_LINES, {"line_ids": [line.id for line in lines], "checkout_id": checkout.id}
    )
    return [
        create_order(
            checkout,
            buyer,
            group.seller,
            [(offers[priced.line.offer_id], priced.current.qty) for priced in group.lines],
            group.shipping_kurus or 0,
        )
        for group in cart.groups
    ]


def check_cart_unchanged(cart: Cart, expected_total_kurus: int) -> None:
    differences = [
        {
            "id": priced.line.id,
            "previous": priced.previous and asdict(priced.previous),
            "current": asdict(priced.current),
            "unavailability_reason": priced.unavailability_reason,
        }
        for group in cart.groups
        for priced in group.lines
        if priced.needs_review
    ]
    if differences or cart.total_kurus != expected_total_kurus:
        raise ApiError(
            errors.CART_CHANGED, details={"total_kurus": cart.total_kurus, "lines": differences}
        )
