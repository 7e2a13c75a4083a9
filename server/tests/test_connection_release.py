"""The pools have no overflow, so a request returns its connection before slow work."""

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.order_documents import pdf_layout
from tests.support.checkout import add_to_cart, submit_cart
from tests.support.orders import SHIPMENT_BODY


@pytest.fixture
def record_connection_use(monkeypatch):
    """Return a function that lists, per call of `owner.name`, whether a connection was held."""

    def patch_function(owner, name):
        function = getattr(owner, name)
        connection_uses = []

        def record_call(*args):
            connection_uses.append(session().in_transaction())
            return function(*args)

        monkeypatch.setattr(owner, name, record_call)
        return connection_uses

    return patch_function


@pytest.fixture
def buyer_client(create_client):
    client = create_client(PharmacyFactory().member)
    add_to_cart(client, OfferFactory())
    return client


@pytest.fixture
def order():
    return create_order_with_status("paid")


@pytest.fixture
def seller_client(create_client, order):
    return create_client(order.seller.member)


def test_cart_holds_no_connection_during_a_quote(buyer_client, gateways, record_connection_use):
    connection_uses = record_connection_use(gateways.carrier, "get_quotes")

    buyer_client.get("/cart")

    assert connection_uses == [False]


def test_checkout_holds_no_connection_during_a_quote(buyer_client, gateways, record_connection_use):
    connection_uses = record_connection_use(gateways.carrier, "get_quotes")

    submit_cart(buyer_client, total_kurus=1)

    assert connection_uses == [False]


def test_quote_list_holds_no_connection_during_the_carrier_call(
    seller_client, order, gateways, record_connection_use
):
    connection_uses = record_connection_use(gateways.carrier, "get_quotes")

    seller_client.get(f"/orders/{order.id}/shipment-quotes?parcel_count=1")

    assert connection_uses == [False]


def test_shipment_holds_no_connection_during_a_quote(
    seller_client, order, gateways, record_connection_use
):
    connection_uses = record_connection_use(gateways.carrier, "get_quotes")

    seller_client.post(f"/orders/{order.id}/shipment", json=SHIPMENT_BODY)

    assert connection_uses == [False]


def test_pick_list_holds_no_connection_during_the_layout(seller_client, record_connection_use):
    connection_uses = record_connection_use(pdf_layout, "render_pdf")

    seller_client.get("/orders/pick-list")

    assert connection_uses == [False]
