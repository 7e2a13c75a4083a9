"""Starts threads and adds messages. A repeated `idempotency_key` returns the first result."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from raftan.clock import get_current_time
from raftan.database import get_one_or_404, session, with_row_lock
from raftan.errors import NOT_FOUND, ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.models.members import Member, MemberRole
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.models.orders import Order
from raftan.models.support import SupportMessage, SupportThread, ThreadStatus
from raftan.notifications.outbox import NotificationType, notify_member
from raftan.orders.permissions import build_party_condition
from raftan.pagination import Page, paginate
from raftan.support.threads import get_thread, is_staff, lock_thread, publish_thread_change

MAX_EXCERPT_LENGTH = 140

IDEMPOTENCY_KEY_REUSED = ErrorType(
    409,
    "idempotency_key_reused",
    LocalizedText(
        tr="Bu mesaj daha önce farklı bir içerikle gönderildi.",
        en="This message was already sent with different content.",
    ),
)
STAFF_REPLIED = NotificationType(
    NotificationTopic.SUPPORT,
    NotificationTarget.THREAD,
    title=LocalizedText(tr="Destek ekibi yanıtladı", en="Support replied"),
    body=LocalizedText(tr="{excerpt}", en="{excerpt}"),
)
# A staff member's copy holds no member data, so deleting the member's account leaves none behind.
MEMBER_WROTE = NotificationType(
    NotificationTopic.SUPPORT,
    NotificationTarget.THREAD,
    title=LocalizedText(tr="Yeni destek mesajı", en="New support message"),
    body=LocalizedText(tr="Bir üye yanıt bekliyor.", en="A member is waiting for a reply."),
)


def list_messages(
    viewer: Member, thread_id: UUID, cursor: str | None, limit: int
) -> Page[SupportMessage]:
    statement = select(SupportMessage).filter_by(thread_id=get_thread(viewer, thread_id).id)
    return paginate(statement, [SupportMessage.sequence_number], cursor, limit, descending=True)


def create_thread(
    member: Member, body: str, order_id: UUID | None, idempotency_key: str
) -> SupportThread:
    message = find_sent_message(member, body, idempotency_key)
    if message is None:
        thread = SupportThread(
            member=member,
            order=get_own_order(member, order_id) if order_id else None,
            subject=create_excerpt(body),
            last_message_excerpt=create_excerpt(body),
        )
        session.add(thread)
        session.flush()
        message = add_message(thread, member, body, idempotency_key)
    session.commit()
    return get_thread(member, message.thread_id)


def send_message(
    sender: Member, thread_id: UUID, body: str, idempotency_key: str
) -> SupportMessage:
    message = find_sent_message(sender, body, idempotency_key)
    if message is None:
        message = add_message(lock_thread(sender, thread_id), sender, body, idempotency_key)
    elif message.thread_id != thread_id:
        raise ApiError(IDEMPOTENCY_KEY_REUSED)
    session.commit()
    return message


def find_sent_message(sender: Member, body: str, idempotency_key: str) -> SupportMessage | None:
    """Lock `sender`, so that a concurrent retry waits and then finds the first one's message."""
    session.execute(with_row_lock(select(Member).filter_by(id=sender.id)))
    message = session.scalar(
        select(SupportMessage).filter_by(sender_id=sender.id, idempotency_key=idempotency_key)
    )
    if message is not None and message.body != body:
        raise ApiError(IDEMPOTENCY_KEY_REUSED)
    return message


def get_own_order(member: Member, order_id: UUID) -> Order:
    if member.pharmacy is None:
        raise ApiError(NOT_FOUND)
    return get_one_or_404(
        select(Order).where(Order.id == order_id, build_party_condition(member.pharmacy))
    )


def add_message(
    thread: SupportThread, sender: Member, body: str, idempotency_key: str
) -> SupportMessage:
    """Append to the locked `thread`, reopen it and notify the other side. The caller commits."""
    message = SupportMessage(
        thread_id=thread.id,
        sender_id=sender.id,
        is_from_staff=is_staff(sender),
        body=body,
        idempotency_key=idempotency_key,
        created_at=get_current_time(),
    )
    session.add(message)
    thread.status = ThreadStatus.OPEN
    thread.updated_at = message.created_at
    thread.last_message_excerpt = create_excerpt(body)
    thread.is_last_message_from_staff = message.is_from_staff

    if message.is_from_staff:
        thread.agent = sender
        thread.waiting_since_at = None
        thread.member_unread_count += 1
        notify_member(thread.member, STAFF_REPLIED, thread.id, excerpt=thread.last_message_excerpt)
    else:
        thread.waiting_since_at = thread.waiting_since_at or message.created_at
        thread.staff_unread_count += 1
        for agent in list_responsible_agents(thread):
            notify_member(agent, MEMBER_WROTE, thread.id)
    publish_thread_change(thread)
    return message


def list_responsible_agents(thread: SupportThread) -> Sequence[Member]:
    """Return the thread's agent, or all staff if the thread has no agent who is still staff."""
    staff = session.scalars(select(Member).filter_by(role=MemberRole.STAFF, deleted_at=None)).all()
    return [agent for agent in staff if agent.id == thread.agent_id] or staff


def create_excerpt(body: str) -> str:
    line = " ".join(body.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
