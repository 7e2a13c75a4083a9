from marshmallow import Schema, fields

from raftan.auth.access import get_current_member
from raftan.models.members import MemberStatus
from raftan.models.orders import OrderStatus
from raftan.models.support import SupportThread, ThreadStatus
from raftan.pagination import PageQuerySchema, PageSchema
from raftan.schema_fields import Text, create_enum_field
from raftan.summary_schemas import PharmacySummarySchema
from raftan.support.staff_inbox import InboxQueue
from raftan.support.threads import is_staff

MAX_MESSAGE_LENGTH = 2000


class ThreadMemberSchema(Schema):
    id = fields.UUID(required=True)
    email = fields.String(required=True, allow_none=True)
    status = create_enum_field(MemberStatus, required=True)
    pharmacy = fields.Nested(PharmacySummarySchema, required=True, allow_none=True)


class ThreadOrderSchema(Schema):
    id = fields.UUID(required=True)
    number = fields.Integer(required=True)
    status = create_enum_field(OrderStatus, required=True)
    buyer_pharmacy_id = fields.UUID(required=True)
    total_kurus = fields.Integer(required=True)
    created_at = fields.DateTime(required=True)


class ThreadSchema(Schema):
    id = fields.UUID(required=True)
    status = create_enum_field(ThreadStatus, required=True)
    subject = fields.String(required=True)
    last_message_excerpt = fields.String(required=True)
    is_last_message_from_staff = fields.Boolean(required=True)
    unread_count = fields.Method("get_unread_count", required=True, metadata={"type": "integer"})
    waiting_since_at = fields.DateTime(required=True, allow_none=True)
    updated_at = fields.DateTime(required=True)
    member = fields.Nested(ThreadMemberSchema, required=True)
    order = fields.Nested(ThreadOrderSchema, required=True, allow_none=True)

    def get_unread_count(self, thread: SupportThread) -> int:
        is_staff_view = is_staff(get_current_member())
        return thread.staff_unread_count if is_staff_view else thread.member_unread_count


class ThreadPageSchema(PageSchema):
    items = fields.List(fields.Nested(ThreadSchema), required=True)


class SupportMessageSchema(Schema):
    id = fields.UUID(required=True)
    is_from_staff = fields.Boolean(required=True)
    body = fields.String(required=True)
    idempotency_key = fields.String(required=True)
    created_at = fields.DateTime(required=True)


class SupportMessagePageSchema(PageSchema):
    items = fields.List(fields.Nested(SupportMessageSchema), required=True)


class NewMessageSchema(Schema):
    body = Text(MAX_MESSAGE_LENGTH, required=True)
    idempotency_key = Text(64, required=True)


class NewThreadSchema(NewMessageSchema):
    order_id = fields.UUID(load_default=None)


class ThreadStatusChangeSchema(Schema):
    status = create_enum_field(ThreadStatus, required=True)


class ThreadReadSchema(Schema):
    last_message_id = fields.UUID(required=True)


class InboxQuerySchema(PageQuerySchema):
    queue = create_enum_field(InboxQueue, load_default=InboxQueue.WAITING)
    search_text = Text(100, allow_blank=True, load_default="", data_key="q")
