from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from dev.factories import MemberFactory, PharmacyFactory, StaffFactory
from raftan.database import session
from raftan.models.members import MemberStatus, Pharmacy
from tests.support.files import post_upload
from tests.support.network import wait_until

EARLIER = datetime(2020, 1, 1, tzinfo=UTC)


def build_application(client, **overrides):
    return {
        "name": " Çınar Eczanesi ",
        "license_no": "3401928",
        "tax_no": "123 456 7890",
        "phone": "0 (555) 000 11 22",
        "city": "İstanbul",
        "district": "Kadıköy",
        "address": "Örnek Mahallesi No: 1",
        "iban": "tr59 9999 8012 3456 7890 1234 56",
        "license_upload_id": post_upload(client).json["id"],
        "accepts_terms": True,
    } | overrides


def submit_application(client, **overrides):
    return client.put("/me/application", json=build_application(client, **overrides))


@pytest.fixture
def client(create_client):
    return create_client(MemberFactory())


@pytest.fixture
def rejected_client(create_client):
    pharmacy = PharmacyFactory(
        member__status=MemberStatus.REJECTED,
        member__reject_reason="Belge okunmuyor.",
        submitted_at=EARLIER,
    )
    return create_client(pharmacy.member)


def test_application_is_stored_in_normalized_form(client):
    submit_application(client)

    pharmacy = client.get("/me").json["pharmacy"]
    assert [pharmacy[name] for name in ("name", "tax_no", "phone", "iban")] == [
        "Çınar Eczanesi",
        "1234567890",
        "+905550001122",
        "TR599999801234567890123456",
    ]


def test_application_is_pending_with_its_document(client):
    member = submit_application(client).json

    assert member["status"] == "pending"
    assert member["pharmacy"]["license_document"]["file_name"] == "ruhsat.pdf"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("name", "a" * 101),
        ("license_no", "1234"),
        ("license_no", "12345678901"),
        ("license_no", "١٢٣٤٥"),
        ("tax_no", "123456789"),
        ("tax_no", "12345678AB"),
        ("phone", "555"),
        ("city", "Atlantis"),
        ("district", "Konak"),
        ("address", ""),
        ("iban", "TR809999900000000000000002"),
        ("license_upload_id", None),
        ("accepts_terms", False),
    ],
)
def test_invalid_field_is_named_and_nothing_is_saved(client, field, value):
    response = submit_application(client, **{field: value})

    assert list(response.json["field_errors"]) == [field]
    assert client.get("/me").json["pharmacy"] is None


def test_applicant_cannot_set_own_status(client):
    assert submit_application(client, status="approved").status_code == 422


def test_licence_number_of_an_approved_pharmacy_is_left_to_the_reviewer(client):
    assert submit_application(client, license_no=PharmacyFactory().license_no).status_code == 200


def test_document_of_another_member_is_refused(client, create_client):
    upload_id = post_upload(create_client(MemberFactory())).json["id"]

    response = submit_application(client, license_upload_id=upload_id)

    assert response.json["code"] == "upload_unavailable"


def test_simultaneous_submissions_create_one_pharmacy(create_client):
    member = MemberFactory()
    clients = [create_client(member) for _ in range(4)]
    body = build_application(clients[0])

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda client: client.put("/me/application", json=body), clients)

    assert [response.status_code for response in responses] == [200] * 4
    assert len(session.scalars(select(Pharmacy)).all()) == 1


def test_resubmission_clears_the_rejection(rejected_client):
    member = submit_application(rejected_client).json

    assert (member["status"], member["reject_reason"]) == ("pending", None)


def test_resubmission_joins_the_end_of_the_queue(rejected_client):
    submitted_at = submit_application(rejected_client).json["pharmacy"]["submitted_at"]

    assert datetime.fromisoformat(submitted_at) > EARLIER


def test_correction_keeps_the_queue_position(create_client):
    pharmacy = PharmacyFactory(member__status=MemberStatus.PENDING, submitted_at=EARLIER)

    response = submit_application(create_client(pharmacy.member))

    assert response.json["pharmacy"]["submitted_at"] == "2020-01-01T00:00:00+00:00"


def test_new_phone_number_is_unverified(create_client):
    pharmacy = PharmacyFactory(member__status=MemberStatus.PENDING, phone_verified=True)

    submit_application(create_client(pharmacy.member))

    session.refresh(pharmacy)
    assert not pharmacy.phone_verified


def test_new_document_replaces_the_previous_file(client, settings):
    submit_application(client)
    upload_id = post_upload(client).json["id"]
    body = build_application(client, license_upload_id=upload_id)
    file_count = len(list(settings.upload_directory.iterdir()))

    response = client.put("/me/application", json=body)

    assert response.json["pharmacy"]["license_document"]["id"] == upload_id
    assert len(list(settings.upload_directory.iterdir())) == file_count - 1


@pytest.mark.parametrize("status", [MemberStatus.APPROVED, MemberStatus.SUSPENDED])
def test_verified_pharmacy_cannot_replace_its_details(create_client, status):
    client = create_client(PharmacyFactory(member__status=status).member)

    assert submit_application(client).json["code"] == "already_approved"


def test_application_refreshes_the_staff_console(client, create_client, connect_socket):
    socket = connect_socket(create_client(StaffFactory()))

    member_id = submit_application(client).json["id"]

    wait_until(lambda: socket.events)
    assert socket.events == [("changed", {"resource": "staff", "id": member_id})]
