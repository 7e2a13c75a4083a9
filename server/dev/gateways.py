"""Factories of the fakes, in the form that the *_GATEWAY_FACTORY settings take."""

from collections.abc import Iterator
from contextlib import contextmanager

from dev.fake_carrier import FakeCarrierGateway
from dev.fake_payment import FakePaymentGateway
from dev.fake_store import FakeStore
from raftan.settings import Settings


class FaultFreeStore(FakeStore):
    """Does not query for scheduled faults: only the /dev routes and the tests schedule one."""

    @contextmanager
    def inject_fault(self, operation: str) -> Iterator[None]:
        yield


def create_payment_gateway(settings: Settings) -> FakePaymentGateway:
    return FakePaymentGateway(FaultFreeStore(settings.database_url), settings.public_url)


def create_carrier_gateway(settings: Settings) -> FakeCarrierGateway:
    return FakeCarrierGateway(FaultFreeStore(settings.database_url), settings.public_url)
