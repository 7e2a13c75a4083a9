"""Licence documents and photos: validation, storage and access."""
