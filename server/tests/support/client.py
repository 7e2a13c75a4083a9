from datetime import timedelta
from uuid import uuid4

from flask.testing import FlaskClient

from raftan.auth.access_tokens import create_access_token
from raftan.auth.sessions import hash_refresh_token
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.auth import AuthSession


def create_auth_session(member):
    """Create a session whose refresh token is its id."""
    session_id = uuid4()
    auth_session = AuthSession(
        id=session_id,
        member=member,
        refresh_token_hash=hash_refresh_token(str(session_id)),
        expires_at=get_current_time() + timedelta(days=365),
    )
    session.add(auth_session)
    session.commit()
    return auth_session


class ApiClient(FlaskClient):
    """Gives each request its own application context, and so its own database session."""

    auth_session = None

    def open(self, *args, **kwargs):
        with self.application.app_context():
            if self.auth_session is not None:
                # A token per request stays valid when a test moves the clock.
                self.environ_base["HTTP_AUTHORIZATION"] = (
                    f"Bearer {create_access_token(self.auth_session)}"
                )
            return super().open(*args, **kwargs)

    def sign_out(self):
        return self.post("/auth/sign-out", json={"refresh_token": str(self.auth_session.id)})
