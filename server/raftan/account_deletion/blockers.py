"""The open orders and transfers that prevent the deletion of an account."""

from dataclasses import dataclass

from sqlalchemy import func, select

from raftan.database import session
from raftan.models.checkout import Checkout
from raftan.models.members import Member
from raftan.models.orders import HELD_STATUSES, Order, OrderStatus
from raftan.models.transfers import Payout, Refund, TransferStatus


@dataclass(frozen=True)
class DeletionBlockers:
    order_count: int = 0
    payout_count: int = 0
    refund_count: int = 0


def count_deletion_blockers(member: Member) -> DeletionBlockers:
    if member.pharmacy is None:
        return DeletionBlockers()
    pharmacy_id = member.pharmacy.id
    counts = [
        select(func.count()).where(
            Order.has_party(pharmacy_id),
            Order.status.in_((OrderStatus.AWAITING_PAYMENT, *HELD_STATUSES)),
        ),
        select(func.count()).where(
            Payout.pharmacy_id == pharmacy_id, Payout.status != TransferStatus.SENT
        ),
        select(func.count(Refund.id))
        .join(Refund.checkout)
        .where(Checkout.buyer_pharmacy_id == pharmacy_id, Refund.status != TransferStatus.SENT),
    ]
    # One statement has one snapshot, so an order that becomes a payout meanwhile is not missed.
    row = session.execute(select(*(count.scalar_subquery() for count in counts))).one()
    return DeletionBlockers(*row)
