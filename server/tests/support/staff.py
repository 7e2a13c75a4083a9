from functools import partial

from dev.factories import PharmacyFactory
from dev.order_factories import create_order_with_status
from raftan.clock import get_current_time
from raftan.database import session
from raftan.models.members import IbanChange, MemberStatus
from raftan.models.transfers import Payout
from raftan.payments.tasks import send_due_payouts
from tests.support.database import list_rows, run_concurrently


def create_applicant(**fields):
    return PharmacyFactory(member__status=MemberStatus.PENDING, **fields)


def create_iban_change(pharmacy, iban):
    change = IbanChange(pharmacy=pharmacy, iban=iban)
    session.add(change)
    session.commit()
    return change


def list_items(client, list_name, **query):
    response = client.get(f"/staff/{list_name}", query_string=query)
    assert response.status_code == 200
    return response.json["items"]


def decide_item(client, list_name, item, action, **body):
    """Post `action` on the version of `item` that a list returned."""
    path = f"/staff/{list_name}/{item['id']}/{action}"
    return client.post(path, json={"version": item["version"], **body})


def decide_first_item(client, list_name, action, **body):
    return decide_item(client, list_name, list_items(client, list_name)[0], action, **body)


def race_requests(*requests):
    """Send the requests on concurrent connections, and return their status codes in order."""
    return [response.status_code for response in run_concurrently(*requests)]


def prepare_decision(*args, **body):
    return partial(decide_item, *args, **body)


def create_failed_refund(fake_store):
    fake_store.schedule_fault("create_refund", "rejected")
    return create_order_with_status("cancelled")


def create_failed_payout(fake_store):
    order = create_order_with_status("confirmed")
    [payout] = list_rows(Payout, order_id=order.id)
    payout.next_attempt_at = get_current_time()
    session.commit()
    fake_store.schedule_fault("create_payout", "rejected")
    send_due_payouts()
    return order
