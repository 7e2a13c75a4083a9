from uuid import UUID

from flask import Response, request, send_file
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from raftan.app_context import get_settings
from raftan.auth.access import get_current_member, get_member_key, require_signed_in
from raftan.extensions import limiter
from raftan.models.uploads import Upload
from raftan.schema_fields import FILE_SCHEMA
from raftan.uploads.attachments import get_readable_upload
from raftan.uploads.content import JPEG, MAX_UPLOAD_BYTES, PDF
from raftan.uploads.schemas import UploadRequestSchema, UploadSchema
from raftan.uploads.storage import get_file_path, store_upload

MULTIPART_OVERHEAD_BYTES = 16 * 1024

blueprint = Blueprint("uploads", __name__)

limit_uploads_per_member = limiter.limit(
    lambda: get_settings().upload_rate_limit_per_member,
    key_func=get_member_key,
)


@blueprint.before_request
def raise_request_size_limit() -> None:
    request.max_content_length = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/uploads")
@require_signed_in
@limit_uploads_per_member
@blueprint.arguments(UploadRequestSchema, location="files", as_kwargs=True)
@blueprint.response(201, UploadSchema)
def create_upload(file: FileStorage) -> Upload:
    """Store a PDF or JPEG of at most 10 MB. It is deleted after a day unless it is attached."""
    return store_upload(get_current_member(), file.filename or "", file.read())


@blueprint.get("/uploads/<uuid:upload_id>")
@require_signed_in
@blueprint.response(200, FILE_SCHEMA, content_type=PDF)
@blueprint.alt_response(200, schema=FILE_SCHEMA, content_type=JPEG, success=True)
def download_upload(upload_id: UUID) -> Response:
    """Return the file to its owner, to staff, or to a party of the order that it is attached to."""
    upload = get_readable_upload(get_current_member(), upload_id)
    return send_file(
        get_file_path(upload.path),
        upload.content_type,
        as_attachment=True,
        download_name=upload.file_name,
    )
