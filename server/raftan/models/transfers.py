from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import Base, CreatedAt, Kurus, UuidModel
from raftan.models.checkout import Checkout
from raftan.models.members import Pharmacy
from raftan.models.orders import Order


class TransferStatus(StrEnum):
    SCHEDULED = "scheduled"
    SENT = "sent"
    FAILED = "failed"


class TransferModel(UuidModel):
    """The columns that a refund and a payout share."""

    __abstract__ = True

    amount_kurus: Mapped[Kurus]
    status: Mapped[TransferStatus] = mapped_column(default=TransferStatus.SCHEDULED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreatedAt]
    failure_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    sent_at: Mapped[datetime | None]


class Refund(TransferModel):
    __tablename__ = "refunds"
    __table_args__ = (
        Index(
            "uq_refunds_whole_payment",
            "payment_ref",
            unique=True,
            postgresql_where="order_id IS NULL",
        ),
        Index(None, "status", "next_attempt_at", postgresql_where="status <> 'sent'"),
    )

    checkout_id: Mapped[UUID] = mapped_column(ForeignKey("checkouts.id"), index=True)
    payment_ref: Mapped[str]
    # NULL when a whole payment attempt is refunded.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), unique=True)

    checkout: Mapped[Checkout] = relationship()
    order: Mapped[Order | None] = relationship()


class Payout(TransferModel):
    __tablename__ = "payouts"
    __table_args__ = (
        Index(None, "pharmacy_id", "scheduled_for", "id"),
        Index(None, "pharmacy_id", "sent_at"),
        Index(None, "status", "next_attempt_at", postgresql_where="status <> 'sent'"),
    )

    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"))
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    scheduled_for: Mapped[date]

    pharmacy: Mapped[Pharmacy] = relationship()
    order: Mapped[Order] = relationship()


class SellerRegistration(Base):
    """The payment provider has an account for this pharmacy."""

    __tablename__ = "seller_registrations"

    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"), primary_key=True)
    created_at: Mapped[CreatedAt]
