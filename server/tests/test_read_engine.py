import pytest
from sqlalchemy import delete, func, select
from sqlalchemy.exc import InternalError

from dev.factories import PharmacyFactory
from raftan.database import session, use_read_engine
from raftan.models.members import Member


def test_read_engine_refuses_a_write(app):
    with app.app_context():
        use_read_engine()

        with pytest.raises(InternalError, match="read-only transaction"):
            session.execute(delete(Member))


def test_read_succeeds_after_its_pooled_connection_was_dropped(app, create_client):
    client = create_client(PharmacyFactory().member)
    engine = app.extensions["read_engine"]
    engine.dispose()
    with engine.connect() as connection:
        backend_id = connection.scalar(select(func.pg_backend_pid()))
    session.execute(select(func.pg_terminate_backend(backend_id, 5000)))

    assert client.get("/me").status_code == 200
