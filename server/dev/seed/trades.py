"""Six months of orders. Each runs through the real order code, with the clock set back."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random

import time_machine
from sqlalchemy import select

from dev.fake_store import FakeStore
from dev.order_factories import PREVIOUS_STATUSES, advance_order_to, create_unpaid_orders
from dev.seed.trade_plan import Trade, list_trades
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.disputes import DisputeReason
from raftan.models.members import Member, Pharmacy
from raftan.models.offers import Offer, OfferStatus
from raftan.models.orders import Order, OrderStatus
from raftan.models.transfers import Payout, Refund
from raftan.orders.confirmation import rate_order
from raftan.orders.disputes import accept_dispute, answer_dispute, report_problem
from raftan.payments.sending import send_transfer

MIN_STOCK_FOR_ORDER = 18
MAX_LINE_KURUS = 450_000
# A payout is due at the start of its day; the seed sends it during banking hours.
PAYOUT_TIME_OF_DAY = timedelta(hours=9)
# The time from the previous status to this one.
STEP_DURATIONS = {
    OrderStatus.AWAITING_PAYMENT: timedelta(),
    OrderStatus.PAID: timedelta(minutes=3),
    OrderStatus.CANCELLED: timedelta(hours=4, minutes=20),
    OrderStatus.SHIPPED: timedelta(hours=5, minutes=35),
    OrderStatus.DELIVERED: timedelta(days=1, hours=21, minutes=10),
    OrderStatus.CONFIRMED: timedelta(hours=2, minutes=45),
    OrderStatus.DISPUTED: timedelta(hours=1, minutes=15),
    OrderStatus.REFUNDED: timedelta(hours=22),
}


def list_steps(status: OrderStatus, end_time: datetime) -> list[tuple[OrderStatus, datetime]]:
    """Return each status on the way to `status`, with the time at which the order enters it."""
    if status is OrderStatus.AWAITING_PAYMENT:
        return [(status, end_time)]
    earlier_steps = list_steps(PREVIOUS_STATUSES[status], end_time - STEP_DURATIONS[status])
    return [*earlier_steps, (status, end_time)]


@dataclass
class TradeRunner:
    random: Random
    store: FakeStore
    staff: Member
    pharmacies: dict[str, Pharmacy]
    offers: list[Offer]

    def run_trades(self) -> list[Order]:
        """Return the orders, oldest first."""
        now = get_current_time()
        schedules = [(list_steps(trade.status, now - trade.age), trade) for trade in list_trades()]
        schedules.sort(key=lambda schedule: schedule[0][0][1])
        return [self.run_trade(trade, steps, now) for steps, trade in schedules]

    def run_trade(
        self, trade: Trade, steps: list[tuple[OrderStatus, datetime]], now: datetime
    ) -> Order:
        with time_machine.travel(steps[0][1]) as clock:
            [order] = create_unpaid_orders(self.pharmacies[trade.buyer], self.choose_lines(trade))
            for status, step_time in steps[1:]:
                clock.move_to(step_time)
                self.advance_order(order, status, trade)
            if trade.rating:
                rate_order(order.buyer, order.id, *trade.rating)

            refund = session.scalar(select(Refund).filter_by(order_id=order.id))
            if refund:
                send_transfer(Refund, refund.id)
            payout = session.scalar(select(Payout).filter_by(order_id=order.id))
            if payout and payout.next_attempt_at <= now:
                clock.move_to(min(payout.next_attempt_at + PAYOUT_TIME_OF_DAY, now))
                if trade.has_failed_payout:
                    self.store.schedule_fault("create_payout", "rejected")
                send_transfer(Payout, payout.id)
                if trade.has_failed_payout:
                    payout.failure_reason = "Alıcı hesabı para girişine kapalı."
                    session.commit()
        return order

    def choose_lines(self, trade: Trade) -> list[tuple[Offer, int]]:
        candidates = [
            offer
            for offer in self.offers
            if offer.seller is self.pharmacies[trade.seller]
            and offer.status is OfferStatus.ACTIVE
            and offer.qty_available >= MIN_STOCK_FOR_ORDER
        ]
        return [
            (offer, min(offer.qty_available // 3, MAX_LINE_KURUS // offer.list_unit_price_kurus))
            for offer in self.random.sample(candidates, trade.line_count)
        ]

    def advance_order(self, order: Order, status: OrderStatus, trade: Trade) -> None:
        if not trade.damaged_qty or status not in (OrderStatus.DISPUTED, OrderStatus.CONFIRMED):
            advance_order_to(order, status, self.staff)
            return
        report_problem(
            order.buyer,
            order.id,
            DisputeReason.DAMAGED,
            f"Kolinin köşesi ezilmiş, {trade.damaged_qty} kutu satılamayacak durumda.",
            quantities={order.lines[0].id: trade.damaged_qty},
        )
        if status is OrderStatus.CONFIRMED:
            accept_dispute(order.seller, order.id)
        elif trade.seller_answer:
            answer_dispute(order.seller, order.id, trade.seller_answer)
