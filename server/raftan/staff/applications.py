"""The queue of membership applications."""

from dataclasses import dataclass
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import Select, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import contains_eager

from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import ALREADY_DECIDED, ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.staff import StaffAction
from raftan.pagination import Page, paginate
from raftan.staff.decisions import record_decision
from raftan.staff.member_search import match_member
from raftan.staff.members import lock_member_pharmacy
from raftan.staff.notification_types import (
    APPLICATION_APPROVED,
    APPLICATION_REJECTED,
    announce_account_change,
)
from raftan.staff.pharmacy_records import PharmacyRecord, load_pharmacy_records
from raftan.staff.versions import compute_version, verify_version

LICENSE_IN_USE = ErrorType(
    409,
    "license_in_use",
    LocalizedText(
        tr="Bu ruhsat numarası onaylı başka bir eczaneye ait.",
        en="This licence number belongs to another approved pharmacy.",
    ),
)


@dataclass(frozen=True)
class Application:
    member: Member
    record: PharmacyRecord
    version: str


def select_pending_applications() -> Select[Pharmacy]:
    return (
        select(Pharmacy)
        .join(Pharmacy.member)
        .where(
            Pharmacy.verified_at.is_(None),
            Member.status == MemberStatus.PENDING,
            Member.deleted_at.is_(None),
        )
    )


def list_applications(q: str, cursor: str | None, limit: int) -> Page[Application]:
    statement = (
        select_pending_applications()
        .where(match_member(q))
        .options(contains_eager(Pharmacy.member))
    )
    page = paginate(statement, [Pharmacy.submitted_at, Pharmacy.id], cursor, limit)
    applications = [
        Application(record.pharmacy.member, record, compute_application_version(record.pharmacy))
        for record in load_pharmacy_records(page.items)
    ]
    return Page(applications, page.next_cursor)


def approve_application(staff: Member, member_id: UUID, version: str) -> None:
    pharmacy = lock_pending_application(member_id, version)
    pharmacy.verified_at = get_current_time()
    try:
        # The unique index on verified licence numbers also orders two concurrent approvals.
        session.flush()
    except IntegrityError as error:
        session.rollback()
        if isinstance(error.orig, UniqueViolation):
            raise ApiError(LICENSE_IN_USE) from error
        raise
    pharmacy.member.status = MemberStatus.APPROVED
    pharmacy.member.reject_reason = None
    record_decision(staff, StaffAction.APPROVE_APPLICATION, pharmacy.id, member_id)
    announce_account_change(pharmacy.member, APPLICATION_APPROVED)
    session.commit()


def reject_application(staff: Member, member_id: UUID, version: str, reason: str) -> None:
    pharmacy = lock_pending_application(member_id, version)
    pharmacy.member.status = MemberStatus.REJECTED
    pharmacy.member.reject_reason = reason
    record_decision(staff, StaffAction.REJECT_APPLICATION, pharmacy.id, member_id, reason)
    announce_account_change(pharmacy.member, APPLICATION_REJECTED, reason=reason)
    session.commit()


def lock_pending_application(member_id: UUID, version: str) -> Pharmacy:
    pharmacy = lock_member_pharmacy(member_id)
    if pharmacy.member.status is not MemberStatus.PENDING:
        raise ApiError(ALREADY_DECIDED)
    verify_version(compute_application_version(pharmacy), version)
    return pharmacy


def compute_application_version(pharmacy: Pharmacy) -> str:
    return compute_version(
        pharmacy.submitted_at,
        pharmacy.name,
        pharmacy.license_no,
        pharmacy.tax_no,
        pharmacy.city,
        pharmacy.district,
        pharmacy.address,
        pharmacy.phone,
        pharmacy.iban,
        pharmacy.license_doc_path,
    )
