from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.clock import get_current_time
from raftan.models.base import CreatedAt, Kurus, UuidModel
from raftan.models.catalog import Product, ProductCategory
from raftan.models.members import Pharmacy


class OfferStatus(StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    PAUSED = "paused"
    SOLD_OUT = "sold_out"
    DELETED = "deleted"


class PauseReason(StrEnum):
    SELLER = "seller"
    EXPIRY = "expiry"
    ORDER_CANCELLED = "order_cancelled"
    SUSPENSION = "suspension"
    PRODUCT_REVIEW = "product_review"
    PRODUCT_RESTRICTED = "product_restricted"


SEARCH_COLUMNS = (
    "id",
    "product_id",
    "seller_city",
    "category",
    "expiry_date",
    "best_unit_price_kurus",
    "best_discount_tenths",
    "created_at",
)


def create_search_index(name: str, *key_columns: str) -> Index:
    """Return an index of active offers that holds every column that a search filters or sorts."""
    return Index(
        f"ix_offers_active_by_{name}",
        *key_columns,
        postgresql_include=[column for column in SEARCH_COLUMNS if column not in key_columns],
        postgresql_where="status = 'active'",
    )


class Offer(UuidModel):
    __tablename__ = "offers"
    __table_args__ = (
        Index(None, "next_step_date", postgresql_where="next_step_date IS NOT NULL"),
        CheckConstraint("qty_available >= 0", name="qty_available_not_negative"),
        Index(None, "seller_pharmacy_id", "created_at", "id"),
        Index(None, "updated_at"),
        create_search_index("product", "product_id", "best_unit_price_kurus", "id"),
        create_search_index("city", "seller_city", "category"),
        create_search_index("price", "best_unit_price_kurus", "id"),
        create_search_index("discount", "best_discount_tenths", "id"),
        create_search_index("expiry", "expiry_date", "id"),
        create_search_index("creation", "created_at", "id"),
    )

    seller_pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"))
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), index=True)
    batch: Mapped[str]
    expiry_date: Mapped[date]
    qty_available: Mapped[int]
    # The units that orders took and did not return. Reconciliation compares it with the orders.
    qty_sold: Mapped[int] = mapped_column(server_default="0", default=0)
    list_unit_price_kurus: Mapped[Kurus]
    status: Mapped[OfferStatus]
    pause_reason: Mapped[PauseReason | None]
    auto_pause_notified_at: Mapped[datetime | None]
    # The steps, the minimum price and the seller's own tiers; `tiers` holds today's prices.
    expiry_pricing: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    next_step_date: Mapped[date | None]
    # The idempotency key of the last percentage price change.
    price_change_key: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    # Denormalized for search. `offers.pricing.update_best_price` maintains the `best_*` columns.
    seller_city: Mapped[str]
    category: Mapped[ProductCategory]
    best_min_qty: Mapped[int]
    best_unit_price_kurus: Mapped[Kurus]
    best_discount_tenths: Mapped[int]

    seller: Mapped[Pharmacy] = relationship()
    product: Mapped[Product] = relationship()
    tiers: Mapped[list["PriceTier"]] = relationship(
        order_by="PriceTier.min_qty", cascade="all, delete-orphan"
    )


class PriceTier(UuidModel):
    __tablename__ = "price_tiers"
    __table_args__ = (
        # Deferred, because replacing an offer's tiers inserts before it deletes.
        UniqueConstraint("offer_id", "min_qty", deferrable=True, initially="DEFERRED"),
        CheckConstraint("min_qty >= 1 AND unit_price_kurus > 0", name="positive"),
    )

    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"))
    min_qty: Mapped[int]
    unit_price_kurus: Mapped[Kurus]
