"""Reads and edits a pharmacy's shopping list."""

from collections import Counter
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from raftan.clock import add_months, get_current_date, get_current_time
from raftan.database import get_one_or_404, session
from raftan.errors import NOT_FOUND, ApiError
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.members import Pharmacy
from raftan.models.orders import REVERTED_STATUSES, Order, OrderLine
from raftan.models.shopping_lists import ShoppingList, ShoppingListLine
from raftan.offers.listing_terms import MAX_QTY
from raftan.purchase_plans import errors

MAX_LINE_COUNT = 100


@dataclass(frozen=True)
class OpenLine:
    product: Product
    # The units that are still to be bought.
    qty: int


@dataclass(frozen=True)
class ListContents:
    min_shelf_life_months: int
    lines: list[OpenLine]
    max_line_count: int = MAX_LINE_COUNT

    @property
    def min_expiry_date(self) -> date:
        return add_months(get_current_date(), self.min_shelf_life_months)


def get_list(buyer: Pharmacy) -> ListContents:
    months = session.scalar(
        select(ShoppingList.min_shelf_life_months).filter_by(pharmacy_id=buyer.id)
    )
    return ListContents(months or 0, list_open_lines(buyer))


def list_open_lines(buyer: Pharmacy) -> list[OpenLine]:
    """Return the lines, newest first, without the units that were bought since they were set."""
    is_own_line = ShoppingListLine.pharmacy_id == buyer.id
    purchases = (
        select(OrderLine.product_id, func.sum(OrderLine.qty).label("qty"))
        .join(Order, Order.id == OrderLine.order_id)
        .join(ShoppingListLine, is_own_line & (ShoppingListLine.product_id == OrderLine.product_id))
        .where(Order.buyer_pharmacy_id == buyer.id, Order.paid_at > ShoppingListLine.qty_set_at)
        .where(Order.status.not_in(REVERTED_STATUSES))
        .group_by(OrderLine.product_id)
        .subquery()
    )
    open_qty = ShoppingListLine.qty - func.coalesce(purchases.c.qty, 0)
    rows = session.execute(
        select(Product, open_qty)
        .join(ShoppingListLine)
        .outerjoin(purchases, purchases.c.product_id == Product.id)
        .where(is_own_line, open_qty > 0)
        .order_by(ShoppingListLine.sequence_number.desc())
    )
    return [OpenLine(product, qty) for product, qty in rows]


def lock_list(buyer: Pharmacy) -> ShoppingList:
    """Create the list if it is missing, and take its row lock. The caller commits."""
    statement = (
        insert(ShoppingList)
        .values(pharmacy_id=buyer.id)
        .on_conflict_do_update(
            index_elements=["pharmacy_id"],
            set_={"min_shelf_life_months": ShoppingList.min_shelf_life_months},
        )
        .returning(ShoppingList)
    )
    return session.scalars(statement).one()


def set_min_shelf_life(buyer: Pharmacy, min_shelf_life_months: int) -> ListContents:
    lock_list(buyer).min_shelf_life_months = min_shelf_life_months
    session.commit()
    return get_list(buyer)


def add_lines(buyer: Pharmacy, lines: Iterable[Mapping[str, Any]]) -> ListContents:
    """Add each line's `qty` to that of its `product_id` on the list. Add all lines or none."""
    quantities: Counter[UUID] = Counter()
    for line in lines:
        quantities[line["product_id"]] += line["qty"]
    products = session.scalars(select(Product).where(Product.id.in_(quantities))).all()
    if len(products) != len(quantities):
        raise ApiError(NOT_FOUND)

    open_quantities = lock_open_quantities(buyer)
    if len(open_quantities.keys() | quantities.keys()) > MAX_LINE_COUNT:
        raise ApiError(errors.LIST_FULL, max_line_count=MAX_LINE_COUNT)
    for product in products:
        quantities[product.id] += open_quantities.get(product.id, 0)
        if product.review_status is ProductReviewStatus.RESTRICTED:
            raise ApiError(errors.PRODUCT_RESTRICTED, name=product.name)
        if quantities[product.id] > MAX_QTY:
            raise ApiError(errors.QTY_TOO_LARGE, name=product.name, max_qty=MAX_QTY)
    return save_quantities(buyer, quantities)


def add_order_lines(buyer: Pharmacy, order_id: UUID) -> ListContents:
    """Add a purchase's products again. Those restricted since then are left out, if any remain."""
    order = get_one_or_404(select(Order).filter_by(id=order_id, buyer_pharmacy_id=buyer.id))
    lines = select(OrderLine.product_id, OrderLine.qty).filter_by(order_id=order.id)
    allowed_lines = lines.join(OrderLine.product).where(
        Product.review_status != ProductReviewStatus.RESTRICTED
    )
    rows = session.execute(allowed_lines).all() or session.execute(lines).all()
    return add_lines(buyer, [row._asdict() for row in rows])


def change_quantity(buyer: Pharmacy, product_id: UUID, qty: int) -> ListContents:
    if product_id not in lock_open_quantities(buyer):
        raise ApiError(NOT_FOUND)
    return save_quantities(buyer, {product_id: qty})


def remove_lines(buyer: Pharmacy, product_id: UUID | None = None) -> ListContents:
    """Remove the line of `product_id`, or every line if it is None."""
    lock_list(buyer)
    statement = delete(ShoppingListLine).filter_by(pharmacy_id=buyer.id)
    session.execute(statement.filter_by(product_id=product_id) if product_id else statement)
    session.commit()
    return get_list(buyer)


def lock_open_quantities(buyer: Pharmacy) -> dict[UUID, int]:
    """Lock the list, and delete its fully bought lines. The caller commits."""
    lock_list(buyer)
    quantities = {line.product.id: line.qty for line in list_open_lines(buyer)}
    session.execute(
        delete(ShoppingListLine)
        .filter_by(pharmacy_id=buyer.id)
        .where(ShoppingListLine.product_id.not_in(quantities))
    )
    return quantities


def save_quantities(buyer: Pharmacy, quantities: Mapping[UUID, int]) -> ListContents:
    now = get_current_time()
    # The list shows the newest line first, so reversed rows appear in the given order.
    statement = insert(ShoppingListLine).values(
        [
            {"pharmacy_id": buyer.id, "product_id": product_id, "qty": qty, "qty_set_at": now}
            for product_id, qty in reversed(list(quantities.items()))
        ]
    )
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["pharmacy_id", "product_id"],
            set_={"qty": statement.excluded.qty, "qty_set_at": now},
        )
    )
    session.commit()
    return get_list(buyer)
