from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Barrier

from flask import current_app
from sqlalchemy import event, select

from raftan.database import session


def reload_row(instance):
    """Return `instance` with the values that other sessions have committed."""
    session.refresh(instance)
    return instance


def list_rows(model, **filters):
    statement = select(model).filter_by(**filters).execution_options(populate_existing=True)
    return session.scalars(statement).unique().all()


@contextmanager
def record_queries():
    """Yield a list that receives the SQL of each statement that the block executes."""
    statements = []
    engines = [current_app.extensions[name] for name in ("read_engine", "write_engine")]

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    for engine in engines:
        event.listen(engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        for engine in engines:
            event.remove(engine, "before_cursor_execute", append_statement)


def run_concurrently(*functions):
    """Start all `functions` at once, each with its own connection, and return their results."""
    app = current_app._get_current_object()
    barrier = Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
