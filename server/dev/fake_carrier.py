"""Three fictional carriers. Like many real ones, a repeated call buys another label."""

import zlib
from uuid import UUID

from dev.fake_store import FakeStore
from raftan.gateways.carrier import Address, CarrierQuote, CarrierShipment, CarrierStatus
from raftan.gateways.errors import GatewayRejectedError

# (carrier_code, carrier_name, price of the first parcel in kuruş)
CARRIERS = [
    ("turna", "Turna Kargo", 5490),
    ("poyraz", "Poyraz Ekspres", 6290),
    ("kervan", "Kervan Lojistik", 6990),
]
EXTRA_PARCEL_KURUS = 3500
ZONE_SURCHARGE_KURUS = 500


def get_tracking_no(shipment_id: UUID) -> str:
    return f"73{shipment_id.int % 10**10:010d}"


class FakeCarrierGateway:
    def __init__(self, store: FakeStore, public_url: str) -> None:
        self.store = store
        self.public_url = public_url

    def get_quotes(self, parcel_count: int, origin: str, destination: str) -> list[CarrierQuote]:
        zone = 0 if origin == destination else 1 + zlib.crc32(f"{origin}{destination}".encode()) % 2
        surcharge_kurus = zone * ZONE_SURCHARGE_KURUS + (parcel_count - 1) * EXTRA_PARCEL_KURUS
        with self.store.inject_fault("get_quotes"):
            return [
                CarrierQuote(code, name, price + surcharge_kurus) for code, name, price in CARRIERS
            ]

    def create_shipment(
        self,
        shipment_id: UUID,
        carrier_code: str,
        parcel_count: int,
        sender: Address,
        recipient: Address,
    ) -> CarrierShipment:
        with self.store.inject_fault("create_shipment"):
            shipment = {
                "status": CarrierStatus.CREATED,
                "label_count": 1,
                "sender": sender.name,
                "recipient": recipient.name,
            }
            self.store.accumulate_document("shipments", shipment_id, shipment, "label_count")
            return self.describe_shipment(shipment_id, CarrierStatus.CREATED)

    def get_status(self, shipment_id: UUID) -> CarrierShipment | None:
        with self.store.inject_fault("get_status"):
            shipment = self.store.get_document("shipments", shipment_id)
            return (
                self.describe_shipment(shipment_id, CarrierStatus(shipment["status"]))
                if shipment
                else None
            )

    def cancel_shipment(self, shipment_id: UUID) -> None:
        with self.store.inject_fault("cancel_shipment"):
            shipment = self.store.get_document("shipments", shipment_id)
            if shipment and shipment["status"] not in (
                CarrierStatus.CREATED,
                CarrierStatus.CANCELLED,
            ):
                raise GatewayRejectedError(
                    f"shipment_id={shipment_id} has status={shipment['status']}"
                )
            self.set_status(shipment_id, CarrierStatus.CANCELLED)

    # The methods below are not part of CarrierGateway.

    def set_status(self, shipment_id: UUID, status: CarrierStatus) -> None:
        self.store.update_document("shipments", shipment_id, status=status)

    def describe_shipment(self, shipment_id: UUID, status: CarrierStatus) -> CarrierShipment:
        label_url = f"{self.public_url}/dev/labels/{shipment_id}"
        return CarrierShipment(get_tracking_no(shipment_id), label_url, status)
