import pytest


@pytest.mark.parametrize(
    "response",
    [{"is_redis_reachable": "yes"}, {}],
    ids=["wrong_type", "missing_field"],
)
def test_response_that_differs_from_the_document_fails(
    app, anonymous_client, monkeypatch, response
):
    monkeypatch.setitem(app.view_functions, "health.check_readiness", lambda: response)

    with pytest.raises(AssertionError, match="is_redis_reachable"):
        anonymous_client.get("/ready")
