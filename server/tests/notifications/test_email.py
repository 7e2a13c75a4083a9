from datetime import timedelta
from smtplib import SMTPServerDisconnected

import pytest
import time_machine

from dev.factories import MemberFactory
from raftan.clock import get_current_time
from raftan.database import session
from raftan.extensions import mail
from raftan.models.notifications import NotificationTarget, NotificationTopic
from raftan.notifications.tasks import email_unread_notifications
from tests.support.database import run_concurrently


def run_sweep_after(minutes):
    with time_machine.travel(get_current_time() + timedelta(minutes=minutes)):
        email_unread_notifications()


def refuse_message(_message):
    raise SMTPServerDisconnected


@pytest.mark.parametrize(("minutes", "expected_count"), [(14, 0), (16, 1)])
def test_unread_notification_is_mailed_after_15_minutes(
    member, add_notification, read_mail, minutes, expected_count
):
    add_notification(member)

    run_sweep_after(minutes)

    assert len(read_mail(member.email)) == expected_count


def test_notification_is_mailed_once(member, add_notification, read_mail):
    add_notification(member)

    run_sweep_after(16)
    run_sweep_after(60)

    assert len(read_mail(member.email)) == 1


def test_several_notifications_share_one_email(member, add_notification, read_mail):
    add_notification(member, label="1")
    add_notification(member, label="2")

    run_sweep_after(16)

    [message] = read_mail(member.email)
    assert message["subject"] == "Raftan: 2 okunmamış bildiriminiz var"
    assert message.get_content().splitlines()[:4] == [
        "Sipariş 1",
        "₺4.165,00 ödendi.",
        "",
        "Sipariş 2",
    ]


def test_line_break_in_a_title_stays_in_the_subject(member, add_notification, read_mail):
    add_notification(member, label="1\r\nikinci satır")

    run_sweep_after(16)

    assert read_mail(member.email)[0]["subject"] == "Raftan: Sipariş 1 ikinci satır"


def test_read_notification_is_not_mailed(member, add_notification, create_client, read_mail):
    add_notification(member)
    create_client(member).post("/notifications/read")

    run_sweep_after(16)

    assert read_mail(member.email) == []


@pytest.mark.parametrize(("target", "expected_count"), [("listing", 1), ("offer", 0)])
def test_own_listings_are_mailed_and_others_offers_are_not(
    member, add_notification, read_mail, target, expected_count
):
    add_notification(member, NotificationTopic.LISTINGS, NotificationTarget(target))

    run_sweep_after(16)

    assert len(read_mail(member.email)) == expected_count


@pytest.mark.parametrize("preference", ["notify_by_email", "notify_orders"])
def test_disabling_a_preference_stops_a_scheduled_email(
    member, add_notification, read_mail, preference
):
    add_notification(member)
    setattr(member, preference, False)
    session.commit()

    run_sweep_after(16)

    assert read_mail(member.email) == []


def test_failed_email_is_retried(member, add_notification, read_mail, monkeypatch):
    add_notification(member)
    with monkeypatch.context() as patch:
        patch.setattr(mail, "send", refuse_message)
        run_sweep_after(16)
    assert read_mail(member.email) == []

    run_sweep_after(18)

    assert len(read_mail(member.email)) == 1


def test_concurrent_sweeps_mail_each_member_once(add_notification, read_mail, settings):
    settings.unread_notification_email_minutes = 0
    members = MemberFactory.create_batch(5)
    for member in members:
        add_notification(member)

    run_concurrently(*[email_unread_notifications.run] * 3)

    assert [len(read_mail(member.email)) for member in members] == [1, 1, 1, 1, 1]
