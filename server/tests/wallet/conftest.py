from datetime import datetime

import pytest
import time_machine

from dev.factories import OfferFactory, PharmacyFactory
from raftan.clock import ISTANBUL


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(datetime(2027, 1, 11, 10, tzinfo=ISTANBUL)) as traveller:
        yield traveller


@pytest.fixture
def offer():
    return OfferFactory(qty_available=9999)


@pytest.fixture
def buyer():
    return PharmacyFactory(name="Çınar Eczanesi")


@pytest.fixture
def seller_client(create_client, offer):
    return create_client(offer.seller.member)


@pytest.fixture
def buyer_client(create_client, buyer):
    return create_client(buyer.member)
