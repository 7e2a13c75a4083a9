"""Opens, answers and resolves disputes."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import ALREADY_DECIDED, NOT_FOUND, ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.models.disputes import Dispute, DisputeLine, DisputeReason, DisputeResolution
from raftan.models.members import Member, MemberRole, Pharmacy
from raftan.models.orders import Order, OrderActor, OrderStatus
from raftan.orders.announcements import notify_party, publish_order_change
from raftan.orders.notification_types import DISPUTE_ANSWERED
from raftan.orders.permissions import OrderAction, lock_order_for_action
from raftan.orders.settlement import update_deductions
from raftan.orders.transitions import lock_order, transition_order
from raftan.uploads.attachments import attach_uploads
from raftan.uploads.content import JPEG

# A unit count per order line id.
Quantities = Mapping[UUID, int]


INVALID_QUANTITIES = ErrorType(
    422,
    "invalid_quantities",
    LocalizedText(
        tr="Siparişteki ürünlerden, en fazla sipariş edilen adet kadar seçin.",
        en="Choose products of this order, and no more units than were ordered.",
    ),
)
PARTIAL_REFUND_OF_ALL_UNITS = ErrorType(
    422,
    "partial_refund_of_all_units",
    LocalizedText(
        tr="Bütün ürünler seçildi. Bunun yerine tam iade yapın.",
        en="Every unit is selected. Give a full refund instead.",
    ),
)


def report_problem(
    buyer: Pharmacy,
    order_id: UUID,
    reason: DisputeReason,
    note: str,
    photo_ids: Sequence[UUID] = (),
    quantities: Quantities | None = None,
) -> None:
    """Dispute the units of `quantities`, or the whole order if there are none."""
    order = lock_order_for_action(buyer, order_id, OrderAction.DISPUTE)
    quantities = quantities or {}
    validate_quantities(order, quantities)
    photos = attach_uploads(buyer.member, photo_ids, content_types=[JPEG], order_id=order.id)
    lines = [DisputeLine(order_line_id=line_id, qty=qty) for line_id, qty in quantities.items()]
    dispute = Dispute(reason=reason, note=note, photos=photos, lines=lines)
    open_dispute(order, dispute, OrderActor.BUYER)
    session.commit()


def open_dispute(order: Order, dispute: Dispute, actor: OrderActor) -> None:
    """The caller holds the order's row lock and commits."""
    order.dispute = dispute
    transition_order(order, OrderStatus.DISPUTED, actor)


def answer_dispute(seller: Pharmacy, order_id: UUID, answer: str) -> None:
    order = lock_order_for_action(seller, order_id, OrderAction.ANSWER_DISPUTE)
    dispute = get_open_dispute(order)
    dispute.seller_answer = answer
    dispute.seller_answered_at = get_current_time()
    notify_party(order.buyer, DISPUTE_ANSWERED, order)
    publish_order_change(order)
    session.commit()


def accept_dispute(seller: Pharmacy, order_id: UUID) -> None:
    """Refund what the buyer claims."""
    order = lock_order_for_action(seller, order_id, OrderAction.ACCEPT_DISPUTE)
    quantities = get_partial_claim(get_open_dispute(order))
    resolution = DisputeResolution.RELEASE if quantities else DisputeResolution.REFUND
    apply_resolution(order, seller.member, resolution, quantities)
    session.commit()


def resolve_dispute(
    staff: Member,
    order_id: UUID,
    resolution: DisputeResolution,
    refunded_quantities: Quantities | None = None,
    note: str | None = None,
) -> Order:
    """Lock the order and decide its dispute. The caller commits.

    REFUND returns the order's total. RELEASE pays the seller, after a refund of
    `refunded_quantities`. Both parties see `note`. A second decision raises ALREADY_DECIDED.
    """
    order = lock_order(order_id)
    get_open_dispute(order).resolution_note = note
    quantities = refunded_quantities or {}
    validate_quantities(order, quantities)
    if resolution is DisputeResolution.RELEASE and includes_all_units(order, quantities):
        raise ApiError(PARTIAL_REFUND_OF_ALL_UNITS, field="lines")
    apply_resolution(order, staff, resolution, quantities)
    return order


def apply_resolution(
    order: Order, decider: Member, resolution: DisputeResolution, refunded_quantities: Quantities
) -> None:
    dispute = get_open_dispute(order)
    dispute.resolution = resolution
    dispute.resolved_by = decider.id
    dispute.resolved_at = get_current_time()
    actor = OrderActor.STAFF if decider.role is MemberRole.STAFF else OrderActor.SELLER
    if resolution is DisputeResolution.REFUND:
        transition_order(order, OrderStatus.REFUNDED, actor)
        return
    for line in order.lines:
        line.refunded_qty = refunded_quantities.get(line.id, 0)
    update_deductions(order)
    transition_order(order, OrderStatus.CONFIRMED, actor)


def get_open_dispute(order: Order) -> Dispute:
    if order.dispute is None:
        raise ApiError(NOT_FOUND)
    if order.dispute.resolution is not None:
        raise ApiError(ALREADY_DECIDED)
    return order.dispute


def get_partial_claim(dispute: Dispute) -> Quantities:
    """Return the claimed units, or an empty mapping if the claim is the whole order."""
    quantities = {line.order_line_id: line.qty for line in dispute.lines}
    return {} if includes_all_units(dispute.order, quantities) else quantities


def calculate_claim_kurus(dispute: Dispute) -> int:
    """Return the refund that accepting `dispute` causes. Only a full refund includes shipping."""
    order = dispute.order
    quantities = get_partial_claim(dispute)
    if not quantities:
        return order.total_kurus
    return sum(quantities.get(line.id, 0) * line.unit_price_kurus for line in order.lines)


def includes_all_units(order: Order, quantities: Quantities) -> bool:
    return all(quantities.get(line.id) == line.qty for line in order.lines)


def validate_quantities(order: Order, quantities: Quantities) -> None:
    ordered_quantities = {line.id: line.qty for line in order.lines}
    for line_id, qty in quantities.items():
        if not 1 <= qty <= ordered_quantities.get(line_id, 0):
            raise ApiError(INVALID_QUANTITIES, field="lines")
