"""Periodic order jobs. Each rechecks its deadline under the order's row lock."""

from collections.abc import Callable
from datetime import datetime, timedelta
from functools import wraps
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Mapped

from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.disputes import Dispute, DisputeReason
from raftan.models.orders import Order, OrderActor, OrderStatus
from raftan.models.shipments import Shipment
from raftan.orders.announcements import notify_party
from raftan.orders.cancellation import cancel_unshipped_order
from raftan.orders.disputes import open_dispute
from raftan.orders.notification_types import CONFIRMATION_REMINDER
from raftan.orders.tracking import poll_shipment
from raftan.orders.transitions import lock_orders, transition_order
from raftan.task_queue import periodic_task, process_each


@periodic_task(timedelta(minutes=10))
def poll_shipments() -> None:
    process_each(session.scalars(select(Shipment.id).where(Shipment.is_polled)), poll_shipment)


@periodic_task(timedelta(minutes=5))
def confirm_delivered_orders() -> None:
    process_due_orders(Order.auto_confirm_at, confirm_automatically)
    process_due_orders(Order.confirm_reminder_at, send_confirmation_reminder)


@periodic_task(timedelta(minutes=15))
def resolve_stalled_orders() -> None:
    process_due_orders(Order.auto_cancel_at, cancel_automatically)
    process_due_orders(Order.auto_dispute_at, dispute_automatically)


def process_due_orders(
    deadline: Mapped[datetime | None], process_order: Callable[[Order], None]
) -> None:
    """Call `process_order` with each locked order whose `deadline` has passed."""
    is_due = deadline <= get_current_time()

    @wraps(process_order)
    def lock_and_process(order_id: UUID) -> None:
        # Matches nothing if another worker or a member cleared the deadline first.
        for order in lock_orders(Order.id == order_id, is_due):
            process_order(order)

    process_each(session.scalars(select(Order.id).where(is_due)), lock_and_process)


def confirm_automatically(order: Order) -> None:
    transition_order(order, OrderStatus.CONFIRMED, OrderActor.SYSTEM)


def send_confirmation_reminder(order: Order) -> None:
    order.confirm_reminder_at = None
    notify_party(order.buyer, CONFIRMATION_REMINDER, order, order.auto_confirm_at)


def cancel_automatically(order: Order) -> None:
    cancel_unshipped_order(order, OrderActor.SYSTEM)


def dispute_automatically(order: Order) -> None:
    open_dispute(order, Dispute(reason=DisputeReason.UNDELIVERED), OrderActor.SYSTEM)
