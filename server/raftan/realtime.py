"""Socket.IO events that tell an open app which data to fetch again. Events carry only ids."""

from uuid import UUID

from raftan.database import call_after_commit
from raftan.extensions import socketio

STAFF_ROOM = "staff"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def publish_change(room: str, resource: str, resource_id: UUID | None = None) -> None:
    """Emit `changed` to `room` after commit. `resource` is the root of the app's query key."""
    payload = {"resource": resource, "id": resource_id and str(resource_id)}
    call_after_commit(lambda: socketio.emit("changed", payload, to=room))


def disconnect_socket(socket_id: str | None) -> None:
    """Close the socket after commit, whichever API process holds it."""
    if socket_id is not None:
        call_after_commit(lambda: socketio.server.disconnect(socket_id, namespace="/"))
