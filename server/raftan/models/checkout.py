from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import CreatedAt, Kurus, UuidModel
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer


class CheckoutStatus(StrEnum):
    OPEN = "open"
    PAID = "paid"
    CANCELLED = "cancelled"


class PaymentAttemptStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    # The provider reported no charge when the period for late payments ended.
    EXPIRED = "expired"


class CartLine(UuidModel):
    __tablename__ = "cart_lines"
    __table_args__ = (
        UniqueConstraint("member_id", "offer_id"),
        CheckConstraint("qty >= 1", name="qty_positive"),
        Index(None, "checkout_id", postgresql_where="checkout_id IS NOT NULL"),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"))
    qty: Mapped[int]
    unit_price_snapshot_kurus: Mapped[Kurus]
    qty_available_snapshot: Mapped[int]
    added_at: Mapped[CreatedAt]
    # The open checkout that reserves this line.
    checkout_id: Mapped[UUID | None] = mapped_column(ForeignKey("checkouts.id"))

    offer: Mapped[Offer] = relationship()


class Checkout(UuidModel):
    """One card payment for one order per seller."""

    __tablename__ = "checkouts"
    __table_args__ = (
        UniqueConstraint("buyer_pharmacy_id", "idempotency_key"),
        Index(
            "uq_checkouts_open",
            "buyer_pharmacy_id",
            unique=True,
            postgresql_where="status = 'open'",
        ),
        Index(None, "expires_at", postgresql_where="status = 'open'"),
    )

    buyer_pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"))
    idempotency_key: Mapped[str]
    status: Mapped[CheckoutStatus] = mapped_column(default=CheckoutStatus.OPEN)
    total_kurus: Mapped[Kurus]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]

    buyer: Mapped[Pharmacy] = relationship(viewonly=True)


class PaymentAttempt(UuidModel):
    """One hosted card page of a checkout."""

    __tablename__ = "payment_attempts"
    __table_args__ = (
        Index(None, "created_at", postgresql_where="status IN ('pending', 'failed')"),
    )

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    checkout_id: Mapped[UUID] = mapped_column(ForeignKey("checkouts.id"), index=True)
    status: Mapped[PaymentAttemptStatus] = mapped_column(default=PaymentAttemptStatus.PENDING)
    payment_ref: Mapped[str | None] = mapped_column(unique=True)
    hosted_page_url: Mapped[str | None]
    # What the provider reports as charged; 0 until the attempt succeeds.
    charged_kurus: Mapped[Kurus] = mapped_column(default=0)
    failure_reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    checkout: Mapped[Checkout] = relationship(viewonly=True)
