import pytest

from dev.factories import PharmacyFactory, ProductFactory


@pytest.fixture
def buyer():
    return PharmacyFactory()


@pytest.fixture
def client(create_client, buyer):
    return create_client(buyer.member)


@pytest.fixture
def product():
    return ProductFactory()


@pytest.fixture
def follow_products(client):
    def post_products(*products, client=client, **terms):
        product_ids = [str(product.id) for product in products]
        return client.post("/followed-products", json={"product_ids": product_ids, **terms})

    return post_products
