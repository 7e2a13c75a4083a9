"""Runs the optimizer on a native thread, so that the gevent worker serves other requests."""

from collections.abc import Sequence
from functools import cache
from threading import BoundedSemaphore

from raftan.app_context import get_settings
from raftan.errors import ApiError
from raftan.native_threads import call_on_native_thread
from raftan.purchase_plans import errors
from raftan.purchase_plans.market import Demand, ShippingFees
from raftan.purchase_plans.optimizer import Solution, optimize_purchases


@cache
def get_solver_semaphore(max_concurrent_count: int) -> BoundedSemaphore:
    return BoundedSemaphore(max_concurrent_count)


def optimize_on_thread(demands: Sequence[Demand], fees: ShippingFees) -> Solution:
    """Wait for a free solver, or refuse. Hold no database connection while calling this."""
    settings = get_settings()
    semaphore = get_solver_semaphore(settings.plan_max_concurrent_count)
    if not semaphore.acquire(timeout=settings.plan_queue_timeout_seconds):
        raise ApiError(errors.PLANNER_BUSY)
    try:
        return call_on_native_thread(
            optimize_purchases, demands, fees, settings.plan_time_limit_seconds
        )
    finally:
        semaphore.release()
