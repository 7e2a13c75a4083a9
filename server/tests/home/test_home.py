import pytest

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.models.offers import OfferStatus
from tests.support.database import record_queries


@pytest.fixture
def get_home(create_client):
    return lambda pharmacy: create_client(pharmacy.member).get("/home").json


def list_action_types(home):
    return [action["type"] for action in home["pending_actions"]]


def test_recent_offers_are_the_active_ones_newest_first(get_home):
    older, newer = OfferFactory.create_batch(2)
    OfferFactory(status=OfferStatus.DRAFT)

    offers = get_home(PharmacyFactory())["recent_offers"]

    assert [offer["id"] for offer in offers] == [str(newer.id), str(older.id)]


@pytest.mark.parametrize(
    ("status", "buyer_actions", "seller_actions"),
    [
        ("awaiting_payment", ["pay"], []),
        ("paid", [], ["ship"]),
        ("shipped", [], []),
        ("delivered", ["confirm_receipt"], []),
        ("disputed", [], ["answer_dispute"]),
        ("cancelled", [], ["check_stock"]),
        ("confirmed", [], []),
    ],
)
def test_actions_follow_the_order_status(get_home, status, buyer_actions, seller_actions):
    order = create_order_with_status(status)

    assert list_action_types(get_home(order.buyer)) == buyer_actions
    assert list_action_types(get_home(order.seller)) == seller_actions


def test_single_action_names_its_order(get_home):
    order = create_order_with_status("paid")

    assert get_home(order.seller)["pending_actions"][0]["target_id"] == str(order.id)


def test_grouped_action_has_the_earliest_deadline(get_home):
    offer = OfferFactory()
    first_order = create_order_with_status("paid", offer=offer)
    create_order_with_status("paid", offer=offer)
    first_order.shipping_deadline_at = "2020-01-02T12:00:00Z"
    session.commit()

    assert get_home(offer.seller)["pending_actions"] == [
        {"type": "ship", "count": 2, "deadline_at": "2020-01-02T12:00:00+00:00", "target_id": None}
    ]


def test_answered_dispute_needs_no_action(get_home):
    order = create_order_with_status("disputed")
    order.dispute.seller_answer = "Eksiksiz gönderdik."
    session.commit()

    assert list_action_types(get_home(order.seller)) == []


def test_query_count_is_constant(create_client):
    OfferFactory.create_batch(3)
    client = create_client(PharmacyFactory().member)

    with record_queries() as queries:
        client.get("/home")

    assert len(queries) == 3
