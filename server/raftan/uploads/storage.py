"""Stores uploads in `Settings.upload_directory`, under random names."""

import secrets
from functools import partial
from pathlib import Path, PureWindowsPath
from unicodedata import normalize
from urllib.parse import unquote

from sqlalchemy import ColumnElement, delete

from raftan.app_context import get_settings
from raftan.database import call_after_commit, session
from raftan.models.members import Member
from raftan.models.uploads import Upload
from raftan.uploads.content import JPEG, PDF, sanitize_content

EXTENSIONS = {PDF: ".pdf", JPEG: ".jpg"}
MAX_FILE_STEM_LENGTH = 80


def get_file_path(upload_path: str) -> Path:
    return get_settings().upload_directory.absolute() / upload_path


def store_upload(owner: Member, client_file_name: str, content: bytes) -> Upload:
    content_type, content = sanitize_content(content)
    upload = Upload(
        owner_id=owner.id,
        path=secrets.token_hex(16),
        file_name=sanitize_file_stem(client_file_name) + EXTENSIONS[content_type],
        content_type=content_type,
        size_bytes=len(content),
    )
    # The row is committed first, so that the clean-up job finds the file of an interrupted write.
    session.add(upload)
    session.commit()
    file_path = get_file_path(upload.path)
    file_path.parent.mkdir(parents=True, exist_ok=True)
    file_path.write_bytes(content)
    return upload


def sanitize_file_stem(client_file_name: str) -> str:
    """Return the name without directories, extension and control characters."""
    # React Native percent-encodes the name, and iOS stores it in decomposed form.
    file_name = normalize("NFC", unquote(client_file_name))
    # PureWindowsPath splits at both kinds of slash.
    stem = "".join(filter(str.isprintable, PureWindowsPath(file_name).stem))
    return stem[:MAX_FILE_STEM_LENGTH].strip(" .") or "raftan"


def delete_uploads(condition: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files after commit. The caller commits."""
    for path in session.scalars(delete(Upload).where(condition).returning(Upload.path)):
        call_after_commit(partial(get_file_path(path).unlink, missing_ok=True))
