"""What the readers of barcode lists and stock files share."""

import unicodedata

from charset_normalizer import from_bytes

DELIMITERS = ",;\t|"
ENCODINGS = ["utf_8", "utf_16", "cp1254"]


def decode_text(content: bytes) -> str:
    """Return "" if `content` is in none of ENCODINGS."""
    return str(from_bytes(content, cp_isolation=ENCODINGS).best() or "")


def normalize_header(name: str) -> str:
    """Keep the letters alone, without case or diacritics: "İlaç Adı" becomes "ilacadi"."""
    letters = unicodedata.normalize("NFD", name).lower().replace("ı", "i")
    return "".join(filter(str.isalpha, letters))
