"""The rows of a monthly statement. The screen sums them and the workbook lists them.

A statement follows the money, so a month that has ended never changes: a sale belongs to the month
of its payout, a purchase to that of its payment, and a refund to that in which it was sent.
"""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, case, func, select

from raftan.clock import add_months, get_start_of_day
from raftan.models.checkout import Checkout
from raftan.models.orders import Order, OrderLine, OrderStatus
from raftan.models.transfers import Payout, Refund

Query = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class StatementSection:
    # A row per order, or per refund, with its amounts.
    entries: Query
    # A row per order line with units in this section.
    lines: Query


def is_in_month(column: SQLColumnExpression[datetime | None], month: date) -> ColumnElement[bool]:
    """`month` is the first day of an Istanbul calendar month."""
    return and_(column >= get_start_of_day(month), column < get_start_of_day(add_months(month, 1)))


def select_lines(entries: Query, qty: SQLColumnExpression[int]) -> Query:
    """Join each row of `entries` to its order's lines, of which `qty` units count."""
    return (
        entries.with_only_columns(
            entries.selected_columns.occurred_at,
            entries.selected_columns.order_number,
            entries.selected_columns.counterparty_id,
            OrderLine.product_name,
            OrderLine.gtin,
            OrderLine.batch,
            qty.label("qty"),
            OrderLine.unit_price_kurus,
            OrderLine.vat_percent,
            (qty * OrderLine.unit_price_kurus).label("gross_kurus"),
            maintain_column_froms=True,
        )
        .join(OrderLine, OrderLine.order_id == Order.id)
        .where(qty > 0)
    )


def select_sales(pharmacy_id: UUID, month: date) -> StatementSection:
    entries = (
        select(
            Payout.sent_at.label("occurred_at"),
            Order.number.label("order_number"),
            Order.buyer_pharmacy_id.label("counterparty_id"),
            Order.goods_total_kurus.label("goods_kurus"),
            Order.refunded_goods_kurus,
            Order.commission_kurus,
            Order.withholding_kurus,
            Payout.amount_kurus.label("total_kurus"),
        )
        .join_from(Payout, Order)
        .where(Payout.pharmacy_id == pharmacy_id, is_in_month(Payout.sent_at, month))
    )
    return StatementSection(entries, select_lines(entries, OrderLine.qty - OrderLine.refunded_qty))


def select_purchases(pharmacy_id: UUID, month: date) -> StatementSection:
    entries = select(
        Order.paid_at.label("occurred_at"),
        Order.number.label("order_number"),
        Order.seller_pharmacy_id.label("counterparty_id"),
        Order.goods_total_kurus.label("goods_kurus"),
        Order.shipping_kurus,
        (Order.goods_total_kurus + Order.shipping_kurus).label("total_kurus"),
    ).where(Order.buyer_pharmacy_id == pharmacy_id, is_in_month(Order.paid_at, month))
    return StatementSection(entries, select_lines(entries, OrderLine.qty))


def select_refunds(pharmacy_id: UUID, month: date) -> StatementSection:
    is_partial = Order.status == OrderStatus.CONFIRMED
    goods_kurus = case((is_partial, Order.refunded_goods_kurus), else_=Order.goods_total_kurus)
    shipping_kurus = case((is_partial, 0), else_=Order.shipping_kurus)
    overpayment_kurus = case((Refund.order_id.is_(None), Refund.amount_kurus), else_=0)
    entries = (
        select(
            Refund.sent_at.label("occurred_at"),
            Order.number.label("order_number"),
            Order.seller_pharmacy_id.label("counterparty_id"),
            func.coalesce(goods_kurus, 0).label("goods_kurus"),
            func.coalesce(shipping_kurus, 0).label("shipping_kurus"),
            overpayment_kurus.label("overpayment_kurus"),
            Refund.amount_kurus.label("total_kurus"),
        )
        .join_from(Refund, Checkout)
        .outerjoin(Order, Order.id == Refund.order_id)
        .where(Checkout.buyer_pharmacy_id == pharmacy_id, is_in_month(Refund.sent_at, month))
    )
    refunded_qty = case((is_partial, OrderLine.refunded_qty), else_=OrderLine.qty)
    return StatementSection(entries, select_lines(entries, refunded_qty))
