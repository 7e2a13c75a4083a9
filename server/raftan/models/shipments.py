from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.clock import get_current_time
from raftan.models.base import CreatedAt, Kurus, UuidModel
from raftan.models.orders import Order


class ShipmentStatus(StrEnum):
    # Committed before the carrier call: the carrier may or may not hold a label.
    REQUESTED = "requested"
    CREATED = "created"
    IN_TRANSIT = "in_transit"
    DELIVERED = "delivered"
    RETURNED = "returned"
    CANCELLED = "cancelled"


class Shipment(UuidModel):
    """An order's only shipment. The order's row lock guards it."""

    __tablename__ = "shipments"
    __table_args__ = (Index("ix_shipments_polled", "order_id", postgresql_where="is_polled"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    carrier_code: Mapped[str]
    carrier_name: Mapped[str]
    tracking_no: Mapped[str | None]
    label_url: Mapped[str | None]
    parcel_count: Mapped[int]
    status: Mapped[ShipmentStatus] = mapped_column(default=ShipmentStatus.REQUESTED)
    quote_kurus: Mapped[Kurus]
    is_polled: Mapped[bool] = mapped_column(default=True)
    # Set while one request buys the label, so that a concurrent request does not buy another.
    lease_expires_at: Mapped[datetime | None]
    # Until then the carrier may still act on a request whose outcome we do not know.
    request_expires_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]

    order: Mapped[Order] = relationship(back_populates="shipment")

    @property
    def is_leased(self) -> bool:
        return self.lease_expires_at is not None and self.lease_expires_at > get_current_time()

    @property
    def has_pending_request(self) -> bool:
        return self.request_expires_at is not None and self.request_expires_at > get_current_time()
