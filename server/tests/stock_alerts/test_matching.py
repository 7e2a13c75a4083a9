from datetime import timedelta

import pytest
import time_machine

from dev.factories import OfferFactory, PharmacyFactory, ProductFactory
from raftan.clock import get_current_date, get_current_time
from raftan.database import session
from raftan.models.members import MemberStatus
from raftan.models.notifications import Notification
from raftan.models.offers import OfferStatus
from raftan.stock_alerts import announcements
from raftan.stock_alerts.tasks import match_stock_alerts
from tests.support.database import list_rows, run_concurrently
from tests.support.stock_imports import build_rows


@pytest.fixture
def collect_notifications(buyer):
    """Return a function that runs the job and lists all of the buyer's notifications."""

    def run_job():
        match_stock_alerts()
        return list_rows(Notification, member_id=buyer.member_id)

    return run_job


@pytest.fixture
def change_price(create_client):
    def patch_tiers(offer, price_kurus):
        body = {"tiers": [{"min_qty": 1, "unit_price_kurus": price_kurus}]}
        response = create_client(offer.seller.member).patch(f"/offers/{offer.id}", json=body)
        assert response.status_code == 200

    return patch_tiers


def change_status(offer, status):
    offer.status = status
    session.commit()


def test_new_offer_notifies_with_its_price(follow_products, product, collect_notifications):
    follow_products(product)
    offer = OfferFactory(product=product)

    [notification] = collect_notifications()

    assert (notification.body, notification.target, notification.target_id) == (
        "Vitanova D3 K2 Damla 20 ml: ₺75,00 (50+ adet).",
        "offer",
        offer.id,
    )


def test_offer_notifies_once(follow_products, product, change_price, collect_notifications):
    follow_products(product)
    offer = OfferFactory(product=product)
    collect_notifications()
    change_price(offer, 6000)

    assert len(collect_notifications()) == 1


@pytest.mark.parametrize(("max_price", "expected_count"), [(7499, 0), (7500, 1)])
def test_maximum_price_is_inclusive(
    follow_products, product, collect_notifications, max_price, expected_count
):
    follow_products(product, max_unit_price_kurus=max_price)
    OfferFactory(product=product)

    assert len(collect_notifications()) == expected_count


@pytest.mark.parametrize("status", [OfferStatus.DRAFT, OfferStatus.PAUSED, OfferStatus.SOLD_OUT])
def test_offer_off_the_market_does_not_notify(
    follow_products, product, collect_notifications, status
):
    follow_products(product)
    OfferFactory(product=product, status=status)

    assert collect_notifications() == []


def test_own_offer_does_not_notify(follow_products, product, buyer, collect_notifications):
    follow_products(product)
    OfferFactory(product=product, seller=buyer)

    assert collect_notifications() == []


def test_suspended_member_is_not_notified(follow_products, product, buyer, collect_notifications):
    follow_products(product)
    buyer.member.status = MemberStatus.SUSPENDED
    OfferFactory(product=product)

    assert collect_notifications() == []


def test_preexisting_offer_does_not_notify(follow_products, collect_notifications):
    follow_products(OfferFactory().product)

    assert collect_notifications() == []


@pytest.mark.parametrize("max_price", [None, 8000])
def test_saving_an_unchanged_alert_keeps_a_new_offers_notification(
    follow_products, product, collect_notifications, max_price
):
    follow_products(product, max_unit_price_kurus=max_price)
    OfferFactory(product=product)

    follow_products(product, max_unit_price_kurus=max_price)

    assert len(collect_notifications()) == 1


@pytest.mark.parametrize("max_price", [None, 7000])
def test_price_drop_of_an_old_offer_notifies(
    follow_products, change_price, collect_notifications, max_price
):
    offer = OfferFactory(updated_at=get_current_time() - timedelta(days=3))
    follow_products(offer.product, max_unit_price_kurus=max_price)
    collect_notifications()
    change_price(offer, 7000)

    [notification] = collect_notifications()

    assert notification.body == "Vitanova D3 K2 Damla 20 ml: ₺70,00."


def test_resumed_offer_notifies(follow_products, collect_notifications):
    offer = OfferFactory()
    follow_products(offer.product)
    change_status(offer, OfferStatus.PAUSED)
    collect_notifications()
    change_status(offer, OfferStatus.ACTIVE)

    assert len(collect_notifications()) == 1


def test_offers_of_one_product_notify_with_the_cheapest(
    follow_products, product, collect_notifications
):
    follow_products(product)
    _, cheapest, _ = (
        OfferFactory(product=product, tiers=[(1, price)]) for price in (9000, 7000, 8000)
    )

    [notification] = collect_notifications()

    assert notification.target_id == cheapest.id


def test_offers_of_many_products_send_one_summary(follow_products, collect_notifications):
    products = ProductFactory.create_batch(4)
    follow_products(*products)
    for product in products:
        OfferFactory(product=product)

    [notification] = collect_notifications()

    assert (notification.title, notification.target, notification.email_due_at) == (
        "Beklediğiniz 4 ürün satışta",
        "stock_alerts",
        None,
    )


def test_repeated_stock_import_sends_one_summary(
    create_client, follow_products, collect_notifications
):
    products = ProductFactory.create_batch(3)
    follow_products(*products)
    expiry = (get_current_date() + timedelta(days=400)).isoformat()
    rows = build_rows(*({"gtin": product.gtin, "expiry": expiry} for product in products))
    body = {"rows": rows, "tiers": [{"min_qty": 1, "discount_percent": 10}]}
    seller_client = create_client(PharmacyFactory().member)
    seller_client.post("/stock-imports", json=body)
    collect_notifications()

    seller_client.post("/stock-imports", json=body)

    assert [item.title for item in collect_notifications()] == ["Beklediğiniz 3 ürün satışta"]


def test_two_workers_notify_once(follow_products, product):
    follow_products(product)
    OfferFactory(product=product)

    run_concurrently(match_stock_alerts, match_stock_alerts)

    assert len(list_rows(Notification)) == 1


def test_offer_committed_after_a_later_scan_notifies(
    follow_products, product, collect_notifications
):
    follow_products(product)
    collect_notifications()
    OfferFactory(product=product, updated_at=get_current_time() - timedelta(minutes=5))

    assert len(collect_notifications()) == 1


def test_offer_listed_during_worker_downtime_notifies(
    follow_products, product, collect_notifications
):
    follow_products(product)
    collect_notifications()
    OfferFactory(product=product)

    with time_machine.travel(get_current_time() + timedelta(days=2)):
        assert len(collect_notifications()) == 1


def test_failed_notification_is_retried(
    follow_products, product, collect_notifications, monkeypatch
):
    follow_products(product)
    OfferFactory(product=product)
    with monkeypatch.context() as patch:
        patch.delattr(announcements, "notify_member")
        assert collect_notifications() == []

    assert len(collect_notifications()) == 1
