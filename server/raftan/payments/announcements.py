"""Notifications and live updates for a transfer that was sent, failed or is being retried."""

from uuid import UUID

from sqlalchemy import select

from raftan.database import session
from raftan.i18n import LocalizedText
from raftan.models.members import Pharmacy
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.models.orders import Order
from raftan.models.transfers import Payout, Refund, TransferStatus
from raftan.notifications.outbox import NotificationType, notify_member
from raftan.order_numbers import format_order_number
from raftan.realtime import STAFF_ROOM, get_member_room, publish_change

PAYOUT_NOTIFICATIONS = {
    TransferStatus.SENT: NotificationType(
        NotificationTopic.ORDERS,
        NotificationTarget.WALLET,
        title=LocalizedText(tr="Ödemeniz gönderildi", en="Your payout was sent"),
        body=LocalizedText(
            tr="{number} numaralı satışınız için {amount_kurus} banka hesabınıza gönderildi.",
            en="{amount_kurus} for order {number} was sent to your bank account.",
        ),
    ),
    TransferStatus.FAILED: NotificationType(
        NotificationTopic.ORDERS,
        NotificationTarget.WALLET,
        title=LocalizedText(tr="Ödemeniz gecikiyor", en="Your payout is delayed"),
        body=LocalizedText(
            tr="{number} numaralı satışınızın {amount_kurus} tutarındaki ödemesi tamamlanamadı. "
            "Paranız güvende; ekibimiz ilgileniyor.",
            en="The payout of {amount_kurus} for order {number} did not go through. "
            "Your money is safe and our team is on it.",
        ),
    ),
}
REFUND_NOTIFICATIONS = {
    TransferStatus.SENT: NotificationType(
        NotificationTopic.ORDERS,
        NotificationTarget.ORDER,
        title=LocalizedText(tr="İadeniz gönderildi", en="Your refund was sent"),
        body=LocalizedText(
            tr="{amount_kurus} kartınıza iade edildi. Ekstrenize yansıması birkaç gün sürebilir.",
            en="{amount_kurus} was refunded to your card. It can take a few days to appear.",
        ),
    ),
    TransferStatus.FAILED: NotificationType(
        NotificationTopic.ORDERS,
        NotificationTarget.ORDER,
        title=LocalizedText(tr="İadeniz gecikiyor", en="Your refund is delayed"),
        body=LocalizedText(
            tr="{amount_kurus} tutarındaki iadeniz tamamlanamadı. "
            "Paranız güvende; ekibimiz ilgileniyor.",
            en="Your refund of {amount_kurus} did not go through. "
            "Your money is safe and our team is on it.",
        ),
    ),
}


def get_recipient(transfer: Refund | Payout) -> Pharmacy:
    return transfer.pharmacy if isinstance(transfer, Payout) else transfer.checkout.buyer


def publish_transfer_change(transfer: Refund | Payout) -> None:
    room = get_member_room(get_recipient(transfer).member_id)
    publish_change(room, "wallet")
    publish_change(room, "orders", transfer.order_id)
    publish_change(STAFF_ROOM, "staff", transfer.id)


def announce_outcome(transfer: Refund | Payout) -> None:
    """Tell the recipient that `transfer` was sent or failed. The caller commits."""
    member = get_recipient(transfer).member
    if isinstance(transfer, Payout):
        notify_member(
            member,
            PAYOUT_NOTIFICATIONS[transfer.status],
            number=format_order_number(transfer.order.number),
            amount_kurus=transfer.amount_kurus,
        )
    else:
        notify_member(
            member,
            REFUND_NOTIFICATIONS[transfer.status],
            transfer.order_id or get_first_order_id(transfer.checkout_id),
            amount_kurus=transfer.amount_kurus,
        )
    publish_transfer_change(transfer)


def get_first_order_id(checkout_id: UUID) -> UUID | None:
    """Return the order that a notification opens when a whole payment is refunded."""
    return session.scalar(
        select(Order.id).filter_by(checkout_id=checkout_id).order_by(Order.number).limit(1)
    )
