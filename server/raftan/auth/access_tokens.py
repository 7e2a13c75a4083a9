"""Short-lived JWTs that name a member and an AuthSession."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, select
from sqlalchemy.orm import contains_eager

from raftan.app_context import get_settings
from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import UNAUTHENTICATED, ApiError
from raftan.models.auth import AuthSession
from raftan.models.members import Member

ALGORITHM = "HS256"

AUTH_SESSION_QUERY = (
    select(AuthSession)
    .join(AuthSession.member)
    .options(contains_eager(AuthSession.member).joinedload(Member.pharmacy))
    .where(AuthSession.id == bindparam("session_id"), Member.auth_subject == bindparam("subject"))
)


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), ALGORITHM)


def create_access_token(auth_session: AuthSession) -> str:
    claims = {
        "sub": auth_session.member.auth_subject,
        "sid": str(auth_session.id),
        "exp": get_current_time() + timedelta(minutes=get_settings().access_token_minutes),
    }
    return jwt.encode(claims, load_signing_key(), ALGORITHM)


def authenticate_access_token(access_token: str) -> AuthSession:
    """Return the token's session, with the member's current role, status and pharmacy."""
    try:
        claims = jwt.decode(access_token, load_signing_key(), [ALGORITHM])
    except jwt.InvalidTokenError as error:
        raise ApiError(UNAUTHENTICATED) from error
    auth_session = session.scalar(
        AUTH_SESSION_QUERY, {"session_id": UUID(claims["sid"]), "subject": claims["sub"]}
    )
    if auth_session is None:
        raise ApiError(UNAUTHENTICATED)
    return auth_session
