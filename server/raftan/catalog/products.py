"""Products that members add to the catalog."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import insert

from raftan.database import session
from raftan.models.catalog import DEFAULT_VAT_PERCENT, Product, ProductCategory, ProductForm
from raftan.models.members import Member
from raftan.realtime import STAFF_ROOM, publish_change

MAX_PRODUCT_NAME_LENGTH = 160


@dataclass(frozen=True)
class NewProduct:
    gtin: str
    name: str
    category: ProductCategory
    form: ProductForm | None = None
    vat_percent: int = DEFAULT_VAT_PERCENT


def create_missing_products(creator: Member, new_products: Sequence[NewProduct]) -> None:
    """Add each unknown GTIN as a pending product; a known GTIN is unchanged. The caller commits."""
    rows = [
        {**vars(new_product), "created_by": creator.id}
        for new_product in sorted(new_products, key=lambda new_product: new_product.gtin)
    ]
    statement = insert(Product).on_conflict_do_nothing(index_elements=[Product.gtin])
    if rows and session.scalars(statement.returning(Product.id), rows).all():
        publish_change(STAFF_ROOM, "staff")


def share_lock_products(condition: ColumnElement[bool]) -> Sequence[Product]:
    """Return the matching products, whose review status cannot change until the commit."""
    statement = (
        select(Product)
        .where(condition)
        .order_by(Product.gtin)
        .with_for_update(read=True, of=Product)
        .execution_options(populate_existing=True)
    )
    return session.scalars(statement).all()
