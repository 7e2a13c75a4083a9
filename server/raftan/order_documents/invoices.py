"""An order's documents as one of its parties sees them, and the seller's invoice."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from raftan.database import get_one_or_404, session
from raftan.errors import ApiError
from raftan.models.invoices import Invoice
from raftan.models.members import Pharmacy
from raftan.models.orders import HELD_STATUSES, Order, OrderStatus
from raftan.models.uploads import Upload
from raftan.order_documents.packing_slip import PACKABLE_STATUSES
from raftan.orders.announcements import notify_party, publish_order_change
from raftan.orders.notification_types import define_notification
from raftan.orders.permissions import OrderSide, build_party_condition, build_side_condition
from raftan.orders.transitions import ACTION_NOT_ALLOWED, lock_order
from raftan.uploads.attachments import attach_uploads
from raftan.uploads.content import PDF
from raftan.uploads.storage import delete_uploads

INVOICEABLE_STATUSES = (*HELD_STATUSES, OrderStatus.CONFIRMED)

INVOICE_ATTACHED = define_notification(
    tr=("Sipariş {number} faturası hazır", "{seller} faturayı siparişe ekledi."),
    en=("The invoice of order {number} is ready", "{seller} attached the invoice to the order."),
)
INVOICE_REPLACED = define_notification(
    tr=("Sipariş {number} faturası değişti", "{seller} öncekinin yerine yeni bir fatura ekledi."),
    en=("The invoice of order {number} changed", "{seller} replaced the invoice with a new one."),
)


@dataclass(frozen=True)
class OrderDocuments:
    invoice: Upload | None
    is_invoiceable: bool
    has_packing_slip: bool


def get_documents(pharmacy: Pharmacy, order_id: UUID) -> OrderDocuments:
    order = get_one_or_404(
        select(Order).where(Order.id == order_id, build_party_condition(pharmacy))
    )
    invoice = session.get(Invoice, order_id)
    is_seller = order.seller_pharmacy_id == pharmacy.id
    return OrderDocuments(
        invoice=invoice.upload if invoice else None,
        is_invoiceable=order.status in INVOICEABLE_STATUSES,
        has_packing_slip=is_seller and order.status in PACKABLE_STATUSES,
    )


def attach_invoice(seller: Pharmacy, order_id: UUID, upload_id: UUID) -> None:
    """Attach or replace the invoice. Repeating the call with the same upload changes nothing."""
    order = lock_order(order_id, build_side_condition(seller, OrderSide.SELLING))
    invoice = session.get(Invoice, order_id)
    if invoice is not None and invoice.upload_id == upload_id:
        return
    if order.status not in INVOICEABLE_STATUSES:
        raise ApiError(ACTION_NOT_ALLOWED, details={"status": order.status})

    [upload] = attach_uploads(seller.member, [upload_id], content_types=[PDF], order_id=order_id)
    if invoice is None:
        session.add(Invoice(order_id=order_id, upload=upload))
    else:
        replaced_upload_id, invoice.upload = invoice.upload_id, upload
        session.flush()
        delete_uploads(Upload.id == replaced_upload_id)
    notify_party(order.buyer, INVOICE_ATTACHED if invoice is None else INVOICE_REPLACED, order)
    publish_order_change(order)
    session.commit()
