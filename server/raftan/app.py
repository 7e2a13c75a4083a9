"""Application factory."""

from flask import Flask, Response
from flask_smorest import Api
from werkzeug.middleware.proxy_fix import ProxyFix

from raftan.database import init_database
from raftan.discovery import import_modules
from raftan.errors import ErrorSchema, register_error_handlers
from raftan.extensions import limiter, mail, socketio
from raftan.gateways import Gateways
from raftan.redis_client import REDIS_TIMEOUT_SECONDS
from raftan.request_logging import init_request_logging
from raftan.settings import Settings
from raftan.socket_manager import SocketManager
from raftan.task_queue import init_task_queue

# Routes that accept a file raise `request.max_content_length` themselves.
MAX_REQUEST_BYTES = 256 * 1024


class RaftanApi(Api):
    ERROR_SCHEMA = ErrorSchema


def create_app(settings: Settings, gateways: Gateways) -> Flask:
    app = Flask("raftan", static_folder=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_REQUEST_BYTES
    app.json.sort_keys = app.json.ensure_ascii = False  # type: ignore[attr-defined]
    app.extensions.update(settings=settings, gateways=gateways)

    init_request_logging(app)
    app.after_request(add_security_headers)
    register_api(app)
    register_error_handlers(app)
    # These modules register their handlers on import.
    import_modules("raftan", "tasks")
    import_modules("raftan", "sockets")
    for module in import_modules("raftan", "commands"):
        app.cli.add_command(module.command_group)

    init_database(app, settings)
    init_task_queue(app, settings)
    init_mail(app, settings)
    init_rate_limits(app, settings)
    init_socketio(app, settings)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]
    return app


def add_security_headers(response: Response) -> Response:
    # Without no-store, a phone's HTTP cache keeps responses on disk after sign-out.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


def register_api(app: Flask) -> Api:
    app.config.update(API_TITLE="Raftan API", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = RaftanApi(app, spec_kwargs={"security": [{"bearer": []}]})
    api.spec.components.security_scheme("bearer", {"type": "http", "scheme": "bearer"})
    for module in import_modules("raftan", "routes"):
        api.register_blueprint(module.blueprint)
    return api


def init_mail(app: Flask, settings: Settings) -> None:
    app.config.update(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_USE_TLS=settings.smtp_use_tls,
        MAIL_USERNAME=settings.smtp_username,
        MAIL_PASSWORD=settings.smtp_password and settings.smtp_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )
    mail.init_app(app)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={"socket_timeout": REDIS_TIMEOUT_SECONDS},
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)


def init_socketio(app: Flask, settings: Settings) -> None:
    socketio.init_app(
        app,
        # Under gunicorn's gevent worker, threads are greenlets.
        async_mode="threading",
        transports=["websocket"],
        # Sockets authenticate with a token and no cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        client_manager=SocketManager(settings),
    )
