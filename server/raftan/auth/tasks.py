from datetime import timedelta

from sqlalchemy import delete

from raftan.auth.sessions import delete_auth_sessions
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.auth import AuthSession, VerificationCode
from raftan.task_queue import periodic_task


@periodic_task(timedelta(hours=1))
def delete_expired_credentials() -> None:
    now = get_current_time()
    session.execute(delete(VerificationCode).where(VerificationCode.expires_at <= now))
    delete_auth_sessions(AuthSession.expires_at <= now)
    session.commit()
