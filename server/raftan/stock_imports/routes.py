from typing import Any

from flask import Response
from flask_smorest import Blueprint
from werkzeug.datastructures import FileStorage

from raftan.app_context import get_settings
from raftan.auth.access import get_current_pharmacy, get_member_key, require_approved
from raftan.downloads import XLSX_CONTENT_TYPE, send_generated_file
from raftan.extensions import limiter
from raftan.i18n import get_request_language
from raftan.schema_fields import FILE_SCHEMA
from raftan.stock_imports import preview, publishing, schemas, template
from raftan.stock_imports.planning import RowPlan
from raftan.stock_imports.rows import SourceRow
from raftan.uploads.routes import raise_request_size_limit
from raftan.uploads.schemas import UploadRequestSchema

blueprint = Blueprint("stock_imports", __name__)
blueprint.before_request(raise_request_size_limit)

limit_imports_per_member = limiter.limit(
    lambda: get_settings().stock_import_rate_limit, key_func=get_member_key
)


@blueprint.post("/stock-imports/file-previews")
@require_approved
@limit_imports_per_member
@blueprint.arguments(UploadRequestSchema, location="files", as_kwargs=True)
@blueprint.arguments(schemas.ImportFileQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.ImportPreviewSchema)
def preview_file(file: FileStorage, **options: int) -> dict[str, Any]:
    """Read a stock file of at most 10 MB and 10,000 rows, and say what each row would become."""
    return preview.preview_file(get_current_pharmacy(), file.read(), **options)


@blueprint.post("/stock-imports/row-previews")
@require_approved
@limit_imports_per_member
@blueprint.arguments(schemas.ImportSourceRowsSchema, as_kwargs=True)
@blueprint.response(200, schemas.ImportRowsSchema)
def preview_rows(rows: list[SourceRow]) -> dict[str, list[RowPlan]]:
    """Preview corrected rows. Send the other rows of their barcodes too, to detect duplicates."""
    return {"rows": preview.preview_rows(get_current_pharmacy(), rows)}


@blueprint.post("/stock-imports")
@require_approved
@limit_imports_per_member
@blueprint.arguments(schemas.ImportRequestSchema, as_kwargs=True)
@blueprint.response(200, schemas.ImportResultSchema)
def publish_rows(**fields: Any) -> publishing.ImportResult:
    """Create or update an offer per row. Repeating the request duplicates nothing."""
    return publishing.publish_rows(get_current_pharmacy(), **fields)


@blueprint.get("/stock-imports/template")
@require_approved
@blueprint.response(200, FILE_SCHEMA, content_type=XLSX_CONTENT_TYPE)
def download_template() -> Response:
    """Return an empty stock table, as XLSX."""
    return send_generated_file(template.create_template(get_request_language()), XLSX_CONTENT_TYPE)
