"""Orders and callbacks commit while Redis or SMTP is down, or a database connection is lost."""

import socket
from contextlib import suppress
from threading import Thread

import pytest
from redis import Redis
from sqlalchemy import func, select

from dev.factories import OfferFactory, PharmacyFactory
from raftan.database import session
from raftan.extensions import socketio
from raftan.models.notifications import Notification
from raftan.models.orders import OrderStatus
from raftan.notifications.socket_push import SocketPushSender
from raftan.notifications.tasks import email_unread_notifications, push_due_notifications
from raftan.task_queue import init_task_queue
from tests.support.checkout import (
    add_to_cart,
    charge_card,
    list_order_statuses,
    open_checkout,
    pay_checkout,
    send_callback,
    submit_cart,
)
from tests.support.database import list_rows
from tests.support.network import find_free_port, wait_until


@pytest.fixture
def client(create_client):
    return create_client(PharmacyFactory().member)


@pytest.fixture
def replace_redis(app, settings):
    """Return a function that points the cache, the events and a real task queue at a port."""
    eager_celery = app.extensions["celery"]

    def use_redis_port(port):
        settings.redis_url = f"redis://127.0.0.1:{port}/0"
        init_task_queue(app, settings)

    yield use_redis_port
    app.extensions["celery"] = eager_celery
    eager_celery.set_current()
    eager_celery.set_default()


@pytest.fixture
def silent_server():
    """Yield a port that accepts connections and never answers, and the list of its connections."""
    connections = []

    def accept_connections():
        with suppress(OSError):
            while True:
                connections.append(server.accept()[0])

    with socket.create_server(("127.0.0.1", 0)) as server:
        Thread(target=accept_connections, daemon=True).start()
        yield server.getsockname()[1], connections
    for connection in connections:
        connection.close()


def use_smtp_port(app, monkeypatch, port):
    monkeypatch.setattr(app.extensions["mail"], "port", port)


def test_order_commits_while_redis_is_down(client, replace_redis):
    replace_redis(find_free_port())
    add_to_cart(client, OfferFactory())

    response = submit_cart(client)

    assert (response.status_code, list_order_statuses()) == (201, [OrderStatus.AWAITING_PAYMENT])


def test_callback_commits_while_redis_is_down(client, replace_redis):
    checkout = open_checkout(client, OfferFactory())
    replace_redis(find_free_port())

    response = pay_checkout(checkout)

    assert (response.status_code, list_order_statuses()) == (204, [OrderStatus.PAID])


def test_order_waits_once_for_an_unresponsive_redis(client, replace_redis, silent_server):
    port, connections = silent_server
    add_to_cart(client, OfferFactory())
    total_kurus = client.get("/cart").json["total_kurus"]
    replace_redis(port)

    response = submit_cart(client, total_kurus)

    assert (response.status_code, len(connections)) == (201, 1)


def test_callback_waits_once_for_an_unresponsive_redis(client, replace_redis, silent_server):
    port, connections = silent_server
    checkout = open_checkout(client, OfferFactory(), OfferFactory())
    charge_card(checkout)
    replace_redis(port)

    response = send_callback(checkout)

    assert (response.status_code, len(connections)) == (204, 1)


def test_push_stays_due_while_redis_is_down(client, replace_redis, gateways, monkeypatch):
    checkout = open_checkout(client, OfferFactory())
    replace_redis(find_free_port())
    monkeypatch.setattr(gateways.push, "send_notification", SocketPushSender().send_notification)
    pay_checkout(checkout)

    push_due_notifications.run()

    states = {(row.push_attempt_count, row.push_due_at is None) for row in list_rows(Notification)}
    assert states == {(1, False)}


def test_socket_closes_after_its_process_has_missed_events(client, connect_socket, settings):
    redis = Redis.from_url(settings.redis_url)
    member_socket = connect_socket(client)
    subscriber_name = socketio.server.manager.channel
    [subscriber] = wait_until(
        lambda: [entry for entry in redis.client_list("pubsub") if entry["name"] == subscriber_name]
    )

    redis.client_kill_filter(subscriber["id"])

    assert wait_until(lambda: not member_socket.connected)


def test_order_and_callback_do_not_use_smtp(app, client, monkeypatch, settings, silent_server):
    port, connections = silent_server
    use_smtp_port(app, monkeypatch, port)
    settings.unread_notification_email_minutes = 0

    pay_checkout(open_checkout(client, OfferFactory()))

    assert (list_order_statuses(), connections) == ([OrderStatus.PAID], [])


def test_email_stays_due_while_smtp_is_down(app, client, monkeypatch, settings):
    use_smtp_port(app, monkeypatch, find_free_port())
    settings.unread_notification_email_minutes = 0
    pay_checkout(open_checkout(client, OfferFactory()))

    email_unread_notifications()

    rows = list_rows(Notification)
    assert {(row.email_attempt_count, row.email_due_at is None) for row in rows} == {(1, False)}


def test_connection_lost_after_the_last_query_does_not_fail_the_request(app):
    engine = session.get_bind()
    session_count = len(session.registry.registry)

    with engine.connect() as other_connection, app.app_context():
        backend_id = session.scalar(select(func.pg_backend_pid()))
        other_connection.execute(select(func.pg_terminate_backend(backend_id, 5000)))

    assert len(session.registry.registry) == session_count
