"""Limits on requests for one-time codes, as route decorators."""

from flask import request

from raftan.app_context import get_settings
from raftan.auth.access import get_member_key
from raftan.auth.hashing import compute_keyed_hash
from raftan.auth.schemas import CodeRequestSchema
from raftan.extensions import limiter


def get_email_key() -> str:
    """Return a hash of the body's normalized address, so that Redis stores no address."""
    body = CodeRequestSchema().load(request.get_json(), unknown="exclude")
    return compute_keyed_hash("rate_limit", body["email"])


limit_codes_per_ip = limiter.limit(lambda: get_settings().code_rate_limit_per_ip)
# Apply below `blueprint.arguments`, which has then validated the body.
limit_codes_per_email = limiter.limit(
    lambda: get_settings().code_rate_limit_per_email, key_func=get_email_key
)
limit_codes_per_member = limiter.limit(
    lambda: get_settings().code_rate_limit_per_email, key_func=get_member_key
)
