"""The buyer's confirmation of receipt, and the rating that may follow it."""

from uuid import UUID

from sqlalchemy import update

from raftan.database import session
from raftan.models.members import Pharmacy
from raftan.models.orders import OrderActor, OrderStatus
from raftan.models.ratings import Rating
from raftan.orders.announcements import publish_order_change
from raftan.orders.permissions import OrderAction, lock_order_for_action
from raftan.orders.transitions import transition_order


def confirm_order(buyer: Pharmacy, order_id: UUID) -> None:
    order = lock_order_for_action(buyer, order_id, OrderAction.CONFIRM)
    transition_order(order, OrderStatus.CONFIRMED, OrderActor.BUYER)
    session.commit()


def rate_order(buyer: Pharmacy, order_id: UUID, score: int, comment: str | None = None) -> None:
    order = lock_order_for_action(buyer, order_id, OrderAction.RATE)
    order.rating = Rating(score=score, comment=comment or None)
    session.execute(
        update(Pharmacy)
        .filter_by(id=order.seller_pharmacy_id)
        .values(rating_count=Pharmacy.rating_count + 1, rating_sum=Pharmacy.rating_sum + score)
    )
    publish_order_change(order)
    session.commit()
