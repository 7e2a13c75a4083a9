"""Keyed hashes of codes and tokens."""

import hmac

from raftan.app_context import get_settings


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Return HMAC-SHA256 of `value`. Different `purpose` values give unrelated hashes."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{purpose}:{value}".encode(), "sha256").hexdigest()
