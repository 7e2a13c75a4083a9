"""Socket.IO events that tell an open app which data to fetch again. Events carry only ids."""

from functools import partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from raftan.database import call_after_commit, session, session_factory
from raftan.extensions import socketio

STAFF_ROOM = "staff"


class Change(NamedTuple):
    room: str
    resource: str
    resource_id: UUID | None


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def publish_change(room: str, resource: str, resource_id: UUID | None = None) -> None:
    """Emit `changed` to `room` after commit. `resource` is the root of the app's query key."""
    changes = session.info.setdefault("pending_changes", [])
    if not changes:
        call_after_commit(partial(emit_changes, changes))
    changes.append(Change(room, resource, resource_id))


def emit_changes(changes: list[Change]) -> None:
    """Emit each distinct change once, with one Redis round trip for all of them."""
    with socketio.server.manager.batch_messages():
        for room, resource, resource_id in dict.fromkeys(changes):
            payload = {"resource": resource, "id": resource_id and str(resource_id)}
            socketio.emit("changed", payload, to=room)


@event.listens_for(session_factory, "after_transaction_end")
def discard_pending_changes(ended_session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        ended_session.info.pop("pending_changes", None)


def disconnect_socket(socket_id: str | None) -> None:
    """Close the socket after commit, whichever API process holds it."""
    if socket_id is not None:
        call_after_commit(lambda: socketio.server.disconnect(socket_id, namespace="/"))
