"""Records whether staff reached a pharmacy at its phone number."""

from uuid import UUID

from raftan.database import session
from raftan.errors import ALREADY_DECIDED, ApiError
from raftan.models.members import Member
from raftan.models.staff import StaffAction
from raftan.realtime import get_member_room, publish_change
from raftan.staff.decisions import record_decision
from raftan.staff.members import lock_member_pharmacy
from raftan.staff.versions import verify_version


def set_phone_verified(staff: Member, member_id: UUID, phone: str, is_verified: bool) -> None:
    """`phone` is the number that the agent called; a resubmission may have replaced it."""
    pharmacy = lock_member_pharmacy(member_id)
    verify_version(pharmacy.phone, phone)
    if pharmacy.phone_verified == is_verified:
        raise ApiError(ALREADY_DECIDED)
    pharmacy.phone_verified = is_verified
    action = StaffAction.VERIFY_PHONE if is_verified else StaffAction.UNVERIFY_PHONE
    record_decision(staff, action, pharmacy.id, member_id)
    publish_change(get_member_room(member_id), "me")
    session.commit()
