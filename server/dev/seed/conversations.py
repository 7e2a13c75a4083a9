"""Support threads, and the read state of everything that the seed's actions announced."""

from datetime import timedelta
from uuid import UUID, uuid4

import time_machine
from sqlalchemy import update

from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.members import Member, Pharmacy
from raftan.models.notifications import Notification
from raftan.models.orders import Order, OrderStatus
from raftan.models.support import ThreadStatus
from raftan.support.messages import create_thread, send_message
from raftan.support.threads import change_thread_status, mark_thread_read

REPLY_DELAY = timedelta(minutes=18)
UNREAD_PERIOD = timedelta(hours=8)


def create_conversation(
    member: Member,
    staff: Member,
    age: timedelta,
    bodies: list[str],
    order_id: UUID | None = None,
    *,
    is_closed: bool = False,
) -> None:
    """`member` and `staff` write `bodies` in turn, and each reads a message before replying."""
    with time_machine.travel(get_current_time() - age) as clock:
        thread = create_thread(member, bodies[0], order_id, uuid4().hex)
        for index, body in enumerate(bodies[1:]):
            clock.shift(REPLY_DELAY)
            sender = member if index % 2 else staff
            message = send_message(sender, thread.id, body, uuid4().hex)
            mark_thread_read(sender, thread.id, message.id)
            if is_closed:
                mark_thread_read(member, thread.id, message.id)
        if is_closed:
            change_thread_status(staff, thread.id, ThreadStatus.CLOSED)


def create_conversations(
    staff: Member, pharmacies: dict[str, Pharmacy], orders: list[Order]
) -> None:
    buyer = pharmacies["buyer"]
    disputed_order = next(
        order for order in orders if order.status is OrderStatus.DISPUTED and order.buyer is buyer
    )
    create_conversation(
        buyer.member,
        staff,
        timedelta(days=9),
        [
            "Birden fazla eczaneden alınca tek seferde ödeyebiliyor muyum?",
            "Evet. Her satıcı için ayrı sipariş açılır, kartınızdan tek çekim yapılır.",
        ],
        is_closed=True,
    )
    create_conversation(
        buyer.member,
        staff,
        timedelta(hours=5),
        [
            "İki kutu ezik geldi. Siparişin tamamını iade etmem gerekir mi?",
            "Geçmiş olsun, gerekmez. Yalnızca o iki kutunun bedeli kartınıza iade edilir.",
            "Anladım. Satıcı yanıt vermezse ne olur?",
            "O durumda kararı biz veririz. Karara kadar ödemeniz güvende bekler.",
        ],
        disputed_order.id,
    )
    for login, age, body in [
        ("seller", timedelta(hours=2), "Komisyon faturasını muhasebecime nasıl iletebilirim?"),
        ("uludag", timedelta(hours=20), "Son satışımın ödemesi hesabıma geçmedi, bakar mısınız?"),
        ("suspended", timedelta(days=1), "Üyeliğimin yeniden açılması için ne yapmalıyım?"),
    ]:
        create_conversation(pharmacies[login].member, staff, age, [body])


def settle_notifications() -> None:
    """Mark all but the latest notifications as read, and cancel their pushes and e-mails."""
    session.execute(update(Notification).values(push_due_at=None, email_due_at=None))
    session.execute(
        update(Notification)
        .where(Notification.created_at < get_current_time() - UNREAD_PERIOD)
        .values(read_at=Notification.created_at)
    )
