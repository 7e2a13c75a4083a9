"""Random sequences of purchases, order actions, faults, jobs and elapsed time."""

import sys
from collections import Counter, deque
from contextlib import contextmanager
from datetime import datetime, timedelta

import time_machine
from flask import current_app
from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from dev.control_routes import run_jobs
from dev.factories import OfferFactory, PharmacyFactory, StaffFactory
from dev.seed import delete_all_rows
from raftan.app_context import get_gateways, get_settings
from raftan.clock import ISTANBUL
from raftan.database import session
from raftan.gateways.errors import GatewayError
from raftan.models.checkout import Checkout, PaymentAttempt
from raftan.models.orders import HELD_STATUSES, Order, OrderStatus
from raftan.models.shipments import Shipment
from raftan.models.transfers import Payout, Refund
from raftan.payments.reconciliation import list_violations
from tests.support import checkout as checkout_requests
from tests.support.database import list_rows, reload_row

INITIAL_STOCK = 500
STAFF_ACTIONS = ("refund", "release", "release_partly")
CARRIER_STATUSES = {"scan": "in_transit", "deliver": "delivered", "return": "returned"}
CARRIER_ERRORS = ("carrier_rejected", "carrier_unavailable")
EXPECTED_REFUSALS = {
    "already_decided",
    "already_with_carrier",
    "invalid_quantities",
    "not_found",
    "order_action_not_allowed",
    "partial_refund_of_all_units",
}
REASON = {"reason": "Gerekçe"}
# Independent random actions rarely get an order past its first status, so a rule draws a sequence.
# The server refuses those that the order's status does not allow.
ACTION_SEQUENCES = [
    ("ship", "deliver", "dispute_unit", "accept"),
    ("ship", "confirm", "dispute_order"),
    ("ship", "dispute_order", "release_partly", "refund"),
    ("ship", "dispute_unit", "refund", "release"),
    ("ship", "dispute_order", "accept"),
    ("ship", "deliver"),
    ("ship", "return"),
    ("ship", "scan", "cancel_purchase"),
    ("ship",),
    ("cancel_sale", "ship"),
    ("cancel_purchase",),
]
action_sequences = st.sampled_from(ACTION_SEQUENCES)
indexes = st.integers(0, 5)


def choose_faults(*operations):
    """Draw a fault for one of `operations`, or no fault."""
    kinds = ["timeout", "unavailable", "rejected"]
    return st.sampled_from([{}, *({name: kind} for name in operations for kind in kinds)])


order_faults = choose_faults("create_refund", "create_shipment", "cancel_shipment", "get_transfer")


def list_held_orders():
    orders = [order for order in list_rows(Order) if order.status in HELD_STATUSES]
    return sorted(orders, key=lambda order: (order.goods_total_kurus, order.created_at))


def list_unsent_transfers():
    return [row for row in list_rows(Refund) + list_rows(Payout) if row.status != "sent"]


def list_job_errors(caplog):
    """Jobs log and skip a failing row, so only the log shows an error that was not injected."""
    errors = [record.exc_info[1] for record in caplog.records if record.exc_info]
    return [error for error in errors if not isinstance(error, GatewayError)]


