"""Turns a pharmacy's pending matches into one notification."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import literal_column, select, update
from sqlalchemy.orm import joinedload

from raftan.database import session
from raftan.i18n import LocalizedText
from raftan.models.members import Pharmacy
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.models.offers import Offer
from raftan.models.stock_alerts import MatchStatus, StockAlert, StockAlertMatch
from raftan.notifications.outbox import NotificationType, notify_member
from raftan.realtime import get_member_room, publish_change

# A literal, because the planner cannot match a parameter to the predicate of a partial index.
IS_PENDING = StockAlertMatch.status == literal_column("'pending'")

SINGLE_PRODUCT_TITLE = LocalizedText(tr="Beklediğiniz ürün satışta", en="Your product is available")
OFFER_MATCHED = NotificationType(
    NotificationTopic.LISTINGS,
    NotificationTarget.OFFER,
    SINGLE_PRODUCT_TITLE,
    LocalizedText(
        tr="{product_name}: {price_kurus}{tier_note}.",
        en="{product_name}: {price_kurus}{tier_note}.",
    ),
)
OFFERS_MATCHED = NotificationType(
    NotificationTopic.LISTINGS,
    NotificationTarget.OFFER,
    SINGLE_PRODUCT_TITLE,
    LocalizedText(
        tr="{product_name} için {offer_count} ilan var. En uygunu {price_kurus}{tier_note}.",
        en="{product_name} has {offer_count} offers. The lowest is {price_kurus}{tier_note}.",
    ),
)
PRODUCTS_MATCHED = NotificationType(
    NotificationTopic.LISTINGS,
    NotificationTarget.STOCK_ALERTS,
    LocalizedText(
        tr="Beklediğiniz {product_count} ürün satışta",
        en="{product_count} of your products are available",
    ),
    LocalizedText(
        tr="{product_name} dahil {offer_count} ilan var.",
        en="There are {offer_count} offers, including one for {product_name}.",
    ),
)
TIER_NOTE = LocalizedText(tr=" ({qty}+ adet)", en=" ({qty}+ units)")


def list_pharmacies_with_pending_matches() -> Sequence[UUID]:
    statement = select(StockAlert.pharmacy_id).join(StockAlertMatch).where(IS_PENDING).distinct()
    return session.scalars(statement).all()


def claim_pending_matches(pharmacy_id: UUID) -> Sequence[StockAlertMatch]:
    statement = (
        update(StockAlertMatch)
        .where(
            StockAlertMatch.alert_id == StockAlert.id,
            StockAlert.pharmacy_id == pharmacy_id,
            IS_PENDING,
        )
        .values(status=MatchStatus.NOTIFIED)
        .returning(StockAlertMatch)
    )
    return session.scalars(statement, execution_options={"synchronize_session": False}).all()


def announce_matches(pharmacy_id: UUID) -> None:
    """The caller commits. A concurrent worker finds the matches claimed and adds nothing."""
    matches = claim_pending_matches(pharmacy_id)
    if not matches:
        return
    member = session.get_one(Pharmacy, pharmacy_id, options=[joinedload(Pharmacy.member)]).member
    cheapest_match = min(matches, key=lambda match: match.unit_price_kurus)
    offer = session.get_one(
        Offer, cheapest_match.offer_id, options=[joinedload(Offer.product)], populate_existing=True
    )
    product_count = len({match.alert_id for match in matches})
    if product_count > 1:
        notification_type, target_id = PRODUCTS_MATCHED, None
    else:
        notification_type = OFFERS_MATCHED if len(matches) > 1 else OFFER_MATCHED
        target_id = offer.id
    min_qty = offer.best_min_qty
    notify_member(
        member,
        notification_type,
        target_id,
        product_name=offer.product.name,
        product_count=product_count,
        offer_count=len(matches),
        price_kurus=offer.best_unit_price_kurus,
        tier_note=TIER_NOTE.format(member.language, qty=min_qty) if min_qty > 1 else "",
    )
    publish_change(get_member_room(member.id), "stockAlerts")
