"""The licensed payment provider. Each `*_id` is ours, committed before the call."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class ProviderStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"


@dataclass(frozen=True)
class Buyer:
    pharmacy_id: UUID
    name: str
    email: str
    language: str


@dataclass(frozen=True)
class Seller:
    pharmacy_id: UUID
    name: str
    tax_no: str
    iban: str


@dataclass(frozen=True)
class PaymentItem:
    order_id: UUID
    seller_pharmacy_id: UUID
    amount_kurus: int


@dataclass(frozen=True)
class PaymentSession:
    payment_ref: str
    hosted_page_url: str


@dataclass(frozen=True)
class Payment:
    payment_ref: str
    status: ProviderStatus
    amount_kurus: int
    failure_reason: str | None = None


@dataclass(frozen=True)
class Transfer:
    """A refund or a payout."""

    status: ProviderStatus
    amount_kurus: int
    failure_reason: str | None = None


class PaymentGateway(Protocol):
    def register_seller(self, seller: Seller) -> None:
        """Create or update the seller's account at the provider."""

    def create_session(
        self, attempt_id: UUID, buyer: Buyer, items: Sequence[PaymentItem], expires_at: datetime
    ) -> PaymentSession:
        """Open a hosted card page that charges the sum of `items` once."""

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> UUID:
        """Return the callback's attempt id. Raise GatewayRejectedError for a bad signature."""

    def get_payment(self, attempt_id: UUID) -> Payment | None:
        """Return None if the provider does not know `attempt_id`."""

    def create_refund(
        self, refund_id: UUID, payment_ref: str, order_id: UUID | None, amount_kurus: int
    ) -> Transfer:
        """Refund `order_id`'s item, or the whole payment if `order_id` is None."""

    def create_payout(self, payout_id: UUID, seller: Seller, amount_kurus: int) -> Transfer:
        """Send `amount_kurus` to the seller's IBAN."""

    def get_transfer(self, transfer_id: UUID) -> Transfer | None:
        """Return the latest transfer with this refund or payout id, or None if there is none."""
