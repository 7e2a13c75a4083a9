from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev.factories import OfferFactory, StaffFactory
from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.errors import ApiError
from raftan.models.disputes import DisputeResolution
from raftan.orders.disputes import resolve_dispute
from raftan.orders.tasks import confirm_delivered_orders
from tests.support.database import reload_row
from tests.support.files import create_jpeg, post_upload
from tests.support.network import wait_until
from tests.support.orders import DISPUTE_BODY, build_claim, list_payout_amounts, list_refund_amounts


@pytest.fixture
def order():
    return create_order_with_status("delivered")


@pytest.fixture
def report(post_as, order):
    return partial(post_as, order.buyer, order, "dispute")


def test_dispute_freezes_the_payout_past_the_automatic_confirmation(report, order, time_machine):
    report(DISPUTE_BODY)
    time_machine.shift(timedelta(days=30))

    confirm_delivered_orders()

    assert (reload_row(order).status, list_payout_amounts()) == ("disputed", [])


def test_dispute_refreshes_the_staff_console(report, order, create_client, connect_socket):
    socket = connect_socket(create_client(StaffFactory()))

    report(DISPUTE_BODY)

    assert wait_until(
        lambda: ("changed", {"resource": "staff", "id": str(order.id)}) in socket.events
    )


def test_seller_can_open_the_buyers_photo(report, order, create_client):
    photo_id = post_upload(create_client(order.buyer.member), create_jpeg(), "koli.jpg").json["id"]

    [photo] = report(DISPUTE_BODY | {"photo_ids": [photo_id]}).json["dispute"]["photos"]

    with create_client(order.seller.member).get(f"/uploads/{photo['id']}") as response:
        assert response.content_type == "image/jpeg"


def test_another_members_photo_is_refused(report, order, create_client):
    photo_id = post_upload(create_client(order.seller.member), create_jpeg(), "koli.jpg").json["id"]

    assert report(DISPUTE_BODY | {"photo_ids": [photo_id]}).json["code"] == "upload_unavailable"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("reason", "returned"),
        ("note", "  "),
        ("note", "x" * 2001),
        ("photo_ids", [str(uuid4()) for _ in range(6)]),
        ("lines", [{"order_line_id": str(uuid4()), "qty": 1}]),
    ],
    ids=["automatic_reason", "blank_note", "long_note", "six_photos", "foreign_line"],
)
def test_invalid_report_names_the_field(report, field, value):
    assert list(report(DISPUTE_BODY | {field: value}).json["field_errors"]) == [field]


@pytest.mark.parametrize("qty", [0, 50, 10**30])
def test_claim_is_limited_to_the_ordered_units(report, order, qty):
    assert report(build_claim(order, qty)).status_code == 422


def test_repeated_line_is_refused(report, order):
    claim = build_claim(order, 1)

    assert "lines" in report(claim | {"lines": claim["lines"] * 2}).json["field_errors"]


def test_buyer_reads_the_sellers_answer(report, post_as, get_as, order):
    report(DISPUTE_BODY)

    post_as(order.seller, order, "dispute/answer", {"answer": "Sağlam gönderdik."})

    assert get_as(order.buyer, order)["dispute"]["seller_answer"] == "Sağlam gönderdik."


def test_seller_answers_once(report, post_as, order):
    report(DISPUTE_BODY)
    post_as(order.seller, order, "dispute/answer", {"answer": "İlk yanıt"})

    assert post_as(order.seller, order, "dispute/answer", {"answer": "İkinci"}).status_code == 409


def test_buyer_cannot_accept_their_own_claim(report, post_as, order):
    report(DISPUTE_BODY)

    assert post_as(order.buyer, order, "dispute/accept").status_code == 409


def test_accepted_claim_for_one_of_49_units(report, post_as, order):
    report(build_claim(order, 1))

    detail = post_as(order.seller, order, "dispute/accept").json

    assert (detail["status"], list_refund_amounts(), list_payout_amounts()) == (
        "confirmed",
        [8500],
        [387_600],
    )


@pytest.mark.parametrize("qty", [None, 49], ids=["no_lines", "all_units"])
def test_accepted_claim_for_everything_is_a_full_refund(report, post_as, order, qty):
    report(build_claim(order, qty) if qty else DISPUTE_BODY)

    detail = post_as(order.seller, order, "dispute/accept").json

    assert (detail["status"], list_refund_amounts(), list_payout_amounts()) == (
        "refunded",
        [422_990],
        [],
    )


@pytest.mark.parametrize(("qty", "claim_kurus"), [(2, 17_000), (49, 422_990)])
def test_claim_states_the_refund_that_acceptance_causes(report, order, qty, claim_kurus):
    assert report(build_claim(order, qty)).json["dispute"]["claim_kurus"] == claim_kurus


def test_claim_for_one_whole_line_of_two_is_partial(post_as):
    offer = OfferFactory()
    order = create_order_with_status(
        "delivered", lines=[(offer, 2), (OfferFactory(seller=offer.seller), 2)]
    )
    post_as(order.buyer, order, "dispute", build_claim(order, 2))

    post_as(order.seller, order, "dispute/accept")

    assert (list_refund_amounts(), list_payout_amounts()) == ([20_000], [19_000])


@pytest.mark.parametrize(
    ("resolution", "refunded_qty", "refunds", "payouts"),
    [
        (DisputeResolution.REFUND, 0, [422_990], []),
        (DisputeResolution.RELEASE, 0, [], [395_675]),
        (DisputeResolution.RELEASE, 9, [76_500], [323_000]),
    ],
)
def test_staff_resolution_moves_the_money(
    report, order, resolution, refunded_qty, refunds, payouts
):
    report(build_claim(order, 20))
    quantities = {order.lines[0].id: refunded_qty} if refunded_qty else None

    resolve_dispute(StaffFactory(), order.id, resolution, quantities)
    session.commit()

    assert (list_refund_amounts(), list_payout_amounts()) == (refunds, payouts)


def test_release_that_refunds_every_unit_is_refused(report, order):
    report(DISPUTE_BODY)

    with pytest.raises(ApiError, match="partial_refund_of_all_units"):
        resolve_dispute(
            StaffFactory(), order.id, DisputeResolution.RELEASE, {order.lines[0].id: 49}
        )


def test_refunded_goods_are_not_restocked():
    offer = OfferFactory(qty_available=120)

    create_order_with_status("refunded", offer=offer, qty=49)

    assert reload_row(offer).qty_available == 71
