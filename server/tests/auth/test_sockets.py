import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from dev.factories import MemberFactory
from raftan.database import session
from raftan.realtime import get_member_room, publish_change
from tests.support.network import wait_until


def publish_profile_change(member):
    publish_change(get_member_room(member.id), "me")
    session.commit()


def test_socket_receives_its_members_changes(create_client, connect_socket):
    member = MemberFactory()
    socket = connect_socket(create_client(member))

    publish_profile_change(member)

    assert wait_until(lambda: socket.events) == [("changed", {"resource": "me", "id": None})]


def test_signed_out_socket_receives_nothing(create_client, connect_socket):
    member = MemberFactory()
    client = create_client(member)
    signed_out_socket = connect_socket(client)
    other_device_socket = connect_socket(create_client(member))
    client.sign_out()

    publish_profile_change(member)

    wait_until(lambda: other_device_socket.events and not signed_out_socket.connected)
    assert signed_out_socket.events == []


def test_signed_out_session_cannot_connect(create_client, connect_socket):
    client = create_client(MemberFactory())
    client.sign_out()

    with pytest.raises(SocketConnectionError):
        connect_socket(client)
