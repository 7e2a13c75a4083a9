"""Changes the name, phone number or address of an approved or suspended pharmacy."""

from typing import Any
from uuid import UUID

from sqlalchemy import select, update

from raftan.database import session
from raftan.members.applications import apply_pharmacy_details
from raftan.models.members import Member, Pharmacy
from raftan.models.offers import Offer
from raftan.models.staff import StaffAction
from raftan.offers.editing import is_listed_by
from raftan.realtime import get_member_room, publish_change
from raftan.staff.decisions import compute_changes, record_decision
from raftan.staff.members import compute_pharmacy_version, lock_verified_pharmacy
from raftan.staff.notification_types import PHARMACY_CORRECTED, announce_account_change
from raftan.staff.versions import verify_version


def correct_pharmacy(
    staff: Member, member_id: UUID, version: str, reason: str, details: dict[str, Any]
) -> None:
    """Existing orders keep the addresses that they were placed with."""
    pharmacy = lock_verified_pharmacy(member_id)
    verify_version(compute_pharmacy_version(pharmacy), version)
    changes = compute_changes(pharmacy, details)
    if not changes:
        return
    apply_pharmacy_details(pharmacy, details)
    if "city" in changes:
        update_seller_city(pharmacy)
        # The cart's shipping fees depend on the buyer's city.
        publish_change(get_member_room(member_id), "cart")
    record_decision(
        staff, StaffAction.CORRECT_PHARMACY, pharmacy.id, member_id, reason, changes=changes
    )
    announce_account_change(pharmacy.member, PHARMACY_CORRECTED, reason=reason)
    session.commit()


def update_seller_city(pharmacy: Pharmacy) -> None:
    """The caller holds the member's row lock, which blocks new offers, and commits."""
    # A seller can have tens of thousands of offers, so none is loaded. The locks keep the id order.
    offer_ids = (
        select(Offer.id)
        .where(is_listed_by(pharmacy))
        .order_by(Offer.id)
        .with_for_update(key_share=True)
    )
    session.execute(
        update(Offer).where(Offer.id.in_(offer_ids)).values(seller_city=pharmacy.city),
        execution_options={"synchronize_session": False},
    )
