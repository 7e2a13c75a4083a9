"""Builds the application from the environment, and refuses to start on unsafe settings."""

from collections.abc import Callable
from typing import Literal

from flask import Flask
from pydantic import Field, ImportString, SecretStr, ValidationError, field_validator

from raftan.app import create_app
from raftan.gateways import Gateways
from raftan.gateways.carrier import CarrierGateway
from raftan.gateways.payment import PaymentGateway
from raftan.gateways.push import PushSender
from raftan.notifications.socket_push import SocketPushSender
from raftan.request_logging import configure_logging
from raftan.settings import Settings

HEX_DIGIT_COUNT = 64
MIN_DISTINCT_DIGIT_COUNT = 10


class ProductionSettings(Settings):
    # Import paths, such as "package.module:create_gateway".
    payment_gateway_factory: ImportString[Callable[[Settings], PaymentGateway]]
    carrier_gateway_factory: ImportString[Callable[[Settings], CarrierGateway]]
    push_sender_factory: ImportString[Callable[[Settings], PushSender]] | None = None

    public_url: str = Field(pattern="^https://")
    # No default is safe: too low shares one rate limit among all clients, too high lets a client
    # choose its address.
    trusted_proxy_count: int = Field(ge=0)
    log_level: Literal["DEBUG", "INFO", "WARNING", "ERROR"] = "INFO"

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        """Requiring hexadecimal digits rules out a typed phrase and the development secret."""
        digits = secret_key.get_secret_value()
        is_hexadecimal = set(digits) <= set("0123456789abcdef")
        if (
            not is_hexadecimal
            or len(digits) < HEX_DIGIT_COUNT
            or len(set(digits)) < MIN_DISTINCT_DIGIT_COUNT
        ):
            raise ValueError("must be the output of `openssl rand -hex 32`")
        return secret_key


def load_production_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        # The exception's own text would print the values, secrets included.
        problems = [
            f"{str(problem['loc'][0]).upper()}: {problem['msg']}" for problem in error.errors()
        ]
        raise SystemExit("Invalid settings. " + "; ".join(problems)) from None


def create_production_app() -> Flask:
    settings = load_production_settings()
    configure_logging(settings.log_level)
    create_push_sender = settings.push_sender_factory
    gateways = Gateways(
        payment=settings.payment_gateway_factory(settings),
        carrier=settings.carrier_gateway_factory(settings),
        push=create_push_sender(settings) if create_push_sender else SocketPushSender(),
    )
    return create_app(settings, gateways)
