"""The provinces and districts of Türkiye. `npm run generate:provinces` writes the data."""

import json
from pathlib import Path

DISTRICTS_BY_PROVINCE: dict[str, list[str]] = json.loads(
    (Path(__file__).parent / "data" / "provinces.json").read_bytes()
)
