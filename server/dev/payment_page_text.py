"""The text of the fake provider's card page."""

from raftan.i18n import LocalizedText

REFUSAL_REASONS = {
    "insufficient_funds": LocalizedText(
        tr="Kart limiti yetersiz.", en="The card has insufficient funds."
    ),
    "verification_failed": LocalizedText(
        tr="3D Secure doğrulaması başarısız oldu.", en="3D Secure verification failed."
    ),
}

PAGE_TEXT = {
    "provider": LocalizedText(tr="Örnek Ödeme", en="Example Pay"),
    "banner": LocalizedText(
        tr="Test sayfası: gerçek para çekilmez.",
        en="Test page: no real money is charged.",
    ),
    "amount": LocalizedText(tr="Raftan'a ödenecek", en="To pay Raftan"),
    "card": LocalizedText(tr="TEST KARTI", en="TEST CARD"),
    "legend": LocalizedText(tr="Bankanın yanıtı", en="The bank's answer"),
    "success": LocalizedText(tr="Onay", en="Approved"),
    "insufficient_funds": LocalizedText(tr="Ret: limit yetersiz", en="Refused: insufficient funds"),
    "verification_failed": LocalizedText(
        tr="Ret: 3D Secure hatası", en="Refused: 3D Secure failed"
    ),
    "timeout": LocalizedText(tr="Zaman aşımı", en="Timeout"),
    "lost_callback": LocalizedText(tr="Onay, bildirim kaybolur", en="Approved, callback lost"),
    "submit": LocalizedText(tr="Ödemeyi tamamla", en="Complete payment"),
    "succeeded": LocalizedText(tr="Ödeme onaylandı", en="Payment approved"),
    "failed": LocalizedText(tr="Ödeme reddedildi", en="Payment refused"),
    "timed_out": LocalizedText(tr="Banka yanıt vermedi", en="The bank did not answer"),
    "expired": LocalizedText(tr="Bu sayfanın süresi doldu", en="This page has expired"),
    "return": LocalizedText(tr="Raftan'a dönebilirsiniz.", en="You can go back to Raftan."),
}
