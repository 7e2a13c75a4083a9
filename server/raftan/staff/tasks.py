"""Cancels the orders that a suspension ends."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from raftan.checkout.cancellation import cancel_pharmacy_checkouts
from raftan.database import session
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.orders import Order, OrderActor, OrderStatus
from raftan.orders.cancellation import cancel_unshipped_order
from raftan.orders.transitions import lock_orders
from raftan.staff.members import IS_UNSHIPPED
from raftan.task_queue import periodic_task, process_each

SUSPENDED_PHARMACY_IDS = (
    select(Pharmacy.id).join(Pharmacy.member).where(Member.status == MemberStatus.SUSPENDED)
)
IS_SUSPENDED_SALE = IS_UNSHIPPED & Order.seller_pharmacy_id.in_(SUSPENDED_PHARMACY_IDS)


@periodic_task(timedelta(minutes=1))
def cancel_orders_of_suspended_members() -> None:
    """Runs after each suspension. The periodic run finishes what a fault or a race left over."""
    has_unpaid_order = (
        select(Order.id)
        .where(
            Order.status == OrderStatus.AWAITING_PAYMENT,
            Order.has_party(Pharmacy.id),
        )
        .exists()
    )
    process_each(session.scalars(SUSPENDED_PHARMACY_IDS.where(has_unpaid_order)), cancel_checkouts)
    process_each(session.scalars(select(Order.id).where(IS_SUSPENDED_SALE)), cancel_sale)


def cancel_checkouts(pharmacy_id: UUID) -> None:
    cancel_pharmacy_checkouts(session.get_one(Pharmacy, pharmacy_id))


def cancel_sale(order_id: UUID) -> None:
    for order in lock_orders(Order.id == order_id, IS_SUSPENDED_SALE):
        cancel_unshipped_order(order, OrderActor.STAFF)
