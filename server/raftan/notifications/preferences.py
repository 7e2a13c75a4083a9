"""Which channels a member's preferences allow. The inbox receives every notification."""

from raftan.models.members import Member
from raftan.models.notifications import NotificationTopic

EMAILED_TOPICS = (NotificationTopic.ACCOUNT, NotificationTopic.ORDERS, NotificationTopic.SUPPORT)


def is_push_enabled(member: Member, topic: NotificationTopic) -> bool:
    return {
        NotificationTopic.ACCOUNT: True,
        NotificationTopic.ORDERS: member.notify_orders,
        NotificationTopic.LISTINGS: member.notify_listings,
        NotificationTopic.SUPPORT: member.notify_support,
    }[topic]


def is_email_enabled(member: Member, topic: NotificationTopic) -> bool:
    return (
        member.email is not None
        and member.notify_by_email
        and topic in EMAILED_TOPICS
        and is_push_enabled(member, topic)
    )
