import pytest

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.models.members import MemberStatus
from raftan.models.offers import OfferStatus
from raftan.models.ratings import Rating
from tests.support.database import record_queries


def create_rating(seller, comment=None):
    order = create_order_with_status(
        "confirmed", PharmacyFactory(city="Van"), OfferFactory(seller=seller)
    )
    session.add(Rating(order=order, score=4, comment=comment))
    session.commit()


def test_profile_has_only_public_fields(buyer_client):
    response = buyer_client.get(f"/sellers/{PharmacyFactory().id}")

    assert sorted(response.json["pharmacy"]) == [
        "city",
        "district",
        "id",
        "name",
        "rating_average",
        "rating_count",
        "verified_at",
    ]


@pytest.mark.parametrize("suffix", ["", "/offers", "/ratings"])
@pytest.mark.parametrize("status", [MemberStatus.PENDING, MemberStatus.SUSPENDED])
def test_unapproved_pharmacy_has_no_page(buyer_client, status, suffix):
    pharmacy = PharmacyFactory(member__status=status)

    assert buyer_client.get(f"/sellers/{pharmacy.id}{suffix}").status_code == 404


def test_page_lists_only_the_sellers_active_offers(buyer_client):
    offer = OfferFactory()
    OfferFactory(seller=offer.seller, status=OfferStatus.DRAFT)
    OfferFactory()

    response = buyer_client.get(f"/sellers/{offer.seller.id}/offers")

    assert [item["id"] for item in response.json["items"]] == [str(offer.id)]


def test_rating_shows_the_comment_and_the_buyers_city(buyer_client):
    seller = PharmacyFactory()
    create_rating(seller, "Özenli paket.")
    create_rating(PharmacyFactory())

    [rating] = buyer_client.get(f"/sellers/{seller.id}/ratings").json["items"]

    assert (rating["score"], rating["comment"], rating["buyer_city"]) == (4, "Özenli paket.", "Van")


@pytest.mark.parametrize("resource", ["offers", "ratings"])
def test_query_count_is_constant(buyer_client, resource):
    seller = PharmacyFactory()
    create_rating(seller)
    create_rating(seller)

    with record_queries() as queries:
        buyer_client.get(f"/sellers/{seller.id}/{resource}")

    assert len(queries) == 3
