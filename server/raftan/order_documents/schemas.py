from marshmallow import Schema, fields

from raftan.uploads.schemas import UploadSchema


class InvoiceRequestSchema(Schema):
    upload_id = fields.UUID(required=True)


class OrderDocumentsSchema(Schema):
    invoice = fields.Nested(UploadSchema, required=True, allow_none=True)
    is_invoiceable = fields.Boolean(
        required=True, metadata={"description": "The seller may attach or replace the invoice."}
    )
    has_packing_slip = fields.Boolean(required=True)
