from datetime import UTC, date, datetime

import pytest

from dev.factories import OfferFactory
from dev.order_factories import create_order_with_status
from raftan.models.transfers import Payout
from tests.support.database import list_rows
from tests.support.orders import list_payout_amounts


@pytest.mark.parametrize("status", ["shipped", "delivered"])
def test_confirmation_schedules_goods_minus_commission(post_as, status):
    order = create_order_with_status(status)

    post_as(order.buyer, order, "confirm")

    assert list_payout_amounts() == [395_675]


def test_friday_confirmation_is_paid_on_monday(post_as, time_machine):
    order = create_order_with_status("delivered")
    time_machine.move_to(datetime(2027, 1, 15, 9, tzinfo=UTC))

    post_as(order.buyer, order, "confirm")

    assert [payout.scheduled_for for payout in list_rows(Payout)] == [date(2027, 1, 18)]


def test_seller_cannot_confirm(post_as):
    order = create_order_with_status("delivered")

    assert post_as(order.seller, order, "confirm").status_code == 409


def test_ratings_update_the_sellers_average(post_as):
    offer = OfferFactory()
    for score in (5, 4):
        order = create_order_with_status("confirmed", offer=offer)
        detail = post_as(order.buyer, order, "rating", {"score": score}).json

    assert (detail["counterparty"]["rating_count"], detail["counterparty"]["rating_average"]) == (
        2,
        4.5,
    )


def test_seller_reads_the_rating(post_as, get_as):
    order = create_order_with_status("confirmed")

    post_as(order.buyer, order, "rating", {"score": 4, "comment": " Hızlı kargo "})

    assert get_as(order.seller, order)["rating"] == {"score": 4, "comment": "Hızlı kargo"}


def test_unconfirmed_order_cannot_be_rated(post_as):
    order = create_order_with_status("delivered")

    assert post_as(order.buyer, order, "rating", {"score": 5}).status_code == 409


@pytest.mark.parametrize("score", [0, 6, 4.5])
def test_score_is_bounded(post_as, score):
    order = create_order_with_status("confirmed")

    assert "score" in post_as(order.buyer, order, "rating", {"score": score}).json["field_errors"]
