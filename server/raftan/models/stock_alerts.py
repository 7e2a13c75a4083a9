from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import Base, CreatedAt, Kurus, UuidModel
from raftan.models.catalog import Product


class StockAlert(UuidModel):
    __tablename__ = "stock_alerts"
    __table_args__ = (
        UniqueConstraint("product_id", "pharmacy_id"),
        Index(None, "pharmacy_id", "created_at", "id"),
    )

    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"))
    max_unit_price_kurus: Mapped[Kurus | None]
    created_at: Mapped[CreatedAt]

    product: Mapped[Product] = relationship()


class MatchStatus(StrEnum):
    # The offer already matched when the alert was saved.
    PREEXISTING = "preexisting"
    PENDING = "pending"
    NOTIFIED = "notified"


class StockAlertMatch(Base):
    __tablename__ = "stock_alert_matches"
    __table_args__ = (
        Index("ix_stock_alert_matches_pending", "alert_id", postgresql_where="status = 'pending'"),
    )

    alert_id: Mapped[UUID] = mapped_column(
        ForeignKey("stock_alerts.id", ondelete="CASCADE"), primary_key=True
    )
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"), primary_key=True, index=True)
    unit_price_kurus: Mapped[Kurus]
    status: Mapped[MatchStatus]


class StockAlertScan(Base):
    """The matching job's watermark. The lock on this single row serializes workers."""

    __tablename__ = "stock_alert_scans"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    started_at: Mapped[datetime]
