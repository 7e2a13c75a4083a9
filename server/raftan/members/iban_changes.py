"""A member's request for another payout IBAN. Staff decide it."""

from sqlalchemy import select

from raftan.auth.verification_codes import consume_verification_code, send_verification_code
from raftan.database import session
from raftan.errors import ALREADY_DECIDED, ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.members.accounts import lock_account, publish_account_change
from raftan.members.tasks import announce_iban_change
from raftan.models.auth import CodePurpose
from raftan.models.members import IbanChange, IbanChangeStatus, Member, Pharmacy
from raftan.realtime import get_member_room, publish_change
from raftan.task_queue import enqueue_after_commit

SAME_IBAN = ErrorType(
    422,
    "same_iban",
    LocalizedText(tr="Bu IBAN zaten kayıtlı.", en="This is already your IBAN."),
)
IBAN_CHANGE_PENDING = ErrorType(
    409,
    "iban_change_pending",
    LocalizedText(
        tr="İncelenen bir IBAN değişikliğiniz var. Yenisi için önce onu geri çekin.",
        en="An IBAN change is already in review. Withdraw it before you request another.",
    ),
)


def send_iban_change_code(pharmacy: Pharmacy, iban: str) -> None:
    verify_change_is_possible(pharmacy, iban)
    member = pharmacy.member
    send_verification_code(str(member.email), CodePurpose.IBAN_CHANGE, member.language)


def request_iban_change(pharmacy: Pharmacy, iban: str, code: str) -> Member:
    member = pharmacy.member
    lock_account(member)
    verify_change_is_possible(pharmacy, iban)
    consume_verification_code(str(member.email), CodePurpose.IBAN_CHANGE, code)
    change = IbanChange(pharmacy=pharmacy, iban=iban)
    session.add(change)
    session.flush()
    enqueue_after_commit(announce_iban_change, str(change.id))
    return commit_iban_change(pharmacy)


def cancel_iban_change(pharmacy: Pharmacy) -> Member:
    lock_account(pharmacy.member)
    change = find_pending_change(pharmacy)
    if change is None:
        raise ApiError(ALREADY_DECIDED)
    change.status = IbanChangeStatus.CANCELLED
    return commit_iban_change(pharmacy)


def verify_change_is_possible(pharmacy: Pharmacy, iban: str) -> None:
    if iban == pharmacy.iban:
        raise ApiError(SAME_IBAN, field="iban")
    if find_pending_change(pharmacy):
        raise ApiError(IBAN_CHANGE_PENDING)


def find_pending_change(pharmacy: Pharmacy) -> IbanChange | None:
    return session.scalar(
        select(IbanChange).filter_by(pharmacy_id=pharmacy.id, status=IbanChangeStatus.PENDING)
    )


def commit_iban_change(pharmacy: Pharmacy) -> Member:
    publish_account_change(pharmacy.member)
    # The wallet shows that a pending change holds payouts.
    publish_change(get_member_room(pharmacy.member_id), "wallet")
    session.commit()
    return pharmacy.member
