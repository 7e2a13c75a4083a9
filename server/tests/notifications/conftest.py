import pytest

from dev.factories import MemberFactory
from raftan.database import session
from raftan.i18n import LocalizedText
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.notifications.outbox import NotificationType, notify_member


@pytest.fixture
def member():
    return MemberFactory()


@pytest.fixture
def add_notification():
    """Return a function that notifies a member and commits, or with `commit=False` does not."""

    def notify_about_order(
        member,
        topic=NotificationTopic.ORDERS,
        target=NotificationTarget.ORDER,
        label="1",
        commit=True,
    ):
        notification_type = NotificationType(
            topic,
            target,
            title=LocalizedText(tr="Sipariş {label}", en="Order {label}"),
            body=LocalizedText(tr="{total_kurus} ödendi.", en="{total_kurus} was paid."),
        )
        notify_member(member, notification_type, label=label, total_kurus=416_500)
        if commit:
            session.commit()

    return notify_about_order
