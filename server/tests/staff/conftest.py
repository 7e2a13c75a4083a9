import pytest

from dev.factories import StaffFactory


@pytest.fixture
def staff_client(create_client):
    return create_client(StaffFactory(email="agent@raftan.example"))


@pytest.fixture
def other_staff_client(create_client):
    return create_client(StaffFactory())
