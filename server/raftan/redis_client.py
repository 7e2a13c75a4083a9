"""Access to Redis that delays a request or task by at most one timeout while Redis is down."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

from flask import g
from kombu.exceptions import OperationalError as BrokerError
from redis import Redis, RedisError

from raftan.app_context import get_settings

REDIS_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


class RedisUnavailableError(Exception):
    pass


@cache
def get_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


@contextmanager
def use_redis() -> Iterator[Redis]:
    """Raise RedisUnavailableError if Redis fails, or already failed in this application context."""
    if g.get("has_redis_failed"):
        raise RedisUnavailableError("Redis already failed in this request or task")
    try:
        yield get_redis_client(get_settings().redis_url)
    except (RedisError, BrokerError) as error:
        g.has_redis_failed = True
        logger.warning("Redis is unavailable: %r", error)
        raise RedisUnavailableError(str(error)) from error
