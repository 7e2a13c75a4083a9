"""An empty stock table whose cell formats keep barcodes and batches intact."""

from io import BytesIO

from openpyxl import Workbook
from openpyxl.styles import Font

from raftan.downloads import GeneratedFile
from raftan.i18n import Language, LocalizedText

FILE_NAME = LocalizedText(tr="raftan-stok-sablonu.xlsx", en="raftan-stock-template.xlsx")
SHEET_TITLE = LocalizedText(tr="Stok", en="Stock")
TEXT_FORMAT = "@"
# (title, width, number format). As text, "03.2028" is not turned into the month's first day.
COLUMNS = (
    (LocalizedText(tr="Barkod", en="Barcode"), 18, TEXT_FORMAT),
    (LocalizedText(tr="Ürün Adı", en="Product name"), 48, TEXT_FORMAT),
    (LocalizedText(tr="Parti No", en="Batch"), 14, TEXT_FORMAT),
    (LocalizedText(tr="SKT (AA.YYYY)", en="Expiry (MM.YYYY)"), 20, TEXT_FORMAT),
    (LocalizedText(tr="Adet", en="Quantity"), 10, "0"),
    (LocalizedText(tr="Fiyat (KDV dahil)", en="Price (including VAT)"), 22, "#,##0.00"),
)


def create_template(language: Language) -> GeneratedFile:
    workbook = Workbook()
    sheet = workbook.active
    sheet.title = SHEET_TITLE.format(language)
    sheet.freeze_panes = "A2"
    for column_number, (title, width, number_format) in enumerate(COLUMNS, start=1):
        cell = sheet.cell(1, column_number, title.format(language))
        cell.font = Font(bold=True)
        column = sheet.column_dimensions[cell.column_letter]
        column.width, column.number_format = width, number_format
    content = BytesIO()
    workbook.save(content)
    return GeneratedFile(FILE_NAME.format(language), content.getvalue())
