from flask_smorest import Blueprint
from marshmallow import Schema, fields

from raftan.account_deletion import erasure
from raftan.account_deletion.blockers import DeletionBlockers, count_deletion_blockers
from raftan.auth.access import get_current_member, require_member

blueprint = Blueprint("account_deletion", __name__)


class DeletionBlockersSchema(Schema):
    order_count = fields.Integer(required=True)
    payout_count = fields.Integer(required=True)
    refund_count = fields.Integer(required=True)


@blueprint.get("/me/deletion-blockers")
@require_member
@blueprint.response(200, DeletionBlockersSchema)
def get_deletion_blockers() -> DeletionBlockers:
    """Count the open orders and unsent transfers. The account can be deleted when all are 0."""
    return count_deletion_blockers(get_current_member())


@blueprint.delete("/me")
@require_member
@blueprint.response(204)
def delete_account() -> None:
    """Erase the member's personal data and documents, and end every session."""
    erasure.delete_account(get_current_member())
