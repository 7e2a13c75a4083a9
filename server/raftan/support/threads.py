"""Finds threads, and changes their status and read state."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from raftan.clock import get_current_time
from raftan.database import get_one_or_404, session, with_row_lock
from raftan.models.members import Member, MemberRole
from raftan.models.notifications import Notification
from raftan.models.support import SupportMessage, SupportThread, ThreadStatus
from raftan.notifications.inbox import mark_matching_read
from raftan.pagination import Page, paginate
from raftan.realtime import STAFF_ROOM, get_member_room, publish_change


def is_staff(member: Member) -> bool:
    return member.role is MemberRole.STAFF


def select_threads(viewer: Member) -> Select[SupportThread]:
    """Select the threads that `viewer` may see, with the rows that their schema reads."""
    statement = select(SupportThread).options(
        joinedload(SupportThread.member).joinedload(Member.pharmacy),
        joinedload(SupportThread.order),
    )
    return statement if is_staff(viewer) else statement.where(SupportThread.member_id == viewer.id)


def list_threads(member: Member, cursor: str | None, limit: int) -> Page[SupportThread]:
    sort_key = (SupportThread.updated_at, SupportThread.id)
    return paginate(select_threads(member), sort_key, cursor, limit, descending=True)


def get_thread(viewer: Member, thread_id: UUID) -> SupportThread:
    return get_one_or_404(select_threads(viewer).where(SupportThread.id == thread_id))


def lock_thread(viewer: Member, thread_id: UUID) -> SupportThread:
    return get_one_or_404(
        with_row_lock(select_threads(viewer).where(SupportThread.id == thread_id))
    )


def count_unread_messages(member: Member) -> int:
    total = func.coalesce(func.sum(SupportThread.member_unread_count), 0)
    return session.scalars(select(total).where(SupportThread.member_id == member.id)).one()


def change_thread_status(viewer: Member, thread_id: UUID, status: ThreadStatus) -> SupportThread:
    thread = lock_thread(viewer, thread_id)
    if thread.status is not status:
        now = get_current_time()
        is_waiting = status is ThreadStatus.OPEN and not thread.is_last_message_from_staff
        thread.status = status
        thread.waiting_since_at = now if is_waiting else None
        thread.updated_at = now
        publish_thread_change(thread)
    session.commit()
    return thread


def mark_thread_read(viewer: Member, thread_id: UUID, last_message_id: UUID) -> None:
    """Mark the messages up to `last_message_id` as read. Staff share one read state."""
    thread = lock_thread(viewer, thread_id)
    last_message = get_one_or_404(
        select(SupportMessage).filter_by(id=last_message_id, thread_id=thread.id)
    )
    later_count = session.scalars(
        select(func.count()).where(
            SupportMessage.thread_id == thread.id,
            SupportMessage.sequence_number > last_message.sequence_number,
            SupportMessage.is_from_staff != is_staff(viewer),
        )
    ).one()

    if is_staff(viewer):
        thread.staff_unread_count = min(thread.staff_unread_count, later_count)
        is_reader = Notification.member_id != thread.member_id
        publish_change(STAFF_ROOM, "threads", thread.id)
    else:
        thread.member_unread_count = min(thread.member_unread_count, later_count)
        is_reader = Notification.member_id == thread.member_id
        publish_change(get_member_room(thread.member_id), "threads", thread.id)
    if later_count == 0:
        mark_matching_read(Notification.target_id == thread.id, is_reader)
    session.commit()


def publish_thread_change(thread: SupportThread) -> None:
    publish_change(get_member_room(thread.member_id), "threads", thread.id)
    publish_change(STAFF_ROOM, "threads", thread.id)
    # The console counts the waiting threads.
    publish_change(STAFF_ROOM, "staff")
