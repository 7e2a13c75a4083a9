from uuid import uuid4

import pytest

from dev.factories import MemberFactory
from dev.order_factories import create_order_with_status
from raftan.models.members import MemberStatus
from raftan.models.orders import OrderStatus
from raftan.models.support import SupportThread
from tests.support.database import list_rows, record_queries, run_concurrently
from tests.support.threads import change_status, get_thread, post_message, post_thread


@pytest.mark.parametrize("status", list(MemberStatus))
def test_member_of_any_status_can_start_a_thread(create_client, status):
    assert post_thread(create_client(MemberFactory(status=status))).status_code == 201


def test_subject_is_one_line_of_at_most_140_characters(client):
    response = post_thread(client, "Merhaba,\n\n" + "a" * 200)

    assert response.json["subject"] == "Merhaba, " + "a" * 130 + "…"


@pytest.mark.parametrize("side", ["buyer", "seller"])
def test_either_party_can_attach_an_order(create_client, side):
    order = create_order_with_status(OrderStatus.PAID)

    response = post_thread(create_client(getattr(order, side).member), order_id=order.id)

    assert response.json["order"]["number"] == order.number


def test_another_members_order_cannot_be_attached(client):
    response = post_thread(client, order_id=create_order_with_status(OrderStatus.PAID).id)

    assert (response.status_code, list_rows(SupportThread)) == (404, [])


def test_seller_cannot_attach_an_unpaid_order(create_client):
    order = create_order_with_status(OrderStatus.AWAITING_PAYMENT)

    assert post_thread(create_client(order.seller.member), order_id=order.id).status_code == 404


def test_member_without_a_pharmacy_cannot_attach_an_order(create_client):
    order = create_order_with_status(OrderStatus.PAID)

    assert post_thread(create_client(MemberFactory()), order_id=order.id).status_code == 404


def test_concurrent_retries_start_one_thread(client, create_client):
    clients = [create_client(client.auth_session.member) for _ in range(3)]

    responses = run_concurrently(
        *(lambda device=device: post_thread(device, idempotency_key="key") for device in clients)
    )

    [thread] = list_rows(SupportThread)
    assert {response.json["id"] for response in responses} == {str(thread.id)}


def test_thread_rate_limit_is_per_member(client, create_client, settings):
    settings.support_thread_rate_limit = "1 per hour"
    clients = [client, client, create_client(MemberFactory())]

    assert [post_thread(sender).status_code for sender in clients] == [201, 429, 201]


def test_list_has_own_threads_by_latest_change(client, create_client):
    first_id = post_thread(client, "Birinci").json["id"]
    post_thread(client, "İkinci")
    post_thread(create_client(MemberFactory()), "Başkasının")
    post_message(client, first_id)

    items = client.get("/threads").json["items"]

    assert [item["subject"] for item in items] == ["Birinci", "İkinci"]


def test_list_uses_two_queries(client):
    for _ in range(5):
        post_thread(client)

    with record_queries() as statements:
        client.get("/threads")

    assert len(statements) == 2


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PATCH", "", {"status": "closed"}),
        ("GET", "/messages", None),
        ("POST", "/messages", {"body": "Merhaba", "idempotency_key": "key"}),
        ("POST", "/read", {"last_message_id": uuid4()}),
    ],
)
def test_another_members_thread_is_not_found(thread_id, create_client, method, suffix, body):
    other_client = create_client(MemberFactory())

    response = other_client.open(f"/threads/{thread_id}{suffix}", method=method, json=body)

    assert response.status_code == 404


def test_closed_thread_stops_waiting(client, thread_id):
    thread = change_status(client, thread_id, "closed").json

    assert (thread["status"], thread["waiting_since_at"]) == ("closed", None)


def test_reopened_unanswered_thread_waits_again(client, thread_id):
    change_status(client, thread_id, "closed")

    thread = change_status(client, thread_id, "open").json

    assert thread["waiting_since_at"] == thread["updated_at"]


def test_message_reopens_a_closed_thread(client, staff_client, thread_id):
    change_status(staff_client, thread_id, "closed")

    post_message(client, thread_id)

    assert get_thread(client, thread_id)["status"] == "open"
