import pytest

EMAIL = "ipek@raftan.example"


@pytest.fixture
def tokens(anonymous_client, request_code):
    return anonymous_client.post(
        "/auth/verify", json={"email": EMAIL, "code": request_code(EMAIL)}
    ).json


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refresh_token": tokens["refresh_token"]})


def sign_out(client, tokens):
    return client.post("/auth/sign-out", json={"refresh_token": tokens["refresh_token"]})


def get_headers(tokens):
    return {"Authorization": f"Bearer {tokens['access_token']}"}


def test_retry_after_a_lost_response_gets_the_same_refresh_token(anonymous_client, tokens):
    lost_tokens = refresh_tokens(anonymous_client, tokens).json

    retried_tokens = refresh_tokens(anonymous_client, tokens).json

    assert (
        retried_tokens["refresh_token"] == lost_tokens["refresh_token"] != tokens["refresh_token"]
    )


def test_refresh_token_is_refused_once_its_successor_is_used(anonymous_client, tokens):
    refresh_tokens(anonymous_client, refresh_tokens(anonymous_client, tokens).json)

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_sign_out_ends_the_refresh_token(anonymous_client, tokens):
    sign_out(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, tokens).status_code == 401


def test_sign_out_ends_the_access_token(anonymous_client, tokens):
    sign_out(anonymous_client, tokens)

    assert anonymous_client.get("/me", headers=get_headers(tokens)).status_code == 401


def test_sign_out_during_a_refresh_ends_the_new_tokens(anonymous_client, tokens):
    new_tokens = refresh_tokens(anonymous_client, tokens).json

    sign_out(anonymous_client, tokens)

    assert refresh_tokens(anonymous_client, new_tokens).status_code == 401


def test_repeated_sign_out_succeeds(anonymous_client, tokens):
    sign_out(anonymous_client, tokens)

    assert sign_out(anonymous_client, tokens).status_code == 204
