"""Log lines with a request id, and without tokens, IBANs or e-mail addresses."""

import logging
import re
import time
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-Id"
VALID_REQUEST_ID = re.compile(r"[\w-]{1,64}", re.ASCII)
# Our own messages hold none of these, but the text of a database or gateway exception can.
SENSITIVE_VALUE = re.compile(
    r"eyJ[\w.-]+"  # Access token
    r"|\b[0-9a-f]{64}\b"  # Refresh token or keyed hash
    r"|\bTR(?: ?\d){24}"  # IBAN
    r"|[\w.+-]{1,64}@[\w-]+\.[\w.-]+"  # E-mail address
)

logger = logging.getLogger("raftan.requests")


class RedactingFormatter(logging.Formatter):
    def __init__(self) -> None:
        super().__init__("%(asctime)s %(levelname)s %(name)s request_id=%(request_id)s %(message)s")

    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_request_context() else "-"
        return SENSITIVE_VALUE.sub("[redacted]", super().format(record))


def configure_logging(level: str) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter())
    logging.basicConfig(level=level, handlers=[handler], force=True)


def init_request_logging(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)


def start_request() -> None:
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = proxy_request_id if VALID_REQUEST_ID.fullmatch(proxy_request_id) else uuid4().hex
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    """Log the route's pattern, not the URL, which can hold what the member typed."""
    duration_ms = (time.perf_counter() - g.start_time) * 1000
    logger.info(
        "%s %s status=%d duration_ms=%.1f",
        request.method,
        request.url_rule,
        response.status_code,
        duration_ms,
    )
    response.headers[REQUEST_ID_HEADER] = g.request_id
    return response
