"""The API's one error shape, and the handlers that produce it."""

import logging
from collections.abc import Iterator
from dataclasses import dataclass
from typing import Any

import psycopg
from flask import Flask, g
from marshmallow import Schema, fields
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from raftan.i18n import Language, LocalizedText, get_request_language

ErrorResponse = tuple[dict[str, Any], int]

logger = logging.getLogger(__name__)


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.Dict(
        keys=fields.String(),
        values=fields.String(),
        required=True,
        metadata={"description": "A message per dotted field path, such as tiers.1.min_qty."},
    )
    details = fields.Dict(required=True)


@dataclass(frozen=True)
class ErrorType:
    status: int
    code: str
    text: LocalizedText


class ApiError(Exception):
    """A refusal that the client sees. `parameters` fill the template of `error_type.text`.

    With `field`, the message is also reported under that dotted path in `field_errors`.
    """

    def __init__(
        self,
        error_type: ErrorType,
        *,
        field: str | None = None,
        details: dict[str, Any] | None = None,
        **parameters: object,
    ) -> None:
        super().__init__(f"{error_type.code} (HTTP {error_type.status}, field={field})")
        self.error_type = error_type
        self.field = field
        self.details = details or {}
        self.parameters = parameters

    def format_message(self, language: Language) -> str:
        return self.error_type.text.format(language, **self.parameters)


BAD_REQUEST = ErrorType(
    400,
    "bad_request",
    LocalizedText(tr="İstek anlaşılamadı.", en="The request was not understood."),
)
UNAUTHENTICATED = ErrorType(
    401,
    "unauthenticated",
    LocalizedText(tr="Lütfen yeniden giriş yapın.", en="Please sign in again."),
)
FORBIDDEN = ErrorType(
    403,
    "forbidden",
    LocalizedText(tr="Hesabınız bu işlemi yapamaz.", en="Your account cannot do this."),
)
NOT_FOUND = ErrorType(
    404, "not_found", LocalizedText(tr="Aradığınız kayıt bulunamadı.", en="We could not find that.")
)
ALREADY_DECIDED = ErrorType(
    409,
    "already_decided",
    LocalizedText(tr="Bu kayıt için zaten karar verildi.", en="This has already been decided."),
)
TOO_LARGE = ErrorType(
    413,
    "too_large",
    LocalizedText(
        tr="Çok büyük. Dosyalar en fazla 10 MB olabilir.",
        en="Too large. Files can be 10 MB at most.",
    ),
)
VALIDATION_FAILED = ErrorType(
    422,
    "validation_failed",
    LocalizedText(tr="Lütfen bilgileri kontrol edin.", en="Please check what you entered."),
)
RATE_LIMITED = ErrorType(
    429,
    "rate_limited",
    LocalizedText(
        tr="Çok sık denediniz. Biraz sonra yeniden deneyin.",
        en="Too many attempts. Please try again later.",
    ),
)
INTERNAL_ERROR = ErrorType(
    500,
    "internal_error",
    LocalizedText(
        tr="Bizim tarafımızda bir sorun oluştu. Lütfen yeniden deneyin.",
        en="Something went wrong on our side. Please try again.",
    ),
)
DATABASE_UNAVAILABLE = ErrorType(
    503,
    "database_unavailable",
    LocalizedText(
        tr="Şu an hizmet veremiyoruz. Lütfen birazdan yeniden deneyin.",
        en="We are unavailable right now. Please try again shortly.",
    ),
)
INVALID_VALUE = LocalizedText(
    tr="Bu değer eksik veya geçersiz.", en="This value is missing or invalid."
)

ERROR_TYPES_BY_STATUS = {
    error_type.status: error_type
    for error_type in (NOT_FOUND, TOO_LARGE, VALIDATION_FAILED, RATE_LIMITED, INTERNAL_ERROR)
}


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
    app.register_error_handler(OperationalError, handle_database_error)
    # COPY runs on the driver's cursor, whose errors SQLAlchemy does not wrap.
    app.register_error_handler(psycopg.OperationalError, handle_database_error)
    app.register_error_handler(PoolTimeoutError, handle_database_error)
    # The JSON decoder raises RecursionError for a body that is nested too deeply.
    app.register_error_handler(RecursionError, lambda _: handle_api_error(ApiError(BAD_REQUEST)))


def handle_api_error(error: ApiError) -> ErrorResponse:
    message = error.format_message(get_request_language())
    return {
        "code": error.error_type.code,
        "message": message,
        "field_errors": {error.field: message} if error.field else {},
        "details": error.details,
    }, error.error_type.status


def handle_database_error(error: Exception) -> ErrorResponse:
    logger.error("database is unavailable", exc_info=error)
    # The failed session cannot load the member's language.
    g.pop("member", None)
    return handle_api_error(ApiError(DATABASE_UNAVAILABLE))


def handle_http_exception(error: HTTPException) -> ErrorResponse:
    status = error.code or INTERNAL_ERROR.status
    body, _ = handle_api_error(ApiError(ERROR_TYPES_BY_STATUS.get(status, BAD_REQUEST)))
    # webargs attaches marshmallow's messages, keyed by request location (json, query, ...).
    for messages in getattr(error, "data", {}).get("messages", {}).values():
        body["field_errors"].update(flatten_field_errors(messages))
    return body, status


def flatten_field_errors(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted path, message) pairs. marshmallow's built-in messages become INVALID_VALUE."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_field_errors(nested_messages, (*path, str(key)))
    else:
        text = messages[0] if isinstance(messages[0], LocalizedText) else INVALID_VALUE
        yield ".".join(path), text.format(get_request_language())
