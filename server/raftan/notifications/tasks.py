from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.notifications import Notification
from raftan.notifications.delivery import send_email, send_push
from raftan.task_queue import periodic_task, process_each


@shared_task
def push_notification(notification_id: str) -> None:
    process_each([UUID(notification_id)], send_push)


@periodic_task(timedelta(seconds=30))
def push_due_notifications() -> None:
    """Retry failed pushes, and send those whose task never reached the queue."""
    statement = (
        select(Notification.id)
        .where(Notification.push_due_at <= get_current_time())
        .order_by(Notification.push_due_at)
    )
    process_each(session.scalars(statement), send_push)


@periodic_task(timedelta(minutes=1))
def email_unread_notifications() -> None:
    statement = select(Notification.member_id).where(
        Notification.email_due_at <= get_current_time()
    )
    process_each(session.scalars(statement.distinct()), send_email)
