"""The SQLAlchemy session, scoped to the Flask application context."""

import logging
from collections.abc import Callable
from typing import TypeVar

from flask import Flask
from flask.globals import app_ctx
from sqlalchemy import Engine, Select, create_engine, event, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session, SessionTransaction, scoped_session, sessionmaker

from raftan.errors import NOT_FOUND, ApiError
from raftan.redis_client import RedisUnavailableError
from raftan.settings import Settings

Entity = TypeVar("Entity")

# Compiling a plan, or starting a parallel worker, takes longer than any of our queries.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off -c max_parallel_workers_per_gather=0"

logger = logging.getLogger(__name__)

session_factory = sessionmaker(expire_on_commit=False)
session = scoped_session(session_factory, scopefunc=lambda: id(app_ctx._get_current_object()))  # type: ignore[attr-defined]


def create_database_engine(database_url: str, **options: object) -> Engine:
    url = make_url(database_url).set(drivername="postgresql+psycopg")
    return create_engine(
        url, hide_parameters=True, connect_args={"options": CONNECTION_OPTIONS}, **options
    )


def init_database(app: Flask, settings: Settings) -> None:
    engine = create_database_engine(
        settings.database_url, pool_size=settings.database_pool_size, pool_pre_ping=True
    )
    session_factory.configure(bind=engine)
    app.teardown_appcontext(remove_session)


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
