from flask_smorest import Blueprint

from raftan.auth.access import require_staff
from raftan.staff.queue_counts import count_queue_items
from raftan.staff.schemas import QueueCountsSchema

blueprint = Blueprint("staff", __name__)


@blueprint.get("/staff/counts")
@require_staff
@blueprint.response(200, QueueCountsSchema)
def get_queue_counts() -> dict[str, int]:
    """Count the items that wait in each queue."""
    return count_queue_items()
