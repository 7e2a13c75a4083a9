from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Computed, Double, ForeignKey, Index, Integer, cast, func
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.i18n import Language
from raftan.models.base import CreatedAt, UuidModel
from raftan.models.uploads import Upload


class MemberRole(StrEnum):
    MEMBER = "member"
    STAFF = "staff"


class MemberStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    SUSPENDED = "suspended"


class IbanChangeStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


class Member(UuidModel):
    __tablename__ = "members"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(
            "ix_members_not_approved",
            "status",
            postgresql_include=["id", "deleted_at"],
            postgresql_where="status <> 'approved'",
        ),
        Index(None, "email", postgresql_using="gin", postgresql_ops={"email": "gin_trgm_ops"}),
    )

    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: str(uuid4()))
    # Stored in lower case. Account deletion sets it to NULL.
    email: Mapped[str | None] = mapped_column(unique=True)
    role: Mapped[MemberRole] = mapped_column(default=MemberRole.MEMBER)
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.PENDING)
    reject_reason: Mapped[str | None]
    language: Mapped[Language] = mapped_column(default=Language.TR)
    notify_orders: Mapped[bool] = mapped_column(default=True)
    notify_listings: Mapped[bool] = mapped_column(default=True)
    notify_support: Mapped[bool] = mapped_column(default=True)
    notify_by_email: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreatedAt]
    deleted_at: Mapped[datetime | None]

    pharmacy: Mapped["Pharmacy | None"] = relationship(back_populates="member")


class Pharmacy(UuidModel):
    __tablename__ = "pharmacies"
    __table_args__ = (
        Index(
            "uq_pharmacies_verified_license_no",
            "license_no",
            unique=True,
            postgresql_where="verified_at IS NOT NULL",
        ),
        Index(
            None,
            "submitted_at",
            "id",
            postgresql_include=["member_id"],
            postgresql_where="verified_at IS NULL",
        ),
        Index(
            None,
            "search_name",
            postgresql_using="gin",
            postgresql_ops={"search_name": "gin_trgm_ops"},
        ),
    )

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), unique=True)
    name: Mapped[str]
    search_name: Mapped[str] = mapped_column(
        Computed("normalize_words(name)", persisted=True), deferred=True
    )
    license_no: Mapped[str] = mapped_column(index=True)
    tax_no: Mapped[str] = mapped_column(index=True)
    city: Mapped[str]
    district: Mapped[str]
    address: Mapped[str]
    phone: Mapped[str] = mapped_column(index=True)
    phone_verified: Mapped[bool] = mapped_column(default=False)
    iban: Mapped[str] = mapped_column(index=True)
    # The `path` of the Upload that holds the licence.
    license_doc_path: Mapped[str | None]
    submitted_at: Mapped[CreatedAt]
    terms_accepted_at: Mapped[CreatedAt]
    verified_at: Mapped[datetime | None]
    rating_count: Mapped[int] = mapped_column(default=0)
    rating_sum: Mapped[int] = mapped_column(default=0)

    member: Mapped[Member] = relationship(back_populates="pharmacy")
    license_document: Mapped[Upload | None] = relationship(
        primaryjoin="foreign(Pharmacy.license_doc_path) == Upload.path", viewonly=True
    )
    iban_changes: Mapped[list["IbanChange"]] = relationship(
        order_by="IbanChange.created_at", viewonly=True
    )

    @property
    def iban_change(self) -> "IbanChange | None":
        """The latest request, if it is pending or was rejected."""
        latest = self.iban_changes[-1] if self.iban_changes else None
        visible_statuses = (IbanChangeStatus.PENDING, IbanChangeStatus.REJECTED)
        return latest if latest and latest.status in visible_statuses else None

    @hybrid_property
    def rating_average(self) -> float | None:
        return self.rating_sum / self.rating_count if self.rating_count else None

    @rating_average.inplace.expression
    @classmethod
    def build_rating_average(cls) -> ColumnElement[float | None]:
        average = cast(cls.rating_sum, Double) / func.nullif(cls.rating_count, 0, type_=Integer)
        return average.label("rating_average")


class IbanChange(UuidModel):
    __tablename__ = "iban_changes"
    __table_args__ = (
        Index(
            "uq_iban_changes_pending",
            "pharmacy_id",
            unique=True,
            postgresql_where="status = 'pending'",
        ),
        Index(None, "pharmacy_id", "created_at"),
        Index(None, "created_at", "id", postgresql_where="status = 'pending'"),
        Index("ix_iban_changes_unannounced", "created_at", postgresql_where="NOT is_announced"),
    )

    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"))
    iban: Mapped[str]
    status: Mapped[IbanChangeStatus] = mapped_column(default=IbanChangeStatus.PENDING)
    reject_reason: Mapped[str | None]
    # Whether the e-mail that reports the request was sent.
    is_announced: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    pharmacy: Mapped[Pharmacy] = relationship()
