"""Race tests and the fault run rely on the fakes to count every repeated call."""

from functools import partial
from uuid import uuid4

from raftan.gateways.carrier import Address
from tests.support.database import run_concurrently
from tests.support.orders import list_label_counts

CALL_COUNT = 8
ADDRESS = Address("Kordon Eczanesi", "+905550000001", "İzmir", "Konak", "Deneme Sokak No: 1")


def test_simultaneous_refunds_with_one_id_all_move_money(gateways):
    refund_id = uuid4()

    run_concurrently(
        *[partial(gateways.payment.create_refund, refund_id, "pay_1", None, 100)] * CALL_COUNT
    )

    assert gateways.payment.get_transfer(refund_id).amount_kurus == 800


def test_simultaneous_shipments_with_one_id_all_buy_a_label(gateways, fake_store):
    buy_label = partial(gateways.carrier.create_shipment, uuid4(), "turna", 1, ADDRESS, ADDRESS)

    run_concurrently(*[buy_label] * CALL_COUNT)

    assert list_label_counts(fake_store) == [8]
