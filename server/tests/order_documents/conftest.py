from io import BytesIO

import pytest
from pypdf import PdfReader

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status


@pytest.fixture
def seller():
    return PharmacyFactory(name="Işıl Çağrı Eczanesi")


@pytest.fixture
def client(create_client, seller):
    return create_client(seller.member)


@pytest.fixture
def create_sale(seller):
    def create_order(status="paid", buyer=None, **offer_fields):
        return create_order_with_status(status, buyer, OfferFactory(seller=seller, **offer_fields))

    return create_order


@pytest.fixture
def read_pages(client):
    """Return a function that downloads a PDF as the seller, and lists the text of its pages."""

    def extract_page_texts(path):
        pages = PdfReader(BytesIO(client.get(path).data)).pages
        return [" ".join(page.extract_text().split()) for page in pages]

    return extract_page_texts
