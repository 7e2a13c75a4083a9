from flask_smorest.fields import Upload
from marshmallow import Schema, fields


class UploadRequestSchema(Schema):
    file = Upload(required=True)


class UploadSchema(Schema):
    id = fields.UUID(required=True)
    file_name = fields.String(required=True)
    content_type = fields.String(required=True)
    size_bytes = fields.Integer(required=True)
