from datetime import datetime, timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook

from dev.factories import OfferFactory
from dev.order_factories import create_order_with_status
from raftan.clock import ISTANBUL
from raftan.database import session
from raftan.i18n import Language
from raftan.models.disputes import DisputeReason
from raftan.orders.disputes import accept_dispute, report_problem
from raftan.payments.refunds import schedule_refund
from tests.support.transfers import create_due_payout, create_payout, run_transfer_jobs

JANUARY = "/wallet/statements/2027/1"


@pytest.fixture
def partly_refunded_order(buyer, offer, clock):
    """49 × ₺85,00 with one unit refunded, paid out in January."""
    order = create_order_with_status("delivered", buyer, offer)
    report_problem(buyer, order.id, DisputeReason.DAMAGED, "Ezik", (), {order.lines[0].id: 1})
    accept_dispute(offer.seller, order.id)
    clock.shift(timedelta(days=1))
    run_transfer_jobs()
    return order


def download_workbook(client):
    return load_workbook(BytesIO(client.get(f"{JANUARY}/workbook").data))


def test_sales_add_up_to_the_payout(seller_client, partly_refunded_order):
    assert seller_client.get(JANUARY).json["sales"] == {
        "entry_count": 1,
        "goods_kurus": 416_500,
        "refunded_goods_kurus": 8500,
        "commission_kurus": 20_400,
        "withholding_kurus": 0,
        "total_kurus": 387_600,
        "vat_totals": [
            {"vat_percent": 20, "net_kurus": 340_000, "vat_kurus": 68_000, "gross_kurus": 408_000}
        ],
    }


def test_partial_refund_lists_only_the_refunded_unit(buyer_client, partly_refunded_order):
    assert buyer_client.get(JANUARY).json["refunds"] == {
        "entry_count": 1,
        "goods_kurus": 8500,
        "shipping_kurus": 0,
        "overpayment_kurus": 0,
        "total_kurus": 8500,
        "vat_totals": [
            {"vat_percent": 20, "net_kurus": 7083, "vat_kurus": 1417, "gross_kurus": 8500}
        ],
    }


def test_full_refund_includes_shipping(buyer_client, buyer, offer):
    create_order_with_status("cancelled", buyer, offer)

    refunds = buyer_client.get(JANUARY).json["refunds"]

    assert (refunds["goods_kurus"], refunds["shipping_kurus"]) == (416_500, 6490)
    assert refunds["total_kurus"] == 422_990


def test_refund_of_a_second_charge_is_an_overpayment(buyer_client, buyer, offer):
    order = create_order_with_status("paid", buyer, offer)
    schedule_refund(order.checkout_id, "pay_second", None, 422_990)
    session.commit()

    refunds = buyer_client.get(JANUARY).json["refunds"]

    assert (refunds["overpayment_kurus"], refunds["total_kurus"]) == (422_990, 422_990)
    assert refunds["vat_totals"] == []


def test_purchases_are_split_by_vat_rate(buyer_client, buyer, offer):
    supplement = OfferFactory(seller=offer.seller, product__vat_percent=1)
    create_order_with_status("paid", buyer, lines=[(offer, 6), (supplement, 1)])

    purchases = buyer_client.get(JANUARY).json["purchases"]

    assert purchases["total_kurus"] == 76_490
    assert purchases["vat_totals"] == [
        {"vat_percent": 1, "net_kurus": 9901, "vat_kurus": 99, "gross_kurus": 10_000},
        {"vat_percent": 20, "net_kurus": 50_000, "vat_kurus": 10_000, "gross_kurus": 60_000},
    ]


def test_unpaid_order_is_not_a_purchase(buyer_client, buyer, offer):
    create_order_with_status("awaiting_payment", buyer, offer)

    assert buyer_client.get(JANUARY).json["purchases"]["entry_count"] == 0


def test_unsent_payout_is_not_a_sale(seller_client, offer):
    create_payout(offer=offer)

    assert seller_client.get(JANUARY).json["sales"]["entry_count"] == 0


def test_month_starts_at_midnight_in_istanbul(seller_client, offer):
    create_due_payout(offer=offer)
    run_transfer_jobs(datetime(2027, 1, 1, 0, 30, tzinfo=ISTANBUL))

    assert seller_client.get("/wallet/statements/2026/12").json["sales"]["total_kurus"] == 0
    assert seller_client.get(JANUARY).json["sales"]["total_kurus"] == 395_675


def test_first_month_is_that_of_the_first_order(seller_client, offer):
    create_due_payout(offer=offer)

    assert seller_client.get(JANUARY).json["first_month"] == "2026-12-01"


def test_each_party_sees_only_its_own_side(seller_client, buyer_client, partly_refunded_order):
    sections = ("sales", "purchases", "refunds")
    seller_statement, buyer_statement = seller_client.get(JANUARY), buyer_client.get(JANUARY)

    assert [seller_statement.json[name]["entry_count"] for name in sections] == [1, 0, 0]
    assert [buyer_statement.json[name]["entry_count"] for name in sections] == [0, 1, 1]


@pytest.mark.parametrize("period", ["2027/0", "2027/13", "0/1", "99999/1"])
def test_impossible_month_is_not_found(seller_client, period):
    assert seller_client.get(f"/wallet/statements/{period}").status_code == 404


def test_workbook_lists_each_payout_in_lira(seller_client, buyer, partly_refunded_order):
    header, row = download_workbook(seller_client)["Satışlar"].values

    assert row[0].date().isoformat() == "2027-01-12"
    assert dict(zip(header[1:], row[1:], strict=True)) == {
        "Sipariş no": partly_refunded_order.number,
        "Eczane": "Çınar Eczanesi",
        "Vergi no": buyer.tax_no,
        "Ürünler": 4165,
        "Alıcıya iade": 85,
        "Komisyon": 204,
        "Stopaj": 0,
        "Hesabınıza gönderilen": 3876,
    }


def test_workbook_summary_has_the_totals(buyer_client, partly_refunded_order):
    rows = download_workbook(buyer_client)["Özet"].values

    amounts = {row[0]: row[1] for row in rows}
    assert (amounts["Kartla ödenen"], amounts["Kartınıza iade edilen"]) == (4229.9, 85)


@pytest.mark.parametrize(
    ("product_name", "expected_text"),
    [
        ("=1+1", "=1+1"),
        ("<b>x", "<b>x"),
        ("#N/A", "#N/A"),
        ("Işıl Göğüs Pedi İÇŞ", "Işıl Göğüs Pedi İÇŞ"),
        ("Krem\x0b50\uffffml", "Krem 50 ml"),
    ],
)
def test_product_name_stays_text(buyer_client, buyer, product_name, expected_text):
    create_order_with_status("paid", buyer, OfferFactory(product__name=product_name))

    cell = download_workbook(buyer_client)["Alınan ürünler"]["E2"]

    assert (cell.value, cell.data_type) == (expected_text, "s")


def test_workbook_is_in_the_members_language(buyer_client, buyer):
    buyer.member.language = Language.EN
    session.commit()

    assert download_workbook(buyer_client).sheetnames[:3] == ["Summary", "Sales", "Products sold"]


def test_workbook_downloads_are_rate_limited(seller_client, settings):
    settings.workbook_rate_limit_per_member = "1 per hour"
    download_workbook(seller_client)

    assert seller_client.get(f"{JANUARY}/workbook").status_code == 429
