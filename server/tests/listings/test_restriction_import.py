import pytest

from dev.factories import OfferFactory, ProductFactory
from dev.order_factories import create_order_with_status
from raftan.catalog.barcode_list import BarcodeListError, parse_barcode_list
from raftan.models.offers import Offer, OfferStatus, PauseReason
from tests.support.checkout import add_to_cart, list_order_statuses, submit_cart
from tests.support.database import list_rows, reload_row, run_concurrently
from tests.support.listings import build_new_product

BARCODE_FILE = "gtin,name\n08699999000010,ÖRNEKOL 500 MG\n08699999000011,HATALI ŞURUP\n"


@pytest.fixture
def import_file(app, tmp_path):
    def invoke_command(text=BARCODE_FILE):
        path = tmp_path / "barcodes.csv"
        path.write_text(text, encoding="utf-8")
        return app.test_cli_runner().invoke(args=["restrictions", "import", str(path)])

    return invoke_command


def test_invalid_barcode_is_reported_with_its_line(import_file):
    assert import_file().stderr == "line 3: '08699999000011' is not a valid GTIN; skipped\n"


def test_imported_barcode_cannot_be_listed(import_file, post_offer):
    import_file()

    response = post_offer(new_product=build_new_product(gtin="8699999000010"))

    assert response.json["code"] == "product_restricted"


def test_import_withdraws_existing_offers(import_file):
    offer = OfferFactory(product__gtin="08699999000010")

    import_file()

    assert reload_row(offer).pause_reason is PauseReason.PRODUCT_RESTRICTED


def test_import_cancels_unpaid_orders(import_file):
    offer = OfferFactory(product__gtin="08699999000010")
    order = create_order_with_status("awaiting_payment", offer=offer)

    import_file()

    assert reload_row(order).status == "cancelled"


def test_second_import_changes_nothing(import_file):
    import_file()

    assert "Newly restricted: 0." in import_file().stdout


def test_file_without_a_barcode_column_fails(import_file):
    result = import_file("code,title\n1,2\n")

    assert (result.exit_code, "no header row" in result.stderr) == (1, True)


@pytest.mark.parametrize(
    "content",
    [
        "gtin,name\n08699999000010,ÖRNEKOL ŞURUP\n".encode("utf-8-sig"),
        "İlaç Adı;Barkod\r\nÖRNEKOL ŞURUP;8699999000010\r\n;\r\n".encode("cp1254"),
        "Barkod\tÜrün adı\r\n8699999000010\tÖRNEKOL ŞURUP\r\n".encode("utf-16"),
        'İlaç listesi\n\n"GTIN", "Name"\n"8699999000010", " ÖRNEKOL  ŞURUP"'.encode(),
    ],
    ids=["byte order mark", "Turkish Excel", "Unicode text", "title rows"],
)
def test_ordinary_ways_of_saving_give_the_same_list(content):
    barcode_list = parse_barcode_list(content)

    assert (barcode_list.names_by_gtin, barcode_list.invalid_barcodes) == (
        {"08699999000010": "ÖRNEKOL ŞURUP"},
        [],
    )


def test_unclosed_quote_is_an_error():
    with pytest.raises(BarcodeListError, match="line 3"):
        parse_barcode_list(b'gtin,name\n8699999000010,"OPEN\n8699999000027,HIDDEN\n')


def test_offer_published_during_an_import_does_not_stay_active(import_file, post_offer):
    product_id = ProductFactory(gtin="08699999000010").id

    run_concurrently(import_file, lambda: post_offer(product_id=product_id))

    assert list_rows(Offer, status=OfferStatus.ACTIVE) == []


def test_order_placed_during_an_import_does_not_stay_payable(import_file, client):
    add_to_cart(client, OfferFactory(product__gtin="08699999000010"))

    run_concurrently(import_file, lambda: submit_cart(client))

    assert "awaiting_payment" not in list_order_statuses()
