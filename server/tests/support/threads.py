"""Requests to the support routes."""

from uuid import uuid4


def post_thread(client, body="Kargom gelmedi.", **fields):
    return client.post("/threads", json={"body": body, "idempotency_key": uuid4().hex, **fields})


def post_message(client, thread_id, body="Merhaba", **fields):
    return client.post(
        f"/threads/{thread_id}/messages",
        json={"body": body, "idempotency_key": uuid4().hex, **fields},
    )


def change_status(client, thread_id, status):
    return client.patch(f"/threads/{thread_id}", json={"status": status})


def get_thread(client, thread_id):
    return client.get(f"/threads/{thread_id}").json
