"""Typed access to the objects that `create_app` received."""

from typing import cast

from flask import current_app

from raftan.gateways import Gateways
from raftan.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_gateways() -> Gateways:
    return cast(Gateways, current_app.extensions["gateways"])
