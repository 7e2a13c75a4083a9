from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_auth_session_id, get_current_member, require_signed_in
from raftan.models.notifications import DevicePlatform, Notification
from raftan.notifications import devices, inbox
from raftan.notifications.schemas import (
    DeviceRegistrationSchema,
    NotificationPageSchema,
    NotificationSchema,
    UnreadCountSchema,
)
from raftan.pagination import Page, PageQuerySchema

blueprint = Blueprint("notifications", __name__)


@blueprint.post("/devices")
@require_signed_in
@blueprint.arguments(DeviceRegistrationSchema, as_kwargs=True)
@blueprint.response(204)
def register_device(token: str, platform: DevicePlatform) -> None:
    """Register this installation for push until the session ends."""
    devices.register_device(get_current_member(), get_auth_session_id(), token, platform)


@blueprint.get("/notifications")
@require_signed_in
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, NotificationPageSchema)
def list_notifications(cursor: str | None, limit: int) -> Page[Notification]:
    """List the caller's notifications, newest first."""
    return inbox.list_notifications(get_current_member(), cursor, limit)


@blueprint.get("/notifications/unread-count")
@require_signed_in
@blueprint.response(200, UnreadCountSchema)
def count_unread_notifications() -> dict[str, int]:
    """Count the caller's unread notifications."""
    return {"unread_count": inbox.count_unread_notifications(get_current_member())}


@blueprint.post("/notifications/read")
@require_signed_in
@blueprint.response(204)
def mark_all_notifications_read() -> None:
    """Mark all of the caller's notifications as read."""
    inbox.mark_all_notifications_read(get_current_member())


@blueprint.get("/notifications/<uuid:notification_id>")
@require_signed_in
@blueprint.response(200, NotificationSchema)
def get_notification(notification_id: UUID) -> Notification:
    """Return the notification that a socket event named."""
    return inbox.get_notification(get_current_member(), notification_id)


@blueprint.post("/notifications/<uuid:notification_id>/read")
@require_signed_in
@blueprint.response(204)
def mark_notification_read(notification_id: UUID) -> None:
    """Mark one notification as read."""
    inbox.mark_notification_read(get_current_member(), notification_id)
