from datetime import timedelta

from raftan.app_context import get_settings
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.uploads import Upload
from raftan.task_queue import periodic_task
from raftan.uploads.storage import delete_uploads


@periodic_task(timedelta(hours=1))
def delete_unattached_uploads() -> None:
    cutoff = get_current_time() - timedelta(hours=get_settings().unattached_upload_hours)
    delete_uploads(Upload.attached_at.is_(None) & (Upload.created_at <= cutoff))
    session.commit()
