"""Creates the order of one seller within a checkout."""

from dataclasses import asdict
from decimal import Decimal
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, select

from raftan.app_context import get_settings
from raftan.database import session
from raftan.gateways.carrier import Address
from raftan.models.checkout import Checkout
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderActor, OrderEvent, OrderLine, OrderStatus
from raftan.money import apply_basis_points
from raftan.offers.pricing import calculate_discount_tenths, get_unit_price
from raftan.offers.stock import reserve_stock
from raftan.orders.announcements import publish_order_change, publish_stock_change
from raftan.orders.settlement import Goods, calculate_withholding

# A flush of these three models costs several times as much as their INSERT statements.
INSERT_ORDER = (
    select(Order).from_statement(insert(Order).returning(Order)).execution_options(autoflush=False)
)
INSERT_LINES = insert(OrderLine)
INSERT_EVENT = insert(OrderEvent).values(
    status=OrderStatus.AWAITING_PAYMENT, actor=OrderActor.BUYER
)


def create_order(
    checkout: Checkout,
    buyer: Pharmacy,
    seller: Pharmacy,
    lines: list[tuple[Offer, int]],
    shipping_kurus: int,
) -> Order:
    """Insert an unpaid order for the (offer, qty) pairs of `lines`, and reserve their stock.

    The caller holds the offers' row locks, has checked their stock, and commits.
    """
    settings = get_settings()
    order_id = uuid4()
    line_rows = [build_line_row(order_id, offer, qty) for offer, qty in lines]
    goods = [Goods(row["qty"] * row["unit_price_kurus"], row["vat_percent"]) for row in line_rows]
    goods_total_kurus = sum(item.amount_kurus for item in goods)
    order_row = {
        "id": order_id,
        "checkout_id": checkout.id,
        "buyer_pharmacy_id": buyer.id,
        "seller_pharmacy_id": seller.id,
        "goods_total_kurus": goods_total_kurus,
        "shipping_kurus": shipping_kurus,
        "commission_basis_points": settings.commission_basis_points,
        "commission_kurus": apply_basis_points(goods_total_kurus, settings.commission_basis_points),
        "withholding_basis_points": settings.withholding_basis_points,
        "withholding_kurus": calculate_withholding(goods, settings.withholding_basis_points),
        "buyer_address": asdict(build_address(buyer)),
        "seller_address": asdict(build_address(seller)),
    }
    order: Order = session.scalars(INSERT_ORDER, order_row).one()
    connection = session.connection()
    connection.execute(INSERT_LINES, line_rows)
    connection.execute(INSERT_EVENT, {"order_id": order_id})
    for offer, qty in lines:
        reserve_stock(offer, qty)
    publish_order_change(order)
    publish_stock_change(order)
    return order


def build_line_row(order_id: UUID, offer: Offer, qty: int) -> dict[str, Any]:
    unit_price_kurus = get_unit_price(offer, qty)
    discount_tenths = calculate_discount_tenths(offer.list_unit_price_kurus, unit_price_kurus)
    return {
        "order_id": order_id,
        "offer_id": offer.id,
        "product_id": offer.product_id,
        "product_name": offer.product.name,
        "gtin": offer.product.gtin,
        "batch": offer.batch,
        "expiry_date": offer.expiry_date,
        "qty": qty,
        "vat_percent": offer.product.vat_percent,
        "list_unit_price_kurus": offer.list_unit_price_kurus,
        "unit_price_kurus": unit_price_kurus,
        "discount_pct": Decimal(discount_tenths) / 10,
    }


def build_address(pharmacy: Pharmacy) -> Address:
    return Address(
        name=pharmacy.name,
        phone=pharmacy.phone,
        city=pharmacy.city,
        district=pharmacy.district,
        address=pharmacy.address,
    )
