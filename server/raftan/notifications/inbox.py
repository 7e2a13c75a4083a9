"""A member's notifications and their read state."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from raftan.clock import get_current_time
from raftan.database import get_one_or_404, session
from raftan.models.members import Member
from raftan.models.notifications import Notification
from raftan.pagination import Page, paginate
from raftan.realtime import get_member_room, publish_change


def list_notifications(member: Member, cursor: str | None, limit: int) -> Page[Notification]:
    return paginate(
        select(Notification).filter_by(member_id=member.id),
        [Notification.created_at, Notification.id],
        cursor,
        limit,
        descending=True,
    )


def get_notification(member: Member, notification_id: UUID) -> Notification:
    return get_one_or_404(select(Notification).filter_by(id=notification_id, member_id=member.id))


def count_unread_notifications(member: Member) -> int:
    statement = select(func.count()).where(
        Notification.member_id == member.id, Notification.read_at.is_(None)
    )
    return session.scalars(statement).one()


def mark_notification_read(member: Member, notification_id: UUID) -> None:
    mark_matching_read(Notification.id == get_notification(member, notification_id).id)
    session.commit()


def mark_all_notifications_read(member: Member) -> None:
    mark_matching_read(Notification.member_id == member.id)
    session.commit()


def mark_matching_read(*conditions: ColumnElement[bool]) -> None:
    """Mark the unread notifications that match `conditions`. The caller commits."""
    member_ids = session.scalars(
        update(Notification)
        .where(*conditions, Notification.read_at.is_(None))
        .values(read_at=get_current_time())
        .returning(Notification.member_id)
    )
    for member_id in set(member_ids):
        publish_change(get_member_room(member_id), "notifications")
