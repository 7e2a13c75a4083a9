from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Column, ForeignKey, Index, Table, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import Base, CreatedAt, UuidModel
from raftan.models.orders import Order
from raftan.models.uploads import Upload


class DisputeReason(StrEnum):
    MISSING = "missing"
    DAMAGED = "damaged"
    WRONG_ITEM = "wrong_item"
    EXPIRY_ISSUE = "expiry_issue"
    OTHER = "other"
    RETURNED = "returned"
    UNDELIVERED = "undelivered"


# Jobs open disputes with these reasons; a buyer cannot choose them.
AUTOMATIC_REASONS = (DisputeReason.RETURNED, DisputeReason.UNDELIVERED)


class DisputeResolution(StrEnum):
    REFUND = "refund"
    RELEASE = "release"


dispute_photos = Table(
    "dispute_photos",
    Base.metadata,
    Column("dispute_id", ForeignKey("disputes.id"), primary_key=True),
    Column("upload_id", ForeignKey("uploads.id", ondelete="CASCADE"), primary_key=True, index=True),
)


class Dispute(UuidModel):
    """An order's only dispute. The order's row lock guards it."""

    __tablename__ = "disputes"
    __table_args__ = (
        Index("ix_disputes_open", "created_at", "id", postgresql_where="resolution IS NULL"),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    reason: Mapped[DisputeReason]
    # Empty for an automatic dispute.
    note: Mapped[str] = mapped_column(default="")
    seller_answer: Mapped[str | None]
    seller_answered_at: Mapped[datetime | None]
    resolution: Mapped[DisputeResolution | None]
    # Both parties read it.
    resolution_note: Mapped[str | None]
    # A staff member, or the seller who accepted the claim.
    resolved_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    resolved_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    order: Mapped[Order] = relationship(back_populates="dispute")
    # Empty when the dispute concerns the whole order.
    lines: Mapped[list["DisputeLine"]] = relationship(order_by="DisputeLine.order_line_id")
    photos: Mapped[list[Upload]] = relationship(
        secondary=dispute_photos, order_by=Upload.created_at
    )


class DisputeLine(UuidModel):
    """The units of one order line that the buyer claims."""

    __tablename__ = "dispute_lines"
    __table_args__ = (
        UniqueConstraint("dispute_id", "order_line_id"),
        CheckConstraint("qty >= 1", name="qty_positive"),
    )

    dispute_id: Mapped[UUID] = mapped_column(ForeignKey("disputes.id"))
    order_line_id: Mapped[UUID] = mapped_column(ForeignKey("order_lines.id"))
    qty: Mapped[int]
