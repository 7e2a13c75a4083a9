import pytest

from dev.factories import StaffFactory
from raftan.models.support import SupportMessage
from tests.support.database import list_rows, run_concurrently
from tests.support.network import wait_until
from tests.support.threads import get_thread, post_message, post_thread


def count_unread(client, resource):
    return client.get(f"/{resource}/unread-count").json["unread_count"]


def mark_read(client, thread_id, message_response):
    client.post(f"/threads/{thread_id}/read", json={"last_message_id": message_response.json["id"]})


def test_messages_page_from_newest_to_oldest(client, thread_id):
    post_message(client, thread_id, "İkinci")
    post_message(client, thread_id, "Üçüncü")
    path = f"/threads/{thread_id}/messages?limit=2"

    first_page = client.get(path).json
    second_page = client.get(f"{path}&cursor={first_page['next_cursor']}").json

    bodies = [item["body"] for item in first_page["items"] + second_page["items"]]
    assert bodies == ["Üçüncü", "İkinci", "Kargom gelmedi."]


def test_retry_returns_the_first_message(client, thread_id):
    first = post_message(client, thread_id, idempotency_key="key")

    retry = post_message(client, thread_id, idempotency_key="key")

    assert (retry.json["id"], len(list_rows(SupportMessage))) == (first.json["id"], 2)


def test_key_reused_for_other_text_is_refused(client, thread_id):
    post_message(client, thread_id, "Birinci", idempotency_key="key")

    assert post_message(client, thread_id, "İkinci", idempotency_key="key").status_code == 409


def test_key_reused_in_another_thread_is_refused(client, thread_id):
    post_message(client, thread_id, idempotency_key="key")
    other_thread_id = post_thread(client).json["id"]

    assert post_message(client, other_thread_id, idempotency_key="key").status_code == 409


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [("ş" * 2000, 201), ("ş" * 2001, 422), (" \n ", 422), ("a\x00", 422), ("{0} %s", 201)],
    ids=["at_limit", "past_limit", "blank", "nul", "format_syntax"],
)
def test_body_is_validated(staff_client, thread_id, body, expected_status):
    assert post_message(staff_client, thread_id, body).status_code == expected_status


def test_message_rate_limit_applies_to_members_only(client, staff_client, thread_id, settings):
    settings.support_message_rate_limit = "1 per hour"
    senders = [client, client, staff_client, staff_client]

    statuses = [post_message(sender, thread_id).status_code for sender in senders]

    assert statuses == [201, 429, 201, 201]


def test_reply_is_pushed_to_the_member(client, staff_client, thread_id, gateways):
    post_message(staff_client, thread_id, "Kargonuz yolda.")

    push = gateways.push.sent_notifications[-1]
    assert (push["member_id"], push["body"]) == (client.auth_session.member_id, "Kargonuz yolda.")


def test_new_thread_is_pushed_to_all_staff(client, gateways):
    staff = StaffFactory.create_batch(2)

    post_thread(client)

    recipients = {push["member_id"] for push in gateways.push.sent_notifications}
    assert recipients == {agent.id for agent in staff}


def test_follow_up_is_pushed_only_to_the_agent(client, thread_id, staff_client, gateways):
    StaffFactory()
    post_message(staff_client, thread_id)
    gateways.push.sent_notifications.clear()

    post_message(client, thread_id)

    recipients = [push["member_id"] for push in gateways.push.sent_notifications]
    assert recipients == [staff_client.auth_session.member_id]


def test_message_is_stored_while_push_is_unavailable(staff_client, thread_id, gateways):
    gateways.push.is_available = False

    assert post_message(staff_client, thread_id).status_code == 201


def test_reply_reaches_the_members_socket(client, staff_client, thread_id, connect_socket):
    socket = connect_socket(client)

    post_message(staff_client, thread_id)

    assert wait_until(
        lambda: ("changed", {"resource": "threads", "id": thread_id}) in socket.events
    )


def test_concurrent_replies_are_all_counted(client, create_client, thread_id):
    agents = [create_client(agent) for agent in StaffFactory.create_batch(4)]

    run_concurrently(*(lambda agent=agent: post_message(agent, thread_id) for agent in agents))

    assert count_unread(client, "threads") == 4


def test_message_after_the_last_seen_one_stays_unread(client, staff_client, thread_id):
    seen_message = post_message(staff_client, thread_id)
    post_message(staff_client, thread_id)

    mark_read(client, thread_id, seen_message)

    assert count_unread(client, "threads") == 1


def test_reading_a_thread_reads_only_the_readers_notifications(staff_client, client, thread_id):
    reply = post_message(staff_client, thread_id)

    mark_read(client, thread_id, reply)

    assert [count_unread(reader, "notifications") for reader in (client, staff_client)] == [0, 1]


def test_staff_reading_leaves_the_members_count(client, staff_client, thread_id):
    reply = post_message(staff_client, thread_id)

    mark_read(staff_client, thread_id, reply)

    counts = [get_thread(reader, thread_id)["unread_count"] for reader in (client, staff_client)]
    assert counts == [1, 0]
