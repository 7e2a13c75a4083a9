"""Starts, refreshes and ends an AuthSession."""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert

from raftan.app_context import get_settings
from raftan.auth.access_tokens import create_access_token
from raftan.auth.hashing import compute_keyed_hash
from raftan.auth.verification_codes import consume_verification_code
from raftan.clock import get_current_time
from raftan.database import session, with_row_lock
from raftan.errors import UNAUTHENTICATED, ApiError
from raftan.i18n import Language
from raftan.models.auth import AuthSession, CodePurpose
from raftan.models.members import Member
from raftan.realtime import disconnect_socket


@dataclass(frozen=True)
class SessionTokens:
    member_id: UUID
    access_token: str
    refresh_token: str


def sign_in(email: str, code: str, language: Language) -> SessionTokens:
    """Start a session, and create the member at the first sign-in."""
    consume_verification_code(email, CodePurpose.SIGN_IN, code)
    member = session.scalars(
        insert(Member)
        .values(email=email, language=language)
        .on_conflict_do_update(index_elements=["email"], set_={"language": language})
        .returning(Member)
    ).one()
    refresh_token = secrets.token_hex(32)
    auth_session = AuthSession(
        member=member,
        refresh_token_hash=hash_refresh_token(refresh_token),
        expires_at=get_session_expiry(),
    )
    session.add(auth_session)
    session.commit()
    return SessionTokens(member.id, create_access_token(auth_session), refresh_token)


def refresh_session(refresh_token: str) -> SessionTokens:
    """Rotate `refresh_token`. Its successor is derived from it, so a retry gets the same one."""
    statement = select(AuthSession).where(
        match_refresh_token(refresh_token), AuthSession.expires_at > get_current_time()
    )
    auth_session = session.scalar(with_row_lock(statement))
    if auth_session is None:
        raise ApiError(UNAUTHENTICATED)

    next_token = compute_keyed_hash("next_refresh_token", refresh_token)
    auth_session.previous_refresh_token_hash = hash_refresh_token(refresh_token)
    auth_session.refresh_token_hash = hash_refresh_token(next_token)
    auth_session.expires_at = get_session_expiry()
    session.commit()
    return SessionTokens(auth_session.member_id, create_access_token(auth_session), next_token)


def sign_out(refresh_token: str) -> None:
    delete_auth_sessions(match_refresh_token(refresh_token))
    session.commit()


def delete_auth_sessions(condition: ColumnElement[bool]) -> None:
    """Delete the matching sessions and close their sockets. The caller commits."""
    for socket_id in session.scalars(
        delete(AuthSession).where(condition).returning(AuthSession.socket_id)
    ):
        disconnect_socket(socket_id)


def match_refresh_token(refresh_token: str) -> ColumnElement[bool]:
    token_hash = hash_refresh_token(refresh_token)
    return (AuthSession.refresh_token_hash == token_hash) | (
        AuthSession.previous_refresh_token_hash == token_hash
    )


def hash_refresh_token(refresh_token: str) -> str:
    return compute_keyed_hash("refresh_token", refresh_token)


def get_session_expiry() -> datetime:
    return get_current_time() + timedelta(days=get_settings().refresh_token_days)
