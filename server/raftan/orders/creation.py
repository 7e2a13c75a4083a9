"""Creates the order of one seller within a checkout."""

from dataclasses import asdict
from decimal import Decimal
from uuid import uuid4

from raftan.app_context import get_settings
from raftan.database import session
from raftan.gateways.carrier import Address
from raftan.models.checkout import Checkout
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderActor, OrderEvent, OrderLine, OrderStatus
from raftan.offers.pricing import calculate_discount_tenths, get_unit_price
from raftan.offers.stock import reserve_stock
from raftan.orders.announcements import publish_order_change, publish_stock_change
from raftan.orders.settlement import update_deductions


def create_order(
    checkout: Checkout,
    buyer: Pharmacy,
    seller: Pharmacy,
    lines: list[tuple[Offer, int]],
    shipping_kurus: int,
) -> Order:
    """Add an unpaid order for the (offer, qty) pairs of `lines`, and reserve their stock.

    The caller holds the offers' row locks, has checked their stock, and commits.
    """
    settings = get_settings()
    order_lines = [build_order_line(offer, qty) for offer, qty in lines]
    order = Order(
        id=uuid4(),
        checkout=checkout,
        buyer=buyer,
        seller=seller,
        lines=order_lines,
        events=[OrderEvent(status=OrderStatus.AWAITING_PAYMENT, actor=OrderActor.BUYER)],
        goods_total_kurus=sum(line.total_kurus for line in order_lines),
        shipping_kurus=shipping_kurus,
        commission_basis_points=settings.commission_basis_points,
        withholding_basis_points=settings.withholding_basis_points,
        buyer_address=asdict(build_address(buyer)),
        seller_address=asdict(build_address(seller)),
    )
    update_deductions(order)
    for offer, qty in lines:
        reserve_stock(offer, qty)
    session.add(order)
    publish_order_change(order)
    publish_stock_change(order)
    return order


def build_order_line(offer: Offer, qty: int) -> OrderLine:
    unit_price_kurus = get_unit_price(offer, qty)
    discount_tenths = calculate_discount_tenths(offer.list_unit_price_kurus, unit_price_kurus)
    return OrderLine(
        offer_id=offer.id,
        product=offer.product,
        product_name=offer.product.name,
        gtin=offer.product.gtin,
        batch=offer.batch,
        expiry_date=offer.expiry_date,
        qty=qty,
        refunded_qty=0,
        vat_percent=offer.product.vat_percent,
        list_unit_price_kurus=offer.list_unit_price_kurus,
        unit_price_kurus=unit_price_kurus,
        discount_pct=Decimal(discount_tenths) / 10,
    )


def build_address(pharmacy: Pharmacy) -> Address:
    return Address(
        name=pharmacy.name,
        phone=pharmacy.phone,
        city=pharmacy.city,
        district=pharmacy.district,
        address=pharmacy.address,
    )
