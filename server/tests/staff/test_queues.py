import pytest

from dev.factories import OfferFactory, PharmacyFactory, create_iban
from dev.order_factories import create_order_with_status
from tests.support.database import record_queries
from tests.support.network import wait_until
from tests.support.staff import (
    create_applicant,
    create_failed_payout,
    create_failed_refund,
    create_iban_change,
    decide_first_item,
    list_items,
)


def create_pending_product(_fake_store):
    creator = PharmacyFactory()
    OfferFactory(product__review_status="pending", product__created_by=creator.member_id)


ITEM_CREATORS = {
    "applications": lambda _: create_applicant(),
    "iban-changes": lambda _: create_iban_change(PharmacyFactory(), create_iban(7)),
    "members": lambda _: PharmacyFactory(),
    "pending-products": create_pending_product,
    "disputes": lambda _: create_order_with_status("disputed"),
    "failed-transfers": lambda store: (create_failed_refund(store), create_failed_payout(store)),
}


def count_list_queries(client, list_name):
    with record_queries() as statements:
        assert list_items(client, list_name)
    return len(statements)


@pytest.mark.parametrize("list_name", ITEM_CREATORS)
def test_query_count_does_not_grow_with_the_list(staff_client, fake_store, list_name):
    ITEM_CREATORS[list_name](fake_store)
    short_list_query_count = count_list_queries(staff_client, list_name)
    for _ in range(2):
        ITEM_CREATORS[list_name](fake_store)

    assert count_list_queries(staff_client, list_name) == short_list_query_count


def test_counts_cover_every_queue(staff_client, create_client, fake_store):
    for create_item in ITEM_CREATORS.values():
        create_item(fake_store)
    create_client(create_applicant().member).post(
        "/threads", json={"body": "Merhaba", "idempotency_key": "first"}
    )

    assert staff_client.get("/staff/counts").json == {
        "applications": 2,
        "iban_changes": 1,
        "disputes": 1,
        "support": 1,
        "products": 1,
        "transfers": 2,
    }


def test_decision_reaches_another_agents_console(staff_client, other_staff_client, connect_socket):
    pharmacy = create_applicant()
    socket = connect_socket(other_staff_client)

    decide_first_item(staff_client, "applications", "approve")

    expected_event = ("changed", {"resource": "staff", "id": str(pharmacy.id)})
    assert wait_until(lambda: expected_event in socket.events)
