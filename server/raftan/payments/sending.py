"""Sends a refund or payout at most once, through a provider that is not idempotent.

An attempt has three steps, and holds the row lock only in the first and the last:

1. Claim: move `next_attempt_at` into the future and commit. Until then no other worker starts an
   attempt, so the retry delay is also the lease.
2. Query the provider by our id, and submit the transfer only if the provider does not have it.
3. Record the outcome.

After a timeout, or a worker that died between the steps, the next attempt's query finds the
transfer and records it.
"""

import logging
from collections.abc import Sequence
from datetime import timedelta
from typing import cast
from uuid import UUID

from sqlalchemy import ColumnElement, select

from raftan.app_context import get_gateways, get_settings
from raftan.clock import get_current_time
from raftan.database import session, with_row_lock
from raftan.gateways.errors import (
    MAX_REQUEST_DURATION,
    GatewayError,
    GatewayRejectedError,
    GatewayUnavailableError,
)
from raftan.gateways.payment import ProviderStatus, Transfer
from raftan.models.transfers import Payout, Refund, TransferStatus
from raftan.payments.announcements import announce_outcome
from raftan.payments.holds import build_hold_reason
from raftan.payments.sellers import describe_seller

logger = logging.getLogger(__name__)

TransferType = type[Refund] | type[Payout]


def build_due_conditions(model: TransferType) -> list[ColumnElement[bool]]:
    conditions = [
        model.status == TransferStatus.SCHEDULED,
        model.next_attempt_at <= get_current_time(),
    ]
    if model is Payout:
        conditions.append(build_hold_reason(Payout.pharmacy_id).is_(None))
    return conditions


def list_due_transfer_ids(model: TransferType) -> Sequence[UUID]:
    statement = select(model.id).where(*build_due_conditions(model))
    return session.scalars(statement.order_by(model.next_attempt_at)).all()


def lock_transfer(model: TransferType, *conditions: ColumnElement[bool]) -> Refund | Payout | None:
    statement = with_row_lock(select(model).where(*conditions))
    return cast(Refund | Payout | None, session.scalar(statement))


def send_transfer(model: TransferType, transfer_id: UUID) -> None:
    """Make one attempt, if the transfer is due. Commits."""
    transfer = claim_transfer(model, transfer_id)
    if transfer is None:
        return
    attempt_number = transfer.attempt_count
    try:
        outcome = query_or_submit(transfer)
    except GatewayError as error:
        logger.warning("transfer_id=%s attempt %d failed: %r", transfer_id, attempt_number, error)
        outcome = Transfer(ProviderStatus.PENDING, transfer.amount_kurus, str(error))
    record_outcome(model, transfer_id, attempt_number, outcome)


def claim_transfer(model: TransferType, transfer_id: UUID) -> Refund | Payout | None:
    transfer = lock_transfer(model, model.id == transfer_id, *build_due_conditions(model))
    if transfer is not None:
        settings = get_settings()
        exponent = min(transfer.attempt_count, settings.transfer_max_attempts)
        retry_delay = timedelta(minutes=settings.transfer_retry_minutes) * 2**exponent
        transfer.attempt_count += 1
        transfer.next_attempt_at = get_current_time() + retry_delay
    session.commit()
    return transfer


def query_or_submit(transfer: Refund | Payout) -> Transfer:
    if transfer.amount_kurus == 0:
        return Transfer(ProviderStatus.SUCCEEDED, 0)
    known_transfer = get_gateways().payment.get_transfer(transfer.id)
    # A failure that the first attempt finds is the one that staff chose to retry.
    if known_transfer is not None and not (
        known_transfer.status is ProviderStatus.FAILED and transfer.attempt_count == 1
    ):
        return known_transfer
    try:
        return submit_transfer(transfer)
    except GatewayRejectedError as error:
        return Transfer(ProviderStatus.FAILED, transfer.amount_kurus, str(error))


def submit_transfer(transfer: Refund | Payout) -> Transfer:
    provider = get_gateways().payment
    if isinstance(transfer, Refund):
        check_lease(transfer)
        return provider.create_refund(
            transfer.id, transfer.payment_ref, transfer.order_id, transfer.amount_kurus
        )
    session.refresh(transfer.pharmacy)
    seller = describe_seller(transfer.pharmacy)
    # Updates the provider's copy of the IBAN, which may have changed since the registration.
    provider.register_seller(seller)
    check_lease(transfer)
    return provider.create_payout(transfer.id, seller, transfer.amount_kurus)


def check_lease(transfer: Refund | Payout) -> None:
    """Stop a slow worker from submitting a request that could outlast its lease."""
    if get_current_time() + MAX_REQUEST_DURATION > transfer.next_attempt_at:
        raise GatewayUnavailableError(f"the lease ends at {transfer.next_attempt_at.isoformat()}")


def record_outcome(
    model: TransferType, transfer_id: UUID, attempt_number: int, outcome: Transfer
) -> None:
    conditions = [model.id == transfer_id, model.status != TransferStatus.SENT]
    if outcome.status is not ProviderStatus.SUCCEEDED:
        # A later attempt knows more than this one.
        conditions.append(model.attempt_count == attempt_number)
    transfer = lock_transfer(model, *conditions)
    if transfer is not None:
        transfer.failure_reason = outcome.failure_reason
        if outcome.status is ProviderStatus.SUCCEEDED:
            transfer.status = TransferStatus.SENT
            transfer.sent_at = get_current_time()
            announce_outcome(transfer)
        elif outcome.status is ProviderStatus.FAILED:
            transfer.status = TransferStatus.FAILED
            transfer.next_attempt_at = get_current_time()
            announce_outcome(transfer)
        elif attempt_number >= get_settings().transfer_max_attempts:
            # The outcome is unknown, so even a retry by staff waits for the request to end.
            transfer.status = TransferStatus.FAILED
            transfer.next_attempt_at = get_current_time() + MAX_REQUEST_DURATION
            announce_outcome(transfer)
    session.commit()
