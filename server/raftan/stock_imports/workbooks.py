"""Reads XLSX, XLS and ODS workbooks within limits of size, memory and time."""

import io
import json
import signal
import subprocess
import sys
from tempfile import NamedTemporaryFile
from zipfile import BadZipFile, ZipFile

from raftan.errors import ApiError
from raftan.stock_imports import workbook_process
from raftan.stock_imports.errors import NOT_A_TABLE, WORKBOOK_TOO_LARGE

ZIP_SIGNATURE = b"PK\x03\x04"
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
MAX_UNCOMPRESSED_BYTES = 100 * 1024 * 1024
TIMEOUT_SECONDS = 10

Cell = str | float


def is_workbook(content: bytes) -> bool:
    return content.startswith((ZIP_SIGNATURE, OLE_SIGNATURE))


def read_workbook(content: bytes) -> dict[str, list[list[Cell]]]:
    """Return the rows of each visible sheet that is not empty, by sheet name."""
    # calamine picks its reader by the suffix, and without one hides why a workbook failed.
    suffix = inspect_archive(content) if content.startswith(ZIP_SIGNATURE) else ".xls"
    try:
        with NamedTemporaryFile(suffix=suffix) as file:
            file.write(content)
            file.flush()
            command = [sys.executable, "-I", workbook_process.__file__, file.name]
            process = subprocess.run(command, capture_output=True, timeout=TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired as error:
        raise ApiError(WORKBOOK_TOO_LARGE) from error
    if process.returncode in (workbook_process.EXIT_TOO_LARGE, -signal.SIGABRT):
        raise ApiError(WORKBOOK_TOO_LARGE)
    if process.returncode != 0:
        raise ApiError(NOT_A_TABLE)
    sheets: dict[str, list[list[Cell]]] = json.loads(process.stdout)
    return sheets


def inspect_archive(content: bytes) -> str:
    """Check the declared sizes, and return the format's suffix.

    An archive that understates its sizes meets the process's limits instead.
    """
    try:
        with ZipFile(io.BytesIO(content)) as archive:
            entries = archive.infolist()
    except (BadZipFile, NotImplementedError, ValueError) as error:
        raise ApiError(NOT_A_TABLE) from error
    if sum(entry.file_size for entry in entries) > MAX_UNCOMPRESSED_BYTES:
        raise ApiError(WORKBOOK_TOO_LARGE)
    return ".ods" if any(entry.filename == "content.xml" for entry in entries) else ".xlsx"
