"""Schedules payouts to the seller's bank account."""

from raftan.app_context import get_settings
from raftan.business_days import add_business_days
from raftan.clock import get_current_time, get_start_of_day
from raftan.database import session
from raftan.models.orders import Order
from raftan.models.transfers import Payout
from raftan.realtime import get_member_room, publish_change


def schedule_payout(order: Order) -> Payout:
    """Add the payout of a confirmed order, whose deductions are final. The caller commits."""
    scheduled_for = add_business_days(get_current_time(), get_settings().payout_delay_business_days)
    payout = Payout(
        pharmacy_id=order.seller_pharmacy_id,
        order_id=order.id,
        amount_kurus=order.payout_kurus,
        scheduled_for=scheduled_for,
        next_attempt_at=get_start_of_day(scheduled_for),
    )
    session.add(payout)
    publish_change(get_member_room(order.seller.member_id), "wallet")
    return payout
