"""Global Trade Item Numbers, which are stored as 14 digits."""

from stdnum import ean

GTIN_LENGTH = 14


def normalize_gtin(text: str) -> str | None:
    """Return the 14-digit form of a GTIN-8, -12, -13 or -14, or None if `text` is not valid."""
    return str(ean.compact(text)).zfill(GTIN_LENGTH) if ean.is_valid(text) else None
