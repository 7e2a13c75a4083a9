from datetime import timedelta
from uuid import uuid4

import pytest

from raftan.clock import get_current_time
from raftan.gateways.errors import GatewayRejectedError
from raftan.gateways.payment import Buyer, PaymentItem, ProviderStatus, Seller

BUYER = Buyer(uuid4(), "Çınar Eczanesi", "buyer@raftan.example", "tr")
SELLER = Seller(uuid4(), "Kordon Eczanesi", "1234567890", "TR809999900000000000000001")


@pytest.fixture
def attempt_id():
    return uuid4()


@pytest.fixture
def items():
    return [
        PaymentItem(uuid4(), SELLER.pharmacy_id, amount_kurus) for amount_kurus in (422_990, 99_590)
    ]


@pytest.fixture
def payment_session(payment_gateway, attempt_id, items):
    payment_gateway.register_seller(SELLER)
    return payment_gateway.create_session(
        attempt_id, BUYER, items, get_current_time() + timedelta(minutes=30)
    )


@pytest.fixture
def charged_session(payment_session, payment_sandbox, attempt_id):
    payment_sandbox.charge_card(attempt_id)
    return payment_session


def test_unknown_payment_is_none(payment_gateway):
    assert payment_gateway.get_payment(uuid4()) is None


def test_new_payment_is_pending(payment_gateway, payment_session, attempt_id):
    payment = payment_gateway.get_payment(attempt_id)

    assert (payment.status, payment.payment_ref) == (
        ProviderStatus.PENDING,
        payment_session.payment_ref,
    )


@pytest.mark.usefixtures("charged_session")
def test_one_charge_covers_every_item(payment_gateway, attempt_id):
    payment = payment_gateway.get_payment(attempt_id)

    assert (payment.status, payment.amount_kurus) == (ProviderStatus.SUCCEEDED, 522_580)


@pytest.mark.usefixtures("payment_session")
def test_declined_payment_has_a_reason(payment_gateway, payment_sandbox, attempt_id):
    payment_sandbox.decline_card(attempt_id, "Yetersiz bakiye")

    payment = payment_gateway.get_payment(attempt_id)

    assert (payment.status, payment.failure_reason) == (ProviderStatus.FAILED, "Yetersiz bakiye")


@pytest.mark.usefixtures("charged_session")
def test_callback_names_the_attempt(payment_gateway, payment_sandbox, attempt_id):
    assert payment_gateway.parse_callback(*payment_sandbox.build_callback(attempt_id)) == attempt_id


@pytest.mark.usefixtures("charged_session")
def test_altered_callback_is_rejected(payment_gateway, payment_sandbox, attempt_id):
    body, headers = payment_sandbox.build_callback(attempt_id)

    with pytest.raises(GatewayRejectedError):
        payment_gateway.parse_callback(body + b"0", headers)


def test_unknown_transfer_is_none(payment_gateway):
    assert payment_gateway.get_transfer(uuid4()) is None


def test_refund_of_one_item_is_found_by_our_id(payment_gateway, charged_session, items):
    refund_id = uuid4()

    payment_gateway.create_refund(refund_id, charged_session.payment_ref, items[1].order_id, 99_590)

    assert payment_gateway.get_transfer(refund_id).amount_kurus == 99_590


def test_refund_of_a_whole_payment_is_found_by_our_id(payment_gateway, charged_session):
    refund_id = uuid4()

    payment_gateway.create_refund(refund_id, charged_session.payment_ref, None, 522_580)

    assert payment_gateway.get_transfer(refund_id).amount_kurus == 522_580


@pytest.mark.usefixtures("charged_session")
def test_payout_is_found_by_our_id(payment_gateway):
    payout_id = uuid4()

    payment_gateway.create_payout(payout_id, SELLER, 395_675)

    assert payment_gateway.get_transfer(payout_id).amount_kurus == 395_675
