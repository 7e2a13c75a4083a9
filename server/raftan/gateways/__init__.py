"""Protocols of the external services. `create_app` receives one adapter for each."""

from dataclasses import dataclass

from raftan.gateways.carrier import CarrierGateway
from raftan.gateways.payment import PaymentGateway
from raftan.gateways.push import PushSender


@dataclass(frozen=True)
class Gateways:
    payment: PaymentGateway
    carrier: CarrierGateway
    push: PushSender
