"""The contract tests run against these fixtures. To test an adapter, return it and its sandbox."""

import pytest


@pytest.fixture
def payment_gateway(gateways):
    return gateways.payment


@pytest.fixture
def payment_sandbox(gateways):
    """Simulates the cardholder and the provider: charge_card, decline_card and build_callback."""
    return gateways.payment


@pytest.fixture
def carrier_gateway(gateways):
    return gateways.carrier


@pytest.fixture
def carrier_sandbox(gateways):
    """Simulates the courier: set_status."""
    return gateways.carrier
