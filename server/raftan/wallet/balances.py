"""What the platform holds for a seller, will pay, and has paid."""

from dataclasses import dataclass
from datetime import date

from sqlalchemy import Date, cast, func, select
from sqlalchemy.orm import joinedload

from raftan.clock import ISTANBUL, add_months, get_current_date, get_start_of_day
from raftan.database import session
from raftan.models.members import Pharmacy
from raftan.models.orders import HELD_STATUSES, Order
from raftan.models.transfers import Payout, TransferStatus
from raftan.pagination import DEFAULT_PAGE_SIZE, Page, paginate
from raftan.payments.holds import PayoutHoldReason, build_hold_reason
from raftan.payments.sums import sum_kurus

CHART_MONTH_COUNT = 6


@dataclass(frozen=True)
class MonthlyEarnings:
    month: date
    amount_kurus: int


@dataclass(frozen=True)
class Wallet:
    held_kurus: int
    pending_kurus: int
    pending_date: date | None
    delayed_kurus: int
    hold_reason: PayoutHoldReason | None
    iban: str
    monthly_earnings: list[MonthlyEarnings]
    payouts: Page[Payout]


def get_wallet(pharmacy: Pharmacy) -> Wallet:
    held_kurus = select(sum_kurus(Order.goods_total_kurus - Order.commission_kurus)).where(
        Order.seller_pharmacy_id == pharmacy.id, Order.status.in_(HELD_STATUSES)
    )
    is_scheduled = Payout.status == TransferStatus.SCHEDULED
    # One statement has one snapshot, so an order that is being confirmed counts exactly once.
    balances = session.execute(
        select(
            held_kurus.scalar_subquery().label("held_kurus"),
            sum_kurus(Payout.amount_kurus, is_scheduled).label("pending_kurus"),
            sum_kurus(Payout.amount_kurus, ~is_scheduled).label("delayed_kurus"),
            func.max(Payout.scheduled_for).filter(is_scheduled).label("pending_date"),
            build_hold_reason(pharmacy.id).label("hold_reason"),
        ).where(Payout.pharmacy_id == pharmacy.id, Payout.status != TransferStatus.SENT)
    ).one()

    has_date = balances.pending_date is not None and balances.hold_reason is None
    return Wallet(
        held_kurus=balances.held_kurus,
        pending_kurus=balances.pending_kurus,
        pending_date=max(balances.pending_date, get_current_date()) if has_date else None,
        delayed_kurus=balances.delayed_kurus,
        hold_reason=balances.hold_reason and PayoutHoldReason(balances.hold_reason),
        iban=pharmacy.iban,
        monthly_earnings=list_monthly_earnings(pharmacy),
        payouts=list_payouts(pharmacy, None, DEFAULT_PAGE_SIZE),
    )


def list_monthly_earnings(pharmacy: Pharmacy) -> list[MonthlyEarnings]:
    """Return the sum of sent payouts for each of the latest months, oldest first."""
    current_month = get_current_date().replace(day=1)
    months = [add_months(current_month, -age) for age in reversed(range(CHART_MONTH_COUNT))]
    sent_month = cast(func.date_trunc("month", func.timezone(ISTANBUL.key, Payout.sent_at)), Date)
    rows = session.execute(
        select(sent_month.label("month"), sum_kurus(Payout.amount_kurus))
        .where(Payout.pharmacy_id == pharmacy.id, Payout.sent_at >= get_start_of_day(months[0]))
        .group_by("month")
    )
    amounts = dict(rows.all())
    return [MonthlyEarnings(month, amounts.get(month, 0)) for month in months]


def list_payouts(pharmacy: Pharmacy, cursor: str | None, limit: int) -> Page[Payout]:
    statement = (
        select(Payout)
        .filter_by(pharmacy_id=pharmacy.id)
        .options(joinedload(Payout.order, innerjoin=True).joinedload(Order.buyer, innerjoin=True))
    )
    return paginate(statement, [Payout.scheduled_for, Payout.id], cursor, limit, descending=True)
