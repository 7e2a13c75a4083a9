"""Liveness route, which the app also uses to test its connection."""

from flask_smorest import Blueprint

from raftan.auth.access import allow_anonymous

blueprint = Blueprint("health", __name__)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Answer while the process is running."""
