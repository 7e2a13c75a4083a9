import pytest
from sqlalchemy import text, update

from dev.factories import MemberFactory, OfferFactory, PharmacyFactory, ProductFactory, StaffFactory
from dev.order_factories import create_order_with_status
from raftan.account_deletion.erasure import MEMBER_OWNER_COLUMNS, PHARMACY_OWNER_COLUMNS
from raftan.database import session
from raftan.models.base import Base
from raftan.models.members import IbanChange
from raftan.models.ratings import Rating
from raftan.models.staff import StaffAction, StaffDecision
from raftan.models.transfers import Payout, Refund, TransferStatus
from raftan.staff.decisions import record_decision
from tests.support.database import list_rows
from tests.support.files import post_upload
from tests.support.threads import post_thread

EMAIL = "silinecek@raftan.example"
PHONE = "+905559998877"
IBAN = "TR809999900000000000000001"
REQUESTED_IBAN = "TR599999801234567890123456"
LICENSE_NO = "7766554433"
FREE_TEXT = "Kişisel bir not"
FILE_NAME = "kimlik.pdf"
PERSONAL_VALUES = [EMAIL, PHONE, IBAN, REQUESTED_IBAN, LICENSE_NO, FREE_TEXT, FILE_NAME]

# References to a member or pharmacy that `erasure` handles without an owner column.
OTHER_REFERENCES = {
    # Deleted by a function of their own, or with their thread.
    "auth_sessions.member_id",
    "cart_lines.member_id",
    "support_messages.sender_id",
    "uploads.owner_id",
    # Kept without personal data.
    "checkouts.buyer_pharmacy_id",
    "disputes.resolved_by",
    "offers.seller_pharmacy_id",
    "orders.buyer_pharmacy_id",
    "orders.seller_pharmacy_id",
    "payouts.pharmacy_id",
    "pharmacies.member_id",
    "products.created_by",
    "seller_registrations.pharmacy_id",
    "staff_decisions.counterparty_id",
    "staff_decisions.member_id",
    # These reference staff, who cannot delete their account.
    "staff_decisions.staff_id",
    "support_threads.agent_id",
}


@pytest.fixture
def pharmacy():
    return PharmacyFactory(
        member__email=EMAIL,
        name="Silinecek Eczanesi",
        tax_no="1122334455",
        phone=PHONE,
        iban=IBAN,
        license_no=LICENSE_NO,
    )


@pytest.fixture
def client(create_client, pharmacy):
    return create_client(pharmacy.member)


def find_stored_values(values):
    """Return those of `values` that any row of any table contains."""
    rows = [
        row
        for table in Base.metadata.tables
        for row in session.scalars(text(f"SELECT row::text FROM {table} AS row"))
    ]
    return [value for value in values if any(value in row for row in rows)]


def add_trading_history(pharmacy):
    purchase = create_order_with_status("refunded", buyer=pharmacy)
    sale = create_order_with_status("refunded", offer=OfferFactory(seller=pharmacy))
    purchase.dispute.note = sale.dispute.seller_answer = FREE_TEXT
    for order in (purchase, sale):
        order.dispute.resolution_note = FREE_TEXT
        record_decision(
            StaffFactory(),
            StaffAction.REFUND_DISPUTE,
            order.id,
            order.seller.member_id,
            FREE_TEXT,
            counterparty_id=order.buyer.member_id,
        )
    rated_order = create_order_with_status("confirmed", buyer=pharmacy)
    session.add(Rating(order=rated_order, score=5, comment=FREE_TEXT))
    for model in (Payout, Refund):
        session.execute(update(model).values(status=TransferStatus.SENT))
    session.commit()


def add_account_history(client, pharmacy):
    post_upload(client, file_name=FILE_NAME)
    client.post("/auth/request-code", json={"email": EMAIL})
    post_thread(client, FREE_TEXT)
    decision = StaffDecision(
        staff=StaffFactory(),
        member_id=pharmacy.member_id,
        action=StaffAction.VERIFY_PHONE,
        subject_id=pharmacy.id,
        subject_label=PHONE,
        changes={"phone": ["+905550000000", PHONE]},
        reason=FREE_TEXT,
    )
    session.add_all([IbanChange(pharmacy=pharmacy, iban=REQUESTED_IBAN), decision])
    session.commit()


def test_every_reference_to_a_member_is_erased_or_deliberately_kept():
    references = {
        str(foreign_key.parent)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in ("members", "pharmacies")
    }
    erased = {
        f"{column.table.name}.{column.name}"
        for column in (*MEMBER_OWNER_COLUMNS, *PHARMACY_OWNER_COLUMNS)
    }

    assert references - erased - OTHER_REFERENCES == set()


def test_rows_that_depend_on_an_erased_row_cascade():
    erased_tables = {
        column.table.name for column in (*MEMBER_OWNER_COLUMNS, *PHARMACY_OWNER_COLUMNS)
    }

    assert [
        str(foreign_key.parent)
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table.name in {*erased_tables, "uploads", "auth_sessions"}
        and foreign_key.ondelete is None
    ] == []


def test_no_table_keeps_personal_data(client, pharmacy):
    add_trading_history(pharmacy)
    add_account_history(client, pharmacy)
    assert find_stored_values(PERSONAL_VALUES) == PERSONAL_VALUES

    client.delete("/me")

    assert find_stored_values(PERSONAL_VALUES) == []


def test_reason_for_restricting_the_members_product_is_kept(client, pharmacy):
    product = ProductFactory(created_by=pharmacy.member_id)
    record_decision(
        StaffFactory(), StaffAction.RESTRICT_PRODUCT, product.id, pharmacy.member_id, "İlaç."
    )
    session.commit()

    client.delete("/me")

    assert [decision.reason for decision in list_rows(StaffDecision)] == ["İlaç."]


def test_name_and_tax_number_are_erased_without_orders(client):
    client.delete("/me")

    assert find_stored_values(["Silinecek Eczanesi", "1122334455"]) == []


def test_other_party_keeps_the_order(client, create_client, pharmacy):
    order = create_order_with_status("confirmed", buyer=pharmacy)

    client.delete("/me")

    detail = create_client(order.seller.member).get(f"/orders/{order.id}").json
    buyer = detail["buyer_invoice_details"]
    assert (buyer["name"], buyer["tax_no"]) == ("Silinecek Eczanesi", "1122334455")


def test_files_are_deleted(client, settings):
    post_upload(client)

    client.delete("/me")

    assert list(settings.upload_directory.iterdir()) == []


def test_offers_leave_the_market(client, create_client, pharmacy):
    OfferFactory(seller=pharmacy)

    client.delete("/me")

    assert create_client(PharmacyFactory().member).get("/offers").json["items"] == []


def test_staff_are_not_notified_of_a_deleted_thread(client, create_client):
    staff_client = create_client(StaffFactory())
    post_thread(client)
    assert len(staff_client.get("/notifications").json["items"]) == 1

    client.delete("/me")

    assert staff_client.get("/notifications").json["items"] == []


def test_sessions_on_other_devices_end(client, create_client, pharmacy):
    other_device = create_client(pharmacy.member)

    client.delete("/me")

    assert other_device.get("/me").status_code == 401


def test_address_and_licence_number_can_be_used_again(client, create_client):
    client.delete("/me")

    new_pharmacy = PharmacyFactory(member__email=EMAIL, license_no=LICENSE_NO)

    assert create_client(new_pharmacy.member).get("/me").json["email"] == EMAIL


def test_member_without_an_application_can_delete(create_client):
    assert create_client(MemberFactory()).delete("/me").status_code == 204
