"""Runs trades while it injects faults, and exits with status 1 if an invariant is violated."""

import argparse
import shutil
import signal
import sys
from contextlib import closing
from pathlib import Path
from tempfile import mkdtemp

from faults.deployment import run_deployment
from faults.run import FaultRun
from raftan.production import create_production_app

MAX_TRADE_COUNT = 5000


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--trade-count", type=int, default=500)
    parser.add_argument("--seed", type=int, default=1, help="selects offers and outcomes")
    arguments = parser.parse_args()
    if not 1 <= arguments.trade_count <= MAX_TRADE_COUNT:
        parser.error(f"--trade-count must be between 1 and {MAX_TRADE_COUNT}")
    return arguments


def run_faults(arguments: argparse.Namespace) -> None:
    directory = Path(mkdtemp(prefix="raftan-faults-"))
    print(f"Logs are in {directory}, which a successful run deletes.", flush=True)
    with (
        run_deployment(directory) as deployment,
        create_production_app().app_context(),
        closing(FaultRun(deployment, arguments.seed)) as fault_run,
    ):
        violations = fault_run.find_violations(arguments.trade_count)
        fault_run.print_summary()

    print(*violations, f"Violations: {len(violations)}", sep="\n")
    if violations:
        sys.exit(1)
    shutil.rmtree(directory)


if __name__ == "__main__":
    # Stops the child processes on SIGTERM, as on Ctrl-C.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    run_faults(parse_arguments())
