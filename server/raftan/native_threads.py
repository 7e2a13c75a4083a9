"""Runs CPU-bound library calls on native threads, so that a gevent worker keeps serving."""

from collections.abc import Callable
from typing import TypeVar, cast

from gevent import get_hub
from gevent.util import wrap_errors

from raftan.errors import ApiError

Result = TypeVar("Result")


def call_on_native_thread(function: Callable[..., Result], *arguments: object) -> Result:
    """Return `function(*arguments)`. It must release the GIL, and has no application context."""
    # The pool prints the traceback of a raised exception, so an ApiError is returned instead.
    result = get_hub().threadpool.apply(wrap_errors(ApiError, function), arguments)
    if isinstance(result, ApiError):
        raise result
    return cast(Result, result)
