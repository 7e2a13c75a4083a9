"""Schedules refunds to the buyer's card."""

from uuid import UUID, uuid4

from raftan.database import session
from raftan.models.transfers import Refund
from raftan.payments.tasks import send_refund
from raftan.task_queue import enqueue_after_commit


def schedule_refund(
    checkout_id: UUID, payment_ref: str, order_id: UUID | None, amount_kurus: int
) -> Refund:
    """Add a refund that a worker sends after commit. The caller commits.

    `order_id` is None when the whole payment is refunded.
    """
    refund = Refund(
        id=uuid4(),
        checkout_id=checkout_id,
        payment_ref=payment_ref,
        order_id=order_id,
        amount_kurus=amount_kurus,
    )
    session.add(refund)
    enqueue_after_commit(send_refund, str(refund.id))
    return refund
