"""Liveness and readiness. The app also uses /health to test its connection."""

from flask_smorest import Blueprint
from marshmallow import Schema, fields
from sqlalchemy import select

from raftan.auth.access import allow_anonymous
from raftan.database import session
from raftan.extensions import limiter

blueprint = Blueprint("health", __name__)


class ReadinessSchema(Schema):
    is_redis_reachable = fields.Boolean(required=True)


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(204)
def check_health() -> None:
    """Answer while the process is running."""


@blueprint.get("/ready")
@allow_anonymous
@blueprint.response(200, ReadinessSchema)
def check_readiness() -> dict[str, bool]:
    """Answer 503 without PostgreSQL. Without Redis, requests still commit, so it answers 200."""
    session.execute(select(1))
    return {"is_redis_reachable": limiter.storage.check()}
