"""Calls every member route that has an id in its path with the id of another member's record."""

from uuid import uuid4

import pytest
from flask import Flask

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.app import register_api
from tests.support.checkout import add_to_cart, list_cart_lines
from tests.support.files import post_upload
from tests.support.threads import post_thread

# Every approved member may read an active offer, a catalog product and a seller's page.
MARKET_ROUTES = {("GET", "/offers/<uuid:offer_id>")}
MARKET_VARIABLES = {"product_id", "pharmacy_id"}

# Valid inputs, so that validation does not answer before the look-up.
QUERY_STRINGS = {"/orders/<uuid:order_id>/shipment-quotes": {"parcel_count": 1}}
BODIES = {
    "/cart/lines/<uuid:line_id>": {"qty": 1},
    "/offers/<uuid:offer_id>": {"status": "paused"},
    "/orders/<uuid:order_id>/dispute": {"reason": "damaged", "note": "Kırık."},
    "/orders/<uuid:order_id>/dispute/answer": {"answer": "Sağlamdı."},
    "/orders/<uuid:order_id>/invoice": {"upload_id": str(uuid4())},
    "/orders/<uuid:order_id>/rating": {"score": 5},
    "/orders/<uuid:order_id>/shipment": {"carrier_code": "turna", "parcel_count": 1},
    "/threads/<uuid:thread_id>": {"status": "closed"},
    "/threads/<uuid:thread_id>/messages": {"body": "Merhaba", "idempotency_key": "key"},
    "/threads/<uuid:thread_id>/read": {"last_message_id": str(uuid4())},
}


def create_cart_line_id(client, _pharmacy):
    add_to_cart(client, OfferFactory())
    return list_cart_lines(client)[0]["id"]


def create_notification_id(client, pharmacy):
    create_order_with_status("paid", offer=OfferFactory(seller=pharmacy))
    return client.get("/notifications").json["items"][0]["id"]


ID_FACTORIES = {
    "checkout_id": lambda _, pharmacy: (
        create_order_with_status("awaiting_payment", buyer=pharmacy).checkout_id
    ),
    "line_id": create_cart_line_id,
    "notification_id": create_notification_id,
    "offer_id": lambda _, pharmacy: OfferFactory(seller=pharmacy).id,
    "order_id": lambda _, pharmacy: create_order_with_status("shipped", buyer=pharmacy).id,
    "thread_id": lambda client, _: post_thread(client).json["id"],
    "upload_id": lambda client, _: post_upload(client).json["id"],
}


def list_private_routes():
    """Return (method, path template, name of the id variable) per route."""
    app = Flask("routes", static_folder=None)
    register_api(app)
    return [
        (method, rule.rule, variable)
        for rule in app.url_map.iter_rules()
        for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
        for variable in sorted(rule.arguments - MARKET_VARIABLES)
        if variable.endswith("_id")
        and not rule.rule.startswith("/staff")
        and (method, rule.rule) not in MARKET_ROUTES
    ]


@pytest.mark.parametrize(("method", "template", "variable"), list_private_routes())
def test_another_members_id_is_not_found(create_client, method, template, variable):
    owner = PharmacyFactory()
    record_id = ID_FACTORIES[variable](create_client(owner.member), owner)
    path = template.replace(f"<uuid:{variable}>", str(record_id))

    response = create_client(PharmacyFactory().member).open(
        path,
        method=method,
        query_string=QUERY_STRINGS.get(template),
        json=BODIES.get(template, {}),
        buffered=True,
    )

    assert response.status_code == 404
