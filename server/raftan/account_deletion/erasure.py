"""Erases a member's personal data in one transaction."""

from uuid import UUID, uuid4

from sqlalchemy import delete, exists, literal, select, update
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import InstrumentedAttribute

from raftan.account_deletion.blockers import DeletionBlockers, count_deletion_blockers
from raftan.auth.sessions import delete_auth_sessions
from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.members.accounts import lock_account
from raftan.models.auth import AuthSession, VerificationCode
from raftan.models.catalog import Product
from raftan.models.checkout import CartLine
from raftan.models.disputes import Dispute
from raftan.models.invoices import Invoice
from raftan.models.members import IbanChange, Member, MemberStatus, Pharmacy
from raftan.models.notifications import DeviceToken, Notification
from raftan.models.offers import Offer, OfferStatus
from raftan.models.orders import Order
from raftan.models.ratings import Rating
from raftan.models.shopping_lists import ShoppingList
from raftan.models.staff import StaffDecision
from raftan.models.stock_alerts import StockAlert
from raftan.models.support import SupportThread
from raftan.models.uploads import Upload
from raftan.offers.stock import lock_matching_offers
from raftan.offers.visibility import set_status
from raftan.realtime import STAFF_ROOM, publish_change
from raftan.uploads.storage import delete_uploads

# The rows that reference the member or the pharmacy through these columns are deleted.
MEMBER_OWNER_COLUMNS = (DeviceToken.member_id, Notification.member_id, SupportThread.member_id)
PHARMACY_OWNER_COLUMNS = (
    ShoppingList.pharmacy_id,
    IbanChange.pharmacy_id,
    StockAlert.pharmacy_id,
)

ERASED_NAME = "—"

DELETION_BLOCKED = ErrorType(
    409,
    "deletion_blocked",
    LocalizedText(
        tr="Açık siparişiniz, bekleyen ödemeniz veya iadeniz varken hesabınız silinemez.",
        en="Your account cannot be deleted while an order, a payout or a refund is open.",
    ),
)


def delete_account(member: Member) -> None:
    lock_account(member)
    if member.pharmacy is not None:
        withdraw_from_market(member.pharmacy)
        if count_deletion_blockers(member) != DeletionBlockers():
            raise ApiError(DELETION_BLOCKED)
        erase_pharmacy(member.pharmacy)

    delete_staff_notifications(member)
    delete_owned_rows(MEMBER_OWNER_COLUMNS, member.id)
    # An invoice is the buyer's financial record.
    is_invoice = select(Invoice).where(Invoice.upload_id == Upload.id).exists()
    delete_uploads((Upload.owner_id == member.id) & ~is_invoice)
    delete_auth_sessions(AuthSession.member_id == member.id)
    session.execute(delete(VerificationCode).filter_by(email=member.email))
    member.email = member.reject_reason = None
    member.auth_subject = str(uuid4())
    # No check of an approved status passes for a deleted member.
    member.status = MemberStatus.REJECTED
    member.deleted_at = get_current_time()
    publish_change(STAFF_ROOM, "staff", member.id)
    publish_change(STAFF_ROOM, "threads")
    session.commit()


def withdraw_from_market(pharmacy: Pharmacy) -> None:
    """Delete the cart and the offers. Their row locks wait for any order that is being created."""
    session.execute(delete(CartLine).filter_by(member_id=pharmacy.member_id))
    for offer in lock_matching_offers(
        (Offer.seller_pharmacy_id == pharmacy.id) & (Offer.status != OfferStatus.DELETED)
    ):
        set_status(offer, OfferStatus.DELETED)


def erase_pharmacy(pharmacy: Pharmacy) -> None:
    """Keep the name and tax number only if an order needs them as a financial record."""
    erase_order_details(pharmacy)
    erase_decision_values(pharmacy)
    erase_decision_reasons(pharmacy)
    delete_owned_rows(PHARMACY_OWNER_COLUMNS, pharmacy.id)
    if not session.scalar(select(exists().where(Order.has_party(pharmacy.id)))):
        pharmacy.name, pharmacy.tax_no = ERASED_NAME, ""
    pharmacy.license_no = pharmacy.address = pharmacy.phone = pharmacy.iban = ""
    pharmacy.license_doc_path = pharmacy.verified_at = None
    pharmacy.phone_verified = False


def erase_order_details(pharmacy: Pharmacy) -> None:
    """Erase the member's phone number, and free text by or about the member, from its orders."""
    is_purchase = Order.buyer_pharmacy_id == pharmacy.id
    is_sale = Order.seller_pharmacy_id == pharmacy.id
    blank_phone = literal({"phone": ""}, JSONB)
    statements = [
        update(Order)
        .where(is_purchase)
        .values(buyer_address=Order.buyer_address.concat(blank_phone)),
        update(Order)
        .where(is_sale)
        .values(seller_address=Order.seller_address.concat(blank_phone)),
        update(Rating).where(Rating.order.has(is_purchase)).values(comment=None),
        update(Dispute).where(Dispute.order.has(is_purchase)).values(note=""),
        update(Dispute).where(Dispute.order.has(is_sale)).values(seller_answer=None),
        update(Dispute)
        .where(Dispute.order.has(Order.has_party(pharmacy.id)))
        .values(resolution_note=None),
    ]
    for statement in statements:
        session.execute(statement, execution_options={"synchronize_session": False})


def erase_decision_values(pharmacy: Pharmacy) -> None:
    """Erase the names, addresses, phone numbers and IBANs that staff decisions quote."""
    subject_ids = [pharmacy.id, *(change.id for change in pharmacy.iban_changes)]
    session.execute(
        update(StaffDecision)
        .where(
            StaffDecision.member_id == pharmacy.member_id, StaffDecision.subject_id.in_(subject_ids)
        )
        .values(subject_label=None, changes={})
    )


def erase_decision_reasons(pharmacy: Pharmacy) -> None:
    """Erase staff's free text about the member. A reason about a catalog product remains."""
    member_id = pharmacy.member_id
    session.execute(
        update(StaffDecision)
        .where(
            (StaffDecision.member_id == member_id) | (StaffDecision.counterparty_id == member_id),
            ~exists().where(Product.id == StaffDecision.subject_id),
        )
        .values(reason=None),
        execution_options={"synchronize_session": False},
    )


def delete_staff_notifications(member: Member) -> None:
    """Delete the unread notifications that would open one of the member's deleted threads."""
    thread_ids = select(SupportThread.id).filter_by(member_id=member.id)
    session.execute(
        delete(Notification).where(
            Notification.target_id.in_(thread_ids), Notification.read_at.is_(None)
        )
    )


def delete_owned_rows(
    owner_columns: tuple[InstrumentedAttribute[UUID], ...], owner_id: UUID
) -> None:
    for column in owner_columns:
        session.execute(delete(column.class_).where(column == owner_id))
