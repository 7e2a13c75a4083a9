"""Settings with local defaults. An environment variable overrides its default."""

import os
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from raftan.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATA_DIRECTORY = Path(os.environ.get("DEV_DATA_DIRECTORY", SERVER_DIRECTORY / ".dev_data"))
API_PORT = int(os.environ.get("API_PORT", "8000"))
PUBLIC_URL = os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}")

DEFAULTS: dict[str, Any] = {
    "database_url": "postgresql://localhost/raftan_dev",
    "redis_url": "redis://localhost:6379/0",
    "redis_key_prefix": "raftan_dev",
    "secret_key": "development-only-secret-key-0123456789",
    "public_url": PUBLIC_URL,
    "upload_directory": DATA_DIRECTORY / "uploads",
    "smtp_host": "127.0.0.1",
    "smtp_port": 8025,
    "smtp_use_tls": False,
    "mail_sender": "Raftan <bilgi@raftan.example>",
    "privacy_notice_url": "https://raftan.example/aydinlatma-metni",
    "membership_terms_url": "https://raftan.example/uyelik-sozlesmesi",
    "withholding_basis_points": 0,
    "code_rate_limit_per_email": "100 per minute",
    "code_rate_limit_per_ip": "1000 per minute",
}


def create_dev_settings(**overrides: Any) -> Settings:
    defaults = {name: value for name, value in DEFAULTS.items() if name.upper() not in os.environ}
    settings = Settings(**(defaults | overrides))
    # The end-to-end tests use the server of DATABASE_URL, with a database of their own.
    if database_name := os.environ.get("DEV_DATABASE_NAME"):
        settings.database_url = replace_database_name(settings.database_url, database_name)
    return settings


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)
