"""The members and offers of a run."""

from dataclasses import dataclass
from itertools import cycle

from dev.factories import OfferFactory, PharmacyFactory
from faults.clients import ApiClient, PushReceiver
from raftan.auth.access_tokens import create_access_token
from tests.support.client import create_auth_session

BUYER_COUNT = 8
SELLER_COUNT = 4
OFFER_COUNT = 16
INITIAL_STOCK = 9999


@dataclass
class Market:
    buyers: list[ApiClient]
    sellers: list[ApiClient]
    sellers_by_offer_id: dict[str, ApiClient]
    push_receivers: list[PushReceiver]


def create_market(api_urls: list[str]) -> Market:
    """Create signed-in members, whose sockets alternate between the API processes."""
    pharmacies = PharmacyFactory.create_batch(SELLER_COUNT + BUYER_COUNT)
    tokens = [create_access_token(create_auth_session(pharmacy.member)) for pharmacy in pharmacies]
    clients = [ApiClient(api_urls, token) for token in tokens]
    sellers_by_offer_id = {}
    for offer_index in range(OFFER_COUNT):
        seller_index = offer_index % SELLER_COUNT
        offer = OfferFactory(seller=pharmacies[seller_index], qty_available=INITIAL_STOCK)
        sellers_by_offer_id[str(offer.id)] = clients[seller_index]
    return Market(
        buyers=clients[SELLER_COUNT:],
        sellers=clients[:SELLER_COUNT],
        sellers_by_offer_id=sellers_by_offer_id,
        push_receivers=[PushReceiver(url, token) for url, token in zip(cycle(api_urls), tokens)],
    )
