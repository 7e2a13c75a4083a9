import pytest

from dev.factories import MemberFactory, PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.models.orders import OrderStatus
from tests.support.database import record_queries
from tests.support.threads import change_status, post_message, post_thread


def list_subjects(staff_client, **query):
    items = staff_client.get("/staff/threads", query_string=query).json["items"]
    return [item["subject"] for item in items]


def test_follow_up_keeps_the_threads_queue_position(client, staff_client):
    first_id = post_thread(client, "Birinci").json["id"]
    post_thread(client, "İkinci")

    post_message(client, first_id)

    assert list_subjects(staff_client) == ["Birinci", "İkinci"]


@pytest.mark.parametrize("queue", ["waiting", "answered", "closed"])
def test_thread_is_in_exactly_one_queue(client, staff_client, queue):
    post_thread(client, "waiting")
    post_message(staff_client, post_thread(client, "answered").json["id"])
    change_status(client, post_thread(client, "closed").json["id"], "closed")

    assert list_subjects(staff_client, queue=queue) == [queue]


@pytest.mark.parametrize("search_text", ["ışık", "isik ecz", "AYSE@", "KARGOM"])
def test_search_matches_pharmacy_email_and_subject(
    thread_id, staff_client, create_client, search_text
):
    post_thread(create_client(MemberFactory()), "Başvurum ne durumda?")

    assert list_subjects(staff_client, q=search_text) == ["Kargom gelmedi."]


def test_search_matches_an_order_number_as_the_app_shows_it(thread_id, staff_client, create_client):
    order = create_order_with_status(OrderStatus.PAID)
    post_thread(create_client(order.buyer.member), "Fatura", order_id=order.id)

    assert list_subjects(staff_client, q=f"{order.number:,}".replace(",", " ")) == ["Fatura"]


def test_search_has_no_wildcards(thread_id, staff_client):
    assert list_subjects(staff_client, q="%") == []


def test_inbox_uses_two_queries(staff_client, create_client):
    for pharmacy in PharmacyFactory.create_batch(5):
        post_thread(create_client(pharmacy.member))

    with record_queries() as statements:
        staff_client.get("/staff/threads")

    assert len(statements) == 2
