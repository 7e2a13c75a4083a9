"""Integer arithmetic and formatting for amounts in kuruş."""

from decimal import Decimal

from babel.numbers import format_decimal

from raftan.i18n import Language

BASIS_POINTS_PER_UNIT = 10_000


def divide_half_up(dividend: int, divisor: int) -> int:
    """Divide a non-negative `dividend` by a positive `divisor`, rounding halves up."""
    return (2 * dividend + divisor) // (2 * divisor)


def apply_basis_points(amount_kurus: int, basis_points: int) -> int:
    return divide_half_up(amount_kurus * basis_points, BASIS_POINTS_PER_UNIT)


def format_kurus(amount_kurus: int, language: Language) -> str:
    return "₺" + format_decimal(Decimal(amount_kurus) / 100, "#,##0.00", locale=language.value)
