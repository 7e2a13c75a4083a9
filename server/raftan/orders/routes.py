"""Each action responds with the order as it is afterwards."""

from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_current_pharmacy, require_approved_or_suspended
from raftan.gateways.carrier import CarrierQuote
from raftan.orders import cancellation, confirmation, disputes, shipments, views
from raftan.orders.request_schemas import (
    DisputeAnswerSchema,
    DisputeRequestSchema,
    OrderQuerySchema,
    QuoteQuerySchema,
    RatingRequestSchema,
    ShipmentRequestSchema,
)
from raftan.orders.schemas import CarrierQuoteSchema, OrderPageSchema, OrderSchema
from raftan.orders.views import OrderView
from raftan.pagination import Page

blueprint = Blueprint("orders", __name__)


@blueprint.get("/orders")
@require_approved_or_suspended
@blueprint.arguments(OrderQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, OrderPageSchema)
def list_orders(**query: Any) -> Page[OrderView]:
    """List the member's purchases or sales, newest first."""
    return views.list_orders(get_current_pharmacy(), **query)


@blueprint.get("/orders/<uuid:order_id>")
@require_approved_or_suspended
@blueprint.response(200, OrderSchema)
def get_order(order_id: UUID) -> OrderView:
    """Return an order of which the member is the buyer or the seller."""
    return views.get_order(get_current_pharmacy(), order_id)


@blueprint.get("/orders/<uuid:order_id>/shipment-quotes")
@require_approved_or_suspended
@blueprint.arguments(QuoteQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, CarrierQuoteSchema(many=True))
def list_shipment_quotes(order_id: UUID, parcel_count: int) -> list[CarrierQuote]:
    """List each carrier's price for a paid sale, cheapest first."""
    return shipments.list_quotes(get_current_pharmacy(), order_id, parcel_count)


@blueprint.post("/orders/<uuid:order_id>/shipment")
@require_approved_or_suspended
@blueprint.arguments(ShipmentRequestSchema, as_kwargs=True)
@blueprint.response(200, OrderSchema)
def create_shipment(order_id: UUID, **body: Any) -> OrderView:
    """Buy the label of a paid sale. A retry after an error never buys a second label."""
    shipments.create_shipment(get_current_pharmacy(), order_id, **body)
    return views.get_order(get_current_pharmacy(), order_id)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@require_approved_or_suspended
@blueprint.response(200, OrderSchema)
def cancel_order(order_id: UUID) -> OrderView:
    """Cancel and refund a paid sale, or a purchase that was not shipped in time."""
    cancellation.cancel_order(get_current_pharmacy(), order_id)
    return views.get_order(get_current_pharmacy(), order_id)


@blueprint.post("/orders/<uuid:order_id>/confirm")
@require_approved_or_suspended
@blueprint.response(200, OrderSchema)
def confirm_order(order_id: UUID) -> OrderView:
    """Confirm receipt, which schedules the seller's payout."""
    confirmation.confirm_order(get_current_pharmacy(), order_id)
    return views.get_order(get_current_pharmacy(), order_id)


@blueprint.post("/orders/<uuid:order_id>/rating")
@require_approved_or_suspended
@blueprint.arguments(RatingRequestSchema, as_kwargs=True)
@blueprint.response(200, OrderSchema)
def rate_order(order_id: UUID, **body: Any) -> OrderView:
    """Rate the seller of a confirmed purchase, once."""
    confirmation.rate_order(get_current_pharmacy(), order_id, **body)
    return views.get_order(get_current_pharmacy(), order_id)


@blueprint.post("/orders/<uuid:order_id>/dispute")
@require_approved_or_suspended
@blueprint.arguments(DisputeRequestSchema, as_kwargs=True)
@blueprint.response(200, OrderSchema)
def report_problem(order_id: UUID, **body: Any) -> OrderView:
    """Dispute the units in `lines`, or the whole purchase, which freezes the payout."""
    disputes.report_problem(get_current_pharmacy(), order_id, **body)
    return views.get_order(get_current_pharmacy(), order_id)


@blueprint.post("/orders/<uuid:order_id>/dispute/answer")
@require_approved_or_suspended
@blueprint.arguments(DisputeAnswerSchema, as_kwargs=True)
@blueprint.response(200, OrderSchema)
def answer_dispute(order_id: UUID, **body: Any) -> OrderView:
    """Add the seller's statement, once."""
    disputes.answer_dispute(get_current_pharmacy(), order_id, **body)
    return views.get_order(get_current_pharmacy(), order_id)


@blueprint.post("/orders/<uuid:order_id>/dispute/accept")
@require_approved_or_suspended
@blueprint.response(200, OrderSchema)
def accept_dispute(order_id: UUID) -> OrderView:
    """Accept the buyer's claim and refund it."""
    disputes.accept_dispute(get_current_pharmacy(), order_id)
    return views.get_order(get_current_pharmacy(), order_id)
