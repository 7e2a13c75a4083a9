from marshmallow import Schema, fields

from raftan.home.overview import PendingActionType
from raftan.json_columns import SerializedNested
from raftan.offers.schemas import OfferSummarySchema
from raftan.schema_fields import create_enum_field


class PendingActionSchema(Schema):
    type = create_enum_field(PendingActionType, required=True)
    count = fields.Integer(required=True)
    deadline_at = fields.AwareDateTime(
        required=True, allow_none=True, metadata={"description": "The earliest deadline."}
    )
    target_id = fields.UUID(
        required=True,
        allow_none=True,
        metadata={"description": "The checkout, order or offer, if count is 1."},
    )


class HomeOverviewSchema(Schema):
    pending_actions = fields.Nested(PendingActionSchema, many=True, required=True)
    recent_offers = SerializedNested(OfferSummarySchema, many=True, required=True)
