"""Creates notifications inside the transaction of the change that they report."""

from dataclasses import dataclass
from datetime import date, timedelta
from functools import cached_property
from string import Formatter
from uuid import UUID, uuid4

from babel.dates import format_date

from raftan.app_context import get_settings
from raftan.clock import get_current_time
from raftan.database import session
from raftan.i18n import Language, LocalizedText
from raftan.models.members import Member
from raftan.models.notifications import Notification, NotificationTarget, NotificationTopic
from raftan.money import format_kurus
from raftan.notifications.preferences import is_email_enabled, is_push_enabled
from raftan.notifications.tasks import push_notification
from raftan.realtime import get_member_room, publish_change
from raftan.task_queue import enqueue_after_commit


@dataclass(frozen=True)
class NotificationType:
    topic: NotificationTopic
    target: NotificationTarget
    title: LocalizedText
    body: LocalizedText

    @cached_property
    def parameter_names(self) -> set[str]:
        templates = (self.title.tr, self.title.en, self.body.tr, self.body.en)
        return {name for text in templates for _, name, _, _ in Formatter().parse(text) if name}


def notify_member(
    member: Member,
    notification_type: NotificationType,
    target_id: UUID | None = None,
    **parameters: object,
) -> None:
    """Add a notification in the member's language. The caller commits.

    Dates, and `parameters` whose name ends in `_kurus`, are formatted for that language.
    """
    if member.deleted_at is not None:
        return
    language = member.language
    values = {
        name: format_parameter(name, value, language)
        for name, value in parameters.items()
        if name in notification_type.parameter_names
    }
    notification = Notification(
        id=uuid4(),
        member_id=member.id,
        topic=notification_type.topic,
        title=notification_type.title.format(language, **values),
        body=notification_type.body.format(language, **values),
        target=notification_type.target,
        target_id=target_id,
    )
    session.add(notification)
    publish_change(get_member_room(member.id), "notifications")

    now = get_current_time()
    if is_push_enabled(member, notification.topic):
        notification.push_due_at = now
        enqueue_after_commit(push_notification, str(notification.id))
    if is_email_enabled(member, notification):
        delay = timedelta(minutes=get_settings().unread_notification_email_minutes)
        notification.email_due_at = now + delay


def format_parameter(name: str, value: object, language: Language) -> object:
    if isinstance(value, int) and name.endswith("_kurus"):
        return format_kurus(value, language)
    if isinstance(value, date):
        return format_date(value, "d MMMM", locale=language.value)
    return value
