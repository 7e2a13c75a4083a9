"""Tells sellers about changes to their offers, with one notification per seller."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from raftan.app_context import get_settings
from raftan.database import session
from raftan.i18n import LocalizedText
from raftan.models.members import Pharmacy
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.models.offers import Offer
from raftan.notifications.outbox import NotificationType, notify_member
from raftan.realtime import get_member_room, publish_change


@dataclass(frozen=True)
class OfferNotice:
    title: LocalizedText
    single_offer_body: LocalizedText
    several_offers_body: LocalizedText


OFFERS_WITHDRAWN = OfferNotice(
    LocalizedText(tr="İlan yayından kaldırıldı", en="Listing withdrawn"),
    LocalizedText(
        tr="{product_name} internetten satılamayan ürünler arasında.",
        en="{product_name} is among the products that may not be sold online.",
    ),
    LocalizedText(
        tr="{offer_count} ilanınızdaki ürünler internetten satılamıyor.",
        en="{offer_count} of your listings are for products that may not be sold online.",
    ),
)
OFFERS_RELEASED = OfferNotice(
    LocalizedText(tr="Ürün onaylandı", en="Product approved"),
    LocalizedText(
        tr="{product_name} ilanınız artık yayında.",
        en="Your listing for {product_name} is now live.",
    ),
    LocalizedText(
        tr="{product_name} için {offer_count} ilanınız artık yayında.",
        en="Your {offer_count} listings for {product_name} are now live.",
    ),
)
AUTO_PAUSE_APPROACHING = OfferNotice(
    LocalizedText(tr="SKT yaklaşıyor", en="Expiry is near"),
    LocalizedText(
        tr="{product_name} ilanınız {pause_date} günü duraklatılacak. Fiyatı düşürerek satışı "
        "hızlandırabilirsiniz.",
        en="Your listing for {product_name} will be paused on {pause_date}. A lower price may "
        "sell it sooner.",
    ),
    LocalizedText(
        tr="{offer_count} ilanınız {pause_date} gününden başlayarak duraklatılacak. Fiyatları "
        "düşürerek satışı hızlandırabilirsiniz.",
        en="{offer_count} of your listings will be paused, from {pause_date}. Lower prices may "
        "sell them sooner.",
    ),
)
OFFERS_AUTO_PAUSED = OfferNotice(
    LocalizedText(tr="İlan duraklatıldı", en="Listing paused"),
    LocalizedText(
        tr="{product_name}: son kullanma tarihine {day_count} günden az kaldı.",
        en="{product_name} expires in under {day_count} days.",
    ),
    LocalizedText(
        tr="{offer_count} ilanınızda son kullanma tarihine {day_count} günden az kaldı.",
        en="{offer_count} of your listings expire in under {day_count} days.",
    ),
)


def notify_sellers(offers: Iterable[Offer], notice: OfferNotice) -> None:
    """Add one notification for each seller of `offers`. The caller commits."""
    offers_by_seller_id: dict[UUID, list[Offer]] = defaultdict(list)
    for offer in offers:
        offers_by_seller_id[offer.seller_pharmacy_id].append(offer)
    sellers = session.scalars(
        select(Pharmacy)
        .where(Pharmacy.id.in_(offers_by_seller_id))
        .options(joinedload(Pharmacy.member))
    )
    for seller in sellers.all():
        notify_seller(seller, offers_by_seller_id[seller.id], notice)


def notify_seller(seller: Pharmacy, offers: list[Offer], notice: OfferNotice) -> None:
    first_offer = min(offers, key=lambda offer: offer.expiry_date)
    is_single = len(offers) == 1
    body = notice.single_offer_body if is_single else notice.several_offers_body
    day_count = get_settings().min_shelf_life_days
    notify_member(
        seller.member,
        NotificationType(
            NotificationTopic.LISTINGS, NotificationTarget.LISTING, notice.title, body
        ),
        first_offer.id if is_single else None,
        product_name=first_offer.product.name,
        offer_count=len(offers),
        day_count=day_count,
        pause_date=first_offer.expiry_date - timedelta(days=day_count - 1),
    )
    publish_change(get_member_room(seller.member_id), "listings")
