"""Refunds and payouts in the states that tests start from."""

from datetime import timedelta

import time_machine

from dev.order_factories import create_order_with_status
from raftan.clock import get_current_time
from raftan.models.transfers import Payout
from raftan.payments.tasks import send_due_payouts, send_due_refunds
from tests.support.database import list_rows, reload_row


def create_payout(**order_arguments):
    """Confirm an order now and return its scheduled payout."""
    order = create_order_with_status("confirmed", **order_arguments)
    [payout] = list_rows(Payout, order_id=order.id)
    return payout


def create_due_payout(**order_arguments):
    with time_machine.travel(get_current_time() - timedelta(days=14)):
        return create_payout(**order_arguments)


def run_transfer_jobs(at=None):
    with time_machine.travel(at or get_current_time()):
        send_due_refunds()
        send_due_payouts()


def run_next_attempt(transfer):
    run_transfer_jobs(max(reload_row(transfer).next_attempt_at, get_current_time()))


def get_provider_amount(fake_store, transfer):
    """Return the sum of everything that the provider sent under the transfer's id."""
    return (fake_store.get_document("transfers", transfer.id) or {"amount_kurus": 0})[
        "amount_kurus"
    ]
