from datetime import date, datetime

import pytest

from dev.factories import OfferFactory
from raftan.clock import ISTANBUL
from raftan.models.notifications import Notification
from raftan.models.offers import OfferStatus, PauseReason
from raftan.offers.stock import restore_stock
from raftan.offers.tasks import announce_auto_pauses, pause_expiring_offers
from tests.support.database import list_rows, reload_row
from tests.support.listings import get_date_in


@pytest.mark.parametrize(("day_count", "expected_reason"), [(29, PauseReason.EXPIRY), (30, None)])
def test_offer_is_paused_under_30_days(day_count, expected_reason):
    offer = OfferFactory(expiry_date=get_date_in(day_count))

    pause_expiring_offers()

    assert reload_row(offer).pause_reason is expected_reason


def test_pause_notifies_the_seller_once():
    offer = OfferFactory(expiry_date=get_date_in(29))

    pause_expiring_offers()
    pause_expiring_offers()

    assert [notification.target_id for notification in list_rows(Notification)] == [offer.id]


@pytest.mark.parametrize(("day_count", "expected_count"), [(36, 1), (37, 0)])
def test_notice_comes_once_a_week_before_the_pause(day_count, expected_count):
    OfferFactory(expiry_date=get_date_in(day_count))

    announce_auto_pauses()
    announce_auto_pauses()

    assert len(list_rows(Notification)) == expected_count


def test_notice_groups_a_sellers_offers_and_names_the_day(seller, time_machine):
    time_machine.move_to(datetime(2027, 2, 23, 9, tzinfo=ISTANBUL))
    OfferFactory.create_batch(3, seller=seller, expiry_date=date(2027, 3, 31))

    announce_auto_pauses()

    [notification] = list_rows(Notification)
    assert notification.body.startswith("3 ilanınız 2 Mart gününden")


def test_changed_expiry_gets_a_new_notice(client, seller):
    offer = OfferFactory(seller=seller, expiry_date=get_date_in(33))
    announce_auto_pauses()
    client.patch(f"/offers/{offer.id}", json={"expiry_date": get_date_in(35).isoformat()})

    announce_auto_pauses()

    assert len(list_rows(Notification)) == 2


def test_restored_stock_does_not_reactivate_an_expiring_offer():
    offer = OfferFactory(expiry_date=get_date_in(29), qty_available=0, status=OfferStatus.SOLD_OUT)

    restore_stock(offer, 2)

    assert offer.pause_reason is PauseReason.EXPIRY
