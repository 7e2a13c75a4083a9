import gc
import shutil
from functools import partial
from threading import Thread
from uuid import uuid4

import pytest
import socketio
from sqlalchemy import text
from werkzeug.serving import make_server

from dev.databases import (
    connect_to_maintenance_database,
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from dev.fake_carrier import FakeCarrierGateway
from dev.fake_payment import FakePaymentGateway
from dev.fake_store import FakeStore, documents
from dev.mail_sink import read_messages, start_mail_sink
from dev.settings import create_dev_settings, replace_database_name
from raftan.app import create_app
from raftan.auth.access_tokens import create_access_token
from raftan.database import session
from raftan.gateways import Gateways
from raftan.models.base import Base
from raftan.redis_client import get_redis_client
from tests.support.client import create_auth_session
from tests.support.fake_push import FakePushSender
from tests.support.network import find_free_port
from tests.support.openapi import ValidatingClient


@pytest.fixture(scope="session")
def base_settings(tmp_path_factory):
    """Settings with a database, Redis prefix and SMTP port that belong to this process alone."""
    name = f"raftan_test_{uuid4().hex[:12]}"
    database_url = replace_database_name(create_dev_settings().database_url, name)
    create_database_if_missing(database_url)
    try:
        with connect_to_maintenance_database(database_url) as connection:
            connection.execute(text(f"ALTER DATABASE {name} SET synchronous_commit = off"))
        migrate_database(database_url)
        yield create_dev_settings(
            database_url=database_url,
            database_pool_size=15,
            redis_key_prefix=name,
            smtp_port=find_free_port(),
            upload_directory=tmp_path_factory.mktemp("uploads"),
        )
    finally:
        drop_database(database_url)


@pytest.fixture(scope="session")
def mail_directory(base_settings, tmp_path_factory):
    directory = tmp_path_factory.mktemp("smtp") / "mail"
    controller = start_mail_sink(directory, base_settings.smtp_port)
    yield directory
    controller.stop()


@pytest.fixture(scope="session")
def fake_store(base_settings):
    store = FakeStore(base_settings.database_url)
    store.create_table()
    return store


@pytest.fixture(scope="session")
def app(base_settings, fake_store):
    gateways = Gateways(
        payment=FakePaymentGateway(fake_store, base_settings.public_url),
        carrier=FakeCarrierGateway(fake_store, base_settings.public_url),
        push=FakePushSender(),
    )
    app = create_app(base_settings, gateways)
    app.test_client_class = ValidatingClient
    app.config["PROPAGATE_EXCEPTIONS"] = True
    app.extensions["celery"].conf.task_always_eager = True
    # As in raftan.wsgi, the garbage collector skips the start-up heap.
    gc.freeze()
    gc.set_threshold(50_000)
    return app


@pytest.fixture(autouse=True)
def isolated_app_context(app, base_settings, mail_directory):
    """Run each test in an application context, and erase what it stored."""
    app.extensions["settings"] = base_settings.model_copy()
    app.extensions["gateways"].push.__init__()
    with app.app_context():
        yield
        session.rollback()
        tables = [documents, *reversed(Base.metadata.sorted_tables)]
        session.execute(text("; ".join(f"DELETE FROM {table.fullname}" for table in tables)))
        session.commit()
    redis = get_redis_client(base_settings.redis_url)
    for key in redis.scan_iter(f"*{base_settings.redis_key_prefix}*", count=10_000):
        redis.delete(key)
    for directory in (mail_directory / "new", base_settings.upload_directory):
        shutil.rmtree(directory)
        directory.mkdir()


@pytest.fixture
def settings(app):
    """The settings of this test; assigning an attribute changes the server's behaviour."""
    return app.extensions["settings"]


@pytest.fixture
def gateways(app):
    return app.extensions["gateways"]


@pytest.fixture
def read_mail(mail_directory):
    return partial(read_messages, mail_directory)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Return a function that creates an API client signed in as a member."""

    def create_member_client(member):
        client = app.test_client()
        client.auth_session = create_auth_session(member)
        return client

    return create_member_client


@pytest.fixture(scope="session")
def live_server_url(app):
    server = make_server("127.0.0.1", 0, app, threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(live_server_url):
    """Return a function that opens a socket for an API client; `events` lists what it receives."""
    sockets = []

    def connect_client_socket(client):
        socket = socketio.Client(reconnection=False)
        socket.events = []
        socket.on("*", lambda event, payload: socket.events.append((event, payload)))
        auth = {"access_token": create_access_token(client.auth_session)}
        socket.connect(live_server_url, auth=auth, transports=["websocket"], wait_timeout=10)
        sockets.append(socket)
        return socket

    yield connect_client_socket
    for socket in sockets:
        # The client closes at once, then waits 3 seconds for a close frame.
        Thread(target=socket.disconnect, daemon=True).start()
