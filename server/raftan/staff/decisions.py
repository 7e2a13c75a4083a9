"""The audit record of staff decisions."""

from uuid import UUID

from raftan.database import session
from raftan.models.members import Member
from raftan.models.staff import StaffAction, StaffDecision
from raftan.realtime import STAFF_ROOM, publish_change


def record_decision(
    staff: Member,
    action: StaffAction,
    subject_id: UUID,
    member_id: UUID | None,
    reason: str | None = None,
) -> None:
    """Add the record and refresh every open staff console. The caller commits."""
    session.add(
        StaffDecision(
            staff_id=staff.id,
            action=action,
            subject_id=subject_id,
            member_id=member_id,
            reason=reason,
        )
    )
    publish_change(STAFF_ROOM, "staff", subject_id)
