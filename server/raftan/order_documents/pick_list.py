"""One list of everything that a seller's paid orders need from the shelves."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import accumulate
from unicodedata import normalize

from reportlab.platypus import CondPageBreak, Flowable
from sqlalchemy import func, select
from sqlalchemy.orm import selectinload

from raftan.app_context import get_settings
from raftan.clock import ISTANBUL, get_current_time, get_istanbul_date
from raftan.database import session
from raftan.downloads import GeneratedFile
from raftan.errors import ApiError, ErrorType
from raftan.i18n import Language, LocalizedText
from raftan.models.members import Pharmacy
from raftan.models.orders import Order, OrderLine, OrderStatus
from raftan.order_documents import labels, pdf_layout
from raftan.order_documents.pdf_layout import Cell, Column, create_paragraph, format_count
from raftan.order_numbers import format_order_number

# Keeps a table row shorter than a page.
MAX_ORDERS_PER_ROW = 20
MIN_SECTION_HEIGHT = 110

ITEM_COLUMNS = (
    Column(labels.PRODUCT),
    Column(labels.BATCH, 80),
    Column(labels.EXPIRY, 64),
    Column(labels.ORDER, 92),
    Column(labels.QTY, 50, pdf_layout.STRONG_NUMBER),
)
ORDER_COLUMNS = (
    Column(labels.ORDER, 64, pdf_layout.STRONG),
    Column(labels.RECIPIENT),
    Column(labels.SHIP_BY, 84),
    Column(labels.LINE_COUNT, 50, pdf_layout.NUMBER),
    Column(labels.QTY, 50, pdf_layout.STRONG_NUMBER),
)

NOTHING_TO_PICK = ErrorType(
    409,
    "nothing_to_pick",
    LocalizedText(tr="Kargo bekleyen siparişiniz yok.", en="No order is awaiting shipment."),
)


def create_pick_list(seller: Pharmacy, language: Language) -> GeneratedFile:
    orders, omitted_count = load_oldest_paid_orders(seller)
    if not orders:
        raise ApiError(NOTHING_TO_PICK)
    # Returns the connection to the pool, because other requests run between the pages.
    session.commit()
    item_rows = create_item_rows(orders, language)
    unit_count = sum(line.qty for order in orders for line in order.lines)
    totals = {
        labels.ORDER_COUNT: format_count(len(orders), language),
        labels.LINE_COUNT: format_count(len(item_rows), language),
        labels.UNIT_COUNT: format_count(unit_count, language),
    }
    order_rows = [create_order_row(order, language) for order in orders]
    content = [pdf_layout.create_totals_panel(totals, language)]
    if omitted_count:
        note = labels.OMITTED_ORDERS.format(language, count=omitted_count)
        content.append(pdf_layout.create_panel([[create_paragraph(note, pdf_layout.STRONG)]]))
    content += create_section(labels.PICK_HEADING, ITEM_COLUMNS, item_rows, language)
    content += create_section(labels.ORDERS_HEADING, ORDER_COLUMNS, order_rows, language)

    now = get_current_time().astimezone(ISTANBUL)
    title = labels.PICK_LIST_TITLE.format(language)
    subtitle = f"{pdf_layout.format_day(now)} {now:%H:%M}"
    return GeneratedFile(
        labels.PICK_LIST_FILE_NAME.format(language, date=now.date()),
        pdf_layout.render_pdf(title, subtitle, content, language),
    )


def load_oldest_paid_orders(seller: Pharmacy) -> tuple[Sequence[Order], int]:
    """Return the orders that fit `max_pick_list_line_count`, and the count of the others."""
    is_paid_sale = (Order.seller_pharmacy_id == seller.id) & (Order.status == OrderStatus.PAID)
    oldest_first = (Order.created_at, Order.id)
    line_count = select(func.count()).where(OrderLine.order_id == Order.id).scalar_subquery()
    line_counts = session.scalars(
        select(line_count).select_from(Order).where(is_paid_sale).order_by(*oldest_first)
    ).all()
    max_line_count = get_settings().max_pick_list_line_count
    fitting_count = sum(total <= max_line_count for total in accumulate(line_counts))
    orders = session.scalars(
        select(Order)
        .where(is_paid_sale)
        .order_by(*oldest_first)
        .limit(max(fitting_count, 1))
        .options(selectinload(Order.lines))
    ).all()
    return orders, max(len(line_counts) - len(orders), 0)


def create_item_rows(orders: Sequence[Order], language: Language) -> list[list[Cell]]:
    """Return a row per product, batch and expiry date, with each order's share."""
    shares_by_item: dict[tuple[object, ...], list[tuple[Order, OrderLine]]] = defaultdict(list)
    for order in orders:
        for line in order.lines:
            sort_name = fold_name(line.product_name)
            shares_by_item[sort_name, line.gtin, line.expiry_date, line.batch].append((order, line))
    return [
        create_item_row(shares[start : start + MAX_ORDERS_PER_ROW], language)
        for _, shares in sorted(shares_by_item.items())
        for start in range(0, len(shares), MAX_ORDERS_PER_ROW)
    ]


def fold_name(name: str) -> str:
    """Return a sort key that files Ç under C and İ under I, not after Z."""
    return normalize("NFD", name.upper()).encode("ascii", "ignore").decode()


def create_item_row(shares: list[tuple[Order, OrderLine]], language: Language) -> list[Cell]:
    order_cell = [
        create_paragraph(
            f"{format_order_number(order.number)} × {format_count(line.qty, language)}"
        )
        for order, line in shares
    ]
    qty = sum(line.qty for _, line in shares)
    return [*pdf_layout.create_product_cells(shares[0][1]), order_cell, format_count(qty, language)]


def create_order_row(order: Order, language: Language) -> list[Cell]:
    deadline = order.shipping_deadline_at
    return [
        format_order_number(order.number),
        f"{order.buyer_address['name']}, {order.buyer_address['city']}",
        pdf_layout.format_day(get_istanbul_date(deadline)) if deadline else "",
        format_count(len(order.lines), language),
        format_count(sum(line.qty for line in order.lines), language),
    ]


def create_section(
    heading: LocalizedText, columns: Sequence[Column], rows: list[list[Cell]], language: Language
) -> list[Flowable]:
    return [
        CondPageBreak(MIN_SECTION_HEIGHT),
        create_paragraph(heading.format(language), pdf_layout.HEADING),
        pdf_layout.create_checklist(columns, rows, language),
    ]
