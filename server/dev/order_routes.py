"""Creates orders for the end-to-end tests, and controls the fake carrier."""

from typing import Any
from uuid import UUID

from flask import Blueprint, request

from dev.order_factories import DEFAULT_QTY, create_order_with_status, set_carrier_status
from raftan.business_days import add_business_days
from raftan.clock import get_current_time
from raftan.database import session
from raftan.gateways.carrier import CarrierStatus
from raftan.models.members import Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order

blueprint = Blueprint("dev_orders", __name__)


@blueprint.post("/orders")
def create_order() -> dict[str, Any]:
    """Body: {"status", "buyer_id"?, "offer_id"?, "qty"?, "lines"?: [[offer_id, qty], ...]}."""
    arguments = request.get_json()
    order = create_order_with_status(
        arguments["status"],
        session.get_one(Pharmacy, arguments["buyer_id"]) if "buyer_id" in arguments else None,
        session.get_one(Offer, arguments["offer_id"]) if "offer_id" in arguments else None,
        arguments.get("qty", DEFAULT_QTY),
        lines=[
            (session.get_one(Offer, offer_id), qty) for offer_id, qty in arguments.get("lines", [])
        ],
    )
    return {
        "id": order.id,
        "number": order.number,
        "buyer": describe_pharmacy(order.buyer),
        "seller": describe_pharmacy(order.seller),
    }


@blueprint.post("/orders/<uuid:order_id>/carrier-status")
def update_carrier_status(order_id: UUID) -> dict[str, str]:
    """Body: {"status": "in_transit" | "delivered" | "returned"}."""
    set_carrier_status(
        session.get_one(Order, order_id), CarrierStatus(request.get_json()["status"])
    )
    return {}


@blueprint.post("/next-business-day")
def get_next_business_day() -> dict[str, str]:
    return {"date": add_business_days(get_current_time(), 1).isoformat()}


def describe_pharmacy(pharmacy: Pharmacy) -> dict[str, Any]:
    return {"id": pharmacy.id, "name": pharmacy.name, "email": pharmacy.member.email}
