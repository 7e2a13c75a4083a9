from datetime import UTC, datetime, timedelta

import pytest

from dev.order_factories import create_order_with_status
from raftan.gateways.carrier import CarrierStatus
from raftan.models.disputes import Dispute
from raftan.models.orders import OrderStatus
from raftan.orders.tasks import confirm_delivered_orders, resolve_stalled_orders
from tests.support.database import list_rows, reload_row, run_concurrently
from tests.support.orders import list_notification_bodies, list_payout_amounts, list_refund_amounts

REMINDER = "Bir sorun varsa şimdi bildirin. Otomatik onay günü 18 Ocak."
# The tenth business day after Monday 11 January ends at midnight in Istanbul.
BEFORE_STALLED = datetime(2027, 1, 25, 20, 59, tzinfo=UTC)
STALLED = datetime(2027, 1, 25, 21, 0, tzinfo=UTC)


@pytest.mark.parametrize(
    ("elapsed", "payouts"), [(timedelta(days=7, minutes=-1), []), (timedelta(days=7), [395_675])]
)
def test_order_is_confirmed_7_days_after_delivery(time_machine, elapsed, payouts):
    create_order_with_status("delivered")
    time_machine.shift(elapsed)

    confirm_delivered_orders()

    assert list_payout_amounts() == payouts


def test_shipped_order_is_not_confirmed_automatically(time_machine):
    order = create_order_with_status("shipped")
    time_machine.shift(timedelta(days=8))

    confirm_delivered_orders()

    assert reload_row(order).status is OrderStatus.SHIPPED


@pytest.mark.parametrize(("day_count", "reminder_count"), [(4, 0), (5, 1), (7, 0)])
def test_reminder_is_sent_once_from_day_5_until_confirmation(
    time_machine, day_count, reminder_count
):
    order = create_order_with_status("delivered")
    time_machine.shift(timedelta(days=day_count))

    run_concurrently(confirm_delivered_orders, confirm_delivered_orders)

    assert list_notification_bodies(order.buyer).count(REMINDER) == reminder_count


@pytest.mark.parametrize("status", ["paid", "shipped"])
def test_order_is_not_stalled_within_10_business_days(time_machine, status):
    order = create_order_with_status(status)
    time_machine.move_to(BEFORE_STALLED)

    resolve_stalled_orders()

    assert reload_row(order).status == status


@pytest.mark.parametrize("status", ["paid", "shipped"])
def test_order_that_the_carrier_never_took_is_refunded_once(time_machine, status):
    order = create_order_with_status(status)
    time_machine.move_to(STALLED)

    run_concurrently(resolve_stalled_orders, resolve_stalled_orders)

    assert (reload_row(order).status, list_refund_amounts()) == ("cancelled", [422_990])


def test_undelivered_order_is_disputed_once(time_machine, gateways):
    order = create_order_with_status("shipped")
    gateways.carrier.set_status(order.shipment.id, CarrierStatus.IN_TRANSIT)
    time_machine.move_to(STALLED)

    run_concurrently(resolve_stalled_orders, resolve_stalled_orders)

    assert [dispute.reason for dispute in list_rows(Dispute)] == ["undelivered"]


def test_stalled_order_reaches_staff_when_the_carrier_is_down(time_machine, fake_store):
    order = create_order_with_status("shipped")
    time_machine.move_to(STALLED)
    fake_store.schedule_fault("get_status", "unavailable")

    resolve_stalled_orders()

    assert reload_row(order).status is OrderStatus.DISPUTED
