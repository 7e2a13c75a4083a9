from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import Base
from raftan.models.catalog import Product


class ShoppingList(Base):
    """A pharmacy's one list. Its row lock serializes the edits of the lines."""

    __tablename__ = "shopping_lists"

    pharmacy_id: Mapped[UUID] = mapped_column(ForeignKey("pharmacies.id"), primary_key=True)
    min_shelf_life_months: Mapped[int] = mapped_column(default=0)


class ShoppingListLine(Base):
    __tablename__ = "shopping_list_lines"
    __table_args__ = (CheckConstraint("qty >= 1", name="qty_positive"),)

    pharmacy_id: Mapped[UUID] = mapped_column(
        ForeignKey("shopping_lists.pharmacy_id", ondelete="CASCADE"), primary_key=True
    )
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id"), primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    qty: Mapped[int]
    # Units that the pharmacy pays for after this instant are subtracted from `qty`.
    qty_set_at: Mapped[datetime]

    product: Mapped[Product] = relationship()
