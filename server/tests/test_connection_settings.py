"""How a connection treats the defaults that an operator sets on the database."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import NullPool, make_url, text

from dev.databases import connect_to_maintenance_database
from raftan.database import create_database_engine


@pytest.fixture
def select_with_default(base_settings):
    """Return a function that runs a query on a new connection, under a database default."""
    database_url = base_settings.database_url
    alter_database = f"ALTER DATABASE {make_url(database_url).database}"

    def select_scalar(name, value, query):
        with connect_to_maintenance_database(database_url) as maintenance_connection:
            maintenance_connection.execute(text(f"{alter_database} SET {name} = '{value}'"))
            try:
                with create_database_engine(
                    database_url, poolclass=NullPool
                ).connect() as connection:
                    return connection.scalar(text(query))
            finally:
                maintenance_connection.execute(text(f"{alter_database} RESET {name}"))

    return select_scalar


def test_timestamp_is_read_under_another_date_style(select_with_default):
    timestamp = select_with_default(
        "datestyle", "SQL, DMY", "SELECT timestamptz '2027-02-01 09:30Z'"
    )

    assert timestamp == datetime(2027, 2, 1, 9, 30, tzinfo=UTC)


def test_read_only_database_stays_read_only(select_with_default):
    value = select_with_default("default_transaction_read_only", "on", "SHOW transaction_read_only")

    assert value == "on"
