from marshmallow import Schema, fields

from raftan.i18n import Language
from raftan.models.members import MemberRole, MemberStatus
from raftan.schema_fields import create_enum_field
from raftan.summary_schemas import PharmacySummarySchema


class OwnPharmacySchema(PharmacySummarySchema):
    license_no = fields.String(required=True)
    tax_no = fields.String(required=True)
    address = fields.String(required=True)
    phone = fields.String(required=True)
    iban = fields.String(required=True)


class MemberSchema(Schema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    role = create_enum_field(MemberRole, required=True)
    status = create_enum_field(MemberStatus, required=True)
    reject_reason = fields.String(required=True, allow_none=True)
    language = create_enum_field(Language, required=True)
    pharmacy = fields.Nested(OwnPharmacySchema, required=True, allow_none=True)
