"""The application with fake gateways and the /dev routes."""

from flask import Flask
from flask_cors import CORS

from dev.fake_carrier import FakeCarrierGateway
from dev.fake_payment import FakePaymentGateway
from dev.fake_store import FakeStore
from dev.settings import create_dev_settings
from raftan.app import create_app
from raftan.discovery import import_modules
from raftan.gateways import Gateways
from raftan.notifications.socket_push import SocketPushSender


def create_dev_app() -> Flask:
    settings = create_dev_settings()
    store = FakeStore(settings.database_url)
    gateways = Gateways(
        payment=FakePaymentGateway(store, settings.public_url),
        carrier=FakeCarrierGateway(store, settings.public_url),
        push=SocketPushSender(),
    )
    app = create_app(settings, gateways)
    app.extensions["fake_store"] = store
    for module in import_modules("dev", "routes"):
        app.register_blueprint(module.blueprint, url_prefix="/dev")
    # The browser preview is served from another port.
    CORS(app, origins=r"http://(localhost|127\.0\.0\.1):\d+$", max_age=600)
    return app
