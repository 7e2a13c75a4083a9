from raftan.models.orders import Order, OrderLine
from raftan.orders.settlement import update_deductions


def calculate_payout(qty, unit_price_kurus, refunded_qty=0, withholding_basis_points=0):
    line = OrderLine(
        qty=qty, refunded_qty=refunded_qty, unit_price_kurus=unit_price_kurus, vat_percent=20
    )
    order = Order(
        lines=[line],
        goods_total_kurus=line.total_kurus,
        commission_basis_points=500,
        withholding_basis_points=withholding_basis_points,
    )
    update_deductions(order)
    return order.payout_kurus


def test_commission_follows_the_kept_goods():
    assert calculate_payout(49, 8500, refunded_qty=1) == 387_600


def test_withholding_applies_to_the_vat_exclusive_price():
    assert calculate_payout(100, 12_000, withholding_basis_points=100) == 1_130_000
