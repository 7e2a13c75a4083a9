from datetime import timedelta

import pytest

from dev.factories import PharmacyFactory, ProductFactory
from raftan.clock import get_current_date


@pytest.fixture
def seller():
    return PharmacyFactory()


@pytest.fixture
def client(create_client, seller):
    return create_client(seller.member)


@pytest.fixture
def post_offer(client):
    """Return a function that posts a valid offer with the given fields replaced."""

    def post_fields(**fields):
        body = {
            "batch": "B5542",
            "expiry_date": (get_current_date() + timedelta(days=400)).isoformat(),
            "qty_available": 120,
            "list_unit_price_kurus": 10_000,
            "tiers": [
                {"min_qty": 10, "unit_price_kurus": 8500},
                {"min_qty": 50, "unit_price_kurus": 7500},
            ],
            "status": "active",
            **fields,
        }
        if "new_product" not in body and "product_id" not in body:
            body["product_id"] = ProductFactory().id
        return client.post("/offers", json=body)

    return post_fields
