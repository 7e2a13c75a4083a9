"""Checks the services, then creates, migrates and seeds the database: python -m dev.prepare"""

import argparse
import shutil
import sys

from redis import Redis, RedisError
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.app import create_dev_app
from dev.databases import (
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from dev.seed import seed_empty_database
from dev.settings import DATA_DIRECTORY, create_dev_settings


def get_first_line(error: BaseException) -> str:
    return str(error).splitlines()[0]


def prepare_database(*, reset: bool) -> None:
    settings = create_dev_settings()
    try:
        Redis.from_url(settings.redis_url, socket_connect_timeout=2).ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Cannot connect to Redis at REDIS_URL: {get_first_line(error)}")
    try:
        if reset:
            drop_database(settings.database_url)
            shutil.rmtree(DATA_DIRECTORY, ignore_errors=True)
        create_database_if_missing(settings.database_url)
    except (OperationalError, ArgumentError) as error:
        sys.exit(f"Cannot connect to PostgreSQL at DATABASE_URL: {get_first_line(error)}")

    migrate_database(settings.database_url)
    settings.upload_directory.mkdir(parents=True, exist_ok=True)
    app = create_dev_app()
    app.extensions["fake_store"].create_table()
    # The seed does its follow-up work itself, so the tasks that it queues go nowhere.
    app.extensions["celery"].conf.broker_url = "memory://"
    with app.app_context():
        seed_empty_database(app.extensions["fake_store"])


if __name__ == "__main__":
    parser = argparse.ArgumentParser()
    parser.add_argument("--reset", action="store_true", help="drop the existing data first")
    prepare_database(reset=parser.parse_args().reset)
