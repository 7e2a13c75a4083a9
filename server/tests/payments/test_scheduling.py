from datetime import datetime

import time_machine

from dev.factories import OfferFactory, PharmacyFactory
from raftan.clock import ISTANBUL
from raftan.database import session
from raftan.models.members import IbanChange, IbanChangeStatus, MemberStatus
from raftan.payments.tasks import register_new_sellers
from tests.support.database import reload_row
from tests.support.transfers import create_due_payout, create_payout, run_transfer_jobs

FRIDAY = datetime(2027, 1, 8, 15, tzinfo=ISTANBUL)
NEW_IBAN = "TR809999900000000000000001"


def test_payout_is_goods_minus_commission():
    assert create_payout().amount_kurus == 395_675


def test_payout_deducts_withholding_on_the_vat_exclusive_price(settings):
    settings.withholding_basis_points = 100
    offer = OfferFactory(list_unit_price_kurus=120_000, tiers=[], product__vat_percent=20)

    assert create_payout(offer=offer, qty=10).amount_kurus == 1_130_000


@time_machine.travel(FRIDAY)
def test_payout_is_not_sent_before_its_istanbul_day():
    payout = create_payout()

    run_transfer_jobs(datetime(2027, 1, 10, 23, 59, tzinfo=ISTANBUL))

    assert reload_row(payout).status == "scheduled"


def test_suspension_holds_payout_without_using_an_attempt():
    payout = create_due_payout()
    payout.pharmacy.member.status = MemberStatus.SUSPENDED
    session.commit()

    run_transfer_jobs()

    assert (reload_row(payout).status, payout.attempt_count) == ("scheduled", 0)


def test_pending_iban_change_holds_only_that_sellers_payout():
    held_payout, other_payout = create_due_payout(), create_due_payout()
    session.add(IbanChange(pharmacy=held_payout.pharmacy, iban=NEW_IBAN))
    session.commit()

    run_transfer_jobs()

    assert reload_row(held_payout).status == "scheduled"
    assert reload_row(other_payout).status == "sent"


def test_payout_goes_to_the_new_iban_after_approval(fake_store):
    payout = create_due_payout()
    session.add(
        IbanChange(pharmacy=payout.pharmacy, iban=NEW_IBAN, status=IbanChangeStatus.APPROVED)
    )
    payout.pharmacy.iban = NEW_IBAN
    session.commit()

    run_transfer_jobs()

    assert fake_store.get_document("transfers", payout.id)["iban"] == NEW_IBAN
    assert fake_store.get_document("sellers", payout.pharmacy_id) == {"iban": NEW_IBAN}


def test_only_approved_pharmacies_are_registered_as_sellers(fake_store):
    pharmacy = PharmacyFactory()
    PharmacyFactory(member__status=MemberStatus.PENDING)

    register_new_sellers()

    assert fake_store.list_documents("sellers") == [{"iban": pharmacy.iban}]


def test_failed_seller_registration_is_repeated(fake_store):
    pharmacy = PharmacyFactory()
    fake_store.schedule_fault("register_seller", "unavailable")
    register_new_sellers()

    register_new_sellers()

    assert fake_store.list_documents("sellers") == [{"iban": pharmacy.iban}]


def test_registered_seller_is_not_registered_again(fake_store):
    pharmacy = PharmacyFactory()
    register_new_sellers()
    fake_store.pop_document("sellers", pharmacy.id)

    register_new_sellers()

    assert fake_store.list_documents("sellers") == []
