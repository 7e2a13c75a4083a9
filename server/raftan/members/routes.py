from flask_smorest import Blueprint

from raftan.auth.access import get_current_member, require_signed_in
from raftan.members.schemas import MemberSchema
from raftan.models.members import Member

blueprint = Blueprint("members", __name__)


@blueprint.get("/me")
@require_signed_in
@blueprint.response(200, MemberSchema)
def get_member() -> Member:
    """Return the signed-in member."""
    return get_current_member()
