from collections.abc import Callable
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from raftan.i18n import Language, LocalizedText
from raftan.members.identifiers import (
    normalize_iban,
    normalize_license_no,
    normalize_phone,
    normalize_tax_no,
)
from raftan.members.provinces import DISTRICTS_BY_PROVINCE
from raftan.models.members import IbanChangeStatus, MemberRole, MemberStatus
from raftan.schema_fields import Text, create_enum_field
from raftan.summary_schemas import PharmacySummarySchema
from raftan.uploads.schemas import UploadSchema

INVALID_LICENSE_NO = LocalizedText(
    tr="Ruhsat numarası 5–10 rakamdan oluşur.", en="A licence number has 5 to 10 digits."
)
INVALID_TAX_NO = LocalizedText(
    tr="Vergi numarası 10 rakamdan oluşur.", en="A tax number has 10 digits."
)
INVALID_PHONE = LocalizedText(
    tr="Numarayı alan koduyla birlikte girin.", en="Enter a Turkish number with its area code."
)
INVALID_IBAN = LocalizedText(
    tr="Bu IBAN geçerli değil. Rakamları kontrol edin.",
    en="This IBAN is not valid. Check its digits.",
)
UNKNOWN_PROVINCE = LocalizedText(tr="Listeden bir il seçin.", en="Choose a province from the list.")
UNKNOWN_DISTRICT = LocalizedText(
    tr="Bu ilin ilçelerinden birini seçin.", en="Choose a district of this province."
)


class Identifier(Text):
    """Text that `normalize` converts to its stored form, or refuses with `error_text`."""

    def __init__(self, normalize: Callable[[str], str | None], error_text: LocalizedText) -> None:
        super().__init__(60, required=True)
        self.normalize = normalize
        self.error_text = error_text

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        identifier = self.normalize(super()._deserialize(value, attr, data, **kwargs))
        if identifier is None:
            raise ValidationError([self.error_text])
        return identifier


class PharmacyDetailsSchema(Schema):
    """The fields of an application that staff can change after its approval."""

    name = Text(100, required=True)
    phone = Identifier(normalize_phone, INVALID_PHONE)
    city = Text(40, required=True)
    district = Text(40, required=True)
    address = Text(300, required=True)

    @validates_schema
    def validate_district(self, data: dict[str, Any], **_: Any) -> None:
        if data["city"] not in DISTRICTS_BY_PROVINCE:
            raise ValidationError([UNKNOWN_PROVINCE], "city")
        if data["district"] not in DISTRICTS_BY_PROVINCE[data["city"]]:
            raise ValidationError([UNKNOWN_DISTRICT], "district")


class ApplicationRequestSchema(PharmacyDetailsSchema):
    license_no = Identifier(normalize_license_no, INVALID_LICENSE_NO)
    tax_no = Identifier(normalize_tax_no, INVALID_TAX_NO)
    iban = Identifier(normalize_iban, INVALID_IBAN)
    license_upload_id = fields.UUID(required=True)
    accepts_terms = fields.Boolean(
        required=True,
        validate=validate.Equal(True),
        metadata={"description": "The applicant read the privacy notice and accepts the terms."},
    )


class IbanCodeRequestSchema(Schema):
    iban = Identifier(normalize_iban, INVALID_IBAN)


class IbanChangeRequestSchema(IbanCodeRequestSchema):
    code = Text(6, required=True)


class PreferencesSchema(Schema):
    language = create_enum_field(Language)
    notify_orders = fields.Boolean()
    notify_listings = fields.Boolean()
    notify_support = fields.Boolean()
    notify_by_email = fields.Boolean()


class OwnIbanChangeSchema(Schema):
    iban = fields.String(required=True)
    status = create_enum_field(IbanChangeStatus, required=True)
    reject_reason = fields.String(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)


class OwnPharmacySchema(PharmacySummarySchema):
    license_no = fields.String(required=True)
    tax_no = fields.String(required=True)
    address = fields.String(required=True)
    phone = fields.String(required=True)
    iban = fields.String(required=True)
    submitted_at = fields.DateTime(required=True)
    license_document = fields.Nested(UploadSchema, required=True, allow_none=True)
    iban_change = fields.Nested(
        OwnIbanChangeSchema,
        required=True,
        allow_none=True,
        metadata={"description": "The latest request, if it is pending or was rejected."},
    )


class MemberSchema(Schema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    role = create_enum_field(MemberRole, required=True)
    status = create_enum_field(MemberStatus, required=True)
    reject_reason = fields.String(required=True, allow_none=True)
    language = create_enum_field(Language, required=True)
    notify_orders = fields.Boolean(required=True)
    notify_listings = fields.Boolean(required=True)
    notify_support = fields.Boolean(required=True)
    notify_by_email = fields.Boolean(required=True)
    pharmacy = fields.Nested(OwnPharmacySchema, required=True, allow_none=True)
