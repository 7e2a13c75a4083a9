import pytest

from dev.factories import PharmacyFactory


@pytest.fixture
def client(create_client):
    return create_client(PharmacyFactory().member)


def test_only_the_sent_setting_changes(client):
    client.patch("/me", json={"notify_orders": False})

    member = client.get("/me").json
    assert (member["notify_orders"], member["notify_support"]) == (False, True)


def test_language_applies_to_error_messages(client):
    client.patch("/me", json={"language": "en"})

    response = client.patch("/me", json={"language": "de"})

    assert response.json["message"] == "Please check what you entered."


def test_role_cannot_be_changed(client):
    assert client.patch("/me", json={"role": "staff"}).status_code == 422
