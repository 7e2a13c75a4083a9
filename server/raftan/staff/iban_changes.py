"""The queue of IBAN change requests."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from raftan.database import get_one_or_404, session, with_row_lock
from raftan.errors import ALREADY_DECIDED, ApiError
from raftan.models.members import IbanChange, IbanChangeStatus, Member, Pharmacy
from raftan.models.staff import StaffAction
from raftan.pagination import Page, paginate
from raftan.realtime import get_member_room, publish_change
from raftan.staff.decisions import record_decision
from raftan.staff.member_search import match_member
from raftan.staff.members import lock_member_pharmacy
from raftan.staff.notification_types import IBAN_APPROVED, IBAN_REJECTED, announce_account_change
from raftan.staff.pharmacy_records import (
    OtherPharmacy,
    PharmacyRecord,
    count_other_pharmacies,
    load_pharmacy_records,
)
from raftan.staff.versions import compute_version, verify_version


@dataclass(frozen=True)
class IbanReview:
    change: IbanChange
    member: Member
    record: PharmacyRecord
    duplicate_iban_count: int
    version: str


def select_pending_iban_changes() -> Select[IbanChange]:
    """Account deletion deletes the member's requests, so `deleted_at` needs no condition."""
    return select(IbanChange).where(IbanChange.status == IbanChangeStatus.PENDING)


def list_iban_changes(q: str, cursor: str | None, limit: int) -> Page[IbanReview]:
    statement = (
        select_pending_iban_changes()
        .join(IbanChange.pharmacy)
        .join(Pharmacy.member)
        .where(match_member(q) | (IbanChange.iban == q.replace(" ", "").upper()))
        .options(contains_eager(IbanChange.pharmacy).contains_eager(Pharmacy.member))
    )
    page = paginate(statement, [IbanChange.created_at, IbanChange.id], cursor, limit)
    records = load_pharmacy_records([change.pharmacy for change in page.items])
    duplicate_counts = count_duplicate_ibans(page.items)
    reviews = [
        IbanReview(
            change,
            change.pharmacy.member,
            record,
            duplicate_counts.get(change.id, 0),
            compute_version(change.iban),
        )
        for change, record in zip(page.items, records, strict=True)
    ]
    return Page(reviews, page.next_cursor)


def count_duplicate_ibans(changes: list[IbanChange]) -> dict[UUID, int]:
    """Return, per change id, how many other pharmacies are paid to the requested IBAN."""
    statement = (
        select(IbanChange.id, count_other_pharmacies(OtherPharmacy.iban == IbanChange.iban))
        .join(IbanChange.pharmacy)
        .where(IbanChange.id.in_([change.id for change in changes]))
    )
    return dict(session.execute(statement).all())


def approve_iban_change(staff: Member, change_id: UUID, version: str) -> None:
    change = lock_pending_iban_change(change_id, version)
    member = change.pharmacy.member
    change.status = IbanChangeStatus.APPROVED
    change.pharmacy.iban = change.iban
    record_decision(
        staff, StaffAction.APPROVE_IBAN, change.id, member.id, subject_label=mask_iban(change.iban)
    )
    announce_account_change(member, IBAN_APPROVED, last_digits=change.iban[-4:])
    publish_change(get_member_room(member.id), "wallet")
    session.commit()


def reject_iban_change(staff: Member, change_id: UUID, version: str, reason: str) -> None:
    change = lock_pending_iban_change(change_id, version)
    member = change.pharmacy.member
    change.status = IbanChangeStatus.REJECTED
    change.reject_reason = reason
    record_decision(
        staff,
        StaffAction.REJECT_IBAN,
        change.id,
        member.id,
        reason,
        subject_label=mask_iban(change.iban),
    )
    announce_account_change(member, IBAN_REJECTED, reason=reason)
    publish_change(get_member_room(member.id), "wallet")
    session.commit()


def mask_iban(iban: str) -> str:
    """The audit record outlives the account, so it keeps no whole account number."""
    return f"{iban[:4]} •••• {iban[-4:]}"


def lock_pending_iban_change(change_id: UUID, version: str) -> IbanChange:
    statement = select(IbanChange).filter_by(id=change_id)
    lock_member_pharmacy(get_one_or_404(statement).pharmacy.member_id)
    change = get_one_or_404(with_row_lock(statement))
    if change.status is not IbanChangeStatus.PENDING:
        raise ApiError(ALREADY_DECIDED)
    verify_version(compute_version(change.iban), version)
    return change
