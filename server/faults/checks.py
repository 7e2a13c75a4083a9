"""Each check yields a description of every violation that it finds."""

from collections import Counter, defaultdict
from collections.abc import Iterator
from itertools import pairwise
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from dev.fake_store import FakeStore
from dev.mail_sink import read_messages
from raftan.app_context import get_settings
from raftan.database import session
from raftan.models.notifications import Notification, NotificationTarget
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderStatus
from raftan.models.transfers import Payout, Refund, TransferStatus
from raftan.orders.transitions import TRANSITIONS
from raftan.payments.reconciliation import list_violations


def check_orders(expected_statuses: dict[UUID, OrderStatus]) -> Iterator[str]:
    """Every order belongs to a trade, and reached its status through allowed transitions."""
    orders = session.scalars(select(Order).options(selectinload(Order.events))).all()
    for order_id in expected_statuses.keys() - {order.id for order in orders}:
        yield f"order {order_id} does not exist"
    for order in orders:
        expected_status = expected_statuses.get(order.id)
        if not order.status == order.events[-1].status == expected_status:
            yield f"order {order.id} has status={order.status}, expected {expected_status}"
        for previous, event in pairwise(order.events):
            if event.actor not in TRANSITIONS.get((previous.status, event.status), ()):
                yield f"order {order.id} went from {previous.status} to {event.status}"


def check_money() -> Iterator[str]:
    """Reconciliation is clean, and every refund and payout was sent."""
    yield from map(str, list_violations())
    for model in (Refund, Payout):
        for transfer in session.scalars(select(model).where(model.status != TransferStatus.SENT)):
            yield f"{model.__name__} {transfer.id} has status={transfer.status}"


def check_stock(initial_stock: int) -> Iterator[str]:
    """Reconciliation compares only `qty_sold`, because it does not know an offer's first stock."""
    for offer in session.scalars(select(Offer)):
        if offer.qty_available + offer.qty_sold != initial_stock:
            yield f"offer {offer.id} has {offer.qty_available=}, {offer.qty_sold=}"


def check_labels(store: FakeStore) -> Iterator[str]:
    for shipment in store.list_documents("shipments"):
        if shipment["label_count"] != 1:
            yield f"the carrier issued {shipment['label_count']} labels for one shipment"


def check_order_notifications() -> Iterator[str]:
    """Each status change notified a party. `check_mail` sees only the rows that exist."""
    counts = Counter(
        session.scalars(select(Notification.target_id).filter_by(target=NotificationTarget.ORDER))
    )
    orders = select(Order).options(selectinload(Order.events), joinedload(Order.refund))
    for order in session.scalars(orders):
        # Creating an order notifies nobody, and sending its refund notifies the buyer.
        expected_count = len(order.events) - 1 + (order.refund is not None)
        actual_count = counts[order.id]
        if actual_count != expected_count:
            yield f"order {order.id} has {actual_count} notifications, expected {expected_count}"


def check_pushes() -> Iterator[str]:
    """A push that failed at every attempt is no longer due, like one that was sent."""
    is_exhausted = Notification.push_attempt_count >= get_settings().notification_max_attempts
    for notification_id in session.scalars(select(Notification.id).where(is_exhausted)):
        yield f"notification {notification_id} used all of its push attempts"


def check_mail(mail_directory: Path) -> Iterator[str]:
    """No member reads the inbox, so the SMTP server must have the text of every notification."""
    mail_by_recipient: dict[str, str] = defaultdict(str)
    for message in read_messages(mail_directory):
        mail_by_recipient[message["To"]] += message.get_content().replace("\r\n", "\n")

    notifications = session.scalars(select(Notification).options(joinedload(Notification.member)))
    expected_counts = Counter(
        (notification.member.email, f"{notification.title}\n{notification.body}")
        for notification in notifications
    )
    for (recipient, text), expected_count in expected_counts.items():
        if mail_by_recipient[recipient].count(text) < expected_count:
            yield f"{recipient} did not receive {text!r}"
