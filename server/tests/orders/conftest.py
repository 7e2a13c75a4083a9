from datetime import UTC, datetime

import pytest

from raftan.database import session
from raftan.payments.reconciliation import list_violations

MONDAY_MORNING = datetime(2027, 1, 11, 6, tzinfo=UTC)


@pytest.fixture(autouse=True)
def start_on_monday(time_machine):
    time_machine.move_to(MONDAY_MORNING)


@pytest.fixture(autouse=True)
def check_invariants(isolated_app_context, start_on_monday):
    yield
    session.rollback()
    session.expire_all()
    assert list_violations() == []


@pytest.fixture
def post_as(create_client):
    """Return a function that posts to one of an order's action routes as a pharmacy."""

    def post_action(pharmacy, order, action_path, body=None):
        return create_client(pharmacy.member).post(f"/orders/{order.id}/{action_path}", json=body)

    return post_action


@pytest.fixture
def get_as(create_client):
    """Return a function that reads an order's detail as a pharmacy."""
    return lambda pharmacy, order: create_client(pharmacy.member).get(f"/orders/{order.id}").json
