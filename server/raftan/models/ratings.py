from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import CreatedAt, UuidModel
from raftan.models.orders import Order


class Rating(UuidModel):
    """The buyer's rating of the seller of a confirmed order."""

    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint("score BETWEEN 1 AND 5", name="score_in_range"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), unique=True)
    score: Mapped[int]
    comment: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    order: Mapped[Order] = relationship(back_populates="rating")
