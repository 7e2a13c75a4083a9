"""Why a listing is refused."""

from raftan.errors import ErrorType
from raftan.i18n import LocalizedText


def create_error_type(code: str, *, tr: str, en: str, status: int = 422) -> ErrorType:
    return ErrorType(status, code, LocalizedText(tr=tr, en=en))


BATCH_REQUIRED = create_error_type(
    "batch_required",
    tr="Yayınlamak için parti numarasını girin.",
    en="Enter the batch number to publish.",
)
EXPIRY_TOO_SOON = create_error_type(
    "expiry_too_soon",
    tr="Son kullanma tarihine en az {day_count} gün olmalı.",
    en="The expiry date must be at least {day_count} days away.",
)
EXPIRY_TOO_FAR = create_error_type(
    "expiry_too_far",
    tr="Son kullanma tarihi en fazla {year_count} yıl sonra olabilir.",
    en="The expiry date can be {year_count} years away at most.",
)
QTY_OUT_OF_RANGE = create_error_type(
    "qty_out_of_range",
    tr="Adet 1 ile 9.999 arasında olmalı.",
    en="The quantity must be from 1 to 9,999.",
)
PRICE_OUT_OF_RANGE = create_error_type(
    "price_out_of_range",
    tr="Fiyat ₺0,01 ile ₺1.000.000,00 arasında olmalı.",
    en="The price must be from ₺0.01 to ₺1,000,000.00.",
)
TIER_QTY_NOT_INCREASING = create_error_type(
    "tier_qty_not_increasing",
    tr="Bu adet, önceki kademeden ({previous_qty}) büyük olmalı.",
    en="This quantity must be above the previous tier's ({previous_qty}).",
)
TIER_PRICE_ABOVE_LIST = create_error_type(
    "tier_price_above_list",
    tr="Kademe fiyatı liste fiyatından yüksek olamaz.",
    en="A tier's price cannot be above the list price.",
)
TIER_PRICE_INCREASING = create_error_type(
    "tier_price_increasing",
    tr="Bu fiyat, önceki kademeden yüksek olamaz.",
    en="This price cannot be above the previous tier's.",
)
STEP_MONTHS_NOT_DECREASING = create_error_type(
    "step_months_not_decreasing",
    tr="Bu adım, SKT'ye önceki adımdan daha yakın olmalı.",
    en="This step must be closer to expiry than the previous one.",
)
STEP_DISCOUNT_NOT_INCREASING = create_error_type(
    "step_discount_not_increasing",
    tr="Bu indirim, önceki adımdan büyük olmalı.",
    en="This discount must be above the previous step's.",
)
TIER_PRICE_BELOW_MINIMUM = create_error_type(
    "tier_price_below_minimum",
    tr="Kademe fiyatları taban fiyatın altına inemez.",
    en="No tier can cost less than the minimum price.",
)
STALE_QTY = create_error_type(
    "stale_qty",
    status=409,
    tr="Siz düzenlerken stok {qty_available} oldu. Adedi kontrol edip yeniden kaydedin.",
    en="The stock became {qty_available} while you were editing. Check the quantity and save "
    "again.",
)
DUPLICATE_LISTING = create_error_type(
    "duplicate_listing",
    status=409,
    tr="Bu ürünün bu partisi için zaten bir ilanınız var.",
    en="You already have a listing for this batch of the product.",
)
DRAFT_NOT_PAUSABLE = create_error_type(
    "draft_not_pausable",
    status=409,
    tr="Taslaklar zaten yayında değil.",
    en="A draft is not live, so it cannot be paused.",
)
