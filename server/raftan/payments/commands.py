from datetime import timedelta

import click
from flask.cli import AppGroup

from raftan.clock import get_current_time
from raftan.payments.reconciliation import EARLIEST_TIME, list_violations

command_group = AppGroup("payments", help="Payments, refunds and payouts.")


@command_group.command("reconcile")
@click.option(
    "--days",
    "day_count",
    type=click.IntRange(1, 36_500),
    help="Ask the provider only about rows that are at most this many days old.",
)
def reconcile_payments(day_count: int | None) -> None:
    """Check the money and stock invariants. Exits with status 1 if one is violated."""
    violations = list_violations(
        get_current_time() - timedelta(days=day_count) if day_count else EARLIEST_TIME
    )
    for violation in violations:
        click.echo(f"{violation.invariant} {violation.row_id}: {violation.description}")
    click.echo(f"Violations: {len(violations)}")
    if violations:
        raise SystemExit(1)
