"""The settings that the app needs."""

from flask_smorest import Blueprint
from marshmallow import Schema, fields

from raftan.app_context import get_settings
from raftan.auth.access import allow_anonymous
from raftan.settings import Settings

blueprint = Blueprint("configuration", __name__)


class ConfigurationSchema(Schema):
    privacy_notice_url = fields.String(required=True)
    membership_terms_url = fields.String(required=True)
    commission_basis_points = fields.Integer(required=True)
    withholding_basis_points = fields.Integer(required=True)
    min_shelf_life_days = fields.Integer(required=True)


@blueprint.get("/configuration")
@allow_anonymous
@blueprint.response(200, ConfigurationSchema)
def get_configuration() -> Settings:
    """Return the operator's public settings."""
    return get_settings()
