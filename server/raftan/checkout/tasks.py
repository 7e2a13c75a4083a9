from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from raftan.checkout.cancellation import cancel_unless_paid
from raftan.checkout.payment_results import UNRESOLVED_STATUSES, sync_attempt
from raftan.checkout.status import IS_OPEN
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.checkout import Checkout, PaymentAttempt
from raftan.task_queue import periodic_task, process_each


@periodic_task(timedelta(minutes=1))
def expire_reservations() -> None:
    statement = select(Checkout.id).where(IS_OPEN, Checkout.expires_at <= get_current_time())
    process_each(session.scalars(statement), cancel_unless_paid)


@periodic_task(timedelta(minutes=10))
def sync_unresolved_attempts() -> None:
    """Find charges whose callback was lost, including late and second ones, which are refunded."""
    statement = (
        select(PaymentAttempt.id)
        .where(PaymentAttempt.status.in_(UNRESOLVED_STATUSES))
        .order_by(PaymentAttempt.created_at)
    )
    process_each(session.scalars(statement), sync_attempt_by_id)


def sync_attempt_by_id(attempt_id: UUID) -> None:
    sync_attempt(session.get_one(PaymentAttempt, attempt_id))
