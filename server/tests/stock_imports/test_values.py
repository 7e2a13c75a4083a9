from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from raftan.stock_imports.dates import apply_column_order
from raftan.stock_imports.rows import Cells, SourceRow, parse_row
from tests.support.stock_imports import DEFAULT_CELLS
from tests.support.vectors import load_cases


def parse_cells(**cells):
    return parse_row(SourceRow(1, Cells(**{**DEFAULT_CELLS, **cells})))


def list_codes(**cells):
    return [problem.error_type.code for problem in parse_cells(**cells).problems]


@pytest.mark.parametrize("case", load_cases("money_input"), ids=lambda case: case["input"])
def test_price_is_read_as_in_the_editor(case):
    row = parse_cells(price=case["input"])

    if row.item:
        assert row.item.list_unit_price_kurus == case["expected"]
    else:
        assert list_codes(price=case["input"]) == [
            f"{case['expected']}_price" if case["input"] else "missing_price"
        ]


@pytest.mark.parametrize(
    "text",
    [
        *("31.03.2031", "31.3.31", "31/03/2031", "03/31/2031", "2031-03-31", "2031/3/31"),
        *("2031-03-31T00:00:00Z", "31.03.2031 14:05", "31032031", "20310331", "47938"),
        *("03/2031", "3.2031", "03/31", "2031-03", "032031"),
        *("Mart 2031", "MAR-31", "31 Mart 2031", "31-Mar-31", "March 31, 2031"),
    ],
)
def test_expiry_is_read(text):
    assert parse_cells(expiry=text).item.expiry_date == date(2031, 3, 31)


def test_dotted_date_starts_with_the_day():
    assert parse_cells(expiry="03.04.2031").item.expiry_date == date(2031, 4, 3)


@pytest.mark.parametrize(
    ("texts", "expected"),
    [
        (["03/04/2031", "31/03/2031"], "03.04.2031"),
        (["03/04/2031", "03/31/2031"], "04.03.2031"),
        (["03/04/2031", "31/03/2031", "03/31/2031"], "03/04/2031"),
        (["03/04/2031", "05/06/2031"], "03/04/2031"),
        (["01.04.2031", "01.13.2031"], "01.04.2031"),
    ],
)
def test_column_decides_the_order_only_when_it_agrees(texts, expected):
    assert apply_column_order(texts)[0] == expected


@pytest.mark.parametrize(
    ("text", "expected"), [("1.200", 1200), ("1,200", 1200), ("12,00", 12), ("12 adet", 12)]
)
def test_quantity_is_read(text, expected):
    assert parse_cells(qty=text).item.qty == expected


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"price": "1.250"}, ["1250.00", "1.25"]),
        ({"qty": "2,000"}, ["2000", "2"]),
        ({"expiry": "03/04/2031"}, ["04.03.2031", "03.04.2031"]),
        ({"expiry": "280331"}, ["31.03.2028", "28.03.2031"]),
    ],
)
def test_ambiguous_cell_lists_its_readings(cells, expected):
    [problem] = parse_cells(**cells).problems

    assert problem.details["readings"] == expected


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"gtin": "8.7E+12"}, "rounded_number"),
        ({"gtin": "8,69951E+12"}, "rounded_number"),
        # Its check digit is valid.
        ({"gtin": "8689900000000"}, "rounded_number"),
        ({"batch": "2,3E+11"}, "rounded_number"),
        ({"gtin": "8699999000011"}, "invalid_gtin"),
        ({"gtin": "17"}, "invalid_gtin"),
        ({"expiry": "30.02.2031"}, "invalid_expiry"),
        ({"expiry": "2031"}, "invalid_expiry"),
        ({"qty": "2,5"}, "invalid_qty"),
        ({"qty": "-3"}, "invalid_qty"),
        ({"batch": "B" * 41}, "text_too_long"),
    ],
)
def test_invalid_cell_names_its_cause(cells, expected):
    assert list_codes(**cells) == [expected]


@settings(derandomize=True, deadline=None, max_examples=200)
@given(st.text(alphabet="0123456789.,/- E+:TLmar²٣", max_size=14))
def test_any_text_gives_an_item_or_a_problem(text):
    row = parse_cells(**dict.fromkeys(DEFAULT_CELLS, text))

    assert (row.item is None) == bool(row.problems)
