"""The audit record of staff decisions."""

from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from raftan.database import session
from raftan.models.members import Member
from raftan.models.staff import StaffAction, StaffDecision
from raftan.pagination import Page, paginate
from raftan.realtime import STAFF_ROOM, publish_change


def record_decision(
    staff: Member,
    action: StaffAction,
    subject_id: UUID,
    member_id: UUID | None,
    reason: str | None = None,
    *,
    subject_label: str | None = None,
    counterparty_id: UUID | None = None,
    changes: dict[str, Any] | None = None,
) -> None:
    """Add the record and refresh every open staff console. The caller commits."""
    session.add(
        StaffDecision(
            staff_id=staff.id,
            action=action,
            subject_id=subject_id,
            subject_label=subject_label,
            member_id=member_id,
            counterparty_id=counterparty_id,
            reason=reason,
            changes=changes or {},
        )
    )
    publish_change(STAFF_ROOM, "staff", subject_id)


def compute_changes(subject: object, values: dict[str, Any]) -> dict[str, Any]:
    """Return [current value, new value] for each of `values` that differs from `subject`."""
    return {
        field: [getattr(subject, field), value]
        for field, value in values.items()
        if getattr(subject, field) != value
    }


def list_decisions(member_id: UUID, cursor: str | None, limit: int) -> Page[StaffDecision]:
    statement = (
        select(StaffDecision)
        .where(
            (StaffDecision.member_id == member_id) | (StaffDecision.counterparty_id == member_id)
        )
        .options(joinedload(StaffDecision.staff))
    )
    sort_key = [StaffDecision.created_at, StaffDecision.id]
    return paginate(statement, sort_key, cursor, limit, descending=True)
