"""Creates, migrates and drops development and test databases."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, make_url, text

from dev.settings import SERVER_DIRECTORY, replace_database_name
from raftan.database import create_database_engine


def connect_to_maintenance_database(database_url: str) -> Connection:
    maintenance_url = replace_database_name(database_url, "postgres")
    return create_database_engine(
        maintenance_url, isolation_level="AUTOCOMMIT", poolclass=NullPool
    ).connect()


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.execute(
                text(f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING 'UTF8'")
            )


def drop_database(database_url: str) -> None:
    with connect_to_maintenance_database(database_url) as connection:
        quoted_name = connection.dialect.identifier_preparer.quote(
            make_url(database_url).database or ""
        )
        connection.execute(text(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)"))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")
