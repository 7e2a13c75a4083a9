"""Carries Socket.IO events between processes through a Redis channel.

python-socketio's RedisManager discards an event that it cannot publish, waits up to a minute to
subscribe again, and leaves sockets open that have missed events.
"""

import json
import logging
import time
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from flask import g
from redis import Redis, RedisError
from socketio import PubSubManager

from raftan.redis_client import use_redis
from raftan.settings import Settings

RESUBSCRIBE_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


class SocketManager(PubSubManager):
    """Implements `_publish` and `_listen`, the two methods that a PubSubManager backend defines."""

    def __init__(self, settings: Settings) -> None:
        super().__init__(channel=f"{settings.redis_key_prefix}:socketio")
        self.subscriber = Redis.from_url(
            settings.redis_url,
            client_name=self.channel,
            health_check_interval=HEALTH_CHECK_INTERVAL_SECONDS,
        )

    @contextmanager
    def batch_messages(self) -> Iterator[None]:
        """Publish what this application context emits inside the block as one Redis message."""
        g.socket_message_batch = []
        try:
            yield
        finally:
            self.publish_messages(g.pop("socket_message_batch"))

    def publish_messages(self, messages: list[dict[str, Any]]) -> None:
        with use_redis() as redis:
            redis.publish(self.channel, json.dumps(messages))

    def _publish(self, data: dict[str, Any]) -> None:
        if "socket_message_batch" in g:
            g.socket_message_batch.append(data)
        else:
            self.publish_messages([data])

    def _listen(self) -> Iterator[dict[str, Any]]:
        is_first_subscription = True
        while True:
            try:
                for message in self.read_subscription():
                    if message["type"] == "message":
                        yield from json.loads(message["data"])
                    elif message["type"] == "subscribe" and not is_first_subscription:
                        self.close_sockets()
                    is_first_subscription = False
            except RedisError as error:
                logger.warning("subscription to channel=%s failed: %r", self.channel, error)
                is_first_subscription = False
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def read_subscription(self) -> Iterator[dict[str, Any]]:
        with self.subscriber.pubsub() as subscription:
            subscription.subscribe(self.channel)
            while True:
                if message := subscription.get_message(timeout=HEALTH_CHECK_INTERVAL_SECONDS):
                    yield message

    def close_sockets(self) -> None:
        """Make each app authenticate and fetch again, since it may have missed any event."""
        for socket_id, _ in list(self.get_participants("/", None)):
            self.server.disconnect(socket_id, namespace="/", ignore_queue=True)
