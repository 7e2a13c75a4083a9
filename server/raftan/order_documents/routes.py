from uuid import UUID

from flask import Response
from flask_smorest import Blueprint

from raftan.app_context import get_settings
from raftan.auth.access import (
    get_current_pharmacy,
    get_member_key,
    require_approved_or_suspended,
)
from raftan.downloads import send_generated_file
from raftan.extensions import limiter
from raftan.i18n import get_request_language
from raftan.order_documents import invoices
from raftan.order_documents.packing_slip import create_packing_slip
from raftan.order_documents.pick_list import create_pick_list
from raftan.order_documents.schemas import InvoiceRequestSchema, OrderDocumentsSchema
from raftan.schema_fields import FILE_SCHEMA
from raftan.uploads.content import PDF

blueprint = Blueprint("order_documents", __name__)

limit_renders_per_member = limiter.limit(
    lambda: get_settings().pdf_rate_limit_per_member, key_func=get_member_key
)


@blueprint.get("/orders/<uuid:order_id>/documents")
@require_approved_or_suspended
@blueprint.response(200, OrderDocumentsSchema)
def get_order_documents(order_id: UUID) -> invoices.OrderDocuments:
    """Return the order's invoice, and which documents apply in its status."""
    return invoices.get_documents(get_current_pharmacy(), order_id)


@blueprint.put("/orders/<uuid:order_id>/invoice")
@require_approved_or_suspended
@blueprint.arguments(InvoiceRequestSchema, as_kwargs=True)
@blueprint.response(200, OrderDocumentsSchema)
def attach_invoice(order_id: UUID, upload_id: UUID) -> invoices.OrderDocuments:
    """Attach an uploaded PDF as the invoice of a sale, replacing any earlier one."""
    invoices.attach_invoice(get_current_pharmacy(), order_id, upload_id)
    return invoices.get_documents(get_current_pharmacy(), order_id)


@blueprint.get("/orders/<uuid:order_id>/packing-slip")
@require_approved_or_suspended
@limit_renders_per_member
@blueprint.response(200, FILE_SCHEMA, content_type=PDF)
def download_packing_slip(order_id: UUID) -> Response:
    """Return the packing slip of a paid or shipped sale."""
    file = create_packing_slip(get_current_pharmacy(), order_id, get_request_language())
    return send_generated_file(file, PDF)


@blueprint.get("/orders/pick-list")
@require_approved_or_suspended
@limit_renders_per_member
@blueprint.response(200, FILE_SCHEMA, content_type=PDF)
def download_pick_list() -> Response:
    """Return one pick list for the sales that await shipment."""
    file = create_pick_list(get_current_pharmacy(), get_request_language())
    return send_generated_file(file, PDF)
