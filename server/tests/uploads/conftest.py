import pytest

from dev.factories import MemberFactory


@pytest.fixture
def owner():
    return MemberFactory()


@pytest.fixture
def client(create_client, owner):
    return create_client(owner)
