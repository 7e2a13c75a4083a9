from datetime import datetime, timedelta

import pytest

from dev.factories import PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.clock import ISTANBUL
from raftan.database import session
from raftan.models.members import IbanChange, MemberStatus
from tests.support.database import record_queries
from tests.support.transfers import create_due_payout, create_payout, run_transfer_jobs


@pytest.mark.parametrize(
    ("status", "expected_kurus"),
    [
        ("awaiting_payment", 0),
        ("paid", 395_675),
        ("shipped", 395_675),
        ("delivered", 395_675),
        ("disputed", 395_675),
        ("confirmed", 0),
        ("refunded", 0),
        ("cancelled", 0),
    ],
)
def test_held_amount_counts_open_sales(seller_client, offer, status, expected_kurus):
    create_order_with_status(status, offer=offer)

    assert seller_client.get("/wallet").json["held_kurus"] == expected_kurus


def test_confirmed_sale_is_pending_until_the_next_business_day(seller_client, offer):
    create_payout(offer=offer)

    wallet = seller_client.get("/wallet").json

    assert (wallet["pending_kurus"], wallet["pending_date"]) == (395_675, "2027-01-12")


def test_pending_date_of_an_overdue_payout_is_today(seller_client, offer):
    create_due_payout(offer=offer)

    assert seller_client.get("/wallet").json["pending_date"] == "2027-01-11"


def test_failed_payout_is_delayed_and_not_pending(seller_client, offer, fake_store):
    create_due_payout(offer=offer)
    fake_store.schedule_fault("create_payout", "rejected")
    run_transfer_jobs()

    wallet = seller_client.get("/wallet").json

    assert (wallet["pending_kurus"], wallet["delayed_kurus"]) == (0, 395_675)


def test_iban_change_replaces_the_pending_date_with_a_hold(seller_client, offer):
    create_payout(offer=offer)
    session.add(IbanChange(pharmacy=offer.seller, iban="TR809999900000000000000001"))
    session.commit()

    wallet = seller_client.get("/wallet").json

    assert (wallet["hold_reason"], wallet["pending_date"]) == ("iban_change", None)


def test_suspended_member_sees_the_hold(seller_client, offer):
    offer.seller.member.status = MemberStatus.SUSPENDED
    session.commit()

    assert seller_client.get("/wallet").json["hold_reason"] == "suspension"


def test_applicant_has_no_wallet(create_client):
    applicant = PharmacyFactory(member__status=MemberStatus.PENDING)

    assert create_client(applicant.member).get("/wallet").status_code == 403


def test_wallet_excludes_other_members_sales(buyer_client, buyer, offer):
    create_order_with_status("paid", buyer, offer)
    create_payout(buyer=buyer, offer=offer)

    wallet = buyer_client.get("/wallet").json

    assert (wallet["held_kurus"], wallet["pending_kurus"], wallet["payouts"]["items"]) == (0, 0, [])


def test_earnings_count_in_the_istanbul_month_of_the_payout(seller_client, offer):
    create_due_payout(offer=offer)
    run_transfer_jobs(datetime(2027, 1, 1, 0, 30, tzinfo=ISTANBUL))

    earnings = seller_client.get("/wallet").json["monthly_earnings"]

    assert [(entry["month"], entry["amount_kurus"]) for entry in earnings] == [
        ("2026-08-01", 0),
        ("2026-09-01", 0),
        ("2026-10-01", 0),
        ("2026-11-01", 0),
        ("2026-12-01", 0),
        ("2027-01-01", 395_675),
    ]


def test_payout_has_its_breakdown(seller_client, buyer, offer, settings):
    settings.withholding_basis_points = 100
    order = create_payout(buyer=buyer, offer=offer).order

    [payout] = seller_client.get("/wallet").json["payouts"]["items"]

    assert payout["amount_kurus"] == 392_204
    assert payout["order"] == {
        "id": str(order.id),
        "number": order.number,
        "buyer_name": "Çınar Eczanesi",
        "goods_total_kurus": 416_500,
        "refunded_goods_kurus": 0,
        "commission_basis_points": 500,
        "commission_kurus": 20_825,
        "withholding_basis_points": 100,
        "withholding_kurus": 3471,
    }


def test_payouts_page_from_latest_to_oldest(seller_client, offer, clock):
    for _ in range(3):
        create_payout(offer=offer)
        clock.shift(timedelta(days=1))

    first_page = seller_client.get("/wallet/payouts?limit=2").json
    second_page = seller_client.get(f"/wallet/payouts?cursor={first_page['next_cursor']}").json

    dates = [payout["scheduled_for"] for payout in first_page["items"] + second_page["items"]]
    assert dates == ["2027-01-14", "2027-01-13", "2027-01-12"]


def test_query_count_does_not_grow_with_payouts(seller_client, offer):
    for _ in range(3):
        create_payout(offer=offer)

    with record_queries() as statements:
        seller_client.get("/wallet")

    assert len(statements) == 4
