import random
import struct
from io import BytesIO

import gevent
import pytest
from PIL import ExifTags, Image
from werkzeug.datastructures import FileStorage
from werkzeug.test import encode_multipart

from raftan.database import session
from raftan.uploads.content import sanitize_content
from tests.support.files import PDF_CONTENT, create_jpeg, post_upload

MEGABYTE = 1024 * 1024


def upload_and_download(client, content):
    upload_id = post_upload(client, content).json["id"]
    return client.get(f"/uploads/{upload_id}", buffered=True).data


def create_jpeg_with_declared_size(width, height):
    content = create_jpeg()
    offset = content.index(b"\xff\xc0") + 5
    return content[:offset] + struct.pack(">HH", height, width) + content[offset + 4 :]


def test_pdf_is_stored_unchanged(client):
    assert upload_and_download(client, PDF_CONTENT) == PDF_CONTENT


def test_file_of_exactly_10_mb_is_accepted(client):
    assert post_upload(client, PDF_CONTENT.ljust(10 * MEGABYTE)).json["size_bytes"] == 10_485_760


@pytest.mark.parametrize("size_bytes", [10 * MEGABYTE + 1, 11 * MEGABYTE])
def test_file_over_10_mb_is_refused(client, size_bytes):
    response = post_upload(client, PDF_CONTENT.ljust(size_bytes))

    assert response.status_code == 413
    assert response.json["message"] == "Çok büyük. Dosyalar en fazla 10 MB olabilir."


def test_renamed_executable_is_refused(client):
    response = post_upload(client, b"MZ\x90\x00" + bytes(200), "ruhsat.pdf")

    assert response.status_code == 422
    assert response.json["message"] == (
        "Bu dosyanın içeriği PDF veya JPG değil. Başka bir dosya seçin."
    )


def test_empty_file_is_refused(client):
    response = post_upload(client, b"")

    assert response.status_code == 422
    assert response.json["message"] == "Bu dosya boş. Başka bir dosya seçin."


def test_request_without_a_file_is_refused(client):
    assert list(client.post("/uploads", data={"file": "text"}).json["field_errors"]) == ["file"]


@pytest.mark.parametrize(
    "content", [PDF_CONTENT[:30], create_jpeg((400, 400))[:-600]], ids=["pdf", "jpeg"]
)
def test_truncated_file_is_refused(client, content):
    assert post_upload(client, content).json["code"] == "corrupt_file"


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
def test_corrupted_jpeg_never_causes_a_server_error(client, settings):
    settings.upload_rate_limit_per_member = "1000 per hour"
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"})
    generator = random.Random(1)
    status_codes = set()

    for _ in range(100):
        content = bytearray(create_jpeg(exif=exif))
        for index in generator.sample(range(3, 260), 3):
            content[index] = generator.randrange(256)
        status_codes.add(post_upload(client, content).status_code)

    assert status_codes == {201, 422}


def test_refused_file_is_not_stored(client, settings):
    post_upload(client, b"MZ")

    assert list(settings.upload_directory.iterdir()) == []


def test_metadata_is_stripped(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "private"
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    content = create_jpeg(exif=exif, comment="private", xmp=b"private") + b"private"

    assert b"private" not in upload_and_download(client, content)


def test_exif_orientation_is_applied_to_the_pixels(client):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image = Image.open(BytesIO(upload_and_download(client, create_jpeg((40, 20), exif=exif))))

    assert (image.size, dict(image.getexif())) == ((20, 40), {})


def test_large_photo_is_downscaled(client):
    image = Image.open(BytesIO(upload_and_download(client, create_jpeg((5120, 400)))))

    assert image.size == (2560, 200)


@pytest.mark.parametrize("side_pixels", [9000, 60_000])
def test_photo_over_the_pixel_limit_is_refused(client, side_pixels):
    response = post_upload(client, create_jpeg_with_declared_size(side_pixels, side_pixels))

    assert response.json["message"] == "Fotoğraf en fazla 65 megapiksel olabilir."


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_scanner_color_modes_are_accepted(client, mode):
    assert post_upload(client, create_jpeg(mode=mode)).json["content_type"] == "image/jpeg"


@pytest.mark.parametrize(
    ("client_file_name", "expected"),
    [
        ("Eczane%20ruhsat%C4%B1.pdf", "Eczane ruhsatı.pdf"),
        ("S\u0327ifa.PDF", "Şifa.pdf"),
        ("../../ruhsat.jpg", "ruhsat.pdf"),
        ("ruh%00sat%0D%0A.pdf", "ruhsat.pdf"),
        ("a" * 300, "a" * 80 + ".pdf"),
        ("..", "raftan.pdf"),
    ],
)
def test_file_name_is_sanitized(client, client_file_name, expected):
    assert post_upload(client, file_name=client_file_name).json["file_name"] == expected


def test_uploads_are_rate_limited(client, settings):
    settings.upload_rate_limit_per_member = "2 per hour"

    assert [post_upload(client).status_code for _ in range(3)] == [201, 201, 429]


def test_other_greenlets_run_while_a_photo_is_reencoded():
    greenlet = gevent.spawn(lambda: None)

    sanitize_content(create_jpeg())

    assert greenlet.successful()


def test_refused_photo_prints_no_traceback(client, capfd):
    post_upload(client, create_jpeg()[:100])

    assert "Traceback" not in capfd.readouterr().err


def test_no_transaction_is_open_while_the_body_arrives(client):
    transaction_states = []

    class RecordingStream(BytesIO):
        def readinto(self, buffer):
            transaction_states.append(session().in_transaction())
            return super().readinto(buffer)

    boundary, body = encode_multipart({"file": FileStorage(BytesIO(PDF_CONTENT), "ruhsat.pdf")})

    client.post(
        "/uploads",
        input_stream=RecordingStream(body),
        content_type=f'multipart/form-data; boundary="{boundary}"',
    )

    assert set(transaction_states) == {False}
