"""Sends notifications by push and by e-mail.

A worker claims a row by committing the time of its next attempt, and only then sends. A second
worker therefore skips the row, no lock is held during the call, and a failure or crash is retried.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from flask_mail import Message
from sqlalchemy import ColumnElement, case, select, update
from sqlalchemy.orm import InstrumentedAttribute

from raftan.app_context import get_gateways, get_settings
from raftan.clock import get_current_time
from raftan.database import session
from raftan.extensions import mail
from raftan.i18n import LocalizedText
from raftan.models.members import Member
from raftan.models.notifications import Notification
from raftan.notifications.preferences import is_email_enabled

FIRST_RETRY_DELAY = timedelta(minutes=1)

DIGEST_SUBJECT = LocalizedText(
    tr="{count} okunmamış bildiriminiz var", en="You have {count} unread notifications"
)
EMAIL_FOOTER = LocalizedText(
    tr="Ayrıntılar için Raftan uygulamasını açın. Bu e-postaları Profil'deki bildirim "
    "ayarlarından kapatabilirsiniz.",
    en="Open the Raftan app for details. You can turn these e-mails off in the notification "
    "settings of your profile.",
)


@dataclass(frozen=True)
class Channel:
    """The columns that hold the delivery state of one channel."""

    due_at: InstrumentedAttribute[datetime | None]
    attempt_count: InstrumentedAttribute[int]


PUSH = Channel(Notification.push_due_at, Notification.push_attempt_count)
EMAIL = Channel(Notification.email_due_at, Notification.email_attempt_count)


def send_push(notification_id: UUID) -> None:
    """Push the notification if it is due and unread. The caller commits."""
    for notification in claim_due_notifications(PUSH, Notification.id == notification_id):
        if notification.read_at is None:
            get_gateways().push.send_notification(
                notification.member_id,
                notification.title,
                notification.body,
                {"notification_id": str(notification.id)},
            )
        notification.push_due_at = None


def send_email(member_id: UUID) -> None:
    """Mail the member's due and unread notifications in one message. The caller commits."""
    member = session.get_one(Member, member_id)
    claimed = claim_due_notifications(EMAIL, Notification.member_id == member_id)
    unread = [
        notification
        for notification in claimed
        if notification.read_at is None and is_email_enabled(member, notification)
    ]
    if unread:
        mail.send(create_email(member, unread))
    for notification in claimed:
        notification.email_due_at = None


def claim_due_notifications(channel: Channel, condition: ColumnElement[bool]) -> list[Notification]:
    """Count an attempt for each due row, commit its next attempt, and return the rows in order."""
    now = get_current_time()
    due_ids = (
        select(Notification.id)
        .where(condition, channel.due_at <= now)
        .with_for_update(key_share=True, skip_locked=True)
    )
    # The last attempt has no entry, which leaves `due_at` NULL.
    retry_times = {
        attempt_count: now + FIRST_RETRY_DELAY * 2**attempt_count
        for attempt_count in range(get_settings().notification_max_attempts - 1)
    }
    notifications = session.scalars(
        update(Notification)
        .where(Notification.id.in_(due_ids))
        .values(
            {
                channel.due_at: case(retry_times, value=channel.attempt_count),
                channel.attempt_count: channel.attempt_count + 1,
            }
        )
        .returning(Notification)
        .execution_options(populate_existing=True)
    ).all()
    session.commit()
    return sorted(notifications, key=lambda notification: notification.created_at)


def create_email(member: Member, notifications: Sequence[Notification]) -> Message:
    subject = (
        # A header must be one line, and a title can contain a member's text.
        " ".join(notifications[0].title.split())
        if len(notifications) == 1
        else DIGEST_SUBJECT.format(member.language, count=len(notifications))
    )
    paragraphs = [f"{notification.title}\n{notification.body}" for notification in notifications]
    body = "\n\n".join([*paragraphs, EMAIL_FOOTER.format(member.language)])
    return Message(f"Raftan: {subject}", [str(member.email)], body)
