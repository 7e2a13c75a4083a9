"""Schemas that several staff routes share."""

from marshmallow import Schema, fields

from raftan.pagination import PageQuerySchema
from raftan.schema_fields import Text
from raftan.staff.versions import VERSION_LENGTH

MAX_REASON_LENGTH = 500
MAX_SEARCH_LENGTH = 100


class StaffSearchSchema(Schema):
    q = Text(MAX_SEARCH_LENGTH, allow_blank=True, load_default="")


class StaffPageSearchSchema(StaffSearchSchema, PageQuerySchema):
    pass


class ReviewedVersionSchema(Schema):
    version = Text(
        VERSION_LENGTH,
        required=True,
        metadata={"description": "The `version` of the item that the agent saw."},
    )


class DecisionReasonSchema(Schema):
    reason = Text(MAX_REASON_LENGTH, required=True)


class ReasonedDecisionSchema(ReviewedVersionSchema, DecisionReasonSchema):
    pass


class PharmacyReferenceSchema(Schema):
    member_id = fields.UUID(required=True)
    name = fields.String(required=True)
    city = fields.String(required=True)
    district = fields.String(required=True)


class QueueCountsSchema(Schema):
    applications = fields.Integer(required=True)
    iban_changes = fields.Integer(required=True)
    disputes = fields.Integer(required=True)
    support = fields.Integer(required=True)
    products = fields.Integer(required=True)
    transfers = fields.Integer(required=True)
