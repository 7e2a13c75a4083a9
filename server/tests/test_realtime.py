import json

import pytest
from redis import Redis

from dev.factories import PharmacyFactory
from raftan.database import session
from raftan.extensions import socketio
from raftan.realtime import get_member_room, publish_change
from raftan.socket_manager import SocketManager
from tests.support.network import wait_until

TIMEOUT_SECONDS = 5


@pytest.fixture
def read_published_resources(settings):
    """Return a function that waits for the next Redis message and lists its resources."""
    with Redis.from_url(settings.redis_url) as redis, redis.pubsub() as subscription:
        subscription.subscribe(socketio.server.manager.channel)
        subscription.get_message(timeout=TIMEOUT_SECONDS)

        def read_resources():
            messages = json.loads(subscription.get_message(timeout=TIMEOUT_SECONDS)["data"])
            return [message["data"][0]["resource"] for message in messages]

        yield read_resources


def test_changes_of_a_commit_share_one_redis_message(read_published_resources):
    publish_change("room", "orders")
    publish_change("room", "home")

    session.commit()

    assert read_published_resources() == ["orders", "home"]


def test_repeated_change_is_published_once(read_published_resources):
    publish_change("room", "home")
    publish_change("room", "home")

    session.commit()

    assert read_published_resources() == ["home"]


@pytest.mark.parametrize("end_transaction", [session.commit, session.rollback])
def test_change_ends_with_its_transaction(end_transaction, request):
    publish_change("room", "orders")
    end_transaction()
    read_published_resources = request.getfixturevalue("read_published_resources")

    publish_change("room", "home")
    session.commit()

    assert read_published_resources() == ["home"]


def test_batch_of_another_process_reaches_the_socket(create_client, connect_socket, settings):
    member = PharmacyFactory().member
    socket = connect_socket(create_client(member))
    other_manager = SocketManager(settings)
    redis = Redis.from_url(settings.redis_url)
    wait_until(lambda: redis.pubsub_numsub(other_manager.channel)[0][1])

    with other_manager.batch_messages():
        for resource in ("orders", "home"):
            other_manager.emit("changed", resource, to=get_member_room(member.id))

    assert wait_until(lambda: len(socket.events) == 2)
    assert sorted(socket.events) == [("changed", "home"), ("changed", "orders")]
