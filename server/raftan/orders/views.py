"""Reads orders as one of their two parties sees them."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload, selectinload

from raftan.database import get_one_or_404, session
from raftan.models.disputes import Dispute
from raftan.models.members import Pharmacy
from raftan.models.orders import REVERTED_STATUSES, Order, OrderActor, OrderLine, OrderStatus
from raftan.models.shipments import Shipment, ShipmentStatus
from raftan.models.transfers import Refund
from raftan.orders.permissions import (
    OrderAction,
    OrderSide,
    build_party_condition,
    build_side_condition,
    get_actor,
    is_awaiting_carrier_scan,
    is_shipping_overdue,
    list_allowed_actions,
)
from raftan.pagination import Page, paginate
from raftan.payments.holds import PayoutHoldReason, build_hold_reason

SUMMARY_OPTIONS = (
    joinedload(Order.buyer, innerjoin=True),
    joinedload(Order.seller, innerjoin=True),
    joinedload(Order.checkout, innerjoin=True),
    joinedload(Order.shipment),
    selectinload(Order.lines).joinedload(OrderLine.product, innerjoin=True),
)
DETAIL_OPTIONS = (
    *SUMMARY_OPTIONS,
    selectinload(Order.events),
    joinedload(Order.dispute).options(selectinload(Dispute.lines), selectinload(Dispute.photos)),
    joinedload(Order.rating),
    joinedload(Order.refund),
    joinedload(Order.payout),
)


class DeadlineKind(StrEnum):
    PAYMENT = "payment"
    SHIPPING = "shipping"
    AUTO_CANCEL = "auto_cancel"
    AUTO_CONFIRM = "auto_confirm"


@dataclass(frozen=True)
class Deadline:
    kind: DeadlineKind
    due_at: datetime


@dataclass(frozen=True)
class OrderView:
    """The attributes of `order`, plus those that depend on which party reads it."""

    order: Order
    actor: OrderActor

    def __getattr__(self, name: str) -> Any:
        return getattr(self.order, name)

    @property
    def is_seller(self) -> bool:
        return self.actor is OrderActor.SELLER

    @property
    def side(self) -> OrderSide:
        return OrderSide.SELLING if self.is_seller else OrderSide.BUYING

    @property
    def counterparty(self) -> Pharmacy:
        return self.order.buyer if self.is_seller else self.order.seller

    @property
    def deadline(self) -> Deadline | None:
        return get_next_deadline(self.order)

    @property
    def allowed_actions(self) -> list[OrderAction]:
        return list_allowed_actions(self.order, self.actor)

    @property
    def shipment(self) -> Shipment | None:
        """Hide a shipment that has no label yet, and the label of a cancelled order."""
        shipment = self.order.shipment
        if shipment is None or shipment.status is ShipmentStatus.REQUESTED:
            return None
        return None if self.order.status is OrderStatus.CANCELLED else shipment

    @property
    def label_url(self) -> str | None:
        is_printable = self.is_seller and self.order.status is OrderStatus.SHIPPED
        return self.shipment.label_url if is_printable and self.shipment else None

    @property
    def overpayment_refunds(self) -> Sequence[Refund]:
        """The refunds of the checkout's late, second or wrong charges, for the buyer only."""
        if self.is_seller:
            return []
        statement = select(Refund).filter_by(checkout_id=self.order.checkout_id, order_id=None)
        return session.scalars(statement.order_by(Refund.created_at)).all()

    @property
    def payout_hold_reason(self) -> PayoutHoldReason | None:
        payout = self.order.payout
        if not self.is_seller or payout is None or payout.sent_at is not None:
            return None
        reason = session.scalar(select(build_hold_reason(payout.pharmacy_id)))
        return PayoutHoldReason(reason) if reason else None

    @property
    def settlement(self) -> Order | None:
        return self.order if self.is_open_sale else None

    @property
    def buyer_invoice_details(self) -> dict[str, Any] | None:
        if not self.is_open_sale:
            return None
        return {**self.order.buyer_address, "tax_no": self.order.buyer.tax_no}

    @property
    def is_open_sale(self) -> bool:
        """Whether the reader is the seller, and has been or may still be paid."""
        return self.is_seller and self.order.status not in REVERTED_STATUSES


def get_next_deadline(order: Order) -> Deadline | None:
    due_at: datetime | None
    if order.status is OrderStatus.AWAITING_PAYMENT:
        kind, due_at = DeadlineKind.PAYMENT, order.checkout.expires_at
    elif is_shipping_overdue(order):
        kind, due_at = DeadlineKind.AUTO_CANCEL, order.auto_cancel_at
    elif is_awaiting_carrier_scan(order):
        kind, due_at = DeadlineKind.SHIPPING, order.shipping_deadline_at
    else:
        kind, due_at = DeadlineKind.AUTO_CONFIRM, order.auto_confirm_at
    return Deadline(kind, due_at) if due_at else None


def list_orders(
    pharmacy: Pharmacy, side: OrderSide, status: OrderStatus | None, cursor: str | None, limit: int
) -> Page[OrderView]:
    statement = select(Order).where(build_side_condition(pharmacy, side)).options(*SUMMARY_OPTIONS)
    if status is not None:
        statement = statement.where(Order.status == status)
    page = paginate(statement, (Order.created_at, Order.id), cursor, limit, descending=True)
    views = [OrderView(order, get_actor(order, pharmacy)) for order in page.items]
    return Page(views, page.next_cursor)


def get_order(pharmacy: Pharmacy, order_id: UUID) -> OrderView:
    order = get_one_or_404(
        select(Order)
        .where(Order.id == order_id, build_party_condition(pharmacy))
        .options(*DETAIL_OPTIONS)
        .execution_options(populate_existing=True)
    )
    return OrderView(order, get_actor(order, pharmacy))
