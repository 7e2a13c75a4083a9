"""Notifications and live updates about an order. The caller commits."""

from datetime import date, datetime

from raftan.clock import get_istanbul_date
from raftan.models.members import Pharmacy
from raftan.models.orders import Order
from raftan.notifications.outbox import NotificationType, notify_member
from raftan.order_numbers import format_order_number
from raftan.realtime import STAFF_ROOM, get_member_room, publish_change


def notify_party(
    party: Pharmacy,
    notification_type: NotificationType,
    order: Order,
    deadline: date | None = None,
) -> None:
    """`deadline` fills the template's `{date}`."""
    notify_member(
        party.member,
        notification_type,
        order.id,
        number=format_order_number(order.number),
        buyer=order.buyer.name,
        seller=order.seller.name,
        goods_kurus=order.goods_total_kurus,
        refunded_goods_kurus=order.refunded_goods_kurus,
        total_kurus=order.total_kurus,
        payout_kurus=order.payout_kurus,
        date=get_istanbul_date(deadline) if isinstance(deadline, datetime) else deadline,
    )


def publish_order_change(order: Order) -> None:
    buyer_room = get_member_room(order.buyer.member_id)
    publish_change(buyer_room, "orders", order.id)
    publish_change(buyer_room, "home")
    if order.paid_at is None:
        return
    seller_room = get_member_room(order.seller.member_id)
    publish_change(seller_room, "orders", order.id)
    publish_change(seller_room, "home")
    publish_change(seller_room, "wallet")
    if order.dispute is not None:
        publish_change(STAFF_ROOM, "staff", order.id)


def publish_stock_change(order: Order) -> None:
    publish_change(get_member_room(order.seller.member_id), "listings")
