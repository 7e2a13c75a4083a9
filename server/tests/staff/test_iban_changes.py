import pytest

from dev.factories import PharmacyFactory
from tests.support.database import reload_row
from tests.support.staff import (
    create_iban_change,
    decide_first_item,
    list_items,
    prepare_decision,
    race_requests,
)

QUEUE = "iban-changes"
CURRENT_IBAN = "TR809999900000000000000001"
REQUESTED_IBAN = "TR539999900000000000000002"


@pytest.fixture
def change():
    return create_iban_change(PharmacyFactory(iban=CURRENT_IBAN), REQUESTED_IBAN)


def test_queue_shows_both_ibans(staff_client, change):
    [item] = list_items(staff_client, QUEUE)

    assert (item["record"]["pharmacy"]["iban"], item["iban"]) == (CURRENT_IBAN, REQUESTED_IBAN)


def test_iban_of_another_pharmacy_is_flagged(staff_client, change):
    PharmacyFactory(iban=REQUESTED_IBAN)

    assert list_items(staff_client, QUEUE)[0]["duplicate_iban_count"] == 1


def test_search_finds_the_requested_iban(staff_client, change):
    create_iban_change(PharmacyFactory(), CURRENT_IBAN)

    items = list_items(staff_client, QUEUE, q="tr53 9999 9000 0000 0000 0000 02")

    assert [item["id"] for item in items] == [str(change.id)]


def test_approval_replaces_the_iban(staff_client, change):
    decide_first_item(staff_client, QUEUE, "approve")

    assert reload_row(change.pharmacy).iban == REQUESTED_IBAN


def test_rejection_keeps_the_iban(staff_client, change):
    decide_first_item(staff_client, QUEUE, "reject", reason="Hesap sahibi farklı.")

    assert reload_row(change.pharmacy).iban == CURRENT_IBAN
    assert reload_row(change).reject_reason == "Hesap sahibi farklı."


def test_history_masks_the_iban(staff_client, change):
    decide_first_item(staff_client, QUEUE, "approve")

    [decision] = list_items(staff_client, f"members/{change.pharmacy.member_id}/decisions")

    assert decision["subject_label"] == "TR53 •••• 0002"


def test_second_of_two_simultaneous_decisions_conflicts(staff_client, other_staff_client, change):
    [item] = list_items(staff_client, QUEUE)

    status_codes = race_requests(
        prepare_decision(staff_client, QUEUE, item, "approve"),
        prepare_decision(other_staff_client, QUEUE, item, "reject", reason="Ulaşılamadı."),
    )

    outcome = (status_codes, reload_row(change.pharmacy).iban)
    assert outcome in [([204, 409], REQUESTED_IBAN), ([409, 204], CURRENT_IBAN)]
