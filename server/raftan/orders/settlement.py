"""What the platform deducts from a sale."""

from collections.abc import Iterable
from fractions import Fraction
from typing import NamedTuple

from raftan.models.orders import Order
from raftan.money import BASIS_POINTS_PER_UNIT, apply_basis_points, divide_half_up


class Goods(NamedTuple):
    # Includes VAT.
    amount_kurus: int
    vat_percent: int


def calculate_withholding(goods: Iterable[Goods], basis_points: int) -> int:
    """Return `basis_points` of the VAT-exclusive amount, rounded once."""
    vat_exclusive_kurus = sum(
        (Fraction(item.amount_kurus * 100, 100 + item.vat_percent) for item in goods), Fraction()
    )
    withholding = vat_exclusive_kurus * basis_points / BASIS_POINTS_PER_UNIT
    return divide_half_up(withholding.numerator, withholding.denominator)


def update_deductions(order: Order) -> None:
    """Set commission and withholding from the units that the buyer keeps, each rounded once."""
    kept_goods = [
        Goods((line.qty - line.refunded_qty) * line.unit_price_kurus, line.vat_percent)
        for line in order.lines
    ]
    kept_goods_kurus = sum(item.amount_kurus for item in kept_goods)
    order.refunded_goods_kurus = order.goods_total_kurus - kept_goods_kurus
    order.commission_kurus = apply_basis_points(kept_goods_kurus, order.commission_basis_points)
    order.withholding_kurus = calculate_withholding(kept_goods, order.withholding_basis_points)
