from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from dev.order_factories import create_order_with_status
from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import ApiError
from raftan.gateways.payment import ProviderStatus, Transfer
from raftan.models.notifications import Notification
from raftan.models.transfers import Payout, Refund
from raftan.payments.retries import retry_transfer
from raftan.payments.tasks import send_due_payouts
from tests.support.database import list_rows, reload_row, run_concurrently
from tests.support.transfers import (
    create_due_payout,
    get_provider_amount,
    run_next_attempt,
    run_transfer_jobs,
)

PAYOUT_KURUS = 395_675
REFUND_KURUS = 422_990


class WorkerKilled(BaseException):
    pass


@pytest.fixture
def payout():
    return create_due_payout()


@pytest.fixture
def failed_payout(payout, fake_store):
    fake_store.schedule_fault("create_payout", "rejected")
    run_transfer_jobs()
    return reload_row(payout)


@pytest.fixture
def call_after(gateways, monkeypatch):
    """Return a function that makes `callback` run after the next call of a provider method."""

    def patch_operation(operation, callback):
        method = getattr(gateways.payment, operation)

        def call_method(*args):
            monkeypatch.undo()
            result = method(*args)
            callback()
            return result

        monkeypatch.setattr(gateways.payment, operation, call_method)

    return patch_operation


def create_refund():
    create_order_with_status("cancelled")
    [refund] = list_rows(Refund)
    return refund


def test_refund_is_sent_after_commit(fake_store):
    refund = create_refund()

    assert (refund.status, get_provider_amount(fake_store, refund)) == ("sent", REFUND_KURUS)


def test_due_payout_is_sent(payout, fake_store):
    run_transfer_jobs()

    assert reload_row(payout).status == "sent"
    assert get_provider_amount(fake_store, payout) == PAYOUT_KURUS


def test_seller_is_notified_once_of_a_sent_payout(payout):
    run_transfer_jobs()
    run_next_attempt(payout)

    [notification] = list_rows(Notification, title="Ödemeniz gönderildi")
    assert notification.member_id == payout.pharmacy.member_id
    assert "₺3.956,75" in notification.body


@pytest.mark.parametrize("fault", ["timeout", "unavailable"])
def test_refund_is_sent_once_after_a_fault(fake_store, fault):
    fake_store.schedule_fault("create_refund", fault)
    refund = create_refund()

    run_next_attempt(refund)

    assert (reload_row(refund).status, refund.attempt_count) == ("sent", 2)
    assert get_provider_amount(fake_store, refund) == REFUND_KURUS


@pytest.mark.parametrize("operation", ["get_transfer", "register_seller", "create_payout"])
@pytest.mark.parametrize("fault", ["timeout", "unavailable"])
def test_payout_is_sent_once_after_a_fault(payout, fake_store, operation, fault):
    fake_store.schedule_fault(operation, fault)
    run_transfer_jobs()

    run_next_attempt(payout)

    assert (reload_row(payout).status, payout.attempt_count) == ("sent", 2)
    assert get_provider_amount(fake_store, payout) == PAYOUT_KURUS


def test_retry_delay_doubles(payout, fake_store):
    delays = []
    attempt_time = get_current_time()
    for _ in range(3):
        fake_store.schedule_fault("create_payout", "unavailable")
        run_transfer_jobs(attempt_time)
        delays.append((reload_row(payout).next_attempt_at - attempt_time) // timedelta(minutes=1))
        attempt_time = payout.next_attempt_at

    assert delays == [5, 10, 20]


def test_concurrent_workers_send_once(payout, fake_store):
    run_concurrently(*[send_due_payouts] * 4)

    assert get_provider_amount(fake_store, payout) == PAYOUT_KURUS


def test_second_worker_skips_a_claimed_payout(payout, fake_store, call_after):
    call_after("get_transfer", send_due_payouts)

    run_transfer_jobs()

    assert get_provider_amount(fake_store, payout) == PAYOUT_KURUS


@pytest.mark.parametrize("operation", ["get_transfer", "create_payout"])
def test_payout_is_sent_once_after_its_worker_is_killed(payout, fake_store, call_after, operation):
    def kill_worker():
        raise WorkerKilled

    call_after(operation, kill_worker)
    with pytest.raises(WorkerKilled):
        run_transfer_jobs()

    run_next_attempt(payout)

    assert reload_row(payout).status == "sent"
    assert get_provider_amount(fake_store, payout) == PAYOUT_KURUS


def test_worker_that_outlived_its_lease_does_not_submit(payout, fake_store, call_after):
    with time_machine.travel(get_current_time()) as clock:

        def run_second_worker_later():
            clock.shift(timedelta(minutes=6))
            send_due_payouts()

        call_after("get_transfer", run_second_worker_later)
        send_due_payouts()

    assert reload_row(payout).status == "sent"
    assert get_provider_amount(fake_store, payout) == PAYOUT_KURUS


def test_row_is_not_locked_during_the_provider_call(payout, call_after):
    lockable_ids = []
    statement = select(Payout.id).with_for_update(skip_locked=True)
    call_after(
        "create_payout",
        lambda: lockable_ids.extend(run_concurrently(lambda: session.scalar(statement))),
    )

    run_transfer_jobs()

    assert lockable_ids == [payout.id]


def test_transfer_that_is_pending_at_the_provider_is_not_repeated(
    payout, fake_store, gateways, monkeypatch
):
    pending = Transfer(ProviderStatus.PENDING, PAYOUT_KURUS)
    monkeypatch.setattr(gateways.payment, "get_transfer", lambda _: pending)

    run_transfer_jobs()

    assert (reload_row(payout).status, get_provider_amount(fake_store, payout)) == ("scheduled", 0)


def test_rejection_marks_the_payout_as_failed(failed_payout):
    assert failed_payout.status == "failed"
    assert failed_payout.failure_reason == "create_payout was rejected"


def test_payout_fails_after_the_last_attempt(payout, fake_store, settings):
    settings.transfer_max_attempts = 2

    for _ in range(2):
        fake_store.schedule_fault("create_payout", "unavailable")
        run_next_attempt(payout)

    assert reload_row(payout).status == "failed"


def test_failed_payout_does_not_block_the_next(payout, fake_store):
    create_due_payout()
    fake_store.schedule_fault("create_payout", "rejected")

    run_transfer_jobs()

    assert sorted(row.status for row in list_rows(Payout)) == ["failed", "sent"]


def test_retry_sends_a_failed_payout(failed_payout, fake_store):
    retry_transfer(failed_payout.id)
    session.commit()

    assert reload_row(failed_payout).status == "sent"
    assert get_provider_amount(fake_store, failed_payout) == PAYOUT_KURUS


def test_retry_does_not_repeat_a_last_attempt_that_timed_out(payout, fake_store, settings):
    settings.transfer_max_attempts = 1
    fake_store.schedule_fault("create_payout", "timeout")
    run_transfer_jobs()

    retry_transfer(payout.id)
    session.commit()
    run_next_attempt(payout)

    assert reload_row(payout).status == "sent"
    assert get_provider_amount(fake_store, payout) == PAYOUT_KURUS


def test_retry_of_a_scheduled_payout_is_refused(payout):
    with pytest.raises(ApiError, match="already_decided"):
        retry_transfer(payout.id)
