import pytest

from dev.factories import PharmacyFactory


@pytest.fixture
def buyer_client(create_client):
    return create_client(PharmacyFactory().member)
