from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_current_member, require_staff
from raftan.pagination import Page
from raftan.staff import applications, iban_changes
from raftan.staff.member_schemas import ApplicationReviewPageSchema, IbanReviewPageSchema
from raftan.staff.schemas import (
    ReasonedDecisionSchema,
    ReviewedVersionSchema,
    StaffPageSearchSchema,
)

blueprint = Blueprint("staff_applications", __name__)


@blueprint.get("/staff/applications")
@require_staff
@blueprint.arguments(StaffPageSearchSchema, location="query", as_kwargs=True)
@blueprint.response(200, ApplicationReviewPageSchema)
def list_applications(**query: Any) -> Page[applications.Application]:
    """List pending applications, oldest first."""
    return applications.list_applications(**query)


@blueprint.post("/staff/applications/<uuid:member_id>/approve")
@require_staff
@blueprint.arguments(ReviewedVersionSchema, as_kwargs=True)
@blueprint.response(204)
def approve_application(member_id: UUID, version: str) -> None:
    """Let the applicant trade."""
    applications.approve_application(get_current_member(), member_id, version)


@blueprint.post("/staff/applications/<uuid:member_id>/reject")
@require_staff
@blueprint.arguments(ReasonedDecisionSchema, as_kwargs=True)
@blueprint.response(204)
def reject_application(member_id: UUID, version: str, reason: str) -> None:
    """Reject the application. The applicant reads `reason` and may resubmit."""
    applications.reject_application(get_current_member(), member_id, version, reason)


@blueprint.get("/staff/iban-changes")
@require_staff
@blueprint.arguments(StaffPageSearchSchema, location="query", as_kwargs=True)
@blueprint.response(200, IbanReviewPageSchema)
def list_iban_changes(**query: Any) -> Page[iban_changes.IbanReview]:
    """List pending IBAN changes, oldest first."""
    return iban_changes.list_iban_changes(**query)


@blueprint.post("/staff/iban-changes/<uuid:change_id>/approve")
@require_staff
@blueprint.arguments(ReviewedVersionSchema, as_kwargs=True)
@blueprint.response(204)
def approve_iban_change(change_id: UUID, version: str) -> None:
    """Send unsent and future payouts to the requested IBAN."""
    iban_changes.approve_iban_change(get_current_member(), change_id, version)


@blueprint.post("/staff/iban-changes/<uuid:change_id>/reject")
@require_staff
@blueprint.arguments(ReasonedDecisionSchema, as_kwargs=True)
@blueprint.response(204)
def reject_iban_change(change_id: UUID, version: str, reason: str) -> None:
    """Keep the current IBAN. The member reads `reason`."""
    iban_changes.reject_iban_change(get_current_member(), change_id, version, reason)
