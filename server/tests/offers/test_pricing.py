from decimal import Decimal

import pytest

from dev.factories import OfferFactory
from raftan.models.offers import Offer, PriceTier
from raftan.money import apply_basis_points
from raftan.offers.pricing import calculate_discount_tenths, get_unit_price
from tests.support.vectors import load_cases

for_each_case = pytest.mark.parametrize(
    ("given", "expected"), [(case["input"], case["expected"]) for case in load_cases("pricing")]
)


@for_each_case
def test_quantity_selects_the_unit_price(given, expected):
    tiers = [PriceTier(**tier) for tier in given["tiers"]]
    offer = Offer(list_unit_price_kurus=given["list_unit_price_kurus"], tiers=tiers)

    assert get_unit_price(offer, given["qty"]) == expected["unit_price_kurus"]


@for_each_case
def test_discount_rounds_half_up_to_one_decimal(given, expected):
    tenths = calculate_discount_tenths(given["list_unit_price_kurus"], expected["unit_price_kurus"])

    assert tenths == Decimal(expected["discount_pct"]) * 10


@for_each_case
def test_commission_rounds_half_up_once(given, expected):
    commission_kurus = apply_basis_points(
        expected["goods_total_kurus"], given["commission_basis_points"]
    )

    assert commission_kurus == expected["commission_kurus"]


def test_best_price_counts_only_tiers_that_the_stock_reaches():
    offer = OfferFactory(qty_available=49, tiers=[(10, 8500), (50, 7500)])

    assert (offer.best_min_qty, offer.best_unit_price_kurus, offer.best_discount_tenths) == (
        10,
        8500,
        150,
    )
