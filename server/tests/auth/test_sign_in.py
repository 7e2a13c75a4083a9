from datetime import timedelta

import pytest

from dev.factories import MemberFactory
from raftan.models.auth import VerificationCode
from tests.support.database import list_rows

EMAIL = "ipek@raftan.example"


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def get_other_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def test_first_sign_in_creates_a_member_without_a_pharmacy(anonymous_client, request_code):
    access_token = verify_code(anonymous_client, request_code(EMAIL)).json["access_token"]

    member = anonymous_client.get("/me", headers={"Authorization": f"Bearer {access_token}"}).json

    assert (member["email"], member["status"], member["pharmacy"]) == (EMAIL, "pending", None)


@pytest.mark.parametrize("typed_email", [" IPEK@Raftan.example\n", "İpek@raftan.example"])
def test_address_is_case_insensitive(anonymous_client, request_code, typed_email):
    member = MemberFactory(email=EMAIL)

    response = verify_code(anonymous_client, request_code(typed_email), typed_email)

    assert response.json["member_id"] == str(member.id)


def test_address_with_a_header_break_is_refused(anonymous_client):
    response = anonymous_client.post(
        "/auth/request-code", json={"email": f"{EMAIL}\nBcc: x@raftan.example"}
    )

    assert response.json["field_errors"] == {"email": "Geçerli bir e-posta adresi girin."}


def test_code_is_not_stored_in_plain_text(request_code):
    code = request_code(EMAIL)

    assert list_rows(VerificationCode)[0].code_hash != code


def test_code_is_single_use(anonymous_client, request_code):
    code = request_code(EMAIL)
    verify_code(anonymous_client, code)

    assert verify_code(anonymous_client, code).json["code"] == "expired_code"


def test_code_expires_after_ten_minutes(anonymous_client, request_code, time_machine):
    time_machine.move_to("2027-01-11T09:00:00Z")
    code = request_code(EMAIL)

    time_machine.shift(timedelta(minutes=10))

    assert verify_code(anonymous_client, code).json["code"] == "expired_code"


@pytest.mark.parametrize(("wrong_code_count", "expected_status"), [(4, 200), (5, 422)])
def test_right_code_fails_after_five_wrong_codes(
    anonymous_client, request_code, wrong_code_count, expected_status
):
    code = request_code(EMAIL)
    for _ in range(wrong_code_count):
        verify_code(anonymous_client, get_other_code(code))

    assert verify_code(anonymous_client, code).status_code == expected_status


def test_code_requests_are_limited_per_address(anonymous_client, settings):
    settings.code_rate_limit_per_email = "1 per hour"
    emails = [EMAIL, "other@raftan.example", EMAIL.upper()]

    responses = [
        anonymous_client.post("/auth/request-code", json={"email": email}) for email in emails
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]


def test_code_requests_are_limited_per_ip(anonymous_client, settings):
    settings.code_rate_limit_per_ip = "1 per hour"
    emails = [EMAIL, "other@raftan.example"]

    responses = [
        anonymous_client.post("/auth/request-code", json={"email": email}) for email in emails
    ]

    assert [response.status_code for response in responses] == [204, 429]
