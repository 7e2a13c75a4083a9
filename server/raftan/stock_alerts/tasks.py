from datetime import timedelta

from raftan.database import session
from raftan.stock_alerts.announcements import announce_matches, list_pharmacies_with_pending_matches
from raftan.stock_alerts.matching import scan_changed_offers
from raftan.task_queue import periodic_task, process_each


@periodic_task(timedelta(minutes=1))
def match_stock_alerts() -> None:
    scan_changed_offers()
    session.commit()
    process_each(list_pharmacies_with_pending_matches(), announce_matches)
