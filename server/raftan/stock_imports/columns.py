"""Recognizes a stock table's header and columns."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from raftan.delimited_text import normalize_header
from raftan.stock_imports.values import is_gtin

MAX_TITLE_ROW_COUNT = 100

# Each field's column names as `normalize_header` returns them. An earlier name is preferred.
COLUMN_NAMES = {
    "gtin": "barkod barkodno barkodu barkodnumarasi urunbarkodu ilacbarkodu gtin gtinno barcode "
    "barcodeno barcodenumber productbarcode ean eancode eankodu upc urunkodu productcode stokkodu",
    "name": "urunadi urunismi ilacadi stokadi malzemeadi maladi productname itemname urun product "
    "item adi ad isim name uruntanimi productdescription description aciklama",
    "batch": "partino parti partinumarasi partikodu lot lotno lotnumarasi partilot partilotno "
    "lotparti batch batchno batchnumber batchlot lotnumber sarjno sarj",
    "expiry": "miad miat skt sonkullanmatarihi sonkullanimtarihi sonkullanma sonkultarihi "
    "sonkultar sktarihi skttarihi miadi miadtarihi miattarihi tett expiry expirydate "
    "expirationdate expiration expires expdate exp bestbefore useby",
    "qty": "adet miktar stokmiktari stokadedi stokmik stokadet mevcutstok mevcut kalanmiktar "
    "kalanadet kalan stok miktari adedi mik quantity qty stockquantity stockqty quantityonhand "
    "onhand instock stock units count",
    "price": "psf satisfiyati perakendesatisfiyati perakendefiyati etiketfiyati listefiyati "
    "birimsatisfiyati satisfiyat satisfiy kdvlifiyat kdvdahilfiyat birimfiyat birimfiyati fiyat "
    "fiyati listprice retailprice saleprice salesprice sellingprice unitprice price",
}
FIELD_NAMES = tuple(COLUMN_NAMES)
FIELDS_AND_RANKS = {
    name: (field, rank)
    for field, names in COLUMN_NAMES.items()
    for rank, name in enumerate(names.split())
}
REMARK = re.compile(r"[(\[][^)\]]*[)\]]")
LIRA = re.compile(r"\b(TL|TRY)\b", re.IGNORECASE)
# The words that a number column's remark may consist of. "Fiyat (Alış)", "Price (EUR)" and
# "Miktar (koli)" hold other numbers than the field's, so the seller has to map those.
NEUTRAL_REMARKS = {
    "qty": re.compile("(adet|ad|kutu|birim|stok|mevcut|pcs|pieces|units?|each|ea|boxes)*"),
    "price": re.compile(
        "(kdvdahil|kdvli|inc(l|luding)?vat|vatincl(uded)?|psf|satis|perakende|liste|etiket"
        "|retail|list|sale|lira|adet|birim|kutu|perunit|unit|each)*"
    ),
}
# Another currency, or "+ KDV", which means without VAT.
OTHER_PRICE_SIGN = re.compile("[$€£+]")
MAX_COLUMN_NAME_LENGTH = 60

Mapping = dict[str, int]


@dataclass(frozen=True)
class Header:
    """`titles` is empty for a table without a header row."""

    first_data_index: int
    titles: Sequence[str]
    mapping: Mapping


def map_columns(titles: Sequence[str]) -> Mapping:
    """Return the column index of each field that `titles` names."""
    matches = []
    for index, title in enumerate(titles):
        title = LIRA.sub("", title[:MAX_COLUMN_NAME_LENGTH])
        name = normalize_header(REMARK.sub("", title))
        if name in FIELDS_AND_RANKS:
            field, rank = FIELDS_AND_RANKS[name]
            if not has_other_unit(title, field):
                matches.append((rank, index, field))
    return {field: index for _, index, field in sorted(matches, reverse=True)}


def has_other_unit(title: str, field: str) -> bool:
    if field not in NEUTRAL_REMARKS:
        return False
    remark = normalize_header("".join(REMARK.findall(title)))
    return bool(OTHER_PRICE_SIGN.search(title)) or not NEUTRAL_REMARKS[field].fullmatch(remark)


def find_header(rows: Sequence[Sequence[str]]) -> Header | None:
    """Return the row that names the most fields, or else the row above the first barcode."""
    mappings = [map_columns(cells) for cells in rows]
    header_index = max(range(len(rows)), key=lambda index: len(mappings[index]), default=None)
    if header_index is not None and len(mappings[header_index]) >= 2:
        return Header(header_index + 1, rows[header_index], mappings[header_index])

    for row_index, cells in enumerate(rows):
        gtin_index = next((index for index, cell in enumerate(cells) if is_gtin(cell)), None)
        if gtin_index is not None and count_filled(cells) >= 2:
            titles = rows[row_index - 1] if row_index else []
            return Header(
                row_index, titles if count_filled(titles) >= 2 else [], {"gtin": gtin_index}
            )
    return None


def count_filled(cells: Sequence[str]) -> int:
    return sum(map(bool, cells))
