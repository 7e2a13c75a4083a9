from datetime import timedelta

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from raftan.clock import get_current_time
from raftan.payments.reconciliation import list_violations
from tests.support.checkout import open_checkout


@pytest.fixture(autouse=True)
def check_invariants(isolated_app_context):
    yield
    assert list_violations() == []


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


@pytest.fixture
def checkout(client, offer):
    """An open checkout of 904.90: 10 units of `offer`, and shipping."""
    return open_checkout(client, offer)


@pytest.fixture
def advance_time(time_machine):
    return lambda **duration: time_machine.move_to(get_current_time() + timedelta(**duration))
