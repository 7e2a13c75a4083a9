"""The buyer's shipping fee: the cheapest one-parcel quote between two provinces."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from typing import cast

from raftan.app_context import get_gateways, get_settings
from raftan.database import session
from raftan.gateways.errors import GatewayRejectedError
from raftan.redis_client import RedisUnavailableError, use_redis


def get_shipping_fees(origins: Iterable[str], destination: str) -> dict[str, int]:
    """Return the fee in kuruş from each province of `origins`, or raise GatewayError.

    Fees are cached in Redis, so that every API process states the same total. A cache miss
    commits and calls the carrier gateway: hold no row lock and no uncommitted change.
    """
    settings = get_settings()
    cache_keys = {
        origin: f"{settings.redis_key_prefix}:shipping_fee:{origin}:{destination}"
        for origin in origins
    }
    fees = read_cached_fees(cache_keys)
    for origin in cache_keys.keys() - fees.keys():
        fees[origin] = fetch_shipping_fee(origin, destination)
        with suppress(RedisUnavailableError), use_redis() as redis:
            lifetime = timedelta(minutes=settings.shipping_fee_cache_minutes)
            redis.set(cache_keys[origin], fees[origin], ex=lifetime)
    return fees


def fetch_shipping_fee(origin: str, destination: str) -> int:
    # Returns the connection to the pool, which a slow carrier would otherwise exhaust.
    session.commit()
    quotes = get_gateways().carrier.get_quotes(1, origin, destination)
    if not quotes:
        raise GatewayRejectedError(f"no quote for origin={origin}, destination={destination}")
    return min(quote.price_kurus for quote in quotes)


def read_cached_fees(cache_keys: dict[str, str]) -> dict[str, int]:
    if not cache_keys:
        return {}
    try:
        with use_redis() as redis:
            values = cast(list[bytes | None], redis.mget(cache_keys.values()))
    except RedisUnavailableError:
        return {}
    return {origin: int(value) for origin, value in zip(cache_keys, values, strict=True) if value}
