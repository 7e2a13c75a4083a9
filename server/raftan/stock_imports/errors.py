"""Why a stock file, or one of its rows, is not imported."""

from raftan.offers.listing_errors import create_error_type

NOT_A_TABLE = create_error_type(
    "not_a_table",
    tr="Bu dosyada barkod sütunu olan bir tablo bulamadık. Stok listenizi parolasız bir Excel, "
    "ODS veya CSV dosyası olarak kaydedin.",
    en="We found no table with a barcode column in this file. Save your stock list as an Excel, "
    "ODS or CSV file without a password.",
)
NO_PRODUCT_ROWS = create_error_type(
    "no_product_rows",
    tr="Başlık satırının altında hiç ürün yok.",
    en="There are no products below the header row.",
)
TOO_MANY_ROWS = create_error_type(
    "too_many_rows",
    tr="Bir dosyada en fazla 10.000 satır olabilir. Dosyayı bölüp ayrı ayrı aktarın.",
    en="A file can have 10,000 rows at most. Split it and import each part.",
)
WORKBOOK_TOO_LARGE = create_error_type(
    "workbook_too_large",
    tr="Bu dosya açıldığında çok büyük: çok fazla verisi veya tablonun çok uzağında dolu bir "
    "hücresi var. Yalnızca tabloyu, en fazla 10.000 satır olarak yeni bir dosyaya kopyalayın.",
    en="This workbook is too large once opened: it has too much data, or a filled cell far from "
    "the table. Copy the table alone, up to 10,000 rows, into a new file.",
)
MALFORMED_QUOTES = create_error_type(
    "malformed_quotes",
    tr="{row_number}. satırda eksik veya yanlış yerde bir tırnak işareti var.",
    en="Row {row_number} has a missing or misplaced quotation mark.",
)
EXCESS_CELLS = create_error_type(
    "excess_cells",
    tr="{row_number}. satırda başlıktan fazla sütun var. Bir değerin içinde ayırıcı karakter "
    "olabilir; dosyayı Excel olarak kaydedin.",
    en="Row {row_number} has more columns than the header. A value may contain the separator; "
    "save the file as an Excel workbook.",
)

MISSING_GTIN = create_error_type("missing_gtin", tr="Barkod eksik.", en="The barcode is missing.")
INVALID_GTIN = create_error_type(
    "invalid_gtin", tr="“{text}” geçerli bir barkod değil.", en="“{text}” is not a valid barcode."
)
ROUNDED_NUMBER = create_error_type(
    "rounded_number",
    tr="Tablo programı bu numarayı “{text}” olarak yuvarlamış. Kutudakini yazın.",
    en="A spreadsheet rounded this number to “{text}”. Type the one on the box.",
)
MISSING_NAME = create_error_type(
    "missing_name",
    tr="Bu barkod katalogda yok. Ürünün adını yazın.",
    en="This barcode is not in the catalog. Type the product's name.",
)
TEXT_TOO_LONG = create_error_type(
    "text_too_long",
    tr="“{text}…” çok uzun: en fazla {max_length} karakter olabilir.",
    en="“{text}…” is too long: the limit is {max_length} characters.",
)
AMBIGUOUS_BATCH = create_error_type(
    "ambiguous_batch",
    tr="Bu ürünün aynı tarihli bir ilanı var. Satır hangi parti?",
    en="You already list this product with this expiry date. Which batch is this row?",
)
MISSING_EXPIRY = create_error_type(
    "missing_expiry", tr="Son kullanma tarihi eksik.", en="The expiry date is missing."
)
INVALID_EXPIRY = create_error_type(
    "invalid_expiry", tr="“{text}” geçerli bir tarih değil.", en="“{text}” is not a valid date."
)
AMBIGUOUS_EXPIRY = create_error_type(
    "ambiguous_expiry", tr="“{text}” hangi tarih?", en="Which date is “{text}”?"
)
MISSING_QTY = create_error_type("missing_qty", tr="Adet eksik.", en="The quantity is missing.")
INVALID_QTY = create_error_type(
    "invalid_qty", tr="“{text}” geçerli bir adet değil.", en="“{text}” is not a valid quantity."
)
AMBIGUOUS_QTY = create_error_type(
    "ambiguous_qty", tr="“{text}” kaç adet?", en="How many units is “{text}”?"
)
MISSING_PRICE = create_error_type("missing_price", tr="Fiyat eksik.", en="The price is missing.")
INVALID_PRICE = create_error_type(
    "invalid_price", tr="“{text}” geçerli bir fiyat değil.", en="“{text}” is not a valid price."
)
AMBIGUOUS_PRICE = create_error_type(
    "ambiguous_price", tr="“{text}” hangi fiyat?", en="Which price is “{text}”?"
)
DUPLICATE_ROW = create_error_type(
    "duplicate_row",
    tr="Bu ürün ve parti {row_number}. satırda da var. Adedi orada toplayın veya partiyi düzeltin.",
    en="Row {row_number} has this product and batch too. Add the units there, or correct the "
    "batch.",
)
OUT_OF_STOCK = create_error_type(
    "out_of_stock", tr="Satılacak stok yok.", en="There are no units to sell."
)
