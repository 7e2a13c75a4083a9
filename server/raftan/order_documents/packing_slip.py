"""The sheet that goes into an order's parcel."""

from typing import Any
from uuid import UUID

from reportlab.platypus import Flowable, KeepTogether
from sqlalchemy import select
from sqlalchemy.orm import selectinload

from raftan.clock import get_istanbul_date
from raftan.database import get_one_or_404
from raftan.downloads import GeneratedFile
from raftan.errors import ApiError
from raftan.i18n import Language, LocalizedText
from raftan.models.members import Pharmacy
from raftan.models.orders import Order, OrderStatus
from raftan.money import format_kurus
from raftan.order_documents import labels, pdf_layout
from raftan.order_documents.pdf_layout import Column, create_paragraph, format_count
from raftan.order_numbers import format_order_number
from raftan.orders.permissions import OrderSide, build_side_condition
from raftan.orders.transitions import ACTION_NOT_ALLOWED

# A seller may buy the label first and pack afterwards.
PACKABLE_STATUSES = (OrderStatus.PAID, OrderStatus.SHIPPED)

COLUMNS = (
    Column(labels.PRODUCT),
    Column(labels.BATCH, 72),
    Column(labels.EXPIRY, 64),
    Column(labels.QTY, 40, pdf_layout.STRONG_NUMBER),
    Column(labels.UNIT_PRICE, 66, pdf_layout.NUMBER),
    Column(labels.AMOUNT, 76, pdf_layout.NUMBER),
)


def create_packing_slip(seller: Pharmacy, order_id: UUID, language: Language) -> GeneratedFile:
    order = get_one_or_404(
        select(Order)
        .where(Order.id == order_id, build_side_condition(seller, OrderSide.SELLING))
        .options(selectinload(Order.lines))
    )
    if order.status not in PACKABLE_STATUSES:
        raise ApiError(ACTION_NOT_ALLOWED, details={"status": order.status})
    subtitle = labels.SLIP_SUBTITLE.format(
        language,
        number=format_order_number(order.number),
        date=pdf_layout.format_day(get_istanbul_date(order.created_at)),
    )
    content = pdf_layout.render_pdf(
        labels.SLIP_TITLE.format(language), subtitle, create_content(order, language), language
    )
    return GeneratedFile(labels.SLIP_FILE_NAME.format(language, number=order.number), content)


def create_content(order: Order, language: Language) -> list[Flowable]:
    parties = [
        create_address(labels.SENDER, order.seller_address, language),
        create_address(labels.RECIPIENT, order.buyer_address, language),
    ]
    rows = [
        [
            *pdf_layout.create_product_cells(line),
            format_count(line.qty, language),
            format_kurus(line.unit_price_kurus, language),
            format_kurus(line.total_kurus, language),
        ]
        for line in order.lines
    ]
    totals = {
        labels.LINE_COUNT: format_count(len(order.lines), language),
        labels.UNIT_COUNT: format_count(sum(line.qty for line in order.lines), language),
        labels.GOODS_TOTAL: format_kurus(order.goods_total_kurus, language),
    }
    note = create_paragraph(labels.SLIP_NOTE.format(language), pdf_layout.CAPTION)
    return [
        pdf_layout.create_panel(parties),
        pdf_layout.create_checklist(COLUMNS, rows, language),
        KeepTogether([pdf_layout.create_totals_panel(totals, language), note]),
    ]


def create_address(
    label: LocalizedText, address: dict[str, Any], language: Language
) -> list[Flowable]:
    return [
        create_paragraph(label.format(language), pdf_layout.CAPTION),
        create_paragraph(address["name"], pdf_layout.HEADING),
        create_paragraph(address["address"]),
        create_paragraph(f"{address['district']}, {address['city']}"),
    ]
