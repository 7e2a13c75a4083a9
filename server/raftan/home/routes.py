from flask_smorest import Blueprint

from raftan.auth.access import get_current_pharmacy, require_approved
from raftan.home.overview import HomeOverview, get_home_overview
from raftan.home.schemas import HomeOverviewSchema

blueprint = Blueprint("home", __name__)


@blueprint.get("/home")
@require_approved
@blueprint.response(200, HomeOverviewSchema)
def get_home() -> HomeOverview:
    """Return what needs the member's action, and the newest offers."""
    return get_home_overview(get_current_pharmacy())
