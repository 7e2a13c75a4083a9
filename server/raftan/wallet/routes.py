from datetime import date

from flask import Response
from flask_smorest import Blueprint

from raftan.app_context import get_settings
from raftan.auth.access import get_current_pharmacy, get_member_key, require_approved_or_suspended
from raftan.downloads import XLSX_CONTENT_TYPE, send_generated_file
from raftan.extensions import limiter
from raftan.i18n import get_request_language
from raftan.models.transfers import Payout
from raftan.pagination import Page, PageQuerySchema
from raftan.schema_fields import FILE_SCHEMA
from raftan.wallet import balances, statements
from raftan.wallet.schemas import StatementSchema, WalletPayoutPageSchema, WalletSchema
from raftan.wallet.workbook import create_workbook

STATEMENT_PATH = "/wallet/statements/<int(min=2000,max=2999):year>/<int(min=1,max=12):month>"

blueprint = Blueprint("wallet", __name__)


@blueprint.get("/wallet")
@require_approved_or_suspended
@blueprint.response(200, WalletSchema)
def get_wallet() -> balances.Wallet:
    """Return the balances, the monthly earnings and the first page of payouts."""
    return balances.get_wallet(get_current_pharmacy())


@blueprint.get("/wallet/payouts")
@require_approved_or_suspended
@blueprint.arguments(PageQuerySchema, location="query", as_kwargs=True)
@blueprint.response(200, WalletPayoutPageSchema)
def list_payouts(cursor: str | None, limit: int) -> Page[Payout]:
    """List payouts, latest first."""
    return balances.list_payouts(get_current_pharmacy(), cursor, limit)


@blueprint.get(STATEMENT_PATH)
@require_approved_or_suspended
@blueprint.response(200, StatementSchema)
def get_statement(year: int, month: int) -> statements.Statement:
    """Return the totals of an Istanbul month."""
    return statements.get_statement(get_current_pharmacy(), date(year, month, 1))


@blueprint.get(f"{STATEMENT_PATH}/workbook")
@require_approved_or_suspended
@limiter.limit(lambda: get_settings().workbook_rate_limit_per_member, key_func=get_member_key)
@blueprint.response(200, FILE_SCHEMA, content_type=XLSX_CONTENT_TYPE)
def download_statement(year: int, month: int) -> Response:
    """Return the statement with every order and line, as XLSX."""
    file = create_workbook(get_current_pharmacy(), date(year, month, 1), get_request_language())
    return send_generated_file(file, XLSX_CONTENT_TYPE)
