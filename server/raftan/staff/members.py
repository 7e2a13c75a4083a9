"""Finds a member, and locks one for a decision."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.orm import contains_eager

from raftan.database import get_one_or_404, session, with_row_lock
from raftan.errors import ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.models.members import Member, MemberRole, Pharmacy
from raftan.models.offers import Offer, OfferStatus
from raftan.models.orders import Order, OrderStatus
from raftan.models.transfers import Payout, TransferStatus
from raftan.pagination import Page, paginate
from raftan.payments.sums import sum_kurus
from raftan.staff.member_search import match_member
from raftan.staff.pharmacy_records import PharmacyRecord, load_pharmacy_records
from raftan.staff.versions import compute_version

# True from the payment until the carrier scans the label.
IS_UNSHIPPED = Order.auto_cancel_at.is_not(None)

NEVER_APPROVED = ErrorType(
    409,
    "never_approved",
    LocalizedText(
        tr="Bu üyenin başvurusu henüz onaylanmadı.",
        en="This member's application has not been approved.",
    ),
)


@dataclass(frozen=True)
class MemberActivity:
    """What a suspension would affect."""

    active_offer_count: int
    unpaid_order_count: int
    unshipped_sale_count: int
    unsent_payout_kurus: int


@dataclass(frozen=True)
class MemberDetail:
    member: Member
    version: str | None
    record: PharmacyRecord | None
    activity: MemberActivity | None


def select_members() -> Select[Member]:
    return select(Member).where(Member.role == MemberRole.MEMBER, Member.deleted_at.is_(None))


def select_members_with_pharmacy() -> Select[Member]:
    return select_members().outerjoin(Member.pharmacy).options(contains_eager(Member.pharmacy))


def list_members(q: str, cursor: str | None, limit: int) -> Page[Member]:
    statement = select_members_with_pharmacy().where(match_member(q))
    return paginate(statement, [Member.created_at, Member.id], cursor, limit, descending=True)


def get_member_detail(member_id: UUID) -> MemberDetail:
    member = get_one_or_404(select_members_with_pharmacy().where(Member.id == member_id))
    if member.pharmacy is None:
        return MemberDetail(member, None, None, None)
    [record] = load_pharmacy_records([member.pharmacy])
    version = compute_pharmacy_version(member.pharmacy)
    return MemberDetail(member, version, record, get_member_activity(member.pharmacy.id))


def compute_pharmacy_version(pharmacy: Pharmacy) -> str:
    return compute_version(
        pharmacy.name, pharmacy.phone, pharmacy.city, pharmacy.district, pharmacy.address
    )


def get_member_activity(pharmacy_id: UUID) -> MemberActivity:
    def select_count(*conditions: ColumnElement[bool]) -> Select[int]:
        return select(func.count()).where(*conditions)

    statements = [
        select_count(Offer.seller_pharmacy_id == pharmacy_id, Offer.status == OfferStatus.ACTIVE),
        select_count(Order.has_party(pharmacy_id), Order.status == OrderStatus.AWAITING_PAYMENT),
        select_count(Order.seller_pharmacy_id == pharmacy_id, IS_UNSHIPPED),
        select(sum_kurus(Payout.amount_kurus)).where(
            Payout.pharmacy_id == pharmacy_id, Payout.status != TransferStatus.SENT
        ),
    ]
    row = session.execute(select(*(statement.scalar_subquery() for statement in statements))).one()
    return MemberActivity(*row)


def lock_member_pharmacy(member_id: UUID) -> Pharmacy:
    """Lock the member, then the pharmacy. Every decision about an account starts here."""
    get_one_or_404(with_row_lock(select_members().where(Member.id == member_id)))
    return get_one_or_404(with_row_lock(select(Pharmacy).filter_by(member_id=member_id)))


def lock_verified_pharmacy(member_id: UUID) -> Pharmacy:
    """Lock an approved or suspended member, then the pharmacy."""
    pharmacy = lock_member_pharmacy(member_id)
    if pharmacy.verified_at is None:
        raise ApiError(NEVER_APPROVED)
    return pharmacy
