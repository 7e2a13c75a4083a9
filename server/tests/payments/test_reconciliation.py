import pytest
from sqlalchemy import update

from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.models.checkout import PaymentAttempt
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderStatus
from raftan.models.transfers import Payout, TransferStatus
from raftan.payments.reconciliation import list_violations
from tests.support.database import list_rows
from tests.support.transfers import create_due_payout, run_transfer_jobs


def corrupt_rows(model, **values):
    session.execute(update(model).values(**values))
    session.commit()


def list_violated_invariants():
    return [violation.invariant for violation in list_violations()]


@pytest.mark.parametrize("status", OrderStatus)
def test_order_in_any_status_is_consistent(status):
    create_order_with_status(status)

    assert list_violations() == []


def test_command_succeeds_without_violations(app):
    create_due_payout()
    run_transfer_jobs()

    result = app.test_cli_runner().invoke(args=["payments", "reconcile"])

    assert (result.exit_code, result.output) == (0, "Violations: 0\n")


def test_command_reports_a_payout_that_is_one_kurus_too_high(app):
    checkout_id = create_due_payout().order.checkout_id
    corrupt_rows(Payout, amount_kurus=395_676)

    result = app.test_cli_runner().invoke(args=["payments", "reconcile"])

    assert result.exit_code == 1
    assert result.output.splitlines() == [
        f"checkout_balance {checkout_id}: charged_kurus=422990, accounted_kurus=422991",
        "Violations: 1",
    ]


def test_refunded_order_with_a_payout_is_reported():
    create_due_payout()
    corrupt_rows(Order, status=OrderStatus.REFUNDED)

    assert "order_payout" in list_violated_invariants()


def test_lost_unit_is_reported():
    create_order_with_status("paid")
    corrupt_rows(Offer, qty_sold=50)

    assert list_violated_invariants() == ["offer_stock"]


def test_payout_that_the_provider_never_sent_is_reported():
    create_due_payout()
    corrupt_rows(Payout, status=TransferStatus.SENT)

    assert list_violated_invariants() == ["provider_transfer"]


def test_payout_that_the_provider_sent_twice_is_reported(gateways):
    payout = create_due_payout()
    run_transfer_jobs()
    gateways.payment.record_transfer(payout.id, payout.amount_kurus, {})

    assert list_violated_invariants() == ["provider_transfer"]


def test_charge_of_another_amount_is_reported(fake_store):
    create_order_with_status("paid")
    [attempt] = list_rows(PaymentAttempt)
    fake_store.update_document("payments", attempt.id, amount_kurus=1)

    assert list_violated_invariants() == ["provider_payment"]


def test_unreachable_provider_is_reported_as_not_verified(fake_store):
    create_order_with_status("paid")
    fake_store.schedule_fault("get_payment", "unavailable")

    [violation] = list_violations()

    assert violation.description.startswith("not verified")


def test_days_option_skips_older_provider_rows(app):
    create_due_payout()
    corrupt_rows(Payout, status=TransferStatus.SENT)

    result = app.test_cli_runner().invoke(args=["payments", "reconcile", "--days", "7"])

    assert result.exit_code == 0
