from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from raftan.models.base import CreatedAt, UuidModel
from raftan.models.members import Member


class StaffAction(StrEnum):
    APPROVE_APPLICATION = "approve_application"
    REJECT_APPLICATION = "reject_application"
    APPROVE_IBAN = "approve_iban"
    REJECT_IBAN = "reject_iban"
    SUSPEND_MEMBER = "suspend_member"
    REINSTATE_MEMBER = "reinstate_member"
    APPROVE_PRODUCT = "approve_product"
    RESTRICT_PRODUCT = "restrict_product"
    REFUND_DISPUTE = "refund_dispute"
    RELEASE_DISPUTE = "release_dispute"
    RETRY_TRANSFER = "retry_transfer"


class StaffDecision(UuidModel):
    """Who decided what, when and why."""

    __tablename__ = "staff_decisions"

    staff_id: Mapped[UUID] = mapped_column(ForeignKey("members.id"))
    # The member whose history shows the decision.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    action: Mapped[StaffAction]
    subject_id: Mapped[UUID]
    reason: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    staff: Mapped[Member] = relationship(foreign_keys=[staff_id])
