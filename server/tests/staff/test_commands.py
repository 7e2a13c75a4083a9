import pytest

from dev.factories import MemberFactory, PharmacyFactory, StaffFactory
from raftan.database import session
from raftan.models.members import Member
from raftan.models.notifications import Notification
from raftan.notifications.outbox import notify_member
from raftan.support.messages import MEMBER_WROTE
from tests.support.database import list_rows, reload_row


@pytest.fixture
def create_staff(app):
    return lambda email: app.test_cli_runner().invoke(args=["staff", "create", email])


def test_created_account_opens_the_console(create_staff, create_client):
    create_staff("Agent@Raftan.example")

    [member] = list_rows(Member, email="agent@raftan.example")

    assert create_client(member).get("/staff/counts").status_code == 200


def test_member_without_a_pharmacy_becomes_staff(create_staff):
    member = MemberFactory()

    create_staff(member.email)

    assert reload_row(member).role == "staff"


def test_member_with_a_pharmacy_is_refused(create_staff):
    member = PharmacyFactory().member

    result = create_staff(member.email)

    assert (result.exit_code, reload_row(member).role) == (1, "member")


def test_invalid_address_is_refused(create_staff):
    result = create_staff("agent")

    assert "'agent' is not an address" in result.output
    assert list_rows(Member) == []


@pytest.fixture
def revoke_staff(app):
    return lambda email: app.test_cli_runner().invoke(args=["staff", "revoke", email])


def test_revoked_agent_is_signed_out(revoke_staff, create_client):
    agent = StaffFactory()
    client = create_client(agent)

    revoke_staff(agent.email)

    assert client.get("/me").status_code == 401


def test_revoked_agent_cannot_open_the_console_after_signing_in(revoke_staff, create_client):
    agent = StaffFactory()

    revoke_staff(agent.email)

    assert create_client(agent).get("/staff/counts").status_code == 403


def test_revoking_deletes_the_agents_notifications(revoke_staff):
    agent = StaffFactory()
    notify_member(agent, MEMBER_WROTE)
    session.commit()

    revoke_staff(agent.email)

    assert list_rows(Notification) == []


def test_revoking_leaves_a_pharmacist_unchanged(revoke_staff):
    member = PharmacyFactory().member

    result = revoke_staff(member.email)

    assert (result.exit_code, reload_row(member).status) == (1, "approved")
