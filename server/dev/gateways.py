"""Factories of the fakes, in the form that the *_GATEWAY_FACTORY settings take."""

from dev.fake_carrier import FakeCarrierGateway
from dev.fake_payment import FakePaymentGateway
from dev.fake_store import FakeStore
from raftan.settings import Settings


def create_payment_gateway(settings: Settings) -> FakePaymentGateway:
    return FakePaymentGateway(FakeStore(settings.database_url), settings.public_url)


def create_carrier_gateway(settings: Settings) -> FakeCarrierGateway:
    return FakeCarrierGateway(FakeStore(settings.database_url), settings.public_url)
