"""Optimistic concurrency: a decision names the version of the record that the agent saw."""

import hashlib

from raftan.errors import ApiError, ErrorType
from raftan.i18n import LocalizedText

VERSION_LENGTH = 32

STALE_VERSION = ErrorType(
    409,
    "stale_version",
    LocalizedText(
        tr="Siz incelerken bu kayıt değişti. Güncel halini yeniden inceleyin.",
        en="This changed while you were reviewing it. Please review it again.",
    ),
)


def compute_version(*reviewed_values: object) -> str:
    text = repr([str(value) for value in reviewed_values])
    return hashlib.sha256(text.encode()).hexdigest()[:VERSION_LENGTH]


def verify_version(current_version: str, reviewed_version: str) -> None:
    if current_version != reviewed_version:
        raise ApiError(STALE_VERSION)
