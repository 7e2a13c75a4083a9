import os
import secrets
import subprocess
import sys

import pytest

from dev.settings import DEFAULTS, SERVER_DIRECTORY
from raftan.production import load_production_settings


@pytest.fixture(autouse=True)
def production_environment(monkeypatch):
    variables = DEFAULTS | {
        "secret_key": secrets.token_hex(32),
        "public_url": "https://api.raftan.example",
        "trusted_proxy_count": 1,
        "payment_gateway_factory": "dev.gateways:create_payment_gateway",
        "carrier_gateway_factory": "dev.gateways:create_carrier_gateway",
    }
    for name, value in variables.items():
        monkeypatch.setenv(name.upper(), str(value))


@pytest.mark.parametrize("module_name", ["raftan.wsgi", "raftan.worker"])
def test_entry_point_starts_with_complete_settings(module_name):
    process = subprocess.run(
        [sys.executable, "-c", f"import {module_name}"],
        cwd=SERVER_DIRECTORY,
        env=os.environ,
        capture_output=True,
    )

    assert (process.returncode, process.stderr) == (0, b"")


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "SECRET_KEY",
        "PAYMENT_GATEWAY_FACTORY",
        "CARRIER_GATEWAY_FACTORY",
        "WITHHOLDING_BASIS_POINTS",
        "TRUSTED_PROXY_COUNT",
    ],
)
def test_missing_setting_is_refused_by_name(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SystemExit, match=f"{name}: Field required"):
        load_production_settings()


@pytest.mark.parametrize("secret_key", ["short", "a" * 64, DEFAULTS["secret_key"]])
def test_weak_secret_is_refused(monkeypatch, secret_key):
    monkeypatch.setenv("SECRET_KEY", secret_key)

    with pytest.raises(SystemExit, match="SECRET_KEY"):
        load_production_settings()


def test_refusal_does_not_print_the_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "hunter2")

    with pytest.raises(SystemExit) as refusal:
        load_production_settings()

    assert "hunter2" not in str(refusal.value)


def test_unknown_adapter_is_refused(monkeypatch):
    monkeypatch.setenv("PAYMENT_GATEWAY_FACTORY", "missing_package:create_gateway")

    with pytest.raises(SystemExit, match="PAYMENT_GATEWAY_FACTORY"):
        load_production_settings()
