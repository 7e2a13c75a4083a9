"""The threads of all members, as staff work through them."""

from enum import StrEnum

from sqlalchemy import ColumnElement, String, cast, func

from raftan.models.members import Member, Pharmacy
from raftan.models.orders import Order
from raftan.models.support import SupportThread, ThreadStatus
from raftan.pagination import Page, paginate
from raftan.support.threads import select_threads


class InboxQueue(StrEnum):
    WAITING = "waiting"
    ANSWERED = "answered"
    CLOSED = "closed"


def list_inbox_threads(
    agent: Member, queue: InboxQueue, search_text: str, cursor: str | None, limit: int
) -> Page[SupportThread]:
    """List waiting threads by longest wait, and the other queues by latest change."""
    statement = select_threads(agent)
    if search_text:
        statement = statement.where(create_search_condition(search_text))

    if queue is InboxQueue.WAITING:
        statement = statement.where(SupportThread.waiting_since_at.is_not(None))
        return paginate(
            statement, (SupportThread.waiting_since_at, SupportThread.id), cursor, limit
        )

    status = ThreadStatus.CLOSED if queue is InboxQueue.CLOSED else ThreadStatus.OPEN
    statement = statement.where(
        SupportThread.status == status, SupportThread.waiting_since_at.is_(None)
    )
    sort_key = (SupportThread.updated_at, SupportThread.id)
    return paginate(statement, sort_key, cursor, limit, descending=True)


def create_search_condition(search_text: str) -> ColumnElement[bool]:
    folded_text = func.fold_text(search_text)
    is_matching_pharmacy = func.strpos(func.fold_text(Pharmacy.name), folded_text) > 0
    is_matching_email = func.strpos(Member.email, folded_text) > 0
    # The app shows an order number in groups of three digits.
    is_matching_order = cast(Order.number, String) == search_text.replace(" ", "")
    return (
        (func.strpos(SupportThread.folded_subject, folded_text) > 0)
        | SupportThread.member.has(is_matching_email | Member.pharmacy.has(is_matching_pharmacy))
        | SupportThread.order.has(is_matching_order)
    )
