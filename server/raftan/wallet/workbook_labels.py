"""The text of the statement workbook."""

from raftan.i18n import LocalizedText

FILE_NAME = LocalizedText(tr="raftan-ekstre-{month}.xlsx", en="raftan-statement-{month}.xlsx")
SUMMARY_SHEET = LocalizedText(tr="Özet", en="Summary")
TITLE = LocalizedText(tr="Raftan aylık ekstresi, {month}", en="Raftan monthly statement, {month}")
BASIS_NOTE = LocalizedText(
    tr="Tutarlar TL'dir. Satışlar, ödemenin gönderildiği ayda yer alır. Fatura değildir.",
    en="Amounts are in TRY. A sale counts in the month of its payout. This is not an invoice.",
)

SECTION_TITLES = {
    "sales": LocalizedText(tr="Satışlar", en="Sales"),
    "purchases": LocalizedText(tr="Alışlar", en="Purchases"),
    "refunds": LocalizedText(tr="İadeler", en="Refunds"),
}
LINE_SHEET_TITLES = {
    "sales": LocalizedText(tr="Satılan ürünler", en="Products sold"),
    "purchases": LocalizedText(tr="Alınan ürünler", en="Products bought"),
    "refunds": LocalizedText(tr="İade edilen ürünler", en="Products refunded"),
}
TOTAL_LABELS = {
    "sales": LocalizedText(tr="Hesabınıza gönderilen", en="Paid out"),
    "purchases": LocalizedText(tr="Kartla ödenen", en="Paid by card"),
    "refunds": LocalizedText(tr="Kartınıza iade edilen", en="Refunded to your card"),
}
COLUMN_LABELS = {
    "occurred_at": LocalizedText(tr="Tarih", en="Date"),
    "order_number": LocalizedText(tr="Sipariş no", en="Order no."),
    "counterparty_name": LocalizedText(tr="Eczane", en="Pharmacy"),
    "counterparty_tax_no": LocalizedText(tr="Vergi no", en="Tax no."),
    "product_name": LocalizedText(tr="Ürün", en="Product"),
    "gtin": LocalizedText(tr="Barkod", en="Barcode"),
    "batch": LocalizedText(tr="Parti", en="Batch"),
    "qty": LocalizedText(tr="Adet", en="Quantity"),
    "unit_price_kurus": LocalizedText(tr="Birim fiyat", en="Unit price"),
    "vat_percent": LocalizedText(tr="KDV oranı (%)", en="VAT rate (%)"),
    "net_kurus": LocalizedText(tr="Matrah", en="Excl. VAT"),
    "vat_kurus": LocalizedText(tr="KDV", en="VAT"),
    "gross_kurus": LocalizedText(tr="KDV dahil", en="Incl. VAT"),
    "goods_kurus": LocalizedText(tr="Ürünler", en="Goods"),
    "refunded_goods_kurus": LocalizedText(tr="Alıcıya iade", en="Refunded to buyer"),
    "commission_kurus": LocalizedText(tr="Komisyon", en="Commission"),
    "withholding_kurus": LocalizedText(tr="Stopaj", en="Withholding tax"),
    "shipping_kurus": LocalizedText(tr="Kargo", en="Shipping"),
    "overpayment_kurus": LocalizedText(tr="Fazla çekim", en="Overpayment"),
}
