import pytest

from dev.factories import MemberFactory, OfferFactory, PharmacyFactory, StaffFactory
from dev.order_factories import create_order_with_status
from raftan.staff import member_search
from tests.support.database import reload_row
from tests.support.staff import create_applicant, decide_first_item, list_items


@pytest.fixture
def pharmacy():
    return PharmacyFactory(
        name="Işık Şifa Eczanesi",
        license_no="3401928",
        tax_no="4540536920",
        phone="+905321112233",
        iban="TR809999900000000000000001",
        member__email="ayse@ornek.example",
    )


def verify_phone(client, pharmacy, phone):
    return client.post(
        f"/staff/members/{pharmacy.member_id}/phone-verification",
        json={"phone": phone, "is_verified": True},
    )


@pytest.mark.parametrize(
    "text",
    [
        "isik",
        "ŞİFA IŞIK",
        "AYSE@ornek",
        "3401928",
        "454 053 6920",
        "0 (532) 111 22 33",
        "tr80 9999 9000 0000 0000 0000 01",
    ],
)
def test_search_finds_the_member(staff_client, pharmacy, text):
    PharmacyFactory()

    members = list_items(staff_client, "members", q=text)

    assert [member["id"] for member in members] == [str(pharmacy.member_id)]


@pytest.mark.parametrize("text", ["%", "_", "\\", "'"])
def test_search_text_is_not_a_pattern(staff_client, pharmacy, text):
    assert list_items(staff_client, "members", q=text) == []


def test_broad_search_is_not_cut_at_the_match_limit(staff_client, monkeypatch):
    monkeypatch.setattr(member_search, "BROAD_MATCH_COUNT", 2)
    PharmacyFactory(name="Lale Eczanesi", member__email="first@ornek.example")
    PharmacyFactory(name="Çınar Eczanesi", member__email="second@ornek.example")
    PharmacyFactory(name="Mor Lale Eczanesi", member__email="third@ornek.example")
    MemberFactory(email="lale@ornek.example")

    members = list_items(staff_client, "members", q="lale")

    assert sorted(member["email"] for member in members) == [
        "first@ornek.example",
        "lale@ornek.example",
        "third@ornek.example",
    ]


def test_member_without_an_application_has_no_record(staff_client):
    detail = staff_client.get(f"/staff/members/{MemberFactory().id}").json

    assert (detail["record"], detail["activity"]) == (None, None)


def test_staff_account_is_not_a_member(staff_client):
    assert staff_client.get(f"/staff/members/{StaffFactory().id}").status_code == 404


def test_detail_counts_what_a_suspension_would_affect(staff_client, pharmacy):
    offer = OfferFactory(seller=pharmacy, qty_available=500)
    for status in ("awaiting_payment", "paid", "paid", "confirmed"):
        create_order_with_status(status, offer=offer)

    detail = staff_client.get(f"/staff/members/{pharmacy.member_id}").json

    assert detail["activity"] == {
        "active_offer_count": 1,
        "unpaid_order_count": 1,
        "unshipped_sale_count": 2,
        "unsent_payout_kurus": 395_675,
    }


def test_agent_verifies_a_phone(staff_client, pharmacy):
    verify_phone(staff_client, pharmacy, "+905321112233")

    assert reload_row(pharmacy).phone_verified is True


def test_replaced_phone_is_not_verified(staff_client, pharmacy):
    response = verify_phone(staff_client, pharmacy, "+905329998877")

    assert (response.status_code, reload_row(pharmacy).phone_verified) == (409, False)


def test_history_says_who_decided_what_and_why_newest_first(staff_client):
    applicant = create_applicant()
    verify_phone(staff_client, applicant, applicant.phone)
    decide_first_item(staff_client, "applications", "reject", reason="Belge eksik.")

    decisions = list_items(staff_client, f"members/{applicant.member_id}/decisions")

    assert [(item["action"], item["reason"], item["staff_email"]) for item in decisions] == [
        ("reject_application", "Belge eksik.", "agent@raftan.example"),
        ("verify_phone", None, "agent@raftan.example"),
    ]
