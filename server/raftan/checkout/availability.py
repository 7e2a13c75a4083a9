"""The rule of what a pharmacy can buy."""

from enum import StrEnum

from sqlalchemy import Select, select
from sqlalchemy.orm import joinedload

from raftan.models.members import Member, MemberStatus, Pharmacy
from raftan.models.offers import Offer, OfferStatus, PauseReason
from raftan.offers.stock import get_earliest_sellable_expiry
from raftan.offers.summaries import IS_ACTIVE

# The loader option for the relationships that `get_unavailability_reason` reads.
LOAD_SELLER = joinedload(Offer.seller, innerjoin=True).joinedload(Pharmacy.member, innerjoin=True)


class UnavailabilityReason(StrEnum):
    OWN_OFFER = "own_offer"
    SELLER_INACTIVE = "seller_inactive"
    RESTRICTED = "restricted"
    NEAR_EXPIRY = "near_expiry"
    SOLD_OUT = "sold_out"
    WITHDRAWN = "withdrawn"


def get_unavailability_reason(offer: Offer, buyer: Pharmacy) -> UnavailabilityReason | None:
    """Return None if `buyer` can buy up to `offer.qty_available` units."""
    if offer.seller_pharmacy_id == buyer.id:
        return UnavailabilityReason.OWN_OFFER
    if offer.seller.member.status is not MemberStatus.APPROVED:
        return UnavailabilityReason.SELLER_INACTIVE
    if offer.pause_reason is PauseReason.PRODUCT_RESTRICTED:
        return UnavailabilityReason.RESTRICTED
    # The date is checked here too, because the job that pauses such offers runs periodically.
    if offer.expiry_date < get_earliest_sellable_expiry():
        return UnavailabilityReason.NEAR_EXPIRY
    if offer.status is OfferStatus.SOLD_OUT or offer.qty_available == 0:
        return UnavailabilityReason.SOLD_OUT
    if offer.status is not OfferStatus.ACTIVE:
        return UnavailabilityReason.WITHDRAWN
    return None


def select_purchasable_offers(buyer: Pharmacy) -> Select[Offer]:
    """Select the offers for which `get_unavailability_reason` is None, joined to their sellers."""
    return (
        select(Offer)
        .join(Offer.seller)
        .join(Pharmacy.member)
        .where(IS_ACTIVE, Offer.qty_available > 0, Offer.seller_pharmacy_id != buyer.id)
        .where(Member.status == MemberStatus.APPROVED)
        .where(Offer.expiry_date >= get_earliest_sellable_expiry())
    )
