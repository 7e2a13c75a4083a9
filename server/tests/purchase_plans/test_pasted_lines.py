import pytest

from dev.factories import ProductFactory
from raftan.models.catalog import ProductReviewStatus
from raftan.purchase_plans.line_parsing import parse_line

DROPS = "Vitanova D3 K2 Damla 20 ml"
OMEGA = "Vitanova Omega 3"
MASKS = "Medivera Cerrahi Maske 50 Adet"
SUNSCREEN = "Dermalis Krem SPF 50"


@pytest.mark.parametrize(
    ("text", "description", "qty"),
    [
        ("8699999000010 12", "8699999000010", 12),
        ("8699999000010\t12", "8699999000010", 12),
        ("8699999000010;12;", "8699999000010", 12),
        ("8699999000010,12", "8699999000010", 12),
        ("8699999000010x12", "8699999000010", 12),
        ("8699999000010\t12,00", "8699999000010", 12),
        ("8699999000010 1.200", "8699999000010", 1200),
        ("8699999000010\t12\tD3 damla", "8699999000010 D3 damla", 12),
        ("d3 k2 damla\t12\t85,50", "d3 k2 damla", 12),
        ("12 8699999000010", "8699999000010", 12),
        ("8699999000010", "8699999000010", 1),
        ("d3 k2 damla x 5", "d3 k2 damla", 5),
        ("d3 k2 damla X5", "d3 k2 damla", 5),
        ("d3 k2 damla\u00a0×\u00a05", "d3 k2 damla", 5),
        ("d3 k2 damla - 5 ADET", "d3 k2 damla", 5),
        ("d3 k2 damla, 5", "d3 k2 damla", 5),
        ("d3 k2 damla 5x", "d3 k2 damla", 5),
        ("d3 k2 damla (5 adet)", "d3 k2 damla", 5),
        ("5x d3 k2 damla", "d3 k2 damla", 5),
        ("5 kutu omega 3", "omega 3", 5),
        ("2. d3 k2 damla 5", "d3 k2 damla", 5),
        ("• d3 k2", "d3 k2", 1),
        ("complex 5", "complex", 5),
        ("serum 2,5", "serum 2,5", 1),
    ],
)
def test_line_is_split_into_description_and_quantity(text, description, qty):
    line = parse_line(text)

    assert (line.description, line.qty) == (description, qty)


@pytest.fixture
def catalog():
    ProductFactory(name=DROPS, gtin="08699999000010")
    for name in (OMEGA, f"{OMEGA} Çocuk", MASKS, SUNSCREEN):
        ProductFactory(name=name)
    ProductFactory(name="Örnekol Tablet", review_status=ProductReviewStatus.RESTRICTED)


@pytest.mark.usefixtures("catalog")
@pytest.mark.parametrize(
    ("text", "status", "qty", "names"),
    [
        ("8699999000010 12", "matched", 12, [DROPS]),
        ("8699999000010 20", "matched", 20, [DROPS]),
        ("8699999000010\tD3 damla\t20", "matched", 20, [DROPS]),
        ("8699999000010 D3 damla 20 ml x 4", "matched", 4, [DROPS]),
        ("8699999000010 D3 damla 20", "uncertain", 1, [DROPS]),
        ("8699999000010\tD3 damla\t12\t100,00", "invalid_qty", 12, [DROPS]),
        ("8699999000010 12 D3 damla", "invalid_qty", 1, [DROPS]),
        ("8699999000010 2,5", "invalid_qty", 1, [DROPS]),
        ("d3 k2 damla x 5", "matched", 5, [DROPS]),
        ("d3 k2 damla 2", "matched", 2, [DROPS]),
        ("vitanova omega 3", "matched", 1, [OMEGA]),
        ("vitanova omega 3 x 3", "matched", 3, [OMEGA]),
        ("omega x 4", "uncertain", 4, [OMEGA, f"{OMEGA} Çocuk"]),
        ("maske 50 adet", "uncertain", 1, [MASKS]),
        ("krem spf 30", "uncertain", 30, [SUNSCREEN]),
        ("vitanvoa damla x 2", "uncertain", 2, [DROPS]),
        ("d3 k2 damla x 0", "invalid_qty", 1, [DROPS]),
        ("d3 k2 damla x 10000", "invalid_qty", 9999, [DROPS]),
        ("8699999000011 3", "invalid_barcode", 3, []),
        ("örnekol 2", "restricted", 2, []),
        ("zzzz 2", "not_found", 2, []),
        pytest.param("z" * 201, "not_found", 1, [], id="too long"),
    ],
)
def test_line_is_matched(client, text, status, qty, names):
    [match] = client.post("/shopping-list/matches", json={"text": text}).json

    candidate_names = [product["name"] for product in match["candidates"]]
    assert (match["status"], match["qty"], candidate_names) == (status, qty, names)


def test_blank_lines_are_skipped(client):
    response = client.post("/shopping-list/matches", json={"text": "a 1\r\n\r\n---\r\nb 2\r\n"})

    assert [match["text"] for match in response.json] == ["a 1", "b 2"]


def test_more_lines_than_a_list_holds_are_refused(client):
    response = client.post("/shopping-list/matches", json={"text": "damla 1\n" * 101})

    assert response.json["code"] == "too_many_pasted_lines"
