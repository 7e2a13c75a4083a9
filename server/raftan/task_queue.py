"""Celery set-up, and the helpers that every background job uses."""

import logging
from collections.abc import Callable, Iterable
from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import Celery, Task, shared_task
from flask import Flask, current_app

from raftan.database import call_after_commit, session
from raftan.redis_client import REDIS_TIMEOUT_SECONDS, use_redis
from raftan.settings import Settings

logger = logging.getLogger(__name__)

PERIODIC_TASK_INTERVALS: dict[str, timedelta] = {}


def init_task_queue(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask, broker=settings.redis_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        task_ignore_result=True,
        # A periodic task picks up whatever a failed publish leaves behind.
        task_publish_retry=False,
        beat_schedule={
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for name, interval in PERIODIC_TASK_INTERVALS.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], Task]:
    """Register a Celery task that beat starts every `interval`. The task must be idempotent."""

    def register_task(function: Callable[[], None]) -> Task:
        name = f"{function.__module__}.{function.__name__}"
        PERIODIC_TASK_INTERVALS[name] = interval
        return shared_task(name=name)(function)

    return register_task


def enqueue_after_commit(task: Task, *args: object) -> None:
    celery = current_app.extensions["celery"]

    def enqueue_task() -> None:
        with use_redis():
            celery.tasks[task.name].delay(*args)

    call_after_commit(enqueue_task)


def process_each(row_ids: Iterable[UUID], process_row: Callable[[UUID], object]) -> None:
    """Call `process_row` for each id in its own transaction; a failure is logged and skipped."""
    for row_id in list(row_ids):
        try:
            process_row(row_id)
            session.commit()
        except Exception:
            session.rollback()
            logger.exception("%s failed for row_id=%s", process_row.__name__, row_id)
