from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, String, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from raftan.models.base import CreatedAt, UuidModel

VAT_PERCENTS = (1, 10, 20)
DEFAULT_VAT_PERCENT = 20


class ProductCategory(StrEnum):
    SUPPLEMENTS = "supplements"
    SKIN_CARE = "skin_care"
    HAIR_CARE = "hair_care"
    MOTHER_AND_BABY = "mother_and_baby"
    ORAL_CARE = "oral_care"
    PERSONAL_CARE = "personal_care"
    MEDICAL_SUPPLIES = "medical_supplies"


class ProductForm(StrEnum):
    """The package's shape."""

    BOTTLE = "bottle"
    BOX = "box"
    TUBE = "tube"
    PUMP = "pump"
    JAR = "jar"
    DROPPER = "dropper"


class ProductReviewStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    RESTRICTED = "restricted"


class Product(UuidModel):
    __tablename__ = "products"
    __table_args__ = (
        # Every search would scan the pending list that `fastupdate` keeps.
        Index(
            None,
            "search_vector",
            "category",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
        Index(None, "review_status", "created_at", "id"),
    )

    gtin: Mapped[str] = mapped_column(String(14), unique=True)
    name: Mapped[str]
    form: Mapped[ProductForm | None]
    category: Mapped[ProductCategory]
    vat_percent: Mapped[int] = mapped_column(default=DEFAULT_VAT_PERCENT)
    review_status: Mapped[ProductReviewStatus] = mapped_column(default=ProductReviewStatus.PENDING)
    created_by: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    created_at: Mapped[CreatedAt]

    # PostgreSQL derives both from `name`, so they are current after any insert or update.
    search_name: Mapped[str] = mapped_column(
        Text(collation="C"), Computed("normalize_words(name)", persisted=True), deferred=True
    )
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed("array_to_tsvector(string_to_array(normalize_words(name), ' '))", persisted=True),
        deferred=True,
    )
