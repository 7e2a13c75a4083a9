"""The refusals of the shopping list and the plan."""

from raftan.errors import ErrorType
from raftan.i18n import LocalizedText

LIST_FULL = ErrorType(
    409,
    "shopping_list_full",
    LocalizedText(
        tr="Eksik listesinde en fazla {max_line_count} ürün olabilir.",
        en="A shopping list holds {max_line_count} products at most.",
    ),
)
QTY_TOO_LARGE = ErrorType(
    409,
    "shopping_list_qty_too_large",
    LocalizedText(
        tr="{name}: listedeki adet en fazla {max_qty} olabilir.",
        en="{name}: the quantity on the list can be {max_qty} at most.",
    ),
)
PRODUCT_RESTRICTED = ErrorType(
    409,
    "shopping_list_product_restricted",
    LocalizedText(tr="{name} internetten satılamaz.", en="{name} cannot be sold online."),
)
TOO_MANY_PASTED_LINES = ErrorType(
    422,
    "too_many_pasted_lines",
    LocalizedText(
        tr="Bir seferde en fazla {max_line_count} satır yapıştırabilirsiniz.",
        en="You can paste {max_line_count} lines at most at a time.",
    ),
)
PLANNER_BUSY = ErrorType(
    503,
    "planner_busy",
    LocalizedText(
        tr="Şu anda çok sayıda sepet hesaplanıyor. Birkaç saniye sonra yeniden deneyin.",
        en="We are working out many carts right now. Please try again in a few seconds.",
    ),
)
PLAN_CHANGED = ErrorType(
    409,
    "plan_changed",
    LocalizedText(
        tr="Fiyat, stok veya sepetiniz değişti; ürünleri eklemedik. Yeni tutarı kontrol edin.",
        en="Prices, stock or your cart changed, so we added nothing. Check the new total.",
    ),
)
