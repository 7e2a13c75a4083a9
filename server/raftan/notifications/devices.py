"""Registers the installation that a session runs on."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from raftan.app_context import get_gateways
from raftan.database import session
from raftan.errors import ApiError, ErrorType
from raftan.gateways.errors import GatewayError
from raftan.i18n import LocalizedText
from raftan.models.members import Member
from raftan.models.notifications import DevicePlatform, DeviceToken

PUSH_UNAVAILABLE = ErrorType(
    503,
    "push_unavailable",
    LocalizedText(
        tr="Bu cihaz bildirimler için kaydedilemedi.",
        en="This device could not be registered for notifications.",
    ),
)


def register_device(
    member: Member, auth_session_id: UUID, token: str, platform: DevicePlatform
) -> None:
    """Make `token` the session's only token, taking it from the member who had it before."""
    values = {
        "member_id": member.id,
        "auth_session_id": auth_session_id,
        "platform": platform,
    }
    session.execute(delete(DeviceToken).filter_by(auth_session_id=auth_session_id))
    session.execute(
        insert(DeviceToken)
        .values(token=token, **values)
        .on_conflict_do_update(index_elements=["token"], set_=values)
    )
    session.commit()
    try:
        get_gateways().push.register_token(member.id, token, platform)
    except GatewayError as error:
        raise ApiError(PUSH_UNAVAILABLE) from error
