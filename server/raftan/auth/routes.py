from flask_smorest import Blueprint

from raftan.auth import sessions
from raftan.auth.access import allow_anonymous
from raftan.auth.rate_limits import limit_codes_per_email, limit_codes_per_ip
from raftan.auth.schemas import CodeRequestSchema, RefreshSchema, SessionTokensSchema, SignInSchema
from raftan.auth.verification_codes import send_verification_code
from raftan.i18n import get_request_language
from raftan.models.auth import CodePurpose

blueprint = Blueprint("auth", __name__)


@blueprint.post("/auth/request-code")
@allow_anonymous
@blueprint.arguments(CodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
@limit_codes_per_ip
@limit_codes_per_email
def request_code(email: str) -> None:
    """Mail a sign-in code. The response is the same for known and unknown addresses."""
    send_verification_code(email, CodePurpose.SIGN_IN, get_request_language())


@blueprint.post("/auth/verify")
@allow_anonymous
@blueprint.arguments(SignInSchema, as_kwargs=True)
@blueprint.response(200, SessionTokensSchema)
def verify_code(email: str, code: str) -> sessions.SessionTokens:
    """Exchange a sign-in code for tokens."""
    return sessions.sign_in(email, code, get_request_language())


@blueprint.post("/auth/refresh")
@allow_anonymous
@blueprint.arguments(RefreshSchema, as_kwargs=True)
@blueprint.response(200, SessionTokensSchema)
def refresh_session(refresh_token: str) -> sessions.SessionTokens:
    """Exchange a refresh token for new tokens."""
    return sessions.refresh_session(refresh_token)


@blueprint.post("/auth/sign-out")
@allow_anonymous
@blueprint.arguments(RefreshSchema, as_kwargs=True)
@blueprint.response(204)
def sign_out(refresh_token: str) -> None:
    """End the token's session and close its socket. An unknown token also gets 204."""
    sessions.sign_out(refresh_token)
