from uuid import uuid4

import pytest

from dev.factories import OfferFactory
from raftan.models.offers import OfferStatus
from tests.support.database import record_queries, reload_row
from tests.support.listings import build_tiers, get_date_in


def change_statuses(client, offer_ids, action):
    return client.post("/listings/status-changes", json={"offer_ids": offer_ids, "action": action})


def change_prices(client, offer_ids, change_percent, **fields):
    body = {"includes_list_price": True, "idempotency_key": "key-1", **fields}
    return client.post(
        "/listings/price-changes",
        json={"offer_ids": offer_ids, "change_percent": change_percent, **body},
    )


def get_prices(client, offer):
    listing = client.get(f"/listings/{offer.id}").json
    return listing["list_unit_price_kurus"], listing["current_tiers"]


@pytest.mark.parametrize(
    ("initial_status", "action", "expected_status"),
    [
        (OfferStatus.ACTIVE, "pause", OfferStatus.PAUSED),
        (OfferStatus.PAUSED, "resume", OfferStatus.ACTIVE),
        (OfferStatus.DRAFT, "resume", OfferStatus.ACTIVE),
        (OfferStatus.ACTIVE, "delete", OfferStatus.DELETED),
    ],
)
def test_action_changes_every_offer(client, seller, initial_status, action, expected_status):
    offers = OfferFactory.create_batch(2, seller=seller, status=initial_status)

    change_statuses(client, [offer.id for offer in offers], action)

    assert [reload_row(offer).status for offer in offers] == [expected_status] * 2


def test_refused_offer_is_skipped_with_its_reason(client, seller):
    valid_offer = OfferFactory(seller=seller, status=OfferStatus.PAUSED)
    expiring = OfferFactory(seller=seller, status=OfferStatus.PAUSED, expiry_date=get_date_in(5))

    response = change_statuses(client, [valid_offer.id, expiring.id], "resume")

    assert response.json == {
        "applied_count": 1,
        "refusals": [
            {
                "offer_id": str(expiring.id),
                "product_name": "Vitanova D3 K2 Damla 20 ml",
                "message": "Son kullanma tarihine en az 30 gün olmalı.",
            }
        ],
    }


def test_offer_of_another_seller_is_ignored(client):
    offer = OfferFactory()

    change_statuses(client, [offer.id], "delete")

    assert reload_row(offer).status is OfferStatus.ACTIVE


def test_more_than_1000_offers_are_refused(client):
    assert change_statuses(client, [uuid4() for _ in range(1001)], "pause").status_code == 422


def test_price_change_rounds_half_up(client, seller):
    offer = OfferFactory(seller=seller, list_unit_price_kurus=1005, tiers=[(1, 995)])

    change_prices(client, [offer.id], -10)

    assert get_prices(client, offer) == (905, build_tiers((1, 896)))


def test_price_change_can_keep_the_list_price(client, seller):
    offer = OfferFactory(seller=seller)

    change_prices(client, [offer.id], -10, includes_list_price=False)

    assert get_prices(client, offer) == (10_000, build_tiers((10, 7650), (50, 6750)))


def test_repeated_price_change_applies_once(client, seller):
    offer = OfferFactory(seller=seller)

    change_prices(client, [offer.id], 10)
    change_prices(client, [offer.id], 10)

    assert get_prices(client, offer)[0] == 11_000


def test_price_change_below_the_minimum_price_is_refused(client, post_offer):
    steps = [{"months_before_expiry": 3, "discount_percent": 10}]
    listing = post_offer(expiry_pricing={"steps": steps, "min_unit_price_kurus": 7000}).json

    refusals = change_prices(client, [listing["id"]], -10).json["refusals"]

    assert refusals[0]["message"] == "Kademe fiyatları taban fiyatın altına inemez."


def test_query_count_does_not_grow_with_the_selection(client, seller):
    offer_ids = [offer.id for offer in OfferFactory.create_batch(8, seller=seller)]
    with record_queries() as small_selection_queries:
        change_prices(client, offer_ids[:2], 10)
    with record_queries() as large_selection_queries:
        change_prices(client, offer_ids[2:], 10)

    assert len(large_selection_queries) == len(small_selection_queries)
