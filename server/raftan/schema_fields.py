"""marshmallow fields that several features share."""

import re
import unicodedata
from enum import Enum
from typing import Any

from marshmallow import ValidationError, fields, validate

from raftan.i18n import LocalizedText

# PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")

# The OpenAPI schema of a response that is a file.
FILE_SCHEMA = {"type": "string", "format": "binary"}

TEXT_REQUIRED = LocalizedText(tr="Bu alanı doldurun.", en="Fill in this field.")


class Text(fields.String):
    """Member-typed text: trimmed, NFC-normalized and at most `max_length` characters."""

    def __init__(self, max_length: int, *, allow_blank: bool = False, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        self.allow_blank = allow_blank
        self.validators.append(validate.Length(min=0 if allow_blank else 1, max=max_length))

    def _deserialize(self, value: Any, attr: str | None, data: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip()
        if UNSTORABLE_CHARACTER.search(text):
            raise self.make_error("invalid")
        if not text and not self.allow_blank:
            raise ValidationError([TEXT_REQUIRED])
        return unicodedata.normalize("NFC", text)


def create_enum_field(enum_type: type[Enum], **kwargs: Any) -> fields.Enum[Enum]:
    return fields.Enum(enum_type, by_value=fields.String, **kwargs)
