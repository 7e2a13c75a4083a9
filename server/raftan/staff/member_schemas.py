from marshmallow import Schema, fields

from raftan.i18n import Language
from raftan.members.schemas import PharmacyDetailsSchema
from raftan.models.members import MemberStatus
from raftan.models.staff import StaffAction
from raftan.pagination import PageSchema
from raftan.schema_fields import Text, create_enum_field
from raftan.staff.schemas import PharmacyReferenceSchema, ReasonedDecisionSchema
from raftan.uploads.schemas import UploadSchema


class ReviewedAccountSchema(Schema):
    id = fields.UUID(required=True)
    email = fields.String(required=True)
    status = create_enum_field(MemberStatus, required=True)
    language = create_enum_field(Language, required=True)
    reject_reason = fields.String(required=True, allow_none=True)


class ReviewedMemberSchema(ReviewedAccountSchema):
    pharmacy = fields.Nested(PharmacyReferenceSchema, required=True, allow_none=True)


class ReviewedMemberPageSchema(PageSchema):
    items = fields.List(fields.Nested(ReviewedMemberSchema), required=True)


class ReviewedPharmacySchema(PharmacyReferenceSchema):
    license_no = fields.String(required=True)
    tax_no = fields.String(required=True)
    address = fields.String(required=True)
    phone = fields.String(required=True)
    phone_verified = fields.Boolean(required=True)
    iban = fields.String(required=True)
    submitted_at = fields.DateTime(required=True)


class ReviewFlagsSchema(Schema):
    is_tax_no_valid = fields.Boolean(required=True)
    is_license_in_use = fields.Boolean(
        required=True, metadata={"description": "Another verified pharmacy has this licence."}
    )
    duplicate_license_count = fields.Integer(required=True)
    duplicate_tax_no_count = fields.Integer(required=True)
    duplicate_iban_count = fields.Integer(required=True)


class PharmacyRecordSchema(Schema):
    pharmacy = fields.Nested(ReviewedPharmacySchema, required=True)
    license_document = fields.Nested(UploadSchema, required=True, allow_none=True)
    flags = fields.Nested(ReviewFlagsSchema, required=True)


class ApplicationReviewSchema(Schema):
    id = fields.UUID(required=True, attribute="member.id")
    version = fields.String(required=True)
    member = fields.Nested(ReviewedAccountSchema, required=True)
    record = fields.Nested(PharmacyRecordSchema, required=True)


class ApplicationReviewPageSchema(PageSchema):
    items = fields.List(fields.Nested(ApplicationReviewSchema), required=True)


class IbanReviewSchema(ApplicationReviewSchema):
    id = fields.UUID(required=True, attribute="change.id")
    iban = fields.String(required=True, attribute="change.iban")
    created_at = fields.DateTime(required=True, attribute="change.created_at")
    duplicate_iban_count = fields.Integer(required=True)


class IbanReviewPageSchema(PageSchema):
    items = fields.List(fields.Nested(IbanReviewSchema), required=True)


class MemberActivitySchema(Schema):
    active_offer_count = fields.Integer(required=True)
    unpaid_order_count = fields.Integer(required=True)
    unshipped_sale_count = fields.Integer(required=True)
    unsent_payout_kurus = fields.Integer(required=True)


class MemberDetailSchema(Schema):
    member = fields.Nested(ReviewedMemberSchema, required=True)
    version = fields.String(required=True, allow_none=True)
    record = fields.Nested(PharmacyRecordSchema, required=True, allow_none=True)
    activity = fields.Nested(MemberActivitySchema, required=True, allow_none=True)


class PharmacyCorrectionSchema(PharmacyDetailsSchema, ReasonedDecisionSchema):
    pass


class PhoneVerificationSchema(Schema):
    phone = Text(20, required=True, metadata={"description": "The number that the agent saw."})
    is_verified = fields.Boolean(required=True)


class StaffDecisionSchema(Schema):
    id = fields.UUID(required=True)
    action = create_enum_field(StaffAction, required=True)
    subject_label = fields.String(required=True, allow_none=True)
    reason = fields.String(required=True, allow_none=True)
    changes = fields.Dict(
        required=True, metadata={"description": "[previous value, new value] per corrected field."}
    )
    staff_email = fields.String(required=True, allow_none=True, attribute="staff.email")
    created_at = fields.DateTime(required=True)


class StaffDecisionPageSchema(PageSchema):
    items = fields.List(fields.Nested(StaffDecisionSchema), required=True)
