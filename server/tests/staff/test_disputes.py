from uuid import uuid4

import pytest

from dev.factories import OfferFactory
from dev.order_factories import create_order_with_status
from raftan.models.disputes import DisputeReason
from raftan.models.transfers import Payout, Refund
from raftan.orders.disputes import answer_dispute, report_problem
from raftan.payments.reconciliation import list_violations
from tests.support.database import list_rows, reload_row
from tests.support.staff import (
    decide_first_item,
    decide_item,
    list_items,
    prepare_decision,
    race_requests,
)

QUEUE = "disputes"
REASON = "Fotoğraflar incelendi."


@pytest.fixture
def order():
    """49 units at ₺85,00 plus ₺64,90 of shipping; the buyer disputes one unit."""
    order = create_order_with_status("delivered", offer=OfferFactory(batch="B5542"))
    quantities = {order.lines[0].id: 1}
    report_problem(order.buyer, order.id, DisputeReason.DAMAGED, "Şişe kırık.", (), quantities)
    return order


def get_outcome(order):
    """Return the order's status, its refunded amounts and its payout amounts."""
    assert list_violations() == []
    return (
        reload_row(order).status,
        [refund.amount_kurus for refund in list_rows(Refund)],
        [payout.amount_kurus for payout in list_rows(Payout)],
    )


def test_queue_shows_both_statements(staff_client, order):
    answer_dispute(order.seller, order.id, "Sağlam paketledik.")

    [dispute] = list_items(staff_client, QUEUE)

    assert (dispute["note"], dispute["seller_answer"]) == ("Şişe kırık.", "Sağlam paketledik.")


def test_queue_shows_the_claim_and_the_promised_batch(staff_client, order):
    [dispute] = list_items(staff_client, QUEUE)

    [line] = dispute["order"]["lines"]
    assert dispute["lines"] == [{"order_line_id": line["id"], "qty": 1}]
    assert (dispute["claim_kurus"], line["batch"]) == (8500, "B5542")


def test_queue_omits_resolved_disputes(staff_client):
    create_order_with_status("refunded")

    assert list_items(staff_client, QUEUE) == []


def test_refund_returns_the_total(staff_client, order):
    decide_first_item(staff_client, QUEUE, "refund", reason=REASON)

    assert get_outcome(order) == ("refunded", [422_990], [])


def test_release_pays_the_seller(staff_client, order):
    decide_first_item(staff_client, QUEUE, "release", reason=REASON)

    assert get_outcome(order) == ("confirmed", [], [395_675])


def test_partial_refund_splits_the_money(staff_client, order):
    quantities = {str(order.lines[0].id): 1}

    decide_first_item(staff_client, QUEUE, "release", reason=REASON, refunded_quantities=quantities)

    assert get_outcome(order) == ("confirmed", [8500], [387_600])


@pytest.mark.parametrize("qty", [-1, 0, 49, 50, 10**30])
def test_partial_refund_of_an_invalid_quantity_changes_nothing(staff_client, order, qty):
    quantities = {str(order.lines[0].id): qty}

    response = decide_first_item(
        staff_client, QUEUE, "release", reason=REASON, refunded_quantities=quantities
    )

    assert (response.status_code, get_outcome(order)) == (422, ("disputed", [], []))


def test_partial_refund_of_an_unknown_line_is_refused(staff_client, order):
    response = decide_first_item(
        staff_client, QUEUE, "release", reason=REASON, refunded_quantities={str(uuid4()): 1}
    )

    assert response.json["code"] == "invalid_quantities"


def test_decision_made_before_the_sellers_answer_is_refused(staff_client, order):
    [reviewed_dispute] = list_items(staff_client, QUEUE)
    answer_dispute(order.seller, order.id, "Sağlam paketledik.")

    response = decide_item(staff_client, QUEUE, reviewed_dispute, "refund", reason=REASON)

    assert (response.status_code, response.json["code"]) == (409, "stale_version")


@pytest.mark.parametrize("party", ["buyer", "seller"])
def test_decision_enters_each_partys_history(staff_client, order, party):
    decide_first_item(staff_client, QUEUE, "refund", reason=REASON)

    [decision] = list_items(staff_client, f"members/{getattr(order, party).member_id}/decisions")

    assert (decision["action"], decision["subject_label"]) == ("refund_dispute", str(order.number))


def test_simultaneous_refund_and_release_have_one_outcome(staff_client, other_staff_client, order):
    [dispute] = list_items(staff_client, QUEUE)

    status_codes = race_requests(
        prepare_decision(staff_client, QUEUE, dispute, "refund", reason=REASON),
        prepare_decision(other_staff_client, QUEUE, dispute, "release", reason=REASON),
    )

    assert (status_codes, get_outcome(order)) in [
        ([204, 409], ("refunded", [422_990], [])),
        ([409, 204], ("confirmed", [], [395_675])),
    ]
