"""The length of every staff queue."""

from typing import Any

from sqlalchemy import Select, func, select

from raftan.database import session
from raftan.models.support import SupportThread
from raftan.staff.applications import select_pending_applications
from raftan.staff.disputes import select_open_disputes
from raftan.staff.iban_changes import select_pending_iban_changes
from raftan.staff.products import select_pending_products
from raftan.staff.transfers import select_failed_transfer_ids


def count_queue_items() -> dict[str, int]:
    queues: dict[str, Select[Any]] = {
        "applications": select_pending_applications(),
        "iban_changes": select_pending_iban_changes(),
        "disputes": select_open_disputes(),
        "support": select(SupportThread).where(SupportThread.waiting_since_at.is_not(None)),
        "products": select_pending_products(),
        "transfers": select_failed_transfer_ids(),
    }
    counts = [
        select(func.count()).select_from(queue.subquery()).scalar_subquery().label(name)
        for name, queue in queues.items()
    ]
    return dict(session.execute(select(*counts)).mappings().one())
