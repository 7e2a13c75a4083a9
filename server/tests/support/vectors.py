import json
from pathlib import Path

VECTOR_DIRECTORY = Path(__file__).parent.parent / "vectors"


def load_cases(name):
    return json.loads((VECTOR_DIRECTORY / f"{name}.json").read_text(encoding="utf-8"))["cases"]
