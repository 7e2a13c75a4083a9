from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import Base, CreatedAt, UuidModel
from raftan.models.members import Member


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    IBAN_CHANGE = "iban_change"


class VerificationCode(Base):
    """The latest one-time code that was mailed to `email` for `purpose`."""

    __tablename__ = "verification_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    purpose: Mapped[CodePurpose] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(UuidModel):
    """One sign-in on one device. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    refresh_token_hash: Mapped[str] = mapped_column(unique=True)
    # Valid until its successor is used, so that a lost response does not end the session.
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(unique=True)
    socket_id: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    member: Mapped[Member] = relationship()
