"""A buyer's requests, from the cart to the payment."""

from uuid import UUID, uuid4

from flask import current_app

from raftan.app_context import get_gateways
from raftan.database import session
from raftan.models.orders import Order
from tests.support.database import list_rows


def add_to_cart(client, offer, qty=10, **seen_figures):
    return client.post("/cart/lines", json={"offer_id": str(offer.id), "qty": qty, **seen_figures})


def list_cart_lines(client):
    return [line for group in client.get("/cart").json["groups"] for line in group["lines"]]


def accept_line(client, line):
    figures = {name: line["current"][name] for name in ("unit_price_kurus", "qty_available")}
    return client.post("/cart/accept-changes", json={"lines": [{"id": line["id"], **figures}]})


def submit_cart(client, total_kurus=None, idempotency_key=None):
    return client.post(
        "/orders",
        json={"total_kurus": total_kurus or client.get("/cart").json["total_kurus"]},
        headers={"Idempotency-Key": idempotency_key or uuid4().hex},
    )


def open_checkout(client, *offers, qty=10):
    for offer in offers:
        add_to_cart(client, offer, qty)
    response = submit_cart(client)
    assert response.status_code == 201, response.json
    return response.json


def get_attempt_id(checkout):
    return UUID(checkout["attempt"]["id"])


def send_callback(checkout):
    body, headers = get_gateways().payment.build_callback(get_attempt_id(checkout))
    return current_app.test_client().post("/payments/callback", data=body, headers=headers)


def charge_card(checkout):
    """Charge the card of the checkout's attempt, without a callback."""
    get_gateways().payment.charge_card(get_attempt_id(checkout))


def pay_checkout(checkout):
    charge_card(checkout)
    return send_callback(checkout)


def retry_payment(client, checkout):
    return client.post(f"/checkouts/{checkout['id']}/attempts")


def abandon_checkout(client, checkout):
    return client.post(f"/checkouts/{checkout['id']}/cancel")


def poll_checkout(client, checkout):
    return client.get(f"/checkouts/{checkout['id']}")


def list_order_statuses():
    return [order.status for order in list_rows(Order)]


def update_row(row, **values):
    for name, value in values.items():
        setattr(row, name, value)
    session.commit()
