from datetime import timedelta
from uuid import UUID

from celery import shared_task

from raftan.models.transfers import Payout, Refund
from raftan.payments.sellers import list_unregistered_seller_ids, register_seller
from raftan.payments.sending import list_due_transfer_ids, send_transfer
from raftan.task_queue import periodic_task, process_each


@shared_task
def send_refund(refund_id: str | UUID) -> None:
    send_transfer(Refund, UUID(str(refund_id)))


@shared_task
def send_payout(payout_id: str | UUID) -> None:
    send_transfer(Payout, UUID(str(payout_id)))


@periodic_task(timedelta(minutes=1))
def send_due_refunds() -> None:
    process_each(list_due_transfer_ids(Refund), send_refund.run)


@periodic_task(timedelta(minutes=1))
def send_due_payouts() -> None:
    process_each(list_due_transfer_ids(Payout), send_payout.run)


@periodic_task(timedelta(minutes=1))
def register_new_sellers() -> None:
    process_each(list_unregistered_seller_ids(), register_seller)
