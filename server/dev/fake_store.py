"""Durable state of the fake gateways, shared by the API and worker processes.

It lives in its own PostgreSQL schema and is written on its own connections, so that, like a real
service's state, it survives our rollbacks.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import Column, MetaData, Table, Text, delete, select, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.schema import CreateSchema

from raftan.database import create_database_engine
from raftan.gateways.errors import (
    GatewayRejectedError,
    GatewayTimeoutError,
    GatewayUnavailableError,
)

Document = dict[str, Any]

SCHEMA_NAME = "fake_gateways"
documents = Table(
    "documents",
    MetaData(schema=SCHEMA_NAME),
    Column("collection", Text, primary_key=True),
    Column("key", Text, primary_key=True),
    Column("body", JSONB, nullable=False),
)


class FakeStore:
    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(
            database_url, isolation_level="AUTOCOMMIT", pool_pre_ping=True
        )

    def create_table(self) -> None:
        with self.engine.connect() as connection:
            connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
            documents.create(connection, checkfirst=True)

    def get_document(self, collection: str, key: object) -> Document | None:
        with self.engine.connect() as connection:
            return connection.scalar(
                select(documents.c.body).filter_by(collection=collection, key=str(key))
            )

    def list_documents(self, collection: str) -> list[Document]:
        with self.engine.connect() as connection:
            return list(
                connection.scalars(select(documents.c.body).filter_by(collection=collection))
            )

    def put_document(self, collection: str, key: object, body: Document) -> None:
        statement = insert(documents).values(collection=collection, key=str(key), body=body)
        with self.engine.connect() as connection:
            connection.execute(
                statement.on_conflict_do_update(
                    index_elements=["collection", "key"], set_={"body": body}
                )
            )

    def update_document(self, collection: str, key: object, **changes: Any) -> None:
        statement = update(documents).filter_by(collection=collection, key=str(key))
        with self.engine.connect() as connection:
            connection.execute(statement.values(body=documents.c.body.concat(changes)))

    def pop_document(self, collection: str, key: object) -> Document | None:
        statement = delete(documents).filter_by(collection=collection, key=str(key))
        with self.engine.connect() as connection:
            return connection.scalar(statement.returning(documents.c.body))

    def schedule_fault(self, operation: str, fault: str) -> None:
        """Fail the next call of `operation` with "rejected", "unavailable" or "timeout"."""
        self.put_document("faults", operation, {"fault": fault})

    @contextmanager
    def inject_fault(self, operation: str) -> Iterator[None]:
        """Raise the scheduled fault of `operation`. A timeout is raised after the block ran."""
        fault = (self.pop_document("faults", operation) or {}).get("fault")
        if fault == "rejected":
            raise GatewayRejectedError(f"{operation} was rejected")
        if fault == "unavailable":
            raise GatewayUnavailableError(f"{operation} is unavailable")
        yield
        if fault == "timeout":
            raise GatewayTimeoutError(f"{operation} timed out")
