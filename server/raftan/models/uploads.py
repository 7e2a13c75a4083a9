from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from raftan.models.base import CreatedAt, UuidModel


class Upload(UuidModel):
    __tablename__ = "uploads"
    __table_args__ = (
        Index("ix_uploads_unattached", "created_at", postgresql_where="attached_at IS NULL"),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    # A random name inside `Settings.upload_directory`.
    path: Mapped[str] = mapped_column(unique=True)
    file_name: Mapped[str]
    content_type: Mapped[str]
    size_bytes: Mapped[int]
    # Both parties of this order may read the file.
    order_id: Mapped[UUID | None] = mapped_column(ForeignKey("orders.id"), index=True)
    attached_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
