import pytest

from dev.factories import MemberFactory


def count_unread(client):
    return client.get("/notifications/unread-count").json["unread_count"]


def get_newest_id(client):
    return client.get("/notifications").json["items"][0]["id"]


def test_inbox_lists_own_notifications_newest_first(member, add_notification, create_client):
    add_notification(member, label="1")
    add_notification(MemberFactory(), label="2")
    add_notification(member, label="3")

    items = create_client(member).get("/notifications").json["items"]

    assert [item["title"] for item in items] == ["Sipariş 3", "Sipariş 1"]


def test_notification_is_returned_by_its_id(member, add_notification, create_client):
    client = create_client(member)
    add_notification(member)

    assert client.get(f"/notifications/{get_newest_id(client)}").json["title"] == "Sipariş 1"


def test_reading_one_leaves_the_others_unread(member, add_notification, create_client):
    client = create_client(member)
    add_notification(member)
    add_notification(member)

    client.post(f"/notifications/{get_newest_id(client)}/read")

    assert count_unread(client) == 1


def test_reading_all_affects_only_the_caller(member, add_notification, create_client):
    other_member = MemberFactory()
    for recipient in (member, member, other_member):
        add_notification(recipient)
    client = create_client(member)

    client.post("/notifications/read")

    assert (count_unread(client), count_unread(create_client(other_member))) == (0, 1)


@pytest.mark.parametrize(("method", "suffix"), [("GET", ""), ("POST", "/read")])
def test_another_members_notification_is_not_found(
    member, add_notification, create_client, method, suffix
):
    add_notification(member)
    path = f"/notifications/{get_newest_id(create_client(member))}{suffix}"

    response = create_client(MemberFactory()).open(path, method=method)

    assert response.status_code == 404
