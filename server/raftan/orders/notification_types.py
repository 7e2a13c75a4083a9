"""The text of order notifications. `announcements.notify_party` supplies the parameters."""

from raftan.i18n import LocalizedText
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.notifications.outbox import NotificationType


def define_notification(*, tr: tuple[str, str], en: tuple[str, str]) -> NotificationType:
    """`tr` and `en` are (title, body) pairs."""
    return NotificationType(
        NotificationTopic.ORDERS,
        NotificationTarget.ORDER,
        title=LocalizedText(tr=tr[0], en=en[0]),
        body=LocalizedText(tr=tr[1], en=en[1]),
    )


ORDER_PAID = define_notification(
    tr=(
        "Yeni sipariş {number}",
        "{buyer}, {goods_kurus} tutarında ürün aldı. Son kargo günü {date}.",
    ),
    en=("New order {number}", "{buyer} bought goods for {goods_kurus}. Ship by {date}."),
)
ORDER_SHIPPED = define_notification(
    tr=("Sipariş {number} kargoda", "{seller} siparişinizi kargoya verdi."),
    en=("Order {number} has shipped", "{seller} has shipped your order."),
)
ORDER_DELIVERED = define_notification(
    tr=(
        "Sipariş {number} teslim edildi",
        "Ürünleri kontrol edip onaylayın. Otomatik onay günü {date}.",
    ),
    en=(
        "Order {number} was delivered",
        "Check the goods and confirm. It confirms automatically on {date}.",
    ),
)
CONFIRMATION_REMINDER = define_notification(
    tr=(
        "Sipariş {number} onayınızı bekliyor",
        "Bir sorun varsa şimdi bildirin. Otomatik onay günü {date}.",
    ),
    en=(
        "Order {number} awaits your confirmation",
        "Report any problem now. It confirms automatically on {date}.",
    ),
)
SALE_CONFIRMED = define_notification(
    tr=("Sipariş {number} onaylandı", "Hak edişiniz {payout_kurus}. Ödeme günü {date}."),
    en=("Order {number} was confirmed", "Your payout of {payout_kurus} is scheduled for {date}."),
)
PURCHASE_CONFIRMED = define_notification(
    tr=("Sipariş {number} tamamlandı", "Ödemeniz satıcıya aktarılacak."),
    en=("Order {number} is complete", "Your payment goes to the seller."),
)
PURCHASE_PARTLY_REFUNDED = define_notification(
    tr=("Sipariş {number}: kısmi iade", "{refunded_goods_kurus} kartınıza iade edilecek."),
    en=("Order {number}: partial refund", "{refunded_goods_kurus} will be refunded to your card."),
)
PROBLEM_REPORTED = define_notification(
    tr=(
        "Sipariş {number} için sorun bildirildi",
        "{buyer} bir sorun bildirdi. Talebi kabul edin veya yanıtlayın.",
    ),
    en=(
        "A problem was reported on order {number}",
        "{buyer} reported a problem. Accept the claim or answer it.",
    ),
)
DELIVERY_FAILED = define_notification(
    tr=(
        "Sipariş {number} teslim edilemedi",
        "Ekibimiz inceliyor. Ödeme, karar verilene kadar güvende.",
    ),
    en=(
        "Order {number} was not delivered",
        "Our team is looking into it. The payment is held until we decide.",
    ),
)
DISPUTE_ANSWERED = define_notification(
    tr=("Sipariş {number}: satıcı yanıtladı", "{seller} bildirdiğiniz soruna yanıt verdi."),
    en=("Order {number}: the seller answered", "{seller} answered the problem that you reported."),
)
PURCHASE_REFUNDED = define_notification(
    tr=("Sipariş {number} iade ediliyor", "{total_kurus} kartınıza iade edilecek."),
    en=("Order {number} is being refunded", "{total_kurus} will be refunded to your card."),
)
SALE_REFUNDED = define_notification(
    tr=(
        "Sipariş {number} iade edildi",
        "İtiraz alıcı lehine sonuçlandı. Bu sipariş için ödeme yapılmayacak.",
    ),
    en=(
        "Order {number} was refunded",
        "The dispute was decided for the buyer. This order has no payout.",
    ),
)
PURCHASE_CANCELLED = define_notification(
    tr=("Sipariş {number} iptal edildi", "{total_kurus} kartınıza iade edilecek."),
    en=("Order {number} was cancelled", "{total_kurus} will be refunded to your card."),
)
SALE_CANCELLED = define_notification(
    tr=(
        "Sipariş {number} iptal edildi",
        "Ürünleri göndermeyin. Stok geri eklendi; kontrol etmeniz için ilan duraklatıldı.",
    ),
    en=(
        "Order {number} was cancelled",
        "Do not ship it. The stock is back, and the listing is paused until you check it.",
    ),
)
RESERVATION_CANCELLED = define_notification(
    tr=(
        "Sipariş {number} iptal edildi",
        "Ödeme tamamlanmadığı için ürünler artık size ayrılmıyor.",
    ),
    en=(
        "Order {number} was cancelled",
        "The payment was not completed, so the goods are no longer reserved.",
    ),
)
