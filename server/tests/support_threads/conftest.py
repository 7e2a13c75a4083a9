import pytest

from dev.factories import PharmacyFactory, StaffFactory
from tests.support.threads import post_thread


@pytest.fixture
def client(create_client):
    return create_client(
        PharmacyFactory(name="IŞIK Eczanesi", member__email="ayse@raftan.example").member
    )


@pytest.fixture
def staff_client(create_client):
    return create_client(StaffFactory())


@pytest.fixture
def thread_id(client):
    return post_thread(client).json["id"]
