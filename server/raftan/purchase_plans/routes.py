from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.app_context import get_settings
from raftan.auth.access import get_current_pharmacy, get_member_key, require_approved
from raftan.checkout.cart_pricing import Cart
from raftan.checkout.cart_schemas import CartSchema
from raftan.extensions import limiter
from raftan.purchase_plans import schemas, shopping_list
from raftan.purchase_plans.acceptance import accept_plan
from raftan.purchase_plans.line_matching import LineMatch, match_lines
from raftan.purchase_plans.plan_types import Plan
from raftan.purchase_plans.planning import create_plan
from raftan.purchase_plans.shopping_list import ListContents

blueprint = Blueprint("shopping_list", __name__)

limit_per_member = limiter.limit(
    lambda: get_settings().plan_rate_limit_per_member, key_func=get_member_key
)


@blueprint.get("/shopping-list")
@require_approved
@blueprint.response(200, schemas.ShoppingListSchema)
def get_shopping_list() -> ListContents:
    """Return the products that are still to be bought, newest first."""
    return shopping_list.get_list(get_current_pharmacy())


@blueprint.patch("/shopping-list")
@require_approved
@blueprint.arguments(schemas.ShoppingListSettingsSchema, as_kwargs=True)
@blueprint.response(200, schemas.ShoppingListSchema)
def set_min_shelf_life(min_shelf_life_months: int) -> ListContents:
    """Set the shelf life that an offer needs to be planned."""
    return shopping_list.set_min_shelf_life(get_current_pharmacy(), min_shelf_life_months)


@blueprint.post("/shopping-list/lines")
@require_approved
@blueprint.arguments(schemas.ShoppingListAdditionSchema, as_kwargs=True)
@blueprint.response(200, schemas.ShoppingListSchema)
def add_shopping_list_lines(lines: list[dict[str, Any]]) -> ListContents:
    """Add products. For a product that is on the list, `qty` is added to its quantity."""
    return shopping_list.add_lines(get_current_pharmacy(), lines)


@blueprint.post("/shopping-list/orders/<uuid:order_id>")
@require_approved
@blueprint.response(200, schemas.ShoppingListSchema)
def add_order_to_shopping_list(order_id: UUID) -> ListContents:
    """Add the products and quantities of a past purchase."""
    return shopping_list.add_order_lines(get_current_pharmacy(), order_id)


@blueprint.patch("/shopping-list/lines/<uuid:product_id>")
@require_approved
@blueprint.arguments(schemas.ShoppingListQuantitySchema, as_kwargs=True)
@blueprint.response(200, schemas.ShoppingListSchema)
def change_shopping_list_line(product_id: UUID, qty: int) -> ListContents:
    """Change a product's quantity."""
    return shopping_list.change_quantity(get_current_pharmacy(), product_id, qty)


@blueprint.delete("/shopping-list/lines/<uuid:product_id>")
@require_approved
@blueprint.response(200, schemas.ShoppingListSchema)
def remove_shopping_list_line(product_id: UUID) -> ListContents:
    """Remove a product."""
    return shopping_list.remove_lines(get_current_pharmacy(), product_id)


@blueprint.delete("/shopping-list/lines")
@require_approved
@blueprint.response(200, schemas.ShoppingListSchema)
def clear_shopping_list() -> ListContents:
    """Remove every product."""
    return shopping_list.remove_lines(get_current_pharmacy())


@blueprint.post("/shopping-list/matches")
@require_approved
@limit_per_member
@blueprint.arguments(schemas.PastedTextSchema, as_kwargs=True)
@blueprint.response(200, schemas.PastedLineMatchSchema(many=True))
def match_pasted_lines(text: str) -> list[LineMatch]:
    """Return the quantity and the possible products of each line of `text`. Stores nothing."""
    return match_lines(text)


@blueprint.get("/shopping-list/plan")
@require_approved
@limit_per_member
@blueprint.response(200, schemas.PurchasePlanSchema)
def get_purchase_plan() -> Plan:
    """Return the cheapest way to buy the list, with the cart's other products. Stores nothing."""
    return create_plan(get_current_pharmacy())


@blueprint.post("/shopping-list/plan/accept")
@require_approved
@blueprint.arguments(schemas.PlanAcceptanceSchema)
@blueprint.response(200, CartSchema)
def accept_purchase_plan(body: dict[str, Any]) -> Cart:
    """Put a plan in the cart, or answer 409 if the cart's total would differ from the plan's."""
    return accept_plan(get_current_pharmacy(), **body)
