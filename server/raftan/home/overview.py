"""Collects everything that the home screen shows."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    String,
    bindparam,
    cast,
    func,
    literal,
    null,
    select,
    union_all,
)

from raftan.database import session
from raftan.models.checkout import Checkout, CheckoutStatus
from raftan.models.disputes import Dispute
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason
from raftan.models.orders import Order, OrderStatus
from raftan.offers.summaries import OfferSummary, list_newest_offers

RECENT_OFFER_COUNT = 12


class PendingActionType(StrEnum):
    """In the order of urgency."""

    PAY = "pay"
    SHIP = "ship"
    ANSWER_DISPUTE = "answer_dispute"
    CONFIRM_RECEIPT = "confirm_receipt"
    CHECK_STOCK = "check_stock"


@dataclass
class PendingAction:
    type: PendingActionType
    count: int
    deadline_at: datetime | None
    # The checkout, order or offer, if there is only one.
    target_id: UUID | None


@dataclass
class HomeOverview:
    pending_actions: list[PendingAction]
    recent_offers: list[OfferSummary]


def select_action(
    action_type: PendingActionType,
    id_column: SQLColumnExpression[UUID],
    deadline_column: SQLColumnExpression[Any] | None,
    *conditions: ColumnElement[bool],
) -> Select[*tuple[Any, ...]]:
    """Select the type, the row count, the earliest deadline and one id, if any row matches."""
    return (
        select(
            literal(action_type.value),
            func.count(),
            null() if deadline_column is None else func.min(deadline_column),
            func.min(cast(id_column, String)),
        )
        .where(*conditions)
        .having(func.count() > 0)
    )


PHARMACY_ID = bindparam("pharmacy_id", type_=Pharmacy.id.type)

PENDING_ACTIONS_QUERY = union_all(
    select_action(
        PendingActionType.PAY,
        Checkout.id,
        Checkout.expires_at,
        Checkout.buyer_pharmacy_id == PHARMACY_ID,
        Checkout.status == CheckoutStatus.OPEN,
    ),
    select_action(
        PendingActionType.SHIP,
        Order.id,
        Order.shipping_deadline_at,
        Order.seller_pharmacy_id == PHARMACY_ID,
        Order.status == OrderStatus.PAID,
    ),
    select_action(
        PendingActionType.ANSWER_DISPUTE,
        Order.id,
        None,
        Order.seller_pharmacy_id == PHARMACY_ID,
        Order.status == OrderStatus.DISPUTED,
        Order.dispute.has(Dispute.seller_answer.is_(None)),
    ),
    select_action(
        PendingActionType.CONFIRM_RECEIPT,
        Order.id,
        Order.auto_confirm_at,
        Order.buyer_pharmacy_id == PHARMACY_ID,
        Order.status == OrderStatus.DELIVERED,
    ),
    select_action(
        PendingActionType.CHECK_STOCK,
        Offer.id,
        None,
        Offer.seller_pharmacy_id == PHARMACY_ID,
        Offer.status == OfferStatus.PAUSED,
        Offer.pause_reason == PauseReason.ORDER_CANCELLED,
    ),
)


def list_pending_actions(pharmacy: Pharmacy) -> list[PendingAction]:
    rows = session.execute(PENDING_ACTIONS_QUERY, {"pharmacy_id": pharmacy.id})
    actions = [
        PendingAction(
            PendingActionType(action_type), count, deadline_at, UUID(row_id) if count == 1 else None
        )
        for action_type, count, deadline_at, row_id in rows
    ]
    return sorted(actions, key=lambda action: list(PendingActionType).index(action.type))


def get_home_overview(pharmacy: Pharmacy) -> HomeOverview:
    return HomeOverview(list_pending_actions(pharmacy), list_newest_offers(RECENT_OFFER_COUNT))
