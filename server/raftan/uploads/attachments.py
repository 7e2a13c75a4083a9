"""Attaches uploads to a record, and decides who may read them."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import exists, select

from raftan.clock import get_current_time
from raftan.database import get_one_or_404, session, with_row_lock
from raftan.errors import ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.models.members import Member, MemberRole
from raftan.models.orders import Order
from raftan.models.uploads import Upload

UPLOAD_UNAVAILABLE = ErrorType(
    422,
    "upload_unavailable",
    LocalizedText(
        tr="Eklediğiniz dosya artık kullanılamıyor. Kaldırıp yeniden ekleyin.",
        en="The attached file is no longer available. Remove it and attach it again.",
    ),
)
WRONG_UPLOAD_TYPE = ErrorType(
    422,
    "wrong_upload_type",
    LocalizedText(
        tr="Bu türde bir dosya buraya eklenemez.", en="This kind of file cannot be attached here."
    ),
)


def attach_uploads(
    owner: Member,
    upload_ids: Sequence[UUID],
    *,
    content_types: Collection[str],
    order_id: UUID | None = None,
) -> list[Upload]:
    """Mark unattached uploads of `owner` as attached, and return them. The caller commits.

    An upload is attached once. With `order_id`, both parties of that order may read it.
    """
    unique_ids = list(dict.fromkeys(upload_ids))
    statement = (
        select(Upload)
        .where(Upload.id.in_(unique_ids), Upload.owner_id == owner.id, Upload.attached_at.is_(None))
        .order_by(Upload.id)
    )
    uploads_by_id = {upload.id: upload for upload in session.scalars(with_row_lock(statement))}
    if len(uploads_by_id) < len(unique_ids):
        raise ApiError(UPLOAD_UNAVAILABLE)
    if any(upload.content_type not in content_types for upload in uploads_by_id.values()):
        raise ApiError(WRONG_UPLOAD_TYPE)

    for upload in uploads_by_id.values():
        upload.attached_at = get_current_time()
        upload.order_id = order_id
    return [uploads_by_id[upload_id] for upload_id in unique_ids]


def get_readable_upload(member: Member, upload_id: UUID) -> Upload:
    """Return the upload if `member` is its owner, staff, or a party of its order."""
    statement = select(Upload).filter_by(id=upload_id)
    if member.role is MemberRole.STAFF:
        return get_one_or_404(statement)

    is_readable = Upload.owner_id == member.id
    if pharmacy := member.pharmacy:
        is_readable |= exists().where(
            Order.id == Upload.order_id,
            Order.has_party(pharmacy.id),
        )
    return get_one_or_404(statement.where(is_readable))
