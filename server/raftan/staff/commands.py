import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from raftan.auth.schemas import EmailAddress
from raftan.database import session, with_row_lock
from raftan.models.members import Member, MemberRole, MemberStatus

command_group = AppGroup("staff", help="Manage staff accounts.")


@command_group.command("create")
@click.argument("email")
def create_staff_account(email: str) -> None:
    """Give EMAIL a staff account. It signs in by e-mailed code, like any member."""
    try:
        email = EmailAddress().deserialize(email)
    except ValidationError as error:
        raise click.BadParameter(f"{email!r} is not an address", param_hint="EMAIL") from error

    # Signing in creates a member, so the address may already have one.
    session.execute(insert(Member).values(email=email).on_conflict_do_nothing())
    member = session.scalars(with_row_lock(select(Member).filter_by(email=email))).one()
    if member.pharmacy is not None:
        raise click.ClickException(f"{email} has a pharmacy, and staff accounts do not trade")
    member.role = MemberRole.STAFF
    member.status = MemberStatus.APPROVED
    session.commit()
    click.echo(f"{email} is a staff account")
