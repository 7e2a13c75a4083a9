"""Access rules. Every route declares exactly one, directly below its route decorator."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast
from uuid import UUID

from flask import g, request
from flask_smorest import Blueprint

from raftan.auth.access_tokens import authenticate_access_token
from raftan.database import session, use_read_engine
from raftan.errors import FORBIDDEN, UNAUTHENTICATED, ApiError
from raftan.models.members import Member, MemberRole, MemberStatus, Pharmacy

View = Callable[..., Any]


def allow_anonymous(view: View) -> View:
    documented_view: View = Blueprint.doc(security=[])(view)
    documented_view.access_rule = "anonymous"  # type: ignore[attr-defined]
    return documented_view


def create_access_rule(name: str, is_allowed: Callable[[Member], bool]) -> Callable[[View], View]:
    def protect_view(view: View) -> View:
        @wraps(view)
        def check_access(*args: Any, **kwargs: Any) -> Any:
            authorization = request.authorization
            if authorization is None or authorization.type != "bearer" or not authorization.token:
                raise ApiError(UNAUTHENTICATED)
            if request.method == "GET":
                use_read_engine()
            g.auth_session_id, g.member = authenticate_access_token(authorization.token)
            if not is_allowed(g.member):
                raise ApiError(FORBIDDEN)
            if request.mimetype == "multipart/form-data":
                # A file can take minutes to arrive, so the connection returns to the pool first.
                session.commit()
            return view(*args, **kwargs)

        check_access.access_rule = name  # type: ignore[attr-defined]
        return check_access

    return protect_view


def is_member_with_status(member: Member, *statuses: MemberStatus) -> bool:
    return member.role is MemberRole.MEMBER and member.status in statuses


require_signed_in = create_access_rule("signed_in", lambda _: True)
require_member = create_access_rule("member", lambda member: member.role is MemberRole.MEMBER)
require_approved = create_access_rule(
    "approved", lambda member: is_member_with_status(member, MemberStatus.APPROVED)
)
require_approved_or_suspended = create_access_rule(
    "approved_or_suspended",
    lambda member: is_member_with_status(member, MemberStatus.APPROVED, MemberStatus.SUSPENDED),
)
require_staff = create_access_rule("staff", lambda member: member.role is MemberRole.STAFF)


def get_auth_session_id() -> UUID:
    return cast(UUID, g.auth_session_id)


def get_current_member() -> Member:
    return cast(Member, g.member)


def get_current_pharmacy() -> Pharmacy:
    pharmacy = get_current_member().pharmacy
    if pharmacy is None:
        raise ApiError(FORBIDDEN)
    return pharmacy


def get_member_key() -> str:
    """Return the key of a rate limit per member. Apply the limit below the access rule."""
    return str(get_current_member().id)
