"""Identifies a file by its bytes, and removes the metadata of photos."""

import struct
from io import BytesIO

from gevent.lock import BoundedSemaphore
from PIL import ExifTags, Image, ImageOps

from raftan.errors import TOO_LARGE, ApiError, ErrorType
from raftan.i18n import LocalizedText
from raftan.native_threads import call_on_native_thread

PDF = "application/pdf"
JPEG = "image/jpeg"

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MAX_INPUT_MEGAPIXELS = 65
MAX_OUTPUT_SIDE_PIXELS = 2560
JPEG_QUALITY = 85

# Bounds the memory of decoded photos per process.
REENCODING_SEMAPHORE = BoundedSemaphore(2)

EMPTY_FILE = ErrorType(
    422,
    "empty_file",
    LocalizedText(
        tr="Bu dosya boş. Başka bir dosya seçin.", en="This file is empty. Choose another."
    ),
)
UNSUPPORTED_FILE = ErrorType(
    422,
    "unsupported_file",
    LocalizedText(
        tr="Bu dosyanın içeriği PDF veya JPG değil. Başka bir dosya seçin.",
        en="The content of this file is not PDF or JPG. Choose another file.",
    ),
)
CORRUPT_FILE = ErrorType(
    422,
    "corrupt_file",
    LocalizedText(
        tr="Bu dosya bozuk veya eksik kaydedilmiş. Yeniden kaydedip deneyin.",
        en="This file is damaged or incomplete. Save it again and retry.",
    ),
)
IMAGE_TOO_LARGE = ErrorType(
    422,
    "image_too_large",
    LocalizedText(
        tr=f"Fotoğraf en fazla {MAX_INPUT_MEGAPIXELS} megapiksel olabilir.",
        en=f"A photo can have {MAX_INPUT_MEGAPIXELS} megapixels at most.",
    ),
)


def sanitize_content(content: bytes) -> tuple[str, bytes]:
    """Return the content type and the bytes to store."""
    if not content:
        raise ApiError(EMPTY_FILE)
    if len(content) > MAX_UPLOAD_BYTES:
        raise ApiError(TOO_LARGE)
    if content.startswith(b"\xff\xd8\xff"):
        with REENCODING_SEMAPHORE:
            return JPEG, call_on_native_thread(reencode_jpeg, content)
    if not content.startswith(b"%PDF-"):
        raise ApiError(UNSUPPORTED_FILE)
    if b"%%EOF" not in content:
        raise ApiError(CORRUPT_FILE)
    return PDF, content


def reencode_jpeg(content: bytes) -> bytes:
    """Return the pixels alone: rotated as EXIF specifies, and downscaled to the output limit."""
    try:
        with Image.open(BytesIO(content), formats=["JPEG"]) as image:
            if image.width * image.height > MAX_INPUT_MEGAPIXELS * 10**6:
                raise ApiError(IMAGE_TOO_LARGE)
            orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
            scale = min(1, MAX_OUTPUT_SIDE_PIXELS / max(image.size))
            size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
            image.draft("RGB", size)
            output_image = image.convert("RGB").resize(size)
    except Image.DecompressionBombError as error:
        raise ApiError(IMAGE_TOO_LARGE) from error
    except (OSError, SyntaxError, ValueError, LookupError, TypeError, struct.error) as error:
        # Pillow's parsers raise each of these for malformed input.
        raise ApiError(CORRUPT_FILE) from error

    # Pillow copies the comment in `info` to the output, and can fail on other tags of the input.
    output_image.info.clear()
    output_image.getexif()[ExifTags.Base.Orientation] = orientation
    ImageOps.exif_transpose(output_image, in_place=True)
    output = BytesIO()
    output_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
