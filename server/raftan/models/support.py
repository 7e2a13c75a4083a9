from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import CreatedAt, UuidModel
from raftan.models.members import Member
from raftan.models.orders import Order


class ThreadStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"


class SupportThread(UuidModel):
    __tablename__ = "support_threads"
    __table_args__ = (
        Index(None, "member_id", "updated_at", "id"),
        Index(None, "status", "updated_at", "id"),
        Index(None, "waiting_since_at", "id", postgresql_where="waiting_since_at IS NOT NULL"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"))
    # The staff member who replied last.
    agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    status: Mapped[ThreadStatus] = mapped_column(default=ThreadStatus.OPEN)
    # An excerpt of the first message.
    subject: Mapped[str]
    folded_subject: Mapped[str] = mapped_column(Computed("fold_text(subject)", persisted=True))
    last_message_excerpt: Mapped[str]
    is_last_message_from_staff: Mapped[bool] = mapped_column(default=False)
    member_unread_count: Mapped[int] = mapped_column(default=0)
    staff_unread_count: Mapped[int] = mapped_column(default=0)
    # Set while the thread is open and staff owe a reply.
    waiting_since_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]

    member: Mapped[Member] = relationship(foreign_keys=[member_id])
    agent: Mapped[Member | None] = relationship(foreign_keys=[agent_id])
    order: Mapped[Order | None] = relationship()


class SupportMessage(UuidModel):
    __tablename__ = "support_messages"
    __table_args__ = (
        Index(None, "thread_id", "sequence_number"),
        UniqueConstraint("sender_id", "idempotency_key"),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    thread_id: Mapped[UUID] = mapped_column(ForeignKey("support_threads.id", ondelete="CASCADE"))
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    is_from_staff: Mapped[bool]
    body: Mapped[str]
    idempotency_key: Mapped[str]
    created_at: Mapped[CreatedAt]


# Finds the recipients of a message in a thread that has no agent.
Index("ix_members_staff", Member.id, postgresql_where="role = 'staff'")
