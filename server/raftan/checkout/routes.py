from collections.abc import Mapping
from typing import cast
from uuid import UUID

from flask import request
from flask_smorest import Blueprint

from raftan.auth.access import allow_anonymous, get_current_pharmacy, require_approved
from raftan.checkout import checkouts, payment_results, reservation
from raftan.checkout.checkouts import CheckoutDetail
from raftan.checkout.schemas import CheckoutSchema, IdempotencyHeaderSchema, NewCheckoutSchema
from raftan.database import use_write_engine

blueprint = Blueprint("checkout", __name__)


@blueprint.post("/orders")
@require_approved
@blueprint.arguments(IdempotencyHeaderSchema(), location="headers", as_kwargs=True)
@blueprint.arguments(NewCheckoutSchema(), as_kwargs=True)
@blueprint.response(201, CheckoutSchema)
def create_checkout(idempotency_key: str, total_kurus: int) -> CheckoutDetail:
    """Create one unpaid order per seller from the cart, reserve the stock and open a card page.

    Answers 409 `cart_changed`, with the differences in `details`, unless the buyer has accepted
    every current figure.
    """
    return reservation.create_checkout(get_current_pharmacy(), idempotency_key, total_kurus)


@blueprint.get("/checkouts/<uuid:checkout_id>")
@require_approved
@blueprint.response(200, CheckoutSchema)
def get_checkout(checkout_id: UUID) -> CheckoutDetail:
    """Return a checkout. For an open one, the payment provider is asked first."""
    use_write_engine()
    return checkouts.poll_checkout(get_current_pharmacy(), checkout_id)


@blueprint.post("/checkouts/<uuid:checkout_id>/attempts")
@require_approved
@blueprint.response(200, CheckoutSchema)
def retry_payment(checkout_id: UUID) -> CheckoutDetail:
    """Open another card page. A paid or cancelled checkout is returned unchanged."""
    return checkouts.retry_payment(get_current_pharmacy(), checkout_id)


@blueprint.post("/checkouts/<uuid:checkout_id>/cancel")
@require_approved
@blueprint.response(200, CheckoutSchema)
def abandon_checkout(checkout_id: UUID) -> CheckoutDetail:
    """Cancel the unpaid orders and release their stock. A paid checkout stays paid."""
    return checkouts.abandon_checkout(get_current_pharmacy(), checkout_id)


@blueprint.post("/payments/callback")
@allow_anonymous
@blueprint.response(204)
def receive_payment_callback() -> None:
    """Receive the provider's signed notice. The payment adapter defines and verifies the body."""
    payment_results.handle_callback(request.get_data(), cast(Mapping[str, str], request.headers))
