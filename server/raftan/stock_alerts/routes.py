from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_current_pharmacy, require_approved
from raftan.pagination import Page, PageQuerySchema
from raftan.stock_alerts import alerts, schemas

blueprint = Blueprint("stock_alerts", __name__)


@blueprint.get("/stock-alerts")
@require_approved
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, schemas.StockAlertPageSchema)
def list_stock_alerts(cursor: str | None, limit: int) -> Page[alerts.AlertSummary]:
    """List the member's alerts with the state of each product's market, newest first."""
    return alerts.list_alerts(get_current_pharmacy(), cursor, limit)


@blueprint.get("/followed-products")
@require_approved
@blueprint.response(200, schemas.FollowedProductSchema(many=True))
def list_followed_products() -> Sequence[Any]:
    """Return the product id and maximum price of every alert of the member."""
    return alerts.list_followed_products(get_current_pharmacy())


@blueprint.post("/followed-products")
@require_approved
@blueprint.arguments(schemas.FollowRequestSchema, as_kwargs=True)
@blueprint.response(204)
def follow_products(**body: Any) -> None:
    """Create or update an alert per product. Repeating the request changes nothing."""
    alerts.follow_products(get_current_pharmacy(), **body)


@blueprint.delete("/followed-products/<uuid:product_id>")
@require_approved
@blueprint.response(204)
def unfollow_product(product_id: UUID) -> None:
    """Delete the member's alert for the product, if there is one."""
    alerts.unfollow_product(get_current_pharmacy(), product_id)


@blueprint.get("/products/<uuid:product_id>/demand")
@require_approved
@blueprint.response(200, schemas.ProductDemandSchema)
def get_product_demand(product_id: UUID) -> dict[str, int]:
    """Count the other pharmacies that follow the product."""
    count = alerts.count_waiting_pharmacies(get_current_pharmacy(), product_id)
    return {"waiting_pharmacy_count": count}
