import unicodedata

import pytest
from sqlalchemy import insert, update

from dev.factories import PharmacyFactory, ProductFactory
from raftan.database import session
from raftan.models.catalog import Product, ProductReviewStatus


@pytest.fixture
def search_names(create_client):
    client = create_client(PharmacyFactory().member)

    def request_names(text):
        response = client.get("/products", query_string={"q": text})
        return [product["name"] for product in response.json["items"]]

    return request_names


@pytest.mark.parametrize(
    ("text", "name"),
    [
        ("agiz", "AĞIZ BAKIM SUYU"),
        ("AĞIZ", "Agiz Bakim Suyu"),
        ("aspirin", "ASPİRİN"),
        ("şampuanı", unicodedata.normalize("NFD", "Bebek Şampuanı")),
        ("damla vitanova", "Vitanova D3 Damla"),
        ("vita dam", "Vitanova D3 Damla"),
        ("500mg", "Magnezyum 500 mg"),
        ("spf 50", "Güneş Kremi SPF50+"),
        ("d3k2", "Vitanova D3 K2"),
        ("lorna", "L’Orna Krem"),
        ("krem & (b12 | !", "B12 Krem"),
    ],
)
def test_text_matches_name(search_names, text, name):
    ProductFactory(name=name)
    ProductFactory(name="Termiva Ateş Ölçer")

    assert search_names(text) == [name]


@pytest.mark.parametrize(
    "text", ["vitnova", "vitaanova", "bitanova", "vitnaova", "vitonov", "vitnova dalma"]
)
def test_one_typo_per_word_matches(search_names, text):
    ProductFactory(name="Vitanova Damla")

    assert search_names(text) == ["Vitanova Damla"]


@pytest.mark.parametrize("text", ["vtnova", "vitanova b13", "dml", "%", "витамин"])
def test_unrelated_text_matches_nothing(search_names, text):
    ProductFactory(name="Vitanova B12 Damla")

    assert search_names(text) == []


def test_correctly_spelled_word_is_not_corrected(search_names):
    ProductFactory(name="Dermalis Krem")
    ProductFactory(name="Dermalin Krem")

    assert search_names("dermalis") == ["Dermalis Krem"]


def test_whole_words_rank_above_prefixes(search_names):
    ProductFactory(name="Cilt Vitamini")
    ProductFactory(name="Vitanova C Vitamini")

    assert search_names("c vitamini") == ["Vitanova C Vitamini", "Cilt Vitamini"]


def test_restricted_products_come_last(search_names):
    ProductFactory(name="Krem A", review_status=ProductReviewStatus.RESTRICTED)
    ProductFactory(name="Krem B")

    assert search_names("krem") == ["Krem B", "Krem A"]


def test_old_spelling_is_corrected_after_a_rename(search_names):
    ProductFactory(name="Vitnova Damla")
    session.execute(update(Product).values(name="Vitanova Damla"))
    session.commit()

    assert search_names("vitnova") == ["Vitanova Damla"]


def test_bulk_inserted_product_is_found_with_a_typo(search_names):
    row = {"gtin": "08699999000010", "name": "Minikko Şampuan", "category": "mother_and_baby"}
    session.execute(insert(Product), [row])
    session.commit()

    assert search_names("minkko") == ["Minikko Şampuan"]


def test_gtin_returns_the_review_status(create_client):
    ProductFactory(gtin="08699999000010", review_status=ProductReviewStatus.RESTRICTED)

    response = create_client(PharmacyFactory().member).get("/products?q=8699999000010")

    assert [product["review_status"] for product in response.json["items"]] == ["restricted"]
