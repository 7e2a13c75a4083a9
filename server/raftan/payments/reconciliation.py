"""Checks that no kuruş and no unit was lost or doubled, in the database and at the provider."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import (
    and_,
    func,
    literal,
    select,
    union_all,
)

from raftan.app_context import get_gateways
from raftan.database import session
from raftan.gateways.errors import GatewayError
from raftan.gateways.payment import Payment, ProviderStatus, Transfer
from raftan.models.checkout import Checkout, CheckoutStatus, PaymentAttempt, PaymentAttemptStatus
from raftan.models.offers import Offer
from raftan.models.orders import HELD_STATUSES, Order, OrderLine, OrderStatus
from raftan.models.transfers import Payout, Refund, TransferStatus
from raftan.payments.sums import sum_kurus

EARLIEST_TIME = datetime.min.replace(tzinfo=UTC)


@dataclass(frozen=True)
class Violation:
    invariant: str
    row_id: UUID
    description: str


def list_violations(provider_since: datetime = EARLIEST_TIME) -> list[Violation]:
    """Check the whole database, and ask the provider about rows created since `provider_since`.

    Each database check is one SQL statement, so concurrent trades cause no false report.
    """
    return [
        *check_checkout_balances(),
        *check_payouts(),
        *check_stock(),
        *check_provider_payments(provider_since),
        *check_provider_transfers(provider_since),
    ]


def check_checkout_balances() -> Iterator[Violation]:
    """Every charged kuruş is held, refunded, or split between seller, platform and tax office."""
    zero = literal(0)
    deductions = Order.commission_kurus + Order.withholding_kurus
    movements = union_all(
        select(PaymentAttempt.checkout_id, PaymentAttempt.charged_kurus, zero.label("accounted")),
        select(Order.checkout_id, zero, Order.goods_total_kurus + Order.shipping_kurus).where(
            Order.status.in_(HELD_STATUSES)
        ),
        select(Order.checkout_id, zero, deductions + Order.shipping_kurus).where(
            Order.status == OrderStatus.CONFIRMED
        ),
        select(Order.checkout_id, zero, Payout.amount_kurus).join_from(Payout, Order),
        select(Refund.checkout_id, zero, Refund.amount_kurus),
    ).subquery()
    charged, accounted = sum_kurus(movements.c.charged_kurus), sum_kurus(movements.c.accounted)
    for checkout_id, charged_kurus, accounted_kurus in session.execute(
        select(movements.c.checkout_id, charged, accounted)
        .group_by(movements.c.checkout_id)
        .having(charged != accounted)
    ):
        yield Violation("checkout_balance", checkout_id, f"{charged_kurus=}, {accounted_kurus=}")


def check_payouts() -> Iterator[Violation]:
    """An order has a payout, to its seller, if and only if it is confirmed."""
    for order_id, status, payout_id in session.execute(
        select(Order.id, Order.status, Payout.id)
        .outerjoin(Payout, Payout.order_id == Order.id)
        .where(
            ((Order.status == OrderStatus.CONFIRMED) != Payout.id.is_not(None))
            | (Payout.pharmacy_id != Order.seller_pharmacy_id)
        )
    ):
        yield Violation("order_payout", order_id, f"status={status}, payout_id={payout_id}")


def check_stock() -> Iterator[Violation]:
    """The units that left an offer are the units on its orders that were not restocked."""
    ordered = (
        select(OrderLine.offer_id, func.sum(OrderLine.qty).label("qty"))
        .join(Order, Order.id == OrderLine.order_id)
        .where(~Order.restocked)
        .group_by(OrderLine.offer_id)
        .subquery()
    )
    expected = func.coalesce(ordered.c.qty, 0)
    for offer_id, qty_sold, qty_ordered in session.execute(
        select(Offer.id, Offer.qty_sold, expected)
        .outerjoin(ordered, ordered.c.offer_id == Offer.id)
        .where(Offer.qty_sold != expected)
    ):
        yield Violation("offer_stock", offer_id, f"{qty_sold=}, {qty_ordered=}")


def check_provider_payments(since: datetime) -> Iterator[Violation]:
    is_in_progress = and_(
        PaymentAttempt.status != PaymentAttemptStatus.SUCCEEDED,
        Checkout.status == CheckoutStatus.OPEN,
    )
    attempts = session.execute(
        select(PaymentAttempt.id, PaymentAttempt.charged_kurus)
        .join(PaymentAttempt.checkout)
        .where(PaymentAttempt.created_at >= since, ~is_in_progress)
    )
    for attempt_id, charged_kurus in attempts.all():
        yield from compare_amounts(
            "provider_payment", get_gateways().payment.get_payment, attempt_id, [charged_kurus]
        )


def check_provider_transfers(since: datetime) -> Iterator[Violation]:
    for model in (Refund, Payout):
        transfers = session.execute(
            select(model.id, model.status, model.amount_kurus).where(model.created_at >= since)
        )
        for transfer_id, status, amount_kurus in transfers.all():
            expected_kurus = {
                TransferStatus.SENT: [amount_kurus],
                TransferStatus.FAILED: [0],
                # A worker may have submitted it and not yet recorded the outcome.
                TransferStatus.SCHEDULED: [0, amount_kurus],
            }[status]
            yield from compare_amounts(
                "provider_transfer",
                get_gateways().payment.get_transfer,
                transfer_id,
                expected_kurus,
            )


def compare_amounts(
    invariant: str,
    query_provider: Callable[[UUID], Payment | Transfer | None],
    row_id: UUID,
    expected_kurus: list[int],
) -> Iterator[Violation]:
    """Report the row unless the amount that the provider moved is one of `expected_kurus`."""
    try:
        record = query_provider(row_id)
    except GatewayError as error:
        yield Violation(invariant, row_id, f"not verified: {error!r}")
        return
    provider_kurus = (
        record.amount_kurus if record and record.status is ProviderStatus.SUCCEEDED else 0
    )
    if provider_kurus not in expected_kurus:
        yield Violation(invariant, row_id, f"{provider_kurus=}, {expected_kurus=}")
