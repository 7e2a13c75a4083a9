"""The faults, and when each is injected."""

import time
from collections.abc import Callable
from functools import partial

from sqlalchemy import text

from faults.deployment import APPLICATION_NAME, Deployment
from faults.processes import Process
from raftan.database import session

DOWNTIME_SECONDS = 5

# Injects the fault and returns its description.
Fault = Callable[[], str]


def restart_process(process: Process) -> str:
    process.kill()
    time.sleep(DOWNTIME_SECONDS)
    process.start()
    return f"killed {process.name}, and started it after {DOWNTIME_SECONDS} s"


def drop_database_connections() -> str:
    states = session.scalars(
        text(
            "SELECT state, pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE application_name = :name"
        ),
        {"name": APPLICATION_NAME},
    ).all()
    session.commit()
    busy_count = sum(state != "idle" for state in states)
    return f"dropped {len(states)} database connections, {busy_count} of them in use"


def list_faults(deployment: Deployment) -> list[tuple[int, Fault]]:
    """Return (percentage of finished trades, fault) pairs, in order."""
    faults: list[tuple[int, Fault]] = [
        (15, partial(restart_process, deployment.apis[0])),
        (35, partial(restart_process, deployment.workers[0])),
        # Last of the three, so that every process must reconnect to Redis without a restart.
        (65, partial(restart_process, deployment.redis)),
        *((percentage, drop_database_connections) for percentage in range(10, 100, 10)),
    ]
    return sorted(faults, key=lambda fault: fault[0])
