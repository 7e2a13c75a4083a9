from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import Base
from raftan.models.uploads import Upload


class Invoice(Base):
    """The PDF that the seller attached to an order. The order's row lock guards it."""

    __tablename__ = "invoices"

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    upload_id: Mapped[UUID] = mapped_column(
        ForeignKey("uploads.id", ondelete="CASCADE"), unique=True
    )

    upload: Mapped[Upload] = relationship(lazy="joined", innerjoin=True)
