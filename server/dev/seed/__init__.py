"""Fictional data for the first start."""

from random import Random

from sqlalchemy import delete, exists, select

from dev.fake_store import FakeStore, documents
from dev.seed.conversations import create_conversations, settle_notifications
from dev.seed.members import (
    create_applications,
    create_pharmacies,
    create_staff,
    request_iban_change,
)
from dev.seed.offers import FEATURED_OFFERS, create_offers
from dev.seed.products import create_products, create_unapproved_products
from dev.seed.shopping_list import create_shopping_list
from dev.seed.trades import TradeRunner
from raftan.database import session
from raftan.models.base import Base
from raftan.models.members import Member

RANDOM_SEED = 6197
# This document exists from before the seed's first write until after its last.
RUNNING_MARKER = ("seed", "running")


def seed_empty_database(store: FakeStore) -> None:
    """Seed a database without members, or one that an interrupted seed left half filled."""
    if store.get_document(*RUNNING_MARKER) is not None:
        delete_all_rows()
    elif session.scalar(select(exists(Member))):
        return
    store.put_document(*RUNNING_MARKER, {})
    create_seed_data(store)
    store.pop_document(*RUNNING_MARKER)


def delete_all_rows() -> None:
    for table in reversed(Base.metadata.sorted_tables):
        session.execute(delete(table))
    session.execute(delete(documents).where(documents.c.collection != RUNNING_MARKER[0]))
    session.commit()


def create_seed_data(store: FakeStore) -> None:
    random = Random(RANDOM_SEED)
    staff = create_staff()
    pharmacies = create_pharmacies(staff)
    create_applications(staff)
    list_prices = create_products()
    create_unapproved_products(pharmacies["seller"])
    offers = create_offers(random, pharmacies, list_prices)
    session.commit()

    # The featured offers keep the stock that dev/README.md gives.
    runner = TradeRunner(random, store, staff, pharmacies, offers[len(FEATURED_OFFERS) :])
    create_conversations(staff, pharmacies, runner.run_trades())
    create_shopping_list(pharmacies["buyer"])
    request_iban_change(pharmacies["falez"])
    settle_notifications()
    session.commit()
