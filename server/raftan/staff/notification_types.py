"""What a member is told about a staff decision."""

from raftan.i18n import LocalizedText
from raftan.models.members import Member
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.notifications.outbox import NotificationType, notify_member
from raftan.realtime import get_member_room, publish_change


def announce_account_change(
    member: Member, notification_type: NotificationType, **parameters: object
) -> None:
    """Notify `member` and refresh the account in their open app. The caller commits."""
    notify_member(member, notification_type, None, **parameters)
    publish_change(get_member_room(member.id), "me")


def create_account_type(title: LocalizedText, body: LocalizedText) -> NotificationType:
    return NotificationType(NotificationTopic.ACCOUNT, NotificationTarget.PROFILE, title, body)


APPLICATION_APPROVED = create_account_type(
    LocalizedText(tr="Başvurunuz onaylandı", en="Your application was approved"),
    LocalizedText(
        tr="Raftan'a hoş geldiniz. Artık ilan verebilir ve sipariş oluşturabilirsiniz.",
        en="Welcome to Raftan. You can now list stock and place orders.",
    ),
)
APPLICATION_REJECTED = create_account_type(
    LocalizedText(tr="Başvurunuz onaylanmadı", en="Your application was not approved"),
    LocalizedText(tr="Gerekçe: {reason}", en="Reason: {reason}"),
)
IBAN_APPROVED = create_account_type(
    LocalizedText(tr="Yeni IBAN'ınız onaylandı", en="Your new IBAN was approved"),
    LocalizedText(
        tr="Ödemeleriniz artık sonu {last_digits} olan hesaba gönderilecek.",
        en="Your payouts now go to the account ending in {last_digits}.",
    ),
)
IBAN_REJECTED = create_account_type(
    LocalizedText(tr="IBAN değişikliğiniz onaylanmadı", en="Your IBAN change was not approved"),
    LocalizedText(
        tr="Ödemeleriniz kayıtlı hesabınıza gönderilecek. Gerekçe: {reason}",
        en="Your payouts go to your current account. Reason: {reason}",
    ),
)
PHARMACY_CORRECTED = create_account_type(
    LocalizedText(tr="Eczane bilgileriniz güncellendi", en="Your pharmacy's details were updated"),
    LocalizedText(
        tr="Yeni bilgiler bundan sonraki siparişlerde kullanılır. Gerekçe: {reason}",
        en="The new details apply to orders placed from now on. Reason: {reason}",
    ),
)
MEMBER_SUSPENDED = create_account_type(
    LocalizedText(tr="Üyeliğiniz askıya alındı", en="Your membership was suspended"),
    LocalizedText(tr="Gerekçe: {reason}", en="Reason: {reason}"),
)
MEMBER_REINSTATED = create_account_type(
    LocalizedText(tr="Üyeliğiniz yeniden açıldı", en="Your membership was reinstated"),
    LocalizedText(
        tr="Yeniden alım satım yapabilirsiniz. Bekletilen ödemeleriniz gönderilecek.",
        en="You can buy and sell again. Your held payouts will be sent.",
    ),
)
