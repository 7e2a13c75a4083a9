"""The page, text styles and tables that the documents share."""

import time
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date
from io import BytesIO
from pathlib import Path
from xml.sax.saxutils import escape

from babel.numbers import format_decimal
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase.pdfmetrics import registerFont, stringWidth
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import (
    BaseDocTemplate,
    Flowable,
    Frame,
    LongTable,
    PageTemplate,
    Paragraph,
    Table,
)

from raftan.i18n import Language, LocalizedText
from raftan.models.orders import OrderLine
from raftan.order_documents import labels

# The standard PDF fonts lack ğ, ş, İ and ₺.
REGULAR_FONT, BOLD_FONT = "Lato-Regular", "Lato-Bold"
for font_name in (REGULAR_FONT, BOLD_FONT):
    registerFont(TTFont(font_name, Path(__file__).parent / "fonts" / f"{font_name}.ttf"))

ACCENT = HexColor("#F7941E")
ACCENT_TINT = HexColor("#FFF5ED")
FOREGROUND = HexColor("#2B2B2B")
MUTED = HexColor("#666666")
OUTLINE = HexColor("#E3E3E3")

# Lengths are in points.
PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 40
HEADER_HEIGHT = 62
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
CELL_PADDING = 6
CHECKBOX_SIZE = 10
CHECKBOX_COLUMN_WIDTH = 24

# Under gevent, a sleep between pages lets the process serve other requests.
PAGE_YIELD_SECONDS = 0.001

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9.5, leading=13, textColor=FOREGROUND)
STRONG = BODY.clone("strong", fontName=BOLD_FONT)
CAPTION = BODY.clone("caption", fontSize=8.5, leading=12, textColor=MUTED)
HEADING = STRONG.clone("heading", fontSize=13, leading=17)
NUMBER = BODY.clone("number", alignment=TA_RIGHT)
STRONG_NUMBER = STRONG.clone("strong_number", alignment=TA_RIGHT)

Cell = str | list[Flowable]


@dataclass(frozen=True)
class Column:
    label: LocalizedText
    # The column without a width takes the remaining space.
    width: float | None = None
    style: ParagraphStyle = BODY


class Checkbox(Flowable):
    def wrap(self, _available_width: float, _available_height: float) -> tuple[float, float]:
        return CHECKBOX_SIZE, CHECKBOX_SIZE

    def draw(self) -> None:
        self.canv.setStrokeColor(MUTED)
        self.canv.setLineWidth(0.75)
        self.canv.rect(0, -2, CHECKBOX_SIZE, CHECKBOX_SIZE)


def create_paragraph(text: str, style: ParagraphStyle = BODY) -> Paragraph:
    """Paragraph parses markup, so every text is escaped here."""
    return Paragraph(escape(text), style)


def format_day(day: date) -> str:
    return f"{day:%d.%m.%Y}"


def format_count(count: int, language: Language) -> str:
    return format_decimal(count, locale=language.value)


def create_product_cells(line: OrderLine) -> list[Cell]:
    """Return the product, batch and expiry cells. The barcode has 13 digits, as on the package."""
    product = [
        create_paragraph(line.product_name, STRONG),
        create_paragraph(line.gtin.removeprefix("0"), CAPTION),
    ]
    return [product, line.batch, format_day(line.expiry_date)]


