"""Rows and values that take a generated request past the 404 and 422 responses."""

from sqlalchemy import select

from dev.factories import (
    MemberFactory,
    OfferFactory,
    PharmacyFactory,
    ProductFactory,
    StaffFactory,
    create_iban,
)
from dev.order_factories import create_order_with_status
from raftan.clock import get_current_date
from raftan.database import session
from raftan.models.catalog import Product, ProductReviewStatus
from raftan.models.checkout import CartLine, Checkout
from raftan.models.members import IbanChange, Member, MemberStatus, Pharmacy
from raftan.models.notifications import Notification
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderLine, OrderStatus
from raftan.models.support import SupportMessage, SupportThread
from raftan.models.transfers import Payout
from raftan.models.uploads import Upload
from tests.support.checkout import add_to_cart
from tests.support.files import PDF_CONTENT, create_jpeg, post_upload
from tests.support.listings import get_date_in
from tests.support.shopping_list import add_to_list
from tests.support.staff import (
    create_applicant,
    create_failed_payout,
    create_iban_change,
    list_items,
)
from tests.support.stock_imports import DEFAULT_CELLS, HEADER, build_line, write_csv
from tests.support.threads import post_thread

# The model whose ids a parameter or field takes. A name in the plural takes a list of them.
MODELS_BY_ID_NAME = {
    "change_id": IbanChange,
    "checkout_id": Checkout,
    "last_message_id": SupportMessage,
    "license_upload_id": Upload,
    "line_id": CartLine,
    "member_id": Member,
    "notification_id": Notification,
    "offer_id": Offer,
    "order_id": Order,
    "order_line_id": OrderLine,
    "pharmacy_id": Pharmacy,
    "photo_id": Upload,
    "product_id": Product,
    "removed_line_id": CartLine,
    "replaced_line_id": CartLine,
    "thread_id": SupportThread,
    "transfer_id": Payout,
    "upload_id": Upload,
}
# One sale for each of the seller's actions.
SALE_STATUSES = ["paid", "paid", "disputed", "disputed", "confirmed"]
REVIEW_QUEUES = ["applications", "disputes", "iban-changes", "pending-products"]


def create_scenario(create_client, fake_store):
    """Create sales, purchases and staff queues, and return each role's member."""
    pharmacy, counterparty, staff = PharmacyFactory(), PharmacyFactory(), StaffFactory()
    own_offer, other_offer = OfferFactory(seller=pharmacy), OfferFactory(seller=counterparty)
    # The open checkout comes last, because a buyer has only one.
    for status in reversed(OrderStatus):
        create_order_with_status(status, pharmacy, OfferFactory(seller=counterparty), staff=staff)
    for status in SALE_STATUSES:
        create_order_with_status(status, counterparty, own_offer, qty=10)

    client = create_client(pharmacy.member)
    add_to_cart(client, other_offer)
    add_to_cart(create_client(counterparty.member), own_offer)
    add_to_list(create_client(counterparty.member), own_offer.product)
    add_to_list(client, other_offer.product)
    post_upload(client)
    post_upload(client, create_jpeg(), "koli.jpg")
    post_thread(client)
    client.post("/followed-products", json={"product_ids": [str(other_offer.product_id)]})

    create_failed_payout(fake_store)
    PharmacyFactory(member__status=MemberStatus.SUSPENDED)
    for index in range(2):
        create_applicant()
        create_iban_change(PharmacyFactory(), create_iban(index))
        ProductFactory(review_status=ProductReviewStatus.PENDING)

    applicant = MemberFactory()
    post_upload(create_client(applicant))
    post_thread(create_client(applicant))
    return {
        "member": pharmacy.member,
        "staff": staff,
        "applicant": applicant,
        "planner": counterparty.member,
    }


def list_valid_values():
    """Return, by parameter or field name, values that pass the rules which no schema can state."""
    today = get_current_date()
    values = {
        "carrier_code": ["turna"],
        "cells": [DEFAULT_CELLS],
        "city": ["İzmir"],
        "cursor": [None],
        "district": ["Konak"],
        "email": ["eczaci@raftan.example"],
        "expiry_date": [get_date_in(400).isoformat()],
        "expiry_pricing": [None],
        "file": [PDF_CONTENT, create_jpeg(), write_csv([HEADER, build_line()])],
        "gtin": list(session.scalars(select(Product.gtin).order_by(Product.gtin))),
        "iban": [create_iban(7)],
        "license_no": ["12345"],
        "list_unit_price_kurus": [10_000],
        "min_qty": [1],
        "month": [today.month],
        "phone": ["+905550000000"],
        "q": ["vitanova", "örnek"],
        "qty": [1, 10],
        "qty_available": [120],
        "tax_no": ["1234567890"],
        "unit_price_kurus": [8500],
        "year": [today.year],
    }
    for name, model in MODELS_BY_ID_NAME.items():
        ids = [str(row_id) for row_id in session.scalars(select(model.id))]
        values[name] = ids
        values[f"{name}s"] = [[row_id] for row_id in ids]
    session.commit()
    return values


def get_review_versions(staff_client):
    """Return the version that a staff decision must name, by the id of its subject."""
    pharmacy_versions = {
        member["id"]: staff_client.get(f"/staff/members/{member['id']}").json["version"]
        for member in list_items(staff_client, "members")
        if member["status"] in (MemberStatus.APPROVED, MemberStatus.SUSPENDED)
    }
    return pharmacy_versions | {
        item["id"]: item["version"]
        for queue in REVIEW_QUEUES
        for item in list_items(staff_client, queue)
    }
