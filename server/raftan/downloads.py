"""Files that the server generates for a request."""

from dataclasses import dataclass
from io import BytesIO

from flask import Response, send_file

XLSX_CONTENT_TYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"


@dataclass(frozen=True)
class GeneratedFile:
    name: str
    content: bytes


def send_generated_file(file: GeneratedFile, content_type: str) -> Response:
    return send_file(
        BytesIO(file.content), content_type, as_attachment=True, download_name=file.name
    )
