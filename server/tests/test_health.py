from sqlalchemy import event

from raftan.database import session
from tests.support.network import find_free_port


def test_ready_reports_redis(anonymous_client):
    assert anonymous_client.get("/ready").json == {"is_redis_reachable": True}


def test_ready_fails_without_the_database(anonymous_client):
    engine = session.get_bind()

    def use_closed_port(_dialect, _record, _arguments, parameters):
        parameters.update(host="127.0.0.1", port=find_free_port())

    engine.dispose()
    event.listen(engine, "do_connect", use_closed_port)
    try:
        response = anonymous_client.get("/ready")
    finally:
        event.remove(engine, "do_connect", use_closed_port)

    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")


def test_responses_are_not_cacheable(anonymous_client):
    assert anonymous_client.get("/configuration").headers["Cache-Control"] == "no-store"
