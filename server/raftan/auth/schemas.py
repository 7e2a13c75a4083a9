from typing import Any

from marshmallow import Schema, ValidationError, fields, validate

from raftan.i18n import LocalizedText
from raftan.schema_fields import Text

INVALID_EMAIL = LocalizedText(
    tr="Geçerli bir e-posta adresi girin.", en="Enter a valid e-mail address."
)


def normalize_email(text: str) -> str:
    # A Turkish keyboard capitalizes i as İ, which str.lower() turns into two code points.
    return text.strip().replace("İ", "i").lower()


class EmailAddress(Text):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(254, metadata={"format": "email"}, **kwargs)

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        email = normalize_email(super()._deserialize(value, attr, data, **kwargs))
        try:
            return validate.Email()(email.encode("ascii").decode())
        except (ValidationError, UnicodeEncodeError) as error:
            raise ValidationError([INVALID_EMAIL]) from error


class CodeRequestSchema(Schema):
    email = EmailAddress(required=True)


class SignInSchema(CodeRequestSchema):
    code = Text(6, required=True)


class RefreshSchema(Schema):
    refresh_token = Text(100, required=True)


class SessionTokensSchema(Schema):
    member_id = fields.UUID(required=True)
    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)
