import pytest

from raftan.members.identifiers import normalize_iban, normalize_phone
from tests.support.vectors import load_cases


@pytest.mark.parametrize("case", load_cases("iban"), ids=lambda case: case["note"])
def test_iban_vectors(case):
    assert normalize_iban(case["input"]) == case["expected"]


@pytest.mark.parametrize("case", load_cases("phone"), ids=lambda case: case["note"])
def test_phone_vectors(case):
    assert normalize_phone(case["input"]) == case["expected"]
