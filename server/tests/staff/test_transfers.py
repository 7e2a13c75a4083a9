from functools import partial

import pytest

from dev.order_factories import create_order_with_status
from raftan.models.staff import StaffDecision
from tests.support.database import list_rows
from tests.support.staff import (
    create_failed_payout,
    create_failed_refund,
    list_items,
    race_requests,
)

QUEUE = "failed-transfers"


def retry_transfer(client, transfer):
    return client.post(f"/staff/{QUEUE}/{transfer['id']}/retry")


def list_sent_amounts(fake_store):
    return [transfer["amount_kurus"] for transfer in fake_store.list_documents("transfers")]


def test_queue_lists_failed_refunds_and_payouts_oldest_first(staff_client, fake_store):
    seller = create_failed_payout(fake_store).seller
    buyer = create_failed_refund(fake_store).buyer
    create_order_with_status("cancelled")

    transfers = list_items(staff_client, QUEUE)

    assert [
        (item["kind"], item["amount_kurus"], item["recipient"]["name"]) for item in transfers
    ] == [
        ("payout", 395_675, seller.name),
        ("refund", 422_990, buyer.name),
    ]


def test_paging_continues_from_refunds_to_payouts(staff_client, fake_store):
    create_failed_refund(fake_store)
    create_failed_payout(fake_store)
    cursor = staff_client.get(f"/staff/{QUEUE}?limit=1").json["next_cursor"]

    assert [item["kind"] for item in list_items(staff_client, QUEUE, cursor=cursor)] == ["payout"]


@pytest.mark.parametrize(
    ("create_failure", "expected_kurus"),
    [(create_failed_refund, 422_990), (create_failed_payout, 395_675)],
)
def test_retry_sends_the_money(staff_client, fake_store, create_failure, expected_kurus):
    create_failure(fake_store)

    retry_transfer(staff_client, list_items(staff_client, QUEUE)[0])

    assert list_sent_amounts(fake_store) == [expected_kurus]


def test_simultaneous_retries_send_once(staff_client, other_staff_client, fake_store):
    create_failed_refund(fake_store)
    [transfer] = list_items(staff_client, QUEUE)

    status_codes = race_requests(
        partial(retry_transfer, staff_client, transfer),
        partial(retry_transfer, other_staff_client, transfer),
    )

    assert sorted(status_codes) == [204, 409]
    assert (list_sent_amounts(fake_store), len(list_rows(StaffDecision))) == ([422_990], 1)
