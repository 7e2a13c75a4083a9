"""The fault run's checks report each kind of damage, and its faults hit running trades."""

from datetime import timedelta
from functools import partial
from types import SimpleNamespace
from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from dev.order_factories import create_order_with_status
from faults import checks, run
from faults.deadlines import MAX_WAIT, shorten_deadlines
from raftan.clock import get_current_time
from raftan.database import session
from raftan.gateways.errors import GatewayTimeoutError
from raftan.models.notifications import Notification
from raftan.models.offers import Offer
from raftan.models.orders import OrderEvent, OrderStatus
from raftan.notifications.tasks import email_unread_notifications
from tests.support.network import wait_until
from tests.support.orders import DISPUTE_BODY, SHIPMENT_BODY
from tests.support.transfers import create_due_payout, run_transfer_jobs

INITIAL_STOCK = 120


@pytest.fixture
def order(settings):
    settings.unread_notification_email_minutes = 0
    return create_order_with_status("shipped")


def commit_statement(statement):
    session.execute(statement)
    session.commit()
    session.expunge_all()


@pytest.mark.parametrize(
    ("status", "actions"),
    [
        (OrderStatus.CANCELLED, [("seller", "cancel", None)]),
        (
            OrderStatus.CONFIRMED,
            [("seller", "shipment", SHIPMENT_BODY), ("buyer", "confirm", None)],
        ),
        (
            OrderStatus.REFUNDED,
            [
                ("seller", "shipment", SHIPMENT_BODY),
                ("buyer", "dispute", DISPUTE_BODY),
                ("seller", "dispute/accept", None),
            ],
        ),
    ],
)
def test_complete_trade_has_no_violation(
    create_client, settings, fake_store, mail_directory, time_machine, status, actions
):
    settings.unread_notification_email_minutes = 0
    order = create_order_with_status("paid")
    for party, action, body in actions:
        create_client(getattr(order, party).member).post(f"/orders/{order.id}/{action}", json=body)
    time_machine.move_to(get_current_time() + timedelta(days=14))
    run_transfer_jobs()
    email_unread_notifications()
    session.expunge_all()

    violations = [
        *checks.check_orders({order.id: status}),
        *checks.check_money(),
        *checks.check_stock(INITIAL_STOCK),
        *checks.check_labels(fake_store),
        *checks.check_order_notifications(),
        *checks.check_pushes(),
        *checks.check_mail(mail_directory),
    ]

    assert violations == []


def test_order_with_another_status_is_reported(order):
    assert list(checks.check_orders({order.id: OrderStatus.CONFIRMED})) == [
        f"order {order.id} has status=shipped, expected confirmed"
    ]


def test_skipped_status_is_reported(order):
    commit_statement(delete(OrderEvent).filter_by(status=OrderStatus.PAID))

    assert list(checks.check_orders({order.id: OrderStatus.SHIPPED})) == [
        f"order {order.id} went from awaiting_payment to shipped"
    ]


def test_unsent_payout_is_reported():
    payout = create_due_payout()

    assert list(checks.check_money()) == [f"Payout {payout.id} has status=scheduled"]


def test_lost_unit_is_reported(order):
    commit_statement(update(Offer).values(qty_available=70))

    assert len(list(checks.check_stock(INITIAL_STOCK))) == 1


def test_second_label_is_reported(order, fake_store):
    fake_store.update_document("shipments", order.shipment.id, label_count=2)

    assert list(checks.check_labels(fake_store)) == ["the carrier issued 2 labels for one shipment"]


def test_lost_notification_is_reported(order):
    commit_statement(delete(Notification).filter_by(member_id=order.buyer.member_id))

    assert list(checks.check_order_notifications()) == [
        f"order {order.id} has 1 notifications, expected 2"
    ]


def test_abandoned_push_is_reported(order):
    commit_statement(update(Notification).values(push_attempt_count=10))

    assert len(list(checks.check_pushes())) == 2


def test_unmailed_notification_is_reported(order, mail_directory):
    assert len(list(checks.check_mail(mail_directory))) == 2


def test_wait_for_an_unanswered_label_request_is_shortened(
    create_client, gateways, monkeypatch, time_machine
):
    order = create_order_with_status("paid")
    ship = partial(
        create_client(order.seller.member).post, f"/orders/{order.id}/shipment", json=SHIPMENT_BODY
    )
    with monkeypatch.context() as patch:
        patch.setattr(gateways.carrier, "create_shipment", Mock(side_effect=GatewayTimeoutError))
        ship()

    shorten_deadlines()

    time_machine.move_to(get_current_time() + MAX_WAIT)
    assert ship().status_code == 200


def test_trades_continue_until_the_last_fault_has_ended(monkeypatch):
    monkeypatch.setattr(run, "POLL_INTERVAL_SECONDS", 0)
    monkeypatch.setattr(
        run, "create_market", lambda _: SimpleNamespace(buyers=[None], push_receivers=[])
    )
    monkeypatch.setattr(run, "run_trade", lambda *_: (uuid4(), OrderStatus.CONFIRMED))
    fault_run = run.FaultRun(SimpleNamespace(api_urls=[]), seed=1)

    def wait_for_more_trades():
        trade_count = len(fault_run.expected_statuses)
        return wait_until(lambda: len(fault_run.expected_statuses) > trade_count + 1)

    fault_run.run_trades(1, [(100, wait_for_more_trades)])

    assert len(fault_run.expected_statuses) > 1
