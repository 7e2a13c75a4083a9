import csv
import io
import json
import zipfile
from datetime import date
from pathlib import Path

import pytest
from openpyxl import load_workbook

from dev.factories import create_gtin
from tests.support.stock_imports import (
    HEADER,
    OTHER_GTIN,
    build_line,
    save_workbook,
    write_csv,
    write_xlsx,
)

FILES = Path(__file__).with_name("files")
EXPECTED_ITEMS = json.loads((FILES / "expected.json").read_text(encoding="utf-8"))
_, *LINES = csv.reader(io.StringIO((FILES / "clean.csv").read_text(encoding="utf-8")))
TABLE = [HEADER, *LINES]
ENGLISH_HEADER = ["EAN", "Product name", "Lot no.", "Expiry date", "Qty", "Unit price (TRY)"]

SAMPLE_NAMES = [
    "clean.csv",
    "excel_turkish.csv",
    "month_year.csv",
    "strict_ooxml.xlsx",
    "typed_cells.xlsx",
    "typed_cells.xls",
    "typed_cells.ods",
]


def replace_column(index, format_text):
    lines = [[*line[:index], format_text(line[index]), *line[index + 1 :]] for line in LINES]
    return write_csv([HEADER, *lines])


def format_expiry(pattern):
    return replace_column(3, lambda text: date.fromisoformat(text).strftime(pattern))


VARIANTS = {
    "tabs": write_csv(TABLE, delimiter="\t"),
    "pipes": write_csv(TABLE, delimiter="|"),
    "utf_16": write_csv(TABLE, "utf-16", delimiter="\t"),
    "cp1254": write_csv(TABLE, "cp1254"),
    "carriage_returns": write_csv(TABLE, lineterminator="\r"),
    "all_quoted": write_csv(TABLE, quoting=csv.QUOTE_ALL),
    "separator_line": b"sep=;\r\n" + write_csv(TABLE, delimiter=";"),
    "english_header": write_csv([ENGLISH_HEADER, *LINES]),
    "reversed_columns": write_csv([line[::-1] for line in TABLE]),
    "padded_cells": write_csv([[f" {cell}\xa0" for cell in line] for line in TABLE]),
    "repeated_header": write_csv([HEADER, *LINES[:2], [], ["Sayfa 2"], HEADER, *LINES[2:]]),
    "second_table_in_another_order": write_csv(
        [HEADER, *LINES[:2], *([*line[:4], line[5], line[4]] for line in [HEADER, *LINES[2:]])]
    ),
    "total_rows": write_csv([*TABLE, ["Genel Toplam:", "", "", "", "1364", "1456,24"]]),
    "unlabelled_total": write_csv([*TABLE, ["", "", "", "", "1364", "1456,24"]]),
    "total_beside_table": write_csv(
        [*(["", *line] for line in TABLE), ["Total", "26112342000081", "", "", "", "1364", ""]]
    ),
    "units_row": write_csv([HEADER, ["-", "-", "-", "AA/YYYY", "kutu", "TL"], *LINES]),
    "grouped_barcodes": replace_column(0, lambda text: f"{int(text):,.2f}"),
    "trailing_empty_rows": write_csv(TABLE) + b",,,,,\r\n" * 100_000,
    "formula_barcodes": replace_column(0, '="{}"'.format),
    "apostrophe_barcodes": replace_column(0, "'{}".format),
    "grouped_quantities": replace_column(4, lambda text: f"{int(text):,}".replace(",", ".")),
    "currency_symbol": replace_column(5, lambda text: f"₺{float(text):,.2f}"),
    "day_first_slashes": format_expiry("%d/%m/%Y"),
    "month_first_slashes": format_expiry("%m/%d/%y"),
    "timestamps": format_expiry("%d.%m.%Y 00:00:00"),
    "month_names": format_expiry("%b-%y"),
    "text_cells": write_xlsx(Stok=TABLE),
    "cover_sheet": write_xlsx(Kapak=[["Örnek Eczanesi"]], Stok=TABLE),
}


def list_items(response):
    return [
        {
            "gtin": row["gtin"],
            "name": row["cells"]["name"],
            "batch": row["stock"]["batch"],
            "expiry_date": row["stock"]["expiry_date"],
            "qty": row["stock"]["qty_available"],
            "list_unit_price_kurus": row["stock"]["list_unit_price_kurus"],
        }
        for row in response.json["rows"]
    ]


@pytest.mark.parametrize("name", SAMPLE_NAMES)
def test_sample_gives_the_expected_items(preview_file, name):
    assert list_items(preview_file((FILES / name).read_bytes())) == EXPECTED_ITEMS


@pytest.mark.parametrize("name", VARIANTS)
def test_variant_gives_the_expected_items(preview_file, name):
    assert list_items(preview_file(VARIANTS[name])) == EXPECTED_ITEMS


def test_row_numbers_are_the_spreadsheets(preview_file):
    rows = preview_file((FILES / "strict_ooxml.xlsx").read_bytes()).json["rows"]

    assert [row["number"] for row in rows] == [8, 9, 10, 11]


def test_product_without_barcode_is_kept_although_named_total(preview_file):
    content = write_csv([HEADER, build_line(gtin="", name="Total Diş Macunu")])

    [row] = preview_file(content).json["rows"]

    assert row["problems"][0]["code"] == "missing_gtin"


def test_number_cell_is_rounded_to_kurus(preview_file):
    [row] = preview_file(write_xlsx(Stok=[HEADER, build_line(price=1.255)])).json["rows"]

    assert row["stock"]["list_unit_price_kurus"] == 126


