"""Controls for gateway faults, deadlines and jobs."""

from datetime import timedelta
from uuid import UUID

from flask import Blueprint, current_app, request
from sqlalchemy import ColumnElement, Table, update

from raftan.database import session
from raftan.models.base import Base
from raftan.models.checkout import Checkout
from raftan.models.orders import Order
from raftan.task_queue import PERIODIC_TASK_INTERVALS

blueprint = Blueprint("dev_controls", __name__)


@blueprint.post("/faults")
def schedule_fault() -> dict[str, str]:
    """Body: {"operation": a gateway method, "fault": "rejected" | "unavailable" | "timeout"}."""
    current_app.extensions["fake_store"].schedule_fault(**request.get_json())
    return {}


@blueprint.post("/jobs")
def run_jobs() -> dict[str, str]:
    for task_name in PERIODIC_TASK_INTERVALS:
        current_app.extensions["celery"].tasks[task_name]()
    return {}


@blueprint.post("/orders/<uuid:order_id>/advance-time")
def advance_order_time(order_id: UUID) -> dict[str, str]:
    """Move the order's timestamps into the past, then run the jobs. Body: {"days": 7}."""
    duration = timedelta(**request.get_json())
    order = session.get_one(Order, order_id)
    shift_timestamps(Checkout.__table__, Checkout.id == order.checkout_id, duration)
    shift_timestamps(Order.__table__, Order.id == order_id, duration)
    for table in Base.metadata.sorted_tables:
        if "order_id" in table.c:
            shift_timestamps(table, table.c.order_id == order_id, duration)
    session.commit()
    return run_jobs()


def shift_timestamps(table: Table, condition: ColumnElement[bool], duration: timedelta) -> None:
    values = {
        column: column - duration
        for column in table.c
        if column.name.endswith(("_at", "scheduled_for"))
    }
    if values:
        session.execute(update(table).where(condition).values(values))
