"""The queue of open disputes."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload, selectinload

from raftan.database import session
from raftan.models.disputes import Dispute, DisputeResolution
from raftan.models.members import Member
from raftan.models.orders import Order, OrderLine
from raftan.models.staff import StaffAction
from raftan.orders.disputes import Quantities, get_open_dispute, resolve_dispute
from raftan.orders.transitions import lock_order
from raftan.pagination import Page, paginate
from raftan.staff.decisions import record_decision
from raftan.staff.versions import compute_version, verify_version


def select_open_disputes() -> Select[Dispute]:
    return select(Dispute).where(Dispute.resolution.is_(None))


def list_disputes(cursor: str | None, limit: int) -> Page[Dispute]:
    statement = select_open_disputes().options(
        selectinload(Dispute.lines),
        selectinload(Dispute.photos),
        selectinload(Dispute.order).options(
            joinedload(Order.buyer),
            joinedload(Order.seller),
            joinedload(Order.shipment),
            selectinload(Order.lines).joinedload(OrderLine.product),
        ),
    )
    return paginate(statement, [Dispute.created_at, Dispute.id], cursor, limit)


def refund_dispute(staff: Member, order_id: UUID, version: str, reason: str) -> None:
    """Return the order's total, with shipping, to the buyer."""
    decide_dispute(staff, order_id, version, reason, DisputeResolution.REFUND, {})


def release_dispute(
    staff: Member, order_id: UUID, version: str, reason: str, refunded_quantities: Quantities
) -> None:
    """Refund `refunded_quantities`, and pay the seller for the other units."""
    decide_dispute(staff, order_id, version, reason, DisputeResolution.RELEASE, refunded_quantities)


def decide_dispute(
    staff: Member,
    order_id: UUID,
    version: str,
    reason: str,
    resolution: DisputeResolution,
    refunded_quantities: Quantities,
) -> None:
    verify_version(compute_dispute_version(get_open_dispute(lock_order(order_id))), version)
    order = resolve_dispute(staff, order_id, resolution, refunded_quantities, reason)
    if resolution is DisputeResolution.REFUND:
        action = StaffAction.REFUND_DISPUTE
    elif refunded_quantities:
        action = StaffAction.PARTIALLY_REFUND_DISPUTE
    else:
        action = StaffAction.RELEASE_DISPUTE
    record_decision(
        staff,
        action,
        order.id,
        order.seller.member_id,
        reason,
        subject_label=str(order.number),
        counterparty_id=order.buyer.member_id,
    )
    session.commit()


def compute_dispute_version(dispute: Dispute) -> str:
    """The seller's answer is the only part of an open dispute that changes."""
    return compute_version(dispute.seller_answered_at, dispute.seller_answer)
