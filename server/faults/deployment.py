"""The processes of docs/deployment.md, with the fake gateways and services of their own."""

import os
import secrets
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path

import requests

from dev.databases import create_database_if_missing, migrate_database
from dev.fake_store import FakeStore
from dev.mail_sink import start_mail_sink
from dev.settings import DEFAULTS
from faults.processes import Process
from faults.services import HOST, START_TIMEOUT_SECONDS, create_redis, run_postgresql
from tests.support.network import find_free_port, wait_until

# Marks the database connections of the API and worker processes.
APPLICATION_NAME = "raftan"
GUNICORN = [sys.executable, "-m", "gunicorn", "-k", "gevent", "--reuse-port", "--no-control-socket"]
CELERY = [sys.executable, "-m", "celery", "--app", "raftan.worker"]
WORKER = [*CELERY, "worker", "--concurrency", "2", "--without-mingle", "--without-gossip"]


@dataclass
class Deployment:
    api_urls: list[str]
    apis: list[Process]
    workers: list[Process]
    beat: Process
    redis: Process
    mail_directory: Path


def replace_environment(**settings: object) -> None:
    """Discard inherited variables, so that no setting can point at another server."""
    search_path = os.environ["PATH"]
    variables = DEFAULTS | {
        "secret_key": secrets.token_hex(32),
        "public_url": "https://api.raftan.example",
        "trusted_proxy_count": 0,
        "payment_gateway_factory": "dev.gateways:create_payment_gateway",
        "carrier_gateway_factory": "dev.gateways:create_carrier_gateway",
        "access_token_minutes": 120,
        "unread_notification_email_minutes": 0,
        "log_level": "WARNING",
        **settings,
    }
    os.environ.clear()
    os.environ.update({name.upper(): str(value) for name, value in variables.items()})
    os.environ["PATH"] = search_path


def is_ready(api_url: str) -> bool:
    try:
        return requests.get(f"{api_url}/ready", timeout=5).ok
    except requests.RequestException:
        return False


def wait_for_api(api_url: str) -> None:
    wait_until(lambda: is_ready(api_url), START_TIMEOUT_SECONDS)


@contextmanager
def run_deployment(directory: Path) -> Iterator[Deployment]:
    database_port, redis_port, smtp_port, *api_ports = (find_free_port() for _ in range(5))
    database_url = f"postgresql://raftan@{HOST}:{database_port}/raftan"
    replace_environment(
        database_url=database_url,
        redis_url=f"redis://{HOST}:{redis_port}/0",
        smtp_host=HOST,
        smtp_port=smtp_port,
        upload_directory=directory / "uploads",
    )
    environment = {**os.environ, "PGAPPNAME": APPLICATION_NAME, "LOG_LEVEL": "INFO"}

    with ExitStack() as stack:

        def start_process(name: str, *command: object) -> Process:
            return stack.enter_context(Process(name, command, directory, env=environment))

        stack.enter_context(run_postgresql(directory, database_port))
        redis = stack.enter_context(create_redis(directory, redis_port))
        stack.callback(start_mail_sink(directory / "mail", smtp_port).stop)
        create_database_if_missing(database_url)
        migrate_database(database_url)
        FakeStore(database_url).create_table()

        deployment = Deployment(
            api_urls=[f"http://{HOST}:{port}" for port in api_ports],
            apis=[
                start_process(f"api-{number}", *GUNICORN, "-b", f"{HOST}:{port}", "raftan.wsgi:app")
                for number, port in enumerate(api_ports, 1)
            ],
            workers=[
                start_process(name, *WORKER, "--hostname", name)
                for name in ("worker-1", "worker-2")
            ],
            beat=start_process("beat", *CELERY, "beat", "--schedule", directory / "beat-schedule"),
            redis=redis,
            mail_directory=directory / "mail",
        )
        for api_url in deployment.api_urls:
            wait_for_api(api_url)
        yield deployment
