"""The fake provider's hosted card page, and a control that does the same without a browser."""

from datetime import datetime
from typing import cast
from uuid import UUID

from flask import Blueprint, abort, current_app, redirect, render_template, request
from werkzeug import Response

from dev.fake_payment import FakePaymentGateway
from dev.fake_store import Document
from dev.payment_page_text import PAGE_TEXT, REFUSAL_REASONS
from raftan.app_context import get_gateways
from raftan.clock import get_current_time
from raftan.gateways.payment import ProviderStatus
from raftan.i18n import Language
from raftan.money import format_kurus

blueprint = Blueprint("dev_payments", __name__, template_folder="templates")


@blueprint.get("/payments/<uuid:attempt_id>")
def show_card_page(attempt_id: UUID) -> str:
    payment = get_payment_or_404(attempt_id)
    language = Language(payment["language"])
    return render_template(
        "card_page.html",
        language=language,
        text={key: text.format(language) for key, text in PAGE_TEXT.items()},
        amount=format_kurus(payment["amount_kurus"], language),
        state=get_page_state(payment),
        failure_reason=payment["failure_reason"],
    )


@blueprint.post("/payments/<uuid:attempt_id>")
def submit_card_page(attempt_id: UUID) -> Response:
    if get_page_state(get_payment_or_404(attempt_id)) == ProviderStatus.PENDING:
        apply_outcome(attempt_id, request.form["outcome"])
    return redirect(request.path, 303)


@blueprint.post("/payments/<uuid:attempt_id>/outcome")
def force_outcome(attempt_id: UUID) -> dict[str, str]:
    """Body: {"outcome": see `apply_outcome`}. Unlike the page, it also charges a closed session."""
    apply_outcome(attempt_id, request.get_json()["outcome"])
    return {}


def apply_outcome(attempt_id: UUID, outcome: str) -> None:
    """`outcome` is "success", "lost_callback", "timeout" or a key of REFUSAL_REASONS."""
    provider = get_provider()
    language = Language(get_payment_or_404(attempt_id)["language"])
    if outcome == "success":
        provider.charge_card(attempt_id)
        post_callback(attempt_id)
    elif outcome == "lost_callback":
        provider.charge_card(attempt_id)
    elif outcome == "timeout":
        provider.store.update_document("payments", attempt_id, has_timed_out=True)
    elif outcome in REFUSAL_REASONS:
        provider.decline_card(attempt_id, REFUSAL_REASONS[outcome].format(language))
        post_callback(attempt_id)
    else:
        abort(400)


def post_callback(attempt_id: UUID) -> None:
    """Post to the real route, in process and with a database session of its own."""
    body, headers = get_provider().build_callback(attempt_id)
    with current_app.app_context():
        response = current_app.test_client().post("/payments/callback", data=body, headers=headers)
    if response.status_code != 204:
        current_app.logger.warning(
            "callback of attempt_id=%s returned status=%s", attempt_id, response.status_code
        )


def get_page_state(payment: Document) -> str:
    if payment["status"] != ProviderStatus.PENDING:
        return payment["status"]
    if datetime.fromisoformat(payment["expires_at"]) <= get_current_time():
        return "expired"
    return "timed_out" if payment.get("has_timed_out") else ProviderStatus.PENDING


def get_provider() -> FakePaymentGateway:
    return cast(FakePaymentGateway, get_gateways().payment)


def get_payment_or_404(attempt_id: UUID) -> Document:
    return get_provider().store.get_document("payments", attempt_id) or abort(404)
