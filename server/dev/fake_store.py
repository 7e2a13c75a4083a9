"""Durable state of the fake gateways, shared by the API and worker processes.

It lives in its own PostgreSQL schema and is written on its own connections, so that, like a real
service's state, it survives our rollbacks.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from sqlalchemy import (
    BigInteger,
    Column,
    Executable,
    MetaData,
    Table,
    Text,
    bindparam,
    delete,
    func,
    select,
    update,
)
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.exc import DBAPIError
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

IN_COLLECTION = documents.c.collection == bindparam("collection_name")
IS_DOCUMENT = IN_COLLECTION & (documents.c.key == bindparam("document_key"))
BODY = bindparam("document_body", type_=JSONB)

# Built once, so that the fakes add little to the figures of the benchmarks.
LIST_DOCUMENTS = select(documents.c.body).where(IN_COLLECTION)
GET_DOCUMENT = select(documents.c.body).where(IS_DOCUMENT)
INSERT_DOCUMENT = insert(documents).values(
    collection=bindparam("collection_name"), key=bindparam("document_key"), body=BODY
)
PUT_DOCUMENT = INSERT_DOCUMENT.on_conflict_do_update(
    index_elements=["collection", "key"], set_={"body": BODY}
)
UPDATE_DOCUMENT = update(documents).where(IS_DOCUMENT).values(body=documents.c.body.concat(BODY))
POP_DOCUMENT = delete(documents).where(IS_DOCUMENT).returning(documents.c.body)


def bind_document(collection: str, key: object, body: Document | None = None) -> dict[str, Any]:
    return {"collection_name": collection, "document_key": str(key), "document_body": body}


class FakeStore:
    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(
            database_url, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )

    def create_table(self) -> None:
        with self.engine.connect() as connection:
            connection.execute(CreateSchema(SCHEMA_NAME, if_not_exists=True))
            documents.create(connection, checkfirst=True)

    def run_statement(
        self, statement: Executable, parameters: dict[str, Any], can_retry: bool = True
    ) -> list[Document]:
        """Return the bodies that `statement` yields. A lost connection is retried once."""
        try:
            with self.engine.connect() as connection:
                result = connection.execute(statement, parameters)
                return list(result.scalars()) if result.returns_rows else []
        except DBAPIError as error:
            if not (can_retry and error.connection_invalidated):
                raise
        return self.run_statement(statement, parameters, can_retry=False)

    def get_document(self, collection: str, key: object) -> Document | None:
        return next(iter(self.run_statement(GET_DOCUMENT, bind_document(collection, key))), None)

    def list_documents(self, collection: str) -> list[Document]:
        return self.run_statement(LIST_DOCUMENTS, {"collection_name": collection})

    def put_document(self, collection: str, key: object, body: Document) -> None:
        self.run_statement(PUT_DOCUMENT, bind_document(collection, key, body))

    def accumulate_document(
        self, collection: str, key: object, body: Document, sum_field: str
    ) -> None:
        """Like `put_document`, but add `body[sum_field]` to the stored value, atomically."""
        total = documents.c.body[sum_field].astext.cast(BigInteger) + body[sum_field]
        statement = INSERT_DOCUMENT.on_conflict_do_update(
            index_elements=["collection", "key"],
            set_={"body": BODY.concat(func.jsonb_build_object(sum_field, total))},
        )
        # A retry after a lost connection could add the value twice.
        self.run_statement(statement, bind_document(collection, key, body), can_retry=False)

    def update_document(self, collection: str, key: object, **changes: Any) -> None:
        self.run_statement(UPDATE_DOCUMENT, bind_document(collection, key, changes))

    def pop_document(self, collection: str, key: object) -> Document | None:
        return next(iter(self.run_statement(POP_DOCUMENT, bind_document(collection, key))), None)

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