def create_checklist(
    columns: Sequence[Column], rows: Sequence[Sequence[Cell]], language: Language
) -> LongTable:
    """Return a table with a checkbox per row, whose header repeats on each page."""
    header = [
        create_paragraph(
            column.label.format(language), CAPTION.clone("label", alignment=column.style.alignment)
        )
        for column in columns
    ]
    checkbox = Checkbox()
    body = [[checkbox, *map(create_cell, row, columns)] for row in rows]
    fixed_width = sum(column.width or 0 for column in columns)
    free_width = CONTENT_WIDTH - CHECKBOX_COLUMN_WIDTH - fixed_width
    return LongTable(
        [["", *header], *body],
        colWidths=[CHECKBOX_COLUMN_WIDTH, *(column.width or free_width for column in columns)],
        repeatRows=1,
        spaceAfter=16,
        style=[
            ("FONT", (0, 0), (-1, -1), BODY.fontName, BODY.fontSize, BODY.leading),
            ("TEXTCOLOR", (0, 0), (-1, -1), FOREGROUND),
            *list_column_styles(columns),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            ("TOPPADDING", (0, 0), (-1, -1), CELL_PADDING),
            ("BOTTOMPADDING", (0, 0), (-1, -1), CELL_PADDING),
            ("LINEBELOW", (0, 0), (-1, -1), 0.5, OUTLINE),
            ("LINEBELOW", (0, 0), (-1, 0), 1, FOREGROUND),
        ],
    )


def list_column_styles(columns: Sequence[Column]) -> Iterator[tuple[object, ...]]:
    for index, column in enumerate(columns, start=1):
        cell_range = ((index, 0), (index, -1))
        yield "FONTNAME", *cell_range, column.style.fontName
        yield "ALIGN", *cell_range, "RIGHT" if column.style.alignment == TA_RIGHT else "LEFT"


def create_cell(cell: Cell, column: Column) -> Cell | Paragraph:
    """A table draws a string verbatim, and much faster than a paragraph, but cannot wrap it."""
    if not isinstance(cell, str):
        return cell
    text_width = stringWidth(cell, column.style.fontName, column.style.fontSize)
    is_fitting = column.width is not None and text_width <= column.width - 2 * CELL_PADDING
    return cell if is_fitting else create_paragraph(cell, column.style)


def create_panel(cells: Sequence[list[Flowable]]) -> Table:
    """Return a tinted box with `cells` side by side."""
    paddings = [(f"{side}PADDING", (0, 0), (-1, -1), 12) for side in ("LEFT", "TOP", "BOTTOM")]
    return Table(
        [cells],
        colWidths=CONTENT_WIDTH / len(cells),
        cornerRadii=[8] * 4,
        spaceAfter=14,
        style=[
            ("BACKGROUND", (0, 0), (-1, -1), ACCENT_TINT),
            ("VALIGN", (0, 0), (-1, -1), "TOP"),
            *paddings,
        ],
    )


def create_totals_panel(totals: dict[LocalizedText, str], language: Language) -> Table:
    return create_panel(
        [
            [create_paragraph(label.format(language), CAPTION), create_paragraph(value, HEADING)]
            for label, value in totals.items()
        ]
    )


def render_pdf(title: str, subtitle: str, content: list[Flowable], language: Language) -> bytes:
    """Lay out `content` on A4 pages, each with the title, the subtitle and its number."""

    def draw_page_frame(canvas: Canvas, document: BaseDocTemplate) -> None:
        baseline = PAGE_HEIGHT - MARGIN - 16
        right_edge = PAGE_WIDTH - MARGIN
        canvas.setFont(BOLD_FONT, 22)
        canvas.setFillColor(ACCENT)
        canvas.drawRightString(right_edge, baseline, "raftan")
        canvas.setFillColor(FOREGROUND)
        canvas.drawString(MARGIN, baseline, title)
        canvas.setFont(REGULAR_FONT, 11)
        canvas.drawString(MARGIN, baseline - 20, subtitle)
        canvas.setFont(REGULAR_FONT, CAPTION.fontSize)
        canvas.setFillColor(MUTED)
        footer = labels.PAGE_FOOTER.format(language, page=document.page)
        canvas.drawRightString(right_edge, MARGIN - 14, footer)
        time.sleep(PAGE_YIELD_SECONDS)

    content_height = PAGE_HEIGHT - 2 * MARGIN - HEADER_HEIGHT
    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, content_height, 0, 0, 0, 0)
    output = BytesIO()
    BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPage=draw_page_frame)],
        title=f"{title}, {subtitle}",
        author="Raftan",
        lang=language.value,
        initialFontName=REGULAR_FONT,
    ).build(content)
    return output.getvalue()