def test_barcode_column_is_preferred_to_a_stock_code(preview_file):
    content = write_csv([["Ürün Kodu", *HEADER], ["17", *build_line()]])

    assert preview_file(content).json["mapping"]["gtin"] == 1


@pytest.mark.parametrize(
    "title",
    [
        *("Alış Fiyatı", "Fiyat (Alış)", "Fiyat (KDV hariç)", "Fiyat (KDV'siz)", "Fiyat (+KDV)"),
        *("Price (ex VAT)", "Price (EUR)", "Price $", "Fiyat (kuruş)"),
    ],
)
def test_other_prices_are_not_the_list_price(preview_file, title):
    content = write_csv([[*HEADER[:5], title], build_line()])

    assert "price" not in preview_file(content).json["mapping"]


@pytest.mark.parametrize(
    "title", ["Fiyat (₺)", "FİYAT (TL, KDV DAHİL)", "Fiyat (PSF)", "Price [incl. VAT]", "Fiyat TL"]
)
def test_price_with_a_neutral_remark_is_recognized(preview_file, title):
    content = write_csv([[*HEADER[:5], title], build_line()])

    assert preview_file(content).json["mapping"]["price"] == 5


@pytest.mark.parametrize(("title", "expected"), [("Miktar (Adet)", 4), ("Miktar (koli)", None)])
def test_quantity_is_recognized_only_in_units(preview_file, title, expected):
    content = write_csv([[*HEADER[:4], title, HEADER[5]], build_line()])

    assert preview_file(content).json["mapping"].get("qty") == expected


def test_unknown_header_offers_its_columns_for_mapping(preview_file):
    preview = preview_file(write_csv([list("ABCDEF"), *LINES])).json

    assert preview["mapping"] == {"gtin": 0}
    assert preview["columns"][2] == {"title": "C", "example": "B5542"}


def test_sellers_mapping_reads_a_table_without_header(preview_file):
    response = preview_file(write_csv(LINES), gtin=0, name=1, batch=2, expiry=3, qty=4, price=5)

    assert list_items(response) == EXPECTED_ITEMS


def test_seller_chooses_the_sheet(preview_file):
    content = write_xlsx(Raf=TABLE, Depo=[HEADER, build_line(gtin=OTHER_GTIN)])

    preview = preview_file(content, sheet_index=1).json

    assert preview["sheet_names"] == ["Raf", "Depo"]
    assert [row["gtin"] for row in preview["rows"]] == [OTHER_GTIN]


@pytest.mark.parametrize("language", ["tr", "en"])
def test_filled_template_gives_the_expected_items(create_client, seller, preview_file, language):
    seller.member.language = language
    template = create_client(seller.member).get("/stock-imports/template").data
    workbook = load_workbook(io.BytesIO(template))
    for line in LINES:
        workbook.active.append(line)

    assert list_items(preview_file(save_workbook(workbook))) == EXPECTED_ITEMS


def build_archive(name, content):
    archive = io.BytesIO()
    with zipfile.ZipFile(archive, "w", zipfile.ZIP_DEFLATED, compresslevel=1) as writer:
        writer.writestr(name, content)
    return archive.getvalue()


def build_far_cell_workbook(coordinate):
    workbook = load_workbook(FILES / "typed_cells.xlsx")
    workbook.active[coordinate] = "x"
    return save_workbook(workbook)


def build_long_table(row_count):
    return write_csv([HEADER, *(build_line(gtin=create_gtin(n + 1)) for n in range(row_count))])


REFUSED_FILES = {
    "empty": ("not_a_table", lambda: b""),
    "prose": ("not_a_table", lambda: b"Merhaba,\nstok listesi ektedir.\n"),
    "binary": ("not_a_table", lambda: b"%PDF-1.7" + bytes(range(256)) * 100),
    "other_archive": ("not_a_table", lambda: build_archive("word/document.xml", "<a/>")),
    "truncated_xlsx": ("not_a_table", lambda: (FILES / "typed_cells.xlsx").read_bytes()[:3000]),
    "truncated_xls": ("not_a_table", lambda: (FILES / "typed_cells.xls").read_bytes()[:900]),
    "header_only": ("no_product_rows", lambda: write_csv([HEADER])),
    "over_10_mb": ("too_large", lambda: b"a" * (10 * 1024 * 1024 + 1)),
    "over_10000_rows": ("too_many_rows", lambda: build_long_table(10_001)),
    "compressed": ("workbook_too_large", lambda: build_archive("xl/a.xml", bytes(101 * 1024**2))),
    "last_cell_xlsx": ("workbook_too_large", lambda: build_far_cell_workbook("XFD1048576")),
    "far_cell_xlsx": ("workbook_too_large", lambda: build_far_cell_workbook("Z70000")),
    "last_cell_xls": ("workbook_too_large", (FILES / "far_cell.xls").read_bytes),
    "repeated_cells_ods": ("workbook_too_large", (FILES / "repeated_cells.ods").read_bytes),
    "open_quote": ("malformed_quotes", lambda: write_csv(TABLE[:2]) + b'1,"a\n2,b\n'),
    "unquoted_comma": ("excess_cells", lambda: write_csv(TABLE) + ",".join(build_line()).encode()),
}


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_file_is_refused_with_its_cause(preview_file, name):
    expected_code, build_content = REFUSED_FILES[name]

    assert preview_file(build_content()).json["code"] == expected_code


def test_file_of_10000_rows_is_previewed(preview_file):
    assert len(preview_file(build_long_table(10_000)).json["rows"]) == 10_000
