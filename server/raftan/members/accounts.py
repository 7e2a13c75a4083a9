"""A member's own account row: its lock, its preferences and its live updates."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from raftan.database import session, with_row_lock
from raftan.errors import UNAUTHENTICATED, ApiError
from raftan.models.members import Member
from raftan.realtime import STAFF_ROOM, get_member_room, publish_change


def lock_account(member: Member) -> None:
    """Wait for a concurrent decision or deletion, then reload `member` and its pharmacy."""
    statement = select(Member).filter_by(id=member.id, deleted_at=None)
    if session.scalar(with_row_lock(statement)) is None:
        raise ApiError(UNAUTHENTICATED)
    # A separate statement, because the one that waited for the lock has an older snapshot.
    session.get(Member, member.id, options=[joinedload(Member.pharmacy)], populate_existing=True)


def publish_account_change(member: Member) -> None:
    """Refresh the member's other devices and every open staff console after commit."""
    publish_change(get_member_room(member.id), "me")
    publish_change(STAFF_ROOM, "staff", member.id)


def update_preferences(member: Member, preferences: dict[str, Any]) -> Member:
    for name, value in preferences.items():
        setattr(member, name, value)
    publish_change(get_member_room(member.id), "me")
    session.commit()
    return member
