from raftan.models.notifications import Notification
from raftan.models.transfers import Payout, Refund
from tests.support.database import list_rows

SHIPMENT_BODY = {"carrier_code": "turna", "parcel_count": 1}
DISPUTE_BODY = {"reason": "damaged", "note": "Bir şişe kırık geldi."}


def build_claim(order, qty):
    return DISPUTE_BODY | {"lines": [{"order_line_id": str(order.lines[0].id), "qty": qty}]}


def list_refund_amounts():
    return [refund.amount_kurus for refund in list_rows(Refund)]


def list_payout_amounts():
    return [payout.amount_kurus for payout in list_rows(Payout)]


def list_notification_bodies(pharmacy):
    return [row.body for row in list_rows(Notification, member_id=pharmacy.member_id)]


def list_label_counts(fake_store):
    return [shipment["label_count"] for shipment in fake_store.list_documents("shipments")]
