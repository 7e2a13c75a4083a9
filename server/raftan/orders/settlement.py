"""What the platform deducts from a sale."""

from fractions import Fraction

from raftan.models.orders import Order
from raftan.money import BASIS_POINTS_PER_UNIT, apply_basis_points, divide_half_up


def update_deductions(order: Order) -> None:
    """Set commission and withholding from the units that the buyer keeps, each rounded once."""
    kept_goods_kurus = 0
    vat_exclusive_kurus = Fraction()
    for line in order.lines:
        kept_line_kurus = (line.qty - line.refunded_qty) * line.unit_price_kurus
        kept_goods_kurus += kept_line_kurus
        vat_exclusive_kurus += Fraction(kept_line_kurus * 100, 100 + line.vat_percent)

    withholding = vat_exclusive_kurus * order.withholding_basis_points / BASIS_POINTS_PER_UNIT
    order.refunded_goods_kurus = order.goods_total_kurus - kept_goods_kurus
    order.commission_kurus = apply_basis_points(kept_goods_kurus, order.commission_basis_points)
    order.withholding_kurus = divide_half_up(withholding.numerator, withholding.denominator)
