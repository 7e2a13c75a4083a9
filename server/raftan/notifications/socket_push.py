"""The PushSender that ships. It reaches an app only while the app holds a socket."""

from collections.abc import Mapping
from uuid import UUID

from raftan.extensions import socketio
from raftan.realtime import get_member_room


class SocketPushSender:
    def register_token(self, member_id: UUID, token: str, platform: str) -> None:
        """Do nothing: a socket joins its member's room when it authenticates."""

    def send_notification(
        self, member_id: UUID, title: str, body: str, data: Mapping[str, str]
    ) -> None:
        """Emit only `data`; the app fetches the text through the API."""
        socketio.emit("notification", dict(data), to=get_member_room(member_id))
