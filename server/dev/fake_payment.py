"""A payment provider that is not idempotent: a repeated call moves the money again."""

import hashlib
import hmac
import json
from collections.abc import Mapping, Sequence
from datetime import datetime
from uuid import UUID

from dev.fake_store import Document, FakeStore
from raftan.gateways.errors import GatewayRejectedError
from raftan.gateways.payment import (
    Buyer,
    Payment,
    PaymentItem,
    PaymentSession,
    ProviderStatus,
    Seller,
    Transfer,
)

SIGNATURE_HEADER = "X-Signature"
SIGNING_KEY = b"fake-provider-signing-key"


def sign_body(body: bytes) -> str:
    return hmac.new(SIGNING_KEY, body, hashlib.sha256).hexdigest()


def get_payment_ref(attempt_id: UUID) -> str:
    return f"pay_{attempt_id.hex}"


class FakePaymentGateway:
    def __init__(self, store: FakeStore, public_url: str) -> None:
        self.store = store
        self.public_url = public_url

    def register_seller(self, seller: Seller) -> None:
        with self.store.inject_fault("register_seller"):
            self.store.put_document("sellers", seller.pharmacy_id, {"iban": seller.iban})

    def create_session(
        self, attempt_id: UUID, buyer: Buyer, items: Sequence[PaymentItem], expires_at: datetime
    ) -> PaymentSession:
        with self.store.inject_fault("create_session"):
            payment = {
                "status": ProviderStatus.PENDING,
                "amount_kurus": sum(item.amount_kurus for item in items),
                "failure_reason": None,
                "language": buyer.language,
                "expires_at": expires_at.isoformat(),
            }
            self.store.put_document("payments", attempt_id, payment)
            return PaymentSession(
                get_payment_ref(attempt_id), f"{self.public_url}/dev/payments/{attempt_id}"
            )

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> UUID:
        if not hmac.compare_digest(
            headers.get(SIGNATURE_HEADER, "").encode(), sign_body(body).encode()
        ):
            raise GatewayRejectedError(f"{SIGNATURE_HEADER} does not match the body")
        return UUID(json.loads(body)["payment_ref"].removeprefix("pay_"))

    def get_payment(self, attempt_id: UUID) -> Payment | None:
        with self.store.inject_fault("get_payment"):
            payment = self.store.get_document("payments", attempt_id)
            if payment is None:
                return None
            status = ProviderStatus(payment["status"])
            return Payment(
                get_payment_ref(attempt_id),
                status,
                payment["amount_kurus"],
                payment["failure_reason"],
            )

    def create_refund(
        self, refund_id: UUID, payment_ref: str, order_id: UUID | None, amount_kurus: int
    ) -> Transfer:
        with self.store.inject_fault("create_refund"):
            return self.record_transfer(
                refund_id, amount_kurus, {"kind": "refund", "payment_ref": payment_ref}
            )

    def create_payout(self, payout_id: UUID, seller: Seller, amount_kurus: int) -> Transfer:
        with self.store.inject_fault("create_payout"):
            return self.record_transfer(
                payout_id, amount_kurus, {"kind": "payout", "iban": seller.iban}
            )

    def get_transfer(self, transfer_id: UUID) -> Transfer | None:
        with self.store.inject_fault("get_transfer"):
            transfer = self.store.get_document("transfers", transfer_id)
            return (
                Transfer(ProviderStatus.SUCCEEDED, transfer["amount_kurus"]) if transfer else None
            )

    # The methods below are not part of PaymentGateway.

    def record_transfer(self, transfer_id: UUID, amount_kurus: int, details: Document) -> Transfer:
        """Add `amount_kurus` to what was already sent under `transfer_id`."""
        transfer = {**details, "amount_kurus": amount_kurus}
        self.store.accumulate_document("transfers", transfer_id, transfer, "amount_kurus")
        return Transfer(ProviderStatus.SUCCEEDED, amount_kurus)

    def charge_card(self, attempt_id: UUID) -> None:
        self.store.update_document("payments", attempt_id, status=ProviderStatus.SUCCEEDED)

    def decline_card(self, attempt_id: UUID, reason: str) -> None:
        self.store.update_document(
            "payments", attempt_id, status=ProviderStatus.FAILED, failure_reason=reason
        )

    def build_callback(self, attempt_id: UUID) -> tuple[bytes, dict[str, str]]:
        """Return the body and headers that the provider posts to /payments/callback."""
        payment = self.store.get_document("payments", attempt_id) or {}
        fields = {
            "payment_ref": get_payment_ref(attempt_id),
            "status": payment.get("status"),
            "reason": payment.get("failure_reason"),
        }
        body = json.dumps(fields).encode()
        return body, {SIGNATURE_HEADER: sign_body(body), "Content-Type": "application/json"}
