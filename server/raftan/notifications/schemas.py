from marshmallow import Schema, fields

from raftan.models.notifications import DevicePlatform, NotificationTarget, NotificationTopic
from raftan.pagination import PageSchema
from raftan.schema_fields import Text, create_enum_field


class NotificationSchema(Schema):
    id = fields.UUID(required=True)
    topic = create_enum_field(NotificationTopic, required=True)
    title = fields.String(required=True)
    body = fields.String(required=True)
    target = create_enum_field(NotificationTarget, required=True)
    target_id = fields.UUID(required=True, allow_none=True)
    created_at = fields.DateTime(required=True)
    read_at = fields.DateTime(required=True, allow_none=True)


class NotificationPageSchema(PageSchema):
    items = fields.List(fields.Nested(NotificationSchema), required=True)


class UnreadCountSchema(Schema):
    unread_count = fields.Integer(required=True)


class DeviceRegistrationSchema(Schema):
    token = Text(512, required=True)
    platform = create_enum_field(DevicePlatform, required=True)
