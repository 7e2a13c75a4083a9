from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text, update

from dev.factories import OfferFactory, PharmacyFactory
from dev.order_factories import create_order_with_status, create_unpaid_orders
from raftan.database import session
from raftan.models.transfers import Payout, Refund, TransferStatus
from raftan.offers.stock import lock_offers
from tests.support.network import wait_until


def set_transfer_status(model, status):
    session.execute(update(model).values(status=status))
    session.commit()


def count_blocked_connections():
    return session.scalar(
        text(
            "SELECT count(*) FROM pg_locks "
            "WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
    )


@pytest.mark.parametrize("party", ["buyer", "seller"])
@pytest.mark.parametrize("status", ["awaiting_payment", "paid", "shipped", "delivered", "disputed"])
def test_open_order_blocks_deletion(create_client, status, party):
    client = create_client(getattr(create_order_with_status(status), party).member)

    assert client.delete("/me").json["code"] == "deletion_blocked"


@pytest.mark.parametrize("status", [TransferStatus.SCHEDULED, TransferStatus.FAILED])
def test_unsent_payout_is_counted(create_client, status):
    client = create_client(create_order_with_status("confirmed").seller.member)
    set_transfer_status(Payout, status)

    assert client.get("/me/deletion-blockers").json == {
        "order_count": 0,
        "payout_count": 1,
        "refund_count": 0,
    }


def test_unsent_refund_blocks_the_buyer(create_client):
    client = create_client(create_order_with_status("cancelled").buyer.member)
    set_transfer_status(Refund, TransferStatus.FAILED)

    assert client.delete("/me").status_code == 409


def test_sent_payout_does_not_block(create_client):
    client = create_client(create_order_with_status("confirmed").seller.member)
    set_transfer_status(Payout, TransferStatus.SENT)

    assert client.delete("/me").status_code == 204


def test_refused_deletion_keeps_the_offers(create_client):
    offer = OfferFactory()
    create_order_with_status("paid", offer=offer)

    create_client(offer.seller.member).delete("/me")

    session.refresh(offer)
    assert offer.status == "active"


def test_order_created_during_the_deletion_blocks_it(create_client):
    offer, buyer = OfferFactory(), PharmacyFactory()
    client = create_client(offer.seller.member)
    lock_offers([offer.id])

    with ThreadPoolExecutor() as executor:
        deletion = executor.submit(client.delete, "/me")
        wait_until(count_blocked_connections)
        create_unpaid_orders(buyer, [(offer, 1)])

    assert deletion.result().status_code == 409
