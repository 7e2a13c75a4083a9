from datetime import timedelta

import pytest

from dev.factories import MemberFactory, PharmacyFactory, create_iban
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.members import MemberStatus
from raftan.models.notifications import Notification
from raftan.models.staff import StaffDecision
from raftan.models.uploads import Upload
from tests.support.database import list_rows, reload_row
from tests.support.network import wait_until
from tests.support.staff import (
    create_applicant,
    decide_first_item,
    decide_item,
    list_items,
    prepare_decision,
    race_requests,
)

QUEUE = "applications"


def list_names(client, **query):
    return [item["record"]["pharmacy"]["name"] for item in list_items(client, QUEUE, **query)]


def get_first_flags(client):
    return list_items(client, QUEUE)[0]["record"]["flags"]


def test_queue_is_oldest_first(staff_client):
    create_applicant(name="Yeni")
    create_applicant(name="Eski", submitted_at=get_current_time() - timedelta(days=1))

    assert list_names(staff_client) == ["Eski", "Yeni"]


def test_queue_omits_members_without_a_pending_application(staff_client):
    MemberFactory()
    PharmacyFactory()
    PharmacyFactory(member__status=MemberStatus.REJECTED)
    create_applicant(member__deleted_at=get_current_time())

    assert list_names(staff_client) == []


def test_search_narrows_the_queue(staff_client):
    create_applicant(name="Güneş Eczanesi")
    create_applicant(name="Lale Eczanesi")

    assert list_names(staff_client, q="gunes") == ["Güneş Eczanesi"]


def test_application_names_its_license_document(staff_client):
    pharmacy = create_applicant(license_doc_path="a1")
    session.add(
        Upload(
            owner_id=pharmacy.member_id,
            path="a1",
            file_name="ruhsat.pdf",
            content_type="application/pdf",
            size_bytes=100,
        )
    )
    session.commit()

    [application] = list_items(staff_client, QUEUE)

    assert application["record"]["license_document"]["file_name"] == "ruhsat.pdf"


@pytest.mark.parametrize(("tax_no", "expected"), [("4540536920", True), ("4540536921", False)])
def test_tax_check_digit_is_flagged(staff_client, tax_no, expected):
    create_applicant(tax_no=tax_no)

    assert get_first_flags(staff_client)["is_tax_no_valid"] is expected


@pytest.mark.parametrize(
    ("shared_field", "expected_counts"),
    [
        ({}, (0, 0, 0)),
        ({"license_no": "3401928"}, (1, 0, 0)),
        ({"tax_no": "4540536920"}, (0, 1, 0)),
        ({"iban": create_iban(7)}, (0, 0, 1)),
    ],
)
def test_duplicates_are_counted(staff_client, shared_field, expected_counts):
    create_applicant(**shared_field)
    create_applicant(**shared_field)

    flags = get_first_flags(staff_client)

    assert (
        flags["duplicate_license_count"],
        flags["duplicate_tax_no_count"],
        flags["duplicate_iban_count"],
    ) == expected_counts


@pytest.mark.parametrize(
    ("other_status", "expected"), [(MemberStatus.SUSPENDED, True), (MemberStatus.PENDING, False)]
)
def test_only_a_verified_pharmacy_uses_a_license(staff_client, other_status, expected):
    create_applicant(license_no="3401928")
    PharmacyFactory(license_no="3401928", member__status=other_status)

    assert get_first_flags(staff_client)["is_license_in_use"] is expected


def test_approved_applicant_can_trade(staff_client, create_client):
    applicant_client = create_client(create_applicant().member)

    decide_first_item(staff_client, QUEUE, "approve")

    assert applicant_client.get("/cart").status_code == 200


def test_approval_reaches_the_open_app(staff_client, create_client, connect_socket):
    socket = connect_socket(create_client(create_applicant().member))

    decide_first_item(staff_client, QUEUE, "approve")

    assert wait_until(lambda: ("changed", {"resource": "me", "id": None}) in socket.events)


def test_approval_notifies_the_applicant(staff_client):
    pharmacy = create_applicant()

    decide_first_item(staff_client, QUEUE, "approve")

    [notification] = list_rows(Notification, member_id=pharmacy.member_id)
    assert notification.title == "Başvurunuz onaylandı"


def test_rejected_applicant_reads_the_reason(staff_client, create_client):
    applicant_client = create_client(create_applicant().member)

    decide_first_item(staff_client, QUEUE, "reject", reason="Belge {okunmuyor}.")

    member = applicant_client.get("/me").json
    assert (member["status"], member["reject_reason"]) == ("rejected", "Belge {okunmuyor}.")


def test_rejection_needs_a_reason(staff_client):
    create_applicant()

    response = decide_first_item(staff_client, QUEUE, "reject", reason="  ")

    assert response.json["field_errors"] == {"reason": "Bu alanı doldurun."}


@pytest.mark.parametrize(
    ("field", "value"),
    [("iban", create_iban(7)), ("license_doc_path", "b2"), ("license_no", "12345")],
)
def test_application_that_changed_during_the_review_is_not_approved(staff_client, field, value):
    pharmacy = create_applicant()
    [reviewed_application] = list_items(staff_client, QUEUE)
    setattr(pharmacy, field, value)
    session.commit()

    response = decide_item(staff_client, QUEUE, reviewed_application, "approve")

    assert (response.status_code, response.json["code"]) == (409, "stale_version")
    assert reload_row(pharmacy.member).status is MemberStatus.PENDING


def test_license_of_an_approved_pharmacy_is_refused(staff_client):
    PharmacyFactory(license_no="3401928")
    create_applicant(license_no="3401928")

    response = decide_first_item(staff_client, QUEUE, "approve")

    assert (response.status_code, response.json["code"]) == (409, "license_in_use")


def test_second_of_two_simultaneous_decisions_conflicts(staff_client, other_staff_client):
    create_applicant()
    [application] = list_items(staff_client, QUEUE)

    status_codes = race_requests(
        prepare_decision(staff_client, QUEUE, application, "approve"),
        prepare_decision(other_staff_client, QUEUE, application, "reject", reason="Eksik."),
    )

    assert sorted(status_codes) == [204, 409]
    assert len(list_rows(StaffDecision)) == 1


def test_simultaneous_approvals_of_one_license_admit_one(staff_client, other_staff_client):
    pharmacies = [create_applicant(license_no="3401928") for _ in range(2)]
    first, second = list_items(staff_client, QUEUE)

    status_codes = race_requests(
        prepare_decision(staff_client, QUEUE, first, "approve"),
        prepare_decision(other_staff_client, QUEUE, second, "approve"),
    )

    assert sorted(status_codes) == [204, 409]
    statuses = sorted(reload_row(pharmacy.member).status for pharmacy in pharmacies)
    assert statuses == ["approved", "pending"]
