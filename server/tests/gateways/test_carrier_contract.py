from uuid import uuid4

import pytest

from raftan.gateways.carrier import Address, CarrierStatus
from raftan.gateways.errors import GatewayRejectedError

SENDER = Address("Kordon Eczanesi", "+905550000001", "İzmir", "Konak", "Deneme Sokak No: 1")
RECIPIENT = Address("Çınar Eczanesi", "+905550000002", "Ankara", "Çankaya", "Örnek Cadde No: 2")


@pytest.fixture
def shipment_id():
    return uuid4()


@pytest.fixture
def shipment(carrier_gateway, shipment_id):
    quote = carrier_gateway.get_quotes(1, SENDER.city, RECIPIENT.city)[0]
    return carrier_gateway.create_shipment(shipment_id, quote.carrier_code, 1, SENDER, RECIPIENT)


def test_quotes_are_positive_integers(carrier_gateway):
    prices = [quote.price_kurus for quote in carrier_gateway.get_quotes(2, "İzmir", "Ankara")]

    assert {type(price) for price in prices} == {int}
    assert min(prices) > 0


def test_unknown_shipment_is_none(carrier_gateway):
    assert carrier_gateway.get_status(uuid4()) is None


def test_shipment_is_found_by_our_id(carrier_gateway, shipment, shipment_id):
    assert carrier_gateway.get_status(shipment_id) == shipment


@pytest.mark.usefixtures("shipment")
def test_delivery_is_reported(carrier_gateway, carrier_sandbox, shipment_id):
    carrier_sandbox.set_status(shipment_id, CarrierStatus.DELIVERED)

    assert carrier_gateway.get_status(shipment_id).status == CarrierStatus.DELIVERED


@pytest.mark.usefixtures("shipment")
@pytest.mark.parametrize("call_count", [1, 2])
def test_unscanned_label_can_be_cancelled(carrier_gateway, shipment_id, call_count):
    for _ in range(call_count):
        carrier_gateway.cancel_shipment(shipment_id)

    assert carrier_gateway.get_status(shipment_id).status == CarrierStatus.CANCELLED


@pytest.mark.usefixtures("shipment")
def test_scanned_label_cannot_be_cancelled(carrier_gateway, carrier_sandbox, shipment_id):
    carrier_sandbox.set_status(shipment_id, CarrierStatus.IN_TRANSIT)

    with pytest.raises(GatewayRejectedError):
        carrier_gateway.cancel_shipment(shipment_id)
