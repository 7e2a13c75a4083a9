import click
from flask.cli import AppGroup
from marshmallow import ValidationError
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from raftan.auth.schemas import EmailAddress
from raftan.auth.sessions import delete_auth_sessions
from raftan.database import session, with_row_lock
from raftan.models.auth import AuthSession
from raftan.models.members import Member, MemberRole, MemberStatus
from raftan.models.notifications import Notification

command_group = AppGroup("staff", help="Manage staff accounts.")


def parse_email(_context: click.Context, _parameter: click.Parameter, text: str) -> str:
    try:
        return EmailAddress().deserialize(text)
    except ValidationError as error:
        raise click.BadParameter(f"{text!r} is not an address") from error


@command_group.command("create")
@click.argument("email", callback=parse_email)
def create_staff_account(email: str) -> None:
    """Give EMAIL a staff account. It signs in by e-mailed code, like any member."""
    # Signing in creates a member, so the address may already have one.
    session.execute(insert(Member).values(email=email).on_conflict_do_nothing())
    member = session.scalars(with_row_lock(select(Member).filter_by(email=email))).one()
    if member.pharmacy is not None:
        raise click.ClickException(f"{email} has a pharmacy, and staff accounts do not trade")
    member.role = MemberRole.STAFF
    member.status = MemberStatus.APPROVED
    session.commit()
    click.echo(f"{email} is a staff account")


@command_group.command("revoke")
@click.argument("email", callback=parse_email)
def revoke_staff_account(email: str) -> None:
    """Sign EMAIL out everywhere and end its staff role. Its past decisions stay on record."""
    statement = select(Member).filter_by(email=email, role=MemberRole.STAFF)
    member = session.scalar(with_row_lock(statement))
    if member is None:
        raise click.ClickException(f"{email} is not a staff account")
    member.role = MemberRole.MEMBER
    member.status = MemberStatus.PENDING
    delete_auth_sessions(AuthSession.member_id == member.id)
    # An agent's notifications link to the staff console.
    session.execute(delete(Notification).filter_by(member_id=member.id))
    session.commit()
    click.echo(f"{email} is no longer a staff account")
