"""Submits, corrects and resubmits a membership application."""

from typing import Any
from uuid import UUID

from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.members.accounts import lock_account, publish_account_change
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.uploads import Upload
from raftan.uploads.attachments import attach_uploads
from raftan.uploads.content import JPEG, PDF
from raftan.uploads.storage import delete_uploads

ALREADY_APPROVED = ErrorType(
    409,
    "already_approved",
    LocalizedText(
        tr="Başvurunuz zaten onaylandı. Bilgilerinizi değiştirmek için desteğe yazın.",
        en="Your application is already approved. Write to support to change your details.",
    ),
)


def submit_application(member: Member, license_upload_id: UUID, details: dict[str, Any]) -> Member:
    """Save `details` as the member's pharmacy. A correction keeps its position in the queue."""
    lock_account(member)
    if member.status not in (MemberStatus.PENDING, MemberStatus.REJECTED):
        raise ApiError(ALREADY_APPROVED)

    license_doc_path = replace_license_document(member, license_upload_id)
    pharmacy = member.pharmacy or Pharmacy()
    apply_pharmacy_details(pharmacy, details)
    pharmacy.license_doc_path = license_doc_path
    pharmacy.terms_accepted_at = get_current_time()
    if member.status is MemberStatus.REJECTED:
        pharmacy.submitted_at = get_current_time()

    member.pharmacy = pharmacy
    member.status = MemberStatus.PENDING
    member.reject_reason = None
    publish_account_change(member)
    session.commit()
    session.expire(pharmacy, ["license_document"])
    return member


def apply_pharmacy_details(pharmacy: Pharmacy, details: dict[str, Any]) -> None:
    """Assign `details`. A different phone number resets `phone_verified`. The caller commits."""
    if details["phone"] != pharmacy.phone:
        pharmacy.phone_verified = False
    for name, value in details.items():
        setattr(pharmacy, name, value)


def replace_license_document(member: Member, upload_id: UUID) -> str:
    """Attach the upload in place of the previous one, and return its path. The caller commits."""
    previous = member.pharmacy.license_document if member.pharmacy else None
    if previous and previous.id == upload_id:
        return previous.path
    [upload] = attach_uploads(member, [upload_id], content_types=[PDF, JPEG])
    if previous:
        delete_uploads(Upload.id == previous.id)
    return upload.path
