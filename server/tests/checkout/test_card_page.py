import pytest

from dev.payment_routes import apply_outcome
from raftan.i18n import Language
from tests.support.checkout import (
    get_attempt_id,
    list_order_statuses,
    open_checkout,
    poll_checkout,
    update_row,
)


@pytest.mark.parametrize(
    ("outcome", "expected_status"),
    [
        ("success", "paid"),
        ("insufficient_funds", "awaiting_payment"),
        ("timeout", "awaiting_payment"),
        ("lost_callback", "awaiting_payment"),
    ],
)
def test_only_a_success_with_its_callback_pays_at_once(checkout, outcome, expected_status):
    apply_outcome(get_attempt_id(checkout), outcome)

    assert list_order_statuses() == [expected_status]


def test_refusal_reason_is_in_the_language_of_the_buyer(client, buyer, offer):
    update_row(buyer.member, language=Language.EN)
    checkout = open_checkout(client, offer)

    apply_outcome(get_attempt_id(checkout), "insufficient_funds")

    attempt = poll_checkout(client, checkout).json["attempt"]
    assert attempt["failure_reason"] == "The card has insufficient funds."
