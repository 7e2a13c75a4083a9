"""The totals of a monthly statement."""

from dataclasses import dataclass
from datetime import date
from typing import Any

from sqlalchemy import func, select

from raftan.clock import get_current_time, get_istanbul_date
from raftan.database import session, use_write_engine
from raftan.models.members import Pharmacy
from raftan.models.orders import Order
from raftan.money import divide_half_up
from raftan.payments.sums import sum_kurus
from raftan.wallet.statement_queries import (
    StatementSection,
    select_purchases,
    select_refunds,
    select_sales,
)

# `entry_count`, `vat_totals`, and the sum of each `*_kurus` column of the section's entries.
SectionTotals = dict[str, Any]


@dataclass(frozen=True)
class VatTotal:
    vat_percent: int
    gross_kurus: int

    @property
    def net_kurus(self) -> int:
        return divide_half_up(self.gross_kurus * 100, 100 + self.vat_percent)

    @property
    def vat_kurus(self) -> int:
        return self.gross_kurus - self.net_kurus


@dataclass(frozen=True)
class Statement:
    month: date
    first_month: date
    sales: SectionTotals
    purchases: SectionTotals
    refunds: SectionTotals


def get_statement(pharmacy: Pharmacy, month: date) -> Statement:
    begin_snapshot()
    return Statement(
        month=month,
        first_month=get_first_month(pharmacy),
        sales=sum_section(select_sales(pharmacy.id, month)),
        purchases=sum_section(select_purchases(pharmacy.id, month)),
        refunds=sum_section(select_refunds(pharmacy.id, month)),
    )


def begin_snapshot() -> None:
    """Make the following queries agree with each other, also while a worker sends a transfer."""
    use_write_engine()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def get_first_month(pharmacy: Pharmacy) -> date:
    """Return the month of the pharmacy's first order, or the current month if it has none."""
    first_order_times = [
        select(func.min(Order.created_at)).where(party_id == pharmacy.id).scalar_subquery()
        for party_id in (Order.buyer_pharmacy_id, Order.seller_pharmacy_id)
    ]
    first_time = session.scalars(select(func.least(*first_order_times, get_current_time()))).one()
    return get_istanbul_date(first_time).replace(day=1)


def sum_section(section: StatementSection) -> SectionTotals:
    entries, lines = section.entries.subquery(), section.lines.subquery()
    sums = [
        sum_kurus(column).label(column.name)
        for column in entries.c
        if column.name.endswith("_kurus")
    ]
    totals = session.execute(select(func.count().label("entry_count"), *sums)).mappings().one()
    vat_rows = session.execute(
        select(lines.c.vat_percent, sum_kurus(lines.c.gross_kurus))
        .group_by(lines.c.vat_percent)
        .order_by(lines.c.vat_percent)
    )
    return {**totals, "vat_totals": [VatTotal(*row) for row in vat_rows]}
