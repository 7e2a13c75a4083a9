"""The text of the PDF documents."""

from raftan.i18n import LocalizedText

PAGE_FOOTER = LocalizedText(tr="Sayfa {page}", en="Page {page}")
PRODUCT = LocalizedText(tr="Ürün", en="Product")
BATCH = LocalizedText(tr="Parti", en="Batch")
EXPIRY = LocalizedText(tr="SKT", en="Expiry")
QTY = LocalizedText(tr="Adet", en="Qty")
LINE_COUNT = LocalizedText(tr="Kalem", en="Lines")
UNIT_COUNT = LocalizedText(tr="Toplam adet", en="Total units")

SLIP_TITLE = LocalizedText(tr="Paket fişi", en="Packing slip")
SLIP_FILE_NAME = LocalizedText(tr="paket-fisi-{number}.pdf", en="packing-slip-{number}.pdf")
SLIP_SUBTITLE = LocalizedText(tr="Sipariş {number} · {date}", en="Order {number} · {date}")
SENDER = LocalizedText(tr="Gönderen", en="From")
RECIPIENT = LocalizedText(tr="Alıcı", en="To")
UNIT_PRICE = LocalizedText(tr="Birim fiyat", en="Unit price")
AMOUNT = LocalizedText(tr="Tutar", en="Amount")
GOODS_TOTAL = LocalizedText(tr="Ürün toplamı (KDV dahil)", en="Goods total (incl. VAT)")
SLIP_NOTE = LocalizedText(
    tr="Ürünleri, partileri ve son kullanma tarihlerini kontrol edip siparişi Raftan'da onaylayın; "
    "eksik veya hasar varsa sorun bildirin. Bu fiş, fatura veya irsaliye yerine geçmez.",
    en="Check the products, batches and expiry dates, then confirm the order in Raftan, or report "
    "a problem if anything is missing or damaged. This slip is not an invoice or a dispatch note.",
)

PICK_LIST_TITLE = LocalizedText(tr="Toplama listesi", en="Pick list")
PICK_LIST_FILE_NAME = LocalizedText(tr="toplama-listesi-{date}.pdf", en="pick-list-{date}.pdf")
PICK_HEADING = LocalizedText(tr="Toplanacak ürünler", en="Products to pick")
ORDERS_HEADING = LocalizedText(tr="Kargo bekleyen siparişler", en="Orders awaiting shipment")
ORDER = LocalizedText(tr="Sipariş", en="Order")
ORDER_COUNT = LocalizedText(tr="Sipariş", en="Orders")
SHIP_BY = LocalizedText(tr="Son kargo günü", en="Ship by")
OMITTED_ORDERS = LocalizedText(
    tr="En eski siparişler listelendi. Kalan {count} sipariş, bunlar kargolanınca listeye girer.",
    en="The list holds the oldest orders. The remaining {count} follow once these are shipped.",
)
