from unittest.mock import Mock

import pytest
from sqlalchemy import func, select

from dev import seed
from dev.factories import PharmacyFactory
from raftan.database import session
from raftan.models.catalog import Product
from raftan.models.members import Member, Pharmacy
from raftan.models.offers import Offer
from raftan.models.orders import Order, OrderStatus
from raftan.payments.reconciliation import list_violations


def count_rows(model):
    return session.scalar(select(func.count()).select_from(model))


def list_statuses_shared_by_logins():
    logins = ["buyer@raftan.example", "seller@raftan.example"]
    pharmacy_ids = select(Pharmacy.id).join(Member).where(Member.email.in_(logins))
    return session.scalars(
        select(Order.status).where(
            Order.buyer_pharmacy_id.in_(pharmacy_ids), Order.seller_pharmacy_id.in_(pharmacy_ids)
        )
    ).all()


def test_seed_is_complete_and_consistent(fake_store, subtests):
    seed.seed_empty_database(fake_store)

    with subtests.test("row counts"):
        assert (count_rows(Member), count_rows(Offer)) == (19, 401)
    with subtests.test("reconciliation"):
        assert list_violations() == []
    with subtests.test("the buyer and seller logins share an order in every status"):
        assert set(list_statuses_shared_by_logins()) == set(OrderStatus)


def test_existing_data_is_kept(fake_store):
    PharmacyFactory()

    seed.seed_empty_database(fake_store)

    assert (count_rows(Member), count_rows(Offer)) == (1, 0)


def test_interrupted_seed_is_replaced(fake_store, monkeypatch):
    monkeypatch.setattr(seed, "create_offers", Mock(side_effect=KeyboardInterrupt))
    with pytest.raises(KeyboardInterrupt):
        seed.seed_empty_database(fake_store)
    session.remove()
    monkeypatch.setattr(seed, "create_seed_data", lambda _: PharmacyFactory())

    seed.seed_empty_database(fake_store)

    assert (count_rows(Member), count_rows(Product)) == (1, 0)
