"""A pharmacy's own alerts, and the demand that a seller may see."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload

from raftan.app_context import get_settings
from raftan.clock import get_current_time
from raftan.database import session
from raftan.errors import NOT_FOUND, ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.members.accounts import lock_account
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer
from raftan.models.stock_alerts import StockAlert
from raftan.pagination import Page, paginate
from raftan.realtime import get_member_room, publish_change
from raftan.stock_alerts.matching import (
    IS_FOLLOWER_APPROVED,
    IS_PURCHASABLE,
    IS_WITHIN_PRICE,
    record_preexisting_matches,
)

PRODUCT_NOT_FOLLOWABLE = ErrorType(
    422,
    "product_not_followable",
    LocalizedText(
        tr="{product_name} internetten satılamadığı için takip edilemez.",
        en="{product_name} may not be sold online, so it cannot be followed.",
    ),
)
TOO_MANY_STOCK_ALERTS = ErrorType(
    422,
    "too_many_stock_alerts",
    LocalizedText(
        tr="En fazla {max_count} ürün takip edebilirsiniz. Önce bazılarını takipten çıkarın.",
        en="You can follow {max_count} products at most. Stop following some first.",
    ),
)


@dataclass(frozen=True)
class AlertSummary:
    id: UUID
    product: Product
    max_unit_price_kurus: int | None
    matching_offer_count: int
    lowest_unit_price_kurus: int | None


def list_alerts(pharmacy: Pharmacy, cursor: str | None, limit: int) -> Page[AlertSummary]:
    statement = (
        select(StockAlert)
        .filter_by(pharmacy_id=pharmacy.id)
        .options(joinedload(StockAlert.product, innerjoin=True))
    )
    sort_key = (StockAlert.created_at, StockAlert.id)
    page = paginate(statement, sort_key, cursor, limit, descending=True)
    rows = session.execute(
        select(
            StockAlert.id,
            func.count(Offer.id).filter(IS_WITHIN_PRICE),
            func.min(Offer.best_unit_price_kurus),
        )
        .join_from(StockAlert, Offer, IS_PURCHASABLE)
        .where(StockAlert.id.in_([alert.id for alert in page.items]))
        .group_by(StockAlert.id)
    )
    markets = {alert_id: (count, lowest_price) for alert_id, count, lowest_price in rows}
    summaries = [
        AlertSummary(
            alert.id, alert.product, alert.max_unit_price_kurus, *markets.get(alert.id, (0, None))
        )
        for alert in page.items
    ]
    return Page(summaries, page.next_cursor)


def list_followed_products(pharmacy: Pharmacy) -> Sequence[Any]:
    statement = select(StockAlert.product_id, StockAlert.max_unit_price_kurus)
    return session.execute(statement.filter_by(pharmacy_id=pharmacy.id)).all()


def follow_products(pharmacy: Pharmacy, product_ids: list[UUID], **terms: int | None) -> None:
    """Create the missing alerts, and apply `terms` (`max_unit_price_kurus`) to all of them."""
    lock_account(pharmacy.member)
    require_followable_products(set(product_ids))
    followed_ids = {alert.product_id for alert in list_followed_products(pharmacy)}
    max_count = get_settings().max_stock_alert_count
    if len(followed_ids.union(product_ids)) > max(max_count, len(followed_ids)):
        raise ApiError(TOO_MANY_STOCK_ALERTS, max_count=max_count)

    shared_values = {"pharmacy_id": pharmacy.id, "created_at": get_current_time(), **terms}
    statement = insert(StockAlert).values(
        [
            {"id": uuid4(), "product_id": product_id, **shared_values}
            for product_id in set(product_ids)
        ]
    )
    # An unchanged alert is not returned, so an offer that awaits the next scan still notifies it.
    is_changed = StockAlert.max_unit_price_kurus.is_distinct_from(terms.get("max_unit_price_kurus"))
    statement = (
        statement.on_conflict_do_update(
            index_elements=["product_id", "pharmacy_id"], set_=terms, where=is_changed
        )
        if terms
        else statement.on_conflict_do_nothing()
    )
    saved_ids = session.scalars(statement.returning(StockAlert.id)).all()
    record_preexisting_matches(StockAlert.id.in_(saved_ids))
    publish_change(get_member_room(pharmacy.member_id), "stockAlerts")
    session.commit()


def require_followable_products(product_ids: set[UUID]) -> None:
    products = session.scalars(select(Product).where(Product.id.in_(product_ids))).all()
    if len(products) < len(product_ids):
        raise ApiError(NOT_FOUND)
    for product in products:
        if product.review_status is ProductReviewStatus.RESTRICTED:
            raise ApiError(PRODUCT_NOT_FOLLOWABLE, product_name=product.name)


def unfollow_product(pharmacy: Pharmacy, product_id: UUID) -> None:
    session.execute(delete(StockAlert).filter_by(pharmacy_id=pharmacy.id, product_id=product_id))
    publish_change(get_member_room(pharmacy.member_id), "stockAlerts")
    session.commit()


def count_waiting_pharmacies(seller: Pharmacy, product_id: UUID) -> int:
    statement = select(func.count()).where(
        StockAlert.product_id == product_id,
        StockAlert.pharmacy_id != seller.id,
        IS_FOLLOWER_APPROVED,
    )
    return session.scalars(statement).one()
