"""What happens when an order enters a status: deadlines, stock, money and notifications."""

from collections.abc import Callable
from datetime import datetime, timedelta

from raftan.app_context import get_settings
from raftan.business_days import add_business_days
from raftan.clock import get_current_time, get_end_of_day
from raftan.models.offers import PauseReason
from raftan.models.orders import JOB_DEADLINE_COLUMNS, Order, OrderActor, OrderStatus
from raftan.offers.stock import lock_offers, pause_offer, restore_stock
from raftan.orders import notification_types
from raftan.orders.announcements import notify_party, publish_stock_change
from raftan.payments.payouts import schedule_payout
from raftan.payments.refunds import schedule_refund


def start_shipping_period(order: Order, _actor: OrderActor) -> None:
    settings = get_settings()
    order.paid_at = get_current_time()
    order.shipping_deadline_at = calculate_deadline(settings.shipping_deadline_business_days)
    order.auto_cancel_at = calculate_deadline(settings.unshipped_cancel_business_days)
    notify_party(order.seller, notification_types.ORDER_PAID, order, order.shipping_deadline_at)


def start_delivery_period(order: Order, _actor: OrderActor) -> None:
    # auto_cancel_at stays set until the carrier scans the label.
    order.auto_dispute_at = calculate_deadline(get_settings().undelivered_dispute_business_days)
    notify_party(order.buyer, notification_types.ORDER_SHIPPED, order)


def start_confirmation_period(order: Order, _actor: OrderActor) -> None:
    settings = get_settings()
    now = get_current_time()
    clear_job_deadlines(order)
    order.confirm_reminder_at = now + timedelta(days=settings.confirm_reminder_days)
    order.auto_confirm_at = now + timedelta(days=settings.auto_confirm_days)
    notify_party(order.buyer, notification_types.ORDER_DELIVERED, order, order.auto_confirm_at)


def release_payment(order: Order, actor: OrderActor) -> None:
    clear_job_deadlines(order)
    order.confirmed_at = get_current_time()
    payout = schedule_payout(order)
    notify_party(order.seller, notification_types.SALE_CONFIRMED, order, payout.scheduled_for)
    if order.refunded_goods_kurus:
        refund_buyer(order, order.refunded_goods_kurus)
        notify_party(order.buyer, notification_types.PURCHASE_PARTLY_REFUNDED, order)
    elif actor is not OrderActor.BUYER:
        notify_party(order.buyer, notification_types.PURCHASE_CONFIRMED, order)


def freeze_payment(order: Order, actor: OrderActor) -> None:
    clear_job_deadlines(order)
    if actor is OrderActor.BUYER:
        notify_party(order.seller, notification_types.PROBLEM_REPORTED, order)
    else:
        notify_party(order.buyer, notification_types.DELIVERY_FAILED, order)
        notify_party(order.seller, notification_types.DELIVERY_FAILED, order)


def refund_payment(order: Order, actor: OrderActor) -> None:
    refund_buyer(order, order.total_kurus)
    notify_party(order.buyer, notification_types.PURCHASE_REFUNDED, order)
    if actor is not OrderActor.SELLER:
        notify_party(order.seller, notification_types.SALE_REFUNDED, order)


def revert_sale(order: Order, actor: OrderActor) -> None:
    clear_job_deadlines(order)
    restock_order(order)
    if order.paid_at is None:
        if actor is not OrderActor.BUYER:
            notify_party(order.buyer, notification_types.RESERVATION_CANCELLED, order)
        return
    refund_buyer(order, order.total_kurus)
    if actor is not OrderActor.BUYER:
        notify_party(order.buyer, notification_types.PURCHASE_CANCELLED, order)
    if actor is not OrderActor.SELLER:
        notify_party(order.seller, notification_types.SALE_CANCELLED, order)


EFFECTS_BY_STATUS: dict[OrderStatus, Callable[[Order, OrderActor], None]] = {
    OrderStatus.PAID: start_shipping_period,
    OrderStatus.SHIPPED: start_delivery_period,
    OrderStatus.DELIVERED: start_confirmation_period,
    OrderStatus.CONFIRMED: release_payment,
    OrderStatus.DISPUTED: freeze_payment,
    OrderStatus.REFUNDED: refund_payment,
    OrderStatus.CANCELLED: revert_sale,
}


def calculate_deadline(business_day_count: int) -> datetime:
    return get_end_of_day(add_business_days(get_current_time(), business_day_count))


def clear_job_deadlines(order: Order) -> None:
    for column in JOB_DEADLINE_COLUMNS:
        setattr(order, column, None)


def refund_buyer(order: Order, amount_kurus: int) -> None:
    if order.payment_ref is None:
        raise ValueError(f"cannot refund order_id={order.id}: payment_ref is None")
    schedule_refund(order.checkout_id, order.payment_ref, order.id, amount_kurus)


def restock_order(order: Order) -> None:
    """Return the units to their offers. After a payment, also pause the offers for a check."""
    offers = lock_offers(line.offer_id for line in order.lines)
    for line in order.lines:
        offer = offers[line.offer_id]
        restore_stock(offer, line.qty)
        if order.paid_at is not None:
            pause_offer(offer, PauseReason.ORDER_CANCELLED)
    order.restocked = True
    publish_stock_change(order)
