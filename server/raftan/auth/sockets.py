"""Authenticates Socket.IO connections. A session has at most one socket."""

from flask import request
from flask_socketio import join_room
from sqlalchemy import select

from raftan.auth.access_tokens import authenticate_access_token
from raftan.database import get_one_or_404, session, with_row_lock
from raftan.errors import ApiError
from raftan.extensions import socketio
from raftan.models.auth import AuthSession
from raftan.models.members import MemberRole
from raftan.realtime import STAFF_ROOM, disconnect_socket, get_member_room


@socketio.on("connect")
def accept_connection(auth: object = None) -> bool:
    access_token = auth.get("access_token") if isinstance(auth, dict) else None
    if not isinstance(access_token, str):
        return False
    try:
        session_id, _ = authenticate_access_token(access_token)
        # The lock orders this connection before or after a concurrent sign-out.
        auth_session = get_one_or_404(with_row_lock(select(AuthSession).filter_by(id=session_id)))
    except ApiError:
        return False

    join_room(get_member_room(auth_session.member_id))
    if auth_session.member.role is MemberRole.STAFF:
        join_room(STAFF_ROOM)
    disconnect_socket(auth_session.socket_id)
    auth_session.socket_id = request.sid  # type: ignore[attr-defined]
    session.commit()
    return True
