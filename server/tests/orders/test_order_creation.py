import pytest

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import advance_order_to, create_order_with_status
from raftan.errors import ApiError
from raftan.models.orders import OrderActor, OrderStatus
from raftan.orders.transitions import lock_order, transition_order
from tests.support.database import reload_row
from tests.support.orders import list_notification_bodies, list_payout_amounts


def test_order_reserves_its_units():
    offer = OfferFactory(qty_available=120)

    create_order_with_status("awaiting_payment", offer=offer, qty=49)

    assert reload_row(offer).qty_available == 71


def test_line_stores_the_tier_price_and_discount():
    [line] = create_order_with_status("awaiting_payment", qty=49).lines

    assert (line.unit_price_kurus, line.discount_pct) == (8500, 15)


def test_payout_of_a_total_beyond_32_bits_is_exact():
    offer = OfferFactory(qty_available=8192, list_unit_price_kurus=262_144, tiers=[])

    order = create_order_with_status("confirmed", offer=offer, qty=8192)

    assert reload_row(order).payout.amount_kurus == 2_040_109_466


def test_order_keeps_the_commission_rate_of_its_creation(settings):
    order = create_order_with_status("paid")
    settings.commission_basis_points = 1000

    advance_order_to(order, OrderStatus.CONFIRMED)

    assert list_payout_amounts() == [395_675]


def test_payment_notifies_the_seller():
    order = create_order_with_status("paid", PharmacyFactory(name="Çınar Eczanesi"))

    assert list_notification_bodies(order.seller) == [
        "Çınar Eczanesi, ₺4.165,00 tutarında ürün aldı. Son kargo günü 14 Ocak."
    ]


@pytest.mark.parametrize("status", ["confirmed", "refunded", "cancelled"])
def test_final_order_allows_no_transition(status):
    order = lock_order(create_order_with_status(status).id)

    for next_status in OrderStatus:
        for actor in OrderActor:
            with pytest.raises(ApiError, match="order_action_not_allowed"):
                transition_order(order, next_status, actor)
