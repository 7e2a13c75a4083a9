from datetime import date

import pytest

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.database import session
from raftan.i18n import Language


@pytest.fixture
def read_slip(read_pages):
    return lambda order: read_pages(f"/orders/{order.id}/packing-slip")


def test_slip_lists_batch_expiry_quantity_and_amount(create_sale, read_slip):
    [text] = read_slip(create_sale(batch="B5542", expiry_date=date(2036, 3, 31)))

    assert "B5542 31.03.2036 49 ₺85,00 ₺4.165,00" in text


def test_slip_names_both_pharmacies(create_sale, read_slip):
    [text] = read_slip(create_sale(buyer=PharmacyFactory(name="Şifa İğde Eczanesi")))

    assert "Gönderen Işıl Çağrı Eczanesi" in text
    assert "Alıcı Şifa İğde Eczanesi" in text


def test_slip_uses_the_members_language(seller, create_sale, read_slip):
    seller.member.language = Language.EN
    session.commit()

    [text] = read_slip(create_sale())

    assert "Goods total (incl. VAT) ₺4,165.00" in text


@pytest.mark.parametrize("name", ["<b>x", "=1+1", "A &amp; B {page}", "ğĞşŞıİçÇöÖüÜ ₺"])
def test_member_text_is_printed_verbatim(create_sale, read_slip, name):
    [text] = read_slip(
        create_sale(buyer=PharmacyFactory(name=name), product__name=name, batch=name)
    )

    assert text.replace(" ", "").count(name.replace(" ", "")) == 3


def test_long_order_repeats_the_header_on_each_page(seller, read_slip):
    offers = OfferFactory.create_batch(12, seller=seller, product__name="W" * 160)

    pages = read_slip(create_order_with_status("paid", lines=[(offer, 1) for offer in offers]))

    assert [text.count("Ürün Parti SKT") for text in pages] == [1, 1, 1, 1]


def test_buyer_gets_404(create_client, create_sale):
    order = create_sale()

    response = create_client(order.buyer.member).get(f"/orders/{order.id}/packing-slip")

    assert response.status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_code"), [("awaiting_payment", 404), ("shipped", 200), ("cancelled", 409)]
)
def test_slip_exists_only_while_the_order_is_packable(client, create_sale, status, expected_code):
    order = create_sale(status)

    assert client.get(f"/orders/{order.id}/packing-slip").status_code == expected_code
