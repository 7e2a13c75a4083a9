import logging

import pytest

from raftan.request_logging import RedactingFormatter


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO)
    caplog.handler.setFormatter(RedactingFormatter())
    return caplog


def test_log_line_has_the_request_id_of_the_response(anonymous_client, log):
    response = anonymous_client.get("/health")

    assert f"request_id={response.headers['X-Request-Id']} GET /health status=204" in log.text


def test_request_id_of_the_proxy_is_kept(anonymous_client):
    response = anonymous_client.get("/health", headers={"X-Request-Id": "proxy-1"})

    assert response.headers["X-Request-Id"] == "proxy-1"


def test_sign_in_code_is_not_logged(anonymous_client, log):
    anonymous_client.post(
        "/auth/verify?code=ABC123", json={"email": "a@raftan.example", "code": "ABC123"}
    )

    assert "/auth/verify status=422" in log.text
    assert "ABC123" not in log.text


@pytest.mark.parametrize(
    "value",
    [
        "TR809999900000000000000001",
        "TR59 9999 8012 3456 7890 1234 56",
        "eyJhbGci.eyJzdWIi.c2ln",
        "ab" * 32,
        "ayse@raftan.example",
    ],
)
def test_sensitive_value_in_an_exception_is_redacted(log, value):
    logging.getLogger("raftan").error("failed", exc_info=ValueError(f"Key=({value})"))

    assert "Key=([redacted])" in log.text
