from typing import Any
from uuid import UUID

from flask_smorest import Blueprint
from sqlalchemy import RowMapping

from raftan.auth.access import get_current_pharmacy, require_approved
from raftan.checkout import cart
from raftan.checkout.cart_pricing import Cart
from raftan.checkout.cart_schemas import (
    CartAcceptanceSchema,
    CartQuantitySchema,
    CartSchema,
    NewCartLineSchema,
    SavedCartLineSchema,
)

blueprint = Blueprint("cart", __name__)


@blueprint.get("/cart")
@require_approved
@blueprint.response(200, CartSchema)
def get_cart() -> Cart:
    """Return the cart by seller, at current prices, with what changed since the buyer saw it."""
    return cart.get_cart(get_current_pharmacy())


@blueprint.post("/cart/lines")
@require_approved
@blueprint.arguments(NewCartLineSchema())
@blueprint.response(200, SavedCartLineSchema)
def put_cart_line(body: dict[str, Any]) -> RowMapping:
    """Put an offer in the cart. For an offer that is already there, `qty` replaces the quantity."""
    return cart.put_line(get_current_pharmacy(), **body)


@blueprint.patch("/cart/lines/<uuid:line_id>")
@require_approved
@blueprint.arguments(CartQuantitySchema, as_kwargs=True)
@blueprint.response(200, CartSchema)
def change_cart_line(line_id: UUID, qty: int) -> Cart:
    """Change a line's quantity."""
    return cart.change_quantity(get_current_pharmacy(), line_id, qty)


@blueprint.delete("/cart/lines/<uuid:line_id>")
@require_approved
@blueprint.response(200, CartSchema)
def remove_cart_line(line_id: UUID) -> Cart:
    """Remove a line."""
    return cart.remove_line(get_current_pharmacy(), line_id)


@blueprint.post("/cart/accept-changes")
@require_approved
@blueprint.arguments(CartAcceptanceSchema)
@blueprint.response(200, CartSchema)
def accept_cart_changes(body: dict[str, Any]) -> Cart:
    """Accept the new figures of changed lines, and remove unavailable ones."""
    return cart.accept_changes(get_current_pharmacy(), **body)
