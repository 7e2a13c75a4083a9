import pytest
from sqlalchemy import func, select

from dev import seed
from dev.factories import PharmacyFactory
from raftan.database import session
from raftan.models.members import Member, Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderStatus
from raftan.payments.reconciliation import list_violations


def count_rows(model):
    return session.scalar(select(func.count()).select_from(model))


def test_seed_passes_reconciliation(fake_store):
    seed.seed_empty_database(fake_store)

    assert list_violations() == []


def test_buyer_and_seller_logins_share_an_order_in_every_status(fake_store):
    seed.seed_empty_database(fake_store)

    logins = ["buyer@raftan.example", "seller@raftan.example"]
    pharmacy_ids = select(Pharmacy.id).join(Member).where(Member.email.in_(logins))
    statuses = select(Order.status).where(
        Order.buyer_pharmacy_id.in_(pharmacy_ids), Order.seller_pharmacy_id.in_(pharmacy_ids)
    )
    assert set(session.scalars(statuses)) == set(OrderStatus)


def test_existing_data_is_kept(fake_store):
    PharmacyFactory()

    seed.seed_empty_database(fake_store)

    assert (count_rows(Member), count_rows(Offer)) == (1, 0)


def test_interrupted_seed_is_replaced_by_a_complete_one(fake_store, monkeypatch):
    def interrupt_seed(*_):
        raise KeyboardInterrupt

    with monkeypatch.context() as patch:
        patch.setattr(seed, "create_offers", interrupt_seed)
        with pytest.raises(KeyboardInterrupt):
            seed.seed_empty_database(fake_store)
    session.remove()

    seed.seed_empty_database(fake_store)

    assert (count_rows(Member), count_rows(Offer)) == (19, 401)
