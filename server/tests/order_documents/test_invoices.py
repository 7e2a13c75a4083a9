from functools import partial

import pytest

from dev.factories import PharmacyFactory
from raftan.models.notifications import Notification
from raftan.models.uploads import Upload
from tests.support.database import list_rows, run_concurrently
from tests.support.files import PDF_CONTENT, create_jpeg, post_upload


@pytest.fixture
def order(create_sale):
    return create_sale()


@pytest.fixture
def buyer_client(create_client, order):
    return create_client(order.buyer.member)


def put_invoice(client, order, upload_id=None):
    upload_id = upload_id or post_upload(client, file_name="fatura.pdf").json["id"]
    return client.put(f"/orders/{order.id}/invoice", json={"upload_id": upload_id})


def download_invoice(client, order):
    invoice = client.get(f"/orders/{order.id}/documents").json["invoice"]
    return client.get(f"/uploads/{invoice['id']}", buffered=True).data


def list_invoice_notices(order):
    notifications = list_rows(Notification, member_id=order.buyer.member_id)
    return sorted(row.body for row in notifications if "fatura" in row.title)


def test_buyer_opens_the_attached_invoice(client, buyer_client, order):
    put_invoice(client, order)

    assert download_invoice(buyer_client, order) == PDF_CONTENT


def test_buyer_is_notified_of_the_invoice_and_its_replacement(client, order):
    put_invoice(client, order)
    put_invoice(client, order)

    assert list_invoice_notices(order) == [
        "Işıl Çağrı Eczanesi faturayı siparişe ekledi.",
        "Işıl Çağrı Eczanesi öncekinin yerine yeni bir fatura ekledi.",
    ]


def test_replacement_deletes_the_previous_file(settings, client, order):
    put_invoice(client, order)

    invoice = put_invoice(client, order).json["invoice"]

    [upload] = list_rows(Upload)
    assert str(upload.id) == invoice["id"]
    assert [path.name for path in settings.upload_directory.iterdir()] == [upload.path]


def test_concurrent_retries_attach_once(create_client, seller, client, order):
    upload_id = post_upload(client).json["id"]
    clients = (client, create_client(seller.member))

    responses = run_concurrently(
        *(partial(put_invoice, each, order, upload_id) for each in clients)
    )

    assert [response.status_code for response in responses] == [200, 200]
    assert len(list_invoice_notices(order)) == 1


def test_refused_photo_leaves_the_previous_invoice(client, order):
    put_invoice(client, order)

    response = put_invoice(client, order, post_upload(client, create_jpeg()).json["id"])

    assert response.json["code"] == "wrong_upload_type"
    assert download_invoice(client, order) == PDF_CONTENT


def test_buyer_cannot_attach_an_invoice(buyer_client, order):
    assert put_invoice(buyer_client, order).status_code == 404


def test_other_pharmacy_cannot_list_the_documents(create_client, order):
    client = create_client(PharmacyFactory().member)

    assert client.get(f"/orders/{order.id}/documents").status_code == 404


@pytest.mark.parametrize(
    ("status", "expected_code"), [("awaiting_payment", 404), ("confirmed", 200), ("refunded", 409)]
)
def test_only_an_open_or_confirmed_sale_takes_an_invoice(
    client, create_sale, status, expected_code
):
    assert put_invoice(client, create_sale(status)).status_code == expected_code


def test_invoice_remains_after_the_sellers_account_deletion(client, buyer_client, order):
    put_invoice(client, order)
    client.post(f"/orders/{order.id}/cancel")

    assert client.delete("/me").status_code == 204
    assert download_invoice(buyer_client, order) == PDF_CONTENT
