from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import CreatedAt, UuidModel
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
    WALLET = "wallet"
    PROFILE = "profile"


class Notification(UuidModel):
    __tablename__ = "notifications"
    __table_args__ = (Index(None, "member_id", "created_at", "id"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    topic: Mapped[NotificationTopic]
    title: Mapped[str]
    body: Mapped[str]
    target: Mapped[NotificationTarget]
    target_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]

    member: Mapped[Member] = relationship()
