"""Shortens the waits that would make a run last until the next business day."""

from datetime import timedelta

from sqlalchemy import func, select, update

from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.notifications import Notification
from raftan.models.shipments import Shipment, ShipmentStatus
from raftan.models.transfers import Payout, Refund, TransferStatus

# Longer than any live process holds a lease, since the fake gateways answer at once.
MAX_WAIT = timedelta(seconds=20)

# (the time at which the work is due, the condition under which it is unfinished)
DEADLINES = [
    (Payout.next_attempt_at, Payout.status == TransferStatus.SCHEDULED),
    (Refund.next_attempt_at, Refund.status == TransferStatus.SCHEDULED),
    (Notification.push_due_at, Notification.push_due_at.is_not(None)),
    (Notification.email_due_at, Notification.email_due_at.is_not(None)),
    (Shipment.lease_expires_at, Shipment.lease_expires_at > func.now()),
    (
        Shipment.request_expires_at,
        (Shipment.request_expires_at > func.now()) & (Shipment.status == ShipmentStatus.REQUESTED),
    ),
]


def shorten_deadlines() -> None:
    """Move each of DEADLINES to at most MAX_WAIT from now."""
    latest_time = get_current_time() + MAX_WAIT
    for deadline, is_unfinished in DEADLINES:
        model = deadline.class_
        row_ids = (
            select(model.id)
            .where(is_unfinished, deadline > latest_time)
            .with_for_update(key_share=True, skip_locked=True)
        )
        session.execute(update(model).where(model.id.in_(row_ids)).values({deadline: latest_time}))
        session.commit()


def count_unfinished_jobs() -> int:
    job_count = sum(
        session.scalars(select(func.count()).where(is_unfinished)).one()
        for _, is_unfinished in DEADLINES
    )
    session.commit()
    return job_count
