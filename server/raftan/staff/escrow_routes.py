from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_current_member, require_staff
from raftan.models.disputes import Dispute
from raftan.pagination import Page, PageQuerySchema
from raftan.staff import disputes, transfers
from raftan.staff.escrow_schemas import (
    DisputeReleaseSchema,
    DisputeReviewPageSchema,
    FailedTransferPageSchema,
)
from raftan.staff.schemas import ReasonedDecisionSchema

blueprint = Blueprint("staff_escrow", __name__)


@blueprint.get("/staff/disputes")
@require_staff
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, DisputeReviewPageSchema)
def list_disputes(**query: Any) -> Page[Dispute]:
    """List open disputes, oldest first. An item's `id` is its order's."""
    return disputes.list_disputes(**query)


@blueprint.post("/staff/disputes/<uuid:order_id>/refund")
@require_staff
@blueprint.arguments(ReasonedDecisionSchema, as_kwargs=True)
@blueprint.response(204)
def refund_dispute(order_id: UUID, **decision: Any) -> None:
    """Refund the whole order. Both parties read `reason`."""
    disputes.refund_dispute(get_current_member(), order_id, **decision)


@blueprint.post("/staff/disputes/<uuid:order_id>/release")
@require_staff
@blueprint.arguments(DisputeReleaseSchema, as_kwargs=True)
@blueprint.response(204)
def release_dispute(order_id: UUID, **decision: Any) -> None:
    """Pay the seller, after a refund of `refunded_quantities`. Both parties read `reason`."""
    disputes.release_dispute(get_current_member(), order_id, **decision)


@blueprint.get("/staff/failed-transfers")
@require_staff
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, FailedTransferPageSchema)
def list_failed_transfers(**query: Any) -> Page[transfers.FailedTransfer]:
    """List failed refunds and payouts, oldest first."""
    return transfers.list_failed_transfers(**query)


@blueprint.post("/staff/failed-transfers/<uuid:transfer_id>/retry")
@require_staff
@blueprint.response(204)
def retry_failed_transfer(transfer_id: UUID) -> None:
    """Give a failed refund or payout a new series of attempts."""
    transfers.retry_failed_transfer(get_current_member(), transfer_id)
