"""The refusals of the cart and the checkout."""

from raftan.errors import ErrorType
from raftan.i18n import LocalizedText

OWN_OFFER = ErrorType(
    409,
    "own_offer",
    LocalizedText(tr="Kendi ilanınızı satın alamazsınız.", en="You cannot buy your own offer."),
)
OFFER_UNAVAILABLE = ErrorType(
    409,
    "offer_unavailable",
    LocalizedText(tr="Bu ilan artık satışta değil.", en="This offer is no longer on sale."),
)
INSUFFICIENT_STOCK = ErrorType(
    409,
    "insufficient_stock",
    LocalizedText(
        tr="Bu ilanda yalnızca {qty_available} adet kaldı.",
        en="This offer has only {qty_available} left.",
    ),
)
CART_FULL = ErrorType(
    409,
    "cart_full",
    LocalizedText(
        tr="Sepette en fazla {max_line_count} farklı ilan olabilir.",
        en="A cart holds {max_line_count} different offers at most.",
    ),
)
LINE_RESERVED = ErrorType(
    409,
    "line_reserved",
    LocalizedText(
        tr="Bu ürün ödemenizi bekliyor. Değiştirmek için önce ödemeyi tamamlayın veya iptal edin.",
        en="This product is waiting for your payment. Finish or cancel the payment to change it.",
    ),
)
CART_EMPTY = ErrorType(
    409, "cart_empty", LocalizedText(tr="Sepetiniz boş.", en="Your cart is empty.")
)
CART_CHANGED = ErrorType(
    409,
    "cart_changed",
    LocalizedText(
        tr="Sepetinizde fiyat, stok veya kargo değişti. Ödemeden önce yeni tutarı kontrol edin.",
        en="Prices, stock or shipping in your cart changed. Check the new figures before you pay.",
    ),
)
SHIPPING_UNAVAILABLE = ErrorType(
    503,
    "shipping_unavailable",
    LocalizedText(
        tr="Kargo ücreti şu anda hesaplanamıyor. Biraz sonra yeniden deneyin.",
        en="We cannot get a shipping price right now. Please try again shortly.",
    ),
)
CHECKOUT_ALREADY_OPEN = ErrorType(
    409,
    "checkout_already_open",
    LocalizedText(
        tr="Tamamlanmamış bir ödemeniz var. Önce onu tamamlayın veya iptal edin.",
        en="You have an unfinished payment. Finish or cancel it first.",
    ),
)
TOO_MANY_PAYMENT_ATTEMPTS = ErrorType(
    409,
    "too_many_payment_attempts",
    LocalizedText(
        tr="Bu ödeme için deneme sınırına ulaştınız. Ödemeyi iptal edip sepetten yeniden başlayın.",
        en="This payment has no attempts left. Cancel it and start again from your cart.",
    ),
)
INVALID_SIGNATURE = ErrorType(
    403, "invalid_signature", LocalizedText(tr="İmza geçersiz.", en="The signature is invalid.")
)
PROVIDER_UNAVAILABLE = ErrorType(
    503,
    "payment_provider_unavailable",
    LocalizedText(
        tr="Ödeme kuruluşuna ulaşılamıyor. Biraz sonra yeniden deneyin.",
        en="We cannot reach the payment provider. Please try again shortly.",
    ),
)
