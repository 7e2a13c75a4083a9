"""Short-lived JWTs that name a member and an AuthSession."""

from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, select
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import joinedload

from raftan.app_context import get_settings
from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import UNAUTHENTICATED, ApiError
from raftan.models.auth import AuthSession
from raftan.models.members import Member

ALGORITHM = "HS256"

SESSION_MEMBER_QUERY = (
    select(Member)
    .join(AuthSession)
    .options(joinedload(Member.pharmacy))
    .where(AuthSession.id == bindparam("session_id"), Member.auth_subject == bindparam("subject"))
)


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def create_access_token(auth_session: AuthSession) -> str:
    claims = {
        "sub": auth_session.member.auth_subject,
        "sid": str(auth_session.id),
        "exp": get_current_time() + timedelta(minutes=get_settings().access_token_minutes),
    }
    return jwt.encode(claims, load_signing_key(get_settings().secret_key), ALGORITHM)


def find_session_member(session_id: UUID, subject: str) -> Member | None:
    """Retry once after a disconnect, which is safe for a request's first statement."""
    parameters = {"session_id": session_id, "subject": subject}
    try:
        return session.scalar(SESSION_MEMBER_QUERY, parameters)
    except OperationalError as error:
        if not error.connection_invalidated:
            raise
        session.rollback()
        return session.scalar(SESSION_MEMBER_QUERY, parameters)


def authenticate_access_token(access_token: str) -> tuple[UUID, Member]:
    """Return the token's session id, and its member with the current role, status and pharmacy."""
    try:
        claims = jwt.decode(access_token, load_signing_key(get_settings().secret_key), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ApiError(UNAUTHENTICATED) from error
    session_id = UUID(claims["sid"])
    member = find_session_member(session_id, claims["sub"])
    if member is None:
        raise ApiError(UNAUTHENTICATED)
    return session_id, member
