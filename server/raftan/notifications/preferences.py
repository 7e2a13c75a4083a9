"""Which channels a member's preferences allow. The inbox receives every notification."""

from raftan.models.members import Member
from raftan.models.notifications import Notification, NotificationTarget, NotificationTopic


def is_push_enabled(member: Member, topic: NotificationTopic) -> bool:
    return {
        NotificationTopic.ACCOUNT: True,
        NotificationTopic.ORDERS: member.notify_orders,
        NotificationTopic.LISTINGS: member.notify_listings,
        NotificationTopic.SUPPORT: member.notify_support,
    }[topic]


def is_email_enabled(member: Member, notification: Notification) -> bool:
    return (
        member.email is not None
        and member.notify_by_email
        # News of another pharmacy's offer concerns no money or deadline of the member.
        and notification.target not in (NotificationTarget.OFFER, NotificationTarget.STOCK_ALERTS)
        and is_push_enabled(member, notification.topic)
    )
