from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.app_context import get_settings
from raftan.auth.access import (
    get_current_member,
    get_member_key,
    require_member,
    require_signed_in,
    require_staff,
)
from raftan.extensions import limiter
from raftan.models.support import SupportMessage, SupportThread, ThreadStatus
from raftan.notifications.schemas import UnreadCountSchema
from raftan.pagination import Page, PageQuerySchema
from raftan.support import messages, schemas, staff_inbox, threads

blueprint = Blueprint("support", __name__)


def is_staff_request() -> bool:
    return threads.is_staff(get_current_member())


@blueprint.get("/threads")
@require_member
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ThreadPageSchema)
def list_threads(cursor: str | None, limit: int) -> Page[SupportThread]:
    """List the member's threads, latest change first."""
    return threads.list_threads(get_current_member(), cursor, limit)


@blueprint.post("/threads")
@require_member
@blueprint.arguments(schemas.NewThreadSchema, as_kwargs=True)
@blueprint.response(201, schemas.ThreadSchema)
@limiter.limit(lambda: get_settings().support_thread_rate_limit, key_func=get_member_key)
def create_thread(body: str, order_id: UUID | None, idempotency_key: str) -> SupportThread:
    """Start a thread with its first message, optionally about one of the member's orders."""
    return messages.create_thread(get_current_member(), body, order_id, idempotency_key)


@blueprint.get("/threads/unread-count")
@require_member
@blueprint.response(200, UnreadCountSchema)
def count_unread_messages() -> dict[str, int]:
    """Count the unread replies in all of the member's threads."""
    return {"unread_count": threads.count_unread_messages(get_current_member())}


@blueprint.get("/threads/<uuid:thread_id>")
@require_signed_in
@blueprint.response(200, schemas.ThreadSchema)
def get_thread(thread_id: UUID) -> SupportThread:
    """Return a thread to its member or to staff."""
    return threads.get_thread(get_current_member(), thread_id)


@blueprint.patch("/threads/<uuid:thread_id>")
@require_signed_in
@blueprint.arguments(schemas.ThreadStatusChangeSchema, as_kwargs=True)
@blueprint.response(200, schemas.ThreadSchema)
def change_thread_status(thread_id: UUID, status: ThreadStatus) -> SupportThread:
    """Close or reopen a thread."""
    return threads.change_thread_status(get_current_member(), thread_id, status)


@blueprint.post("/threads/<uuid:thread_id>/read")
@require_signed_in
@blueprint.arguments(schemas.ThreadReadSchema, as_kwargs=True)
@blueprint.response(204)
def mark_thread_read(thread_id: UUID, last_message_id: UUID) -> None:
    """Mark the messages up to the given one as read, with their notifications."""
    threads.mark_thread_read(get_current_member(), thread_id, last_message_id)


@blueprint.get("/threads/<uuid:thread_id>/messages")
@require_signed_in
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.SupportMessagePageSchema)
def list_messages(thread_id: UUID, cursor: str | None, limit: int) -> Page[SupportMessage]:
    """List a thread's messages, newest first."""
    return messages.list_messages(get_current_member(), thread_id, cursor, limit)


@blueprint.post("/threads/<uuid:thread_id>/messages")
@require_signed_in
@blueprint.arguments(schemas.NewMessageSchema, as_kwargs=True)
@blueprint.response(201, schemas.SupportMessageSchema)
@limiter.limit(
    lambda: get_settings().support_message_rate_limit,
    key_func=get_member_key,
    exempt_when=is_staff_request,
)
def send_message(thread_id: UUID, body: str, idempotency_key: str) -> SupportMessage:
    """Add a message. A closed thread reopens."""
    return messages.send_message(get_current_member(), thread_id, body, idempotency_key)


@blueprint.get("/staff/threads")
@require_staff
@blueprint.arguments(schemas.InboxQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ThreadPageSchema)
def list_inbox_threads(**query: Any) -> Page[SupportThread]:
    """List one queue of the support inbox. `q` matches pharmacy, e-mail, subject or order."""
    return staff_inbox.list_inbox_threads(get_current_member(), **query)
