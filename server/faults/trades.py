"""One trade over HTTP, from the cart to a final status."""

import time
from random import Random
from typing import Any
from uuid import UUID, uuid4

from dev.fake_carrier import CARRIERS
from dev.fake_payment import FakePaymentGateway
from faults.clients import RETRY_DELAY_SECONDS, RETRY_TIMEOUT_SECONDS, ApiClient, ResponseError
from faults.market import Market
from raftan.models.orders import OrderStatus

FINAL_STATUS_WEIGHTS = {
    OrderStatus.CONFIRMED: 8,
    OrderStatus.CANCELLED: 1,
    OrderStatus.REFUNDED: 1,
}
LOST_CALLBACK_PROBABILITY = 0.1
MAX_CHECKOUT_ATTEMPT_COUNT = 50


def run_trade(
    market: Market, buyer: ApiClient, provider: FakePaymentGateway, random: Random
) -> tuple[UUID, OrderStatus]:
    """Return the order's id and the status that it must have from now on."""
    [status] = random.choices(list(FINAL_STATUS_WEIGHTS), list(FINAL_STATUS_WEIGHTS.values()))
    is_callback_lost = random.random() < LOST_CALLBACK_PROBABILITY
    offer_id, seller = random.choice(list(market.sellers_by_offer_id.items()))
    checkout = open_checkout(buyer, offer_id, random.randint(1, 12))
    pay_checkout(buyer, checkout, provider, is_callback_lost=is_callback_lost)

    order_id = checkout["orders"][0]["id"]
    if status is OrderStatus.CANCELLED:
        apply_action(seller, order_id, "cancel")
        # A cancellation pauses the offer until its seller has checked the stock.
        resumption = {"action": "resume", "offer_ids": [offer_id]}
        seller.send_request("POST", "/listings/status-changes", json=resumption)
        return UUID(order_id), status

    apply_action(seller, order_id, "shipment", {"carrier_code": CARRIERS[0][0], "parcel_count": 1})
    if status is OrderStatus.CONFIRMED:
        apply_action(buyer, order_id, "confirm")
    else:
        apply_action(buyer, order_id, "dispute", {"reason": "damaged", "note": "Koli ezilmiş."})
        apply_action(seller, order_id, "dispute/accept")
    return UUID(order_id), status


def open_checkout(buyer: ApiClient, offer_id: str, qty: int) -> Any:
    """Reserve the offer, and start again while other buyers' trades change or pause it."""
    for _ in range(MAX_CHECKOUT_ATTEMPT_COUNT):
        try:
            buyer.send_request("POST", "/cart/lines", json={"offer_id": offer_id, "qty": qty})
            return buyer.send_request(
                "POST",
                "/orders",
                # The total of a cart whose only offer was just paused is 0.
                json={"total_kurus": buyer.send_request("GET", "/cart")["total_kurus"] or 1},
                headers={"Idempotency-Key": uuid4().hex},
            )
        except ResponseError as error:
            if error.code not in ("cart_changed", "offer_unavailable"):
                raise
            time.sleep(RETRY_DELAY_SECONDS)
    raise TimeoutError(f"offer_id={offer_id} changed {MAX_CHECKOUT_ATTEMPT_COUNT} times")


def pay_checkout(
    buyer: ApiClient,
    checkout: dict[str, Any],
    provider: FakePaymentGateway,
    *,
    is_callback_lost: bool,
) -> None:
    path = f"/checkouts/{checkout['id']}"
    # A fault between the reservation and the provider's answer leaves an attempt without a page.
    if checkout["attempt"]["hosted_page_url"] is None:
        checkout = buyer.send_request("POST", f"{path}/attempts")
    attempt_id = UUID(checkout["attempt"]["id"])
    provider.charge_card(attempt_id)
    if not is_callback_lost:
        body, headers = provider.build_callback(attempt_id)
        buyer.send_request("POST", "/payments/callback", data=body, headers=headers)
    buyer.send_request("GET", path)


def apply_action(client: ApiClient, order_id: str, action: str, body: object = None) -> None:
    deadline = time.monotonic() + RETRY_TIMEOUT_SECONDS
    while True:
        try:
            client.send_request("POST", f"/orders/{order_id}/{action}", json=body)
            return
        except ResponseError as error:
            # The first request committed and its response was lost. The final check verifies it.
            if error.code == "order_action_not_allowed":
                return
            if error.code != "label_in_progress" or time.monotonic() > deadline:
                raise
        time.sleep(RETRY_DELAY_SECONDS)
