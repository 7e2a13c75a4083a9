import pytest

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.models.members import MemberStatus
from raftan.models.orders import Order
from tests.support.checkout import (
    abandon_checkout,
    open_checkout,
    pay_checkout,
    retry_payment,
    update_row,
)
from tests.support.database import list_rows, record_queries
from tests.support.network import wait_until
from tests.support.orders import DISPUTE_BODY, SHIPMENT_BODY


def list_numbers(client, **query):
    return [order["number"] for order in client.get("/orders", query_string=query).json["items"]]


def list_overpayments(detail):
    return [refund["amount_kurus"] for refund in detail["overpayment_refunds"]]


def test_purchases_are_listed_newest_first(create_client):
    buyer = PharmacyFactory()
    first, second = (create_order_with_status("paid", buyer) for _ in range(2))

    assert list_numbers(create_client(buyer.member)) == [second.number, first.number]


def test_sales_are_listed_apart_from_purchases(create_client):
    sale = create_order_with_status("paid")
    create_order_with_status("paid", buyer=sale.seller)

    assert list_numbers(create_client(sale.seller.member), side="selling") == [sale.number]


def test_list_filters_by_status(create_client):
    shipped = create_order_with_status("shipped")
    create_order_with_status("paid", shipped.buyer)

    assert list_numbers(create_client(shipped.buyer.member), status="shipped") == [shipped.number]


def test_cursor_continues_the_list(create_client):
    older = create_order_with_status("paid")
    create_order_with_status("paid", older.buyer)
    client = create_client(older.buyer.member)

    cursor = client.get("/orders?limit=1").json["next_cursor"]

    assert list_numbers(client, cursor=cursor) == [older.number]


def test_list_query_count_is_constant(create_client):
    buyer = PharmacyFactory()
    for status in ("paid", "shipped", "disputed", "confirmed", "awaiting_payment"):
        create_order_with_status(status, buyer)
    client = create_client(buyer.member)

    with record_queries() as single_order_queries:
        client.get("/orders?limit=1")
    with record_queries() as all_orders_queries:
        client.get("/orders")

    assert len(all_orders_queries) == len(single_order_queries)


def test_seller_does_not_see_an_unpaid_order(get_as):
    order = create_order_with_status("awaiting_payment")

    assert get_as(order.seller, order)["code"] == "not_found"


def test_another_pharmacy_cannot_read_the_order(get_as):
    assert get_as(PharmacyFactory(), create_order_with_status("paid"))["code"] == "not_found"


@pytest.mark.parametrize(
    ("action_path", "body"),
    [
        ("shipment", SHIPMENT_BODY),
        ("cancel", None),
        ("confirm", None),
        ("rating", {"score": 5}),
        ("dispute", DISPUTE_BODY),
        ("dispute/answer", {"answer": "Sağlamdı."}),
        ("dispute/accept", None),
    ],
)
def test_another_pharmacy_cannot_act_on_the_order(post_as, action_path, body):
    order = create_order_with_status("paid")

    assert post_as(PharmacyFactory(), order, action_path, body).status_code == 404


def test_suspended_buyer_can_still_confirm(post_as):
    order = create_order_with_status("delivered")
    order.buyer.member.status = MemberStatus.SUSPENDED
    session.commit()

    assert post_as(order.buyer, order, "confirm").json["status"] == "confirmed"


@pytest.mark.parametrize(
    ("status", "buyer_actions", "seller_actions"),
    [
        ("awaiting_payment", ["pay"], None),
        ("paid", [], ["ship", "cancel"]),
        ("shipped", ["confirm", "dispute"], []),
        ("delivered", ["confirm", "dispute"], []),
        ("confirmed", ["rate"], []),
        ("disputed", [], ["accept_dispute", "answer_dispute"]),
        ("refunded", [], []),
        ("cancelled", [], []),
    ],
)
def test_allowed_actions(get_as, status, buyer_actions, seller_actions):
    order = create_order_with_status(status)

    assert get_as(order.buyer, order)["allowed_actions"] == buyer_actions
    assert get_as(order.seller, order).get("allowed_actions") == seller_actions


def test_buyer_sees_nothing_that_is_the_sellers(get_as):
    order = create_order_with_status("shipped")

    detail = get_as(order.buyer, order)

    assert [detail[key] for key in ("label_url", "settlement", "buyer_invoice_details")] == [
        None
    ] * 3


def test_seller_sees_the_payout_breakdown(get_as):
    order = create_order_with_status("paid")

    settlement = get_as(order.seller, order)["settlement"]

    assert (settlement["commission_kurus"], settlement["payout_kurus"]) == (20_825, 395_675)


def test_suspended_seller_sees_why_the_payout_waits(get_as):
    order = create_order_with_status("confirmed")
    order.seller.member.status = MemberStatus.SUSPENDED
    session.commit()

    assert get_as(order.seller, order)["payout_hold_reason"] == "suspension"


def test_cancelled_order_shows_the_refund_of_a_late_charge(get_as, create_client):
    client = create_client(PharmacyFactory().member)
    checkout = open_checkout(client, OfferFactory())
    abandon_checkout(client, checkout)

    pay_checkout(checkout)
    [order] = list_rows(Order)

    assert list_overpayments(get_as(order.buyer, order)) == [90_490]


@pytest.mark.parametrize(("party", "expected_kurus"), [("buyer", [90_490]), ("seller", [])])
def test_only_the_buyer_sees_the_refund_of_a_second_charge(
    get_as, create_client, party, expected_kurus
):
    client = create_client(PharmacyFactory().member)
    checkout = open_checkout(client, OfferFactory())
    pay_checkout(retry_payment(client, checkout).json)

    pay_checkout(checkout)
    [order] = list_rows(Order)

    assert list_overpayments(get_as(getattr(order, party), order)) == expected_kurus


def test_line_keeps_the_vat_rate_of_its_sale(get_as):
    offer = OfferFactory(product__vat_percent=10)
    order = create_order_with_status("paid", offer=offer)

    update_row(offer.product, vat_percent=20)

    assert get_as(order.seller, order)["lines"][0]["vat_percent"] == 10


def test_seller_sees_the_buyers_invoice_details(get_as):
    order = create_order_with_status("paid", PharmacyFactory(name="Çınar", tax_no="1234567890"))

    assert get_as(order.seller, order)["buyer_invoice_details"] == {
        "name": "Çınar",
        "tax_no": "1234567890",
        "address": "Örnek Mahallesi, Deneme Sokak No: 1",
        "district": "Konak",
        "city": "İzmir",
    }


def test_timeline_names_each_status_and_actor(get_as):
    order = create_order_with_status("confirmed")

    events = get_as(order.buyer, order)["events"]

    assert [(event["status"], event["actor"]) for event in events] == [
        ("awaiting_payment", "buyer"),
        ("paid", "system"),
        ("shipped", "seller"),
        ("delivered", "system"),
        ("confirmed", "buyer"),
    ]


def test_shipping_deadline_is_the_end_of_the_third_business_day(get_as):
    order = create_order_with_status("paid")

    assert get_as(order.seller, order)["deadline"] == {
        "kind": "shipping",
        "due_at": "2027-01-14T20:59:59+00:00",
    }


def test_transition_refreshes_the_other_partys_screens(create_client, connect_socket, post_as):
    order = create_order_with_status("delivered")
    socket = connect_socket(create_client(order.seller.member))

    post_as(order.buyer, order, "confirm")

    assert wait_until(
        lambda: {"orders", "wallet", "home"} <= {body.get("resource") for _, body in socket.events}
    )
