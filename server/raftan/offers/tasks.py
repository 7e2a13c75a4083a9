"""Jobs that follow the calendar. They run often, so that a new day takes effect at its start."""

from collections.abc import Callable, Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from raftan.app_context import get_settings
from raftan.clock import get_current_date, get_current_time
from raftan.database import session
from raftan.models.offers import Offer, OfferStatus, PauseReason
from raftan.offers.listing import apply_terms, get_terms
from raftan.offers.notifications import AUTO_PAUSE_APPROACHING, OFFERS_AUTO_PAUSED, notify_sellers
from raftan.offers.stock import get_earliest_sellable_expiry, lock_matching_offers, pause_offer
from raftan.task_queue import periodic_task, process_each

JOB_INTERVAL = timedelta(minutes=10)


@periodic_task(JOB_INTERVAL)
def pause_expiring_offers() -> None:
    def pause_offers(offers: Sequence[Offer]) -> None:
        for offer in offers:
            pause_offer(offer, PauseReason.EXPIRY)
        notify_sellers(offers, OFFERS_AUTO_PAUSED)

    is_due = and_(
        Offer.status == OfferStatus.ACTIVE, Offer.expiry_date < get_earliest_sellable_expiry()
    )
    process_by_seller(is_due, pause_offers)


@periodic_task(JOB_INTERVAL)
def announce_auto_pauses() -> None:
    def announce_offers(offers: Sequence[Offer]) -> None:
        for offer in offers:
            offer.auto_pause_notified_at = get_current_time()
        notify_sellers(offers, AUTO_PAUSE_APPROACHING)

    earliest_expiry = get_earliest_sellable_expiry()
    is_due = and_(
        Offer.status == OfferStatus.ACTIVE,
        Offer.expiry_date >= earliest_expiry,
        Offer.expiry_date < earliest_expiry + timedelta(days=get_settings().auto_pause_notice_days),
        Offer.auto_pause_notified_at.is_(None),
    )
    process_by_seller(is_due, announce_offers)


@periodic_task(JOB_INTERVAL)
def apply_expiry_steps() -> None:
    today = get_current_date()

    def reprice_offers(offers: Sequence[Offer]) -> None:
        for offer in offers:
            apply_terms(offer, get_terms(offer), today)

    process_by_seller(Offer.next_step_date <= today, reprice_offers)


def process_by_seller(
    is_due: ColumnElement[bool], process_offers: Callable[[Sequence[Offer]], None]
) -> None:
    """Lock and process the due offers, in one transaction per seller."""

    def process_seller(seller_id: UUID) -> None:
        process_offers(lock_matching_offers(and_(is_due, Offer.seller_pharmacy_id == seller_id)))

    seller_ids = session.scalars(select(Offer.seller_pharmacy_id).where(is_due).distinct())
    process_each(seller_ids, process_seller)
