from datetime import timedelta

import pytest
import time_machine
from kombu.exceptions import OperationalError

from dev.factories import MemberFactory
from raftan.clock import get_current_time
from raftan.database import session
from raftan.i18n import Language
from raftan.models.notifications import Notification, NotificationTopic
from raftan.notifications.socket_push import SocketPushSender
from raftan.notifications.tasks import push_due_notifications, push_notification
from tests.support.database import list_rows, run_concurrently
from tests.support.network import wait_until


def run_sweep_after(**duration):
    with time_machine.travel(get_current_time() + timedelta(**duration)):
        push_due_notifications()


@pytest.fixture
def unavailable_broker(app, monkeypatch):
    def refuse_task(*_):
        raise OperationalError("connection refused")

    monkeypatch.setattr(
        app.extensions["celery"].tasks[push_notification.name], "delay", refuse_task
    )


@pytest.fixture
def failed_push(member, add_notification, gateways):
    gateways.push.is_available = False
    add_notification(member)
    gateways.push.is_available = True


def test_push_is_in_the_members_language(add_notification, gateways):
    add_notification(MemberFactory(language=Language.EN))

    [push] = gateways.push.sent_notifications
    assert (push["title"], push["body"]) == ("Order 1", "₺4,165.00 was paid.")


def test_rolled_back_change_sends_nothing(member, add_notification, gateways):
    add_notification(member, commit=False)

    session.rollback()

    assert (list_rows(Notification), gateways.push.sent_notifications) == ([], [])


def test_sent_push_is_not_repeated(member, add_notification, gateways):
    add_notification(member)

    run_sweep_after(hours=1)

    assert len(gateways.push.sent_notifications) == 1


def test_failed_push_is_logged(member, add_notification, gateways, caplog):
    gateways.push.is_available = False

    add_notification(member)

    assert "send_push failed" in caplog.text


@pytest.mark.parametrize(("seconds", "expected_count"), [(30, 0), (61, 1)])
def test_failed_push_is_retried_after_a_minute(failed_push, gateways, seconds, expected_count):
    run_sweep_after(seconds=seconds)

    assert len(gateways.push.sent_notifications) == expected_count


def test_push_stops_after_the_last_attempt(failed_push, gateways, settings):
    settings.notification_max_attempts = 3
    gateways.push.is_available = False

    for days in range(1, 5):
        run_sweep_after(days=days)

    [notification] = list_rows(Notification)
    assert (notification.push_attempt_count, notification.push_due_at) == (3, None)


def test_read_notification_is_not_retried(failed_push, member, create_client, gateways):
    create_client(member).post("/notifications/read")

    run_sweep_after(minutes=2)

    assert gateways.push.sent_notifications == []


def test_sweep_sends_what_the_broker_refused(
    unavailable_broker, member, add_notification, gateways
):
    add_notification(member)
    assert gateways.push.sent_notifications == []

    push_due_notifications()

    assert len(gateways.push.sent_notifications) == 1


def test_concurrent_sweeps_send_each_push_once(
    unavailable_broker, member, add_notification, gateways
):
    for index in range(20):
        add_notification(member, label=str(index))

    run_concurrently(*[push_due_notifications.run] * 4)

    titles = [push["title"] for push in gateways.push.sent_notifications]
    assert sorted(titles) == sorted(f"Sipariş {index}" for index in range(20))


@pytest.mark.parametrize("topic", ["orders", "listings", "support"])
def test_disabled_topic_reaches_only_the_inbox(add_notification, gateways, topic):
    add_notification(MemberFactory(**{f"notify_{topic}": False}), NotificationTopic(topic))

    assert (len(list_rows(Notification)), gateways.push.sent_notifications) == (1, [])


def test_account_notifications_cannot_be_disabled(add_notification, gateways):
    member = MemberFactory(notify_orders=False, notify_listings=False, notify_support=False)

    add_notification(member, NotificationTopic.ACCOUNT)

    assert len(gateways.push.sent_notifications) == 1


def test_deleted_member_is_not_notified(add_notification):
    add_notification(MemberFactory(email=None, deleted_at=get_current_time()))

    assert list_rows(Notification) == []


def test_socket_push_carries_no_text(member, create_client, connect_socket):
    socket = connect_socket(create_client(member))

    SocketPushSender().send_notification(member.id, "Title", "Body", {"notification_id": "1"})

    assert wait_until(lambda: socket.events) == [("notification", {"notification_id": "1"})]
