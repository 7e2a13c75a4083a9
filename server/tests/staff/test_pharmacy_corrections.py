from functools import partial

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.models.members import MemberStatus
from raftan.models.offers import Offer, OfferStatus
from raftan.models.staff import StaffDecision
from raftan.offers import editing
from tests.support.database import list_rows, record_queries, reload_row, run_concurrently
from tests.support.listings import build_new_product, build_tiers, get_date_in
from tests.support.staff import create_applicant, list_items, race_requests

DETAILS = {
    "name": "Kordon Eczanesi",
    "phone": "+905321112233",
    "city": "İzmir",
    "district": "Konak",
    "address": "Eski Sokak No: 1",
}
NEW_ADDRESS = {"city": "Ankara", "district": "Çankaya", "address": "Yeni Sokak No: 2"}


@pytest.fixture
def pharmacy():
    return PharmacyFactory(**DETAILS, phone_verified=True)


def prepare_correction(client, pharmacy, **changes):
    """Read the current version, and return a function that sends the correction."""
    path = f"/staff/members/{pharmacy.member_id}"
    body = DETAILS | {"version": client.get(path).json["version"], "reason": "Taşındı."} | changes
    return partial(client.put, f"{path}/pharmacy", json=body)


def correct_pharmacy(client, pharmacy, **changes):
    return prepare_correction(client, pharmacy, **changes)()


@pytest.mark.parametrize("status", [MemberStatus.APPROVED, MemberStatus.SUSPENDED])
def test_member_sees_the_new_details(staff_client, create_client, status):
    pharmacy = PharmacyFactory(member__status=status)

    correct_pharmacy(staff_client, pharmacy, **NEW_ADDRESS, phone="0 (312) 444 55 66")

    profile = create_client(pharmacy.member).get("/me").json["pharmacy"]
    assert {name: profile[name] for name in DETAILS} == {
        "name": "Kordon Eczanesi",
        "phone": "+903124445566",
        **NEW_ADDRESS,
    }


def test_applicant_is_refused(staff_client):
    response = correct_pharmacy(staff_client, create_applicant())

    assert (response.status_code, response.json["code"]) == (409, "never_approved")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", " "),
        ("phone", "12345"),
        ("city", "Atlantis"),
        ("district", "Çankaya"),
        ("address", "a" * 301),
        ("reason", " "),
        ("iban", "TR809999900000000000000001"),
    ],
)
def test_invalid_field_is_refused(staff_client, pharmacy, field, value):
    response = correct_pharmacy(staff_client, pharmacy, **{field: value})

    assert (response.status_code, list(response.json["field_errors"])) == (422, [field])


def test_stale_correction_is_refused(staff_client, other_staff_client, pharmacy):
    send_stale_correction = prepare_correction(staff_client, pharmacy, name="Liman Eczanesi")
    correct_pharmacy(other_staff_client, pharmacy, **NEW_ADDRESS)

    response = send_stale_correction()

    assert (response.status_code, response.json["code"]) == (409, "stale_version")


def test_one_of_two_concurrent_corrections_is_refused(staff_client, other_staff_client, pharmacy):
    status_codes = race_requests(
        prepare_correction(staff_client, pharmacy, name="Liman Eczanesi"),
        prepare_correction(other_staff_client, pharmacy, **NEW_ADDRESS),
    )

    assert sorted(status_codes) == [204, 409]


@pytest.mark.parametrize(
    ("phone", "expected"), [("0532 999 88 77", False), ("0532 111 22 33", True)]
)
def test_only_a_different_phone_resets_its_verification(staff_client, pharmacy, phone, expected):
    correct_pharmacy(staff_client, pharmacy, **NEW_ADDRESS, phone=phone)

    assert reload_row(pharmacy).phone_verified is expected


def test_history_has_the_reason_and_the_changed_values(staff_client, pharmacy):
    correct_pharmacy(staff_client, pharmacy, address="Yeni Sokak No: 2")

    [decision] = list_items(staff_client, f"members/{pharmacy.member_id}/decisions")

    assert (decision["action"], decision["reason"], decision["changes"]) == (
        "correct_pharmacy",
        "Taşındı.",
        {"address": ["Eski Sokak No: 1", "Yeni Sokak No: 2"]},
    )


def test_unchanged_details_record_no_decision(staff_client, pharmacy):
    response = correct_pharmacy(staff_client, pharmacy)

    assert (response.status_code, list_rows(StaffDecision)) == (204, [])


def test_member_is_notified(staff_client, create_client, pharmacy):
    correct_pharmacy(staff_client, pharmacy, **NEW_ADDRESS)

    notifications = create_client(pharmacy.member).get("/notifications").json["items"]

    assert [item["title"] for item in notifications] == ["Eczane bilgileriniz güncellendi"]


def test_member_search_finds_the_new_name(staff_client, pharmacy):
    correct_pharmacy(staff_client, pharmacy, name="Işıklı Liman Eczanesi")

    members = list_items(staff_client, "members", q="isikli")

    assert [member["id"] for member in members] == [str(pharmacy.member_id)]


def test_only_the_pharmacys_offers_get_the_new_city(staff_client, pharmacy):
    offers = [
        OfferFactory(seller=pharmacy),
        OfferFactory(seller=pharmacy, status=OfferStatus.DRAFT),
        OfferFactory(seller__city="İzmir"),
    ]

    correct_pharmacy(staff_client, pharmacy, **NEW_ADDRESS)

    assert [reload_row(offer).seller_city for offer in offers] == ["Ankara", "Ankara", "İzmir"]


def test_move_does_not_load_the_offers(staff_client, pharmacy):
    OfferFactory(seller=pharmacy)
    send_correction = prepare_correction(staff_client, pharmacy, **NEW_ADDRESS)

    with record_queries() as statements:
        send_correction()

    assert [statement.split()[0] for statement in statements if "offers" in statement] == ["UPDATE"]


def test_offer_created_during_a_correction_gets_the_new_city(
    staff_client, create_client, pharmacy, monkeypatch
):
    send_correction = prepare_correction(staff_client, pharmacy, **NEW_ADDRESS)
    body = {
        "new_product": build_new_product(),
        "status": "active",
        "batch": "B1",
        "expiry_date": get_date_in(400).isoformat(),
        "qty_available": 10,
        "list_unit_price_kurus": 10_000,
        "tiers": build_tiers((1, 9000)),
    }
    lock_seller = editing.lock_seller

    def lock_seller_after_correction(seller):
        run_concurrently(send_correction)
        lock_seller(seller)

    monkeypatch.setattr(editing, "lock_seller", lock_seller_after_correction)

    create_client(pharmacy.member).post("/offers", json=body)

    assert [offer.seller_city for offer in list_rows(Offer)] == ["Ankara"]


def test_existing_orders_keep_their_addresses(staff_client, pharmacy):
    purchase = create_order_with_status("paid", buyer=pharmacy)
    sale = create_order_with_status("paid", offer=OfferFactory(seller=pharmacy))

    correct_pharmacy(staff_client, pharmacy, **NEW_ADDRESS)

    addresses = [reload_row(purchase).buyer_address, reload_row(sale).seller_address]
    assert [address["address"] for address in addresses] == ["Eski Sokak No: 1"] * 2
