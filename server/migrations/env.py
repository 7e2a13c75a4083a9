"""Runs migrations against DATABASE_URL, or against the URL in `config.attributes`."""

import os

from alembic import context

from raftan.database import create_database_engine
from raftan.models.base import Base

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
