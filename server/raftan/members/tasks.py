"""Announces an IBAN change by e-mail, whatever the member's notification settings are."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from flask_mail import Message
from sqlalchemy import select

from raftan.clock import get_current_time
from raftan.database import session
from raftan.extensions import mail
from raftan.i18n import LocalizedText
from raftan.models.members import IbanChange
from raftan.task_queue import periodic_task, process_each

RETRY_INTERVAL = timedelta(minutes=5)

SUBJECT = LocalizedText(
    tr="Raftan: IBAN değişikliği talebiniz alındı", en="Raftan: we received your IBAN change"
)
BODY = LocalizedText(
    tr="Ödemelerinizin sonu {last_digits} olan IBAN'a gönderilmesi istendi. İnceleme bitene kadar "
    "ödemeleriniz bekletilir.\n\nBu talebi siz yapmadıysanız uygulamada Profil'den talebi geri "
    "çekin ve hemen desteğe yazın.",
    en="We were asked to send your payouts to the IBAN ending in {last_digits}. Your payouts wait "
    "until it is reviewed.\n\nIf this was not you, withdraw the request from your profile in the "
    "app and write to support at once.",
)


@shared_task
def announce_iban_change(change_id: str) -> None:
    process_each([UUID(change_id)], send_announcement)


@periodic_task(RETRY_INTERVAL)
def retry_iban_change_announcements() -> None:
    change_ids = session.scalars(
        select(IbanChange.id).where(
            ~IbanChange.is_announced, IbanChange.created_at <= get_current_time() - RETRY_INTERVAL
        )
    )
    process_each(change_ids, send_announcement)


def send_announcement(change_id: UUID) -> None:
    """Mail the announcement unless it was sent. The caller commits."""
    change = session.get_one(IbanChange, change_id)
    if change.is_announced:
        return
    member = change.pharmacy.member
    body = BODY.format(member.language, last_digits=change.iban[-4:])
    mail.send(Message(SUBJECT.format(member.language), [str(member.email)], body))
    change.is_announced = True
