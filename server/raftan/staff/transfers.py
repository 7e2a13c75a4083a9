"""The queue of failed refunds and payouts."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, Subquery, select, union_all
from sqlalchemy.orm import joinedload

from raftan.database import session
from raftan.models.checkout import Checkout
from raftan.models.members import Member, Pharmacy
from raftan.models.staff import StaffAction
from raftan.models.transfers import Payout, Refund, TransferStatus
from raftan.pagination import Page, paginate
from raftan.payments.announcements import get_recipient
from raftan.payments.retries import retry_transfer
from raftan.staff.decisions import record_decision


class TransferKind(StrEnum):
    REFUND = "refund"
    PAYOUT = "payout"


@dataclass(frozen=True)
class FailedTransfer:
    kind: TransferKind
    transfer: Refund | Payout
    recipient: Pharmacy

    @property
    def order_number(self) -> int | None:
        return self.transfer.order.number if self.transfer.order else None


def build_failed_transfer_keys() -> Subquery:
    return union_all(
        select(Refund.id, Refund.created_at).where(Refund.status == TransferStatus.FAILED),
        select(Payout.id, Payout.created_at).where(Payout.status == TransferStatus.FAILED),
    ).subquery()


def select_failed_transfer_ids() -> Select[UUID]:
    return select(build_failed_transfer_keys().c.id)


def list_failed_transfers(cursor: str | None, limit: int) -> Page[FailedTransfer]:
    keys = build_failed_transfer_keys()
    page = paginate(select(keys.c.id), [keys.c.created_at, keys.c.id], cursor, limit)
    refunds = (
        select(Refund, Pharmacy)
        .join(Refund.checkout)
        .join(Pharmacy, Pharmacy.id == Checkout.buyer_pharmacy_id)
        .where(Refund.id.in_(page.items))
        .options(joinedload(Refund.order))
    )
    payouts = (
        select(Payout, Pharmacy)
        .join(Payout.pharmacy)
        .where(Payout.id.in_(page.items))
        .options(joinedload(Payout.order))
    )
    transfers_by_id = {
        transfer.id: FailedTransfer(kind, transfer, recipient)
        for kind, rows in (
            (TransferKind.REFUND, session.execute(refunds)),
            (TransferKind.PAYOUT, session.execute(payouts)),
        )
        for transfer, recipient in rows
    }
    return Page([transfers_by_id[transfer_id] for transfer_id in page.items], page.next_cursor)


def retry_failed_transfer(staff: Member, transfer_id: UUID) -> None:
    transfer = retry_transfer(transfer_id)
    record_decision(
        staff,
        StaffAction.RETRY_TRANSFER,
        transfer.id,
        get_recipient(transfer).member_id,
        subject_label=str(transfer.order.number) if transfer.order else None,
    )
    session.commit()
