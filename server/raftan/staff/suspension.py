"""Suspends and reinstates members. The payout job reads the status, and so holds their payouts."""

from uuid import UUID

from raftan.database import session
from raftan.errors import ALREADY_DECIDED, ApiError
from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.staff import StaffAction
from raftan.offers.visibility import hide_seller_offers, restore_seller_offers
from raftan.realtime import get_member_room, publish_change
from raftan.staff.decisions import record_decision
from raftan.staff.members import lock_verified_pharmacy
from raftan.staff.notification_types import (
    MEMBER_REINSTATED,
    MEMBER_SUSPENDED,
    announce_account_change,
)
from raftan.staff.tasks import cancel_orders_of_suspended_members
from raftan.task_queue import enqueue_after_commit


def suspend_member(staff: Member, member_id: UUID, reason: str) -> None:
    pharmacy = change_member_status(member_id, MemberStatus.SUSPENDED)
    pharmacy.member.reject_reason = reason
    hide_seller_offers(pharmacy)
    record_decision(staff, StaffAction.SUSPEND_MEMBER, pharmacy.id, member_id, reason)
    announce_account_change(pharmacy.member, MEMBER_SUSPENDED, reason=reason)
    # Orders are locked before offers and may need the carrier, so they are cancelled afterwards.
    enqueue_after_commit(cancel_orders_of_suspended_members)
    session.commit()


def reinstate_member(staff: Member, member_id: UUID, reason: str) -> None:
    pharmacy = change_member_status(member_id, MemberStatus.APPROVED)
    pharmacy.member.reject_reason = None
    restore_seller_offers(pharmacy)
    record_decision(staff, StaffAction.REINSTATE_MEMBER, pharmacy.id, member_id, reason)
    announce_account_change(pharmacy.member, MEMBER_REINSTATED)
    session.commit()


def change_member_status(member_id: UUID, status: MemberStatus) -> Pharmacy:
    """Lock a verified member and change its status. The caller commits."""
    pharmacy = lock_verified_pharmacy(member_id)
    if pharmacy.member.status is status:
        raise ApiError(ALREADY_DECIDED)
    pharmacy.member.status = status
    publish_change(get_member_room(member_id), "wallet")
    return pharmacy
