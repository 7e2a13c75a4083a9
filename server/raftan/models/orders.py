from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import TYPE_CHECKING, Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    ForeignKey,
    Identity,
    Index,
    Numeric,
    SQLColumnExpression,
)
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import CreatedAt, Kurus, UuidModel
from raftan.models.catalog import Product
from raftan.models.checkout import Checkout
from raftan.models.members import Pharmacy

if TYPE_CHECKING:
    from raftan.models.disputes import Dispute
    from raftan.models.ratings import Rating
    from raftan.models.shipments import Shipment
    from raftan.models.transfers import Payout, Refund


class OrderStatus(StrEnum):
    AWAITING_PAYMENT = "awaiting_payment"
    PAID = "paid"
    SHIPPED = "shipped"
    DELIVERED = "delivered"
    CONFIRMED = "confirmed"
    DISPUTED = "disputed"
    REFUNDED = "refunded"
    CANCELLED = "cancelled"


# The platform holds the buyer's money while an order has one of these statuses.
HELD_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED, OrderStatus.DELIVERED, OrderStatus.DISPUTED)
# The sale was undone, and the seller is not paid.
REVERTED_STATUSES = (OrderStatus.CANCELLED, OrderStatus.REFUNDED)

# The deadline columns that periodic jobs read. Each is NULL unless its job may still act.
JOB_DEADLINE_COLUMNS = (
    "auto_cancel_at",
    "auto_dispute_at",
    "confirm_reminder_at",
    "auto_confirm_at",
)


class OrderActor(StrEnum):
    BUYER = "buyer"
    SELLER = "seller"
    STAFF = "staff"
    SYSTEM = "system"


class Order(UuidModel):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "buyer_pharmacy_id", "created_at", "id"),
        Index(None, "seller_pharmacy_id", "created_at", "id"),
        Index(None, "buyer_pharmacy_id", "status", "created_at", "id"),
        Index(None, "seller_pharmacy_id", "status", "created_at", "id"),
        *(
            Index(None, column, postgresql_where=f"{column} IS NOT NULL")
            for column in JOB_DEADLINE_COLUMNS
        ),
    )

    number: Mapped[int] = mapped_column(BigInteger, Identity(start=100_001), unique=True)
    checkout_id: Mapped[UUID] = mapped_column(ForeignKey("checkouts.id"), index=True)
    buyer_pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"))
    seller_pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"))
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.AWAITING_PAYMENT)
    goods_total_kurus: Mapped[Kurus]
    shipping_kurus: Mapped[Kurus]
    commission_basis_points: Mapped[int]
    commission_kurus: Mapped[Kurus]
    withholding_basis_points: Mapped[int]
    withholding_kurus: Mapped[Kurus]
    # The goods that a partial dispute refunded. A full refund leaves it at 0.
    refunded_goods_kurus: Mapped[Kurus] = mapped_column(default=0)
    payment_ref: Mapped[str | None]
    # The fields of `gateways.carrier.Address`, as they were at checkout.
    buyer_address: Mapped[dict[str, Any]]
    seller_address: Mapped[dict[str, Any]]
    restocked: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    paid_at: Mapped[datetime | None]
    confirmed_at: Mapped[datetime | None]
    shipping_deadline_at: Mapped[datetime | None]
    auto_cancel_at: Mapped[datetime | None]
    auto_dispute_at: Mapped[datetime | None]
    confirm_reminder_at: Mapped[datetime | None]
    auto_confirm_at: Mapped[datetime | None]

    # A flush inspects every relationship that is not `viewonly`, whether it changed or not.
    checkout: Mapped[Checkout] = relationship(viewonly=True)
    buyer: Mapped[Pharmacy] = relationship(foreign_keys=[buyer_pharmacy_id], viewonly=True)
    seller: Mapped[Pharmacy] = relationship(foreign_keys=[seller_pharmacy_id], viewonly=True)
    lines: Mapped[list["OrderLine"]] = relationship(
        order_by="(OrderLine.product_name, OrderLine.id)", viewonly=True
    )
    events: Mapped[list["OrderEvent"]] = relationship(
        order_by="OrderEvent.sequence_number", viewonly=True
    )
    shipment: Mapped["Shipment | None"] = relationship(back_populates="order")
    dispute: Mapped["Dispute | None"] = relationship(back_populates="order")
    rating: Mapped["Rating | None"] = relationship(back_populates="order")
    refund: Mapped["Refund | None"] = relationship(viewonly=True)
    payout: Mapped["Payout | None"] = relationship(viewonly=True)

    @classmethod
    def has_party(cls, pharmacy_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[bool]:
        """Also matches the unpaid sales that `orders.permissions` hides from their seller."""
        return (cls.buyer_pharmacy_id == pharmacy_id) | (cls.seller_pharmacy_id == pharmacy_id)

    @property
    def total_kurus(self) -> int:
        return self.goods_total_kurus + self.shipping_kurus

    @property
    def payout_kurus(self) -> int:
        kept_goods_kurus = self.goods_total_kurus - self.refunded_goods_kurus
        return kept_goods_kurus - self.commission_kurus - self.withholding_kurus


class OrderLine(UuidModel):
    __tablename__ = "order_lines"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), index=True)
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    product_name: Mapped[str]
    gtin: Mapped[str]
    batch: Mapped[str]
    expiry_date: Mapped[date]
    qty: Mapped[int]
    refunded_qty: Mapped[int] = mapped_column(default=0)
    vat_percent: Mapped[int]
    list_unit_price_kurus: Mapped[Kurus]
    unit_price_kurus: Mapped[Kurus]
    discount_pct: Mapped[Decimal] = mapped_column(Numeric(4, 1))

    product: Mapped[Product] = relationship()

    @property
    def total_kurus(self) -> int:
        return self.qty * self.unit_price_kurus


class OrderEvent(UuidModel):
    """One entry of the order's timeline: the status that it entered."""

    __tablename__ = "order_events"

    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    status: Mapped[OrderStatus]
    actor: Mapped[OrderActor]
    created_at: Mapped[CreatedAt]
