from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import Base, CreatedAt, UuidModel
from raftan.models.members import Member


class NotificationTopic(StrEnum):
    ACCOUNT = "account"
    ORDERS = "orders"
    LISTINGS = "listings"
    SUPPORT = "support"


class NotificationTarget(StrEnum):
    """The screen that a notification opens."""

    ORDER = "order"
    THREAD = "thread"
    OFFER = "offer"
    LISTING = "listing"
    STOCK_ALERTS = "stock_alerts"
    WALLET = "wallet"
    PROFILE = "profile"


class Notification(UuidModel):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "created_at", "id"),
        Index(None, "member_id", postgresql_where="read_at IS NULL"),
        Index(None, "target_id", postgresql_where="read_at IS NULL"),
        Index(None, "push_due_at", postgresql_where="push_due_at IS NOT NULL"),
        Index(None, "email_due_at", postgresql_where="email_due_at IS NOT NULL"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    topic: Mapped[NotificationTopic]
    title: Mapped[str]
    body: Mapped[str]
    target: Mapped[NotificationTarget]
    target_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]
    # The time of a channel's next attempt; NULL when the channel has nothing left to do.
    push_due_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(default=0)
    email_due_at: Mapped[datetime | None]
    email_attempt_count: Mapped[int] = mapped_column(default=0)

    member: Mapped[Member] = relationship(viewonly=True)


class DevicePlatform(StrEnum):
    ANDROID = "android"
    IOS = "ios"


class DeviceToken(Base):
    """An installation of the app. The row ends with the session that registered it."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[DevicePlatform]
