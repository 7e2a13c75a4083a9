"""The conditions under which a seller's payouts wait."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, exists

from raftan.models.members import IbanChange, IbanChangeStatus, Member, MemberStatus, Pharmacy


class PayoutHoldReason(StrEnum):
    SUSPENSION = "suspension"
    IBAN_CHANGE = "iban_change"


def build_hold_reason(pharmacy_id: UUID | SQLColumnExpression[UUID]) -> ColumnElement[str]:
    """Return a SQL expression for the pharmacy's PayoutHoldReason, which is NULL without a hold."""
    is_suspended = exists().where(
        Pharmacy.id == pharmacy_id,
        Member.id == Pharmacy.member_id,
        Member.status == MemberStatus.SUSPENDED,
    )
    has_iban_change = exists().where(
        IbanChange.pharmacy_id == pharmacy_id, IbanChange.status == IbanChangeStatus.PENDING
    )
    return case(
        (is_suspended, PayoutHoldReason.SUSPENSION.value),
        (has_iban_change, PayoutHoldReason.IBAN_CHANGE.value),
    )
