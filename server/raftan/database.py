"""The connection pools, and the SQLAlchemy session of each Flask application context."""

import logging
from collections.abc import Callable
from functools import partial
from typing import TypeVar

from flask import Flask, current_app
from flask.globals import app_ctx
from sqlalchemy import Engine, Select, create_engine, event, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session, SessionTransaction, scoped_session, sessionmaker

from raftan.errors import NOT_FOUND, ApiError
from raftan.redis_client import RedisUnavailableError
from raftan.settings import Settings

Entity = TypeVar("Entity")

CONNECTION_SETTINGS = {
    "timezone": "UTC",
    # psycopg parses a timestamp in no other style.
    "datestyle": "ISO",
    # Compiling a plan, or starting a parallel worker, takes longer than any of our queries.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    # The default assumes a rotating disk, and prefers a table scan to a selective index.
    "random_page_cost": "1.1",
}

logger = logging.getLogger(__name__)

session_factory = sessionmaker(expire_on_commit=False)
session = scoped_session(session_factory, scopefunc=lambda: id(app_ctx._get_current_object()))  # type: ignore[attr-defined]


def create_database_engine(
    database_url: str, *, is_read_only: bool = False, **options: object
) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    server_settings = dict(CONNECTION_SETTINGS)
    connect_args: dict[str, object] = {}
    if is_read_only:
        server_settings["default_transaction_read_only"] = "on"
        # The best plan of a search depends on its values, so no statement is prepared.
        connect_args["prepare_threshold"] = None
        options.update(isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True)
    connect_args["options"] = " ".join(
        f"-c {name}={value}" for name, value in server_settings.items()
    )
    return create_engine(url, hide_parameters=True, connect_args=connect_args, **options)


def init_database(app: Flask, settings: Settings) -> None:
    create_pooled_engine = partial(
        create_database_engine,
        settings.database_url,
        pool_size=settings.database_pool_size,
        max_overflow=0,
    )
    app.extensions.update(
        read_engine=create_pooled_engine(is_read_only=True),
        write_engine=create_pooled_engine(pool_pre_ping=True),
    )
    session_factory.configure(bind=app.extensions["write_engine"])
    app.teardown_appcontext(remove_session)


def use_read_engine() -> None:
    """Run the session's statements without the round trips of a ping, BEGIN and ROLLBACK.

    PostgreSQL refuses any write or row lock. The first statement may find its connection closed.
    """
    session.bind = current_app.extensions["read_engine"]


def use_write_engine() -> None:
    """Undo `use_read_engine`, in a GET route that writes or needs a snapshot."""
    session.commit()
    session.bind = current_app.extensions["write_engine"]


def remove_session(_error: BaseException | None) -> None:
    try:
        session.remove()
    except OperationalError as error:
        # Only the final rollback failed, so the response stands. The session must still leave the
        # registry, because a later application context can have the same id.
        logger.warning("database connection was lost before the rollback: %r", error.orig)
        session.registry.clear()


def with_row_lock(statement: Select[Entity]) -> Select[Entity]:
    """Lock the rows of the selected model, and refresh instances that the session already holds."""
    model = statement.column_descriptions[0]["entity"]
    # key_share=True renders FOR NO KEY UPDATE, which does not block foreign key checks.
    return statement.with_for_update(of=model, key_share=True).execution_options(
        populate_existing=True
    )


def get_one_or_404(statement: Select[Entity]) -> Entity:
    entity = session.scalars(statement).unique().one_or_none()
    if entity is None:
        raise ApiError(NOT_FOUND)
    return entity


def call_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` once the open transaction commits; a rollback discards it.

    `callback` must not use this session. Its exceptions are logged and not raised, because the
    change is already committed.
    """
    session.connection()  # Begins the transaction, so that a rollback has one to end.
    session.info.setdefault("after_commit_callbacks", []).append(callback)


@event.listens_for(session_factory, "after_commit")
def run_after_commit_callbacks(committed_session: Session) -> None:
    if committed_session.in_nested_transaction():
        return
    for callback in committed_session.info.pop("after_commit_callbacks", []):
        try:
            callback()
        except RedisUnavailableError:
            continue  # `use_redis` has logged the cause once.
        except Exception:
            logger.exception("after-commit callback failed")


@event.listens_for(session_factory, "after_transaction_end")
def discard_after_commit_callbacks(ended_session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        ended_session.info.pop("after_commit_callbacks", None)
