from sqlalchemy import func, select

from raftan.database import session


def test_read_succeeds_after_its_pooled_connection_was_lost(fake_store):
    fake_store.put_document("sellers", "first", {"iban": "TR01"})
    with fake_store.engine.connect() as connection:
        backend_id = connection.scalar(select(func.pg_backend_pid()))
    session.execute(select(func.pg_terminate_backend(backend_id, 5000)))

    # The pool hands out its connections in turn, so one of these reads gets the lost one.
    documents = [
        fake_store.get_document("sellers", "first") for _ in range(fake_store.engine.pool.size())
    ]

    assert documents == [{"iban": "TR01"}] * 5
