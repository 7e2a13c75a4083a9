"""Parses expiry dates. A month and year mean that month's last day."""

import re
from calendar import monthrange
from collections.abc import Iterable
from datetime import date, timedelta
from functools import lru_cache

from babel.dates import get_month_names

from raftan.delimited_text import normalize_header
from raftan.i18n import Language

MONTH_NUMBERS = {
    normalize_header(name): number
    for language in Language
    for width in ("wide", "abbreviated")
    for number, name in get_month_names(width, locale=language.value).items()
} | {"sept": 9}

TIME_OF_DAY = re.compile(r"(,? |T)\d\d?:\d\d.*$")
TOKEN = re.compile(r"[0-9]+|[^\W\d]+")
DAY_AND_MONTH = re.compile(r"(\d\d?)[/ -](\d\d?)[/ -](\d{4}|\d\d)(?!\d)", re.ASCII)
DAY, MONTH, YEAR = r"(?P<day>\d\d?)", r"(?P<month>\d\d?)", r"(?P<year>(?:19|20)?\d\d)"
FULL_YEAR = r"(?P<year>(?:19|20)\d\d)"
MONTH_NAME = r"(?P<month>[a-z]+)"
PADDED_DAY, PADDED_MONTH = r"(?P<day>\d\d)", r"(?P<month>\d\d)"

# These match a text's tokens, joined by spaces.
MONTH_FIRST_FORMAT = re.compile(f"{MONTH} {DAY} {YEAR}")
FORMATS = [
    re.compile(pattern)
    for pattern in (
        f"{DAY} {MONTH} {YEAR}",
        f"{FULL_YEAR} {MONTH} {DAY}",
        f"{MONTH} {YEAR}",
        f"{FULL_YEAR} {MONTH}",
        f"{DAY} {MONTH_NAME} {YEAR}",
        f"{MONTH_NAME} {DAY} {FULL_YEAR}",
        f"{MONTH_NAME} {YEAR}",
        f"{FULL_YEAR} {MONTH_NAME}",
        f"{PADDED_DAY}{PADDED_MONTH}{YEAR}",
        f"{YEAR}{PADDED_MONTH}{PADDED_DAY}",
        f"{MONTH}{FULL_YEAR}",
        f"{FULL_YEAR}{PADDED_MONTH}",
    )
]
# A date cell that lost its format shows the days since this date. The range is 2009 to 2064.
SERIAL_EPOCH = date(1899, 12, 30)
SERIAL_NUMBER = re.compile(r"[45]\d{4}")


@lru_cache(maxsize=4096)
def list_date_readings(text: str) -> list[date]:
    """Return every date that `text` can mean. With dots, the day comes first, as in Turkish."""
    text = TIME_OF_DAY.sub("", text)
    tokens = " ".join(normalize_header(token) or token for token in TOKEN.findall(text))
    formats = FORMATS if "." in text else [*FORMATS, MONTH_FIRST_FORMAT]
    matches = filter(None, (date_format.fullmatch(tokens) for date_format in formats))
    readings = [build_date(**match.groupdict()) for match in matches]
    if SERIAL_NUMBER.fullmatch(tokens):
        readings.append(SERIAL_EPOCH + timedelta(days=int(tokens)))
    return sorted(set(filter(None, readings)))


def build_date(year: str, month: str, day: str | None = None) -> date | None:
    year_number = int(year) if len(year) == 4 else 2000 + int(year)
    try:
        month_number = MONTH_NUMBERS.get(month) or int(month)
        day_number = int(day) if day else monthrange(year_number, month_number)[1]
        return date(year_number, month_number, day_number)
    except ValueError:
        return None


def apply_column_order(texts: Iterable[str]) -> list[str]:
    """Rewrite a column's dates as day.month.year, if those with a day above 12 agree on an order.

    "03/04/2031" alone is ambiguous, but not in a column that also holds "31/03/2031".
    Dates with dots are left alone, so that one mistyped month cannot reverse them all.
    """
    matches = [(text, DAY_AND_MONTH.match(text)) for text in texts]
    is_day_first = any(match and int(match[1]) > 12 >= int(match[2]) for _, match in matches)
    is_month_first = any(match and int(match[2]) > 12 >= int(match[1]) for _, match in matches)
    template = r"\1.\2.\3" if is_day_first else r"\2.\1.\3"
    has_order = is_day_first != is_month_first
    return [match.expand(template) if match and has_order else text for text, match in matches]
