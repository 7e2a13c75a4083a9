"""Changes of an offer's stock by orders. The caller holds the offer's row lock and commits."""

from collections.abc import Iterable, Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Uuid, any_, bindparam, select
from sqlalchemy.orm import joinedload

from raftan.app_context import get_settings
from raftan.clock import get_current_date
from raftan.database import session, with_row_lock
from raftan.models.offers import Offer, OfferStatus, PauseReason
from raftan.offers.pricing import update_best_price
from raftan.offers.tier_loading import load_tiers

# The id order prevents deadlocks between overlapping sets.
LOCK_OFFERS = with_row_lock(
    select(Offer).order_by(Offer.id).options(joinedload(Offer.product, innerjoin=True))
)
LOCK_OFFERS_BY_ID = LOCK_OFFERS.where(Offer.id == any_(bindparam("offer_ids", type_=ARRAY(Uuid))))


def get_earliest_sellable_expiry() -> date:
    return get_current_date() + timedelta(days=get_settings().min_shelf_life_days)


def lock_matching_offers(condition: ColumnElement[bool]) -> Sequence[Offer]:
    offers = session.scalars(LOCK_OFFERS.where(condition)).all()
    load_tiers(offers)
    return offers


def lock_offers(offer_ids: Iterable[UUID]) -> dict[UUID, Offer]:
    offers = session.scalars(LOCK_OFFERS_BY_ID, {"offer_ids": list(offer_ids)}).all()
    load_tiers(offers)
    return {offer.id: offer for offer in offers}


def reserve_stock(offer: Offer, qty: int) -> None:
    offer.qty_available -= qty
    offer.qty_sold += qty
    if offer.qty_available == 0:
        offer.status = OfferStatus.SOLD_OUT
    update_best_price(offer)


def restore_stock(offer: Offer, qty: int) -> None:
    offer.qty_available += qty
    offer.qty_sold -= qty
    if offer.status is OfferStatus.SOLD_OUT:
        offer.status = OfferStatus.ACTIVE
        if offer.expiry_date < get_earliest_sellable_expiry():
            pause_offer(offer, PauseReason.EXPIRY)
    update_best_price(offer)


def pause_offer(offer: Offer, reason: PauseReason) -> None:
    """Pause an active or sold-out offer; restored stock does not reactivate a paused one."""
    if offer.status in (OfferStatus.ACTIVE, OfferStatus.SOLD_OUT):
        offer.status = OfferStatus.PAUSED
        offer.pause_reason = reason
