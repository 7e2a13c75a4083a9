import pytest

from dev.factories import OfferFactory, PharmacyFactory


@pytest.fixture
def buyer():
    return PharmacyFactory()


@pytest.fixture
def client(create_client, buyer):
    return create_client(buyer.member)


@pytest.fixture
def offer():
    """120 units at 100.00, or 85.00 from 10 and 75.00 from 50. Shipping to `buyer` is 54.90."""
    return OfferFactory()
