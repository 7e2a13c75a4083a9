from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import CreatedAt, UuidModel
from raftan.models.members import Member


class StaffAction(StrEnum):
    APPROVE_APPLICATION = "approve_application"
    REJECT_APPLICATION = "reject_application"
    APPROVE_IBAN = "approve_iban"
    REJECT_IBAN = "reject_iban"
    VERIFY_PHONE = "verify_phone"
    UNVERIFY_PHONE = "unverify_phone"
    CORRECT_PHARMACY = "correct_pharmacy"
    SUSPEND_MEMBER = "suspend_member"
    REINSTATE_MEMBER = "reinstate_member"
    APPROVE_PRODUCT = "approve_product"
    CORRECT_PRODUCT = "correct_product"
    RESTRICT_PRODUCT = "restrict_product"
    REFUND_DISPUTE = "refund_dispute"
    PARTIALLY_REFUND_DISPUTE = "partially_refund_dispute"
    RELEASE_DISPUTE = "release_dispute"
    RETRY_TRANSFER = "retry_transfer"


class StaffDecision(UuidModel):
    """Who decided what, when and why."""

    __tablename__ = "staff_decisions"
    __table_args__ = (Index(None, "member_id", "created_at", "id"),)

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The member whose history shows the decision.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # The other party of a dispute, whose history shows it too.
    counterparty_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    action: Mapped[StaffAction]
    subject_id: Mapped[UUID]
    # The order number, product name or masked IBAN at the time of the decision.
    subject_label: Mapped[str | None]
    reason: Mapped[str | None]
    # For a correction: [previous value, new value] per field.
    changes: Mapped[dict[str, Any]] = mapped_column(default=dict)
    created_at: Mapped[CreatedAt]

    staff: Mapped[Member] = relationship(foreign_keys=[staff_id])