class Marketplace(RuleBasedStateMachine):
    def __init__(self, create_client, clock, opening_sequences, outcomes):
        super().__init__()
        delete_all_rows()
        session.remove()
        self.clock = clock
        self.opening_sequences = opening_sequences
        self.outcomes = outcomes
        self.provider, self.carrier = get_gateways().payment, get_gateways().carrier
        # Odd prices, so that commission and withholding have to round.
        self.offers = [
            OfferFactory(
                qty_available=INITIAL_STOCK,
                list_unit_price_kurus=3333 + vat_percent,
                tiers=[(5, 2999)],
                product__vat_percent=vat_percent,
                seller=seller,
            )
            for seller, vat_percents in zip(
                PharmacyFactory.create_batch(2), [(1, 20), (10,)], strict=True
            )
            for vat_percent in vat_percents
        ]
        buyer = PharmacyFactory()
        self.buyer = create_client(buyer.member)
        self.staff = create_client(StaffFactory())
        self.sellers = {
            offer.seller.id: create_client(offer.seller.member) for offer in self.offers
        }
        self.checkouts = []
        # Charges whose callback we have not processed. The jobs must find them.
        self.unreported_attempt_ids = set()

    @contextmanager
    def inject_faults(self, faults):
        for operation, fault in faults.items():
            self.provider.store.schedule_fault(operation, fault)
        yield
        for operation in faults:
            self.provider.store.pop_document("faults", operation)

    def run_periodic_jobs(self):
        with current_app.app_context():
            run_jobs()

    @initialize(withholding_basis_points=st.sampled_from([100, 0, 175]), faults=order_faults)
    def start_market(self, withholding_basis_points, faults):
        get_settings().withholding_basis_points = withholding_basis_points
        self.buy_offers({0: 7, 1: 3, 2: 5}, "paid", {})
        self.act_on_order(0, self.opening_sequences[0], faults)

    @rule(
        quantities=st.dictionaries(st.integers(0, 2), st.integers(1, 9), min_size=1),
        outcome=st.sampled_from(["paid", "lost_callback", "declined", "abandoned", "unpaid"]),
        faults=choose_faults("get_payment", "create_session"),
    )
    def buy_offers(self, quantities, outcome, faults):
        for open_checkout in list_rows(Checkout, status="open"):
            checkout_requests.abandon_checkout(self.buyer, {"id": open_checkout.id})
        for line in checkout_requests.list_cart_lines(self.buyer):
            self.buyer.delete(f"/cart/lines/{line['id']}")
        for index, qty in quantities.items():
            checkout_requests.add_to_cart(self.buyer, self.offers[index], qty)
        with self.inject_faults(faults):
            response = checkout_requests.submit_cart(self.buyer)
            if response.status_code != 201:
                return
            checkout = response.json
            if not checkout["attempt"]["hosted_page_url"]:
                checkout = checkout_requests.retry_payment(self.buyer, checkout).json
            self.checkouts.append(checkout)
            if outcome == "declined":
                self.provider.decline_card(checkout_requests.get_attempt_id(checkout), "Limit")
                checkout_requests.send_callback(checkout)
                retry = checkout_requests.retry_payment(self.buyer, checkout)
                if retry.status_code == 200 and retry.json["attempt"]["hosted_page_url"]:
                    self.charge_card(retry.json, has_callback=True)
            elif outcome == "abandoned":
                checkout_requests.abandon_checkout(self.buyer, checkout)
            elif outcome != "unpaid":
                self.charge_card(checkout, has_callback=outcome == "paid")

    def charge_card(self, checkout, has_callback):
        checkout_requests.charge_card(checkout)
        if not has_callback or checkout_requests.send_callback(checkout).status_code != 204:
            self.unreported_attempt_ids.add(checkout_requests.get_attempt_id(checkout))

    @rule(index=indexes, has_callback=st.booleans(), faults=choose_faults("create_refund"))
    def charge_earlier_attempt(self, index, has_callback, faults):
        """A repeated callback, a charge after cancellation, or a second successful attempt."""
        checkout = self.checkouts[-1 - index % len(self.checkouts)]
        [attempt] = list_rows(PaymentAttempt, id=checkout_requests.get_attempt_id(checkout))
        with self.inject_faults(faults):
            self.charge_card(checkout, has_callback or attempt.status == "expired")

    @rule(index=indexes, actions=action_sequences, faults=order_faults)
    def act_on_order(self, index, actions, faults):
        orders = list_held_orders()
        with self.inject_faults(faults):
            for action in actions if orders else ():
                self.perform_action(orders[index % len(orders)], action)

    def perform_action(self, order, action):
        if action in CARRIER_STATUSES:
            for shipment in list_rows(Shipment, order_id=order.id):
                if shipment.status in ("created", "in_transit"):
                    self.carrier.set_status(shipment.id, CARRIER_STATUSES[action])
            self.run_periodic_jobs()
            return
        seller, line_id = self.sellers[order.seller_pharmacy_id], str(order.lines[0].id)
        path, staff_path = f"/orders/{order.id}", f"/staff/disputes/{order.id}"
        queue = self.staff.get("/staff/disputes").json["items"] if action in STAFF_ACTIONS else []
        versions = {dispute["id"]: dispute["version"] for dispute in queue}
        decision = {**REASON, "version": versions.get(str(order.id), "stale")}
        claim = {"reason": "damaged", "note": "Ezik"}
        client, url, body = {
            "ship": (seller, f"{path}/shipment", {"carrier_code": "turna", "parcel_count": 1}),
            "cancel_sale": (seller, f"{path}/cancel", None),
            "cancel_purchase": (self.buyer, f"{path}/cancel", None),
            "confirm": (self.buyer, f"{path}/confirm", None),
            "dispute_order": (self.buyer, f"{path}/dispute", claim),
            "dispute_unit": (
                self.buyer,
                f"{path}/dispute",
                {**claim, "lines": [{"order_line_id": line_id, "qty": 1}]},
            ),
            "accept": (seller, f"{path}/dispute/accept", None),
            "refund": (self.staff, f"{staff_path}/refund", decision),
            "release": (self.staff, f"{staff_path}/release", decision),
            "release_partly": (
                self.staff,
                f"{staff_path}/release",
                {**decision, "refunded_quantities": {line_id: 2}},
            ),
        }[action]
        response = client.post(url, json=body)
        if response.status_code >= 400 and response.json["code"] in CARRIER_ERRORS:
            response = client.post(url, json=body)
        assert response.status_code < 400 or response.json["code"] in EXPECTED_REFUSALS

    @rule(
        duration=st.sampled_from(
            [timedelta(days=8), timedelta(minutes=31), timedelta(days=3), timedelta(days=16)]
        ),
        faults=choose_faults("create_payout", "create_refund", "get_payment", "get_status"),
    )
    def advance_time(self, duration, faults):
        self.clock.shift(duration)
        with self.inject_faults(faults):
            self.run_periodic_jobs()

    @rule(faults=choose_faults("create_payout", "create_refund"))
    def retry_failed_transfers(self, faults):
        with self.inject_faults(faults):
            for transfer in self.staff.get("/staff/failed-transfers?limit=100").json["items"]:
                self.staff.post(f"/staff/failed-transfers/{transfer['id']}/retry")

    @rule(action=st.sampled_from(["reinstate", "suspend"]), faults=choose_faults("cancel_shipment"))
    def change_seller_status(self, action, faults):
        with self.inject_faults(faults):
            member_id = self.offers[-1].seller.member_id
            self.staff.post(f"/staff/members/{member_id}/{action}", json=REASON)

    @invariant()
    def check_reconciliation(self):
        violations = list_violations()
        assert [item for item in violations if item.row_id not in self.unreported_attempt_ids] == []

    @invariant()
    def check_stock_and_labels(self):
        sold_quantities = Counter()
        for order in list_rows(Order):
            if order.status is not OrderStatus.CANCELLED:
                sold_quantities.update({line.offer_id: line.qty for line in order.lines})
        for offer in self.offers:
            assert reload_row(offer).qty_available == INITIAL_STOCK - sold_quantities[offer.id]
        shipments = self.provider.store.list_documents("shipments")
        assert all(shipment["label_count"] == 1 for shipment in shipments)

    def teardown(self):
        """Once the faults stop and staff empty their queues, no money stays on the platform."""
        self.change_seller_status("reinstate", {})
        for _ in range(3):
            self.advance_time(timedelta(days=20), {})
            for order in list_rows(Order, status=OrderStatus.DISPUTED):
                self.perform_action(order, "release")
            self.retry_failed_transfers({})
            if not list_held_orders() and not list_unsent_transfers():
                break

        for order in list_rows(Order):
            is_split = order.refunded_goods_kurus and order.withholding_kurus
            self.outcomes.add("partial_refund_with_withholding" if is_split else order.status)
        assert list_violations() == []
        assert list_held_orders() == []
        assert list_unsent_transfers() == []
        # Hypothesis replays a failed example, which has to start with the same sequence.
        if sys.exc_info()[1] is None:
            self.opening_sequences.rotate(-1)


def test_invariants_hold_after_every_step(create_client, caplog):
    # Random draws miss some sequences, so each example starts with the next one.
    opening_sequences = deque(ACTION_SEQUENCES)
    outcomes = set()
    start_time = datetime(2027, 1, 11, 10, tzinfo=ISTANBUL)
    with time_machine.travel(start_time) as clock:

        def create_marketplace():
            clock.move_to(start_time)
            return Marketplace(create_client, clock, opening_sequences, outcomes)

        run_state_machine_as_test(
            create_marketplace,
            settings=settings(
                derandomize=True,
                # Shrinking replays a failure against the database for minutes.
                phases=[Phase.generate],
                database=None,
                deadline=None,
                max_examples=len(ACTION_SEQUENCES),
                stateful_step_count=12,
                suppress_health_check=[HealthCheck.too_slow],
            ),
        )

    assert list_job_errors(caplog) == []
    # Fails if a change to the rules stops the sequences from reaching an outcome.
    assert outcomes == {"cancelled", "confirmed", "refunded", "partial_refund_with_withholding"}
