"""A monthly statement as an XLSX workbook: a summary, then each section's entries and lines."""

import re
from collections.abc import Iterable, Mapping
from datetime import date, datetime
from decimal import Decimal
from io import BytesIO
from typing import Any

from babel.dates import format_date
from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import select

from raftan.clock import get_istanbul_date
from raftan.database import session
from raftan.downloads import GeneratedFile
from raftan.i18n import Language
from raftan.models.members import Pharmacy
from raftan.wallet import workbook_labels as labels
from raftan.wallet.statement_queries import Query, select_purchases, select_refunds, select_sales
from raftan.wallet.statements import SectionTotals, get_statement

SECTION_QUERIES = {"sales": select_sales, "purchases": select_purchases, "refunds": select_refunds}
VAT_COLUMNS = ["vat_percent", "net_kurus", "vat_kurus", "gross_kurus"]
COLUMN_WIDTHS = {"counterparty_name": 28, "product_name": 48, "total_kurus": 22, "vat_percent": 22}
DEFAULT_COLUMN_WIDTH = 17
BOLD = Font(bold=True)
# The characters that XML 1.0 cannot hold.
NON_XML_CHARACTER = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


class SheetWriter:
    """Appends rows to a new sheet. A column's name decides its width and number format."""

    def __init__(self, workbook: Workbook, title: str, column_names: Iterable[str]) -> None:
        self.sheet = workbook.create_sheet(title)
        for index, name in enumerate(column_names, start=1):
            width = COLUMN_WIDTHS.get(name, DEFAULT_COLUMN_WIDTH)
            self.sheet.column_dimensions[get_column_letter(index)].width = width

    def create_cell(self, column_name: str, value: object) -> Any:
        if isinstance(value, str):
            cell = WriteOnlyCell(self.sheet, NON_XML_CHARACTER.sub(" ", value))
            # openpyxl would store "=1+1" as a formula and "#N/A" as an error.
            cell.data_type = "s"
        elif isinstance(value, datetime):
            cell = WriteOnlyCell(self.sheet, get_istanbul_date(value))
            cell.number_format = "dd.mm.yyyy"
        elif isinstance(value, int) and column_name.endswith("_kurus"):
            cell = WriteOnlyCell(self.sheet, Decimal(value) / 100)
            cell.number_format = "#,##0.00"
        else:
            cell = WriteOnlyCell(self.sheet, value)
        return cell

    def append_row(self, values: Mapping[Any, object], *, is_bold: bool = False) -> None:
        cells = [self.create_cell(name, value) for name, value in values.items()]
        if is_bold:
            for cell in cells:
                cell.font = BOLD
        self.sheet.append(cells)


def create_workbook(pharmacy: Pharmacy, month: date, language: Language) -> GeneratedFile:
    statement = get_statement(pharmacy, month)
    workbook = Workbook(write_only=True)
    summary = SheetWriter(workbook, labels.SUMMARY_SHEET.format(language), VAT_COLUMNS)
    month_name = format_date(month, "LLLL y", locale=language.value)
    summary.append_row({"text": labels.TITLE.format(language, month=month_name)}, is_bold=True)
    summary.append_row({"text": f"{pharmacy.name}, {pharmacy.tax_no}"})
    summary.append_row({"text": labels.BASIS_NOTE.format(language)})

    for section_name, select_section in SECTION_QUERIES.items():
        column_labels = {
            name: label.format(language) for name, label in labels.COLUMN_LABELS.items()
        } | {"total_kurus": labels.TOTAL_LABELS[section_name].format(language)}
        title = labels.SECTION_TITLES[section_name].format(language)
        append_totals(summary, title, getattr(statement, section_name), column_labels)

        section = select_section(pharmacy.id, month)
        line_sheet_title = labels.LINE_SHEET_TITLES[section_name].format(language)
        add_table_sheet(workbook, title, section.entries, column_labels)
        add_table_sheet(workbook, line_sheet_title, section.lines, column_labels)

    content = BytesIO()
    workbook.save(content)
    return GeneratedFile(
        labels.FILE_NAME.format(language, month=f"{month:%Y-%m}"), content.getvalue()
    )


def append_totals(
    summary: SheetWriter, title: str, totals: SectionTotals, column_labels: dict[str, str]
) -> None:
    summary.append_row({})
    summary.append_row({"text": title}, is_bold=True)
    for name, value in totals.items():
        if name.endswith("_kurus"):
            row = {"text": column_labels[name], name: value}
            summary.append_row(row, is_bold=name == "total_kurus")
    if totals["vat_totals"]:
        summary.append_row({name: column_labels[name] for name in VAT_COLUMNS}, is_bold=True)
    for vat_total in totals["vat_totals"]:
        summary.append_row({name: getattr(vat_total, name) for name in VAT_COLUMNS})


def add_table_sheet(
    workbook: Workbook, title: str, query: Query, column_labels: dict[str, str]
) -> None:
    rows = query.subquery()
    occurred_at, order_number, counterparty_id, *other_columns = rows.c
    statement = (
        select(
            occurred_at,
            order_number,
            Pharmacy.name.label("counterparty_name"),
            Pharmacy.tax_no.label("counterparty_tax_no"),
            *other_columns,
        )
        .outerjoin_from(rows, Pharmacy, Pharmacy.id == counterparty_id)
        .order_by(occurred_at, order_number, other_columns[0])
    )
    result = session.execute(statement)
    column_names = list(result.keys())
    writer = SheetWriter(workbook, title, column_names)
    writer.sheet.freeze_panes = "A2"
    writer.append_row({name: column_labels[name] for name in column_names}, is_bold=True)
    for row in result.mappings():
        writer.append_row(row)
