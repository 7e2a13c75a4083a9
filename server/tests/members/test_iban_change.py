import re
from datetime import timedelta

import pytest
import time_machine

from dev.factories import PharmacyFactory
from raftan.clock import get_current_time
from raftan.database import session
from raftan.extensions import mail
from raftan.members.tasks import retry_iban_change_announcements
from raftan.models.members import IbanChange, IbanChangeStatus

CURRENT_IBAN = "TR809999900000000000000001"
NEW_IBAN = "TR599999801234567890123456"
ANNOUNCEMENT_SUBJECT = "Raftan: IBAN değişikliği talebiniz alındı"


@pytest.fixture
def pharmacy():
    return PharmacyFactory(iban=CURRENT_IBAN, member__notify_by_email=False)


@pytest.fixture
def client(create_client, pharmacy):
    return create_client(pharmacy.member)


@pytest.fixture
def code(client, read_mail):
    request_code(client)
    return re.search(r"\d{6}", read_mail()[0].get_content()).group()


def request_code(client, iban=NEW_IBAN):
    return client.post("/me/iban-change/request-code", json={"iban": iban})


def request_change(client, code):
    return client.post("/me/iban-change", json={"iban": NEW_IBAN, "code": code})


def add_change(pharmacy, status, **fields):
    session.add(IbanChange(pharmacy=pharmacy, iban=NEW_IBAN, status=status, **fields))
    session.commit()


def list_announcements(read_mail):
    return [message for message in read_mail() if message["Subject"] == ANNOUNCEMENT_SUBJECT]


def test_change_waits_for_review(client, code):
    pharmacy = request_change(client, code).json["pharmacy"]

    assert pharmacy["iban"] == CURRENT_IBAN
    assert (pharmacy["iban_change"]["iban"], pharmacy["iban_change"]["status"]) == (
        NEW_IBAN,
        "pending",
    )


def test_member_stays_approved(client, code):
    assert request_change(client, code).json["status"] == "approved"


def test_wrong_code_changes_nothing(client, code):
    response = request_change(client, f"{(int(code) + 1) % 10**6:06d}")

    assert response.json["code"] == "wrong_code"
    assert client.get("/me").json["pharmacy"]["iban_change"] is None


def test_sign_in_code_does_not_confirm_a_change(client, pharmacy, read_mail):
    client.post("/auth/request-code", json={"email": pharmacy.member.email})
    sign_in_code = re.search(r"\d{6}", read_mail()[0].get_content()).group()

    assert request_change(client, sign_in_code).json["code"] == "expired_code"


def test_code_is_single_use(client, code):
    request_change(client, code)
    client.delete("/me/iban-change")

    assert request_change(client, code).json["code"] == "expired_code"


def test_code_requests_are_rate_limited(client, settings):
    settings.code_rate_limit_per_email = "2 per hour"

    assert [request_code(client).status_code for _ in range(3)] == [204, 204, 429]


def test_current_iban_is_refused(client):
    assert request_code(client, CURRENT_IBAN).json["field_errors"] == {
        "iban": "Bu IBAN zaten kayıtlı."
    }


def test_second_pending_change_is_refused(client, pharmacy, code):
    add_change(pharmacy, IbanChangeStatus.PENDING)

    assert request_change(client, code).json["code"] == "iban_change_pending"


def test_change_is_announced_although_notification_mail_is_off(client, code, read_mail):
    request_change(client, code)

    [announcement] = list_announcements(read_mail)
    assert "sonu 3456 olan IBAN" in announcement.get_content()


def test_failed_announcement_is_sent_once_by_the_retry_job(client, code, read_mail, monkeypatch):
    def refuse_connection(_message):
        raise ConnectionRefusedError

    with monkeypatch.context() as patch:
        patch.setattr(mail, "send", refuse_connection)
        request_change(client, code)
    assert list_announcements(read_mail) == []

    with time_machine.travel(get_current_time() + timedelta(minutes=5)):
        retry_iban_change_announcements()
        retry_iban_change_announcements()

    assert len(list_announcements(read_mail)) == 1


def test_pending_change_can_be_withdrawn(client, pharmacy):
    add_change(pharmacy, IbanChangeStatus.PENDING)

    assert client.delete("/me/iban-change").json["pharmacy"]["iban_change"] is None


def test_decided_change_cannot_be_withdrawn(client, pharmacy):
    add_change(pharmacy, IbanChangeStatus.APPROVED)

    assert client.delete("/me/iban-change").status_code == 409


def test_rejected_change_shows_its_reason(client, pharmacy):
    add_change(pharmacy, IbanChangeStatus.REJECTED, reject_reason="Hesap sahibi farklı.")

    change = client.get("/me").json["pharmacy"]["iban_change"]

    assert change["reject_reason"] == "Hesap sahibi farklı."


def test_later_approval_hides_an_earlier_rejection(client, pharmacy):
    add_change(pharmacy, IbanChangeStatus.REJECTED)
    add_change(pharmacy, IbanChangeStatus.APPROVED)

    assert client.get("/me").json["pharmacy"]["iban_change"] is None
