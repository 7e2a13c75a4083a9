"""Puts a failed refund or payout back on schedule."""

from uuid import UUID

from raftan.errors import ALREADY_DECIDED, NOT_FOUND, ApiError
from raftan.models.transfers import Payout, Refund, TransferStatus
from raftan.payments.announcements import publish_transfer_change
from raftan.payments.sending import lock_transfer
from raftan.payments.tasks import send_payout, send_refund
from raftan.task_queue import enqueue_after_commit


def retry_transfer(transfer_id: UUID) -> Refund | Payout:
    """Give the failed refund or payout `transfer_id` a new series of attempts. The caller commits.

    Raises ALREADY_DECIDED if its status is not `failed`.
    """
    transfer = lock_transfer(Refund, Refund.id == transfer_id) or lock_transfer(
        Payout, Payout.id == transfer_id
    )
    if transfer is None:
        raise ApiError(NOT_FOUND)
    if transfer.status is not TransferStatus.FAILED:
        raise ApiError(ALREADY_DECIDED)
    transfer.status = TransferStatus.SCHEDULED
    transfer.attempt_count = 0
    transfer.failure_reason = None
    publish_transfer_change(transfer)
    task = send_refund if isinstance(transfer, Refund) else send_payout
    enqueue_after_commit(task, str(transfer_id))
    return transfer
