"""Creates notifications inside the transaction of the change that they report."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from babel.dates import format_date

from raftan.database import session
from raftan.i18n import Language, LocalizedText
from raftan.models.members import Member
from raftan.models.notifications import Notification, NotificationTarget, NotificationTopic
from raftan.money import format_kurus
from raftan.realtime import get_member_room, publish_change


@dataclass(frozen=True)
class NotificationType:
    topic: NotificationTopic
    target: NotificationTarget
    title: LocalizedText
    body: LocalizedText


def notify_member(
    member: Member,
    notification_type: NotificationType,
    target_id: UUID | None = None,
    **parameters: object,
) -> None:
    """Add a notification in the member's language. The caller commits.

    Dates, and `parameters` whose name ends in `_kurus`, are formatted for that language.
    """
    language = member.language
    values = {name: format_parameter(name, value, language) for name, value in parameters.items()}
    notification = Notification(
        member_id=member.id,
        topic=notification_type.topic,
        title=notification_type.title.format(language, **values),
        body=notification_type.body.format(language, **values),
        target=notification_type.target,
        target_id=target_id,
    )
    session.add(notification)
    publish_change(get_member_room(member.id), "notifications")


def format_parameter(name: str, value: object, language: Language) -> object:
    if isinstance(value, int) and name.endswith("_kurus"):
        return format_kurus(value, language)
    if isinstance(value, date):
        return format_date(value, "d MMMM", locale=language.value)
    return value
