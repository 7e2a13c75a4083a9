from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from raftan.auth.access import (
    get_current_member,
    get_current_pharmacy,
    require_approved_or_suspended,
    require_member,
    require_signed_in,
)
from raftan.auth.rate_limits import limit_codes_per_member
from raftan.members import accounts, applications, iban_changes
from raftan.members.schemas import (
    ApplicationRequestSchema,
    IbanChangeRequestSchema,
    IbanCodeRequestSchema,
    MemberSchema,
    PreferencesSchema,
)
from raftan.models.members import Member

blueprint = Blueprint("members", __name__)


@blueprint.get("/me")
@require_signed_in
@blueprint.response(200, MemberSchema)
def get_member() -> Member:
    """Return the signed-in member."""
    return get_current_member()


@blueprint.patch("/me")
@require_signed_in
@blueprint.arguments(PreferencesSchema)
@blueprint.response(200, MemberSchema)
def update_preferences(preferences: dict[str, Any]) -> Member:
    """Change the language or notification settings."""
    return accounts.update_preferences(get_current_member(), preferences)


@blueprint.put("/me/application")
@require_member
@blueprint.arguments(ApplicationRequestSchema, as_kwargs=True)
@blueprint.response(200, MemberSchema)
def submit_application(license_upload_id: UUID, accepts_terms: bool, **details: Any) -> Member:
    """Submit the application, or replace a pending or rejected one."""
    return applications.submit_application(get_current_member(), license_upload_id, details)


@blueprint.post("/me/iban-change/request-code")
@require_approved_or_suspended
@blueprint.arguments(IbanCodeRequestSchema, as_kwargs=True)
@blueprint.response(204)
@limit_codes_per_member
def send_iban_change_code(iban: str) -> None:
    """Check the new IBAN, and mail the code that confirms the change."""
    iban_changes.send_iban_change_code(get_current_pharmacy(), iban)


@blueprint.post("/me/iban-change")
@require_approved_or_suspended
@blueprint.arguments(IbanChangeRequestSchema, as_kwargs=True)
@blueprint.response(201, MemberSchema)
def request_iban_change(iban: str, code: str) -> Member:
    """Send the new IBAN for review. Unsent payouts wait for the decision."""
    return iban_changes.request_iban_change(get_current_pharmacy(), iban, code)


@blueprint.delete("/me/iban-change")
@require_approved_or_suspended
@blueprint.response(200, MemberSchema)
def cancel_iban_change() -> Member:
    """Withdraw the pending IBAN change."""
    return iban_changes.cancel_iban_change(get_current_pharmacy())
