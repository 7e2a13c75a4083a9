from dev.factories import MemberFactory
from raftan.gateways.errors import GatewayUnavailableError
from raftan.models.notifications import DeviceToken
from tests.support.database import list_rows


def register_device(client, token="phone-1"):
    return client.post("/devices", json={"token": token, "platform": "ios"})


def list_tokens():
    return [(row.member_id, row.token) for row in list_rows(DeviceToken)]


def test_token_is_registered_with_the_push_sender(member, create_client, gateways):
    register_device(create_client(member))

    assert gateways.push.registered_tokens == [(member.id, "phone-1", "ios")]


def test_sign_out_removes_only_that_devices_token(member, create_client):
    client = create_client(member)
    register_device(client)
    register_device(create_client(member), "phone-2")

    client.sign_out()

    assert list_tokens() == [(member.id, "phone-2")]


def test_token_moves_to_the_next_member_on_the_phone(member, create_client):
    next_member = MemberFactory()
    register_device(create_client(member))

    register_device(create_client(next_member))

    assert list_tokens() == [(next_member.id, "phone-1")]


def test_new_token_replaces_the_sessions_previous_one(member, create_client):
    client = create_client(member)
    register_device(client)

    register_device(client, "rotated")

    assert list_tokens() == [(member.id, "rotated")]


def test_unavailable_push_sender_gives_a_retryable_error(
    member, create_client, gateways, monkeypatch
):
    def refuse_token(*_):
        raise GatewayUnavailableError

    monkeypatch.setattr(gateways.push, "register_token", refuse_token)

    response = register_device(create_client(member))

    assert (response.status_code, response.json["code"]) == (503, "push_unavailable")
