import pytest

from raftan.catalog.gtin import normalize_gtin
from tests.support.vectors import load_cases


@pytest.mark.parametrize("case", load_cases("gtin"), ids=lambda case: case["note"])
def test_gtin_vectors(case):
    assert normalize_gtin(case["input"]) == case["expected"]


def test_spaces_between_digit_groups_are_ignored():
    assert normalize_gtin("8 699999 000010") == "08699999000010"
