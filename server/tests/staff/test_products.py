import pytest

from dev.factories import OfferFactory, PharmacyFactory, ProductFactory
from dev.order_factories import create_order_with_status
from raftan.models.catalog import ProductReviewStatus
from raftan.models.offers import OfferStatus, PauseReason
from raftan.models.staff import StaffDecision
from tests.support.database import list_rows, reload_row
from tests.support.staff import decide_item, list_items, prepare_decision, race_requests


def find_review(client, product):
    [review] = list_items(client, "products", q=product.gtin)
    return review


def decide_product(client, product, action, **body):
    return decide_item(client, "products", find_review(client, product), action, **body)


def correct_product(client, review, **changes):
    values = {name: review["product"][name] for name in ("name", "category", "form", "vat_percent")}
    return client.put(
        f"/staff/products/{review['id']}", json={**values, **changes, "version": review["version"]}
    )


def test_queue_lists_pending_products_with_their_creator(staff_client):
    creator = PharmacyFactory(name="Lale Eczanesi")
    ProductFactory()
    product = ProductFactory(review_status="pending", created_by=creator.member_id)
    OfferFactory(product=product)

    [review] = list_items(staff_client, "pending-products")

    assert (review["creator"]["name"], review["offer_count"]) == ("Lale Eczanesi", 1)


def test_lookup_finds_a_restricted_product_by_name(staff_client):
    ProductFactory(name="Ağrıdin 500 mg Tablet", review_status="restricted")

    [review] = list_items(staff_client, "products", q="agridin")

    assert review["product"]["review_status"] == "restricted"


def test_lookup_without_text_is_empty(staff_client):
    ProductFactory()

    assert list_items(staff_client, "products") == []


def test_correction_saves_every_field(staff_client):
    product = ProductFactory()
    changes = {"name": "Dermalis Krem", "category": "skin_care", "form": None, "vat_percent": 10}

    correct_product(staff_client, find_review(staff_client, product), **changes)

    assert changes.items() <= find_review(staff_client, product)["product"].items()


def test_correction_moves_the_offers_to_the_new_category(staff_client):
    offer = OfferFactory()

    correct_product(staff_client, find_review(staff_client, offer.product), category="skin_care")

    assert reload_row(offer).category == "skin_care"


def test_correction_records_the_previous_values(staff_client):
    correct_product(staff_client, find_review(staff_client, ProductFactory()), vat_percent=1)

    assert [decision.changes for decision in list_rows(StaffDecision)] == [{"vat_percent": [20, 1]}]


def test_correction_keeps_the_vat_rate_of_existing_orders(staff_client):
    [line] = create_order_with_status("paid").lines

    correct_product(staff_client, find_review(staff_client, line.product), vat_percent=1)

    assert reload_row(line).vat_percent == 20


@pytest.mark.parametrize("changes", [{"vat_percent": 18}, {"name": ""}, {"name": "x" * 161}])
def test_invalid_correction_names_its_field(staff_client, changes):
    response = correct_product(staff_client, find_review(staff_client, ProductFactory()), **changes)

    assert response.json["field_errors"].keys() == changes.keys()


def test_correction_does_not_overwrite_another_agents(staff_client, other_staff_client):
    review = find_review(staff_client, ProductFactory())
    correct_product(other_staff_client, review, vat_percent=10)

    assert correct_product(staff_client, review, name="Yeni ad").status_code == 409


def test_approval_publishes_the_waiting_offers(staff_client):
    offer = OfferFactory(
        product__review_status=ProductReviewStatus.PENDING,
        status=OfferStatus.PAUSED,
        pause_reason=PauseReason.PRODUCT_REVIEW,
    )

    decide_product(staff_client, offer.product, "approve")

    assert reload_row(offer).status == "active"


def test_restriction_withdraws_offers(staff_client):
    offer = OfferFactory()

    decide_product(staff_client, offer.product, "restrict", reason="İlaç.")

    assert (reload_row(offer).status, offer.pause_reason) == ("paused", "product_restricted")


def test_restriction_cancels_unpaid_orders_without_publishing_their_stock(staff_client):
    offer = OfferFactory(qty_available=49)
    order = create_order_with_status("awaiting_payment", offer=offer, qty=49)

    decide_product(staff_client, offer.product, "restrict", reason="İlaç.")

    assert (reload_row(order).status, reload_row(offer).status) == ("cancelled", "paused")


def test_lifting_a_restriction_needs_a_reason(staff_client):
    response = decide_product(staff_client, ProductFactory(review_status="restricted"), "approve")

    assert list(response.json["field_errors"]) == ["reason"]


def test_lifting_a_restriction_restores_offers(staff_client):
    offer = OfferFactory()
    decide_product(staff_client, offer.product, "restrict", reason="İlaç.")

    decide_product(staff_client, offer.product, "approve", reason="İlaç değil.")

    assert reload_row(offer).status == "active"


def test_second_of_two_simultaneous_decisions_conflicts(staff_client, other_staff_client):
    product = ProductFactory(review_status="pending")
    review = find_review(staff_client, product)

    status_codes = race_requests(
        prepare_decision(staff_client, "products", review, "approve"),
        prepare_decision(other_staff_client, "products", review, "restrict", reason="İlaç."),
    )

    outcome = (status_codes, reload_row(product).review_status)
    assert outcome in [([204, 409], "approved"), ([409, 204], "restricted")]
