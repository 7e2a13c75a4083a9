from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import get_current_member, require_staff
from raftan.models.members import Member
from raftan.models.staff import StaffDecision
from raftan.pagination import Page, PageQuerySchema
from raftan.staff import decisions, members, pharmacy_corrections, phone_verification, suspension
from raftan.staff.member_schemas import (
    MemberDetailSchema,
    PharmacyCorrectionSchema,
    PhoneVerificationSchema,
    ReviewedMemberPageSchema,
    StaffDecisionPageSchema,
)
from raftan.staff.schemas import DecisionReasonSchema, StaffPageSearchSchema

blueprint = Blueprint("staff_members", __name__)


@blueprint.get("/staff/members")
@require_staff
@blueprint.arguments(StaffPageSearchSchema, location="query", as_kwargs=True)
@blueprint.response(200, ReviewedMemberPageSchema)
def list_members(**query: Any) -> Page[Member]:
    """List members, newest first. `q` matches name, e-mail, licence, tax number, phone or IBAN."""
    return members.list_members(**query)


@blueprint.get("/staff/members/<uuid:member_id>")
@require_staff
@blueprint.response(200, MemberDetailSchema)
def get_member_detail(member_id: UUID) -> members.MemberDetail:
    """Return a member with its pharmacy, flags and open business."""
    return members.get_member_detail(member_id)


@blueprint.get("/staff/members/<uuid:member_id>/decisions")
@require_staff
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, StaffDecisionPageSchema)
def list_decisions(member_id: UUID, **query: Any) -> Page[StaffDecision]:
    """List the decisions about a member, newest first."""
    return decisions.list_decisions(member_id, **query)


@blueprint.put("/staff/members/<uuid:member_id>/pharmacy")
@require_staff
@blueprint.arguments(PharmacyCorrectionSchema, as_kwargs=True)
@blueprint.response(204)
def correct_pharmacy(member_id: UUID, version: str, reason: str, **details: Any) -> None:
    """Change the name, phone or address of an approved or suspended pharmacy."""
    pharmacy_corrections.correct_pharmacy(get_current_member(), member_id, version, reason, details)


@blueprint.post("/staff/members/<uuid:member_id>/phone-verification")
@require_staff
@blueprint.arguments(PhoneVerificationSchema, as_kwargs=True)
@blueprint.response(204)
def set_phone_verified(member_id: UUID, phone: str, is_verified: bool) -> None:
    """Record whether staff reached the pharmacy at `phone`."""
    phone_verification.set_phone_verified(get_current_member(), member_id, phone, is_verified)


@blueprint.post("/staff/members/<uuid:member_id>/suspend")
@require_staff
@blueprint.arguments(DecisionReasonSchema, as_kwargs=True)
@blueprint.response(204)
def suspend_member(member_id: UUID, reason: str) -> None:
    """Hide the offers, cancel unpaid orders, refund unshipped sales and hold the payouts."""
    suspension.suspend_member(get_current_member(), member_id, reason)


@blueprint.post("/staff/members/<uuid:member_id>/reinstate")
@require_staff
@blueprint.arguments(DecisionReasonSchema, as_kwargs=True)
@blueprint.response(204)
def reinstate_member(member_id: UUID, reason: str) -> None:
    """Restore the hidden offers and release the held payouts."""
    suspension.reinstate_member(get_current_member(), member_id, reason)
